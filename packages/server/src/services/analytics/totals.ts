// Sums the figures stored with each task, by day and in all.
import {
  addDays,
  daysBetween,
  sumOfKnown,
  type AnalyticsFilter,
  type DayTotals,
  type Totals,
} from '@vanward/shared';
import { count, eq, sql, sum, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { tasks } from '../../db/schema';
import type { Actor } from '../actor';
import { matchesFilter } from './filter';

const countWhere = (condition: SQL) =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);

function addUp(parts: Totals[]): Totals {
  const total = (name: keyof Totals) =>
    sumOfKnown(parts.map(part => part[name]));
  return {
    tasks: total('tasks') ?? 0,
    completed: total('completed') ?? 0,
    failed: total('failed') ?? 0,
    onTime: total('onTime') ?? 0,
    late: total('late') ?? 0,
    driveSeconds: total('driveSeconds'),
    loadSeconds: total('loadSeconds'),
    distanceM: total('distanceM'),
  };
}

/** Gives every day of the range, also those without tasks. */
export async function readTotals(
  { db }: ServerContext,
  { orgId }: Actor,
  filter: AnalyticsFilter
) {
  const worked: DayTotals[] = await db
    .select({
      date: tasks.date,
      tasks: count(),
      completed: countWhere(eq(tasks.state, 'completed')),
      failed: countWhere(eq(tasks.state, 'failed')),
      onTime: countWhere(eq(tasks.onTime, true)),
      late: countWhere(eq(tasks.onTime, false)),
      driveSeconds: sum(tasks.driveSeconds).mapWith(Number),
      loadSeconds: sum(tasks.loadSeconds).mapWith(Number),
      distanceM: sum(tasks.distanceM).mapWith(Number),
    })
    .from(tasks)
    .where(matchesFilter(orgId, filter))
    .groupBy(tasks.date);

  const byDate = new Map(worked.map(day => [day.date, day]));
  const days = Array.from(
    { length: daysBetween(filter.from, filter.to) + 1 },
    (_, index) => {
      const date = addDays(filter.from, index);
      return byDate.get(date) ?? { date, ...addUp([]) };
    }
  );
  return { totals: addUp(worked), days };
}
