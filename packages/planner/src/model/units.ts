// The loads and capacities of a problem, one unit at a time.
import type { Problem, Vehicle } from '../types';

export interface Unit {
  /** Makes an overload of the mean job's load count as one, whatever the unit. */
  weight: number;
  /** The most in deliveries on a trip after a reload. */
  laterTripRoom: number;

  // By node.
  /** Loaded where its trip begins. */
  delivery: Float64Array;
  /** Unloaded where its trip ends. */
  pickup: Float64Array;
  /** The change in what stays aboard through reloads: pairs, and deliveries already in a van. */
  carried: Float64Array;
  /** All that its job puts in the van. A drop has none. */
  amount: Float64Array;

  // By route.
  capacity: Float64Array;
  collected: Float64Array;
  /** The most in deliveries that may join the first trip. */
  firstTripRoom: Float64Array;
  /** Amounts that add up to no more than this fit in any order. */
  sureRoom: Float64Array;
}

/** A van that has left takes new deliveries only after a reload, or else while its trip's all fit. */
export function firstTripRoom(
  { underWay, reload, capacity }: Vehicle,
  unit: number
) {
  if (!underWay) return Infinity;
  if (reload) return 0;
  return Math.max(
    0,
    (capacity?.[unit] ?? Infinity) - (underWay.loaded?.[unit] ?? 0)
  );
}

function readUnit(
  { stops }: Problem,
  vehicles: Vehicle[],
  nodeCount: number,
  index: number
): Unit {
  const byRoute = (read: (vehicle: Vehicle) => number) =>
    Float64Array.from(vehicles, read);
  const capacity = byRoute(vehicle => vehicle.capacity?.[index] ?? Infinity);
  const collected = byRoute(
    ({ underWay }) => underWay?.collected?.[index] ?? 0
  );
  const room = byRoute(vehicle => firstTripRoom(vehicle, index));
  const delivery = new Float64Array(nodeCount);
  const pickup = new Float64Array(nodeCount);
  const carried = new Float64Array(nodeCount);
  const amount = new Float64Array(nodeCount);
  let total = 0;
  let loadedJobs = 0;

  stops.forEach((stop, node) => {
    const off = stop.delivery?.[index] ?? 0;
    const on = stop.pickup?.[index] ?? 0;
    if (stop.aboard === undefined) delivery[node] = off;
    else carried[node]! -= off;
    if (stop.drop === undefined) pickup[node] = on;
    else [carried[node], carried[stop.drop]] = [on, -on];
    amount[node] = off + on;
    total += off + on;
    if (off + on > 0) loadedJobs++;
  });
  return {
    laterTripRoom: Infinity,
    weight: total > 0 ? loadedJobs / total : 0,
    delivery,
    pickup,
    carried,
    amount,
    capacity,
    collected,
    firstTripRoom: room,
    sureRoom: room.map((most, route) =>
      Math.min(most, capacity[route]! - collected[route]!)
    ),
  };
}

/** Stops that must come before any reload are a load that no later trip has room for. */
function thisTripUnit(
  problem: Problem,
  vehicles: Vehicle[],
  nodeCount: number
): Unit {
  const stops = problem.stops.map(({ place, service, thisTrip }) => ({
    place,
    service,
    delivery: [thisTrip ? 1 : 0],
  }));
  const unlimited = vehicles.map(({ hours }) => ({ hours }));
  return Object.assign(
    readUnit({ ...problem, stops }, unlimited, nodeCount, 0),
    {
      laterTripRoom: 0,
      sureRoom: Float64Array.from(vehicles, ({ reload }) =>
        reload ? 0 : Infinity
      ),
    }
  );
}

/** The units that some stop has a load in, and some vehicle a limit. */
export function readUnits(
  problem: Problem,
  vehicles: Vehicle[],
  nodeCount: number
) {
  const length = problem.stops.reduce(
    (most, { delivery = [], pickup = [] }) =>
      Math.max(most, delivery.length, pickup.length),
    0
  );
  const units = Array.from({ length }, (_, index) =>
    readUnit(problem, vehicles, nodeCount, index)
  );
  return [...units, thisTripUnit(problem, vehicles, nodeCount)].filter(
    ({ weight, sureRoom }) =>
      weight > 0 && sureRoom.some(room => room < Infinity)
  );
}
