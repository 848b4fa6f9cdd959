// Moving tasks within and between routes, and setting a route's whole order.
import { isDeepStrictEqual } from 'node:util';
import {
  isOpen,
  STATE_LABELS,
  type Move,
  type ParsedInput,
  type routeApi,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { rowFinder } from '../../db/bulk';
import { routes } from '../../db/schema';
import type { Actor } from '../actor';
import { conflict, invalidField } from '../errors';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { checkDrivers } from './checks';
import { nextVersion, staleTask, withFields } from './buildTask';
import { saveTasks } from './saveTasks';
import {
  loadTasks,
  requireTask,
  showTasks,
  type TaskRow,
} from '../rows/taskRows';
import { openArrangement } from '../routes/arrange';
import {
  loadRoutes,
  showRoute,
  writeRoutes,
  type RouteRow,
} from '../rows/routeRows';

const staleRoute = () =>
  conflict('stale_route', 'This route changed; review and retry');

const findRoutes = rowFinder(routes, ['orgId', 'id']);

async function checkRouteVersions(
  { tx, orgId }: OrgChange,
  expected: { id: string; version: number }[]
) {
  const rows = await findRoutes(
    tx,
    expected.map(({ id }) => ({ orgId, id }))
  );
  const versions = new Map(rows.map(row => [row.id, row.version]));
  if (expected.some(({ id, version }) => versions.get(id) !== version))
    throw staleRoute();
}

/** Each task's way from route to route, and where each ends up. Versions are those from before the first move. */
function traceMoves(
  moves: Move[],
  stored: Map<string, TaskRow>,
  timezone: string,
  now: Date
) {
  const moved = new Map(stored);
  const steps = moves.map(({ tasks, driverId, date, beforeTaskId }) => {
    const hops = tasks.map(({ id, version }) => {
      const from = requireTask(moved, id);
      if (from.version !== version) throw staleTask();
      if (!isOpen(from.state)) {
        throw conflict(
          'task_closed',
          `A ${STATE_LABELS[from.state].toLowerCase()} task cannot be moved`
        );
      }
      if (id === beforeTaskId)
        throw invalidField(
          'beforeTaskId',
          'A task cannot go in front of itself'
        );
      const to = withFields(from, { driverId, date }, timezone, now);
      moved.set(id, to);
      return { from, to };
    });
    return { hops, beforeTaskId };
  });
  return { steps, moved };
}

/** Makes every move in turn. Gives the named tasks and the routes that they left or joined. */
export async function applyMoves(
  change: OrgChange,
  actor: Actor,
  moves: Move[]
) {
  const { tx, orgId, now } = change;
  const stored = await loadTasks(
    tx,
    orgId,
    moves.flatMap(move => move.tasks.map(task => task.id))
  );
  const { steps, moved } = traceMoves(moves, stored, actor.timezone, now);
  await checkDrivers(
    change,
    moves.flatMap(move => move.driverId ?? [])
  );

  const arrangement = await openArrangement(
    change,
    steps.flatMap(step => step.hops.flatMap(hop => [hop.from, hop.to]))
  );
  for (const { hops, beforeTaskId } of steps) {
    for (const { from } of hops) arrangement.remove(from);
    if (
      !arrangement.insert(
        hops.map(hop => hop.to),
        beforeTaskId
      )
    )
      throw staleRoute();
  }

  const edits = [...stored.values()].flatMap(before => {
    const after = requireTask(moved, before.id);
    return after === before ? [] : { before, after: nextVersion(after, now) };
  });
  const saved = await saveTasks(change, actor.memberId, edits, { arrangement });
  return {
    tasks: await showTasks(
      tx,
      [...new Map([...stored, ...saved.rows]).values()],
      saved.routes
    ),
    routes: saved.routes.map(showRoute),
  };
}

export const moveTasks = (
  context: ServerContext,
  actor: Actor,
  request: ParsedInput<typeof routeApi.move>['body']
) =>
  changeOrg(context, actor.orgId, async change => {
    await checkRouteVersions(change, request.routes);
    return applyMoves(change, actor, request.moves);
  });

type RouteFigures = Pick<
  RouteRow,
  'distanceM' | 'durationS' | 'polyline' | 'legs' | 'estimated'
>;

/** Refuses with 409 if the route is no longer at that version. Without figures, a new order waits to be measured. */
export async function setRouteOrder(
  change: OrgChange,
  seen: Pick<RouteRow, 'driverId' | 'date' | 'version'>,
  taskIds: string[],
  {
    figures,
    optimisedAt = null,
  }: { figures?: RouteFigures; optimisedAt?: Date | null } = {}
) {
  const { tx, orgId, seq } = change;
  const [route] = await loadRoutes(tx, [seen]);
  if (route?.orgId !== orgId || route.version !== seen.version)
    throw staleRoute();
  if (!isDeepStrictEqual(taskIds.toSorted(), route.taskIds.toSorted()))
    throw staleRoute();
  const reordered = !isDeepStrictEqual(taskIds, route.taskIds);
  const saved = {
    ...route,
    ...(reordered && { taskIds, version: route.version + 1, measured: false }),
    ...(figures && { ...figures, measured: true }),
    optimisedAt,
    seq,
  };
  await writeRoutes(change, [saved]);
  return showRoute(saved);
}
