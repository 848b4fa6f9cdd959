// Gathers a day's routes for printing.
import {
  countOf,
  formatDate,
  formatDistance,
  formatWindow,
  isOpen,
  STATE_LABELS,
  type exportApi,
  type Organisation,
  type ParsedInput,
  type Task,
} from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { members, routes } from '../../db/schema';
import type { Actor } from '../actor';
import { ApiError } from '../errors';
import type { RouteRow } from '../routes/routeRows';
import { loadStops } from '../routes/stops';
import { readOrganisation } from '../team/organisations';
import { printPdf } from './printPdf';

const joined = (parts: (string | null | false)[], between = ' · ') =>
  parts.filter(Boolean).join(between);

function describeStop(task: Task, timezone: string) {
  const asked = task.signatureRequired ? 'Time and signature' : 'Time';
  return {
    number: (task.routeIndex ?? 0) + 1,
    address: task.address,
    details: joined(
      [
        joined([
          `${task.title} (${task.type})`,
          task.clientName,
          task.reference,
        ]),
        task.notes,
      ],
      '\n'
    ),
    timing: joined(
      [formatWindow(task, timezone), `${task.durationMin} min`],
      '\n'
    ),
    signOff: isOpen(task.state) ? asked : STATE_LABELS[task.state],
  };
}

function summarise(
  route: RouteRow,
  stopCount: number,
  { name, distanceUnit }: Organisation
) {
  const distance =
    formatDistance(route.distanceM, distanceUnit) +
    (route.estimated ? ' (straight-line estimate)' : '');
  return joined([
    name,
    formatDate(route.date, 'cccc d LLLL yyyy'),
    countOf(stopCount, 'stop'),
    route.measured && distance,
  ]);
}

export async function printRunSheets(
  { db, log }: ServerContext,
  { orgId }: Actor,
  { date, driverId }: ParsedInput<typeof exportApi.runSheets>['query']
) {
  const organisation = await readOrganisation(db, orgId);
  const driven = await db
    .select({ route: routes, driverName: members.name })
    .from(routes)
    .innerJoin(members, eq(members.id, routes.driverId))
    .where(
      and(
        eq(routes.orgId, orgId),
        eq(routes.date, date),
        driverId ? eq(routes.driverId, driverId) : undefined
      )
    )
    .orderBy(members.name);

  const sheets = [];
  for (const { route, driverName } of driven) {
    const stops = (await loadStops(db, route))
      .filter(task => task.state !== 'cancelled')
      .map(task => describeStop(task, organisation.timezone));
    if (stops.length > 0)
      sheets.push({
        driverName,
        stops,
        summary: summarise(route, stops.length, organisation),
      });
  }
  if (sheets.length === 0)
    throw new ApiError(
      404,
      'not_found',
      'There is no route to print for this date'
    );
  return printPdf(log, 'runSheets', { sheets });
}
