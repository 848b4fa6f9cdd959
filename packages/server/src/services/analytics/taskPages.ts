// The visits and tasks behind the totals, sorted and a page at a time.
import {
  hasProof,
  LISTED_STATES,
  MAX_ANALYTICS_DAYS,
  type TaskFigures,
  type TaskPageQuery,
} from '@vanward/shared';
import { and, eq, inArray, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { members, tasks, visits } from '../../db/schema';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { loadMemberNames } from '../rows/memberRows';
import { loadTasks, requireTask, type TaskRow } from '../rows/taskRows';
import { loadVisits, type VisitRow } from '../rows/visitRows';
import { matchesFilter } from './filter';

type Listed = typeof tasks | typeof visits;

/** A task in any other state is listed by its visit. Each side of the `or` has its own index. */
const isListedTask = (orgId: string, query: TaskPageQuery) =>
  and(
    matchesFilter(tasks, orgId, query),
    or(
      inArray(tasks.state, ['unassigned', 'assigned']),
      eq(tasks.state, 'cancelled')
    )
  );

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

/** Sorts only keys and ids, from whichever end of the list is nearer to the page. Number 0 is the task itself. */
async function selectPage(
  db: Queryable,
  orgId: string,
  query: TaskPageQuery,
  total: number
) {
  const before = Math.min(total, (query.page - 1) * query.pageSize);
  const size = Math.min(query.pageSize, total - before);
  const after = total - before - size;
  const backwards = after < before;
  const way =
    (query.direction === 'ascending') === backwards ? sql`desc` : sql`asc`;
  const blanks = backwards ? sql`nulls first` : sql`nulls last`;
  const rankOf = await driverRanksIn(db, orgId);
  const keyOf = (table: Listed) =>
    sortKey(table, query, rankOf(table)).as('key');

  const listed = db
    .select({
      key: keyOf(visits),
      taskId: visits.taskId,
      number: visits.number,
    })
    .from(visits)
    .where(matchesFilter(visits, orgId, query))
    .unionAll(
      db
        .select({ key: keyOf(tasks), taskId: tasks.id, number: sql<number>`0` })
        .from(tasks)
        .where(isListedTask(orgId, query))
    )
    .as('listed');
  const { key, taskId, number } = listed;
  const page = await db
    .select({ taskId, number })
    .from(listed)
    // Ties go by id, so that no row is on two pages.
    .orderBy(sql`${key} ${way} ${blanks}, ${taskId} ${way}, ${number} ${way}`)
    .offset(Math.min(before, after))
    .limit(size);
  return backwards ? page.reverse() : page;
}

function showRow(
  task: TaskRow,
  visit: VisitRow | undefined,
  names: Map<string | null, string>
): TaskFigures {
  const { title, address, date, driverId, state, windowStart, windowEnd } =
    visit ?? task;
  return {
    id: task.id,
    visitNumber: visit?.number ?? null,
    title,
    address,
    date,
    driverId,
    driverName: names.get(driverId) ?? null,
    state,
    recorded: visit !== undefined && hasProof(visit) && visit.recorded,
    windowStart: windowStart?.toISOString() ?? null,
    windowEnd: windowEnd?.toISOString() ?? null,
    arrivedAt: visit?.arrivedAt?.toISOString() ?? null,
    onTime: visit?.onTime ?? null,
    driveSeconds: visit?.driveSeconds ?? null,
    loadSeconds: visit?.loadSeconds ?? null,
    distanceM: visit?.distanceM ?? null,
  };
}

export const readTaskPage = (
  context: ServerContext,
  { orgId }: Actor,
  query: TaskPageQuery
) =>
  inSnapshot(context.db, async db => {
    // A year's keys would spill to disk at the default of 4 MB.
    await db.execute(sql`set local work_mem = '64MB'`);
    const total =
      (await db.$count(visits, matchesFilter(visits, orgId, query))) +
      (await db.$count(tasks, isListedTask(orgId, query)));
    const page = await selectPage(db, orgId, query, total);
    const taskIds = page.map(row => row.taskId);
    const [taskRows, visitRows, names] = await Promise.all([
      loadTasks(db, orgId, taskIds),
      loadVisits(db, orgId, taskIds),
      loadMemberNames(db, orgId),
    ]);
    return {
      total,
      tasks: page.map(({ taskId, number }) =>
        showRow(
          requireTask(taskRows, taskId),
          visitRows.get(taskId)?.find(visit => visit.number === number),
          names
        )
      ),
    };
  });
