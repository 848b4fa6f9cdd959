// The day as the driver sees it: the server's word, with their own latest taps laid over it.
import { createSelector } from '@reduxjs/toolkit';
import {
  dateIn,
  isActive,
  isOpen,
  missingAtDoor,
  otherHalves,
  replacementIdOf,
  withReloadMade,
  type Route,
  type Task,
} from '@vanward/shared';
import {
  selectMembersById,
  selectRoutes,
  selectTasks,
} from '../live/liveSelectors';
import { isForTask, type WorkEntry } from '../outbox/entries';
import { selectWork } from '../outbox/outboxSelectors';
import { serverNow } from '../serverNow';
import { selectMember, selectOrganisation } from '../session/sessionSlice';
import type { RootState } from '../types';
import { selectTasksInHand } from './inHandSlice';
import { replacementFor, withStep } from './withStep';

export const selectZone = (state: RootState) =>
  selectOrganisation(state)?.timezone ?? 'UTC';

export const serverToday = (state: RootState) =>
  dateIn(serverNow(state), selectZone(state));

const stands = ({ refusal }: WorkEntry) => refusal === undefined;

const stepsOf = (taskId: string, work: WorkEntry[]) =>
  work
    .filter(isForTask(taskId))
    .filter(stands)
    .filter(entry => entry.kind === 'step');

/** The driver's steps that the server's copy of a task does not hold yet. */
export function stepsAhead({ id, version }: Task, work: WorkEntry[]) {
  const steps = stepsOf(id, work);
  // A task that holds one step also holds all those before it.
  return steps.slice(
    steps.findLastIndex(
      ({ heldAtVersion = Infinity }) => version >= heldAtVersion
    ) + 1
  );
}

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

function withLatestLoad(task: Task, work: WorkEntry[]): Task {
  for (const entry of work
    .filter(entry => entry.kind === 'van-load')
    .filter(stands)
    .reverse()) {
    const { date, at } = entry;
    const { items } =
      entry.tasks.find(({ taskId }) => taskId === task.id) ?? {};
    if (items && task.driverId)
      return { ...task, loaded: { driverId: task.driverId, date, at, items } };
  }
  return task;
}

/** The role and the live data are stored apart, so after a change of role a restart can find a dispatcher's board. */
const ownOf = <Row extends Task | Route>(
  selectRows: (state: RootState) => Row[]
) =>
  createSelector(
    [selectRows, (state: RootState) => selectMember(state)?.id],
    (rows, memberId) => rows.filter(row => row.driverId === memberId)
  );
const selectOwnTasks = ownOf(selectTasks);
const selectOwnRoutes = ownOf(selectRoutes);

/** All that the phone has heard, by day and then in route order. */
export const selectLatestTasks = createSelector(
  [selectOwnTasks, selectRoutes, selectWork, selectZone],
  (tasks, routes, work, zone) => {
    function withTaps(known: Task): Task[] {
      const steps = stepsAhead(known, work);
      const task = withLatestLoad(steps.reduce(withStep, known), work);
      const mistake = steps.find(({ action }) => action.type === 'mistake');
      return mistake && !tasks.some(({ id }) => id === replacementIdOf(task.id))
        ? [task, ...withTaps(replacementFor(task, mistake, zone))]
        : [task];
    }
    return inRouteOrder(tasks.flatMap(withTaps), routes);
  }
);

/** The same for the screens, on which a task in hand stays as it was taken up, whatever has arrived since. */
export const selectMyTasks = createSelector(
  [selectLatestTasks, selectTasksInHand, selectRoutes, selectWork],
  (latest, inHand, routes, work) => {
    const held = Object.values(inHand).map(({ task, knownEntryIds }) =>
      stepsOf(task.id, work)
        .filter(({ id }) => !knownEntryIds.includes(id))
        .reduce(withStep, task)
    );
    if (held.length === 0) return latest;
    const others = latest.filter(({ id }) => !(id in inHand));
    return inRouteOrder([...others, ...held], routes);
  }
);

/** The routes, with the reloads that the driver has confirmed. */
export const selectMyRoutes = createSelector(
  [selectOwnRoutes, selectLatestTasks, selectWork],
  (routes, tasks, work) => {
    const reloads = work
      .filter(stands)
      .filter(entry => entry.kind === 'reload');
    return routes.map(route => {
      const steps = reloads
        .filter(({ date }) => date === route.date)
        .reduce(
          (made, reload) => withReloadMade(made, tasks, reload),
          route.steps
        );
      return steps === route.steps ? route : { ...route, steps };
    });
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

export const selectOtherHalves = createSelector(
  [selectMyTasks],
  otherHalves<Task>
);

export function selectMissingAtDoor(state: RootState, task: Task) {
  const others = selectMyTasks(state).filter(({ id }) => id !== task.id);
  return missingAtDoor(
    task,
    others.find(({ id }) => id === task.pickupId),
    others.filter(({ pickupId }) => pickupId === task.pickupId)
  );
}

/** Open work that is not for a later day. */
export const dueTasks = (tasks: Task[], today: string) =>
  tasks.filter(
    ({ state, date }) => isActive(state) || (isOpen(state) && date <= today)
  );
