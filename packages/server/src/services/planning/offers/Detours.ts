// The drives that it takes to put a few tasks anywhere in a route: the route's own legs, and the ways to and from those tasks.
import type { RoadPoint, Trip } from '@vanward/region';
import {
  canReload,
  dateIn,
  isTask,
  type Moment,
  type Point,
  type Task,
} from '@vanward/shared';
import { mapInSlices } from '../../../slices';
import { sumOf } from '../../learning/estimate';
import type { MeasuredTrips, Roads } from '../../roads/types';
import { lastFixOf, type DriverDay } from '../driverDays';
import { atPace, figuresOf, pathOf } from '../measuring/measureDay';

/** The place of a start or end that the driver does not have. */
const NOWHERE = -1;

/** While the first routes are worked on, the roads' thread measures the next. */
const TRIPS_AT_ONCE = 1500;

function hubAt(hubs: Point[], { lat, lng }: Point) {
  for (let hub = 0; hub < hubs.length; hub++)
    if (hubs[hub]!.lat === lat && hubs[hub]!.lng === lng) return hub;
  return undefined;
}

/**
 * Numbers a route's places. The hubs come first: the added tasks, and the depot if there may be
 * reloads. They can stand anywhere in the route, while the other places keep their order.
 */
function placesAlong(hubs: Point[], points: readonly (Point | null)[]) {
  let next = hubs.length;
  return points.map(point =>
    point ? (hubAt(hubs, point) ?? next++) : NOWHERE
  );
}

function layOut(day: DriverDay, added: Task[], today: string) {
  const { driver, begun, waiting } = day;
  const { startPlace, endPlace } = driver;
  const stops = begun.concat(waiting);
  const hubs: RoadPoint[] =
    startPlace && (canReload(driver) || !stops.every(isTask))
      ? [...added, startPlace]
      : added;
  const path = [
    startPlace,
    ...stops.map(stop => (isTask(stop) ? stop : startPlace)),
    endPlace,
  ];
  const places = placesAlong(hubs, path);
  const points = hubs.concat(
    path.filter((_, index) => places[index]! >= hubs.length) as Point[]
  );
  const last = points.length - 1;
  // Where each place's own leg leads. A hub needs none, and the last place has none.
  const onward = points.map((_, place) =>
    place < hubs.length ? place : Math.min(place + 1, last)
  );
  const ahead = places.slice(begun.length);
  const fix = driver.onShift && day.date <= today && lastFixOf(driver);
  if (fix) {
    points.push(fix);
    onward.push(ahead.slice(1).find(place => place >= hubs.length) ?? 0);
  }
  return { day, hubs, points, onward, ahead };
}
type Layout = ReturnType<typeof layOut>;

/** Each place has a trip to each hub, then one from each hub, then its leg onward. */
const tripsPerPlace = ({ hubs }: Layout) => 2 * hubs.length + 1;
const tripCount = (layout: Layout) =>
  layout.points.length * tripsPerPlace(layout);

function listTrips(layouts: Layout[], added: Task[]) {
  const points: RoadPoint[] = [...added];
  const hubs = [...added.keys()];
  const ends = new Int32Array(2 * sumOf(layouts, tripCount));
  let filled = 0;
  function want(from: number, to: number) {
    ends[filled++] = from;
    ends[filled++] = to;
  }
  for (const layout of layouts) {
    const hubCount = layout.hubs.length;
    const numbers = layout.points.map((point, place) =>
      place < added.length ? place : points.push(point) - 1
    );
    hubs.push(...numbers.slice(added.length, hubCount));
    numbers.forEach((point, place) => {
      for (let hub = 0; hub < hubCount; hub++) want(point, numbers[hub]!);
      for (let hub = 0; hub < hubCount; hub++) want(numbers[hub]!, point);
      want(point, numbers[layout.onward[place]!]!);
    });
  }
  return { points, wanted: { ends, hubs } };
}

export class Detours {
  readonly day: DriverDay;
  /** The places of the last begun stop or else the start, of each waiting stop, and of the end. */
  readonly ahead: number[];
  /** The place of the last fix, for a driver who is on shift. */
  readonly fix: number;
  readonly estimated: boolean;
  private readonly hubs: Point[];
  private readonly stride: number;

  constructor(
    layout: Layout,
    private readonly trips: MeasuredTrips,
    private readonly firstTrip: number
  ) {
    this.day = layout.day;
    this.ahead = layout.ahead;
    this.fix = layout.points.length - 1;
    this.estimated = trips.estimated;
    this.hubs = layout.hubs;
    this.stride = tripsPerPlace(layout);
  }

  /** Of an added task, or of the depot of a driver who reloads. */
  placeOf(hub: Point) {
    return hubAt(this.hubs, hub)!;
  }

  /** In seconds, at that day's pace. Unless one of the places is a hub, they must follow one another. */
  drive(from: number, to: number) {
    if (from === NOWHERE || to === NOWHERE) return 0;
    return atPace(this.trips.seconds[this.tripOf(from, to)]!, this.day.pace);
  }

  /** The figures that the route will have with these waiting stops, once it is measured. */
  measure(waiting: DriverDay['waiting']) {
    const { trips, estimated } = this;
    const path = pathOf({ ...this.day, waiting });
    const places = placesAlong(this.hubs, path.points);
    const legs: Trip[] = [];
    let distanceM = 0;
    for (let index = 1; index < places.length; index++) {
      const trip = this.tripOf(places[index - 1]!, places[index]!);
      legs.push({
        distanceM: trips.metres[trip]!,
        durationS: trips.seconds[trip]!,
      });
      distanceM += trips.metres[trip]!;
    }
    return figuresOf(path, {
      legs,
      distanceM,
      polyline: '',
      offRoad: [],
      estimated,
    });
  }

  private tripOf(from: number, to: number) {
    const { firstTrip, stride } = this;
    const hubCount = this.hubs.length;
    if (to < hubCount) return firstTrip + from * stride + to;
    if (from < hubCount) return firstTrip + to * stride + hubCount + from;
    return firstTrip + from * stride + 2 * hubCount;
  }
}

/** Each batch has one kind of vehicle. */
function inBatches(layouts: Layout[]) {
  const batches: Layout[][] = [];
  for (const layout of layouts) {
    const { vehicle } = layout.day.driver;
    const batch = batches.findLast(
      ([first]) => first!.day.driver.vehicle === vehicle
    );
    if (batch && sumOf(batch, tripCount) < TRIPS_AT_ONCE) batch.push(layout);
    else batches.push([layout]);
  }
  return batches;
}

/** Does the work for each day as its detours are measured, and gives the results in the days' order. */
export async function withDetours<Result>(
  roads: Roads,
  { days, added, moment }: { days: DriverDay[]; added: Task[]; moment: Moment },
  work: (detours: Detours) => Result
) {
  const today = dateIn(moment.nowMs, moment.timezone);
  const results = new Map<DriverDay, Result>();
  async function measure(batch: Layout[]) {
    const { points, wanted } = listTrips(batch, added);
    const trips = await roads.trips(
      points,
      batch[0]!.day.driver.vehicle,
      wanted
    );
    let first = 0;
    await mapInSlices(batch, layout => {
      results.set(layout.day, work(new Detours(layout, trips, first)));
      first += tripCount(layout);
    });
  }
  const layouts = days.map(day => layOut(day, added, today));
  await Promise.all(inBatches(layouts).map(measure));
  return days.map(day => results.get(day)!);
}
