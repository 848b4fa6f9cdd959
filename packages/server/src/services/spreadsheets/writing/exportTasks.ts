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
import { members, routes, tasks, visits } from '../../../db/schema';
import type { Actor } from '../../actor';
import { matchesFilter } from '../../analytics/filter';
import { groupByTask } from '../../rows/byTask';
import { readOrganisation } from '../../rows/organisationRows';
import { writeItems } from '../cells/items';
import { columnsOfPart, HEADINGS, writeCsv, type CsvColumns } from './csv';
import { figureColumns } from './exportAnalytics';
import { fieldReader, type RowOf } from './fieldReader';
import { inPages, MAX_EXPORT_ROWS } from './inPages';
import { billingColumns, measureJobs, type Fleet } from './jobDistances';
import { moneyCell, outcomeColumns } from './outcomeColumns';

type Range = ParsedInput<typeof importApi.exportTasks>['query'];
type Listed = {
  id: string;
  stopNumber: number | null;
  pickupId: string | null;
};
type Team = Map<string | null, { name: string; email: string }>;

const readTasks = fieldReader(
  'exported_tasks',
  tasks,
  ['id'],
  [
    'id',
    'reference',
    'title',
    'type',
    'address',
    'lat',
    'lng',
    'date',
    'windowStart',
    'windowEnd',
    'secondWindowStart',
    'secondWindowEnd',
    'readyAt',
    'durationMin',
    'durationTyped',
    'load',
    'weight',
    'skills',
    'priority',
    'driverId',
    'locked',
    'signatureRequired',
    'clientName',
    'clientEmail',
    'notes',
    'state',
    'stateAt',
    'flags',
    'signerName',
    'failReason',
    'senderId',
    'senderName',
    'metadata',
    'items',
    'amountDue',
    'photoRequired',
    'scanRequired',
    'outcome',
    'pickupId',
  ]
);

const readVisits = fieldReader(
  'visits_of_exported_tasks',
  visits,
  ['taskId'],
  [
    'taskId',
    'driverId',
    'state',
    'arrivedAt',
    'onTime',
    'driveSeconds',
    'loadSeconds',
    'distanceM',
  ],
  [visits.number]
);

/** A row names one driver, so it carries only that driver's visits. The export of visits has the others. */
function workOf(driverId: string | null, all: RowOf<typeof readVisits>[]) {
  const own = all.filter(visit => visit.driverId === driverId);
  return {
    figures: sumFigures(own),
    arrival: own.findLast(
      visit => visit.arrivedAt && visit.state !== 'put_back'
    ),
  };
}

/** The tasks in the order of their routes. They are listed first, so that one moved meanwhile is neither missed nor written twice. */
async function listTasks(db: Queryable, orgId: string, range: Range) {
  const stops = sql`(
    select stop.id::uuid, stop.number::int
    from ${routes}, jsonb_array_elements_text(jsonb_path_query_array(${routes.steps}, '$[*].taskId'))
      with ordinality as stop(id, number)
    where ${matchesFilter(routes, orgId, range)}) stops`;
  const list = db
    .select({
      id: tasks.id,
      stopNumber: sql`stops.number`.as('stopNumber'),
      pickupId: sql`${tasks.pickupId}`.as('pickupId'),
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
  return (await db.execute<Listed>(list)).rows;
}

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
  pickupIds: Set<string | null>
): CsvColumns<ExportedTask> {
  const states = stateLabels();
  const localTime = (at?: Date | null) =>
    at && `${dateIn(at, timezone)} ${clockTimeIn(at, timezone)}`;
  return {
    [HEADINGS.reference]: ({ task }) => task.reference,
    [HEADINGS.title]: ({ task }) => task.title,
    [HEADINGS.type]: ({ task }) => task.type,
    [HEADINGS.address]: ({ task }) => task.address,
    [HEADINGS.lat]: ({ task }) => task.lat,
    [HEADINGS.lng]: ({ task }) => task.lng,
    [HEADINGS.date]: ({ task }) => task.date,
    [HEADINGS.windowStart]: ({ task }) =>
      windowCell(task.windowStart, task.date, timezone),
    [HEADINGS.windowEnd]: ({ task }) =>
      windowCell(task.windowEnd, task.date, timezone),
    [HEADINGS.secondWindowStart]: ({ task }) =>
      windowCell(task.secondWindowStart, task.date, timezone),
    [HEADINGS.secondWindowEnd]: ({ task }) =>
      windowCell(task.secondWindowEnd, task.date, timezone),
    [HEADINGS.readyAt]: ({ task }) =>
      windowCell(task.readyAt, task.date, timezone),
    [HEADINGS.durationMin]: ({ task }) => typedDuration(task),
    [HEADINGS.load]: ({ task }) => task.load,
    [HEADINGS.weight]: ({ task }) => task.weight,
    [HEADINGS.skills]: ({ task }) => task.skills.join(', '),
    [HEADINGS.priority]: ({ task }) => task.priority,
    [HEADINGS.driver]: ({ task }) => team.get(task.driverId)?.name,
    'Driver e-mail': ({ task }) => team.get(task.driverId)?.email,
    'Stop number': row => row.stopNumber,
    [HEADINGS.locked]: ({ task }) => task.locked,
    [HEADINGS.signatureRequired]: ({ task }) => task.signatureRequired,
    [HEADINGS.clientName]: ({ task }) => task.clientName,
    [HEADINGS.clientEmail]: ({ task }) => task.clientEmail,
    [HEADINGS.notes]: ({ task }) => task.notes,
    Status: ({ task }) =>
      isMistake(task) ? 'Completed by mistake' : states[task.state],
    'Arrived at': ({ work }) => localTime(work.arrival?.arrivedAt),
    'Completed at': ({ task }) =>
      task.state === 'completed' ? localTime(task.stateAt) : null,
    'On time': ({ work }) => work.arrival?.onTime,
    'Signed by': ({ task }) => task.signerName,
    'Reason for failing': ({ task }) => task.failReason,
    ...columnsOfPart(
      figureColumns(distanceUnit),
      (row: ExportedTask) => row.work.figures
    ),
    ...billingColumns(distanceUnit),
    [HEADINGS.items]: ({ task }) => writeItems(task.items),
    [HEADINGS.amountDue]: ({ task }) => moneyCell(task.amountDue, currency),
    [HEADINGS.photoRequired]: ({ task }) => task.photoRequired,
    [HEADINGS.scanRequired]: ({ task }) => task.scanRequired,
    ...columnsOfPart(outcomeColumns(currency), (row: ExportedTask) => row.task),
    [HEADINGS.pair]: ({ task }) =>
      pickupIds.has(task.id) ? task.id : task.pickupId,
    [HEADINGS.id]: ({ task }) => task.id,
  };
}

async function loadPage(
  context: ServerContext,
  orgId: string,
  fleet: Fleet,
  page: Listed[]
) {
  const { db } = context;
  const stopNumbers = new Map(page.map(task => [task.id, task.stopNumber]));
  const ids = [...stopNumbers.keys()];
  const [rows, visitRows] = await Promise.all([
    readTasks(db, orgId, page),
    readVisits(
      db,
      orgId,
      ids.map(taskId => ({ taskId }))
    ),
  ]);
  const visitsOf = groupByTask(ids, visitRows);
  const jobs = await measureJobs(context, orgId, rows, fleet);
  return rows.map(task => ({
    task,
    stopNumber: stopNumbers.get(task.id),
    work: workOf(task.driverId, visitsOf.get(task.id)!),
    job: jobs.get(task.id),
  }));
}
type ExportedTask = RowOf<typeof loadPage>;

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
  const pickupIds = new Set(listed.map(task => task.pickupId));
  const fleet = { drivers, depot: organisation.depots[0] };
  return writeCsv(
    columnsFor(timezone, organisation, drivers, pickupIds),
    inPages(listed, page => loadPage(context, orgId, fleet, page))
  );
}
