// Turns the record of changes into deliveries, in the transaction that makes the changes.
import {
  isActive,
  shopTaskSchema,
  shopWebhookTaskSchema,
  webhookTaskSchema,
  type TaskState,
  type WebhookEvent,
} from '@vanward/shared';
import { eq, sql } from 'drizzle-orm';
import { v7 as orderedUuid } from 'uuid';
import { rowWriter } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import { prepared } from '../../db/database';
import { webhookDeliveries, webhooks } from '../../db/schema';
import { memoize } from '../../memoize';
import { inSlices } from '../../slices';
import { keepNamed, showToShop } from '../outsiders';
import type { NewEvent, RecordedChange } from '../rows/eventRows';
import { showTask } from '../rows/taskRows';
import type { DeliveryRow } from './post';

const ROWS_AT_ONCE = 500;

const EVENT_OF_STATE: Record<TaskState, WebhookEvent> = {
  unassigned: 'task.unassigned',
  assigned: 'task.assigned',
  en_route: 'task.started',
  arrived: 'task.arrived',
  loading: 'task.loading',
  completed: 'task.completed',
  failed: 'task.failed',
  cancelled: 'task.cancelled',
};

const webhooksOfFirm = prepared(db =>
  db
    .select({ id: webhooks.id, shopId: webhooks.shopId })
    .from(webhooks)
    .where(eq(webhooks.orgId, sql.placeholder('orgId')))
    .prepare('webhooks_of_firm')
);

export const insertDeliveries = rowWriter(webhookDeliveries);

export const newDelivery = (
  webhookId: string,
  message: Pick<DeliveryRow, 'taskId' | 'type' | 'timestamp' | 'data'>,
  now: Date
): DeliveryRow => ({
  webhookId,
  id: orderedUuid(),
  createdAt: now,
  dueAt: now,
  tries: 0,
  failures: 0,
  triedAt: null,
  status: null,
  fault: null,
  delivered: false,
  ...message,
});

function typeOf(event: NewEvent): WebhookEvent {
  const { created, recorded, fromState, toState, changes, reason } = event;
  if (created) return 'task.created';
  if (recorded) return 'task.updated';
  if (toState === 'assigned' && changes.driverId) return 'task.assigned';
  if (
    fromState === 'completed' &&
    toState === 'completed' &&
    reason &&
    !event.byDriver
  )
    return 'task.mistake';
  // A driver's own ending may take the place of the office's.
  if (fromState === toState && !event.byDriver) return 'task.updated';
  return toState === 'assigned' && isActive(fromState)
    ? 'task.put_back'
    : EVENT_OF_STATE[toState];
}

const isNewsToShop = (event: NewEvent) =>
  typeOf(event) !== 'task.updated' ||
  Object.keys(event.changes).some(
    name => name in shopTaskSchema.shape || name === 'document'
  );

/** Steps that a phone sends together share a transaction, yet each gives the state that it led to. */
const taskAfter = ({ event, task }: RecordedChange) => ({
  ...showTask(task),
  ...(event.version < task.version &&
    !event.recorded && {
      state: event.toState,
      stateAt: event.at.toISOString(),
      version: event.version,
    }),
});

const messageWith = (show: (task: object) => DeliveryRow['data']) =>
  memoize((entry: RecordedChange) => ({
    taskId: entry.task.id,
    type: typeOf(entry.event),
    timestamp: entry.event.at,
    data: show(taskAfter(entry)),
  }));

const forFirm = messageWith(task => keepNamed(webhookTaskSchema, task));
const forShop = messageWith(task => showToShop(shopWebhookTaskSchema, task));

const messagesFor = (shopId: string | null, record: RecordedChange[]) =>
  shopId
    ? record
        .filter(
          ({ event, task }) => task.senderId === shopId && isNewsToShop(event)
        )
        .map(entry => forShop(entry))
    : record.map(entry => forFirm(entry));

export async function queueWebhooks(
  change: OrgChange,
  record: RecordedChange[]
) {
  if (!change.uses.webhooks || record.length === 0) return;
  const { tx, orgId, now } = change;
  const deliveries = (await webhooksOfFirm(tx).execute({ orgId })).flatMap(
    ({ id, shopId }) =>
      messagesFor(shopId, record).map(message => newDelivery(id, message, now))
  );
  for (const id of new Set(deliveries.map(({ webhookId }) => webhookId)))
    change.afterCommit.push(changes =>
      changes.emit('deliveries', { id, orgId })
    );
  for (const rows of inSlices(deliveries, ROWS_AT_ONCE))
    await insertDeliveries(tx, rows);
}
