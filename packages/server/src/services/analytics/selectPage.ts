// Sorts the keys of visits and tasks, to find which of them are on one page.
import {
  LISTED_STATES,
  MAX_ANALYTICS_DAYS,
  type TaskPageQuery,
} from '@vanward/shared';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { members, tasks, visits } from '../../db/schema';
import { SAMPLE_SIZE, stretchAround } from './deepPages';

type Listed = typeof tasks | typeof visits;

interface Listing {
  isVisit: SQL | undefined;
  isTask: SQL | undefined;
  total: number;
}

/** Nearer to an end of the list than this many rows, one pass is quickest. */
const DEEP_FROM = 40_000;

/** Each row's driver's place by name, found by binary search. A join would keep the sort to one core. */
async function driverRanksIn(db: Queryable, orgId: string) {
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
  return ({ driverId }: Listed) =>
    sql`(${ranks}::int[])[width_bucket(${driverId}, ${ids}::uuid[])]`;
}

/** One number for the column and then the date, which sorts much faster than either as stored. */
function sortKey(
  table: Listed,
  { sort, from, direction }: TaskPageQuery,
  driverRank: SQLWrapper
) {
  const day = sql`(${table.date} - ${from}::date)`;
  const thenByDay = (rank: SQLWrapper) =>
    sql`${rank} * ${MAX_ANALYTICS_DAYS} + ${day}`;
  const ofVisit = (figure: SQLWrapper) =>
    table === visits ? sql`${figure}::bigint` : sql`null::bigint`;

  switch (sort) {
    case 'title':
      return sql`lower(${table.title} collate "C")`;
    case 'date':
      // Within a day, rows that have figures come first.
      return sql`${day} * 2 + ((${ofVisit(visits.driveSeconds)} is null) = ${direction === 'ascending'})::int`;
    case 'driverName':
      return thenByDay(driverRank);
    case 'state':
      return thenByDay(
        sql`array_position(${sql.param(LISTED_STATES)}::text[], ${table.state})`
      );
    case 'onTime':
      return thenByDay(ofVisit(sql`${visits.onTime}::int`));
    default:
      return thenByDay(ofVisit(visits[sort]));
  }
}

/** Works from whichever end of the list is nearer to the page. Number 0 is the task itself. */
export async function selectPage(
  db: Queryable,
  orgId: string,
  query: TaskPageQuery,
  { isVisit, isTask, total }: Listing,
  deepFrom = DEEP_FROM
) {
  const before = Math.min(total, (query.page - 1) * query.pageSize);
  const size = Math.min(query.pageSize, total - before);
  const after = total - before - size;
  const backwards = after < before;
  const offset = Math.min(before, after);
  const way =
    (query.direction === 'ascending') === backwards ? sql`desc` : sql`asc`;
  const order = sql`${way} ${backwards ? sql`nulls first` : sql`nulls last`}`;
  const keyType = query.sort === 'title' ? 'text' : 'bigint';
  const rankOf = await driverRanksIn(db, orgId);
  const keyOf = (table: Listed) =>
    sql`(${sortKey(table, query, rankOf(table))})::${sql.raw(keyType)}`.as(
      'key'
    );

  const listedVisits = () =>
    db
      .select({
        key: keyOf(visits),
        taskId: visits.taskId,
        number: visits.number,
      })
      .from(visits)
      .where(isVisit);
  const rows = listedVisits()
    .unionAll(
      db
        .select({ key: keyOf(tasks), taskId: tasks.id, number: sql<number>`0` })
        .from(tasks)
        .where(isTask)
    )
    .as('listed');
  const { key, taskId, number } = rows;

  async function findStretch() {
    // Ids are random, so the lowest are a fair sample.
    const some = listedVisits()
      .orderBy(visits.taskId)
      .limit(SAMPLE_SIZE)
      .as('some');
    const keys = await db
      .select({ key: some.key })
      .from(some)
      .orderBy(sql`1`);
    const sample = keys.map(row => row.key);
    return stretchAround(
      db,
      { rows, key, keyType, sample, order },
      { offset, size }
    );
  }
  const stretch = offset < deepFrom ? null : await findStretch();
  const page = await db
    .select({ taskId, number })
    .from(rows)
    .where(stretch?.isWanted)
    // Ties go by id, so that no row is on two pages.
    .orderBy(sql`${key} ${order}, ${taskId} ${way}, ${number} ${way}`)
    .offset(offset - (stretch?.skipped ?? 0))
    .limit(size);
  return backwards ? page.reverse() : page;
}
