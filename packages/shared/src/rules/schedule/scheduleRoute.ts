// A route's times together with its loads.
import { loadsAlong, peakOf } from './loads';
import { timeRoute } from './timeRoute';
import type { Itinerary, Schedule } from './types';

export function scheduleRoute(itinerary: Itinerary): Schedule {
  const timing = timeRoute(itinerary);
  const loads = loadsAlong(itinerary.stops, itinerary.aboard);
  return {
    ...timing,
    startLoad: loads[0]!,
    peakLoad: peakOf(loads),
    steps: timing.steps.map(step => {
      const movesGoods = step.kind === 'stop' || step.kind === 'reload';
      return { ...step, load: loads[step.index + Number(movesGoods)]! };
    }),
  };
}
