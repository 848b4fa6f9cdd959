// Each task's events, in order of receipt.
import { rowFinder, rowWriter } from '../../db/bulk';
import type { Queryable } from '../../db/database';
import { taskEvents } from '../../db/schema';
import type { OrgChange } from '../../db/changeOrg';

export type EventRow = typeof taskEvents.$inferSelect;
export type NewEvent = Omit<
  EventRow,
  'orgId' | 'seq' | 'ordinal' | 'receivedAt'
>;

const writeEvents = rowWriter(taskEvents);

/** One change may write events several times. */
const writtenCounts = new WeakMap<OrgChange, number>();

export async function addEvents(change: OrgChange, events: NewEvent[]) {
  const { tx, orgId, seq, now } = change;
  const written = writtenCounts.get(change) ?? 0;
  writtenCounts.set(change, written + events.length);
  await writeEvents(
    tx,
    events.map((event, index) => ({
      orgId,
      seq,
      ordinal: written + index,
      receivedAt: now,
      ...event,
    }))
  );
}

const findEvents = rowFinder(
  taskEvents,
  ['orgId', 'taskId'],
  [taskEvents.seq, taskEvents.ordinal]
);

export async function loadHistories(
  db: Queryable,
  orgId: string,
  taskIds: string[]
) {
  const histories = new Map(taskIds.map(id => [id, [] as EventRow[]]));
  const keys = [...histories.keys()].map(taskId => ({ orgId, taskId }));
  for (const event of await findEvents(db, keys))
    histories.get(event.taskId)?.push(event);
  return histories;
}
