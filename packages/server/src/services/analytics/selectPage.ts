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
  count: () => Promise<number>;
}

/** Up to this many rows into the list, one pass is quickest. */
const DEEP_FROM = 10_000;
/** Ranks a blank beyond any figure. */
const BLANK_RANK = 1e12;

const STATE_RANKS = LISTED_STATES.map(
  // eslint-disable-next-line words/untranslated -- SQL.
  (state, rank) => `when '${state}' then ${rank}`
).join(' ');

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
  const blank = direction === 'ascending' ? BLANK_RANK : -BLANK_RANK;
  const thenByDay = (rank: SQLWrapper) =>
    sql`coalesce(${rank}, ${blank}::bigint) * ${MAX_ANALYTICS_DAYS} + ${day}`;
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
      return thenByDay(sql`case ${table.state} ${sql.raw(STATE_RANKS)} end`);
    case 'onTime':
      return thenByDay(ofVisit(sql`${visits.onTime}::int`));
    default:
      return thenByDay(ofVisit(visits[sort]));
  }
}

/** Gives the page's rows and the list's length. Number 0 is the task itself. */
export async function selectPage(
  db: Queryable,
  orgId: string,
  query: TaskPageQuery,
  { isVisit, isTask, count }: Listing,
  deepFrom = DEEP_FROM
) {
  const size = query.pageSize;
  const offset = (query.page - 1) * size;
  const way = query.direction === 'ascending' ? sql`asc` : sql`desc`;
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
        date: visits.date,
        taskId: visits.taskId,
        number: visits.number,
      })
      .from(visits)
      .where(isVisit);
  const rows = listedVisits()
    .unionAll(
      db
        .select({
          key: keyOf(tasks),
          date: tasks.date,
          taskId: tasks.id,
          number: sql<number>`0`,
        })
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
    return stretchAround(db, { rows, keyType, sample, way }, { offset, size });
  }
  const stretch =
    offset < deepFrom
      ? { isWanted: undefined, skipped: 0, total: await count() }
      : await findStretch();
  const page = await db
    .select({ taskId, number })
    .from(rows)
    .where(stretch.isWanted)
    // Ties go by id, so that no row is on two pages.
    .orderBy(sql`${key} ${way}, ${taskId} ${way}, ${number} ${way}`)
    .offset(offset - stretch.skipped)
    .limit(size);
  return { page, total: stretch.total };
}
