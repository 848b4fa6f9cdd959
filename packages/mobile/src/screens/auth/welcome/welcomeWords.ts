// Tells someone without an organisation where they stand, and what to do next.
import type { Account } from '@vanward/shared';

export function welcomeWords({
  invites,
  shutOut,
  mayCreateOrganisation,
}: Account) {
  if (invites.length > 0)
    return {
      title: 'Join your team',
      intro: 'You can belong to one organisation at a time.',
    };
  if (shutOut?.reason === 'deactivated')
    return {
      title: 'Your access has ended',
      intro: `An admin of ${shutOut.organisationName} has deactivated you. If that is a mistake, ask them to reactivate you, and you will be let straight in.`,
    };
  if (shutOut?.reason === 'invite_expired')
    return {
      title: 'Your invite has expired',
      intro: `Ask an admin of ${shutOut.organisationName} to send it again, and it will appear here.`,
    };
  return mayCreateOrganisation
    ? {
        title: 'Create your organisation',
        intro:
          'You will be its admin. Joining a team instead? Ask them for an invite, and it will appear here.',
      }
    : {
        title: 'You need an invite',
        intro:
          'You are not in an organisation on this server. Ask your admin for an invite, and it will appear here.',
      };
}
