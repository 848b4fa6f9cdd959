// Makes entries for the tasks that an earlier release stored, latest day first, while the server works.
import { and, desc, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import { tasks, unindexedDays } from '../../db/schema';
import { inSlices } from '../../slices';
import { indexStoredTasks } from './entries';

/** Few, as a driver's step may wait for them. */
const TASKS_AT_ONCE = 100;

export async function indexEarlierTasks(context: ServerContext) {
  const { db, turns } = context;
  const days = await db
    .select()
    .from(unindexedDays)
    .orderBy(desc(unindexedDays.date));
  for (const { orgId, date } of days) {
    const isOfDay = (table: typeof tasks | typeof unindexedDays) =>
      and(eq(table.orgId, orgId), eq(table.date, date));
    // Another process may have got here first.
    if (!(await db.$count(unindexedDays, isOfDay(unindexedDays)))) continue;
    const rows = await db
      .select({ id: tasks.id })
      .from(tasks)
      .where(isOfDay(tasks));
    const ids = rows.map(row => row.id);
    for (const slice of inSlices(ids, TASKS_AT_ONCE)) {
      await changeOrg(context, orgId, change =>
        indexStoredTasks(change, slice)
      );
      await turns.giveWay(orgId);
    }
    await db.delete(unindexedDays).where(isOfDay(unindexedDays));
  }
}

export async function queueEarlierTasks({ db, jobs }: ServerContext) {
  if (await db.$count(unindexedDays))
    await jobs.enqueue('index-earlier-tasks', {});
}
