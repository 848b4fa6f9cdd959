// Takes some drivers' routes from one layout to another, allowing for the work that has gone on meanwhile.
import { isDeepStrictEqual } from 'node:util';
import {
  isTask,
  RELOAD,
  stepOf,
  type BoardChange,
  type Move,
  type RouteStep,
  type RouteStop,
  type Task,
} from '@vanward/shared';
import type { OrgChange } from '../../../db/changeOrg';
import type { Layout, PlanRecord } from '../../../db/schema';
import type { Actor } from '../../actor';
import { loadTasks, showTask, type TaskRow } from '../../rows/taskRows';
import { applyBoardChange } from '../../tasks/moves';
import {
  listDrivers,
  loadDriverDays,
  stopsOf,
  type DriverDay,
} from '../driverDays';
import type { Clash } from './refusals';

export interface Rearrangement {
  date: string;
  from: Layout;
  to: Layout;
  days: DriverDay[];
  /** Every task of either layout, with its driver in each. */
  transfers: { task: TaskRow; fromId: string | null; toId: string | null }[];
}

const entryOf = (stop: RouteStop) => (isTask(stop) ? stop.id : RELOAD.kind);

export const layoutOf = (days: DriverDay[]): Layout =>
  Object.fromEntries(
    days.map(({ driver, waiting }) => [driver.id, waiting.map(entryOf)])
  );

/** One driver's part of a layout. Tasks that are not among `tasks` are passed over. */
export const stopsNamedBy = (entries: string[], tasks: Map<string, Task>) =>
  entries.flatMap<RouteStop>(entry =>
    entry === RELOAD.kind ? RELOAD : (tasks.get(entry) ?? [])
  );

const holdersIn = (layout: Layout) =>
  new Map(
    Object.entries(layout).flatMap(([driverId, entries]) =>
      entries
        .filter(entry => entry !== RELOAD.kind)
        .map(id => [id, driverId] as const)
    )
  );

export const isMovable = ({ state }: TaskRow) =>
  state === 'unassigned' || state === 'assigned';

export async function prepareRearrangement(
  { tx, orgId }: Pick<OrgChange, 'tx' | 'orgId'>,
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
    days: await loadDriverDays(tx, orgId, drivers, date),
    transfers: remaining.map(task => ({
      task,
      fromId: was.get(task.id) ?? null,
      toId: willBe.get(task.id) ?? null,
    })),
  };
}

/** A change by someone else that rearranging would overwrite, if there is one. */
export function findClash({
  from,
  days,
  transfers,
}: Rearrangement): Clash | undefined {
  if (days.length < Object.keys(from).length)
    return { code: 'driver_left', name: '' };
  for (const { task, fromId, toId } of transfers) {
    if (task.driverId !== fromId)
      return { code: 'task_moved', name: task.title };
    if (fromId !== toId && !isMovable(task))
      return { code: 'task_started', name: task.title };
  }
  const reordered = days.find(({ driver, waiting }) => {
    const [then, now] = [from[driver.id]!, waiting.map(entryOf)];
    const among = (entries: string[], others: Set<string>) =>
      entries.filter(entry => entry === RELOAD.kind || others.has(entry));
    return !isDeepStrictEqual(
      among(then, new Set(now)),
      among(now, new Set(then))
    );
  });
  return reordered && { code: 'route_reordered', name: reordered.driver.name };
}

function movesOf({ transfers }: Rearrangement): Move[] {
  const moves = new Map<string | null, Move>();
  for (const { task, fromId, toId } of transfers) {
    if (fromId === toId) continue;
    if (!moves.has(toId))
      moves.set(toId, { driverId: toId, tasks: [], beforeTaskId: null });
    moves.get(toId)!.tasks.push(task);
  }
  return [...moves.values()];
}

/**
 * A stop that neither layout knows stays in front if it is there, as one that
 * its driver has put back is. Any other is left out, and so is placed as by a move.
 */
function ordersOf(
  { date, to, days, transfers }: Rearrangement,
  breaks: Record<string, number>
) {
  const stops = new Map<string, RouteStop>([[RELOAD.kind, RELOAD]]);
  for (const { task } of transfers)
    if (isMovable(task)) stops.set(task.id, showTask(task));
  return days.map(day => {
    const driverId = day.driver.id;
    const firstKnown = day.waiting.findIndex(stop => stops.has(entryOf(stop)));
    const waiting = [
      ...(firstKnown < 0 ? day.waiting : day.waiting.slice(0, firstKnown)),
      ...to[driverId]!.flatMap(entry => stops.get(entry) ?? []),
    ];
    const steps: RouteStep[] = stopsOf({ ...day, waiting }).map(stepOf);
    const breakIndex = breaks[driverId];
    if (breakIndex !== undefined)
      steps.splice(breakIndex, 0, { kind: 'break' });
    return { driverId, date, steps };
  });
}

/** Gives the tasks that changed hands, and the drivers' routes. */
export const rearrange = (
  change: OrgChange,
  actor: Actor,
  rearrangement: Rearrangement,
  {
    breaks = {},
    edits,
  }: Pick<PlanRecord, 'breaks'> & Pick<BoardChange, 'edits'>
) =>
  applyBoardChange(change, actor, {
    edits,
    moves: movesOf(rearrangement),
    orders: ordersOf(rearrangement, breaks),
  });
