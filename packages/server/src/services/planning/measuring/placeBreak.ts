// Where the break falls among a stored route's steps, once it is measured.
import { forecastRoute, stepsWithBreak, withoutBreak } from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { readOrganisation } from '../../rows/organisationRows';
import { momentOf, situationOf, type DriverDay } from '../driverDays';
import type { Figures } from './measureDay';

export async function placeBreak(
  context: ServerContext,
  day: DriverDay,
  figures: Figures
) {
  const { steps, orgId } = day.route!;
  if (!day.driver.workBreak) return withoutBreak(steps);
  const moment = momentOf(context, await readOrganisation(context.db, orgId));
  return stepsWithBreak(
    steps,
    forecastRoute(situationOf(day, moment, figures))
  );
}
