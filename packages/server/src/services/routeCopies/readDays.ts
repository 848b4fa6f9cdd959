// All that copying needs to know of the two days.
import { addDays, daysBetween } from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import { v5 as nameBasedId } from 'uuid';
import { isAmong } from '../../db/bulk';
import type { Queryable } from '../../db/database';
import { tasks } from '../../db/schema';
import { loadClients } from '../rows/clientRows';
import { loadRoutes } from '../rows/routeRows';
import { loadTasks, type TaskRow } from '../rows/taskRows';
import { missedClientEdits } from '../tasks/formerDetails';
import { driverOf, findTwins, jobsAmong, stopsOf, type Job } from './jobs';

/** Always the same, which is why no task is copied to a day twice. */
export const copyIdOf = ({ orgId, id }: TaskRow, date: string) =>
  // eslint-disable-next-line words/untranslated -- It is only hashed.
  nameBasedId(`copy of ${id} on ${date}`, orgId);

/** For pickups of earlier days, their copies that lie as far ahead and still lack a drop. */
async function findPickupCopies(
  db: Queryable,
  orgId: string,
  jobs: Job[],
  days: number
) {
  const ids = jobs.flatMap(
    ({ task, pickup }) => (!pickup && task.pickupId) || []
  );
  const originalIds = new Map<string, string>();
  for (const [id, pickup] of await loadTasks(db, orgId, ids))
    originalIds.set(copyIdOf(pickup, addDays(pickup.date, days)), id);

  const copies = await loadTasks(db, orgId, [...originalIds.keys()]);
  const drops = await db
    .select({ pickupId: tasks.pickupId })
    .from(tasks)
    .where(
      and(eq(tasks.orgId, orgId), isAmong(tasks.pickupId, [...copies.keys()]))
    );
  for (const { pickupId } of drops) copies.delete(pickupId!);
  return new Map<unknown, TaskRow>(
    [...copies.values()]
      .filter(copy => copy.state !== 'cancelled')
      .map(copy => [originalIds.get(copy.id), copy])
  );
}

export async function readDays(
  db: Queryable,
  orgId: string,
  from: string,
  to: string
) {
  async function jobsOn(date: string) {
    const rows = await db
      .select()
      .from(tasks)
      .where(and(eq(tasks.orgId, orgId), eq(tasks.date, date)))
      .orderBy(tasks.windowStart, tasks.createdAt, tasks.id);
    const missed = await missedClientEdits(db, orgId, rows);
    return jobsAmong(rows.map(row => ({ ...row, ...missed[row.id] })));
  }
  const jobs = (await jobsOn(from)).filter(driverOf);
  const stops = jobs.flatMap(stopsOf);
  const copies = await loadTasks(
    db,
    orgId,
    stops.map(stop => copyIdOf(stop, to))
  );
  const wasCopied = (job: Job) =>
    stopsOf(job).some(stop => copies.has(copyIdOf(stop, to)));
  return {
    to,
    jobs,
    wasCopied,
    twins: findTwins(
      jobs.filter(job => !wasCopied(job)),
      (await jobsOn(to)).filter(({ task }) => !copies.has(task.id))
    ),
    routes: await loadRoutes(
      db,
      stops.flatMap(({ driverId }) =>
        [from, to].map(date => ({ driverId, date }))
      )
    ),
    clients: await loadClients(
      db,
      orgId,
      stops.map(stop => stop.clientId)
    ),
    pickupCopies: await findPickupCopies(
      db,
      orgId,
      jobs,
      daysBetween(from, to)
    ),
  };
}
export type Days = Awaited<ReturnType<typeof readDays>>;
