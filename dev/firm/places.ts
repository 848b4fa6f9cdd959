// Where the sample firm works: addresses from the middle of whatever area is imported.
import { haversineM, type Place, type Point } from '@vanward/shared';
import { sql } from 'drizzle-orm';
import type { Database } from '../../packages/server/src/db/database';

const CENTRAL_HOUSES = 3000;

/** Nearest the middle first. */
export async function findPlaces(db: Database) {
  const { rows } = await db.execute<Place>(sql`
    with houses as (
      select house.lat, house.lng, concat_ws(', ', house.number || ' ' || street.names[1], street.towns[1]) as address
      from address_houses house
      join areas on areas.id = house.area_id and areas.current
      join address_entries street on (street.area_id, street.id) = (house.area_id, house.street_id)
    ), middle as (
      select percentile_disc(0.5) within group (order by lat) as lat,
             percentile_disc(0.5) within group (order by lng) as lng
      from houses
    )
    select houses.* from houses, middle
    order by (houses.lat - middle.lat) ^ 2 + ((houses.lng - middle.lng) * cosd(middle.lat)) ^ 2
    limit ${CENTRAL_HOUSES}`);
  return rows;
}

/** Cuts the places into slices around the depot, as a firm gives each driver a patch. */
export function splitIntoPatches(places: Place[], depot: Point, count: number) {
  const bearing = ({ lat, lng }: Point) =>
    Math.atan2(lat - depot.lat, lng - depot.lng);
  const around = places.toSorted((a, b) => bearing(a) - bearing(b));
  const size = around.length / count;
  return Array.from({ length: count }, (_, patch) =>
    around.slice(patch * size, (patch + 1) * size)
  );
}

/** The order that a person might choose: always the closest next. */
export function closestFirst<Stop extends Point>(
  from: Point,
  stops: Stop[]
): Stop[] {
  const [next, ...rest] = stops.toSorted(
    (a, b) => haversineM(from, a) - haversineM(from, b)
  );
  return next ? [next, ...closestFirst(next, rest)] : [];
}
