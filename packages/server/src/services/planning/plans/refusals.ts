// Why a plan can no longer be applied or undone, in a dispatcher's words.
import { t } from '@vanward/shared';
import { conflict } from '../../errors';

const CANNOT_UNDO = {
  driver_left: () =>
    t(
      'One of the drivers has left the team, so the plan can no longer be undone.'
    ),
  task_moved: (task: string) =>
    t('“{task}” has been moved, so the plan can no longer be undone.', {
      task,
    }),
  task_started: (task: string) =>
    t('“{task}” has been started, so the plan can no longer be undone.', {
      task,
    }),
  route_reordered: (driver: string) =>
    t(
      '{driver}’s route has been reordered, so the plan can no longer be undone.',
      { driver }
    ),
};

const CANNOT_APPLY = {
  driver_left: () =>
    t(
      'One of the drivers has left the team since this plan was made. Plan again.'
    ),
  task_moved: (task: string) =>
    t('“{task}” has been moved since this plan was made. Plan again.', {
      task,
    }),
  task_started: (task: string) =>
    t('“{task}” has been started since this plan was made. Plan again.', {
      task,
    }),
  route_reordered: (driver: string) =>
    t(
      '{driver}’s route has been reordered since this plan was made. Plan again.',
      { driver }
    ),
  hour_passed: () =>
    t('Over an hour has passed since this plan was made. Plan again.'),
  driver_changed: (driver: string) =>
    t(
      '{driver}’s vehicle, hours or places have changed since this plan was made. Plan again.',
      { driver }
    ),
  van_left: (driver: string) =>
    t(
      '{driver} has left the depot with other goods since this plan was made. Plan again.',
      { driver }
    ),
  task_added: (driver: string) =>
    t(
      '{driver} has been given another task since this plan was made. Plan again.',
      { driver }
    ),
  task_changed: (task: string) =>
    t('“{task}” has changed since this plan was made. Plan again.', { task }),
  task_locked: (task: string) =>
    t('“{task}” has been locked since this plan was made. Plan again.', {
      task,
    }),
};

/** `name` is that of the task or driver concerned. */
export interface Obstacle {
  code: keyof typeof CANNOT_APPLY;
  name: string;
}

export interface Clash extends Obstacle {
  code: keyof typeof CANNOT_UNDO;
}

export const cannotApply = ({ code, name }: Obstacle) =>
  conflict('stale_plan', () => CANNOT_APPLY[code](name));

export const cannotUndo = ({ code, name }: Clash) =>
  conflict('stale_plan', () => CANNOT_UNDO[code](name));

export const madeBeforeUpgrade = () =>
  conflict('stale_plan', () =>
    t('This plan was made before an upgrade. Plan again.')
  );
