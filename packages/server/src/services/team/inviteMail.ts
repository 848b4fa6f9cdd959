// The mail that carries an invite.
import { DEFAULT_LOCALE, inLocale, t, type Role } from '@vanward/shared';
import { eq } from 'drizzle-orm';
import { invites } from '../../db/schema';
import type { MailWriter } from '../mail/outgoing';
import { readOwnLocale } from '../mail/ownLocale';
import { readOrganisation } from '../rows/organisationRows';
import { INVITE_LIFETIME_DAYS, selectOffers } from './invites';

const OPENINGS: Record<Role, (inviter: string, firm: string) => string> = {
  admin: (inviter, firm) =>
    t('{inviter} has invited you to {firm} as an admin.', { inviter, firm }),
  dispatcher: (inviter, firm) =>
    t('{inviter} has invited you to {firm} as a dispatcher.', {
      inviter,
      firm,
    }),
  driver: (inviter, firm) =>
    t('{inviter} has invited you to {firm} as a driver.', { inviter, firm }),
};

export const writeInvite: MailWriter = async (
  context,
  { inviteId },
  senderLocale = DEFAULT_LOCALE
) => {
  const [offer] = await selectOffers(context, eq(invites.id, inviteId!));
  if (!offer) return null;
  const { invite, inviterName, organisationName } = offer;
  const server = context.settings.PUBLIC_URL;
  const firm = await readOrganisation(context.db, invite.orgId);
  const locale =
    (await readOwnLocale(context.db, invite.email)) ??
    firm.locale ??
    senderLocale;
  return inLocale(locale, () => ({
    locale,
    subject: t('Join {firm} on Vanward', { firm: organisationName }),
    paragraphs: [
      OPENINGS[invite.role](inviterName, organisationName),
      t(
        'Sign in with this e-mail address to join. In the phone app, your firm’s server is {server}',
        { server }
      ),
    ],
    action: {
      label: t('Accept the invite'),
      url: `${server}/sign-in?${new URLSearchParams({ email: invite.email }).toString()}`,
    },
    footnote: t(
      'The invite lasts {days} days. If you do not know this firm, ignore this mail.',
      { days: INVITE_LIFETIME_DAYS }
    ),
  }));
};
