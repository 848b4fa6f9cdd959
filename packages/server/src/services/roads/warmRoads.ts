// Starts the road engines with a small matrix, so that the first Optimise does not wait for them.
import type { ServerParts } from '../../context';
import { findCurrentArea } from '../region/areas';

const SIDE = 5;
const STEP_DEGREES = 0.001;

export async function warmRoads(parts: ServerParts) {
  const area = await findCurrentArea(parts);
  if (!area) return;
  const [west, south, east, north] = area.bounds;
  const points = Array.from({ length: SIDE ** 2 }, (_, index) => ({
    lat: (south + north) / 2 + Math.floor(index / SIDE) * STEP_DEGREES,
    lng: (west + east) / 2 + (index % SIDE) * STEP_DEGREES,
  }));
  await parts.roads.matrix(points, 'car');
}
