// Decides what becomes of one action. Pure: docs/sync.md tells the same in words.
import {
  isMistake,
  isOpen,
  MESSAGES,
  refuseStep,
  t,
  toMillis,
  type StepRefusal,
  type TaskAction,
  type TaskFlag,
  type Words,
} from '@vanward/shared';
import type { pastHoldings } from '../../db/schema';
import type { TaskRow } from '../rows/taskRows';

export type Holding = typeof pastHoldings.$inferSelect;

export type Verdict =
  | { status: 'applied'; flags: TaskFlag[] }
  | { status: 'recorded'; words: Words }
  | { status: 'refused'; words: Words; cause?: StepRefusal['cause'] };

export interface DriverStep {
  action: TaskAction;
  task: TaskRow;
  driverId: string;
  /** The times that this task was taken from this driver. */
  holdings: Holding[];
  otherTaskActive: boolean;
  /** How far the phone had read at the tap, if it said. */
  seen: { seq: number; inThisEra: boolean } | null;
}

export const NOT_FOR_SHOPS: Verdict = {
  status: 'refused',
  words: () =>
    t('A key that is limited to its own tasks can only cancel an open one'),
};
/** Also for a task that is not the sender's, which must look as if it did not exist. */
export const NO_SUCH_TASK: Verdict = {
  status: 'refused',
  words: () => t('This task is not on your list'),
};
const STALE: Verdict = { status: 'refused', words: MESSAGES.taskChanged };
const RECORDED: Verdict = {
  status: 'recorded',
  words: () => t("Kept in the task's history without changing its state"),
};
const ALREADY_MARKED: Verdict = {
  status: 'recorded',
  words: () => t('This completion is already marked as a mistake'),
};

/**
 * - `current`: it is theirs, and the state table decides.
 * - `adrift`: it is theirs, but the phone had cause to believe in another state.
 * - `lost`: it was taken from them, and they did not know at the tap.
 * - `told`: it was taken from them, and they knew.
 */
type Standing = 'current' | 'adrift' | 'lost' | 'told' | 'stranger';

export const holdingAt = (
  holdings: Holding[],
  { taskId, version }: TaskAction
) =>
  holdings.find(
    held =>
      held.taskId === taskId &&
      held.fromVersion <= version &&
      version < held.untilVersion
  );

function knewOfLoss({ action, seen }: DriverStep, holding: Holding) {
  if (seen) return seen.inThisEra && seen.seq >= holding.seq;
  return (
    holding.toldAt !== null && toMillis(action.at) > toMillis(holding.toldAt)
  );
}

function standingOf(step: DriverStep): Standing {
  const { action, task, driverId, holdings, seen } = step;
  const isTheirs = task.driverId === driverId;
  // Only a restore from backup leaves a phone ahead of the server, and such a phone has a cursor.
  const isAhead = action.version > task.version;
  const sawEarlierEra = seen?.inThisEra === false;

  if (isTheirs && action.version >= task.heldSinceVersion) {
    const isBlocked = task.blockedStart !== null;
    if (isAhead && !seen && !isBlocked) return 'stranger';
    const mayDiffer = isAhead || sawEarlierEra || isBlocked;
    return mayDiffer && isOpen(task.state) ? 'adrift' : 'current';
  }
  const holding = holdingAt(holdings, action);
  if (!holding) return isAhead && sawEarlierEra ? 'lost' : 'stranger';
  const knew = knewOfLoss(step, holding);
  if (isTheirs && isOpen(task.state)) return knew ? 'current' : 'adrift';
  return knew ? 'told' : 'lost';
}

/** Asks the state table, as if the task were in `state`. */
function tableRefusal(
  { action, task, otherTaskActive }: DriverStep,
  state = task.state
) {
  const phoneKnewOfSignature = action.version >= task.signatureSinceVersion;
  return refuseStep({
    type: action.type,
    task: {
      state,
      signatureRequired: task.signatureRequired && phoneKnewOfSignature,
    },
    by: 'driver',
    otherTaskActive,
    signed: action.signature !== undefined,
    reason: action.reason,
  });
}

function applied({ action, task, driverId }: DriverStep): Verdict {
  const flags: TaskFlag[] = [];
  if (action.type === 'complete') {
    if (task.state === 'cancelled') flags.push('completed_after_cancel');
    if (task.state === 'failed') flags.push('completed_after_fail');
    if (task.driverId !== driverId) flags.push('completed_after_reassign');
    if (task.signatureRequired && !action.signature)
      flags.push('signature_missing');
  }
  const changesWhatFollows = action.type === 'fail' || task.retriedAsId;
  if (task.state === 'completed' && changesWhatFollows)
    flags.push('office_overruled');
  return { status: 'applied', flags };
}

const byTheTable = (step: DriverStep, refusal: StepRefusal | null): Verdict =>
  refusal ? { status: 'refused', ...refusal } : applied(step);

const MARKED: Verdict = { status: 'applied', flags: ['mistake'] };

/** The version does not matter: nothing that happens to a completed task makes it less of a mistake. */
function settleMistake(step: DriverStep): Verdict {
  if (step.task.driverId !== step.driverId) return NO_SUCH_TASK;
  if (isMistake(step.task)) return ALREADY_MARKED;
  const refusal = tableRefusal(step);
  return refusal ? byTheTable(step, refusal) : MARKED;
}

/** An outcome that the office recorded gives way to a completion, or to its own driver's Fail. */
const displacesOffice = ({ action, task, driverId }: DriverStep) =>
  !!task.outcome?.officeReason &&
  task.state !== 'cancelled' &&
  (action.type === 'complete' ||
    (action.type === 'fail' && task.driverId === driverId));

export function settleDriverStep(step: DriverStep): Verdict {
  const { action, task, holdings } = step;
  if (action.type === 'mistake') return settleMistake(step);
  const standing = standingOf(step);
  if (standing === 'stranger')
    return task.driverId === step.driverId ? STALE : NO_SUCH_TASK;
  if (standing === 'told') return STALE;

  const refusal = tableRefusal(step);
  if (refusal?.cause === 'role' || refusal?.cause === 'reason')
    return byTheTable(step, refusal);
  if (standing === 'lost' && holdings.length > 0 && displacesOffice(step))
    return byTheTable(step, tableRefusal(step, 'arrived'));
  const completes = action.type === 'complete';
  if (
    completes &&
    task.state === 'completed' &&
    action.version !== task.version
  )
    return RECORDED;
  if (standing === 'current') return byTheTable(step, refusal);
  if (standing === 'adrift' && refusal?.cause !== 'state')
    return byTheTable(step, refusal);

  // With no record that they ever held it, their word does not take a task from another driver.
  const unproven =
    standing === 'lost' && holdings.length === 0 && task.state !== 'unassigned';
  return completes && !unproven
    ? byTheTable(step, tableRefusal(step, 'arrived'))
    : RECORDED;
}

export function settleDispatcherStep(
  action: TaskAction,
  task: TaskRow
): Verdict {
  const refusal = refuseStep({
    ...action,
    task,
    by: 'dispatcher',
    otherTaskActive: false,
    signed: false,
  });
  if (refusal?.cause !== 'role' && action.version !== task.version)
    return STALE;
  if (refusal) return { status: 'refused', ...refusal };
  if (action.type === 'mistake')
    return isMistake(task) ? ALREADY_MARKED : MARKED;
  const unsigned = action.type === 'complete' && task.signatureRequired;
  return { status: 'applied', flags: unsigned ? ['signature_missing'] : [] };
}
