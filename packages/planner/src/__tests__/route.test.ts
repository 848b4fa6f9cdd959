// Scheduling one route, reordering it, and adding a stop to it.
import { describe, expect, it } from 'vitest';
import {
  orderRoute,
  rankInsertions,
  scheduleRoute,
  type Problem,
} from '../index';
import { everyOrder, isValid, runsOf, withStopAnywhere } from './evaluator';
import { DAY, forMany, problems, straightRoad } from './problems';

const BUDGET = { iterations: 1500 };

describe('scheduleRoute', () => {
  it('waits for a window, passes a delay on, and takes the break on the road', () => {
    const problem: Problem = {
      profiles: straightRoad(0, 100, 400),
      stops: [
        { place: 1, service: 50, window: { from: 200, to: 200 }, load: 3 },
        { place: 2, service: 10, window: { from: 0, to: 500 } },
      ],
      vehicles: [
        {
          start: 0,
          end: 0,
          hours: { from: 0, to: 1000 },
          capacity: 2,
          break: { duration: 60, window: { from: 300, to: 350 } },
        },
      ],
    };
    expect(scheduleRoute(problem, 0, [0, 1])).toMatchObject({
      visits: [
        { arrival: 100, start: 200, departure: 250, lateness: 0 },
        { arrival: 610, start: 610, departure: 620, lateness: 110 },
      ],
      break: { from: 300, to: 360, before: 1 },
      end: 1020,
      distance: 8000,
      driving: 800,
      lateStops: 1,
      overtime: 20,
      overload: 1,
    });
  });

  it('finds a fault exactly where the evaluator does', () => {
    forMany(500, problems(4, 1), problem => {
      const order = [...problem.stops.keys()];
      const { lateness, overtime, overload, missingLegs } = scheduleRoute(
        problem,
        0,
        order
      );
      expect(lateness + overtime + overload + missingLegs === 0).toBe(
        isValid(problem, 0, order)
      );
    });
  });
});

describe('orderRoute', () => {
  function judge(problem: Problem, order: number[]) {
    const [{ starts, distance }] = runsOf(problem, 0, order);
    const tenthsLate = starts
      .map((start, i) =>
        Math.round(
          10 * (start - (problem.stops[order[i]].window?.to ?? Infinity))
        )
      )
      .filter(late => late > 0);
    return [tenthsLate.length, tenthsLate.reduce((a, b) => a + b, 0), distance];
  }

  it('matches brute force, both within the current length and beyond it', () => {
    forMany(100, problems(6, 1), drawn => {
      const problem = {
        ...drawn,
        vehicles: [{ ...drawn.vehicles[0], break: undefined, hours: DAY }],
      };
      const order = [...problem.stops.keys()];
      const current = judge(problem, order);
      if (current[2] === Infinity) return;
      const ranked = everyOrder(order)
        .map(other => judge(problem, other))
        .sort((a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2]);
      const allowed = ranked.find(scores =>
        scores.every((score, i) => score <= current[i])
      );

      const { best, punctual } = orderRoute(problem, 0, order, BUDGET);
      expect(judge(problem, best.order)).toEqual(allowed);
      expect(punctual && judge(problem, punctual.order)).toEqual(
        ranked[0][0] < allowed[0] ? ranked[0] : null
      );
    });
  });

  it('keeps every stop, is never longer or later, and repeats', () => {
    forMany(30, problems(25, 1), problem => {
      const order = [...problem.stops.keys()].reverse();
      const result = orderRoute(problem, 0, order, { iterations: 200 });
      const { current, best } = result;
      expect(best.order.toSorted()).toEqual(order.toSorted());
      expect(orderRoute(problem, 0, order, { iterations: 200 })).toEqual(
        result
      );
      if (current.schedule.missingLegs > 0) return;
      for (const total of ['distance', 'lateStops', 'lateness', 'overtime']) {
        expect(best.schedule[total]).toBeLessThan(
          current.schedule[total] + 1e-5
        );
      }
    });
  });

  it('says when the order is already the best, and offers a longer one that is on time', () => {
    const problem: Problem = {
      profiles: straightRoad(0, 100, 200),
      stops: [
        { place: 1, service: 600 },
        { place: 2, service: 0, window: { from: 0, to: 300 } },
      ],
      vehicles: [{ start: 0, hours: DAY }],
    };
    expect(orderRoute(problem, 0, [0, 1], BUDGET)).toMatchObject({
      improved: false,
      best: { order: [0, 1], schedule: { distance: 2000, lateStops: 1 } },
      punctual: { order: [1, 0], schedule: { distance: 3000, lateStops: 0 } },
    });
  });
});

describe('rankInsertions', () => {
  it('ranks by added time, with vans that the stop does not fit last and those without a road absent', () => {
    const problem: Problem = {
      profiles: straightRoad(0, 100, 200, Infinity),
      stops: [
        { place: 2, service: 0 },
        { place: 1, service: 30, load: 5 },
      ],
      vehicles: [
        { start: 1, hours: DAY, capacity: 4 },
        { start: 0, end: 0, hours: DAY },
        { start: 0, hours: DAY },
        { start: 3, hours: DAY },
      ],
    };
    expect(rankInsertions(problem, [[], [], [0], []], 1)).toMatchObject([
      { vehicle: 2, position: 0, fits: true, addedTime: 30, addedDistance: 0 },
      { vehicle: 1, fits: true, addedTime: 230, addedDistance: 2000 },
      { vehicle: 0, fits: false, addedOverload: 1 },
    ]);
  });

  it('finds a valid place whenever there is one', () => {
    forMany(500, problems(4, 1), problem => {
      const [stop, ...route] = problem.stops.keys();
      if (!isValid(problem, 0, route)) return;
      const [insertion] = rankInsertions(problem, [route], stop);
      expect(insertion?.fits ?? false).toBe(
        withStopAnywhere(route, stop).some(order => isValid(problem, 0, order))
      );
    });
  });
});
