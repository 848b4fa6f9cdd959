// Has the planner suggest orders for a day, and judges them on the legs that would be driven.
import type { Problem, Route } from '@vanward/planner';
import {
  findDropBeforePickup,
  isTask,
  reloadsIn,
  type BrokenLimit,
  type Moment,
  type Point,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import {
  assessDay,
  worsenedLimits,
  type Assessment,
} from './measuring/measureDay';
import { startOf, waitingTasksOf, type DriverDay } from './driverDays';
import { TIME_LIMITS } from './solving/agreement';
import { poseProblem } from './solving/problem';
import type { Solver } from './solving/Solver';
import { startAfter } from './solving/startAfter';
import { measureTravel } from './solving/Travel';

/** Counted in steps rather than time, so that the same route always gets the same answer. */
const STEPS_PER_STOP = 80;
/** Two short searches side by side answer sooner than one long one. */
const SEEDS = [0, 1];

/** The problem has one vehicle, whose route is `current`. */
const searchOrders = (solver: Solver, problem: Problem, current: Route) =>
  Promise.all(
    SEEDS.map(seed =>
      solver.ask('order', {
        problem,
        current,
        budget: { iterations: STEPS_PER_STOP * problem.stops.length, seed },
      })
    )
  );

interface Options {
  /** Where orders are measured from, if not from the start place. */
  origin?: Point;
  signal: AbortSignal;
}

async function suggestOrders(
  { roads, solver }: ServerContext,
  day: DriverDay,
  moment: Moment,
  { origin, signal }: Options
) {
  const usual = startOf(day, moment, origin);
  // With nowhere else to start from, the first task is the start and stays first.
  const held = day.waiting.slice(0, usual.place ? 0 : 1).filter(isTask);
  const start = startAfter(usual, held.length, moment);
  const tasks = waitingTasksOf(start.day);
  if (tasks.length < 2) return [];

  const question = { ...moment, date: day.date, starts: [start], tasks };
  const posed = poseProblem(
    await measureTravel(roads, question, { signal }),
    question
  );
  const current = posed.routeOf(0, start.day.waiting);
  return (await searchOrders(solver, posed.problem, current))
    .flatMap(({ best, improved, punctual, fitting }) => [
      improved ? best : null,
      punctual,
      fitting,
    ])
    .filter(found => found !== null)
    .map(({ order }) => [...held, ...posed.stopsOf(order)])
    .filter(stops => !findDropBeforePickup(stops));
}

const isOverloaded = ({ brokenLimits }: Assessment) =>
  brokenLimits.some(
    ({ code }) => code === 'over_capacity' || code === 'over_weight'
  );

const bestFirst = (a: Assessment, b: Assessment) =>
  a.lateCount - b.lateCount ||
  a.lateS - b.lateS ||
  a.brokenLimits.length - b.brokenLimits.length ||
  a.figures.distanceM - b.figures.distanceM;

/**
 * `chosen` is the best that is neither longer nor later than `current`, and no
 * further past a limit. `alternative`, if any, misses fewer windows, or else
 * mends an overload.
 */
export async function compareOrders(
  context: ServerContext,
  day: DriverDay,
  moment: Moment,
  { origin, signal }: Options
) {
  const assess = (waiting: DriverDay['waiting']) =>
    assessDay(context.roads, { ...day, waiting }, moment, origin);
  const [current, rivals] = await Promise.all([
    assess(day.waiting),
    suggestOrders(context, day, moment, { origin, signal }).then(orders =>
      Promise.all(orders.map(assess))
    ),
  ]);
  const worsensOnly = (rival: Assessment, codes: BrokenLimit['code'][]) =>
    worsenedLimits(current, rival).every(({ code }) => codes.includes(code));
  // A dispatcher may accept a longer day for the sake of a window.
  const isPossible = (rival: Assessment) =>
    worsensOnly(rival, TIME_LIMITS) &&
    (day.driver.reloadMin !== null ||
      reloadsIn(rival.steps).length <= reloadsIn(current.steps).length);
  const ranked = [current, ...rivals.filter(isPossible)].sort(bestFirst);
  const chosen = ranked.find(
    rival =>
      rival.figures.distanceM <= current.figures.distanceM &&
      rival.lateS <= current.lateS &&
      worsensOnly(rival, ['late'])
  )!;
  const punctual = ranked.find(({ lateCount }) => lateCount < chosen.lateCount);
  const fitting = isOverloaded(chosen)
    ? ranked.find(rival => !isOverloaded(rival))
    : undefined;
  return { current, chosen, alternative: punctual ?? fitting };
}
