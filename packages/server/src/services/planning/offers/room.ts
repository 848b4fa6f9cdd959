// Whether a van has room for a job's goods. Gap `i` is the way to waiting stop `i`, and the last gap the way home.
import {
  canReload,
  isTask,
  loadedAtDepot,
  loadsOf,
  totalLoad,
  type Load,
} from '@vanward/shared';
import { excess } from '@vanward/shared/schedule';
import type { DriverDay } from '../driverDays';
import { loadOfJob, type Job } from '../solving/goods';

/** The least by which the job would add to the van's overload. */
export interface Overloads {
  /** While its goods ride through that gap. */
  through(gap: number): number;
  /** For a job of one task in that gap, whose goods ride from its trip's start or to its end. */
  alone(gap: number): number;
  /** With a new reload just before it, and just after it. */
  afterReload(gap: number): number;
  beforeReload(gap: number): number;
}

const none = () => 0;
const NO_OVERLOADS: Overloads = {
  through: none,
  alone: none,
  afterReload: none,
  beforeReload: none,
};
const EMPTY: Load = { load: 0, weight: 0 };

export const canCarry = (
  { capacity, maxWeight }: DriverDay['driver'],
  job: Job
) =>
  job.every(
    ({ load, weight }) =>
      load <= (capacity ?? Infinity) && weight <= (maxWeight ?? Infinity)
  );

/** For each gap, the first of its trip. */
export function tripStartsOf({ waiting }: DriverDay) {
  const starts = [0];
  waiting.forEach((stop, gap) =>
    starts.push(isTask(stop) ? starts[gap]! : gap + 1)
  );
  return starts;
}

/** For each gap, what the rest of its trip takes from the depot. */
function stillToDeliver({ waiting, tasks }: DriverDay) {
  const loaded = new Set(loadedAtDepot(waiting.filter(isTask), tasks));
  const rest = [EMPTY];
  for (const stop of waiting.toReversed()) {
    const later = rest.at(-1)!;
    if (!isTask(stop)) rest.push(EMPTY);
    else rest.push(loaded.has(stop) ? totalLoad([later, stop]) : later);
  }
  return rest.reverse();
}

export function overloadsOf(day: DriverDay, job: Job): Overloads {
  const { driver, tasks } = day;
  const { id, pickupId, type } = job[0]!;
  const goods = loadOfJob(job);
  const capacity = goods.load > 0 ? (driver.capacity ?? Infinity) : Infinity;
  const maxWeight =
    goods.weight > 0 ? (driver.maxWeight ?? Infinity) : Infinity;
  const all = totalLoad([totalLoad(tasks), goods]);
  if (all.load <= capacity && all.weight <= maxWeight) return NO_OVERLOADS;
  // With its other half in the route, its goods are counted already.
  if (tasks.some(task => task.id === pickupId || task.pickupId === id))
    return NO_OVERLOADS;

  const { ahead, tripLoad, peakLoad } = loadsOf(day, tasks);
  const beside = ({ load, weight }: Load) =>
    excess(load + goods.load, Math.max(capacity, peakLoad.load)) +
    excess(weight + goods.weight, Math.max(maxWeight, peakLoad.weight));
  const tripStarts = tripStartsOf(day);
  const through = ahead.map(beside);
  const alone = [...through];
  if (type === 'pickup') {
    for (let gap = alone.length - 1; gap > 0; gap--)
      if (tripStarts[gap] !== gap)
        alone[gap - 1] = Math.max(alone[gap - 1]!, alone[gap]!);
  } else {
    alone[0] = Math.max(alone[0]!, beside(tripLoad));
    for (let gap = 1; gap < alone.length; gap++)
      if (tripStarts[gap] !== gap)
        alone[gap] = Math.max(alone[gap - 1]!, alone[gap]!);
  }

  const rest = canReload(driver) ? stillToDeliver(day) : [];
  return {
    through: gap => through[gap]!,
    alone: gap => alone[gap]!,
    afterReload: gap => beside(rest[gap]!),
    beforeReload(gap) {
      const setOut =
        tripStarts[gap] === 0 ? tripLoad : ahead[tripStarts[gap]!]!;
      const { load, weight } = type === 'pickup' ? ahead[gap]! : setOut;
      return beside({
        load: load - rest[gap]!.load,
        weight: weight - rest[gap]!.weight,
      });
    },
  };
}
