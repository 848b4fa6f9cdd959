// Optimise, on the sample town's roads.
import polyline from '@mapbox/polyline';
import {
  forecastRoute,
  haversineM,
  MESSAGES,
  MINUTE_MS,
  toIso,
  toMillis,
  type Route,
} from '@vanward/shared';
import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { makeFirm } from '../../../../../../test/support/firm';
import { poll } from '../../../../../../test/support/work';
import { ApiError } from '../../errors';
import { idsOf } from '../driverDays';
import {
  at,
  AT_SEA,
  placeAt,
  testInTown,
  TODAY,
  TOMORROW,
  type Day,
} from './inTown';

const test = testInTown();

const ask = ({ admin, drivers }: Day) =>
  admin.post('/routes/optimise', { driverId: drivers[0].id, date: TODAY });

test('shortens a route along the streets, from its first task, and then calls it the best', async ({
  day,
}) => {
  const [van] = day.drivers;
  const tasks = await day.scatter(25, { driverId: van.id });
  const before = await day.routeOf(van);
  const result = await day.optimise(van);

  expect(result).toMatchObject({
    estimated: false,
    alreadyBest: false,
    previousTaskIds: idsOf(tasks),
    previousDistanceM: before.distanceM,
    start: { kind: 'first_task' },
  });
  expect(result.distanceM).toBeLessThan(before.distanceM * 0.6);
  expect(result.taskIds[0]).toBe(tasks[0].id);
  expect(polyline.decode(result.polyline).length).toBeGreaterThan(100);
  expect(await day.routeOf(van)).toMatchObject({
    taskIds: result.taskIds,
    distanceM: result.distanceM,
    optimisedAt: expect.any(String),
  });
  expect(await day.optimise(van)).toMatchObject({
    alreadyBest: true,
    taskIds: result.taskIds,
  });
});

test('takes 2 to 25 open tasks, of a driver of the same firm', async ({
  day,
}) => {
  const driverId = day.drivers[0].id;
  for (const [added, status] of [
    [0, 422],
    [1, 422],
    [1, 200],
    [24, 422],
  ]) {
    await day.scatter(added, { driverId });
    await ask(day).expect(status);
  }
  const other = await makeFirm(day.server, { drivers: 0 });
  await ask({ ...day, admin: other.admin }).expect(404);
});

test('starts from the last fix today, and from the start place on another day', async ({
  day,
}) => {
  const [van] = day.drivers;
  await day.equip(van, { startPlace: placeAt(day.houses[0]) });
  await day.report(van, day.houses[900]);
  day.server.clock.advance(10 * MINUTE_MS);
  await day.scatter(5, { driverId: van.id });
  await day.scatter(5, { driverId: van.id, date: TOMORROW });

  const today = await day.optimise(van);
  expect(today.start).toMatchObject({ kind: 'last_fix', ...day.houses[900] });
  expect(today.start.fixAgeS).toBeGreaterThanOrEqual(600);
  const [[lat, lng]] = polyline.decode(today.polyline);
  expect(haversineM({ lat, lng }, day.houses[900])).toBeLessThan(60);
  expect((await day.optimise(van, TOMORROW)).start).toEqual({
    kind: 'start_place',
    ...day.houses[0],
    fixAgeS: null,
  });
});

test('no waiting stop comes above a started one, and a cancelled one keeps its place', async ({
  day,
}) => {
  const [van] = day.drivers;
  const tasks = await day.scatter(12, { driverId: van.id });
  await day.work(van, tasks[0], 'start', 'arrive', 'complete');
  await day.work(van, tasks[4], 'start');
  await day.work(day.admin, tasks[7], 'cancel');
  const { taskIds, alreadyBest } = await day.optimise(van);
  expect(alreadyBest).toBe(false);
  expect([0, 1, 7].map(index => taskIds[index])).toEqual(
    idsOf([tasks[0], tasks[4], tasks[7]])
  );
});

test('offers a longer order that saves a window, without taking it', async ({
  day,
}) => {
  const [van] = day.drivers;
  const eastward = (km: number) => ({
    lat: 0,
    lng: km / 111,
    driverId: van.id,
    durationMin: 30,
  });
  await day.equip(van, {
    startPlace: placeAt({ lat: 0, lng: 0 }),
    workHours: { start: '08:00', end: '17:00' },
  });
  const [near, middle, far] = await day.add([
    eastward(1),
    eastward(2),
    { ...eastward(3), windowEnd: at('08:20') },
  ]);
  const moves = [{ tasks: [far], driverId: van.id, beforeTaskId: null }];
  await day.admin.post('/moves', { moves }).expect(200);
  const result = await day.optimise(van);
  expect(result).toMatchObject({
    estimated: true,
    taskIds: idsOf([near, middle, far]),
    lateCount: 1,
    alternative: { taskIds: idsOf([far, middle, near]), lateCount: 0 },
  });
  expect(result.alternative.distanceM).toBeGreaterThan(result.distanceM);
});

test('names a stop that no road reaches', async ({ day }) => {
  const [van] = day.drivers;
  await day.scatter(5, { driverId: van.id });
  const [adrift] = await day.add([{ ...AT_SEA, driverId: van.id }]);
  expect(await day.optimise(van)).toMatchObject({
    estimated: false,
    offRoadTaskIds: [adrift.id],
  });
});

test('figures from a start that no road reaches are called estimates', async ({
  day,
}) => {
  const [van] = day.drivers;
  await day.report(van, AT_SEA);
  await day.scatter(5, { driverId: van.id });
  expect(await day.optimise(van)).toMatchObject({
    estimated: true,
    offRoadTaskIds: [],
  });
});

test('a road fault keeps the order', async ({ day }) => {
  const [van] = day.drivers;
  const tasks = await day.scatter(8, { driverId: van.id });
  vi.spyOn(day.server.context.roads, 'matrix').mockRejectedValue(
    new ApiError(502, 'road_engine', () => 'Down')
  );
  const { body } = await ask(day).expect(502);
  expect(body.error.message).toBe(MESSAGES.notOptimised());
  expect((await day.routeOf(van)).taskIds).toEqual(idsOf(tasks));
});

test.for([
  ['a task is started', (day, task) => day.work(day.drivers[0], task, 'start')],
  ['a pin moves', (day, task) => day.edit(task, day.houses[5])],
  [
    'the vehicle changes',
    day => day.equip(day.drivers[0], { vehicle: 'bicycle' }),
  ],
])('the order stays if %s meanwhile', async ([, interfere], { day }) => {
  const [van] = day.drivers;
  const tasks = await day.scatter(8, { driverId: van.id });
  const { roads } = day.server.context;
  vi.spyOn(roads, 'matrix').mockImplementationOnce(async (...question) => {
    await interfere(day, tasks[3]);
    return roads.matrix(...question);
  });
  const { body } = await ask(day).expect(409);
  expect(body.error.message).toBe(MESSAGES.notOptimised());
  expect((await day.routeOf(van)).taskIds).toEqual(idsOf(tasks));
});

test('never makes a route longer or later', async ({ day }) => {
  const house = fc
    .noBias(fc.nat(day.houses.length - 1))
    .map(index => day.houses[index]);
  const afterEight = (minutes: number) =>
    toIso(toMillis(at('08:00')) + minutes * MINUTE_MS);
  const window = fc
    .tuple(fc.nat(150), fc.nat(60), fc.boolean())
    .map(([opens, lasts, hasStart]) => ({
      windowStart: hasStart ? afterEight(opens) : null,
      windowEnd: afterEight(opens + lasts),
    }));
  const stops = fc.array(
    fc.tuple(house, fc.option(window, { freq: 2 }), fc.nat(25)),
    { minLength: 2, maxLength: 12 }
  );
  const place = fc.option(house.map(placeAt), { freq: 2 });

  await fc.assert(
    fc.asyncProperty(
      stops,
      place,
      place,
      async (drafts, startPlace, endPlace) => {
        const van = await day.firm.addMember('driver');
        await day.equip(van, { startPlace, endPlace });
        const tasks = await day.add(
          drafts.map(([point, times, durationMin]) => ({
            ...point,
            ...times,
            durationMin,
            driverId: van.id,
          }))
        );
        const before = await day.routeOf(van);
        const { route, distanceM, previousDistanceM } = await day.optimise(van);
        const { members } = await poll(day.admin);
        const delaysOn = (order: Route) => {
          const { arrivals } = forecastRoute({
            date: TODAY,
            timezone: 'Europe/London',
            nowMs: toMillis(at('06:00')),
            tasks,
            route: order,
            driver: members.find(({ id }) => id === van.id),
          });
          const late = [...arrivals.values()].filter(({ lateS }) => lateS > 0);
          return {
            stops: late.length,
            seconds: late.reduce((sum, { lateS }) => sum + lateS, 0),
          };
        };
        expect(route.taskIds.toSorted()).toEqual(idsOf(tasks).sort());
        expect([previousDistanceM, distanceM]).toEqual([
          before.distanceM,
          route.distanceM,
        ]);
        expect(distanceM).toBeLessThanOrEqual(previousDistanceM);
        expect(delaysOn(route).stops).toBeLessThanOrEqual(
          delaysOn(before).stops
        );
        expect(delaysOn(route).seconds).toBeLessThanOrEqual(
          delaysOn(before).seconds
        );
      }
    ),
    { seed: 7, numRuns: 20 }
  );
});

test("works again once the planner's thread has died", async ({ day }) => {
  const [first, second] = day.drivers;
  for (const { id } of [first, second])
    await day.add([0, 3, 1, 2].map(lng => ({ lat: 0, lng, driverId: id })));
  await day.optimise(first);
  const { threads } = day.server.context.solver['quick']['pool'];
  expect(threads).not.toHaveLength(0);
  await Promise.all(threads.map(thread => thread.terminate()));
  expect((await day.optimise(second)).alreadyBest).toBe(false);
});

test('an overloaded route is offered an order with a reload, if its driver reloads', async ({
  day,
}) => {
  const [van] = day.drivers;
  await day.equip(van, { startPlace: placeAt(day.houses[0]), capacity: 20 });
  await day.scatter(8, { load: 4, driverId: van.id });
  expect((await day.optimise(van)).alternative).toBeNull();

  await day.equip(van, { reloadMin: 10 });
  const { brokenLimits, alternative } = await day.optimise(van);
  expect(brokenLimits).toEqual([{ code: 'over_capacity', amount: 12 }]);
  const orders = [{ driverId: van.id, date: TODAY, steps: alternative.steps }];
  await day.admin.post('/moves', { orders }).expect(200);
  expect(await day.optimise(van)).toMatchObject({
    brokenLimits: [],
    alternative: null,
  });
});
