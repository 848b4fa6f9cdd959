// The address to suggest for a pin that was placed by hand.
import { least } from '../lists';
import {
  boxText,
  cornersAround,
  decodeLine,
  metresBetween,
  nearestOnLines,
} from '../plane';
import type { Entry, FoundAddress, House, LatLng } from '../types';
import { labelOf, onlyPostcode } from './labels';

const MAX_DISTANCE_M = 300;
/** A pin on the road still means the house that stands back from it. */
const SETBACK_M = 50;

export interface NearbyStreet {
  entry: Entry;
  lines: string[];
  /** Its house nearest to the pin. */
  house: House | null;
}

/** Where the streets to offer `nearestAddress` lie. */
export const boxAroundPin = (pin: LatLng) =>
  boxText(cornersAround(pin, MAX_DISTANCE_M));

export function nearestAddress(
  pin: LatLng,
  streets: NearbyStreet[]
): FoundAddress | undefined {
  const options = streets.flatMap(({ entry, lines, house }) => {
    const onRoad = nearestOnLines(pin, lines.map(decodeLine));
    return [
      ...(house ? [{ entry, house, point: house }] : []),
      ...(onRoad ? [{ entry, house: null, point: onRoad }] : []),
    ];
  });
  const inReach = options.filter(
    ({ point }) => metresBetween(pin, point) <= MAX_DISTANCE_M
  );
  const best = least(
    inReach,
    ({ house, point }) => metresBetween(pin, point) - (house ? SETBACK_M : 0)
  );
  if (!best) return undefined;
  const { entry, house, point } = best;
  return {
    label: labelOf(entry, {
      number: house?.number,
      postcode: house?.postcode ?? onlyPostcode(entry),
    }),
    lat: point.lat,
    lng: point.lng,
    precision: house ? 'house' : 'street',
  };
}
