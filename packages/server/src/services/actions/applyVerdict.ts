// What a verdict leaves behind: steps for the task's history and visits, and the task's new row. Pure.
import {
  haversineM,
  isActive,
  isOpen,
  outcomeOf,
  STEPS,
} from '@vanward/shared';
import { isTransition, type NewEvent } from '../rows/eventRows';
import type { TaskRow } from '../rows/taskRows';
import { nextVersion } from '../tasks/buildTask';
import type { Step } from '../visits/advanceVisits';
import { bookingOf, valueBefore } from '../visits/booking';
import type { Tap } from './actionBatch';
import { closingFlags } from './closingFlags';
import type { Verdict } from './settle';

/** The state that the phone showed, as far as the driver's own steps tell. */
function stateOnPhone({ actor, action, history }: Tap) {
  const own = history.findLast(
    event => event.byDriver && event.memberId === actor.memberId
  );
  return own && action.type !== 'start' ? own.toState : 'assigned';
}

/** Set against the order as the sender had it, with any newer item that they have counted. */
function outcomeOfStep({ action, task, byDriver }: Tap, unseen: NewEvent[]) {
  const { type, reason, outcome } = action;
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

function stepOf(tap: Tap, recorded: boolean): Step {
  const { actor, action, task, byDriver, at, history } = tap;
  const { id, type, lat, lng, signature } = action;
  const unseen = history.filter(event => event.version > action.version);
  const booking = bookingOf(task, unseen);
  const loss = unseen.find(
    event =>
      event.memberId !== actor.memberId &&
      !event.recorded &&
      (isTransition(event) || 'driverId' in event.changes)
  );
  const place = lat === undefined || lng === undefined ? null : { lat, lng };
  const isSigned = byDriver && type === 'complete' && signature;
  return {
    id,
    taskId: task.id,
    memberId: actor.memberId,
    // A mistake is a remark on a completion, and must not read as a second one.
    byDriver: byDriver && type !== 'mistake',
    fromState: recorded ? stateOnPhone(tap) : task.state,
    toState: STEPS[type].to,
    at,
    recorded,
    reason: action.reason || null,
    signerName: isSigned ? signature.signerName : null,
    lat: place && place.lat,
    lng: place && place.lng,
    metresFromPin: place && Math.round(haversineM(place, booking)),
    created: false,
    changes: {},
    version: recorded ? task.version : task.version + 1,
    type,
    outcome: outcomeOfStep(tap, unseen),
    booking,
    lostAt: loss?.at ?? null,
  };
}

/** The action's own step comes last. */
export function stepsOf(tap: Tap, { status }: Verdict) {
  const { action, task, isTheirs, history } = tap;
  const recorded = status === 'recorded';
  if (status === 'refused' || (recorded && action.type === 'mistake'))
    return [];
  // An arrival after a refused Start shows that the driver did set off, so the drive counts from that Start.
  const blocked = action.type === 'arrive' && isTheirs && task.blockedStart;
  if (!blocked || history.some(event => event.id === blocked.id))
    return [stepOf(tap, recorded)];
  const at = new Date(blocked.at);
  const start = stepOf({ ...tap, action: blocked, at }, true);
  return [start, stepOf({ ...tap, history: [...history, start] }, recorded)];
}

const signatureKeyOf = ({ actor, action, proofs }: Tap) =>
  proofs.find(
    proof =>
      proof.kind === 'signature' &&
      proof.actionId === action.id &&
      proof.uploadedBy === actor.memberId
  )?.storageKey ?? null;

/** Where the office has closed the task meanwhile, the driver's own steps tell. */
const hadSetOff = ({ task, history }: Tap) =>
  isOpen(task.state)
    ? isActive(task.state) || task.blockedStart !== null
    : history.some(event => isActive(event.toState));

/** The same object if nothing about the task changed. */
export function taskAfter(tap: Tap, verdict: Verdict, step?: Step): TaskRow {
  const { action, task, at, now } = tap;
  const { id, taskId, version, type } = action;
  const { cause, flags = [] } = verdict;
  if (cause === 'busy') {
    const blockedStart = { id, taskId, version, type, at: at.toISOString() };
    return { ...task, blockedStart };
  }
  if (!step) return task;
  if (step.recorded) {
    const after = { ...task, updatedAt: now };
    if (type === 'put_back' && tap.isTheirs) after.blockedStart = null;
    // A recorded Fail leaves the task open, so it is flagged to the dispatcher.
    return type === 'fail' && isOpen(task.state)
      ? { ...after, flags: ['failed_after_reassign'], reviewed: false }
      : after;
  }

  const after = nextVersion(task, now);
  if (type === 'mistake') return { ...after, flags, reviewed: false };
  after.state = step.toState;
  after.stateAt = at;
  after.blockedStart = null;
  if (type === 'fail') {
    after.outcome = step.outcome;
    after.completionId = null;
    after.failReason = step.reason;
    after.failedUnderWay = hadSetOff(tap);
  } else if (type === 'complete') {
    after.outcome = step.outcome;
    after.completionId = id;
    after.failReason = null;
    after.signerName = step.signerName;
    after.signatureKey = signatureKeyOf(tap);
    if (tap.byDriver) after.driverId = step.memberId;
  }
  // Setting off does not bring a drop its goods.
  after.flags = isOpen(after.state)
    ? task.flags.filter(flag => flag === 'pickup_missed')
    : [...flags, ...closingFlags(tap, after)];
  return after;
}
