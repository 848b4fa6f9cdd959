// Gathers a day's routes for printing.
import {
  countOf,
  formatCount,
  formatDate,
  formatDistance,
  formatWindow,
  isOpen,
  STATE_LABELS,
  type exportApi,
  type Organisation,
  type ParsedInput,
} from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { members, routes } from '../../db/schema';
import type { Actor } from '../actor';
import { ApiError } from '../errors';
import type { RouteRow } from '../rows/routeRows';
import { loadTasks, type TaskRow } from '../rows/taskRows';
import { readOrganisation } from '../rows/organisationRows';
import type { PrintedStop } from './pages/drawRunSheet';
import { printPdf } from './printPdf';

/** An imported task's title is often its client's name, which is then said once. */
const joined = (...parts: (string | null | false)[]) =>
  [...new Set(parts)].filter(Boolean).join(' · ');

function describeStop(
  task: TaskRow,
  index: number,
  timezone: string
): PrintedStop {
  const asked = task.signatureRequired ? 'Time and signature' : 'Time';
  return {
    number: index + 1,
    address: task.address,
    details: joined(task.title, task.clientName, task.reference),
    notes: task.notes,
    window: formatWindow(task, timezone) ?? '',
    work: `${task.durationMin} min ${task.type}`,
    load: task.load > 0 ? `Load ${formatCount(task.load)}` : '',
    signOff: isOpen(task.state) ? asked : STATE_LABELS[task.state],
    needsSignature: isOpen(task.state) && task.signatureRequired,
  };
}

function summarise(
  route: RouteRow,
  stopCount: number,
  { distanceUnit }: Organisation
) {
  const distance =
    formatDistance(route.distanceM, distanceUnit) +
    (route.estimated ? ' (straight-line estimate)' : '');
  return joined(
    `Run sheet for ${formatDate(route.date, 'cccc d LLLL yyyy')}`,
    countOf(stopCount, 'stop'),
    route.measured && distance
  );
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

  const tasks = await loadTasks(
    db,
    orgId,
    driven.flatMap(({ route }) => route.taskIds)
  );

  const sheets = driven.flatMap(({ route, driverName }) => {
    const stops = route.taskIds.flatMap((id, index) => {
      const task = tasks.get(id);
      return task && task.state !== 'cancelled'
        ? describeStop(task, index, organisation.timezone)
        : [];
    });
    if (stops.length === 0) return [];
    return {
      title: driverName,
      subtitle: summarise(route, stops.length, organisation),
      organisationName: organisation.name,
      stops,
    };
  });
  if (sheets.length === 0)
    throw new ApiError(
      404,
      'not_found',
      'There is no route to print for this date'
    );
  return printPdf(log, 'runSheets', sheets);
}
