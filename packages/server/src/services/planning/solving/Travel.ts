// The drives between every two places of some drivers and tasks, for each kind of vehicle.
import type { Profile } from '@vanward/planner';
import type { RoadPoint, TableOptions, Trip } from '@vanward/region';
import type { Moment, Task } from '@vanward/shared';
import { memoize } from '../../../memoize';
import { straightTrip } from '../../roads/estimates';
import type { Roads, TravelMatrix } from '../../roads/types';
import type { DayStart, DriverDay } from '../driverDays';
import { assess, atPace, figuresOf, pathOf } from '../measuring/measureDay';

type Spot = RoadPoint & { id?: string };

/** Tasks at one door, and drivers at one depot, share a place. */
const placeKey = memoize(
  ({ lat, lng, underWay }: RoadPoint) => `${lat} ${lng} ${!!underWay}`
);

const profileKey = ({ driver, pace }: DriverDay) => `${driver.vehicle} ${pace}`;

/** By the map's own time. The matrices leave out stops that are behind the driver, whose legs are stored. */
function tripBehind({ driver, route }: DriverDay, from: Spot, to: Spot): Trip {
  const stored = route?.legs.find(leg => leg.taskId === to.id);
  return route && stored
    ? { ...stored, durationS: stored.durationS / route.pace }
    : straightTrip(from, to, driver.vehicle);
}

export class Travel {
  /** One for each kind of vehicle and pace, with the places that are off its roads. */
  readonly profiles: (Profile & Pick<TravelMatrix, 'offRoad'>)[] = [];
  private readonly profileIndexes = new Map<string, number>();

  constructor(
    private readonly places: Map<string, number>,
    private readonly matrices: Map<string, TravelMatrix>,
    days: DriverDay[]
  ) {
    for (const day of days) {
      if (this.profileIndexes.has(profileKey(day))) continue;
      const { pace, driver } = day;
      const { seconds, metres, offRoad } = matrices.get(driver.vehicle)!;
      const durations =
        pace === 1 ? seconds : seconds.map(usual => atPace(usual, pace));
      this.profileIndexes.set(profileKey(day), this.profiles.length);
      this.profiles.push({ durations, distances: metres, offRoad });
    }
  }

  get estimated() {
    return [...this.matrices.values()].some(matrix => matrix.estimated);
  }

  placeOf(point: RoadPoint) {
    return this.places.get(placeKey(point))!;
  }

  profileOf(day: DriverDay) {
    return this.profileIndexes.get(profileKey(day))!;
  }

  /** How the day would go, as the board will tell it once the route is measured. It asks nothing more of the roads. */
  assess(day: DriverDay, moment: Moment) {
    return assess(day, this.measure(day), moment);
  }

  measure(day: DriverDay) {
    const path = pathOf(day);
    const { points } = path;
    const { size, seconds, metres } = this.matrices.get(day.driver.vehicle)!;
    const places = points.map(point => this.places.get(placeKey(point)));
    const legs = places.slice(1).map((column, index): Trip => {
      const row = places[index];
      if (row === undefined || column === undefined)
        return tripBehind(day, points[index]!, points[index + 1]!);
      const cell = row * size + column;
      return { distanceM: metres[cell]!, durationS: seconds[cell]! };
    });
    return figuresOf(path, {
      legs,
      distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
      polyline: '',
      offRoad: [],
      estimated: this.estimated,
    });
  }
}

/** Where a driver may be, apart from their waiting stops. */
export const placesOf = ({ place, day: { driver, begun } }: DayStart) =>
  [place, begun.at(-1), driver.startPlace, driver.endPlace].flatMap<RoadPoint>(
    point => (point && 'lat' in point ? point : [])
  );

export async function measureTravel(
  roads: Roads,
  { starts, tasks }: { starts: DayStart[]; tasks: Task[] },
  { onProgress, ...options }: TableOptions = {}
) {
  const places = new Map<string, number>();
  const points: RoadPoint[] = [];
  for (const point of [...tasks, ...starts.flatMap(placesOf)]) {
    const key = placeKey(point);
    if (!places.has(key)) places.set(key, points.push(point) - 1);
  }
  const days = starts.map(start => start.day);
  const kinds = [...new Set(days.map(day => day.driver.vehicle))];
  const matrices = new Map<string, TravelMatrix>();
  for (const [done, kind] of kinds.entries()) {
    const matrix = await roads.matrix(points, kind, {
      ...options,
      onProgress: share => onProgress?.((done + share) / kinds.length),
    });
    matrices.set(kind, matrix);
  }
  return new Travel(places, matrices, days);
}
