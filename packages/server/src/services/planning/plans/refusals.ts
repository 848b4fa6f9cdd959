// Why a plan can no longer be applied or undone, in a dispatcher's words.
import { conflict } from '../../errors';

const CANNOT_UNDO = {
  driver_left: () =>
    'One of the drivers has left the team, so the plan can no longer be undone.',
  task_moved: (title: string) =>
    `“${title}” has been moved, so the plan can no longer be undone.`,
  task_started: (title: string) =>
    `“${title}” has been started, so the plan can no longer be undone.`,
  route_reordered: (driver: string) =>
    `${driver}’s route has been reordered, so the plan can no longer be undone.`,
};

const CANNOT_APPLY = {
  driver_left: () =>
    'One of the drivers has left the team since this plan was made. Plan again.',
  task_moved: (title: string) =>
    `“${title}” has been moved since this plan was made. Plan again.`,
  task_started: (title: string) =>
    `“${title}” has been started since this plan was made. Plan again.`,
  route_reordered: (driver: string) =>
    `${driver}’s route has been reordered since this plan was made. Plan again.`,
  hour_passed: () =>
    'Over an hour has passed since this plan was made. Plan again.',
  driver_changed: (driver: string) =>
    `${driver}’s vehicle, hours or places have changed since this plan was made. Plan again.`,
  van_left: (driver: string) =>
    `${driver} has left the depot with other goods since this plan was made. Plan again.`,
  task_added: (driver: string) =>
    `${driver} has been given another task since this plan was made. Plan again.`,
  task_changed: (title: string) =>
    `“${title}” has changed since this plan was made. Plan again.`,
  task_locked: (title: string) =>
    `“${title}” has been locked since this plan was made. Plan again.`,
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
  conflict('stale_plan', CANNOT_APPLY[code](name));

export const cannotUndo = ({ code, name }: Clash) =>
  conflict('stale_plan', CANNOT_UNDO[code](name));
