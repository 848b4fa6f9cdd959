// Tells a driver that dispatch had closed or moved a stop before their own outcome arrived.
import { t, type ActionResult, type Task } from '@vanward/shared';
import type { StepEntry } from '../outbox/entries';
import { taskChange, type RouteChange } from './routeChanges';

function overruledSentence(stop: string, { flags }: Task) {
  if (flags.includes('completed_after_cancel'))
    return t(
      '{task} had been cancelled. Your completion stands, and dispatch has been told.',
      { task: stop }
    );
  if (flags.includes('completed_after_fail'))
    return t(
      '{task} had been marked as failed. Your completion stands, and dispatch has been told.',
      { task: stop }
    );
  if (flags.includes('completed_after_reassign'))
    return t(
      '{task} had been taken off your route. Your completion stands, and dispatch has been told.',
      { task: stop }
    );
  return null;
}

function recordedSentence(stop: string, task?: Task) {
  if (task?.state === 'cancelled')
    return t(
      '{task} had been cancelled. What you recorded is in its history.',
      { task: stop }
    );
  if (task?.state === 'failed')
    return t(
      '{task} had been marked as failed. What you recorded is in its history.',
      { task: stop }
    );
  if (task?.state === 'completed')
    return t(
      '{task} had already been completed. What you recorded is in its history.',
      { task: stop }
    );
  return t(
    '{task} had been taken off your route. What you recorded is in its history.',
    { task: stop }
  );
}

/** What had become of a stop before its Complete or Fail arrived. `task` is absent once it is no longer theirs. */
export function describeOvertakenStep(
  { action, taskId, taskTitle }: StepEntry,
  { status }: ActionResult,
  task?: Task
): RouteChange[] {
  const endsStop = action.type === 'complete' || action.type === 'fail';
  if (!endsStop || status === 'refused') return [];
  const text =
    status === 'recorded'
      ? recordedSentence(taskTitle, task)
      : task && overruledSentence(taskTitle, task);
  return text ? [taskChange(taskId, 'state', text)] : [];
}
