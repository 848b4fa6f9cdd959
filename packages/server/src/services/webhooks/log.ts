// The log of deliveries: how it is shown, and how long it is kept.
import {
  DAY_MS,
  DELIVERIES_SHOWN,
  type ParsedInput,
  type webhookApi,
  type WebhookDelivery,
} from '@vanward/shared';
import { and, desc, eq, inArray, lt, not, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isAmong } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import { inLongTransaction } from '../../db/longWork';
import {
  tasks,
  webhookDeliveries as deliveries,
  webhooks,
} from '../../db/schema';
import type { DeliveryRow } from './post';

export const KEPT_DAYS = { delivered: 7, undelivered: 30 };

const PERSONAL_FIELDS = [
  'title',
  'address',
  'lat',
  'lng',
  'notes',
  'clientName',
  'clientEmail',
  'signerName',
  'failReason',
  'metadata',
] as const;

export const showDelivery = (row: DeliveryRow): WebhookDelivery => ({
  id: row.id,
  type: row.type,
  timestamp: row.timestamp.toISOString(),
  data: row.data,
  tries: row.tries,
  triedAt: row.triedAt?.toISOString() ?? null,
  status: row.status,
  fault: row.fault,
  delivered: row.delivered,
  dueAt: row.dueAt?.toISOString() ?? null,
});

/** A test is never tried again, so one that failed is not owed. */
export const isUndelivered = and(
  not(deliveries.delivered),
  sql`${deliveries.taskId} is not null`
);

export async function readLog(
  db: Queryable,
  webhookId: string,
  { only, before }: ParsedInput<typeof webhookApi.listDeliveries>['query']
) {
  const rows = await db
    .select()
    .from(deliveries)
    .where(
      and(
        eq(deliveries.webhookId, webhookId),
        only && isUndelivered,
        before ? lt(deliveries.id, before) : undefined
      )
    )
    .orderBy(desc(deliveries.id))
    .limit(DELIVERIES_SHOWN + 1);
  return {
    deliveries: rows.slice(0, DELIVERIES_SHOWN).map(showDelivery),
    more: rows.length > DELIVERIES_SHOWN,
  };
}

/** Call it once a client is erased from these tasks: their deliveries then say no more than the tasks do. */
export async function eraseFromDeliveries(
  { tx, orgId, uses }: OrgChange,
  taskIds: string[]
) {
  if (!uses.webhooks) return;
  const erased = PERSONAL_FIELDS.map(
    name => sql`${name}::text, ${tasks[name]}`
  );
  // Only the parts that the delivery had, since a shop's has fewer.
  const outcome = sql`case when jsonb_typeof(${deliveries.data} -> 'outcome') = 'object' then (
    select jsonb_object_agg(part, ${tasks.outcome} -> part) from jsonb_object_keys(${deliveries.data} -> 'outcome') part
  ) end`;
  const ofFirm = tx
    .select({ id: webhooks.id })
    .from(webhooks)
    .where(eq(webhooks.orgId, orgId));
  await tx
    .update(deliveries)
    .set({
      data: sql`${deliveries.data} || jsonb_build_object(${sql.join(erased, sql`, `)}, 'outcome', ${outcome})`,
    })
    .from(tasks)
    .where(
      and(
        inArray(deliveries.webhookId, ofFirm),
        eq(tasks.orgId, orgId),
        eq(tasks.id, deliveries.taskId),
        isAmong(tasks.id, taskIds)
      )
    );
}

export async function sweepOldDeliveries(context: ServerContext) {
  const isOlderThan = (days: number) =>
    lt(
      deliveries.createdAt,
      new Date(context.clock.now().getTime() - days * DAY_MS)
    );
  await inLongTransaction(context, tx =>
    tx
      .delete(deliveries)
      .where(
        or(
          and(sql`${deliveries.delivered}`, isOlderThan(KEPT_DAYS.delivered)),
          isOlderThan(KEPT_DAYS.undelivered)
        )
      )
  );
}
