// The pin of a task that comes with an address alone.
import { t, type GeocodeVerdict, type TaskFields } from '@vanward/shared';
import { onlyRow, type Queryable } from '../../db/database';
import { geocodeOne } from '../addresses/geocode';
import { invalidField } from '../errors';
import { fillFromClients } from './clientLinks';

/** Refuses an address that is not certain, as the fault of `field`. */
export function certainPin(
  { quality, result }: GeocodeVerdict,
  address: string,
  field = 'address'
) {
  if (quality === 'exact' && result)
    return { lat: result.lat, lng: result.lng, pinSource: result.precision };
  throw invalidField(
    field,
    result
      ? () =>
          t(
            '“{address}” was not found for certain. The nearest match is “{match}”. Correct the address, or send lat and lng with it.',
            { address, match: result.label }
          )
      : () =>
          t(
            '“{address}” was not found for certain. Correct the address, or send lat and lng with it.',
            { address }
          )
  );
}

/** `path` leads to the request within its body, such as "drop.". */
export async function withPin<Request extends Partial<TaskFields>>(
  db: Queryable,
  orgId: string,
  request: Request,
  path = ''
): Promise<Request> {
  const { address, lat, lng } = request;
  if (address === undefined || (lat ?? lng) !== undefined) return request;
  const filled = onlyRow(await fillFromClients({ tx: db, orgId }, [request]));
  if (filled.lat !== undefined) return request;
  const verdict = await geocodeOne(db, orgId, address);
  return { ...request, ...certainPin(verdict, address, `${path}address`) };
}
