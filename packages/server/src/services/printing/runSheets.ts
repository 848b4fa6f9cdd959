// Gathers a day's routes for printing.
import {
  compareNames,
  formatDate,
  formatDistance,
  inLocale,
  t,
  type exportApi,
  type Organisation,
  type ParsedInput,
} from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { members, tasks } from '../../db/schema';
import type { Actor } from '../actor';
import { ApiError, invalidField } from '../errors';
import { loadDriverDays } from '../planning/driverDays';
import { withStandingNotes } from '../rows/clientRows';
import { selectMembers } from '../rows/memberRows';
import type { RouteRow } from '../rows/routeRows';
import { readOrganisation } from '../rows/organisationRows';
import { LARGE } from '../turns/turns';
import { printPdf } from './printPdf';
import { joined, runSheetRows } from './runSheetRows';

const MAX_PRINTED_STOPS = 5000;

function summarise(
  route: RouteRow,
  stopCount: number,
  { distanceUnit }: Organisation
) {
  const distance = formatDistance(route.distanceM, distanceUnit);
  return joined(
    t('Run sheet for {date}', { date: formatDate(route.date, 'fullWithYear') }),
    t('{count, plural, one {# stop} other {# stops}}', { count: stopCount }),
    route.measured &&
      (route.estimated
        ? t('{distance} (straight-line estimate)', { distance })
        : distance)
  );
}

export async function printRunSheets(
  { db, log, clock, turns }: ServerContext,
  { orgId, locale }: Actor,
  { date, driverId }: ParsedInput<typeof exportApi.runSheets>['query'],
  signal: AbortSignal
) {
  const organisation = await readOrganisation(db, orgId);
  const team = await selectMembers(
    db,
    and(
      eq(members.orgId, orgId),
      driverId ? eq(members.id, driverId) : undefined
    )
  );
  inLocale(locale, () => team.sort((a, b) => compareNames(a.name, b.name)));

  const stopCount = await db.$count(
    tasks,
    and(
      inArray(
        tasks.driverId,
        team.map(({ id }) => id)
      ),
      eq(tasks.date, date)
    )
  );
  if (stopCount > MAX_PRINTED_STOPS)
    throw invalidField('driverId', () =>
      t('One PDF can hold {max, number} stops. Print one driver at a time.', {
        max: MAX_PRINTED_STOPS,
      })
    );

  const days = await loadDriverDays(db, orgId, team, date);
  for (const day of days)
    day.tasks = await withStandingNotes(db, orgId, day.tasks);
  const sheets = days.flatMap(day => {
    const stops = day.tasks.filter(task => task.state !== 'cancelled');
    if (!day.route || stops.length === 0) return [];
    return inLocale(locale, () => ({
      title: day.driver.name,
      subtitle: summarise(day.route!, stops.length, organisation),
      organisationName: organisation.name,
      rows: runSheetRows(day, organisation, clock.now().getTime()),
    }));
  });
  if (sheets.length === 0)
    throw new ApiError(404, 'not_found', () =>
      t('There is no route to print for this date')
    );
  return turns.ifLarge(stopCount > LARGE.stops, { orgId, signal }, () =>
    printPdf({ log, signal, locale }, 'runSheets', sheets)
  );
}
