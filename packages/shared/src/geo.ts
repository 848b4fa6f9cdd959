// Distance over the Earth's surface.
import type { Point } from './api/fields';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;

export function haversineM(from: Point, to: Point) {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const narrowing = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  const halfChord = Math.sqrt(northward ** 2 + narrowing * eastward ** 2);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord));
}
