// Keeps routes in step with their tasks: each task with a driver is in exactly one.
import { randomUUID } from 'node:crypto';
import {
  isActive,
  isMissed,
  isSameOrder,
  isWaiting,
  MAX_ROUTE_STOPS,
  reloadsIn,
  routeKey,
  stepOf,
  stopsIn,
  t,
  taskIdsOf,
  taskStep,
  TIME_FIELDS,
  withoutIdleReloads,
  type RouteDay,
  type RouteStep,
} from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import { invalidField } from '../errors';
import { loadRoutes, writeRoutes, type RouteRow } from '../rows/routeRows';
import {
  isDrivenTo,
  loadTasks,
  showTask,
  type TaskRow,
} from '../rows/taskRows';

const NO_FIGURES = {
  distanceM: 0,
  durationS: 0,
  polyline: '',
  legs: [],
  returnLegs: [],
  estimated: false,
  pace: 1,
  measured: true,
};

interface Draft extends Pick<RouteRow, 'steps' | 'departedAt'> {
  route: RouteRow;
  taskIds: Set<string>;
  /** Its figures no longer hold, although its order may. */
  outdated: boolean;
  /** One of its waiting tasks has been cancelled or has failed. */
  shortened: boolean;
}

const TIMING_FIELDS = [...TIME_FIELDS, 'durationMin'] as const;

function outdates({ steps }: Draft, before: TaskRow, after: TaskRow) {
  if (before.lat !== after.lat || before.lng !== after.lng) return true;
  if (isDrivenTo(before) !== isDrivenTo(after)) return true;
  return (
    TIMING_FIELDS.some(name => Number(before[name]) !== Number(after[name])) &&
    steps.some(step => step.kind === 'break')
  );
}

/** A longer route from an earlier release can still be worked and shortened. */
function checkLength({ route, taskIds }: Draft) {
  if (taskIds.size > Math.max(MAX_ROUTE_STOPS, taskIdsOf(route.steps).length))
    throw invalidField('driverId', () =>
      t(
        'A driver can have at most {max} stops in a day. Give the rest to another driver.',
        { max: MAX_ROUTE_STOPS }
      )
    );
}

/** A drop that was started out of turn may have come above its pickup, where no waiting drop may stay. */
function returnBehindPickup({ steps }: Draft, { id, pickupId }: TaskRow) {
  const indexOf = (taskId: string | null) =>
    steps.findIndex(step => step.kind === 'task' && step.taskId === taskId);
  const [drop, pickup] = [indexOf(id), indexOf(pickupId)];
  if (drop >= 0 && drop < pickup)
    steps.splice(pickup, 0, ...steps.splice(drop, 1));
}

/** A trip whose every task is called off needs no reload. The tasks must have been written. */
async function dropIdleReloads({ tx, orgId }: OrgChange, draft: Draft) {
  if (!reloadsIn(draft.steps).some(isWaiting)) return;
  const rows = await loadTasks(tx, orgId, [...draft.taskIds]);
  const tasks = Array.from(rows.values(), row => showTask(row));
  draft.steps = withoutIdleReloads(stopsIn(draft.steps, tasks), {
    hasLeft: draft.departedAt !== null,
    awaitsTasks: false,
  }).map(stepOf);
}

/** The row to write, or null if nothing about the route has changed. */
function changedRow(draft: Draft, seq: number): RouteRow | null {
  const { route, taskIds, outdated, departedAt } = draft;
  const steps = draft.steps.filter(step =>
    step.kind === 'task' ? taskIds.has(step.taskId) : taskIds.size > 0
  );
  const reordered = !isSameOrder(steps, route.steps);
  if (!reordered && !outdated && departedAt === route.departedAt) return null;
  return {
    ...route,
    seq,
    departedAt,
    plan: departedAt === route.departedAt ? route.plan : null,
    measured: route.measured && !reordered && !outdated,
    ...(reordered && { steps, version: route.version + 1, optimisedAt: null }),
    ...(taskIds.size === 0 && { ...NO_FIGURES, departedAt: null, plan: null }),
  };
}

/** Opens the routes of those days, to be rearranged in memory and saved together. */
export async function openArrangement(change: OrgChange, days: RouteDay[]) {
  const { tx, orgId, seq } = change;
  const routes = await loadRoutes(tx, days);
  const stored = new Map(routes.map(row => [routeKey(row), row]));
  const drafts = new Map<string, Draft>();

  function draftOf({ driverId, date }: RouteDay) {
    if (!driverId) return undefined;
    const key = routeKey({ driverId, date });
    if (!drafts.has(key)) {
      const route = stored.get(key) ?? {
        ...NO_FIGURES,
        id: randomUUID(),
        orgId,
        driverId,
        date,
        steps: [],
        version: 0,
        optimisedAt: null,
        departedAt: null,
        plan: null,
        seq,
      };
      drafts.set(key, {
        route,
        steps: [...route.steps],
        taskIds: new Set(taskIdsOf(route.steps)),
        departedAt: route.departedAt,
        outdated: false,
        shortened: false,
      });
    }
    return drafts.get(key);
  }

  return {
    /** As they were stored. */
    routes,

    setSteps(day: RouteDay, steps: RouteStep[]) {
      const taskIds = new Set(taskIdsOf(steps));
      Object.assign(draftOf(day)!, { steps: [...steps], taskIds });
    },

    /** A task that has not been given a place in its new route joins the end. */
    follow(before: TaskRow | null, after: TaskRow) {
      const [from, to] = [before && draftOf(before), draftOf(after)];
      const takesBackFirstStart =
        before?.state === 'en_route' &&
        (after.state === 'assigned' || after.state === 'unassigned') &&
        Number(from?.departedAt) === Number(before.stateAt);
      if (from && takesBackFirstStart) from.departedAt = null;
      if (to && before?.state === 'assigned' && isMissed(after))
        to.shortened = true;
      const isPutBack =
        before && isActive(before.state) && after.state === 'assigned';
      if (to && isPutBack) returnBehindPickup(to, after);

      if (from !== to) from?.taskIds.delete(after.id);
      if (to && !to.taskIds.has(after.id)) {
        to.taskIds.add(after.id);
        to.steps.push(taskStep(after.id));
      } else if (to && before) to.outdated ||= outdates(to, before, after);
    },

    /** A van leaves at its first Start. */
    noteStart(day: RouteDay, at: Date) {
      const draft = draftOf(day);
      if (draft) draft.departedAt ??= at;
    },

    /** Gives every opened route as it now is, changed or not. */
    async save() {
      drafts.forEach(checkLength);
      for (const draft of drafts.values())
        if (draft.shortened) await dropIdleReloads(change, draft);
      const changed = [...drafts.values()].flatMap(
        draft => changedRow(draft, seq) ?? []
      );
      for (const row of changed) stored.set(routeKey(row), row);
      await writeRoutes(change, changed);
      return [...stored.values()];
    },
  };
}
export type Arrangement = Awaited<ReturnType<typeof openArrangement>>;
