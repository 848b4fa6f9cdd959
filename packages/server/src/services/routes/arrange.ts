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
import type { RecordedChange } from '../rows/eventRows';
import type { RouteRow } from '../rows/routeRows';
import {
  isDrivenTo,
  loadTasks,
  showTask,
  type TaskEdit,
  type TaskRow,
} from '../rows/taskRows';

const EMPTY_ROUTE = {
  steps: [],
  distanceM: 0,
  durationS: 0,
  polyline: '',
  legs: [],
  returnLegs: [],
  estimated: false,
  pace: 1,
  measured: true,
  optimisedAt: null,
  departedAt: null,
  plan: null,
};

export type RouteOrder = RouteDay & { steps: RouteStep[] };

interface Draft extends Pick<RouteRow, 'steps' | 'departedAt'> {
  route: RouteRow;
  taskIds: Set<string>;
  /** Its figures no longer hold, although its order may. */
  outdated?: boolean;
  /** One of its waiting tasks has been cancelled or has failed. */
  shortened?: boolean;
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

/** A task that has not been given a place in its new route joins the end. */
function follow({ before, after }: TaskEdit, from?: Draft, to?: Draft) {
  const takesBackFirstStart =
    before?.state === 'en_route' &&
    (after.state === 'assigned' || after.state === 'unassigned') &&
    Number(from?.departedAt) === Number(before.stateAt);
  if (from && takesBackFirstStart) from.departedAt = null;
  if (from !== to) from?.taskIds.delete(after.id);
  if (!to) return;

  if (before?.state === 'assigned' && isMissed(after)) to.shortened = true;
  if (before && isActive(before.state) && after.state === 'assigned')
    returnBehindPickup(to, after);
  if (!to.taskIds.has(after.id)) {
    to.taskIds.add(after.id);
    to.steps.push(taskStep(after.id));
  } else if (before) to.outdated ||= outdates(to, before, after);
}

/** A trip whose every task is called off needs no reload. */
async function dropIdleReloads(
  { tx, orgId }: OrgChange,
  draft: Draft,
  edits: TaskEdit[]
) {
  if (!reloadsIn(draft.steps).some(isWaiting)) return;
  const rows = await loadTasks(tx, orgId, [...draft.taskIds]);
  for (const { after } of edits)
    if (draft.taskIds.has(after.id)) rows.set(after.id, after);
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
    ...(taskIds.size === 0 && EMPTY_ROUTE),
  };
}

/** The routes that the orders and edits change, as they are to be stored. `routes` are the stored ones of their days. */
export async function routesAfter(
  change: OrgChange,
  routes: RouteRow[],
  orders: RouteOrder[],
  edits: TaskEdit[],
  record: RecordedChange[]
) {
  const { orgId, seq } = change;
  const stored = new Map(routes.map(row => [routeKey(row), row]));
  const drafts = new Map<string, Draft>();

  function draftOf({ driverId, date }: RouteDay, order?: RouteStep[]) {
    if (!driverId) return undefined;
    const key = routeKey({ driverId, date });
    if (!drafts.has(key)) {
      const route = stored.get(key) ?? {
        ...EMPTY_ROUTE,
        id: randomUUID(),
        orgId,
        driverId,
        date,
        version: 0,
        seq,
      };
      const steps = [...(order ?? route.steps)];
      drafts.set(key, {
        route,
        steps,
        taskIds: new Set(taskIdsOf(steps)),
        departedAt: route.departedAt,
      });
    }
    return drafts.get(key);
  }

  for (const order of orders) draftOf(order, order.steps);
  for (const edit of edits)
    follow(edit, draftOf(edit.before ?? edit.after), draftOf(edit.after));
  // A van leaves at its first Start.
  for (const { event, task } of record) {
    const isStart = event.toState === 'en_route' && !event.recorded;
    const draft = isStart && task.state !== 'assigned' && draftOf(task);
    if (draft) draft.departedAt ??= event.at;
  }

  for (const draft of drafts.values()) {
    checkLength(draft);
    if (draft.shortened) await dropIdleReloads(change, draft, edits);
  }
  return [...drafts.values()].flatMap(draft => changedRow(draft, seq) ?? []);
}
