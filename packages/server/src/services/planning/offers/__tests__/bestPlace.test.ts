// Random routes with every rule, in which each place for a job is also measured and checked in full.
import {
  driverOn,
  instantAt,
  isTask,
  MINUTE_MS,
  RELOAD,
  splitStops,
  stepOf,
  toIso,
  toMillis,
  withoutIdleReloads,
} from '@vanward/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  sampleDriver,
  sampleTask,
} from '../../../../../../shared/src/rules/__tests__/samples';
import { straightTrip } from '../../../roads/estimates';
import { measureRoute, measureTrips } from '../../../roads/measure';
import { fromDepot, startOf } from '../../driverDays';
import { assessDay, worsenedLimits } from '../../measuring/measureDay';
import { bestPlace, LEAST_TIME } from '../bestPlace';
import { withDetours } from '../Detours';
import { gapsOf } from '../gaps';
import { findOpenings, isHarmless, stopsWith } from '../openings';
import { RoutePricer } from '../RoutePricer';

const ROUTES = 75 * Number(process.env.PLANNING_SEEDS ?? 4);
const [date, timezone] = ['2031-03-04', 'Europe/London'];
const DEPOT = { address: 'Depot', lat: 52, lng: -1 };

const roads = {
  trips: (...question) => measureTrips({}, ...question),
  route: (...question) => measureRoute({}, ...question),
};
const afterSeven = (minutes: number) =>
  toIso(toMillis(instantAt(date, '07:00', timezone)) + minutes * MINUTE_MS);

function randomRoute(seed: number) {
  const draws = fc.sample(fc.noBias(fc.nat(1e6)), { numRuns: 250, seed });
  const below = (count: number) => draws.pop() % count;
  const pick = (...items) => items[below(items.length)];
  let count = 0;
  function task(fields) {
    const opens = 10 * below(30);
    const [windowStart, windowEnd, secondWindowStart, secondWindowEnd] = [
      0,
      pick(20, 90),
      150,
      200,
    ].map(minutes => afterSeven(opens + minutes));
    return sampleTask(`t${count++}`, {
      date,
      state: 'assigned',
      lat: 52 + below(4) / 50,
      lng: -1 + below(4) / 30,
      durationMin: pick(5, 15, 40),
      ...pick(
        {},
        {},
        {},
        {},
        { windowEnd },
        { windowStart, windowEnd },
        { windowStart, windowEnd, secondWindowStart, secondWindowEnd }
      ),
      ...fields,
    });
  }
  function job() {
    const goods = { load: pick(0, 2, 5), weight: pick(0, 0, 20.1) };
    const readyAt = below(5) ? null : afterSeven(20 * below(12));
    const type = pick('delivery', 'delivery', 'service', 'pickup', 'pickup');
    const first = task({ ...goods, type, readyAt });
    return type === 'pickup' && below(3)
      ? [first, task({ ...goods, type: 'delivery', pickupId: first.id })]
      : [first];
  }

  const startPlace = pick(DEPOT, DEPOT, null);
  const driver = {
    ...sampleDriver('ana'),
    vehicle: 'car',
    startPlace,
    endPlace: pick(DEPOT, null),
    workHours: pick(
      { start: '07:00', end: '12:00' },
      { start: '08:00', end: '15:00' },
      null
    ),
    workBreak: pick({ earliest: '09:30', latest: '10:15', minutes: 30 }, null),
    capacity: pick(7, 12, null),
    maxWeight: pick(60.3, null),
    reloadMin: pick(10, null),
    maxDayMin: pick(240, null, null),
  };
  const reloads = startPlace && driver.reloadMin;
  const planned = withoutIdleReloads(
    Array.from({ length: below(6) }, () =>
      reloads && !below(4) ? RELOAD : job()
    ).flat(),
    { hasLeft: false, awaitsTasks: false }
  );
  const states = pick([], [], ['completed'], ['completed', 'en_route']);
  const stops = planned.map((stop, index) => {
    const [state, at] = [states[index], afterSeven(70 + index * 10)];
    if (!state) return stop;
    return isTask(stop)
      ? { ...stop, state, stateAt: at }
      : { ...stop, doneAt: at };
  });
  const day = {
    driver: driverOn(driver, date),
    date,
    route: { steps: stops.map(stepOf), legs: [], returnLegs: [] },
    tasks: stops.filter(isTask),
    pace: pick(1, 1.14),
    ...splitStops(stops),
  };
  const nowMs = toMillis(afterSeven(states.length > 0 ? 85 : -60));
  return { day, job: job(), moment: { nowMs, timezone } };
}

/** With any new reload beside the job. A van that has left delivers what it took before it goes back for new goods. */
function everyPlace({ day, job, moment }) {
  const { waiting, driver, begun } = day;
  const orders = [];
  const reloads = driver.startPlace && driver.reloadMin;
  for (let first = 0; first <= waiting.length; first++) {
    orders.push(waiting.toSpliced(first, 0, ...job));
    for (let last = first + 1; job[1] && last <= waiting.length; last++)
      orders.push(
        waiting.toSpliced(last, 0, job[1]).toSpliced(first, 0, job[0])
      );
    if (reloads)
      orders.push(
        waiting.toSpliced(first, 0, RELOAD, ...job),
        waiting.toSpliced(first, 0, ...job, RELOAD)
      );
  }
  const hasLeft = begun.length > 0;
  const goesBack = hasLeft && reloads && !job[1] && fromDepot(day, job)[0];
  const { loaded } = startOf(day, moment);
  return orders.filter(order => {
    const trip = order.slice(0, [...order, RELOAD].indexOf(RELOAD));
    return (
      withoutIdleReloads(order, { hasLeft, awaitsTasks: false }).length ===
        order.length &&
      loaded.every(task => trip.includes(task)) &&
      !(goesBack && trip.includes(job[0]))
    );
  });
}

async function pricerOf({ day, job, moment }) {
  const [route] = await withDetours(
    roads,
    { days: [day], added: job, moment },
    detours => new RoutePricer(detours, moment)
  );
  return route;
}

const nameOf = stops => stops.map(stop => stop.id ?? stop.kind).join();

test('a job gets a place that fits whenever there is one, at the price that the measured route gives', async () => {
  let fitted = 0;
  for (let seed = 1; seed <= ROUTES; seed++) {
    const { day, job, moment } = randomRoute(seed);
    const route = await pricerOf({ day, job, moment });
    const gaps = gapsOf(route, job);
    const promising = new Map(
      findOpenings(gaps).promising.map(opening => [
        nameOf(stopsWith(day.waiting, job, opening)),
        opening.addedS,
      ])
    );

    const before = await assessDay(roads, day, moment);
    const fitting = [];
    for (const waiting of everyPlace({ day, job, moment })) {
      const after = await assessDay(roads, { ...day, waiting }, moment);
      const about = `Seed ${seed}: ${nameOf(waiting)}`;
      const price = {
        addedS: after.figures.durationS - before.figures.durationS,
        addedM: after.figures.distanceM - before.figures.distanceM,
        brokenLimits: worsenedLimits(before, after),
      };
      expect(route.try(waiting).price, about).toMatchObject(price);
      // No ordinary day is over by then.
      const endsEarly =
        after.forecast.steps.at(-1).endMs <= toMillis(afterSeven(660));
      if (price.brokenLimits.length > 0) continue;
      fitting.push(nameOf(waiting));
      if (endsEarly)
        expect(promising.get(nameOf(waiting)), about).toBe(price.addedS);
    }

    const best = bestPlace(gaps, LEAST_TIME);
    expect(isHarmless(best), `Seed ${seed}`).toBe(
      fitting.some(name => promising.has(name))
    );
    if (!isHarmless(best)) continue;
    expect(fitting, `Seed ${seed}`).toContain(nameOf(best.trial.waiting));
    fitted++;
  }
  expect(fitted / ROUTES).toBeGreaterThan(0.4);
  expect(fitted / ROUTES).toBeLessThan(0.9);
});

test('a detour is measured from where the driver is, and timed as the board will time it', async () => {
  const fix = { lat: 52.07, lng: -0.95 };
  const driveS = (from, to) =>
    to ? straightTrip(from, to, 'car').durationS : 0;
  let fromFix = 0;
  for (let seed = 1; seed <= ROUTES / 3; seed++) {
    const { day: usual, job, moment } = randomRoute(seed);
    const driver = {
      ...usual.driver,
      onShift: true,
      lastLat: fix.lat,
      lastLng: fix.lng,
      lastFixAt: toIso(moment.nowMs),
    };
    const day = { ...usual, driver, pace: 1 };
    const gaps = gapsOf(await pricerOf({ day, job, moment }), job);
    const { trial, opening } = bestPlace(gaps, LEAST_TIME);
    const { waiting } = trial;
    const after = await assessDay(roads, { ...day, waiting }, moment);
    expect(trial.forecast, `Seed ${seed}`).toEqual(after.forecast);
    expect(gaps.route.stepsOf(trial), `Seed ${seed}`).toEqual(after.steps);

    const [next = driver.endPlace] = day.waiting;
    const isUnderWay = day.tasks.some(task => task.state === 'en_route');
    if (isUnderWay || job[1] || waiting[0] !== job[0] || waiting[1] === RELOAD)
      continue;
    const isDriven = day.tasks.length > 0;
    expect(opening.addedS, `Seed ${seed}`).toBe(
      driveS(fix, job[0]) +
        driveS(job[0], next) -
        (isDriven ? driveS(fix, next) : 0)
    );
    fromFix++;
  }
  expect(fromFix).toBeGreaterThan(5);
});
