// The record of changes to each task, in order of receipt.
import { rowFinder, rowWriter } from '../../db/bulk';
import { taskEvents } from '../../db/schema';
import type { OrgChange } from '../../db/changeOrg';
import { groupedByTask } from './byTask';

export type EventRow = typeof taskEvents.$inferSelect;
export type NewEvent = Omit<
  EventRow,
  'orgId' | 'seq' | 'ordinal' | 'receivedAt'
>;

/** A driver's step counts even if it was only recorded. */
export const isTransition = ({ byDriver, fromState, toState }: NewEvent) =>
  byDriver || fromState !== toState;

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

export const loadHistories = groupedByTask(
  rowFinder(
    taskEvents,
    ['orgId', 'taskId'],
    [taskEvents.seq, taskEvents.ordinal]
  )
);
