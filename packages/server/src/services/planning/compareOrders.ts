// Has the planner suggest orders for a round, and judges them on the legs that would be driven.
import type { Problem } from '@vanward/planner';
import type { ServerContext } from '../../context';
import { assessRound, type Assessment } from './measuring/measureRound';
import type { Round } from './rounds';
import { poseProblem } from './solving/problem';
import type { Solver } from './solving/Solver';
import { outsetAfter, outsetOf, type Moment } from './timing';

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

async function suggestOrders(
  { roads, solver }: ServerContext,
  round: Round,
  moment: Moment
) {
  const usual = outsetOf(round, moment);
  // With nowhere else to start from, the first task is the start and stays first.
  const held = round.waiting.slice(0, usual.place ? 0 : 1);
  const tasks = round.waiting.slice(held.length);
  if (tasks.length < 2) return [];

  const { problem } = await poseProblem(roads, {
    date: round.date,
    timezone: moment.timezone,
    outsets: [held[0] ? outsetAfter(held[0], round, moment) : usual],
    tasks,
  });
  return (await searchOrders(solver, problem))
    .flatMap(({ best, improved, punctual }) => [
      improved ? best : null,
      punctual,
    ])
    .filter(found => found !== null)
    .map(({ order }) => [...held, ...order.map(stop => tasks[stop]!)]);
}

const bestFirst = (a: Assessment, b: Assessment) =>
  a.lateCount - b.lateCount ||
  a.lateS - b.lateS ||
  a.figures.distanceM - b.figures.distanceM;

/** `chosen` is the best that is neither longer nor later than `current`. `punctual`, if any, misses fewer windows. */
export async function compareOrders(
  context: ServerContext,
  round: Round,
  moment: Moment
) {
  const assess = (waiting: Round['waiting']) =>
    assessRound(context.roads, { ...round, waiting }, moment);
  const [current, rivals] = await Promise.all([
    assess(round.waiting),
    suggestOrders(context, round, moment).then(orders =>
      Promise.all(orders.map(assess))
    ),
  ]);
  const ranked = [current, ...rivals].sort(bestFirst);
  const chosen = ranked.find(
    ({ figures, lateS }) =>
      figures.distanceM <= current.figures.distanceM && lateS <= current.lateS
  )!;
  const punctual = ranked.find(({ lateCount }) => lateCount < chosen.lateCount);
  return { current, chosen, punctual };
}
