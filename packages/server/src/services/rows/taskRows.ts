// Reading and writing task rows, who may see them, and the form in which the API shows them.
import {
  addDays,
  dateIn,
  isActive,
  taskIdsOf,
  type Task,
} from '@vanward/shared';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { rowFinder } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import { onlyRow, prepared, type Queryable } from '../../db/database';
import { tasks } from '../../db/schema';
import { mayReach, type Actor } from '../actor';
import { notFound } from '../errors';
import { findRoutes, loadRoutes, type RouteRow } from './routeRows';

export type TaskRow = typeof tasks.$inferSelect;

export interface TaskEdit {
  /** Null for a new task. */
  before: TaskRow | null;
  after: TaskRow;
}

/** The days that the tasks leave or join. */
export const daysOf = (edits: TaskEdit[]) =>
  edits.flatMap(({ before, after }) => (before ? [before, after] : after));

const findTasks = rowFinder(tasks, ['orgId', 'id']);

export const byId = <Row extends { id: string }>(rows: Row[]) =>
  new Map(rows.map(row => [row.id, row]));

/** Those that exist, by id. */
export async function loadTasks(db: Queryable, orgId: string, ids: string[]) {
  const rows = await findTasks(
    db,
    [...new Set(ids)].map(id => ({ orgId, id }))
  );
  return byId(rows);
}

/** Oldest first. */
export const loadUnassigned = (db: Queryable, orgId: string, dates: string[]) =>
  db
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, orgId),
        inArray(tasks.date, dates),
        eq(tasks.state, 'unassigned')
      )
    )
    .orderBy(tasks.createdAt, tasks.id);

/** To select: the tasks whose keys are in the placeholder `tasks`, and their routes. */
export const tasksAndRoutes = (db: Queryable) => ({
  tasks: findTasks.asList(db, 'tasks'),
  routes: findRoutes.asList(
    db,
    sql`select distinct "driverId", date from ${findTasks.lookUp(db, 'tasks')}`
  ),
});

const taskAndRoute = prepared(db =>
  db
    .select(tasksAndRoutes(db))
    .from(sql`(select) once`)
    .prepare('task_and_route')
);

export const loadTaskAndRoute = async (
  db: Queryable,
  orgId: string,
  id: string
) =>
  onlyRow(
    await taskAndRoute(db).execute({ tasks: JSON.stringify([{ orgId, id }]) })
  );

export function requireTask(loaded: Map<string, TaskRow>, id: string) {
  const task = loaded.get(id);
  if (!task) throw notFound('task');
  return task;
}

export const loadTask = async (db: Queryable, orgId: string, id: string) =>
  requireTask(await loadTasks(db, orgId, [id]), id);

/** Makes polls report the task. Its version stays, so that an open editor is not made stale by a file. */
export async function touchTask(
  { tx, orgId, seq, now, driverIds }: OrgChange,
  taskId: string,
  changes: Partial<
    Pick<TaskRow, 'signatureKey' | 'flags' | 'reviewed' | 'toldSlot'>
  > = {}
) {
  const [task] = await tx
    .update(tasks)
    .set({ ...changes, seq, updatedAt: now })
    .where(and(eq(tasks.orgId, orgId), eq(tasks.id, taskId)))
    .returning();
  if (!task) throw notFound('task');
  if (task.driverId) driverIds.add(task.driverId);
  return task;
}

/** Rewrites tasks without a record of the change, as only learning, and merging and erasing clients, may. */
export async function rewriteTasks(
  { tx, orgId, seq, driverIds }: OrgChange,
  which: SQL,
  values: PgUpdateSetSource<typeof tasks>
) {
  const rewritten = await tx
    .update(tasks)
    .set({ ...values, seq })
    .where(and(eq(tasks.orgId, orgId), which))
    .returning({ driverId: tasks.driverId });
  for (const { driverId } of rewritten) if (driverId) driverIds.add(driverId);
}

/** Stands in for the address of a client who was erased. It is in no language, since such tasks are known by it. */
export const ERASED_ADDRESS = '[…]';

/** Whether its route's line and figures include it. */
export const isDrivenTo = ({ state, failedUnderWay }: TaskRow) =>
  state === 'failed' ? failedUnderWay : state !== 'cancelled';

/** The days that a driver may read. */
export const daysAround = (today: string) => ({
  from: addDays(today, -1),
  to: addDays(today, 1),
});

export function mayRead(actor: Actor, task: TaskRow, now: Date) {
  if (actor.role !== 'driver') return mayReach(actor, task);
  if (task.driverId !== actor.memberId) return false;
  const { from, to } = daysAround(dateIn(now, actor.timezone));
  return isActive(task.state) || (from <= task.date && task.date <= to);
}

export const showTask = (
  row: TaskRow,
  routeIndex: number | null = null
): Task => ({
  id: row.id,
  orgId: row.orgId,
  title: row.title,
  type: row.type,
  address: row.address,
  lat: row.lat,
  lng: row.lng,
  pinSource: row.pinSource,
  date: row.date,
  windowStart: row.windowStart?.toISOString() ?? null,
  windowEnd: row.windowEnd?.toISOString() ?? null,
  secondWindowStart: row.secondWindowStart?.toISOString() ?? null,
  secondWindowEnd: row.secondWindowEnd?.toISOString() ?? null,
  readyAt: row.readyAt?.toISOString() ?? null,
  durationMin: row.durationMin,
  durationTyped: row.durationTyped,
  load: row.load,
  weight: row.weight,
  skills: row.skills,
  priority: row.priority,
  pickupId: row.pickupId,
  goodsWithId: row.goodsWithId,
  notes: row.notes,
  reference: row.reference,
  clientId: row.clientId,
  clientName: row.clientName,
  clientPhone: row.clientPhone,
  clientEmail: row.clientEmail,
  openingHours: row.openingHours,
  outsideHours: row.outsideHours,
  standingOrderId: row.standingOrderId,
  driverId: row.driverId,
  routeIndex,
  locked: row.locked,
  state: row.state,
  stateAt: row.stateAt.toISOString(),
  items: row.items,
  amountDue: row.amountDue,
  signatureRequired: row.signatureRequired,
  photoRequired: row.photoRequired,
  scanRequired: row.scanRequired,
  checklistId: row.checklistId,
  signatureKey: row.signatureKey,
  signerName: row.signerName,
  failReason: row.failReason,
  outcome: row.outcome,
  loaded: row.loaded,
  toldSlot: row.toldSlot,
  clientNote: row.clientNote,
  flags: row.flags,
  reviewed: row.reviewed,
  retryOfId: row.retryOfId,
  retriedAsId: row.retriedAsId,
  metadata: row.metadata,
  senderId: row.senderId,
  senderName: row.senderName,
  dispatchObstacle: row.dispatchObstacle,
  version: row.version,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

/** Looks up each task's place in its route, unless that route is among `known`. */
export async function showTasks(
  db: Queryable,
  rows: TaskRow[],
  known: RouteRow[] = []
) {
  const places = new Map(
    (await loadRoutes(db, rows, known)).flatMap(route =>
      taskIdsOf(route.steps).map((id, index) => [id, index] as const)
    )
  );
  return rows.map(row => showTask(row, places.get(row.id) ?? null));
}
