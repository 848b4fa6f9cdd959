// What a step does to a task on the phone, until the server's own answer comes.
import {
  amountStillDue,
  dateIn,
  isMistake,
  isOpen,
  loadedAs,
  onDate,
  outcomeOf,
  replacementDateOf,
  replacementIdOf,
  STEPS,
  type Task,
} from '@vanward/shared';
import type { StepEntry } from '../outbox/entries';

export function withStep(task: Task, { action, at }: StepEntry): Task {
  const { type, outcome } = action;
  if (type === 'mistake')
    return task.state === 'completed' && !isMistake(task)
      ? { ...task, flags: ['mistake'], retriedAsId: replacementIdOf(task.id) }
      : task;
  // A completion is the one step that outranks a dispatcher's closing the task.
  const takesEffect =
    isOpen(task.state) || (type === 'complete' && task.state !== 'completed');
  if (!takesEffect) return task;
  return {
    ...task,
    state: STEPS[type].to,
    stateAt: at,
    failReason: action.reason ?? null,
    signerName: action.signature?.signerName ?? null,
    outcome:
      outcome && (type === 'complete' || type === 'fail')
        ? outcomeOf(task, type, outcome)
        : null,
  };
}

/** The task that the server will make for a mistake, which the driver can work on at once. */
export const replacementFor = (
  task: Task,
  { at }: StepEntry,
  zone: string
): Task => ({
  ...onDate(task, replacementDateOf(task, dateIn(at, zone)), zone),
  id: replacementIdOf(task.id),
  version: 1,
  state: 'assigned',
  stateAt: at,
  flags: [],
  outcome: null,
  amountDue: amountStillDue(task),
  loaded: loadedAs(task, replacementIdOf(task.id)),
  signerName: null,
  signatureKey: null,
  retryOfId: task.id,
  retriedAsId: null,
});
