// Takes some drivers' routes from one layout to another, allowing for the work that has gone on meanwhile.
import { isDeepStrictEqual } from 'node:util';
import type { Move } from '@vanward/shared';
import type { Layout } from '../../../db/schema';
import type { Actor } from '../../actor';
import type { OrgChange } from '../../../db/changeOrg';
import { applyMoves, setRouteOrder } from '../../tasks/moves';
import { loadRoutes, showRoute } from '../../rows/routeRows';
import { loadTasks, type TaskRow } from '../../rows/taskRows';
import {
  idsOf,
  listDrivers,
  listWith,
  loadRounds,
  type Round,
} from '../rounds';

export interface Rearrangement {
  date: string;
  from: Layout;
  to: Layout;
  rounds: Round[];
  /** Every task of either layout, with its driver in each. */
  steps: { task: TaskRow; fromId: string | null; toId: string | null }[];
}

const holdersIn = (layout: Layout) =>
  new Map(
    Object.entries(layout).flatMap(([driverId, taskIds]) =>
      taskIds.map(id => [id, driverId] as const)
    )
  );

const isMovable = ({ state }: TaskRow) =>
  state === 'unassigned' || state === 'assigned';

export async function prepareRearrangement(
  { tx, orgId }: OrgChange,
  date: string,
  from: Layout,
  to: Layout
): Promise<Rearrangement> {
  const [was, willBe] = [holdersIn(from), holdersIn(to)];
  const tasks = await loadTasks(tx, orgId, [...was.keys(), ...willBe.keys()]);
  const drivers = await listDrivers(tx, orgId, Object.keys(from));
  // A task that was called off or put off only shortens its route.
  const remaining = [...tasks.values()].filter(
    task =>
      task.date === date &&
      task.state !== 'cancelled' &&
      task.state !== 'failed'
  );
  return {
    date,
    from,
    to,
    rounds: await loadRounds(tx, orgId, drivers, date),
    steps: remaining.map(task => ({
      task,
      fromId: was.get(task.id) ?? null,
      toId: willBe.get(task.id) ?? null,
    })),
  };
}

/** Names a change by someone else that rearranging would overwrite, if there is one. */
export function findClash({ from, rounds, steps }: Rearrangement) {
  if (rounds.length < Object.keys(from).length)
    return 'One of the drivers has left the team';
  for (const { task, fromId, toId } of steps) {
    if (task.driverId !== fromId) return `“${task.title}” has been moved`;
    if (fromId !== toId && !isMovable(task))
      return `“${task.title}” has been started`;
  }
  const reordered = rounds.find(({ driver, waiting }) => {
    const [then, now] = [from[driver.id]!, idsOf(waiting)];
    const among = (ids: string[], others: Set<string>) =>
      ids.filter(id => others.has(id));
    return !isDeepStrictEqual(
      among(then, new Set(now)),
      among(now, new Set(then))
    );
  });
  return reordered && `${reordered.driver.name}’s route has been reordered`;
}

function handoversOf({ steps }: Rearrangement): Move[] {
  const moves = new Map<string | null, Move>();
  for (const { task, fromId, toId } of steps) {
    if (fromId === toId) continue;
    if (!moves.has(toId)) moves.set(toId, { driverId: toId, tasks: [] });
    moves.get(toId)!.tasks.push(task);
  }
  return [...moves.values()];
}

/** Stops that neither layout knows go last. */
function listsOf({ to, rounds, steps }: Rearrangement) {
  const movable = new Map(
    steps
      .filter(({ task }) => isMovable(task))
      .map(({ task }) => [task.id, task])
  );
  return new Map(
    rounds.map(round => {
      const planned = to[round.driver.id]!.flatMap(id => movable.get(id) ?? []);
      const added = round.waiting.filter(task => !movable.has(task.id));
      return [round.driver.id, listWith(round, [...planned, ...added])];
    })
  );
}

/** Gives the tasks that changed hands, and the drivers' routes. */
export async function rearrange(
  change: OrgChange,
  actor: Actor,
  rearrangement: Rearrangement
) {
  const { date } = rearrangement;
  const lists = listsOf(rearrangement);
  const { tasks } = await applyMoves(change, actor, handoversOf(rearrangement));
  const days = [...lists.keys()].map(driverId => ({ driverId, date }));
  const routes = [];
  for (const route of await loadRoutes(change.tx, days)) {
    const taskIds = lists.get(route.driverId)!;
    routes.push(
      isDeepStrictEqual(taskIds, route.taskIds)
        ? showRoute(route)
        : await setRouteOrder(change, route, taskIds)
    );
  }
  for (const task of tasks)
    if (task.driverId)
      task.routeIndex = lists.get(task.driverId)!.indexOf(task.id);
  return { tasks, routes };
}
