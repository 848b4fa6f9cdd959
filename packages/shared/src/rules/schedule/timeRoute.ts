// The times of a route that is driven in a given order.
import type { Interval, Itinerary, ItineraryStop, Timing } from './types';

/** Sums of fractions may overshoot a limit by this much and still meet it. */
const TOLERANCE = 1e-6;
const NO_BREAK = -1;

export const excess = (value: number, limit = Infinity) =>
  value > limit + TOLERANCE ? value - limit : 0;

/** In the first window that has not closed, or at once if all have. */
export function serviceStart(arrival: number, windows?: readonly Interval[]) {
  const open =
    windows?.find(window => !excess(arrival, window.to)) ?? windows?.at(-1);
  return open ? Math.max(arrival, open.from) : arrival;
}

export const latenessAt = (start: number, windows?: readonly Interval[]) =>
  excess(start, windows?.at(-1)?.to);

export function releaseOfTrip(stops: readonly ItineraryStop[], first: number) {
  let release = -Infinity;
  for (let index = first; stops[index] && !stops[index]!.reload; index++)
    release = Math.max(release, stops[index]!.release ?? -Infinity);
  return release;
}

/** A reload ends no sooner than the goods of its trip are released. */
function startAt({ stops }: Itinerary, index: number, ready: number) {
  const stop = stops[index];
  return stop?.reload
    ? Math.max(ready, releaseOfTrip(stops, index + 1) - stop.service)
    : serviceStart(ready, stop?.windows);
}

/** Leaves at `earliest`, or later to spare a wait at the first stop. The break lies on the way to stop `breakBefore`. */
function driveRoute(
  itinerary: Itinerary,
  earliest: number,
  breakBefore: number
): Timing {
  const { stops, drives, hours, maxDuration, departedAt } = itinerary;
  const timing: Timing = {
    steps: [],
    departure: earliest,
    end: earliest,
    driving: 0,
    waiting: 0,
    lateness: 0,
    lateStops: 0,
    overtime: 0,
    excessDuration: 0,
  };
  if (stops.length === 0 && departedAt === undefined) return timing;

  function addStep(
    kind: Timing['steps'][number]['kind'],
    index: number,
    drive: number,
    start: number,
    service: number,
    lateness: number
  ) {
    const wait = excess(start, timing.end + drive);
    const end = start + service;
    timing.steps.push({ kind, index, drive, wait, start, end, lateness });
    timing.end = end;
    timing.driving += drive;
    timing.waiting += wait;
    timing.lateness += lateness;
    if (lateness > 0) timing.lateStops++;
  }

  for (let index = 0; index <= stops.length; index++) {
    const stop = stops[index];
    const dueBreak = index === breakBefore ? itinerary.break : undefined;
    let drive = drives[index] ?? 0;
    const arrival = timing.end + drive;
    const start = startAt(
      itinerary,
      index,
      dueBreak
        ? Math.max(arrival, dueBreak.window.from) + dueBreak.duration
        : arrival
    );
    if (index === 0 && departedAt === undefined) {
      const latest = dueBreak
        ? Math.min(start - drive - dueBreak.duration, dueBreak.window.to)
        : start - drive;
      timing.departure = timing.end = Math.max(earliest, latest);
    }
    if (dueBreak) {
      const from = Math.max(timing.end, dueBreak.window.from);
      const driven = Math.min(drive, from - timing.end);
      addStep('break', index, driven, from, dueBreak.duration, 0);
      drive -= driven;
    }
    const kind = !stop ? 'end' : stop.reload ? 'reload' : 'stop';
    const lateness = latenessAt(start, stop?.windows);
    addStep(kind, index, drive, start, stop?.service ?? 0, lateness);
  }
  timing.overtime = excess(timing.end, hours.to);
  timing.excessDuration = excess(
    timing.end - (departedAt ?? timing.departure),
    maxDuration
  );
  return timing;
}

export function breakOf({ break: wanted, hours }: Itinerary) {
  if (!wanted || wanted.window.to < hours.from) return undefined;
  const earliestEnd =
    Math.max(wanted.window.from, hours.from) + wanted.duration;
  return earliestEnd <= hours.to
    ? { window: wanted.window, earliestEnd }
    : undefined;
}

const delayOf = (timing: Timing) => timing.lateness + timing.overtime;

const sumOfStarts = ({ steps }: Timing) =>
  steps.reduce((sum, step) => sum + (step.kind === 'stop' ? step.start : 0), 0);

const difference = (a: number, b: number) => excess(a, b) - excess(b, a);

/** The least delay, then the soonest end, the soonest arrivals and the latest departure. */
const bestFirst = (a: Timing, b: Timing) =>
  difference(delayOf(a), delayOf(b)) ||
  difference(a.end, b.end) ||
  difference(sumOfStarts(a), sumOfStarts(b)) ||
  difference(b.departure, a.departure);

/** A break is best taken in a wait, as late as it may be, or before the van leaves. A day that ends before its window has none. */
function driveWithBreak(itinerary: Itinerary, earliest: number) {
  const unbroken = driveRoute(itinerary, earliest, NO_BREAK);
  const due = breakOf(itinerary);
  if (!due || unbroken.end <= due.window.from || unbroken.steps.length === 0)
    return unbroken;

  const { steps } = unbroken;
  const last = steps.findLastIndex(
    (_, index) => !excess(steps[index - 1]?.end ?? earliest, due.window.to)
  );
  const tries = steps
    .slice(0, last + 1)
    .filter(
      ({ index, wait, end }) =>
        index === last || ((index === 0 || wait > 0) && end > due.window.from)
    )
    .map(({ index }) => driveRoute(itinerary, earliest, index));
  if (itinerary.departedAt === undefined) {
    const rested = Math.max(earliest, due.earliestEnd);
    tries.unshift(driveRoute(itinerary, rested, NO_BREAK));
  }
  return tries.reduce((best, next) =>
    bestFirst(next, best) <= 0 ? next : best
  );
}

const hasBreak = ({ steps }: Timing) =>
  steps.some(step => step.kind === 'break' && step.end > step.start);

/** How much later the van could leave, with no step slipping from its window and the day ending no later. */
function slackOf(itinerary: Itinerary, { steps, waiting }: Timing) {
  let slack = waiting;
  let waited = 0;
  for (const { kind, index, wait, start } of steps) {
    waited += wait;
    const windows =
      kind === 'break'
        ? [itinerary.break!.window]
        : itinerary.stops[index]?.windows;
    if (!windows?.length) continue;
    const closes = windows.find(({ to }) => !excess(start, to))?.to ?? start;
    slack = Math.min(slack, waited + closes - start);
  }
  return slack;
}

/**
 * Serves each stop as early as it can. A van that has yet to leave also leaves
 * later to keep within `maxDuration`, as far as that delays nothing.
 */
export function timeRoute(itinerary: Itinerary): Timing {
  const { stops, hours, maxDuration = Infinity, departedAt } = itinerary;
  if (departedAt !== undefined) return driveWithBreak(itinerary, hours.from);

  let best = driveWithBreak(
    itinerary,
    Math.max(hours.from, releaseOfTrip(stops, 0))
  );
  for (let tried = best; tried.excessDuration > 0;) {
    if (tried.waiting === 0 && !hasBreak(tried)) break;
    // With no wait left to cut, only a day that begins after its break is shorter.
    const earliest =
      tried.waiting > 0 ? -Infinity : breakOf(itinerary)!.earliestEnd;
    tried = driveWithBreak(
      itinerary,
      Math.max(earliest, tried.end - maxDuration)
    );
    if (excess(delayOf(tried), delayOf(best))) break;
    if (tried.excessDuration < best.excessDuration) best = tried;
  }
  if (best.excessDuration === 0 || best.waiting === 0) return best;

  const shortest = driveWithBreak(
    itinerary,
    best.departure + slackOf(itinerary, best)
  );
  return shortest.excessDuration < best.excessDuration ? shortest : best;
}
