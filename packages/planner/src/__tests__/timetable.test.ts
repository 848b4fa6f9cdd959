// The search's own running figures, held equal to the scheduler's and to the evaluator's.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { RELOAD, scheduleRoute } from '../index';
import { freeJobs, Model } from '../model/model';
import { findNeighbours } from '../model/neighbours';
import { copyNetwork } from '../model/roads';
import { keepsLimits } from '../route/schedule';
import { step } from '../search/anneal';
import { Penalties } from '../search/penalties';
import { seededRandom } from '../search/random';
import { Search } from '../search/search';
import { solutionFrom } from '../search/state/moves';
import { hasFault, readRoutes } from '../search/state/solution';
import { timeAtEnd } from '../search/state/timetable';
import { surveyLegs } from '../search/steps/legs';
import { insertAbsent } from '../search/steps/recreate';
import { isValid } from './evaluator';
import { forMany, LIMITS, problems, WISHES } from './problems';

it('finds a fault in a route exactly where the scheduler and the evaluator do', () => {
  const rules = [...LIMITS.filter(rule => rule !== 'skills'), 'aboard'];
  const cases = fc.tuple(problems(4, 1, rules), fc.subarray([0, 1, 2, 3]));
  forMany(2000, cases, ([problem, reloadsBefore]) => {
    const [{ reload, underWay, maxDuration }] = problem.vehicles;
    const route = problem.stops.flatMap((_, stop) =>
      reload && (underWay || stop > 0) && reloadsBefore.includes(stop)
        ? [RELOAD, stop]
        : [stop]
    );
    const model = new Model(problem, copyNetwork(problem));
    const solution = solutionFrom(model, [route]);
    const schedule = scheduleRoute(problem, 0, route);
    const valid = isValid(problem, 0, route);
    expect({
      search: !hasFault(solution, 0),
      scheduler: keepsLimits(schedule) && schedule.missingLegs === 0,
    }).toEqual({ search: valid, scheduler: valid });

    const [van] = model.vans;
    if (valid && !maxDuration)
      expect(timeAtEnd(solution.timetable, van, van.tail)).toBeCloseTo(
        schedule.end
      );
  });
});

it('has the same figures after many changes and undos as when they are worked out afresh', () => {
  forMany(40, problems(30, 4, [...LIMITS, ...WISHES, 'aboard']), problem => {
    const model = new Model(problem, copyNetwork(problem));
    const jobs = freeJobs(model);
    const solution = solutionFrom(
      model,
      model.vans.map(() => [])
    );
    const mild = Object.assign(new Penalties(), {
      warp: 0.3,
      overload: 80,
      absence: 1e5,
    });
    const search = new Search(solution, mild, {
      jobs,
      neighbours: findNeighbours(model, jobs),
      random: seededRandom(0),
    });
    insertAbsent(search);
    surveyLegs(search);
    for (let i = 0; i < 200; i++) step(search, 100);

    const fresh = solutionFrom(model, readRoutes(model, solution.next));
    for (const figure of [
      'size',
      'strays',
      'cost',
      'work',
      'overload',
      'warp',
    ]) {
      expect([...solution[figure]], figure).toEqual(
        [...fresh[figure]].map(value => expect.closeTo(value))
      );
    }
  });
});
