// The trips that decide where one more stop goes best: along each path, and between the stop and every point.
import { emptyTable, type Trip } from '@vanward/region';
import type { Point, Vehicle } from '@vanward/shared';
import pLimit from 'p-limit';
import { straightTrip } from './estimates';
import type { Coverage } from './measure';
import type { MatrixSource } from './types';

const PATHS_AT_ONCE = 2;

export async function measureDetours(
  { network }: Coverage,
  stop: Point,
  paths: Point[][],
  vehicle: Vehicle
): Promise<MatrixSource> {
  const points = [stop, ...paths.flat()];
  const [spokes = [], legs] = await Promise.all([
    network?.spokes(stop, points, vehicle),
    pLimit(PATHS_AT_ONCE).map(paths, path => network?.legs(path, vehicle)),
  ]);

  const tripsFrom = new Map(points.map(from => [from, new Map<Point, Trip>()]));
  const note = (from: Point, to: Point, trip?: Trip) =>
    tripsFrom.get(from)!.set(to, trip ?? straightTrip(from, to, vehicle));
  points.forEach((point, index) => {
    note(stop, point, spokes[index]?.out);
    note(point, stop, spokes[index]?.back);
  });
  paths.forEach((path, index) =>
    path.slice(1).forEach((to, leg) => note(path[leg]!, to, legs[index]?.[leg]))
  );

  const joined = spokes.filter(spoke => spoke?.out && spoke.back);
  const estimated = joined.length * 2 <= points.length;
  return {
    async matrix(chosen) {
      const table = emptyTable(chosen.length);
      let cell = 0;
      for (const from of chosen) {
        const trips = tripsFrom.get(from)!;
        for (const to of chosen) {
          table.seconds[cell] = trips.get(to)?.durationS ?? 0;
          table.metres[cell++] = trips.get(to)?.distanceM ?? 0;
        }
      }
      return { ...table, estimated, offRoad: [] };
    },
  };
}
