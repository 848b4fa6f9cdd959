// The record of who changed what in a task, and when.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { taskSchema, type Task } from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import { insertEvents, type NewEvent } from '../rows/eventRows';
import { touchTask, type TaskEdit, type TaskRow } from '../rows/taskRows';
import { queueFollowUps } from './followUps';

/** These follow from an event itself. Every other field that the API shows of a task is recorded. */
const IMPLIED_FIELDS: string[] = [
  'state',
  'stateAt',
  'signatureKey',
  'signerName',
  'failReason',
  'outcome',
  'flags',
  'version',
  'updatedAt',
] satisfies (keyof Task)[];

const RECORDED_FIELDS = Object.keys(taskSchema.shape).filter(
  field => !IMPLIED_FIELDS.includes(field)
) as (keyof TaskRow)[];

function changedFields({ before, after }: TaskEdit) {
  const changes: NewEvent['changes'] = {};
  for (const field of before ? RECORDED_FIELDS : (['driverId'] as const)) {
    const [from, to] = [before && before[field], after[field]];
    if (!isDeepStrictEqual(from, to)) changes[field] = { from, to };
  }
  return changes;
}

const editEvent = (
  { before, after }: TaskEdit,
  memberId: string,
  at: Date,
  changes: NewEvent['changes']
): NewEvent => ({
  id: randomUUID(),
  taskId: after.id,
  memberId,
  byDriver: false,
  fromState: before?.state ?? 'unassigned',
  toState: after.state,
  at,
  recorded: false,
  reason: null,
  signerName: null,
  lat: null,
  lng: null,
  metresFromPin: null,
  created: !before,
  changes,
  version: after.version,
});

/** One event for each edit that changes something. A task that `steps` changed has those instead. */
export function eventsOf(
  edits: TaskEdit[],
  steps: NewEvent[],
  memberId: string,
  now: Date
) {
  const events = [...steps];
  const lastSteps = new Map(steps.map(({ taskId }, index) => [taskId, index]));
  for (const edit of edits) {
    const { before, after } = edit;
    const changes = changedFields(edit);
    const last = lastSteps.get(after.id);
    if (last !== undefined) events[last] = { ...steps[last]!, changes };
    else if (before?.state !== after.state || Object.keys(changes).length > 0)
      events.push(editEvent(edit, memberId, now, changes));
  }
  return events;
}

/** `from` names a file that was removed, and `to` one that was attached. */
export async function recordFile(
  change: OrgChange,
  memberId: string,
  taskId: string,
  kind: 'document' | 'photo',
  file: { from: string | null; to: string | null }
) {
  const task = await touchTask(change, taskId);
  const event = editEvent({ before: task, after: task }, memberId, change.now, {
    [kind]: file,
  });
  change.write(insertEvents(change, [event]));
  await queueFollowUps(change, [{ event, task }]);
}
