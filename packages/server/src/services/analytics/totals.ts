// Sums the figures of visits, by day and in all.
import {
  addDays,
  daysBetween,
  sumFigures,
  sumOfKnown,
  type AnalyticsFilter,
  type Totals,
} from '@vanward/shared';
import { and, count, eq, isNotNull, sql, sum, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { endedAs, members, ratings, tasks, visits } from '../../db/schema';
import type { Actor } from '../actor';
import { matchesFilter } from './filter';
import { isCountedRating } from './ratings';

const countWhere = (condition: SQL) =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);

export const VISIT_TOTALS = {
  visits: count(),
  completed: countWhere(endedAs(visits, 'completed')),
  failed: countWhere(endedAs(visits, 'failed')),
  onTime: countWhere(eq(visits.onTime, true)),
  late: countWhere(eq(visits.onTime, false)),
  driveSeconds: sum(visits.driveSeconds).mapWith(Number),
  loadSeconds: sum(visits.loadSeconds).mapWith(Number),
  doorSeconds: sum(visits.doorSeconds).mapWith(Number),
  distanceM: sum(visits.distanceM).mapWith(Number),
};

function addUp(parts: Totals[]): Totals {
  const total = (name: keyof Totals) =>
    parts.reduce((sum, part) => sum + (part[name] ?? 0), 0);
  return {
    tasks: total('tasks'),
    visits: total('visits'),
    completed: total('completed'),
    failed: total('failed'),
    onTime: total('onTime'),
    late: total('late'),
    ...sumFigures(parts),
    doorSeconds: sumOfKnown(parts.map(part => part.doorSeconds)),
  };
}

const byDate = <Day extends { date: string }>(days: Day[]) =>
  new Map(days.map(day => [day.date, day]));

/** Gives every day of the range, also those without tasks. */
export async function readTotals(
  { db }: ServerContext,
  { orgId }: Actor,
  filter: AnalyticsFilter
) {
  const inRange = matchesFilter(visits, orgId, filter);
  // Without the order, PostgreSQL would hope to meet one soon among every firm's rows.
  const hasAny = async (table: typeof visits | typeof ratings, where?: SQL) =>
    (
      await db
        .select({ date: table.date })
        .from(table)
        .where(where)
        .orderBy(table.date)
        .limit(1)
    ).length > 0;
  const [booked, worked, drivers, rated, plans, clients] = await Promise.all([
    db
      .select({ date: tasks.date, tasks: count() })
      .from(tasks)
      .where(matchesFilter(tasks, orgId, filter))
      .groupBy(tasks.date)
      .then(byDate),
    db
      .select({ date: visits.date, ...VISIT_TOTALS })
      .from(visits)
      .where(inRange)
      .groupBy(visits.date)
      .then(byDate),
    db
      .select({ id: members.id })
      .from(members)
      .crossJoinLateral(
        db
          .select({ number: visits.number })
          .from(visits)
          .where(eq(visits.driverId, members.id))
          .limit(1)
          .as('one_visit')
      )
      .where(eq(members.orgId, orgId)),
    hasAny(ratings, isCountedRating(db, orgId, filter)),
    hasAny(visits, and(inRange, isNotNull(visits.delaySeconds))),
    hasAny(visits, and(inRange, isNotNull(visits.clientName))),
  ]);

  const days = Array.from(
    { length: daysBetween(filter.from, filter.to) + 1 },
    (_, index) => {
      const date = addDays(filter.from, index);
      return { date, ...addUp([]), ...booked.get(date), ...worked.get(date) };
    }
  );
  return {
    totals: addUp(days),
    days,
    driverIds: drivers.map(({ id }) => id),
    has: { ratings: rated, plans, clients },
  };
}
