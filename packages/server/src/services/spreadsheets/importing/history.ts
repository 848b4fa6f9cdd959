// The imports of the last few days, each of which can be undone while its tasks are untouched.
import { groupBy } from '@vanward/region';
import {
  DAY_MS,
  IMPORT_UNDO_DAYS,
  t,
  type ImportSummary,
} from '@vanward/shared';
import { and, desc, eq, gte, lt } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import { changeOrg, type OrgChange } from '../../../db/changeOrg';
import {
  imports,
  type ImportedRoute,
  type ImportedTask,
} from '../../../db/schema';
import type { Actor } from '../../actor';
import { conflict, notFound } from '../../errors';
import { loadTasks, requireTask } from '../../rows/taskRows';
import { applyEdits } from '../../tasks/applyEdits';
import { cancelled } from '../../tasks/buildTask';
import { applyBoardChange } from '../../tasks/moves';
import { updateTasks } from '../../tasks/updateTasks';
import { quote } from '../cells/text';
import { loadDrivers } from './drivers';
import { joinRoutes, untouchedRoutes } from './formerRoutes';
import { keepDigests } from './importedRows';

type ImportRecord = typeof imports.$inferSelect;

const MAX_LISTED = 5;

const oldestKept = (now: Date) =>
  new Date(now.getTime() - IMPORT_UNDO_DAYS * DAY_MS);
const isImport = (orgId: string, id: string) =>
  and(eq(imports.orgId, orgId), eq(imports.id, id));

const showImport = ({
  id,
  name,
  savedAt,
  undoneAt,
  days,
}: Omit<ImportRecord, 'orgId' | 'tasks' | 'routes'>): ImportSummary => ({
  id,
  name,
  savedAt: savedAt.toISOString(),
  undone: !!undoneAt,
  days,
});

const countByDay = (tasks: ImportedTask[]) =>
  Array.from(groupBy(tasks, task => task.date).values(), ofDay => {
    const updated = ofDay.filter(task => task.before).length;
    return { date: ofDay[0]!.date, created: ofDay.length - updated, updated };
  }).sort((a, b) => a.date.localeCompare(b.date));

/** A task that one import saves twice goes back to how it was before the first time. */
const followedBy = (
  first: ImportedTask,
  second: ImportedTask
): ImportedTask => ({
  ...first,
  date: second.date,
  // An edit between the two leaves a version that the task no longer has, so Undo cannot erase it.
  version:
    second.version === first.version + 1 ? second.version : first.version,
  before: first.before && { ...second.before, ...first.before },
});

/** Adds a save's tasks and routes to its import. Gives the whole import, unless it has changed nothing. */
export async function recordImport(
  { tx, orgId, now }: OrgChange,
  { id, name }: { id: string; name?: string },
  saved: ImportedTask[],
  routes: ImportedRoute[]
) {
  const [earlier] = await tx.select().from(imports).where(isImport(orgId, id));
  if (saved.length === 0) return earlier && showImport(earlier);
  const byId = new Map(earlier?.tasks.map(task => [task.id, task]));
  for (const task of saved) {
    const first = byId.get(task.id);
    byId.set(task.id, first ? followedBy(first, task) : task);
  }
  const tasks = [...byId.values()];
  const record = {
    name: name ?? earlier?.name ?? null,
    savedAt: now,
    undoneAt: null,
    days: countByDay(tasks),
    tasks,
    routes: joinRoutes(earlier?.routes ?? [], routes),
  };
  if (earlier) await tx.update(imports).set(record).where(isImport(orgId, id));
  else await tx.insert(imports).values({ orgId, id, ...record });
  return showImport({ id, ...record });
}

export async function listImports({ db, clock }: ServerContext, orgId: string) {
  const { id, name, savedAt, undoneAt, days } = imports;
  const rows = await db
    .select({ id, name, savedAt, undoneAt, days })
    .from(imports)
    .where(and(eq(imports.orgId, orgId), gte(savedAt, oldestKept(clock.now()))))
    .orderBy(desc(savedAt))
    .limit(MAX_LISTED);
  return rows.map(showImport);
}

const touchedSince = (count: number, title: string) =>
  conflict('tasks_changed', () =>
    t(
      '{count, plural, one {This import cannot be undone, because {task} has been planned, edited or started since.} other {This import cannot be undone, because # of its tasks have been planned, edited or started since.}}',
      { count, task: quote(title) }
    )
  );

/**
 * Puts back what the import changed, and cancels the tasks that it made. They are not deleted, since a phone
 * that is offline may have them. They give up their references, so that the sheet can be imported afresh.
 */
export const undoImport = (context: ServerContext, actor: Actor, id: string) =>
  changeOrg(context, actor.orgId, async change => {
    const { tx, orgId, now } = change;
    const [record] = await tx
      .select()
      .from(imports)
      .where(and(isImport(orgId, id), gte(imports.savedAt, oldestKept(now))));
    if (!record) throw notFound('import');
    if (record.undoneAt) return showImport(record);

    const stored = await loadTasks(
      tx,
      orgId,
      record.tasks.map(task => task.id)
    );
    const touched = record.tasks.filter(
      task => requireTask(stored, task.id).version !== task.version
    );
    if (touched[0])
      throw touchedSince(
        touched.length,
        requireTask(stored, touched[0].id).title
      );

    const driverIds = new Set(
      (await loadDrivers(tx, orgId)).map(({ id }) => id)
    );
    const orders = await untouchedRoutes(
      change,
      record.routes.filter(route => driverIds.has(route.driverId))
    );
    const made = record.tasks.flatMap(task =>
      task.before ? [] : requireTask(stored, task.id)
    );
    await applyEdits(
      change,
      actor,
      made.map(before => ({
        before,
        after: { ...cancelled(before, now), reference: null },
      }))
    );
    await updateTasks(
      change,
      actor,
      record.tasks.flatMap(({ id, before }) => {
        if (!before) return [];
        const driverHasGone =
          before.driverId && !driverIds.has(before.driverId);
        return { ...before, id, ...(driverHasGone && { driverId: null }) };
      })
    );
    if (orders.length > 0) await applyBoardChange(change, actor, { orders });
    await keepDigests(
      tx,
      orgId,
      record.tasks.map(task => ({
        taskId: task.id,
        digests: task.digestsBefore,
      }))
    );
    const undone = { undoneAt: now, tasks: [], routes: [] };
    await tx.update(imports).set(undone).where(isImport(orgId, id));
    return showImport({ ...record, ...undone });
  });

/** An import holds its tasks' old values, which are not kept once it can no longer be undone. */
export async function sweepOldImports({ db, clock }: ServerContext) {
  await db.delete(imports).where(lt(imports.savedAt, oldestKept(clock.now())));
}
