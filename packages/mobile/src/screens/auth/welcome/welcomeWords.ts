// Tells someone without an organisation where they stand, and what to do next.
import { t, type Account } from '@vanward/shared';

export function welcomeWords({
  invites,
  shutOut,
  mayCreateOrganisation,
}: Account) {
  if (invites.length > 0)
    return {
      title: t('Join your team'),
      intro: t('You can belong to one organisation at a time.'),
    };
  if (shutOut?.reason === 'deactivated')
    return {
      title: t('Your access has ended'),
      intro: t(
        'An admin of {organisation} has deactivated you. If that is a mistake, ask them to reactivate you, and you will be let straight in.',
        { organisation: shutOut.organisationName }
      ),
    };
  if (shutOut?.reason === 'invite_expired')
    return {
      title: t('Your invite has expired'),
      intro: t(
        'Ask an admin of {organisation} to send it again, and it will appear here.',
        { organisation: shutOut.organisationName }
      ),
    };
  return mayCreateOrganisation
    ? {
        title: t('Create your organisation'),
        intro: t(
          'You will be its admin. Joining a team instead? Ask them for an invite, and it will appear here.'
        ),
      }
    : {
        title: t('You need an invite'),
        intro: t(
          'You are not in an organisation on this server. Ask your admin for an invite, and it will appear here.'
        ),
      };
}
