// What copying one driver's route makes, assigns and puts in order.
import {
  driverOn,
  isSameOrder,
  onDate,
  RELOAD,
  taskFieldsSchema,
  taskStep,
  typedDuration,
  type Member,
  type RouteCopy,
  type RouteStep,
  type TaskDraft,
  type TaskFields,
} from '@vanward/shared';
import { keepNamed } from '../outsiders';
import { showTask, type TaskRow } from '../rows/taskRows';
import { driverOf, stopsOf, type Job } from './jobs';
import { copyIdOf, type Days } from './readDays';

function availabilityOn(date: string, driver: Member): RouteCopy['driver'] {
  if (!driver.active || driver.role !== 'driver') return 'gone';
  return driverOn(driver, date).off ? 'off' : 'working';
}

function draftsOf(
  job: Job,
  driverId: string | null,
  { to, pickupCopies }: Days,
  timezone: string
) {
  const pickupIdOf = (stop: TaskRow) => {
    if (job.pickup) return stop === job.task ? copyIdOf(job.pickup, to) : null;
    const earlier = pickupCopies.get(stop.pickupId);
    return earlier && earlier.date < to ? earlier.id : null;
  };
  return stopsOf(job).map((stop): TaskDraft => {
    const redated = onDate(showTask(stop), to, timezone);
    return {
      ...(keepNamed(taskFieldsSchema, redated) as TaskFields),
      id: copyIdOf(stop, to),
      driverId,
      locked: stop.locked && !!driverId,
      pickupId: pickupIdOf(stop),
      durationMin: typedDuration(stop),
      // These two name the original order.
      reference: null,
      metadata: {},
    };
  });
}

/** The steps whose tasks `idOf` gives an id, and the reloads between them. */
function stepsAmong(
  steps: RouteStep[],
  idOf: (taskId: string) => string | undefined
) {
  const kept: RouteStep[] = [];
  let reloads = false;
  for (const step of steps) {
    if (step.kind === 'reload') reloads = kept.length > 0;
    const id = step.kind === 'task' && idOf(step.taskId);
    if (!id) continue;
    kept.push(...(reloads ? [RELOAD] : []), taskStep(id));
    reloads = false;
  }
  return kept;
}

/** A driver who was offline may have made a drop before its pickup. Left out, it is placed by the usual rule. */
function withoutEarlyDrops(steps: RouteStep[], jobs: Job[]) {
  const placeOf = ({ id }: TaskRow) =>
    steps.findIndex(step => step.kind === 'task' && step.taskId === id);
  const early = jobs
    .filter(({ task, pickup }) => pickup && placeOf(task) < placeOf(pickup))
    .map(({ task }) => placeOf(task));
  return steps.filter((_, place) => !early.includes(place));
}

/** The copied order, after any other work that the driver has that day. Null if the route is like that already. */
function orderOf(
  driver: Member,
  jobs: Job[],
  newIds: Map<string, string>,
  { routes, to }: Days
) {
  const own = routes.filter(route => route.driverId === driver.id);
  const present = own.find(route => route.date === to)?.steps ?? [];
  const original = own.find(route => route.date !== to)?.steps ?? [];
  const inCopy = new Set(newIds.values());
  const steps = [
    ...stepsAmong(present, id => (inCopy.has(id) ? undefined : id)),
    ...stepsAmong(withoutEarlyDrops(original, jobs), id => newIds.get(id)),
  ].filter(step => step.kind === 'task' || driver.startPlace);
  return inCopy.size === 0 || isSameOrder(steps, present) ? null : steps;
}

export function planRoute(
  driver: Member,
  jobs: Job[],
  days: Days,
  timezone: string
) {
  const { to, twins, wasCopied, clients } = days;
  const availability = availabilityOn(to, driver);
  const driverId = availability === 'working' ? driver.id : null;
  const mayJoin = (stop: TaskRow) =>
    !!driverId &&
    (stop.state === 'unassigned' ||
      (stop.state === 'assigned' && stop.driverId === driverId));

  const drafts: TaskDraft[] = [];
  const joining: Job[] = [];
  const newIds = new Map<string, string>();
  let skipped = 0;
  for (const job of jobs.filter(job => !wasCopied(job))) {
    const twin = twins.get(job);
    let stops: { id: string }[] = [];
    if (twin) {
      if (!stopsOf(twin).every(mayJoin)) continue;
      joining.push(twin);
      stops = stopsOf(twin);
    } else if (job.task.standingOrderId) skipped += stopsOf(job).length;
    else drafts.push(...(stops = draftsOf(job, driverId, days, timezone)));
    const [task, pickup] = stops.toReversed();
    if (task) newIds.set(job.task.id, task.id);
    if (pickup && job.pickup) newIds.set(job.pickup.id, pickup.id);
  }

  // A second copy only adds to the route, which someone may have rearranged since.
  const steps =
    driverId && !jobs.some(wasCopied)
      ? orderOf(driver, jobs, newIds, days)
      : null;
  const assigned = joining.filter(job => !driverOf(job)).flatMap(stopsOf);
  const placed = (steps ? joining.flatMap(stopsOf) : assigned).length;
  const summary: RouteCopy = {
    driverId: driver.id,
    driverName: driver.name,
    driver: availability,
    copied: drafts.length,
    placed,
    kept: jobs.flatMap(stopsOf).length - drafts.length - placed - skipped,
    skipped,
    atOtherAddress: drafts.filter(
      ({ clientId, address }) =>
        clientId && clients.get(clientId)?.address !== address
    ).length,
  };
  return { driverId: driver.id, summary, drafts, assigned, steps };
}
