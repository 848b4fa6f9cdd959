// The tasks of a range of days as CSV, under the headings that an import knows. It holds no phone number.
/* eslint-disable words/untranslated -- CSV is one format, whoever asks. */
import {
  clockTimeIn,
  instantAt,
  dateIn,
  isMistake,
  stateLabels,
  sumFigures,
  typedDuration,
  type Organisation,
  type importApi,
  type ParsedInput,
} from '@vanward/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import type { Queryable } from '../../../db/database';
import { members, routes, tasks } from '../../../db/schema';
import type { Actor } from '../../actor';
import { matchesFilter } from '../../analytics/filter';
import { readOrganisation } from '../../rows/organisationRows';
import { loadTasks, type TaskRow } from '../../rows/taskRows';
import { loadVisits, type VisitRow } from '../../rows/visitRows';
import { writeItems } from '../cells/items';
import { HEADINGS, writeCsv, type CsvColumns } from './csv';
import { figureColumns } from './exportAnalytics';
import { inPages, MAX_EXPORT_ROWS } from './inPages';
import { billingColumns, withJobDistances, type Billed } from './jobDistances';
import { moneyCell, outcomeColumns } from './outcomeColumns';

type Range = ParsedInput<typeof importApi.exportTasks>['query'];
type Team = Map<string | null, { name: string; email: string }>;

/** A row names one driver, so it carries only that driver's visits. The export of visits has the others. */
function withFigures(task: TaskRow, visits: VisitRow[] = []) {
  const own = visits.filter(visit => visit.driverId === task.driverId);
  const arrival = own.findLast(
    visit => visit.arrivedAt && visit.state !== 'put_back'
  );
  return {
    ...task,
    ...sumFigures(own),
    arrivedAt: arrival?.arrivedAt ?? null,
    onTime: arrival?.onTime ?? null,
  };
}
type ExportedTask = Billed<ReturnType<typeof withFigures>>;

/** The tasks in the order of their routes. They are listed first, so that one moved meanwhile is neither missed nor written twice. */
function listTasks(db: Queryable, orgId: string, range: Range) {
  const stops = sql`(
    select stop.id::uuid, stop.number::int
    from ${routes}, jsonb_array_elements_text(jsonb_path_query_array(${routes.steps}, '$[*].taskId'))
      with ordinality as stop(id, number)
    where ${matchesFilter(routes, orgId, range)}) stops`;
  return db
    .select({
      id: tasks.id,
      stopNumber: sql<number | null>`stops.number`,
      pickupId: tasks.pickupId,
    })
    .from(tasks)
    .leftJoin(stops, sql`stops.id = ${tasks.id}`)
    .where(
      and(
        matchesFilter(tasks, orgId, range),
        range.senderId ? eq(tasks.senderId, range.senderId) : undefined
      )
    )
    .orderBy(
      tasks.date,
      tasks.driverId,
      sql`stops.number`,
      tasks.windowStart,
      tasks.reference,
      tasks.title
    )
    .limit(MAX_EXPORT_ROWS + 1);
}
type Listed = Awaited<ReturnType<typeof listTasks>>[number];

/** A plain time where that says it all, and otherwise the exact moment. */
function windowCell(end: Date | null, date: string, timezone: string) {
  if (!end) return null;
  const time = clockTimeIn(end, timezone);
  return instantAt(date, time, timezone) === end.toISOString()
    ? time
    : end.toISOString();
}

function columnsFor(
  timezone: string,
  { distanceUnit, currency }: Organisation,
  team: Team,
  listed: Map<string, Listed>
): CsvColumns<ExportedTask> {
  const pickupIds = new Set(Array.from(listed.values(), task => task.pickupId));
  const states = stateLabels();
  const localTime = (at: Date | null) =>
    at && `${dateIn(at, timezone)} ${clockTimeIn(at, timezone)}`;
  return {
    [HEADINGS.reference]: task => task.reference,
    [HEADINGS.title]: task => task.title,
    [HEADINGS.type]: task => task.type,
    [HEADINGS.address]: task => task.address,
    [HEADINGS.lat]: task => task.lat,
    [HEADINGS.lng]: task => task.lng,
    [HEADINGS.date]: task => task.date,
    [HEADINGS.windowStart]: task =>
      windowCell(task.windowStart, task.date, timezone),
    [HEADINGS.windowEnd]: task =>
      windowCell(task.windowEnd, task.date, timezone),
    [HEADINGS.secondWindowStart]: task =>
      windowCell(task.secondWindowStart, task.date, timezone),
    [HEADINGS.secondWindowEnd]: task =>
      windowCell(task.secondWindowEnd, task.date, timezone),
    [HEADINGS.readyAt]: task => windowCell(task.readyAt, task.date, timezone),
    [HEADINGS.durationMin]: typedDuration,
    [HEADINGS.load]: task => task.load,
    [HEADINGS.weight]: task => task.weight,
    [HEADINGS.skills]: task => task.skills.join(', '),
    [HEADINGS.priority]: task => task.priority,
    [HEADINGS.driver]: task => team.get(task.driverId)?.name,
    'Driver e-mail': task => team.get(task.driverId)?.email,
    'Stop number': task => listed.get(task.id)?.stopNumber,
    [HEADINGS.locked]: task => task.locked,
    [HEADINGS.signatureRequired]: task => task.signatureRequired,
    [HEADINGS.clientName]: task => task.clientName,
    [HEADINGS.clientEmail]: task => task.clientEmail,
    [HEADINGS.notes]: task => task.notes,
    Status: task =>
      isMistake(task) ? 'Completed by mistake' : states[task.state],
    'Arrived at': task => localTime(task.arrivedAt),
    'Completed at': task =>
      task.state === 'completed' ? localTime(task.stateAt) : null,
    'On time': task => task.onTime,
    'Signed by': task => task.signerName,
    'Reason for failing': task => task.failReason,
    ...figureColumns(distanceUnit),
    ...billingColumns(distanceUnit),
    [HEADINGS.items]: task => writeItems(task.items),
    [HEADINGS.amountDue]: task => moneyCell(task.amountDue, currency),
    [HEADINGS.photoRequired]: task => task.photoRequired,
    [HEADINGS.scanRequired]: task => task.scanRequired,
    ...outcomeColumns(currency),
    [HEADINGS.pair]: task => (pickupIds.has(task.id) ? task.id : task.pickupId),
    [HEADINGS.id]: task => task.id,
  };
}

async function loadPage(db: Queryable, orgId: string, ids: string[]) {
  const [rows, visits] = await Promise.all([
    loadTasks(db, orgId, ids),
    loadVisits(db, orgId, ids),
  ]);
  return ids
    .flatMap(id => rows.get(id) ?? [])
    .map(task => withFigures(task, visits.get(task.id)));
}

export async function exportTasks(
  context: ServerContext,
  { orgId, timezone }: Actor,
  range: Range
) {
  const { db } = context;
  const organisation = await readOrganisation(db, orgId);
  const team = await db.select().from(members).where(eq(members.orgId, orgId));
  const drivers = new Map(team.map(member => [member.id, member]));
  const listed = await listTasks(db, orgId, range);
  return writeCsv(
    columnsFor(
      timezone,
      organisation,
      drivers,
      new Map(listed.map(task => [task.id, task]))
    ),
    inPages(
      listed.map(task => task.id),
      async ids =>
        withJobDistances(context, orgId, await loadPage(db, orgId, ids), {
          drivers,
          depot: organisation.depots[0],
        })
    )
  );
}
