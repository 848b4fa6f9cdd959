// Where a task with a window goes in a route when no one has named a place for it.
import type { Task } from '../../api/work/tasks';
import { toIso, toMillis } from '../../time';
import { secondsInto, timesOf } from '../forecast/itinerary';
import {
  forPlanning,
  progressOf,
  type RouteSituation,
} from '../forecast/situation';
import { openTimetable } from '../forecast/vehicleStart';
import { isTask, type RouteStop } from '../routeSteps';
import { latenessAt, serviceStart, type Timing } from '../schedule';
import { windowsEnd } from '../windows';

/** Only the most promising places are timed in full. */
const PLACES_TRIED = 8;
/** The routes that one change may time, in stops. A large import would otherwise take seconds. */
const STOPS_TIMED = 15_000;
/** Timing a shorter route takes as long. */
const SHORTEST_TIMED = 15;
/** A stop keeps its place unless its window would hold up the rest for longer than this. */
const LONGEST_HOLD_UP_S = 30 * 60;

/** Positions among the waiting stops. */
export interface PlaceRange {
  first: number;
  last: number;
  /** Where it goes unless another place is more punctual. */
  usual: number;
}

type Timetable = ReturnType<typeof openTimetable>;

/** Squared, so that of two late stops the one that was due first goes first. */
const penaltyOf = ({ steps }: Timing) =>
  steps.reduce((sum, step) => sum + step.lateness ** 2, 0);

const mostPunctualFirst = (a: Timing, b: Timing) =>
  a.lateStops - b.lateStops || penaltyOf(a) - penaltyOf(b);

/** A pickup with no deadline of its own is due in time to reach its drop. */
function withDeadline(pickup: Task, drop: Task, { drive }: Timetable): Task {
  const dropBy = windowsEnd(drop);
  if (!dropBy || pickup.windowEnd) return pickup;
  const leadS = pickup.durationMin * 60 + drive(pickup, drop);
  return { ...pickup, windowEnd: toIso(toMillis(dropBy) - leadS * 1000) };
}

const timeStops = ({ time }: Timetable, stops: readonly RouteStop[]) =>
  time(stops).steps.filter(step => step.kind !== 'break');

/** Its usual place or, if it opens much later, behind the stops that can be done meanwhile. */
function placeAfterWait(
  timetable: Timetable,
  waiting: readonly RouteStop[],
  task: Task,
  { usual, last }: PlaceRange
) {
  if (usual === last) return usual;
  const opens = timesOf(task).windows[0]?.from ?? -Infinity;
  const steps = timeStops(timetable, waiting);
  if (opens <= steps[usual]!.start + LONGEST_HOLD_UP_S) return usual;
  let index = usual;
  while (index < last && steps[index]!.end <= opens) index++;
  return index;
}

/** Those where the task is on time come first, by how little it holds up the next stop. */
function rankPlaces(
  { date, driver }: RouteSituation,
  timetable: Timetable,
  waiting: readonly RouteStop[],
  task: Task,
  { first, last }: PlaceRange
) {
  const { start, drive } = timetable;
  const { windows, service } = timesOf(task);
  const steps = timeStops(timetable, waiting);
  const earliest = secondsInto(date, start.earliestMs);
  const places = [];
  for (let index = first; index <= last; index++) {
    const before = waiting[index - 1];
    const depot = before ? driver.startPlace : start.place;
    const from = before && isTask(before) ? before : depot;
    const [there, onward] = [drive(from, task), drive(task, waiting[index])];
    const arrival = (steps[index - 1]?.end ?? earliest) + there;
    const begin = serviceStart(arrival, windows);
    places.push({
      index,
      lateness: latenessAt(begin, windows),
      holdUp: Math.max(0, begin + service + onward - steps[index]!.start),
      detour: there + onward - drive(from, waiting[index]),
    });
  }
  return places.sort(
    (a, b) =>
      a.lateness - b.lateness || a.holdUp - b.holdUp || a.detour - b.detour
  );
}

interface Wanted {
  /** It is in neither the situation nor the waiting stops. */
  task: Task;
  /** Its other half, if that has yet to be placed. */
  drop?: Task;
}

function mostPunctualPlace(
  present: RouteSituation,
  waiting: readonly RouteStop[],
  wanted: Wanted,
  range: PlaceRange
) {
  const situation = forPlanning(present);
  const timetable = openTimetable(situation, progressOf(situation).begun);
  const task = wanted.drop
    ? withDeadline(wanted.task, wanted.drop, timetable)
    : wanted.task;
  const tryAt = (index: number) => ({
    index,
    timing: timetable.time([
      ...waiting.slice(0, index),
      task,
      ...waiting.slice(index),
    ]),
  });

  let best = tryAt(placeAfterWait(timetable, waiting, task, range));
  if (best.timing.lateStops === 0) return best.index;
  const places = rankPlaces(situation, timetable, waiting, task, range);
  const others = places.slice(0, PLACES_TRIED).map(place => place.index);
  if (best.index !== range.usual) others.push(range.usual);
  for (const index of others) {
    const tried = tryAt(index);
    if (mostPunctualFirst(tried.timing, best.timing) < 0) best = tried;
    if (best.timing.lateStops === 0) break;
  }
  return best.index;
}

/** In front of the first stop that is due later. */
function placeByDeadline(
  waiting: readonly RouteStop[],
  { task, drop = task }: Wanted,
  { first, usual }: PlaceRange
) {
  const deadlineOf = (stop: RouteStop) =>
    isTask(stop) ? timesOf(stop).windows.at(-1)!.to : -Infinity;
  const deadline = Math.min(deadlineOf(task), deadlineOf(drop));
  let index = first;
  while (index < usual && deadlineOf(waiting[index]!) <= deadline) index++;
  return index;
}

/** Gives the function that finds the places of one change. Once it has timed its share, it goes by deadlines alone. */
export function placeFinder() {
  let stopsTimed = 0;
  return (
    situationOf: () => RouteSituation,
    waiting: readonly RouteStop[],
    wanted: Wanted,
    range: PlaceRange
  ) => {
    if (range.first >= range.last) return range.usual;
    stopsTimed += Math.max(waiting.length, SHORTEST_TIMED);
    return stopsTimed > STOPS_TIMED
      ? placeByDeadline(waiting, wanted, range)
      : mostPunctualPlace(situationOf(), waiting, wanted, range);
  };
}

export type PlaceFinder = ReturnType<typeof placeFinder>;
