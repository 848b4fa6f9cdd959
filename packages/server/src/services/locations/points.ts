// Storing a batch of a driver's points and moving their position, in one statement.
import {
  haversineM,
  MAX_ACCURACY_M,
  type LocationPoint,
} from '@vanward/shared';
import { sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { prepared } from '../../db/database';
import { locationPoints } from '../../db/schema';
import type { Actor } from '../actor';
import { believableTime } from '../deviceTime';
import { changeOrg } from '../live/changeOrg';
import { forgetCachedPositions } from './positions';
import { reviseTrail, wasOnShift } from './revise';

/** Fixes of a parked van wander about this far. */
const STILL_WITHIN_M = 40;
const METRES_PER_DEGREE = haversineM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });

const driver = sql`${sql.placeholder('memberId')}::uuid`;
const organisation = sql`${sql.placeholder('orgId')}::uuid`;

const areApart = (a: string, b: string) =>
  sql.raw(
    `((${a}.lat - ${b}.lat) ^ 2 + ((${a}.lng - ${b}.lng) * cosd(${b}.lat)) ^ 2 > ${(STILL_WITHIN_M / METRES_PER_DEGREE) ** 2})`
  );

const STEPS: Record<string, SQL> = {
  trail: sql`select settled_until, erased_until from trails where member_id = ${driver} for share`,
  taken: sql`
    select given.*
    from trail, json_to_recordset(${sql.placeholder('points')})
      as given(id uuid, at timestamptz, lat float8, lng float8, "accuracyM" float8, "speedMps" float8)
    where given.at >= coalesce(erased_until, '-infinity') and ${wasOnShift(driver, sql`given.at`)}`,
  stored: sql`
    insert into location_points (member_id, id, at, lat, lng, accuracy_m, speed_mps)
    select ${driver}, * from taken order by id
    on conflict do nothing
    returning at, lat, lng, accuracy_m`,
  latest: sql`select * from stored order by at desc, accuracy_m limit 1`,
  departure: sql`
    select max(stored.at) as at from stored, latest
    where ${areApart('stored', 'latest')} and stored.accuracy_m <= ${MAX_ACCURACY_M} and stored.at < latest.at`,
  moved: sql`
    insert into positions (member_id, org_id, lat, lng, at, still_since, still_lat, still_lng)
    select ${driver}, ${organisation}, lat, lng, latest.at,
      (select min(at) from stored where at > coalesce(departure.at, '-infinity')), lat, lng
    from latest, departure
    on conflict (member_id) do update set
      lat = excluded.lat, lng = excluded.lng, at = excluded.at,
      (still_since, still_lat, still_lng) = (
        select * from (values
          (positions.still_since, positions.still_lat, positions.still_lng),
          (excluded.still_since, excluded.lat, excluded.lng)
        ) spot(since, lat, lng)
        where not ${areApart('spot', 'excluded')} and since > coalesce((select at from departure), '-infinity')
        order by since limit 1)
    where excluded.at > positions.at`,
};

const storePoints = prepared(db =>
  db
    .with(
      ...Object.entries(STEPS).map(([name, step]) =>
        db.$with(name, {}).as(step)
      )
    )
    .select({
      from: sql`min(taken.at)`.mapWith(locationPoints.at),
      until: sql`max(taken.at)`.mapWith(locationPoints.at),
    })
    .from(sql`taken, trail`)
    .where(sql`taken.at <= trail.settled_until`)
    .having(sql`count(*) > 0`)
    .prepare('store_points')
);

export async function receivePoints(
  context: ServerContext,
  { orgId, memberId }: Actor,
  sent: LocationPoint[]
) {
  const now = context.clock.now();
  const points = JSON.stringify(
    sent.map(point => ({ ...point, at: believableTime(point.at, now) }))
  );
  // Repeated points count as late too, in case the first try ended before the revision.
  const [late] = await storePoints(context.db).execute({
    orgId,
    memberId,
    points,
  });
  if (late)
    await changeOrg(context, orgId, change =>
      reviseTrail(change, memberId, late.from, late.until)
    );
  forgetCachedPositions(orgId);
}
