// The mail that carries an invite.
import type { Role } from '@vanward/shared';
import { eq } from 'drizzle-orm';
import { invites } from '../../db/schema';
import type { MailWriter } from '../mail/outgoing';
import { INVITE_LIFETIME_DAYS, selectOffers } from './invites';

const OPENINGS: Record<Role, (inviter: string, firm: string) => string> = {
  admin: (inviter, firm) =>
    `${inviter} has invited you to ${firm} as an admin.`,
  dispatcher: (inviter, firm) =>
    `${inviter} has invited you to ${firm} as a dispatcher.`,
  driver: (inviter, firm) =>
    `${inviter} has invited you to ${firm} as a driver.`,
};

export const writeInvite: MailWriter = async (context, { inviteId }) => {
  const [offer] = await selectOffers(context, eq(invites.id, inviteId!));
  if (!offer) return null;
  const { invite, inviterName, organisationName } = offer;
  const server = context.settings.PUBLIC_URL;
  return {
    subject: `Join ${organisationName} on Vanward`,
    paragraphs: [
      OPENINGS[invite.role](inviterName, organisationName),
      `Sign in with this e-mail address to join. In the phone app, your firm's server is ${server}`,
    ],
    action: {
      label: 'Accept the invite',
      url: `${server}/sign-in?${new URLSearchParams({ email: invite.email }).toString()}`,
    },
    footnote: `The invite lasts ${INVITE_LIFETIME_DAYS} days. If you do not know this firm, ignore this mail.`,
  };
};
