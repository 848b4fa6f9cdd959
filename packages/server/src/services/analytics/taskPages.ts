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

/** Each task's driver's place by name, found by binary search. A join would keep the sort to one core. */
async function driverRankIn(db: Queryable, orgId: string) {
  const team = await db
    .select({
      id: members.id,
      rank: sql`row_number() over (order by lower(${members.name}), ${members.id})`,
    })
    .from(members)
    .where(eq(members.orgId, orgId))
    .orderBy(members.id);
  const ids = sql.param(team.map(member => member.id));
  const ranks = sql.param(team.map(member => member.rank));
  return sql`(${ranks}::int[])[width_bucket(${tasks.driverId}, ${ids}::uuid[])]`;
}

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
async function selectPage(
  db: Queryable,
  orgId: string,
  query: TaskPageQuery,
  total: number
) {
  const before = Math.min(total, (query.page - 1) * query.pageSize);
  const size = Math.min(query.pageSize, total - before);
  const after = total - before - size;
  const driverRank = await driverRankIn(db, orgId);

  const ids = db
    .select({ id: tasks.id })
    .from(tasks)
    .where(matchesFilter(orgId, query))
    .orderBy(orderBy(query, driverRank, after < before))
    .offset(Math.min(before, after))
    .limit(size);

  return db
    .select(columns)
    .from(tasks)
    .leftJoin(members, eq(members.id, tasks.driverId))
    .where(and(eq(tasks.orgId, orgId), inArray(tasks.id, ids)))
    .orderBy(orderBy(query, driverRank));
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
