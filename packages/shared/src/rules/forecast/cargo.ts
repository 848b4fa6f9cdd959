// What each stop puts into the van or takes out of it.
import type { Task } from '../../api/work/tasks';
import { tracksParcels } from '../door/parcels';
import { isTask, type RouteStop } from '../routeSteps';
import { loadsAlong, peakOf, type Amounts, type Cargo } from '../schedule';
import { isMissed } from '../taskStates';
import type { RouteProgress } from './situation';

export type Load = Pick<Task, 'load' | 'weight'>;

const amountsOf = ({ load, weight }: Load): Amounts => [load, weight];

/** A drop that was made before its pickup takes out what was never put in. */
const loadOf = ([load = 0, weight = 0]: Amounts): Load => ({
  load: Math.max(0, load),
  weight: Math.max(0, Math.round(weight * 1000) / 1000),
});

export const totalLoad = (tasks: readonly Load[]) =>
  loadOf([
    tasks.reduce((sum, task) => sum + task.load, 0),
    tasks.reduce((sum, task) => sum + task.weight, 0),
  ]);

/** Those of a trip's tasks that take something from the depot. */
export function loadedAtDepot(trip: readonly Task[], route: readonly Task[]) {
  const ids = new Set(route.map(task => task.id));
  return trip.filter(
    task =>
      (task.type === 'delivery' ||
        (task.type === 'service' &&
          (task.load + task.weight > 0 || tracksParcels(task)))) &&
      task.state !== 'cancelled' &&
      !ids.has(task.pickupId ?? '')
  );
}

/** A pair carries the larger of its two loads. A drop whose pickup is on another route is a delivery. */
function cargoOf(stops: readonly RouteStop[], tasks: readonly Task[]) {
  const linked = tasks.filter(task => task.pickupId);
  const byId = new Map(
    linked.length > 0 ? tasks.map(task => [task.id, task]) : []
  );
  const drops = new Map(
    linked.filter(task => !isMissed(task)).map(task => [task.pickupId, task])
  );
  const carried = (...pair: Task[]) => peakOf(pair.map(amountsOf));

  return stops.map((stop): Cargo => {
    if (!isTask(stop)) return { reload: true };
    const own = amountsOf(stop);
    if (stop.type === 'pickup') {
      const drop = drops.get(stop.id);
      if (isMissed(stop)) return {};
      return drop ? { paired: carried(stop, drop) } : { pickup: own };
    }
    const pickup = byId.get(stop.pickupId ?? '');
    // What could not be delivered rides back to the depot.
    if (!pickup) return { delivery: own, pickup: isMissed(stop) ? own : [] };
    if (isMissed(pickup) || isMissed(stop)) return {};
    return { paired: carried(pickup, stop).map(amount => -amount) };
  });
}

export function loadsOf(
  { begun, waiting }: RouteProgress,
  tasks: readonly Task[]
) {
  const loads = loadsAlong(cargoOf([...begun, ...waiting], tasks));
  const tripStart = begun.findLastIndex(stop => !isTask(stop)) + 1;
  return {
    /** As the present trip left the depot, or will. */
    tripLoad: loadOf(loads[tripStart]!),
    /** The most from then on. */
    peakLoad: loadOf(peakOf(loads.slice(tripStart))),
    /** Once every begun stop is over, and then after each waiting one. */
    ahead: loads.slice(begun.length).map(loadOf),
  };
}
