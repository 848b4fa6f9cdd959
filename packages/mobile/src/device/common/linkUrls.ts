// The addresses that open a device's own maps and phone apps.
import type { MapPoint } from '../types';

/** Apple's systems have no handler for `geo:`. */
export function directionsUrl({ lat, lng }: MapPoint, apple: boolean) {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return apple ? `maps://?daddr=${place}&dirflg=d` : `geo:0,0?q=${place}`;
}

/** Dials a number as people write it: "+44 (0)20 7946 0000 ext. 12". */
export function telephoneUrl(phone: string) {
  const dialled = phone
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    .replace(/(ext\w*\.?|x)\s*(?=\d)/i, ',')
    .replace(/[^\d+,]/g, '');
  return `tel:${dialled}`;
}
