// The task state table. The phone and the server both decide with it.
import { perLocale } from '../i18n/currentLocale';
import { t, type Words } from '../i18n/translate';
import { MESSAGES } from '../messages';

export const TASK_STATES = [
  'unassigned',
  'assigned',
  'en_route',
  'arrived',
  'loading',
  'completed',
  'failed',
  'cancelled',
] as const;
export type TaskState = (typeof TASK_STATES)[number];

export const ACTION_TYPES = [
  'start',
  'arrive',
  'load',
  'complete',
  'fail',
  'put_back',
  'cancel',
  'mistake',
] as const;
export type ActionType = (typeof ACTION_TYPES)[number];

export const ACTIVE_STATES: readonly TaskState[] = [
  'en_route',
  'arrived',
  'loading',
];
export const UNSTARTED_STATES: readonly TaskState[] = [
  'unassigned',
  'assigned',
];
export const OPEN_STATES: readonly TaskState[] = [
  ...UNSTARTED_STATES,
  ...ACTIVE_STATES,
];

export const isActive = (state: TaskState) => ACTIVE_STATES.includes(state);
export const isOpen = (state: TaskState) => OPEN_STATES.includes(state);
export const isUnstarted = ({ state }: { state: TaskState }) =>
  UNSTARTED_STATES.includes(state);

export const stateLabels = perLocale((): Record<TaskState, string> => ({
  unassigned: t('Unassigned'),
  assigned: t('Assigned'),
  en_route: t('En route'),
  arrived: t('Arrived'),
  loading: t('Loading', { context: 'task state' }),
  completed: t('Completed'),
  failed: t('Failed'),
  cancelled: t('Cancelled'),
}));

export const stepLabels = perLocale((): Record<ActionType, string> => ({
  start: t('Start', { context: 'verb' }),
  arrive: t('Arrived', { context: 'button' }),
  load: t('Load/unload'),
  complete: t('Complete', { context: 'verb' }),
  fail: t('Fail', { context: 'verb' }),
  put_back: t('Put back', { context: 'verb' }),
  cancel: t('Cancel', { context: 'task' }),
  mistake: t('Mark as a mistake'),
}));

interface Step {
  from: readonly TaskState[];
  to: TaskState;
}

export const STEPS: Record<ActionType, Step> = {
  start: { from: ['assigned'], to: 'en_route' },
  arrive: { from: ['en_route'], to: 'arrived' },
  load: { from: ['arrived'], to: 'loading' },
  complete: { from: ['arrived', 'loading'], to: 'completed' },
  fail: { from: OPEN_STATES, to: 'failed' },
  put_back: { from: ACTIVE_STATES, to: 'assigned' },
  cancel: { from: [...OPEN_STATES, 'failed'], to: 'cancelled' },
  mistake: { from: ['completed'], to: 'completed' },
};

export const MIN_REASON_LENGTH = 3;
export const reasonTooShort = () =>
  t('Give a reason of at least {min} characters', { min: MIN_REASON_LENGTH });

export interface StepAttempt {
  type: ActionType;
  task: { state: TaskState; signatureRequired: boolean };
  by: 'driver' | 'dispatcher';
  /** The driver has some other task under way. */
  otherTaskActive: boolean;
  signed: boolean;
  reason?: string;
}

export interface StepRefusal {
  cause: 'role' | 'state' | 'busy' | 'reason' | 'signature';
  words: Words;
}

const DRIVERS_OWN: ActionType[] = ['start', 'arrive', 'load', 'put_back'];

/** The office may record an outcome for a driver however far their phone got. */
export const HELD_STATES: readonly TaskState[] = ['assigned', ...ACTIVE_STATES];

/** Why a step cannot be taken, or null when it can. */
export function refuseStep(attempt: StepAttempt): StepRefusal | null {
  const { type, task, by, reason = '' } = attempt;
  if (by === 'driver' && type === 'cancel') {
    return {
      cause: 'role',
      words: () => t('Only a dispatcher can cancel a task'),
    };
  }
  if (by === 'dispatcher' && DRIVERS_OWN.includes(type)) {
    return {
      cause: 'role',
      words: () => t("Only the task's driver can do that"),
    };
  }
  const officeCompletes = by === 'dispatcher' && type === 'complete';
  const needsReason = type === 'fail' || type === 'mistake' || officeCompletes;
  if (needsReason && reason.trim().length < MIN_REASON_LENGTH) {
    return { cause: 'reason', words: reasonTooShort };
  }
  if (
    !(officeCompletes ? HELD_STATES : STEPS[type].from).includes(task.state)
  ) {
    return {
      cause: 'state',
      words: () =>
        t(
          '“{step}” is not possible while the task is marked {state, select, unassigned {unassigned} assigned {assigned} en_route {en route} arrived {arrived} loading {loading} completed {completed} failed {failed} other {cancelled}}',
          { step: stepLabels()[type], state: task.state }
        ),
    };
  }
  if (type === 'start' && attempt.otherTaskActive) {
    return { cause: 'busy', words: MESSAGES.finishCurrentTask };
  }
  if (
    by === 'driver' &&
    type === 'complete' &&
    task.signatureRequired &&
    !attempt.signed
  ) {
    return {
      cause: 'signature',
      words: () => t("This task needs the client's signature"),
    };
  }
  return null;
}

/** An open task's state once its driver is set, changed or cleared. */
export const stateWithDriver = (driverId: string | null): TaskState =>
  driverId ? 'assigned' : 'unassigned';

/** Closed without its work being done. */
export const isMissed = ({ state }: { state: TaskState }) =>
  state === 'failed' || state === 'cancelled';

/** Open, and no driver has arrived. */
export const isNotReached = (state: TaskState) =>
  state === 'unassigned' || state === 'assigned' || state === 'en_route';
