// Carries a verdict out in memory: the task's new row, and the step for its history and its visit.
import {
  believableTime,
  haversineM,
  isActive,
  isOpen,
  outcomeOf,
  STEPS,
  type TaskAction,
  type TaskState,
} from '@vanward/shared';
import { nextVersion } from '../tasks/buildTask';
import { isTransition, type NewEvent } from '../rows/eventRows';
import type { TaskRow } from '../rows/taskRows';
import { bookingOf, valueBefore } from '../visits/booking';
import type { ActionBatch } from './actionBatch';
import { closingFlags } from './closingFlags';
import type { Verdict } from './settle';

export interface StepContext {
  batch: ActionBatch;
  memberId: string;
  byDriver: boolean;
  task: TaskRow;
  now: Date;
}

/** The state that the phone showed, as far as the driver's own steps tell. */
function stateOnPhone(
  { batch, memberId, task }: StepContext,
  { type }: TaskAction
): TaskState {
  const own = batch.histories
    .get(task.id)
    ?.findLast(event => event.byDriver && event.memberId === memberId);
  return type === 'start' ? 'assigned' : (own?.toState ?? 'assigned');
}

/** Set against the order as the sender had it, with any newer item that they have counted. */
function outcomeOfStep(
  { task, byDriver }: StepContext,
  { type, reason, outcome }: TaskAction,
  unseen: NewEvent[]
) {
  if (type !== 'complete' && type !== 'fail') return null;
  const report = !byDriver && type === 'complete' ? { ...outcome } : outcome;
  if (!report) return null;
  const known = valueBefore(task, unseen, 'items');
  const isAmong = (list: { id: string }[] = [], id: string) =>
    list.some(other => other.id === id);
  const newer = task.items.filter(
    ({ id }) => !isAmong(known, id) && isAmong(report.items, id)
  );
  const order = {
    ...task,
    items: [...known, ...newer],
    amountDue: valueBefore(task, unseen, 'amountDue'),
  };
  return outcomeOf(order, type, report, byDriver ? null : reason);
}

function addStep(
  context: StepContext,
  action: TaskAction,
  at: Date,
  recorded: boolean
) {
  const { batch, memberId, byDriver, task } = context;
  const { type, lat, lng } = action;
  const history = batch.histories.get(task.id) ?? [];
  const unseen = history.filter(event => event.version > action.version);
  const booking = bookingOf(task, unseen);
  const loss = unseen.find(
    event =>
      event.memberId !== memberId &&
      !event.recorded &&
      (isTransition(event) || 'driverId' in event.changes)
  );
  const place = lat === undefined || lng === undefined ? null : { lat, lng };
  const step = {
    id: action.id,
    taskId: task.id,
    memberId,
    // A mistake is a remark on a completion, and must not read as a second one.
    byDriver: byDriver && type !== 'mistake',
    fromState: recorded ? stateOnPhone(context, action) : task.state,
    toState: STEPS[type].to,
    at,
    recorded,
    reason: action.reason || null,
    signerName:
      byDriver && type === 'complete'
        ? (action.signature?.signerName ?? null)
        : null,
    lat: place && place.lat,
    lng: place && place.lng,
    metresFromPin: place && Math.round(haversineM(place, booking)),
    created: false,
    changes: {},
    version: recorded ? task.version : task.version + 1,
    type,
    outcome: outcomeOfStep(context, action, unseen),
    booking,
    lostAt: loss?.at ?? null,
  };
  batch.steps.push(step);
  history.push(step);
  return step;
}

/** An arrival after a refused Start shows that the driver did set off, so the drive counts from that Start. */
function recordBlockedStart(context: StepContext) {
  const { batch, memberId, task } = context;
  const start = task.blockedStart;
  if (!start || task.driverId !== memberId) return;
  if (batch.histories.get(task.id)?.some(event => event.id === start.id))
    return;
  addStep(context, start, new Date(start.at), true);
}

function timeOfStep(
  { batch, byDriver, task, now }: StepContext,
  action: TaskAction
) {
  if (byDriver) return believableTime(action.at, now, batch.lastStepAt);
  return believableTime(
    action.at,
    now,
    isActive(task.state) ? task.stateAt : null
  );
}

const signatureKeyOf = (
  { batch, memberId, task }: StepContext,
  actionId: string
) =>
  batch.proofs.find(
    proof =>
      proof.kind === 'signature' &&
      proof.actionId === actionId &&
      proof.taskId === task.id &&
      proof.uploadedBy === memberId
  )?.storageKey ?? null;

/** Where the office has closed the task meanwhile, the driver's own steps tell. */
const hadSetOff = ({ batch, task }: StepContext) =>
  isOpen(task.state)
    ? isActive(task.state) || task.blockedStart !== null
    : !!batch.histories.get(task.id)?.some(event => isActive(event.toState));

/** Gives the task's row afterwards: the same object if nothing about the task changed. */
export function applyVerdict(
  context: StepContext,
  action: TaskAction,
  verdict: Verdict
): TaskRow {
  const { batch, memberId, task, now } = context;
  const at = timeOfStep(context, action);
  if (verdict.status === 'refused') {
    if (verdict.cause !== 'busy') return task;
    const { id, taskId, version, type } = action;
    return {
      ...task,
      blockedStart: { id, taskId, version, type, at: at.toISOString() },
    };
  }

  if (action.type === 'mistake') {
    if (verdict.status === 'recorded') return task;
    addStep(context, action, at, false);
    return { ...nextVersion(task, now), flags: verdict.flags, reviewed: false };
  }

  if (action.type === 'arrive') recordBlockedStart(context);
  const { toState, reason, signerName, outcome } = addStep(
    context,
    action,
    at,
    verdict.status === 'recorded'
  );
  batch.lastStepAt = at;
  if (verdict.status === 'recorded') {
    const backInStep = action.type === 'put_back' && task.driverId === memberId;
    return {
      ...task,
      updatedAt: now,
      blockedStart: backInStep ? null : task.blockedStart,
      // A recorded Fail leaves the task open, so it is flagged to the dispatcher.
      ...(toState === 'failed' &&
        isOpen(task.state) && {
          flags: ['failed_after_reassign'],
          reviewed: false,
        }),
    };
  }

  if (isActive(toState)) batch.activeTaskId = task.id;
  else if (batch.activeTaskId === task.id) batch.activeTaskId = null;
  const after: TaskRow = {
    ...nextVersion(task, now),
    state: toState,
    stateAt: at,
    blockedStart: null,
    ...(toState === 'failed' && {
      outcome,
      completionId: null,
      failReason: reason,
      failedUnderWay: hadSetOff(context),
    }),
    ...(toState === 'completed' && {
      outcome,
      driverId: context.byDriver ? memberId : task.driverId,
      completionId: action.id,
      signerName,
      signatureKey: signatureKeyOf(context, action.id),
      failReason: null,
    }),
  };
  // Setting off does not bring a drop its goods.
  const flags = isOpen(toState)
    ? task.flags.filter(flag => flag === 'pickup_missed')
    : [...verdict.flags, ...closingFlags(batch, after)];
  return { ...after, flags };
}
