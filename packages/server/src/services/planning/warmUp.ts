// Solves made-up problems as the server starts, so that the first Optimise and Plan day find their engines running and compiled.
import type { ServerContext } from '../../context';
import { findCurrentArea } from '../region/areas';

const SIDE = 5;
const STEP_DEGREES = 0.001;

async function warmUpRoads(context: ServerContext) {
  const area = await findCurrentArea(context);
  if (!area) return;
  const [west, south, east, north] = area.bounds;
  const points = Array.from({ length: SIDE ** 2 }, (_, index) => ({
    lat: (south + north) / 2 + Math.floor(index / SIDE) * STEP_DEGREES,
    lng: (west + east) / 2 + (index % SIDE) * STEP_DEGREES,
  }));
  await context.roads.matrix(points, 'car');
  await context.roads.route(points, 'car');
}

export const warmUp = (context: ServerContext) =>
  Promise.all([warmUpRoads(context), context.solver.warmUp()]);
