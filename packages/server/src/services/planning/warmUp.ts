// Solves made-up problems as the server starts, so that the first Optimise and Plan day find their engines running and compiled.
import { emptyTable } from '@vanward/region';
import type { ServerContext } from '../../context';
import { findCurrentArea } from '../region/areas';
import { estimateMissingTrips } from '../roads/estimates';
import { searchOrders } from './compareOrders';

const SIDE = 5;
const STEP_DEGREES = 0.001;

export async function warmUp(context: ServerContext) {
  const area = await findCurrentArea(context);
  const [west, south, east, north] = area?.bounds ?? [0, 0, 0, 0];
  const points = Array.from({ length: SIDE ** 2 }, (_, index) => ({
    lat: (south + north) / 2 + Math.floor(index / SIDE) * STEP_DEGREES,
    lng: (west + east) / 2 + (index % SIDE) * STEP_DEGREES,
  }));
  const table = emptyTable(points.length);
  estimateMissingTrips(table, points, 'car');
  await Promise.all([
    area && context.roads.matrix(points, 'car'),
    searchOrders(context.solver, {
      profiles: [{ durations: table.seconds, distances: table.metres }],
      stops: points.map((_, place) => ({ place, service: 0 })),
      vehicles: [{ hours: { from: 0, to: Infinity } }],
    }),
  ]);
  // Last, so that it does not slow an Optimise that is asked for at once.
  await context.solver.warmUp();
}
