// Pauses a webhook whose receiver has taken nothing for a day, and tells the admins.
import { DAY_MS, DEFAULT_LOCALE, inLocale, t } from '@vanward/shared';
import { and, eq, gt, isNotNull, isNull, lte, notExists } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import {
  members,
  webhookDeliveries as deliveries,
  webhooks,
} from '../../db/schema';
import { queueMails, type MailWriter } from '../mail/outgoing';
import { readOwnLocale } from '../mail/ownLocale';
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

/** A receiver that has accepted something newer is alive, and only objects to these. */
function noteFailing(
  { db, clock }: ServerContext,
  id: string,
  failed: DeliveryRow[]
) {
  const newestId = failed
    .map(delivery => delivery.id)
    .sort()
    .at(-1)!;
  const acceptedSince = db
    .select()
    .from(deliveries)
    .where(
      and(
        eq(deliveries.webhookId, id),
        gt(deliveries.id, newestId),
        eq(deliveries.delivered, true)
      )
    );
  return db
    .update(webhooks)
    .set({ failingSince: clock.now() })
    .where(and(eq(webhooks.id, id), notExists(acceptedSince)));
}

export async function noteHealth(
  context: ServerContext,
  webhook: WebhookRow,
  tried: DeliveryRow[]
) {
  if (tried.length === 0) return;
  const { db, clock } = context;
  const { id, failingSince } = webhook;
  const deadSince = new Date(clock.now().getTime() - DAY_MS);
  if (tried.some(delivery => !delivery.fault)) {
    if (failingSince)
      await db
        .update(webhooks)
        .set({ failingSince: null })
        .where(eq(webhooks.id, id));
  } else if (!failingSince) await noteFailing(context, id, tried);
  else if (failingSince <= deadSince) await pause(context, webhook, deadSince);
}

export const writePausedNotice: MailWriter = async ({ db, settings }, mail) => {
  const [webhook] = await db
    .select()
    .from(webhooks)
    .where(eq(webhooks.id, mail.occasion!));
  if (!webhook?.pausedAt) return null;
  const { host } = new URL(webhook.url);
  const firm = await readOrganisation(db, webhook.orgId);
  const locale =
    (await readOwnLocale(db, mail.recipient)) ?? firm.locale ?? DEFAULT_LOCALE;
  return inLocale(locale, () => ({
    locale,
    subject: t('The webhook to {host} is paused', { host }),
    paragraphs: [
      t(
        '{host} has accepted no delivery for a day, so Vanward has stopped calling it.',
        { host }
      ),
      t(
        'What it has missed is kept for {days} days. Once the receiver works again, resume the webhook in Settings and all of it is sent.',
        { days: KEPT_DAYS.undelivered }
      ),
    ],
    action: {
      label: t('Open Settings'),
      url: `${settings.PUBLIC_URL}/settings`,
    },
    footnote: t('You get this mail because you are an admin of {firm}.', {
      firm: firm.name,
    }),
  }));
};
