// The day as the driver sees it: the server's word, with their own latest taps laid over it.
import { createSelector } from '@reduxjs/toolkit';
import {
  dateIn,
  isActive,
  isOpen,
  STEPS,
  type Route,
  type Task,
} from '@vanward/shared';
import { selectClockOffset } from '../connectionSlice';
import {
  selectMembersById,
  selectRoutes,
  selectTasks,
} from '../live/liveSelectors';
import type { StepEntry, WorkEntry } from '../outbox/entries';
import { selectWork } from '../outbox/outboxSelectors';
import { selectMember, selectOrganisation } from '../session/sessionSlice';
import type { RootState } from '../types';

export const serverNow = (state: RootState) =>
  Date.now() + selectClockOffset(state);

export const selectZone = (state: RootState) =>
  selectOrganisation(state)?.timezone ?? 'UTC';

export const serverToday = (state: RootState) =>
  dateIn(serverNow(state), selectZone(state));

function withStep(task: Task, { action, at }: StepEntry): Task {
  // A completion is the one step that outranks a dispatcher's closing the task.
  const takesEffect =
    isOpen(task.state) ||
    (action.type === 'complete' && task.state !== 'completed');
  if (!takesEffect) return task;
  return {
    ...task,
    state: STEPS[action.type].to,
    stateAt: at,
    failReason: action.reason ?? null,
    signerName: action.signature?.signerName ?? null,
  };
}

/** A task that holds one step also holds all those before it. */
function withSteps(task: Task, steps: StepEntry[]) {
  const own = steps.filter(({ taskId }) => taskId === task.id);
  const lastHeld = own.findLastIndex(
    ({ heldAtVersion = Infinity }) => task.version >= heldAtVersion
  );
  return own.slice(lastHeld + 1).reduce(withStep, task);
}

const stands = ({ refusal }: WorkEntry) => refusal === undefined;

function inRouteOrder(tasks: Task[], routes: Route[]) {
  const places = new Map(
    routes.flatMap(({ taskIds }) =>
      taskIds.map((id, index) => [id, index] as const)
    )
  );
  const place = ({ id }: Task) => places.get(id) ?? places.size;
  return [...tasks].sort(
    (a, b) => a.date.localeCompare(b.date) || place(a) - place(b)
  );
}

/** By day, then in route order. */
export const selectMyTasks = createSelector(
  [selectTasks, selectRoutes, selectWork],
  (tasks, routes, work) => {
    const steps = work.filter(stands).filter(entry => entry.kind === 'step');
    return inRouteOrder(tasks, routes).map(task => withSteps(task, steps));
  }
);

const selectLatestShiftChange = createSelector([selectWork], work =>
  work.filter(stands).findLast(entry => entry.kind === 'shift')
);

export function selectOnShift(state: RootState) {
  const member = selectMember(state);
  return (
    !!member &&
    (
      selectLatestShiftChange(state) ??
      selectMembersById(state)[member.id] ??
      member
    ).onShift
  );
}

/** Open work that is not for a later day. */
export const dueTasks = (tasks: Task[], today: string) =>
  tasks.filter(
    ({ state, date }) => isActive(state) || (isOpen(state) && date <= today)
  );

/** The task under way, whatever its day, or else the day's first open one. */
export const nextTask = (tasks: Task[], date: string) =>
  tasks.find(({ state }) => isActive(state)) ??
  tasks.find(task => task.date === date && isOpen(task.state));
