// Has the planner suggest orders for a day, and judges them on the legs that would be driven.
import type { Problem } from '@vanward/planner';
import {
  findDropBeforePickup,
  forecastRoute,
  forPlanning,
  isTask,
  type BrokenLimit,
  type Moment,
  type Point,
  type Task,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { assessDay, type Assessment } from './measuring/measureDay';
import {
  situationOf,
  startOf,
  waitingTasksOf,
  type DayStart,
  type DriverDay,
} from './driverDays';
import { poseProblem } from './solving/problem';
import type { Solver } from './solving/Solver';

/** Counted in steps rather than time, so that the same route always gets the same answer. */
const STEPS_PER_STOP = 80;
/** Two short searches side by side answer sooner than one long one. */
const SEEDS = [0, 1];

/** The problem has one vehicle, and its stops in their present order. */
export const searchOrders = (solver: Solver, problem: Problem) =>
  Promise.all(
    SEEDS.map(seed =>
      solver.ask('order', {
        problem,
        current: [...problem.stops.keys()],
        budget: { iterations: STEPS_PER_STOP * problem.stops.length, seed },
      })
    )
  );

/** From the end of the first waiting task. */
function startAfter(first: Task, start: DayStart, moment: Moment): DayStart {
  const { steps } = forecastRoute(forPlanning(situationOf(start.day, moment)));
  const freeMs = steps.find(step => step.kind === 'task')!.endMs;
  return { ...start, place: first, freeMs, earliestMs: freeMs };
}

/** The waiting tasks in another order, around the same reloads. */
const reordered = ({ waiting }: DriverDay, tasks: Task[]) =>
  waiting.map(stop => (isTask(stop) ? tasks.shift()! : stop));

async function suggestOrders(
  { roads, solver }: ServerContext,
  day: DriverDay,
  moment: Moment,
  origin?: Point
) {
  const usual = startOf(day, moment, origin);
  const waiting = waitingTasksOf(day);
  // With nowhere else to start from, the first task is the start and stays first.
  const held = waiting.slice(0, usual.place ? 0 : 1);
  const tasks = waiting.slice(held.length);
  if (tasks.length < 2) return [];

  const { problem } = await poseProblem(roads, {
    date: day.date,
    timezone: moment.timezone,
    starts: [held[0] ? startAfter(held[0], usual, moment) : usual],
    tasks,
  });
  return (await searchOrders(solver, problem))
    .flatMap(({ best, improved, punctual }) => [
      improved ? best : null,
      punctual,
    ])
    .filter(found => found !== null)
    .map(({ order }) =>
      reordered(day, [...held, ...order.map(stop => tasks[stop]!)])
    )
    .filter(stops => !findDropBeforePickup(stops));
}

const bestFirst = (a: Assessment, b: Assessment) =>
  a.lateCount - b.lateCount ||
  a.lateS - b.lateS ||
  a.figures.distanceM - b.figures.distanceM;

const LOAD_LIMITS = ['over_capacity', 'over_weight'] as const;

function excessOf({ brokenLimits }: Assessment, code: BrokenLimit['code']) {
  const limit = brokenLimits.find(broken => broken.code === code);
  return limit && 'amount' in limit ? limit.amount : 0;
}

/** `chosen` is the best that is neither longer nor later than `current`. `punctual`, if any, misses fewer windows. */
export async function compareOrders(
  context: ServerContext,
  day: DriverDay,
  moment: Moment,
  origin?: Point
) {
  const assess = (waiting: DriverDay['waiting']) =>
    assessDay(context.roads, { ...day, waiting }, moment, origin);
  const [current, rivals] = await Promise.all([
    assess(day.waiting),
    suggestOrders(context, day, moment, origin).then(orders =>
      Promise.all(orders.map(assess))
    ),
  ]);
  const isNoFuller = (rival: Assessment) =>
    LOAD_LIMITS.every(code => excessOf(rival, code) <= excessOf(current, code));
  const ranked = [current, ...rivals.filter(isNoFuller)].sort(bestFirst);
  const chosen = ranked.find(
    ({ figures, lateS }) =>
      figures.distanceM <= current.figures.distanceM && lateS <= current.lateS
  )!;
  const punctual = ranked.find(({ lateCount }) => lateCount < chosen.lateCount);
  return { current, chosen, punctual };
}
