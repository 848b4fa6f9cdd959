// Straight-line stand-ins for trips that no road is known for.
import {
  lineThrough,
  NO_ROAD,
  type RoadLeg,
  type TravelTable,
  type Trip,
} from '@vanward/region';
import { haversineM, type Point, type Vehicle } from '@vanward/shared';

/** Progress as the crow flies, in metres a second: in town, then on the open road. */
const SPEEDS: Record<Vehicle, { town: number; open: number }> = {
  car: { town: 7, open: 16 },
  truck: { town: 6, open: 14 },
  bicycle: { town: 3.5, open: 4 },
};
const TOWN_STRETCH_M = 8000;

export function straightTrip(from: Point, to: Point, vehicle: Vehicle): Trip {
  const { town, open } = SPEEDS[vehicle];
  const distanceM = Math.round(haversineM(from, to));
  const inTown = Math.min(distanceM, TOWN_STRETCH_M);
  return {
    distanceM,
    durationS: Math.round(inTown / town + (distanceM - inTown) / open),
  };
}

export const straightLeg = (
  from: Point,
  to: Point,
  vehicle: Vehicle
): RoadLeg => ({
  ...straightTrip(from, to, vehicle),
  line: lineThrough([from, to].map(({ lat, lng }) => [lat, lng])),
});

export function estimateMissingTrips(
  { size, seconds, metres }: TravelTable,
  points: readonly Point[],
  vehicle: Vehicle
): void {
  for (
    let cell = seconds.indexOf(NO_ROAD);
    cell >= 0;
    cell = seconds.indexOf(NO_ROAD, cell + 1)
  ) {
    const trip = straightTrip(
      points[Math.floor(cell / size)]!,
      points[cell % size]!,
      vehicle
    );
    metres[cell] = trip.distanceM;
    seconds[cell] = trip.durationS;
  }
}
