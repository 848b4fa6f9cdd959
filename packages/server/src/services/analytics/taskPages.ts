// The tasks behind the totals, sorted and a page at a time.
import {
  MAX_ANALYTICS_DAYS,
  TASK_STATES,
  type TaskFigures,
  type TaskPageQuery,
} from '@vanward/shared';
import { and, count, eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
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
  state: tasks.state,
  windowStart: tasks.windowStart,
  windowEnd: tasks.windowEnd,
  arrivedAt: tasks.arrivedAt,
  onTime: tasks.onTime,
  driveSeconds: tasks.driveSeconds,
  loadSeconds: tasks.loadSeconds,
  distanceM: tasks.distanceM,
};

const rankedDrivers = (db: Queryable, orgId: string) =>
  db
    .select({
      id: members.id,
      name: members.name,
      rank: sql`row_number() over (order by lower(${members.name}), ${members.id})`.as(
        'rank'
      ),
    })
    .from(members)
    .where(eq(members.orgId, orgId))
    // Shows PostgreSQL that ids are unique, so that it drops the join from other sorts.
    .groupBy(members.id)
    .as('drivers');

/** One number for the column and then the date, which sorts much faster than either as stored. */
function sortKey(
  { sort, from, direction }: TaskPageQuery,
  driverRank: SQLWrapper
) {
  const day = sql`(${tasks.date} - ${from}::date)`;
  const thenByDay = (rank: SQLWrapper) =>
    sql`${rank} * ${MAX_ANALYTICS_DAYS} + ${day}`;

  switch (sort) {
    case 'title':
      return sql`lower(${tasks.title} collate "C")`;
    case 'date':
      // Within a day, tasks that have figures come first.
      return sql`${day} * 2 + ((${tasks.driveSeconds} is null) = ${direction === 'ascending'})::int`;
    case 'driverName':
      return thenByDay(driverRank);
    case 'state':
      return thenByDay(
        sql`array_position(${sql.param(TASK_STATES)}::text[], ${tasks.state})`
      );
    case 'onTime':
      return thenByDay(sql`${tasks.onTime}::int`);
    default:
      return thenByDay(tasks[sort]);
  }
}

/** Ties go by id, so that no task is on two pages. `backwards` gives the exact reverse. */
function orderBy(
  query: TaskPageQuery,
  driverRank: SQLWrapper,
  backwards = false
) {
  const way =
    (query.direction === 'ascending') === backwards ? sql`desc` : sql`asc`;
  const blanks = backwards ? sql`nulls first` : sql`nulls last`;
  return sql`${sortKey(query, driverRank)} ${way} ${blanks}, ${tasks.id} ${way}`;
}

/** Sorts only keys and ids, from whichever end of the list is nearer to the page. */
function selectPage(
  db: Queryable,
  orgId: string,
  query: TaskPageQuery,
  total: number
) {
  const before = Math.min(total, (query.page - 1) * query.pageSize);
  const size = Math.min(query.pageSize, total - before);
  const after = total - before - size;
  const drivers = rankedDrivers(db, orgId);
  const isItsDriver = eq(drivers.id, tasks.driverId);

  const ids = db
    .select({ id: tasks.id })
    .from(tasks)
    .leftJoin(drivers, isItsDriver)
    .where(matchesFilter(orgId, query))
    .orderBy(orderBy(query, drivers.rank, after < before))
    .offset(Math.min(before, after))
    .limit(size);

  return db
    .select({ ...columns, driverName: drivers.name })
    .from(tasks)
    .leftJoin(drivers, isItsDriver)
    .where(and(eq(tasks.orgId, orgId), inArray(tasks.id, ids)))
    .orderBy(orderBy(query, drivers.rank));
}

export const readTaskPage = (
  context: ServerContext,
  { orgId }: Actor,
  query: TaskPageQuery
) =>
  inSnapshot(context.db, async db => {
    // A year's keys would spill to disk at the default of 4 MB.
    await db.execute(sql`set local work_mem = '64MB'`);
    const { total } = onlyRow(
      await db
        .select({ total: count() })
        .from(tasks)
        .where(matchesFilter(orgId, query))
    );
    const rows = await selectPage(db, orgId, query, total);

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
