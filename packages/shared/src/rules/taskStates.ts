// The task state table. The phone and the server both decide with it.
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
export const OPEN_STATES: readonly TaskState[] = [
  'unassigned',
  'assigned',
  ...ACTIVE_STATES,
];

export const isActive = (state: TaskState) => ACTIVE_STATES.includes(state);
export const isOpen = (state: TaskState) => OPEN_STATES.includes(state);

export const stateLabels = (): Record<TaskState, string> => ({
  unassigned: 'Unassigned',
  assigned: 'Assigned',
  en_route: 'En route',
  arrived: 'Arrived',
  loading: 'Loading',
  completed: 'Completed',
  failed: 'Failed',
  cancelled: 'Cancelled',
});

interface Step {
  label: string;
  from: readonly TaskState[];
  to: TaskState;
}

export const STEPS: Record<ActionType, Step> = {
  start: { label: 'Start', from: ['assigned'], to: 'en_route' },
  arrive: { label: 'Arrived', from: ['en_route'], to: 'arrived' },
  load: { label: 'Load/unload', from: ['arrived'], to: 'loading' },
  complete: {
    label: 'Complete',
    from: ['arrived', 'loading'],
    to: 'completed',
  },
  fail: { label: 'Fail', from: OPEN_STATES, to: 'failed' },
  put_back: { label: 'Put back', from: ACTIVE_STATES, to: 'assigned' },
  cancel: {
    label: 'Cancel',
    from: [...OPEN_STATES, 'failed'],
    to: 'cancelled',
  },
  mistake: { label: 'Mark as a mistake', from: ['completed'], to: 'completed' },
};

export const MIN_REASON_LENGTH = 3;
export const reasonTooShort = () =>
  `Give a reason of at least ${MIN_REASON_LENGTH} characters`;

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
  message: string;
}

const DRIVERS_OWN: ActionType[] = ['start', 'arrive', 'load', 'put_back'];

/** The office may record an outcome for a driver however far their phone got. */
export const HELD_STATES: readonly TaskState[] = ['assigned', ...ACTIVE_STATES];

/** Why a step cannot be taken, or null when it can. */
export function refuseStep(attempt: StepAttempt): StepRefusal | null {
  const { type, task, by, reason = '' } = attempt;
  if (by === 'driver' && type === 'cancel') {
    return { cause: 'role', message: 'Only a dispatcher can cancel a task' };
  }
  if (by === 'dispatcher' && DRIVERS_OWN.includes(type)) {
    return { cause: 'role', message: "Only the task's driver can do that" };
  }
  const officeCompletes = by === 'dispatcher' && type === 'complete';
  const needsReason = type === 'fail' || type === 'mistake' || officeCompletes;
  if (needsReason && reason.trim().length < MIN_REASON_LENGTH) {
    return {
      cause: 'reason',
      message: reasonTooShort(),
    };
  }
  if (
    !(officeCompletes ? HELD_STATES : STEPS[type].from).includes(task.state)
  ) {
    const state = stateLabels()[task.state].toLowerCase();
    return {
      cause: 'state',
      message: `“${STEPS[type].label}” is not possible while the task is marked ${state}`,
    };
  }
  if (type === 'start' && attempt.otherTaskActive) {
    return { cause: 'busy', message: MESSAGES.finishCurrentTask() };
  }
  if (
    by === 'driver' &&
    type === 'complete' &&
    task.signatureRequired &&
    !attempt.signed
  ) {
    return {
      cause: 'signature',
      message: "This task needs the client's signature",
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
