// What follows from a change to an organisation's zone, depots or currency.
import {
  convertTimes,
  decimalsOf,
  inOtherZone,
  OPEN_STATES,
  t,
  type Depot,
  type Place,
} from '@vanward/shared';
import { and, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';
import type { OrgChange } from '../../db/changeOrg';
import { members, tasks } from '../../db/schema';
import type { Actor } from '../actor';
import { invalidField } from '../errors';
import { saveMember, selectMembers } from '../rows/memberRows';
import { remeasureDriverRoutes } from '../rows/routeRows';
import { showTask } from '../rows/taskRows';
import { nextVersion, withFields } from '../tasks/buildTask';
import { saveTasks } from '../tasks/saveTasks';

/** An open task booked for 09:00 is still booked for 09:00, as working hours are. What has happened keeps its moments. */
export async function keepClockTimes(
  change: OrgChange,
  actor: Actor,
  from: string,
  to: string
) {
  const { tx, orgId, now } = change;
  const booked = await tx
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, orgId),
        inArray(tasks.state, [...OPEN_STATES]),
        or(
          ...[
            tasks.windowStart,
            tasks.windowEnd,
            tasks.readyAt,
            tasks.openingHours,
            tasks.toldSlot,
          ].map(isNotNull)
        )
      )
    );
  const convert = (time: string) => inOtherZone(time, from, to);
  const edits = booked.flatMap(before => {
    const { openingHours, toldSlot } = before;
    const times = convertTimes(showTask(before), convert);
    let after = withFields(before, times, to, now);
    if (openingHours)
      after = { ...after, openingHours: { ...openingHours, timezone: to } };
    if (toldSlot) {
      const [start, end] = [convert(toldSlot.start), convert(toldSlot.end)];
      const missedEnd = toldSlot.missedEnd && convert(toldSlot.missedEnd);
      after = { ...after, toldSlot: { ...toldSlot, start, end, missedEnd } };
    }
    return after === before ? [] : { before, after: nextVersion(after, now) };
  });
  await saveTasks(change, actor.memberId, edits);
}

/** Drivers who start or end at a depot go with it to its new place. */
export async function followDepots(
  change: OrgChange,
  before: Depot[],
  after: Depot[]
) {
  function moved(place: Place | null) {
    const isThere = ({ lat, lng }: Depot) =>
      lat === place?.lat && lng === place.lng;
    const id = before.find(isThere)?.id;
    const depot = after.find(other => other.id === id);
    if (!depot || (isThere(depot) && depot.address === place?.address))
      return undefined;
    return { address: depot.address, lat: depot.lat, lng: depot.lng };
  }

  const team = await selectMembers(change.tx, eq(members.orgId, change.orgId));
  for (const member of team) {
    const startPlace = moved(member.startPlace);
    const endPlace = moved(member.endPlace);
    if (!startPlace && !endPlace) continue;
    await saveMember(change, member.id, { startPlace, endPlace });
    await remeasureDriverRoutes(change, member.id);
  }
}

/** Amounts are stored in minor units, so a currency with other decimals would change what they say. */
export async function checkNewCurrency(
  { tx, orgId }: OrgChange,
  from: string,
  to: string
) {
  if (decimalsOf(from) === decimalsOf(to)) return;
  const hasAmount = sql`(${tasks.amountDue} > 0 or (${tasks.outcome} ->> 'amountCollected')::bigint > 0)`;
  if (await tx.$count(tasks, and(eq(tasks.orgId, orgId), hasAmount)))
    throw invalidField('currency', () =>
      t(
        'Your tasks already hold amounts in {oldCurrency}, and {newCurrency} has a different number of decimals',
        { oldCurrency: from, newCurrency: to }
      )
    );
}
