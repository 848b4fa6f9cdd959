// Straight-line stand-ins for trips that no road is known for.
import { NO_ROAD, type RoadLeg, type TravelTable } from '@vanward/region';
import { haversineM, type Point, type Vehicle } from '@vanward/shared';

/** Progress as the crow flies, in metres a second: in town, then on the open road. */
const SPEEDS: Record<Vehicle, { town: number; open: number }> = {
  car: { town: 7, open: 16 },
  truck: { town: 6, open: 14 },
  bicycle: { town: 3.5, open: 4 },
};
const TOWN_STRETCH_M = 8000;

function secondsFor(metres: number, vehicle: Vehicle) {
  const { town, open } = SPEEDS[vehicle];
  const inTown = Math.min(metres, TOWN_STRETCH_M);
  return Math.round(inTown / town + (metres - inTown) / open);
}

export function straightLeg(from: Point, to: Point, vehicle: Vehicle): RoadLeg {
  const distanceM = Math.round(haversineM(from, to));
  return {
    distanceM,
    durationS: secondsFor(distanceM, vehicle),
    path: [from, to].map(({ lat, lng }) => [lat, lng]),
  };
}

export function estimateMissingTrips(
  { size, seconds, metres }: TravelTable,
  points: readonly Point[],
  vehicle: Vehicle
): void {
  for (let cell = 0; cell < seconds.length; cell++) {
    if (seconds[cell] !== NO_ROAD) continue;
    const distanceM = Math.round(
      haversineM(points[Math.floor(cell / size)]!, points[cell % size]!)
    );
    metres[cell] = distanceM;
    seconds[cell] = secondsFor(distanceM, vehicle);
  }
}
