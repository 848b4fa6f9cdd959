// Every visit of a range of days as CSV, under its own driver and day.
import {
  clockTimeIn,
  dateIn,
  formatWindow,
  visitLabels,
  type AnalyticsFilter,
} from '@vanward/shared';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import { visits } from '../../../db/schema';
import type { Actor } from '../../actor';
import { matchesFilter } from '../../analytics/filter';
import { loadMemberNames } from '../../rows/memberRows';
import { readOrganisation } from '../../rows/organisationRows';
import { HEADINGS, writeCsv } from './csv';
import { figureColumns, inMinutes } from './exportAnalytics';
import { fieldReader, type RowOf } from './fieldReader';
import { inPages, MAX_EXPORT_ROWS } from './inPages';
import { outcomeColumns } from './outcomeColumns';

const readVisits = fieldReader(
  'exported_visits',
  visits,
  ['taskId', 'number'],
  [
    'taskId',
    'date',
    'driverId',
    'reference',
    'title',
    'clientName',
    'address',
    'windowStart',
    'windowEnd',
    'secondWindowStart',
    'secondWindowEnd',
    'state',
    'startedAt',
    'arrivedAt',
    'endedAt',
    'onTime',
    'signerName',
    'failReason',
    'driveSeconds',
    'loadSeconds',
    'distanceM',
    'doorSeconds',
    'plannedArrivalAt',
    'plannedDriveSeconds',
    'plannedDoorSeconds',
    'outcome',
    'mistakeReason',
    'byOffice',
    'recorded',
  ]
);

export async function exportVisits(
  { db }: ServerContext,
  { orgId }: Actor,
  filter: AnalyticsFilter
) {
  const { timezone, distanceUnit, currency } = await readOrganisation(
    db,
    orgId
  );
  const names = await loadMemberNames(db, orgId);
  const list = db
    .select({
      taskId: sql`${visits.taskId}`.as('taskId'),
      number: visits.number,
    })
    .from(visits)
    .where(matchesFilter(visits, orgId, filter))
    .orderBy(visits.date, visits.driverId, visits.endedAt)
    .limit(MAX_EXPORT_ROWS + 1);
  const { rows: keys } = await db.execute<{ taskId: string; number: number }>(
    list
  );
  const localTime = (at: Date | null) =>
    at && `${dateIn(at, timezone)} ${clockTimeIn(at, timezone)}`;

  return writeCsv<RowOf<typeof readVisits>>(
    {
      [HEADINGS.date]: visit => visit.date,
      [HEADINGS.driver]: visit => names.get(visit.driverId),
      [HEADINGS.reference]: visit => visit.reference,
      [HEADINGS.title]: visit => visit.title,
      [HEADINGS.clientName]: visit => visit.clientName,
      [HEADINGS.address]: visit => visit.address,
      [HEADINGS.window]: visit => formatWindow(visit, timezone),
      Status: visit => visitLabels()[visit.state],
      'Started at': visit => localTime(visit.startedAt),
      'Arrived at': visit => localTime(visit.arrivedAt),
      'Ended at': visit => localTime(visit.endedAt),
      'On time': visit => visit.onTime,
      'Signed by': visit => visit.signerName,
      'Reason for failing': visit => visit.failReason,
      ...figureColumns(distanceUnit),
      'Door time (min)': visit => inMinutes(visit.doorSeconds),
      'Planned arrival': visit => localTime(visit.plannedArrivalAt),
      'Planned drive time (min)': visit => inMinutes(visit.plannedDriveSeconds),
      'Planned door time (min)': visit => inMinutes(visit.plannedDoorSeconds),
      ...outcomeColumns(currency),
      Mistake: visit => visit.mistakeReason,
      'Entered by the office': visit => visit.byOffice,
      'On record only': visit => visit.recorded,
      'Visit to task': visit => visit.taskId,
    },
    inPages(keys, page => readVisits(db, orgId, page))
  );
}
