// Every visit of a range of days as CSV, under its own driver and day.
import {
  clockTimeIn,
  dateIn,
  formatWindow,
  visitLabels,
  type AnalyticsFilter,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { visits } from '../../../db/schema';
import type { Actor } from '../../actor';
import { matchesFilter } from '../../analytics/filter';
import { loadMemberNames } from '../../rows/memberRows';
import { readOrganisation } from '../../rows/organisationRows';
import { findVisits, type VisitRow } from '../../rows/visitRows';
import { HEADINGS, writeCsv } from './csv';
import { figureColumns, inMinutes } from './exportAnalytics';
import { inPages, MAX_EXPORT_ROWS } from './inPages';
import { outcomeColumns } from './outcomeColumns';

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
  const keys = await db
    .select({ taskId: visits.taskId, number: visits.number })
    .from(visits)
    .where(matchesFilter(visits, orgId, filter))
    .orderBy(visits.date, visits.driverId, visits.endedAt)
    .limit(MAX_EXPORT_ROWS + 1);
  const localTime = (at: Date | null) =>
    at && `${dateIn(at, timezone)} ${clockTimeIn(at, timezone)}`;

  return writeCsv<VisitRow>(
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
    inPages(keys, page =>
      findVisits(
        db,
        page.map(key => ({ orgId, ...key }))
      )
    )
  );
}
