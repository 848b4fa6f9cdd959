// The record of changes to each task, in order of receipt.
import { rowFinder, rowsInto } from '../../db/bulk';
import { taskEvents } from '../../db/schema';
import type { OrgChange } from '../../db/changeOrg';
import { groupedByTask } from './byTask';
import type { TaskRow } from './taskRows';

export type EventRow = typeof taskEvents.$inferSelect;
export type NewEvent = Omit<
  EventRow,
  'orgId' | 'seq' | 'ordinal' | 'receivedAt' | 'via'
>;

export interface RecordedChange {
  event: NewEvent;
  /** As the whole transaction leaves it. */
  task: TaskRow;
}

/** A driver's step counts even if it was only recorded. */
export const isTransition = ({ byDriver, fromState, toState }: NewEvent) =>
  byDriver || fromState !== toState;

const intoEvents = rowsInto(taskEvents);

export function insertEvents(change: OrgChange, events: NewEvent[]) {
  const { orgId, seq, now, via } = change;
  return intoEvents(
    events.map(event => ({
      orgId,
      seq,
      ordinal: change.eventCount++,
      receivedAt: now,
      via,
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
