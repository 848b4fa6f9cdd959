// The row of the task that follows a failed, partial or mistaken one.
import {
  amountStillDue,
  isDelivered,
  isMistake,
  loadedAs,
  onDate,
  oneWindow,
  restOf,
  routeKey,
  totalQuantity,
  UNSET_FIELDS,
  windowsToCome,
  type ParsedInput,
  type taskApi,
} from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import {
  loadTask,
  showTask,
  type TaskEdit,
  type TaskRow,
} from '../rows/taskRows';
import { bookingOf } from '../visits/booking';
import { freshTask, nextVersion, rowWith, withFields } from './buildTask';
import { missedClientEdits } from './formerDetails';

export type Retry = ParsedInput<typeof taskApi.retry>['body'];

const ORDER_FIELDS = [
  ...(Object.keys(UNSET_FIELDS) as (keyof typeof UNSET_FIELDS)[]),
  'senderId',
  'senderName',
  'fromShop',
] as const;

/** What was asked for and by whom, without anything that the task gathered in its life. */
const orderOf = (task: TaskRow) => ({
  ...bookingOf(task),
  ...(Object.fromEntries(ORDER_FIELDS.map(name => [name, task[name]])) as Pick<
    TaskRow,
    (typeof ORDER_FIELDS)[number]
  >),
});

/** The rest takes its share of the load. */
function restFields(partial: TaskRow) {
  const items = restOf(partial);
  const share = totalQuantity(items) / totalQuantity(partial.items);
  return {
    items,
    load: Math.ceil(partial.load * share),
    weight: Math.round(partial.weight * share * 1000) / 1000,
    loaded: null,
  };
}

/** A mistake may be marked after its rest has been sent and paid for. */
async function loadLaterTries({ tx, orgId }: OrgChange, task: TaskRow) {
  const tries: TaskRow[] = [];
  for (let id = task.retriedAsId; id; id = tries.at(-1)!.retriedAsId)
    tries.push(await loadTask(tx, orgId, id));
  return tries;
}

export async function nextTry(
  change: OrgChange,
  last: TaskRow,
  { id, date, driverId = null, windowStart, windowEnd }: Retry,
  timezone: string
): Promise<TaskRow> {
  const { now } = change;
  const edits = await missedClientEdits(change.tx, change.orgId, [last]);
  const updated = withFields(last, edits[last.id] ?? {}, timezone, now);
  const shown = showTask(updated);
  const redated = onDate(shown, date, timezone);
  const leavesGoods =
    last.pickupId && routeKey(last) !== routeKey({ driverId, date });
  const copy = {
    ...freshTask(change, {
      ...orderOf(rowWith(updated, shown, redated)),
      id,
      driverId,
    }),
    retryOfId: last.id,
    loaded: loadedAs(last, id),
    amountDue: amountStillDue(last, await loadLaterTries(change, last)),
    clientNote: last.clientNote,
    locked: last.locked && driverId === last.driverId,
    goodsWithId: leavesGoods ? last.driverId : null,
    ...(isDelivered(last) && restFields(last)),
  };
  // What replaces a mistake is the same booking, and may be late for it.
  if (isMistake(last) && date === last.date)
    return { ...copy, toldSlot: last.toldSlot };
  const windows =
    windowStart === undefined && windowEnd === undefined
      ? windowsToCome(redated, now.getTime())
      : oneWindow(windowStart ?? null, windowEnd ?? null);
  return withFields(copy, windows, timezone, now);
}

/** The edits that create `next`, and link `last` to it. */
export const triedAs = (last: TaskRow, next: TaskRow): TaskEdit[] => [
  { before: null, after: next },
  {
    before: last,
    after: { ...nextVersion(last, next.createdAt), retriedAsId: next.id },
  },
];
