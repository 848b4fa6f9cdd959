// Solves made-up problems as the server starts, so that the first Optimise and Plan day find their engines running and compiled.
import type { Problem } from '@vanward/planner';
import { emptyTable } from '@vanward/region';
import type { Point } from '@vanward/shared';
import type { ServerContext } from '../../context';
import { findCurrentArea } from '../region/areas';
import { estimateMissingTrips } from '../roads/estimates';
import { searchOrders } from './compareOrders';
import type { Solver } from './solving/Solver';

const SIDE = 5;
const STEP_DEGREES = 0.001;
const SERVICE_S = 300;
const ROUNDS = 3;
const INSERTIONS = 20;

/** Shaped like a real one, since Node discards compiled code that meets anything new. */
function oneRouteAmong(points: Point[]): Problem {
  const table = emptyTable(points.length);
  estimateMissingTrips(table, points, 'car');
  const allDay = { from: 0, to: Infinity };
  return {
    profiles: [{ durations: table.seconds, distances: table.metres }],
    stops: points.map((_, place) => ({
      place,
      service: SERVICE_S,
      windows: [allDay],
      delivery: [0, 0],
    })),
    vehicles: [{ start: 0, hours: allDay, capacity: [Infinity, Infinity] }],
  };
}

async function rehearseQuickQuestions(solver: Solver, problem: Problem) {
  const current = [...problem.stops.keys()].slice(1);
  for (let round = 0; round < ROUNDS; round++) {
    await searchOrders(solver, problem);
    await Promise.all(
      Array.from({ length: INSERTIONS }, () =>
        solver.ask('insert', { problem, current, stop: 0 })
      )
    );
  }
}

export async function warmUp(context: ServerContext) {
  const area = await findCurrentArea(context);
  const [west, south, east, north] = area?.bounds ?? [0, 0, 0, 0];
  const points = Array.from({ length: SIDE ** 2 }, (_, index) => ({
    lat: (south + north) / 2 + Math.floor(index / SIDE) * STEP_DEGREES,
    lng: (west + east) / 2 + (index % SIDE) * STEP_DEGREES,
  }));
  await Promise.all([
    area && context.roads.matrix(points, 'car'),
    area && context.roads.route(points, 'car'),
    rehearseQuickQuestions(context.solver, oneRouteAmong(points)),
  ]);
  // Last, so that it does not slow an Optimise that is asked for at once.
  await context.solver.warmUp();
}
