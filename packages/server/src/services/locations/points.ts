// Storing drivers' points and moving their positions, in one statement for all uploads that arrive together.
import {
  believableTime,
  haversineM,
  MAX_ACCURACY_M,
  toMillis,
  type LocationPoint,
} from '@vanward/shared';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isAnyOfFew } from '../../db/bulk';
import { inTransaction, prepared, type Queryable } from '../../db/database';
import { locationPoints, trails } from '../../db/schema';
import { batched } from '../../db/batched';
import type { Actor } from '../actor';
import { changeOrg } from '../../db/changeOrg';
import { forgetCachedPositions } from './positions';
import { reviseTrail, wasOnShift } from './revise';

/** More is a backlog, which would hold up those who shared its statement. */
const FEW_POINTS = 100;
/** Fixes of a parked van wander about this far. */
const STILL_WITHIN_M = 40;
const METRES_PER_DEGREE = haversineM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });

/** Each place is named by what comes before `lat` and `lng` in its columns. */
const areApart = (a: string, b: string) =>
  sql.raw(
    `((${a}lat - ${b}lat) ^ 2 + ((${a}lng - ${b}lng) * cosd(${b}lat)) ^ 2 > ${(STILL_WITHIN_M / METRES_PER_DEGREE) ** 2})`
  );

/** One column of every point. The subquery hides its length, for which PostgreSQL would plan each call anew. */
const listOf = (name: string, type: 'uuid' | 'int' | 'float8' | 'bool') =>
  sql`(select string_to_array(${sql.placeholder(name)}, ',', '')::${sql.raw(type)}[])`;

const STEPS: Record<string, SQL> = {
  // Waiting for one driver's trail would hold up the others, and could deadlock.
  trail: sql`
    select *, ${wasOnShift(trails.memberId, sql`'infinity'`)} as on_shift
    from trails where ${isAnyOfFew(trails.memberId, 'memberIds')} for share skip locked`,
  given: sql`
    select (${sql.placeholder('memberIds')}::uuid[])[sender] as member_id, id,
      to_timestamp(ms / 1000)::timestamptz(3) as at, lat, lng, accuracy_m, speed_mps, retimed
    from unnest(
      ${listOf('sender', 'int')}, ${listOf('id', 'uuid')}, ${listOf('ms', 'float8')}, ${listOf('lat', 'float8')},
      ${listOf('lng', 'float8')}, ${listOf('accuracyM', 'float8')}, ${listOf('speedMps', 'float8')},
      ${listOf('retimed', 'bool')}
    ) lists(sender, id, ms, lat, lng, accuracy_m, speed_mps, retimed)`,
  // No shift change is later than `settled_until`, so only late points need their own look-up.
  taken: sql`
    select given.*, at <= settled_until as late from given join trail using (member_id)
    where at >= coalesce(erased_until, '-infinity')
      and case when at > settled_until then on_shift else ${wasOnShift(sql`given.member_id`, sql`given.at`)} end`,
  // The key catches a repeat, unless the first copy was stored under another time.
  stored: sql`
    insert into location_points (member_id, id, at, lat, lng, accuracy_m, speed_mps, retimed)
    select member_id, id, at, lat, lng, accuracy_m, speed_mps, retimed from taken
    where (select id from location_points where retimed and member_id = taken.member_id and id = taken.id) is null
    order by member_id, id
    on conflict do nothing
    returning member_id, at, lat, lng, accuracy_m`,
  beside_latest: sql`
    select *, first_value(at) over newest as latest_at,
      first_value(lat) over newest as latest_lat, first_value(lng) over newest as latest_lng
    from stored window newest as (partition by member_id order by at desc, accuracy_m)`,
  beside_departure: sql`
    select *, coalesce(max(at) filter (
      where at < latest_at and accuracy_m <= ${MAX_ACCURACY_M} and ${areApart('', 'latest_')}
    ) over (partition by member_id), '-infinity') as departed_at
    from beside_latest`,
  latest: sql`
    select member_id, latest_lat as lat, latest_lng as lng, latest_at, departed_at, min(at) as still_since
    from beside_departure where at > departed_at group by 1, 2, 3, 4, 5`,
  moved: sql`
    insert into positions (member_id, org_id, lat, lng, at, still_since, still_lat, still_lng)
    select member_id, (select org_id from members where id = member_id), lat, lng, latest_at, still_since, lat, lng
    from latest order by member_id
    on conflict (member_id) do update set
      lat = excluded.lat, lng = excluded.lng, at = excluded.at,
      (still_since, still_lat, still_lng) = (
        select * from (values
          (positions.still_since, positions.still_lat, positions.still_lng),
          (excluded.still_since, excluded.lat, excluded.lng)
        ) spot(since, lat, lng)
        where not ${areApart('spot.', 'excluded.')}
          and since > (select departed_at from latest where member_id = excluded.member_id)
        order by since limit 1)
    where excluded.at > positions.at`,
  // Repeated points count as late too, in case the first try ended before the revision.
  late: sql`select member_id, min(at) as first, max(at) as last from taken where late group by member_id`,
};

const storePoints = prepared(db =>
  db
    .with(
      ...Object.entries(STEPS).map(([name, step]) =>
        db.$with(name, {}).as(step)
      )
    )
    .select({
      memberId: sql<string>`member_id`,
      lateFrom: sql`first`.mapWith(locationPoints.at) as SQL<Date | null>,
      lateUntil: sql`last`.mapWith(locationPoints.at),
    })
    .from(sql`trail left join late using (member_id)`)
    .prepare('store_points')
);

interface Upload {
  memberId: string;
  points: LocationPoint[];
  now: Date;
}

/** Gives nothing for an upload that was left out because its driver's trail is locked or missing. */
async function storeUploads(db: Queryable, uploads: readonly Upload[]) {
  const points = uploads.flatMap(({ points, now }, index) =>
    points.map(({ id, at, lat, lng, accuracyM, speedMps }) => {
      const claimedMs = toMillis(at);
      const ms = believableTime(claimedMs, now).getTime();
      const retimed = claimedMs > now.getTime();
      return {
        sender: index + 1,
        id,
        ms,
        retimed,
        lat,
        lng,
        accuracyM,
        speedMps,
      };
    })
  );
  const list = (field: keyof (typeof points)[number]) =>
    points.map(point => point[field]).join();
  const rows = await storePoints(db).execute({
    memberIds: uploads.map(upload => upload.memberId),
    sender: list('sender'),
    id: list('id'),
    ms: list('ms'),
    lat: list('lat'),
    lng: list('lng'),
    accuracyM: list('accuracyM'),
    speedMps: list('speedMps'),
    retimed: list('retimed'),
  });
  return uploads.map(({ memberId }) =>
    rows.find(row => row.memberId === memberId)
  );
}

// The work is mostly PostgreSQL's, which should have several batches to do at once.
const storeTogether = batched(storeUploads, { longestWaitMs: 5 });

const storeAlone = ({ db }: ServerContext, upload: Upload) =>
  inTransaction(db, async tx => {
    await tx
      .select()
      .from(trails)
      .where(eq(trails.memberId, upload.memberId))
      .for('share');
    return (await storeUploads(tx, [upload]))[0];
  });

async function store(context: ServerContext, upload: Upload) {
  if (upload.points.length > FEW_POINTS) return storeAlone(context, upload);
  // Storing twice is harmless, and a fault may lie in someone else's points.
  const shared = await storeTogether(context.db, upload).catch(() => undefined);
  return shared ?? storeAlone(context, upload);
}

export async function receivePoints(
  context: ServerContext,
  { orgId, memberId }: Actor,
  points: LocationPoint[]
) {
  const stored = await store(context, {
    memberId,
    points,
    now: context.clock.now(),
  });
  if (stored?.lateFrom) {
    const { lateFrom, lateUntil } = stored;
    await changeOrg(context, orgId, change =>
      reviseTrail(change, memberId, lateFrom, lateUntil)
    );
  }
  forgetCachedPositions(orgId);
}
