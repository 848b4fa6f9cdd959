// Node compiles hot code as it runs. A made-up problem does that first, so that every file meets the engine as a running server has it.
import { planFleet } from '../fleet/planFleet';
import { below, seededRandom } from '../search/random';
import { readVroomProblem } from './vroom';

const STOPS = 24;
const RUN_MS = 100;

export function warmUp() {
  const random = seededRandom(1);
  const places = Array.from({ length: STOPS + 1 }, () => below(random, 100));
  const durations = places.map(from => places.map(to => Math.abs(from - to)));
  const jobs = Array.from({ length: STOPS }, (_, id) => {
    const opens = below(random, 800);
    return { id, location_index: id + 1, time_windows: [[opens, opens + 200]] };
  });
  for (const length of [1, 3, 1]) {
    const vehicles = Array.from({ length }, (_, id) => ({
      id,
      start_index: 0,
      end_index: 0,
      time_window: [0, 1200],
    }));
    const { problem } = readVroomProblem({
      vehicles,
      jobs,
      matrices: { car: { durations } },
    });
    planFleet(problem, { milliseconds: RUN_MS });
  }
}
