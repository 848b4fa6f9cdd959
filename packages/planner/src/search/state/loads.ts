// What each van has aboard along its route, from which a change of load is judged in constant time.
//
// A route's overload is the sum, over its trips and the units, of the peak's excess over the capacity.
import type { Model } from '../../model/model';
import { excess } from '../../model/problem';
import type { Unit } from '../../model/units';
import { later as most } from './timetable';

/** For each leg, named by the node that it leaves, a part of its trip seen as a trip of its own. */
class LoadSegments {
  readonly delivery: Float64Array;
  readonly pickup: Float64Array;
  readonly peak: Float64Array;

  constructor(nodeCount: number) {
    this.delivery = new Float64Array(nodeCount);
    this.pickup = new Float64Array(nodeCount);
    this.peak = new Float64Array(nodeCount);
  }
}

export class UnitLoads {
  /** By route: the sum of its jobs' amounts. */
  readonly total: Float64Array;
  /** By leg: what stays aboard through a reload. */
  readonly carried: Float64Array;
  /** The trip up to and with each leg, and from that leg on. */
  readonly before: LoadSegments;
  readonly after: LoadSegments;

  constructor(
    readonly unit: Unit,
    { nodeCount, vans }: Model
  ) {
    this.total = new Float64Array(vans.length);
    this.carried = new Float64Array(nodeCount);
    this.before = new LoadSegments(nodeCount);
    this.after = new LoadSegments(nodeCount);
  }
}

/** The totals are always right. A route's segments are worked out only when they are needed. */
export class Loads {
  readonly units: UnitLoads[];
  /** By leg. */
  readonly isInFirstTrip: Uint8Array;
  /** By route: whether it has changed since its segments were worked out. */
  readonly isStale: Uint8Array;

  constructor(
    readonly model: Model,
    readonly next: Int32Array,
    readonly previous: Int32Array
  ) {
    this.units = model.units.map(unit => new UnitLoads(unit, model));
    this.isInFirstTrip = new Uint8Array(model.nodeCount);
    this.isStale = new Uint8Array(model.vans.length).fill(1);
  }
}

/** The overload, in one unit, of a trip with this peak and these deliveries. */
export function tripOverload(
  unit: Unit,
  route: number,
  isFirst: number,
  peak: number,
  delivery: number
) {
  const room = isFirst ? unit.firstTripRoom[route]! : unit.laterTripRoom;
  return (
    unit.weight * (excess(peak, unit.capacity[route]!) + excess(delivery, room))
  );
}

function sumBackwards(
  { model, previous }: Loads,
  { unit, carried, after }: UnitLoads,
  route: number
) {
  const { head, tail } = model.vans[route]!;
  let aboard = 0;
  let delivery = 0;
  let pickup = 0;
  let peak = 0;
  let overload = 0;
  for (let node = previous[tail]!; ; node = previous[node]!) {
    carried[node] = aboard;
    after.delivery[node] = delivery;
    after.pickup[node] = pickup;
    after.peak[node] = peak;
    if (node === head) {
      return (
        overload +
        tripOverload(unit, route, 1, peak + unit.collected[route]!, delivery)
      );
    }
    if (node < model.stopCount) {
      aboard -= unit.carried[node]!;
      delivery += unit.delivery[node]!;
      pickup += unit.pickup[node]!;
      peak = most(aboard + delivery, peak + unit.pickup[node]!);
    } else {
      overload += tripOverload(unit, route, 0, peak, delivery);
      delivery = pickup = 0;
      peak = aboard;
    }
  }
}

function sumForwards(
  { model, next, isInFirstTrip }: Loads,
  { unit, carried, before }: UnitLoads,
  route: number
) {
  const { head, tail } = model.vans[route]!;
  let isFirst = 1;
  let delivery = 0;
  let pickup = 0;
  let peak = 0;
  for (let node = head; node !== tail; node = next[node]!) {
    if (node < model.stopCount) {
      delivery += unit.delivery[node]!;
      pickup += unit.pickup[node]!;
      peak = most(peak + unit.delivery[node]!, carried[node]! + pickup);
    } else {
      isFirst = node === head ? 1 : 0;
      delivery = 0;
      pickup = isFirst ? unit.collected[route]! : 0;
      peak = carried[node]! + pickup;
    }
    isInFirstTrip[node] = isFirst;
    before.delivery[node] = delivery;
    before.pickup[node] = pickup;
    before.peak[node] = peak;
  }
}

/** Works out the route's segments, and gives its overload. */
function sumSegments(loads: Loads, route: number) {
  let overload = 0;
  for (let i = 0; i < loads.units.length; i++) {
    overload += sumBackwards(loads, loads.units[i]!, route);
    sumForwards(loads, loads.units[i]!, route);
  }
  loads.isStale[route] = 0;
  return overload;
}

export function refreshSegments(loads: Loads, route: number) {
  if (loads.isStale[route]) sumSegments(loads, route);
}

/** The overload of a route that has just changed. */
export function measureOverload(loads: Loads, route: number) {
  loads.isStale[route] = 1;
  let overload = 0;
  for (let i = 0; i < loads.units.length; i++) {
    const { unit, total } = loads.units[i]!;
    overload += unit.weight * excess(total[route]!, unit.sureRoom[route]!);
  }
  return overload === 0 || loads.model.isLoadOneSum
    ? overload
    : sumSegments(loads, route);
}
