// The address that opens a device's own maps app.
import type { MapPoint } from '../types';

/** Apple's systems have no handler for `geo:`. */
export function directionsUrl({ lat, lng }: MapPoint, apple: boolean) {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return apple ? `maps://?daddr=${place}&dirflg=d` : `geo:0,0?q=${place}`;
}
