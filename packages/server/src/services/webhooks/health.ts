// Pauses a webhook whose receiver has taken nothing for a day, and tells the admins.
import { DAY_MS } from '@vanward/shared';
import { and, eq, isNotNull, isNull, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import { members, webhooks } from '../../db/schema';
import { queueMails, type MailWriter } from '../mail/outgoing';
import { readOrganisation } from '../rows/organisationRows';
import { KEPT_DAYS } from './log';
import type { DeliveryRow, WebhookRow } from './post';

const pause = (context: ServerContext, webhook: WebhookRow, deadSince: Date) =>
  changeOrg(context, webhook.orgId, async change => {
    const { tx, orgId, now } = change;
    const { rowCount } = await tx
      .update(webhooks)
      .set({ pausedAt: now })
      .where(
        and(
          eq(webhooks.id, webhook.id),
          isNull(webhooks.pausedAt),
          lte(webhooks.failingSince, deadSince)
        )
      );
    if (!rowCount) return;
    const admins = await tx
      .select({ recipient: members.email })
      .from(members)
      .where(
        and(
          eq(members.orgId, orgId),
          eq(members.role, 'admin'),
          eq(members.active, true),
          isNotNull(members.authUserId)
        )
      );
    await queueMails(
      change,
      admins.map(({ recipient }) => ({
        kind: 'webhook_paused',
        recipient,
        occasion: webhook.id,
      }))
    );
  });

export async function noteHealth(
  context: ServerContext,
  webhook: WebhookRow,
  tried: DeliveryRow[]
) {
  if (tried.length === 0) return;
  const { id, failingSince } = webhook;
  const now = context.clock.now();
  const isFailing = tried.every(delivery => delivery.fault);
  const deadSince = new Date(now.getTime() - DAY_MS);
  if (isFailing !== (failingSince !== null))
    await context.db
      .update(webhooks)
      .set({ failingSince: isFailing ? now : null })
      .where(eq(webhooks.id, id));
  else if (failingSince && failingSince <= deadSince)
    await pause(context, webhook, deadSince);
}

export const writePausedNotice: MailWriter = async ({ db, settings }, mail) => {
  const [webhook] = await db
    .select()
    .from(webhooks)
    .where(eq(webhooks.id, mail.occasion!));
  if (!webhook?.pausedAt) return null;
  const { host } = new URL(webhook.url);
  const { name } = await readOrganisation(db, webhook.orgId);
  return {
    subject: `The webhook to ${host} is paused`,
    paragraphs: [
      `${host} has accepted no delivery for a day, so Vanward has stopped calling it.`,
      `What it has missed is kept for ${KEPT_DAYS.undelivered} days. Once the receiver works again, resume the webhook in Settings and all of it is sent.`,
    ],
    action: { label: 'Open Settings', url: `${settings.PUBLIC_URL}/settings` },
    footnote: `You get this mail because you are an admin of ${name}.`,
  };
};
