// Reordering one route.
import { describe, expect, it } from 'vitest';
import { orderRoute, RELOAD, type Problem } from '../index';
import { everyOrder } from './bruteForce';
import {
  distanceOf,
  drive,
  earliestLeave,
  fitsLoad,
  jobsOf,
  keepsPairs,
  stopsOf,
} from './evaluator';
import { DAY, forMany, problems, straightRoad } from './problems';

const BUDGET = { iterations: 1500 };

describe('orderRoute', () => {
  function judge(problem: Problem, order: number[]) {
    const { lateness } = drive(
      problem,
      0,
      order,
      earliestLeave(problem, 0, order)
    );
    const tenthsLate = lateness.map(seconds => Math.round(10 * seconds));
    const distance = distanceOf(problem, 0, order);
    return [tenthsLate.length, tenthsLate.reduce((a, b) => a + b, 0), distance];
  }

  it('matches brute force, both within the current length and beyond it', () => {
    const rules = ['windows', 'delivery', 'pickup', 'drop', 'release'];
    forMany(120, problems(6, 1, rules), drawn => {
      const problem = {
        ...drawn,
        vehicles: [{ ...drawn.vehicles[0], hours: DAY }],
      };
      const order = [...problem.stops.keys()];
      const current = judge(problem, order);
      if (current[2] === Infinity || !fitsLoad(problem, 0, order)) return;
      const ranked = everyOrder(order)
        .filter(
          other => keepsPairs(problem, other) && fitsLoad(problem, 0, other)
        )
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

  it('keeps every stop and pair, is never longer, later or fuller, and repeats', () => {
    forMany(30, problems(25, 1), problem => {
      const order = jobsOf(problem).reverse().flat();
      const result = orderRoute(problem, 0, order, { iterations: 200 });
      const { current, best } = result;
      expect(stopsOf(best.order).sort()).toEqual(order.toSorted());
      expect(keepsPairs(problem, best.order)).toBe(true);
      expect(orderRoute(problem, 0, order, { iterations: 200 })).toEqual(
        result
      );
      if (current.schedule.missingLegs > 0) return;
      if (fitsLoad(problem, 0, order) && current.schedule.unreleased === 0)
        expect(fitsLoad(problem, 0, best.order)).toBe(true);
      for (const total of [
        'distance',
        'lateStops',
        'lateness',
        'overtime',
        'excessDuration',
      ]) {
        expect(best.schedule[total]).toBeLessThan(
          current.schedule[total] + 1e-5
        );
      }
    });
  });

  it('regroups trips, drops a reload that is not needed, and turns a reversed pair round', () => {
    const crate = (place: number) => ({ place, service: 0, delivery: [1] });
    const problem: Problem = {
      profiles: straightRoad(0, 100, 110, -100, -110),
      stops: [
        ...[1, 2, 3, 4].map(crate),
        { place: 2, service: 0, drop: 5 },
        { place: 1, service: 0 },
      ],
      vehicles: [
        {
          start: 0,
          end: 0,
          hours: DAY,
          capacity: [2],
          reload: { place: 0, duration: 60 },
        },
      ],
    };
    const { best } = orderRoute(
      problem,
      0,
      [0, 2, RELOAD, 1, RELOAD, 3],
      BUDGET
    );
    expect(best.order).toHaveLength(5);
    expect(best.schedule).toMatchObject({ distance: 4400, overload: 0 });
    expect(orderRoute(problem, 0, [5, 4], BUDGET).best.order).toEqual([4, 5]);
  });

  it('says when the order is already the best, and offers a longer one that is on time', () => {
    const problem: Problem = {
      profiles: straightRoad(0, 100, 200),
      stops: [
        { place: 1, service: 600 },
        { place: 2, service: 0, windows: [{ from: 0, to: 300 }] },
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
