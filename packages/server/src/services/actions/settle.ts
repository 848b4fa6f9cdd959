// Decides what becomes of one action. Pure: docs/sync.md tells the same in words.
import {
  isMistake,
  isOpen,
  MESSAGES,
  refuseStep,
  t,
  toMillis,
  type StepRefusal,
  type TaskFlag,
} from '@vanward/shared';
import { isShop } from '../actor';
import type { Tap } from './actionBatch';

export interface Verdict extends Partial<StepRefusal> {
  status: 'applied' | 'recorded' | 'refused';
  flags?: TaskFlag[];
}

const NOT_FOR_SHOPS: Verdict = {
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

function knewOfLoss(
  { action, seen }: Tap,
  { seq, toldAt }: Tap['holdings'][0]
) {
  if (seen) return seen.inThisEra && seen.seq >= seq;
  return toldAt !== null && toMillis(action.at) > toMillis(toldAt);
}

function standingOf(tap: Tap): Standing {
  const { action, task, isTheirs, holding, seen } = tap;
  // Only a restore from backup leaves a phone ahead of the server, and such a phone has a cursor.
  const isAhead = action.version > task.version;
  const sawEarlierEra = seen?.inThisEra === false;

  if (isTheirs && action.version >= task.heldSinceVersion) {
    const isBlocked = task.blockedStart !== null;
    if (isAhead && !seen && !isBlocked) return 'stranger';
    const mayDiffer = isAhead || sawEarlierEra || isBlocked;
    return mayDiffer && isOpen(task.state) ? 'adrift' : 'current';
  }
  if (!holding) return isAhead && sawEarlierEra ? 'lost' : 'stranger';
  const knew = knewOfLoss(tap, holding);
  if (isTheirs && isOpen(task.state)) return knew ? 'current' : 'adrift';
  return knew ? 'told' : 'lost';
}

/** Asks the state table, as if the task were in `state`. */
function tableRefusal(
  { action, task, otherTaskActive }: Tap,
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

function applied({ action, task, isTheirs }: Tap): Verdict {
  const flags: TaskFlag[] = [];
  if (action.type === 'complete') {
    if (task.state === 'cancelled') flags.push('completed_after_cancel');
    if (task.state === 'failed') flags.push('completed_after_fail');
    if (!isTheirs) flags.push('completed_after_reassign');
    if (task.signatureRequired && !action.signature)
      flags.push('signature_missing');
  }
  const changesWhatFollows = action.type === 'fail' || task.retriedAsId;
  if (task.state === 'completed' && changesWhatFollows)
    flags.push('office_overruled');
  return { status: 'applied', flags };
}

const byTheTable = (tap: Tap, refusal: StepRefusal | null): Verdict =>
  refusal ? { status: 'refused', ...refusal } : applied(tap);

const MARKED: Verdict = { status: 'applied', flags: ['mistake'] };

/** The version does not matter: nothing that happens to a completed task makes it less of a mistake. */
function settleMistake(tap: Tap): Verdict {
  if (!tap.isTheirs) return NO_SUCH_TASK;
  if (isMistake(tap.task)) return ALREADY_MARKED;
  const refusal = tableRefusal(tap);
  return refusal ? byTheTable(tap, refusal) : MARKED;
}

/** An outcome that the office recorded gives way to a completion, or to its own driver's Fail. */
const displacesOffice = ({ action, task, isTheirs }: Tap) =>
  !!task.outcome?.officeReason &&
  task.state !== 'cancelled' &&
  (action.type === 'complete' || (action.type === 'fail' && isTheirs));

function settleDriverStep(tap: Tap): Verdict {
  const { action, task, holdings } = tap;
  if (action.type === 'mistake') return settleMistake(tap);
  const standing = standingOf(tap);
  if (standing === 'stranger') return tap.isTheirs ? STALE : NO_SUCH_TASK;
  if (standing === 'told') return STALE;

  const refusal = tableRefusal(tap);
  if (refusal?.cause === 'role' || refusal?.cause === 'reason')
    return byTheTable(tap, refusal);
  if (standing === 'lost' && holdings.length > 0 && displacesOffice(tap))
    return byTheTable(tap, tableRefusal(tap, 'arrived'));
  const completes = action.type === 'complete';
  if (
    completes &&
    task.state === 'completed' &&
    action.version !== task.version
  )
    return RECORDED;
  if (standing === 'current') return byTheTable(tap, refusal);
  if (standing === 'adrift' && refusal?.cause !== 'state')
    return byTheTable(tap, refusal);

  // With no record that they ever held it, their word does not take a task from another driver.
  const unproven =
    standing === 'lost' && holdings.length === 0 && task.state !== 'unassigned';
  return completes && !unproven
    ? byTheTable(tap, tableRefusal(tap, 'arrived'))
    : RECORDED;
}

function settleDispatcherStep({ action, task }: Tap): Verdict {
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

export function settle(tap: Tap) {
  const { actor, action, task } = tap;
  if (isShop(actor) && !(action.type === 'cancel' && isOpen(task.state)))
    return NOT_FOR_SHOPS;
  return tap.byDriver ? settleDriverStep(tap) : settleDispatcherStep(tap);
}
