// A driver's days off, and the dates on which their hours or limits differ.
import { addDays, t, toIso, type DayException } from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { members } from '../../db/schema';
import type { Actor } from '../actor';
import { invalidField, notFound } from '../errors';
import { saveMember, selectMembers } from '../rows/memberRows';
import { remeasureDriverRoutes } from '../rows/routeRows';

/** Every screen holds each driver's dates, so old ones are dropped. */
const KEPT_DAYS = 90;
const MAX_DATES = 500;

interface DriverDate {
  id: string;
  date: string;
}

/** Replaces what was set for that date. Null returns it to the ordinary week. */
export async function saveDriverDate(
  change: OrgChange,
  { id, date }: DriverDate,
  exception: DayException | null
) {
  const [driver] = await selectMembers(
    change.tx,
    and(eq(members.orgId, change.orgId), eq(members.id, id))
  );
  if (driver?.role !== 'driver') throw notFound('driver');
  const oldest = addDays(toIso(change.now), -KEPT_DAYS);
  const entries = Object.entries(driver.days).filter(
    ([other]) => other !== date && other >= oldest
  );
  if (exception) entries.push([date, exception]);
  if (entries.length > MAX_DATES) {
    throw invalidField('date', () =>
      t(
        'A driver can have up to {max} dates that differ from their ordinary week',
        { max: MAX_DATES }
      )
    );
  }
  const days = Object.fromEntries(entries);
  await saveMember(change, id, { days });
  if (driver.workBreak) await remeasureDriverRoutes(change, id);
  return { ...driver, days };
}

export const setDriverDate = (
  context: ServerContext,
  actor: Actor,
  driverDate: DriverDate,
  exception: DayException | null
) =>
  changeOrg(context, actor.orgId, change =>
    saveDriverDate(change, driverDate, exception)
  );
