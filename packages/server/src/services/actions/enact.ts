// Carries a verdict out in the ledger: the task's new row and its event.
import {
  believableTime,
  isActive,
  isOpen,
  STEPS,
  type TaskAction,
  type TaskState,
} from '@vanward/shared';
import type { Actor } from '../actor';
import { nextVersion } from '../tasks/buildTask';
import type { TaskRow } from '../rows/taskRows';
import type { Ledger } from './ledger';
import type { Verdict } from './settle';

interface Turn {
  ledger: Ledger;
  actor: Actor;
  task: TaskRow;
  now: Date;
}

/** The state that the phone showed, as far as the driver's own steps tell. */
function stateOnPhone(
  { ledger, actor, task }: Turn,
  { type }: TaskAction
): TaskState {
  const own = ledger.histories
    .get(task.id)
    ?.findLast(event => event.byDriver && event.memberId === actor.memberId);
  return type === 'start' ? 'assigned' : (own?.toState ?? 'assigned');
}

function addEvent(turn: Turn, action: TaskAction, at: Date, recorded: boolean) {
  const { ledger, actor, task } = turn;
  const { type } = action;
  const event = {
    id: action.id,
    taskId: task.id,
    memberId: actor.memberId,
    byDriver: actor.role === 'driver',
    fromState: recorded ? stateOnPhone(turn, action) : task.state,
    toState: STEPS[type].to,
    at,
    recorded,
    reason: action.reason || null,
    signerName:
      type === 'complete' ? (action.signature?.signerName ?? null) : null,
    lat: action.lat ?? null,
    lng: action.lng ?? null,
  };
  ledger.newEvents.push(event);
  ledger.histories.get(task.id)?.push(event);
  return event;
}

/** An arrival after a refused Start shows that the driver did set off, so the drive counts from that Start. */
function recordBlockedStart(turn: Turn) {
  const { ledger, actor, task } = turn;
  const start = task.blockedStart;
  if (!start || task.driverId !== actor.memberId) return;
  if (ledger.histories.get(task.id)?.some(event => event.id === start.id))
    return;
  addEvent(turn, start, new Date(start.at), true);
}

function timeOfStep({ ledger, actor, task, now }: Turn, action: TaskAction) {
  if (actor.role === 'driver')
    return believableTime(action.at, now, ledger.lastStepAt);
  return believableTime(
    action.at,
    now,
    isActive(task.state) ? task.stateAt : null
  );
}

const signatureKeyOf = ({ ledger, actor, task }: Turn, actionId: string) =>
  ledger.proofs.find(
    proof =>
      proof.kind === 'signature' &&
      proof.actionId === actionId &&
      proof.taskId === task.id &&
      proof.uploadedBy === actor.memberId
  )?.storageKey ?? null;

/** Gives the task's row afterwards: the same object if nothing about the task changed. */
export function enactVerdict(
  turn: Turn,
  action: TaskAction,
  verdict: Verdict
): TaskRow {
  const { ledger, actor, task, now } = turn;
  const at = timeOfStep(turn, action);
  if (verdict.status === 'refused') {
    if (verdict.cause !== 'busy') return task;
    const { id, taskId, version, type } = action;
    return {
      ...task,
      blockedStart: { id, taskId, version, type, at: at.toISOString() },
    };
  }

  if (action.type === 'arrive') recordBlockedStart(turn);
  const { toState, reason, signerName } = addEvent(
    turn,
    action,
    at,
    verdict.status === 'recorded'
  );
  ledger.lastStepAt = at;
  if (verdict.status === 'recorded') {
    const backInStep =
      action.type === 'put_back' && task.driverId === actor.memberId;
    return {
      ...task,
      updatedAt: now,
      blockedStart: backInStep ? null : task.blockedStart,
      // Or the next driver is sent to a door that is known to be shut.
      ...(toState === 'failed' &&
        isOpen(task.state) && {
          flags: ['failed_after_reassign'],
          reviewed: false,
        }),
    };
  }

  if (isActive(toState)) ledger.activeTaskId = task.id;
  else if (ledger.activeTaskId === task.id) ledger.activeTaskId = null;
  return {
    ...nextVersion(task, now),
    state: toState,
    stateAt: at,
    blockedStart: null,
    flags: verdict.flags,
    ...(toState === 'failed' && { failReason: reason }),
    ...(toState === 'completed' && {
      driverId: actor.memberId,
      completionId: action.id,
      signerName,
      signatureKey: signatureKeyOf(turn, action.id),
      failReason: null,
    }),
  };
}
