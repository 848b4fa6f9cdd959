// Claiming deliveries that are due, and noting how each try went.
import { HOUR_MS, MINUTE_MS } from '@vanward/shared';
import { and, eq, exists, isNull, lte, sql } from 'drizzle-orm';
import { prepared, type Queryable } from '../../db/database';
import { webhookDeliveries as deliveries, webhooks } from '../../db/schema';
import { TIMEOUT_MS, type DeliveryRow, type TryResult } from './post';

const BATCH_SIZE = 16;
/** A batch starts no try after `TIMEOUT_MS`, so it is over well within this. */
const CLAIM_MS = 3 * TIMEOUT_MS;

/** After each failure in turn. Together they come to a little over a day. */
const RETRY_DELAYS_MS = [
  5000,
  30_000,
  2 * MINUTE_MS,
  10 * MINUTE_MS,
  30 * MINUTE_MS,
  ...Array<number>(24).fill(HOUR_MS),
];

const isDue = lte(deliveries.dueAt, sql.placeholder('now'));
const isOfWebhook = eq(deliveries.webhookId, sql.placeholder('webhookId'));

export const webhooksWithWork = prepared(db =>
  db
    .select({ id: webhooks.id, orgId: webhooks.orgId })
    .from(webhooks)
    .where(
      and(
        isNull(webhooks.pausedAt),
        exists(
          db
            .select()
            .from(deliveries)
            .where(and(eq(deliveries.webhookId, webhooks.id), isDue))
        )
      )
    )
    .prepare('webhooks_with_work')
);

const claim = prepared(db => {
  const due = db
    .select({ id: deliveries.id })
    .from(deliveries)
    .where(and(isOfWebhook, isDue))
    .orderBy(deliveries.dueAt, deliveries.id)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  return db
    .update(deliveries)
    .set({ dueAt: sql`${sql.placeholder('until')}` })
    .where(and(isOfWebhook, sql`${deliveries.id} = any(array${due})`))
    .returning()
    .prepare('claim_deliveries');
});

/** The next batch, oldest first. */
export async function claimDeliveries(
  db: Queryable,
  webhookId: string,
  now: Date
) {
  const until = new Date(now.getTime() + CLAIM_MS);
  const claimed = await claim(db).execute({ webhookId, now, until });
  return claimed.sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** The delivery after a try by hand, which leaves its retries as they were. */
export function afterTry(
  delivery: DeliveryRow,
  result: TryResult,
  now: Date
): DeliveryRow {
  const delivered = delivery.delivered || !result.fault;
  return {
    ...delivery,
    ...result,
    delivered,
    tries: delivery.tries + 1,
    triedAt: now,
    dueAt: delivered ? null : delivery.dueAt,
  };
}

export function withRetry(tried: DeliveryRow, now: Date): DeliveryRow {
  if (tried.delivered) return tried;
  const delayMs = RETRY_DELAYS_MS[tried.failures];
  return {
    ...tried,
    failures: tried.failures + 1,
    dueAt: delayMs ? new Date(now.getTime() + delayMs) : null,
  };
}

const noteTries = prepared(db =>
  db
    .update(deliveries)
    .set({
      dueAt: sql`tried."dueAt"`,
      tries: sql`tried.tries`,
      failures: sql`tried.failures`,
      triedAt: sql`tried."triedAt"`,
      status: sql`tried.status`,
      fault: sql`tried.fault`,
      delivered: sql`tried.delivered`,
    })
    .from(
      sql`json_to_recordset(${sql.placeholder('rows')}) as tried(id uuid, "dueAt" timestamptz,
        tries int, failures int, "triedAt" timestamptz, status int, fault text, delivered boolean)`
    )
    .where(
      and(
        isOfWebhook,
        sql`${deliveries.id} = any(${sql.placeholder('ids')})`,
        sql`${deliveries.id} = tried.id`
      )
    )
    .prepare('note_tries')
);

/** Leaves `data` alone, since a client may have been erased from it meanwhile. */
export const saveTries = (
  db: Queryable,
  webhookId: string,
  tried: DeliveryRow[]
) =>
  noteTries(db).execute({
    webhookId,
    ids: tried.map(({ id }) => id),
    rows: JSON.stringify(tried.map(({ data: _data, ...row }) => row)),
  });
