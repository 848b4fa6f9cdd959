// Find a slot: every window of two weeks in which a job fits, the cheapest first.
import {
  addDays,
  dateIn,
  DAYS_OFFERED,
  type bookingApi,
  type BookingOffers,
  type ParsedInput,
  type Task,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { momentOf, type DriverDay } from '../planning/driverDays';
import { canCarry } from '../planning/offers/room';
import { readOrganisation } from '../rows/organisationRows';
import { costOf, findDayOffers, hasSkills, windowsOf } from './dayOffers';
import { loadJob } from './job';
import { loadBookingDays } from './loadDays';

function obstacleTo(job: Task[], drivers: DriverDay['driver'][]) {
  if (drivers.length === 0) return 'no_drivers';
  const skilled = drivers.filter(driver => hasSkills(driver, job));
  if (skilled.length === 0) return 'skills_missing';
  return skilled.some(driver => canCarry(driver, job)) ? 'no_time' : 'no_room';
}

export async function findOffers(
  context: ServerContext,
  actor: Actor,
  request: ParsedInput<typeof bookingApi.offers>['body']
): Promise<BookingOffers> {
  const firm = await readOrganisation(context.db, actor.orgId);
  const job = await loadJob(context, actor, firm, request);
  const moment = momentOf(context, firm);
  const today = dateIn(moment.nowMs, firm.timezone);
  const { from = today, slotMin = firm.slotMin, driverId } = request;
  const dates = Array.from({ length: DAYS_OFFERED }, (_, days) =>
    addDays(from > today ? from : today, days)
  );

  const drivers: DriverDay['driver'][] = [];
  const searches: ReturnType<typeof findDayOffers>[] = [];
  await inSnapshot(context.db, async db => {
    for await (const day of loadBookingDays(db, actor, job, dates)) {
      for (const { driver } of day.days)
        if (driver.id === (driverId ?? driver.id)) drivers.push(driver);
      const windows = windowsOf(day, slotMin * 60, moment);
      const search = findDayOffers(
        context.roads,
        day,
        { windows, driverId },
        moment
      );
      // A failure is thrown below. Until then it must not count as unhandled.
      search.catch(() => null);
      searches.push(search);
    }
  });
  const found = (await Promise.all(searches)).flat();
  return {
    // By whole minutes, so that of two offers that read alike the sooner comes first.
    offers: found
      .map(({ offer }) => offer)
      .sort((a, b) => Math.round(costOf(a) / 60) - Math.round(costOf(b) / 60)),
    obstacle: found.length > 0 ? null : obstacleTo(job, drivers),
    estimated: found.some(({ estimated }) => estimated),
  };
}
