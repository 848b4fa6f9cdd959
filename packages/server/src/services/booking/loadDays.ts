// Reads the days in which a job may be booked.
import { closureRuleOn, driverOn, type Task } from '@vanward/shared';
import type { Queryable } from '../../db/database';
import type { Actor } from '../actor';
import { idsOf, listDrivers, loadDriverDays } from '../planning/driverDays';
import { withoutJob } from '../planning/offers/rankDrivers';
import { loadUnassigned, showTask } from '../rows/taskRows';
import { readClosedDays } from '../standingOrders/calendar';
import type { BookingDay } from './dayOffers';
import { jobOn } from './job';

/** One at a time, so that each can be searched while the next is read. Closed days and drivers who are off are left out. */
export async function* loadBookingDays(
  db: Queryable,
  { orgId, timezone }: Actor,
  job: Task[],
  dates: string[]
): AsyncGenerator<BookingDay> {
  const closed = await readClosedDays(db, orgId);
  const team = await listDrivers(db, orgId);
  const unassigned = await loadUnassigned(db, orgId, dates);
  const ownIds = idsOf(job);
  for (const date of dates) {
    const drivers = team.filter(driver => !driverOn(driver, date).off);
    if (closureRuleOn(closed, date) || drivers.length === 0) continue;
    const days = await loadDriverDays(db, orgId, drivers, date);
    yield {
      job: jobOn(job, date, timezone),
      days: days.map(day =>
        day.tasks.some(task => ownIds.includes(task.id))
          ? withoutJob(day, job)
          : day
      ),
      unplanned: unassigned
        .filter(row => row.date === date && !ownIds.includes(row.id))
        .map(row => showTask(row)),
    };
  }
}
