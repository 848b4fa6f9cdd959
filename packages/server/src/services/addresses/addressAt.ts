// The address nearest to a point.
import {
  boxAroundPin,
  nearestAddress,
  type Entry,
  type House,
} from '@vanward/region';
import type { GeocodeResult, Point } from '@vanward/shared';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import {
  addressEntries,
  addressHouses,
  addressShapes,
  areas,
} from '../../db/schema';
import { toResult } from './geocode';
import { ENTRY_JSON, HOUSE_JSON, remoteness } from './store';

export async function addressAt(
  db: Queryable,
  pin: Point
): Promise<GeocodeResult | null> {
  const { rows } = await db.execute<{
    entry: Entry;
    lines: string[];
    house: House | null;
  }>(sql`
    select shape.lines,
      (select ${ENTRY_JSON} from ${addressEntries} where area_id = shape.area_id and id = shape.street_id) as entry,
      (select ${HOUSE_JSON} from ${addressHouses} where area_id = shape.area_id and street_id = shape.street_id
        order by ${remoteness(sql`${pin.lat}::float8`, sql`${pin.lng}::float8`)} limit 1) as house
    from ${addressShapes} shape
    where shape.area_id = (select id from ${areas} where ${areas.current}) and shape.box::box && ${boxAroundPin(pin)}::box`);
  const nearest = nearestAddress(pin, rows);
  return nearest ? toResult(nearest) : null;
}
