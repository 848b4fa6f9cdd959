// What automatic dispatch weighs: the added driving, how long the new job waits, and how long it holds up other stops.
import { isTask, secondsInto, timesOf, type RouteStop } from '@vanward/shared';
import { serviceStart } from '@vanward/shared/schedule';
import { sumOf } from '../learning/estimate';
import {
  LEAST_TIME,
  type Goal,
  type Placing,
} from '../planning/offers/bestPlace';
import type { Gaps } from '../planning/offers/gaps';
import { reloadSeconds, type Opening } from '../planning/offers/openings';

/** The driving that is worth spending to reach a stop one second sooner. */
const NEW_STOP = 0.5;
/** A little more for a stop whose time a shop or client may have seen, so that orders are served in turn. */
const PLACED_STOP = 0.6;
const URGENT_TIMES = 4;

function urgencyOf(stop: RouteStop) {
  if (!isTask(stop)) return 0;
  return stop.priority === 'urgent' ? URGENT_TIMES : 1;
}

/** As the route stands, for each waiting stop. */
const stepsOf = ({ timing }: Gaps) =>
  timing.steps.filter(({ kind }) => kind === 'stop' || kind === 'reload');

/** Passes the job's delay along the route, where waits use it up. */
function estimate(gaps: Gaps) {
  const { route, job, places, directS, itinerary } = gaps;
  const { day, detours } = route;
  const steps = stepsOf(gaps);
  const worths = day.waiting.map(stop => PLACED_STOP * urgencyOf(stop));
  const visits = job.map(task => ({
    ...timesOf(task),
    place: detours.placeOf(task),
    worth: NEW_STOP * urgencyOf(task),
  }));

  return (opening: Opening) => {
    const { first, last } = opening;
    let cost = opening.addedS;
    let heldUpS = reloadSeconds(gaps, opening);
    let made = 0;
    for (let gap = first; gap <= last || heldUpS > 0; gap++) {
      let time = (steps[gap - 1]?.end ?? itinerary.hours.from) + heldUpS;
      let from = places[gap]!;
      let onwardS = directS[gap]!;
      while (made < visits.length && gap === (made === 0 ? first : last)) {
        const { place, windows, service, worth } = visits[made++]!;
        time = serviceStart(time + detours.drive(from, place), windows);
        cost += worth * time;
        time += service;
        from = place;
        onwardS = detours.drive(place, places[gap + 1]!);
      }
      if (gap === steps.length) break;
      heldUpS = Math.max(0, time + onwardS - steps[gap]!.start);
      cost += worths[gap]! * heldUpS;
    }
    return cost;
  };
}

function cost(gaps: Gaps, placing: Placing) {
  const { date, waiting } = gaps.route.day;
  const { arrivals } = placing.trial.forecast;
  const waitSince = (time: number, stop: RouteStop) =>
    isTask(stop)
      ? urgencyOf(stop) *
        (secondsInto(date, arrivals.get(stop.id)!.atMs) - time)
      : 0;
  const now = secondsInto(date, gaps.route.situation.nowMs);
  return (
    LEAST_TIME.cost(gaps, placing) +
    NEW_STOP * sumOf(gaps.job, task => waitSince(now, task)) +
    PLACED_STOP *
      sumOf(stepsOf(gaps), step => waitSince(step.start, waiting[step.index]!))
  );
}

export const PROMPT_SERVICE: Goal = { estimate, cost };
