// The tasks behind the totals, sorted and a page at a time.
import type { TaskFigures, TaskOrder, TaskPageQuery } from '@vanward/shared';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { onlyRow, type Queryable } from '../../db/database';
import { members, tasks } from '../../db/schema';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { matchesFilter } from './filter';

const columns = {
  id: tasks.id,
  title: tasks.title,
  address: tasks.address,
  date: tasks.date,
  driverId: tasks.driverId,
  driverName: members.name,
  state: tasks.state,
  windowStart: tasks.windowStart,
  windowEnd: tasks.windowEnd,
  arrivedAt: tasks.arrivedAt,
  onTime: tasks.onTime,
  driveSeconds: tasks.driveSeconds,
  loadSeconds: tasks.loadSeconds,
  distanceM: tasks.distanceM,
};

const isItsDriver = eq(members.id, tasks.driverId);

/** Ties go by date and id, so that no task is on two pages. `backwards` gives the exact reverse. */
function orderBy({ sort, direction }: TaskOrder, backwards = false) {
  const way = (direction === 'ascending') === backwards ? sql`desc` : sql`asc`;
  const column = columns[sort];
  const blanks = backwards ? sql`nulls first` : sql`nulls last`;
  const ties = [sql`${tasks.date} ${way}`, sql`${tasks.id} ${way}`];
  return sort === 'date' ? ties : [sql`${column} ${way} ${blanks}`, ...ties];
}

/** Sorts only keys and ids, from whichever end of the list is nearer to the page. */
function idsOnPage(
  db: Queryable,
  orgId: string,
  query: TaskPageQuery,
  total: number
) {
  const before = Math.min(total, (query.page - 1) * query.pageSize);
  const size = Math.min(query.pageSize, total - before);
  const after = total - before - size;
  return db
    .select({ id: tasks.id })
    .from(tasks)
    .leftJoin(members, isItsDriver)
    .where(matchesFilter(orgId, query))
    .orderBy(...orderBy(query, after < before))
    .offset(Math.min(before, after))
    .limit(size);
}

export const readTaskPage = (
  context: ServerContext,
  { orgId }: Actor,
  query: TaskPageQuery
) =>
  inSnapshot(context.db, async db => {
    await db.execute(sql`set local work_mem = '64MB'`);
    const { total } = onlyRow(
      await db
        .select({ total: count() })
        .from(tasks)
        .where(matchesFilter(orgId, query))
    );
    const rows = await db
      .select(columns)
      .from(tasks)
      .leftJoin(members, isItsDriver)
      .where(
        and(
          eq(tasks.orgId, orgId),
          inArray(tasks.id, idsOnPage(db, orgId, query, total))
        )
      )
      .orderBy(...orderBy(query));

    return {
      total,
      tasks: rows.map((row): TaskFigures => ({
        ...row,
        windowStart: row.windowStart?.toISOString() ?? null,
        windowEnd: row.windowEnd?.toISOString() ?? null,
        arrivedAt: row.arrivedAt?.toISOString() ?? null,
      })),
    };
  });
