// One route as a new job meets it. Gap `i` is the way to waiting stop `i`, and the last gap the way home.
import {
  canReload,
  isReadyBy,
  isTask,
  openTimetable,
  secondsInto,
  timesOf,
} from '@vanward/shared';
import { Slack, timeRoute, type ItineraryStop } from '@vanward/shared/schedule';
import { fromDepot, lastLoading } from '../driverDays';
import type { Job } from '../solving/goods';
import { eveningStart, ORDINARY_DAY_S } from '../solving/ordinaryDays';
import { overloadsOf, tripStartsOf } from './room';
import type { RoutePricer } from './RoutePricer';

export interface Terms {
  /** Its goods are out in a van, and would be handed over on the road. */
  onTheRoad?: boolean;
  /** When the day ends, in seconds into the date. Unless given, with the driver's hours or an ordinary day. */
  endsBy?: number;
}

function ordinaryEnd(dawn: number, stops: ItineraryStop[], homeS: number) {
  const dusk = dawn + ORDINARY_DAY_S;
  let end = dusk;
  for (const { windows = [], service } of stops)
    for (const window of windows)
      end = Math.max(end, eveningStart(window, dusk) + service + homeS);
  return end;
}

/** What follows from the goods being aboard, or still at the depot. */
function loadingOf(
  { day, situation }: RoutePricer,
  job: Job,
  onTheRoad: boolean
) {
  const { driver, waiting } = day;
  const { loadedMs, loaded } = lastLoading(day, situation);
  const hasLeft = loadedMs !== null;
  const goesBack = canReload(driver) || !waiting.every(isTask);
  return {
    hasLeft,
    /** The job may go in the trip that the van is on, and after a reload. */
    inThisTrip:
      onTheRoad ||
      !hasLeft ||
      !goesBack ||
      job.length > 1 ||
      fromDepot(day, job).length === 0,
    inLaterTrips: !onTheRoad,
    /** The job's tasks whose goods were not ready when the van left. */
    notReady: hasLeft ? job.filter(task => !isReadyBy(task, loadedMs)) : [],
    /** No new reload comes before this gap: what the van left with is delivered first. */
    firstReloadGap: canReload(driver)
      ? waiting.indexOf(loaded.at(-1)!) + 1
      : Infinity,
  };
}

/** Times are seconds into the date, and places are those of the route's detours. */
export function gapsOf(route: RoutePricer, job: Job, terms: Terms = {}) {
  const { day, detours, situation } = route;
  const { start, departureFor, itineraryOf } = openTimetable(
    situation,
    day.begun
  );
  const itinerary = itineraryOf(day.waiting);
  const timing = timeRoute(itinerary);
  const isAtFix = start.place !== null && start.place === situation.position;
  const places = isAtFix ? detours.ahead.with(0, detours.fix) : detours.ahead;
  // A van with no stops stays at home.
  const isDriven = day.waiting.length > 0 || day.begun.some(isTask);
  const directS = places
    .slice(1)
    .map((to, gap) => (isDriven ? detours.drive(places[gap]!, to) : 0));

  let { endsBy = itinerary.hours.to } = terms;
  if (endsBy === Infinity) {
    const fromJob = detours.drive(detours.placeOf(job.at(-1)!), places.at(-1)!);
    endsBy = ordinaryEnd(
      secondsInto(day.date, start.freeMs),
      itinerary.stops.concat(job.map(timesOf)),
      Math.max(fromJob, directS.at(-1)!)
    );
  }
  return {
    route,
    job,
    itinerary,
    timing,
    departureFor,
    endsBy,
    slack: new Slack(itinerary, timing, endsBy),
    /** Gap `i` leads from place `i` to the next, in `directS[i]`. */
    places,
    directS,
    tripStarts: tripStartsOf(day),
    overloads: overloadsOf(day, job),
    loading: loadingOf(route, job, terms.onTheRoad ?? false),
  };
}
export type Gaps = ReturnType<typeof gapsOf>;
