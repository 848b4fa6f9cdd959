// Driving times along a route, also where the driver strays from the legs that were measured.
import type { Point } from '../api/fields';
import type { RouteLeg } from '../api/work/routes';
import { haversineM } from '../geo';

type Stop = Point & { id: string };

/** 25 km/h as the crow flies: town driving. */
const USUAL_MS_PER_M = 144;
/** Shorter legs say more about one-way streets than about speed. */
const MIN_SAMPLE_M = 1000;

/** Gives the milliseconds from any point to one of the stops. From nowhere known, it gives the stop's own leg. */
export function driveTimes(
  stops: readonly Stop[],
  legs: readonly Pick<RouteLeg, 'taskId' | 'durationS'>[],
  start: Point | null
) {
  const stopsById = new Map(stops.map(stop => [stop.id, stop]));
  const measured = new Map<string, { ms: number; crowM: number }>();
  let totalMs = 0;
  let totalM = 0;
  let previous = start;
  for (const { taskId, durationS } of legs) {
    const stop = stopsById.get(taskId) ?? null;
    if (previous && stop) {
      const leg = { ms: durationS * 1000, crowM: haversineM(previous, stop) };
      measured.set(taskId, leg);
      totalMs += leg.ms;
      totalM += leg.crowM;
    }
    previous = stop;
  }
  const msPerM = totalM >= MIN_SAMPLE_M ? totalMs / totalM : USUAL_MS_PER_M;

  return (from: Point | null, to: Stop) => {
    const { ms, crowM } = measured.get(to.id) ?? { ms: 0, crowM: 0 };
    const awayM = from ? haversineM(from, to) : crowM;
    return awayM < crowM ? (ms * awayM) / crowM : ms + (awayM - crowM) * msPerM;
  };
}
