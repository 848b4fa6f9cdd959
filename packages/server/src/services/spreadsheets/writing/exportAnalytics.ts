// Each day's figures as CSV, in the organisation's unit. Where nothing was measured, the cell is empty.
import {
  inUnit,
  type AnalyticsFilter,
  type DayTotals,
  type DistanceUnit,
  type Figures,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import type { Actor } from '../../actor';
import { readTotals } from '../../analytics/totals';
import { readOrganisation } from '../../rows/organisationRows';
import { writeCsv, type CsvColumns } from './csv';

export const toHundredths = (value: number) => Math.round(value * 100) / 100;

export const inMinutes = (seconds: number | null) =>
  seconds && toHundredths(seconds / 60);

export const figureColumns = (unit: DistanceUnit): CsvColumns<Figures> => ({
  'Drive time (min)': ({ driveSeconds }) => inMinutes(driveSeconds),
  'Load time (min)': ({ loadSeconds }) => inMinutes(loadSeconds),
  [`Distance (${unit})`]: ({ distanceM }) =>
    distanceM && toHundredths(inUnit(distanceM, unit)),
});

export async function exportAnalytics(
  context: ServerContext,
  actor: Actor,
  filter: AnalyticsFilter
) {
  const { distanceUnit } = await readOrganisation(context.db, actor.orgId);
  const { days } = await readTotals(context, actor, filter);
  return writeCsv<DayTotals>(
    {
      Date: day => day.date,
      Tasks: day => day.tasks,
      Completed: day => day.completed,
      Failed: day => day.failed,
      'On time': day => day.onTime,
      Late: day => day.late,
      ...figureColumns(distanceUnit),
    },
    [days]
  );
}
