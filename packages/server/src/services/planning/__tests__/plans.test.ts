// What Plan day proposes, on the sample town's roads.
import {
  addDays,
  clockTimeIn,
  MAX_PLAN_STOPS,
  type Proposal,
} from '@vanward/shared';
import { expect, vi } from 'vitest';
import { makeFirm } from '../../../../../../test/support/firm';
import { someOf } from '../../../../../../test/support/planning';
import { idsOf } from '../driverDays';
import { at, AT_SEA, placeAt, testInTown, TOMORROW } from './inTown';

const test = testInTown();

const plannedIds = ({ routes }: Proposal) =>
  routes.flatMap(route => route.taskIds).sort();
const sizesOf = ({ routes }: Proposal) =>
  routes.map(route => route.taskIds.length);
const clockTime = (instant: string) => clockTimeIn(instant, 'Europe/London');

test.for(['03:00', '12:00', '23:30'])(
  'with nothing set, every task is shared out at %s, and nothing changes',
  async (time, { day }) => {
    day.server.clock.set(at(time));
    const tasks = await day.scatter(30);
    const proposal = await day.plan();
    expect(plannedIds(proposal)).toEqual(idsOf(tasks).sort());
    expect(Math.min(...sizesOf(proposal))).toBeGreaterThanOrEqual(7);
    expect(proposal).toMatchObject({
      unplanned: [],
      estimated: false,
      before: { stopCount: 0, distanceM: 0 },
      after: { stopCount: 30, lateCount: 0 },
    });
    expect(await day.lists()).toEqual([[], [], []]);
  }
);

test.for(['even_work', 'least_driving'])(
  'a hundred stops at one address are not all for one van, with %s',
  async (goal, { day }) => {
    await day.add(Array(100).fill(day.houses[9]));
    const proposal = await day.plan({ goal });
    expect(proposal.after).toMatchObject({ stopCount: 100, distanceM: 0 });
    expect(Math.max(...sizesOf(proposal))).toBeLessThanOrEqual(50);
  }
);

test('least driving sends fewer vans out of a depot', async ({ day }) => {
  const depot = placeAt(day.houses[0]);
  for (const van of day.drivers)
    await day.equip(van, { startPlace: depot, endPlace: depot });
  await day.scatter(18);
  const [even, least] = await Promise.all([
    day.plan(),
    day.plan({ goal: 'least_driving' }),
  ]);
  expect(sizesOf(even)).not.toContain(0);
  expect(sizesOf(least)).toContain(0);
  expect(least.after.durationS).toBeLessThan(even.after.durationS);
});

test('an ordinary day stretches for windows outside it, and for nothing else', async ({
  day,
}) => {
  const date = TOMORROW;
  const within = (from: string, to: string) => ({
    date,
    windowStart: at(from, date),
    windowEnd: at(to, date),
  });
  const [early] = await day.scatter(1, within('05:00', '05:30'));
  const [late] = await day.scatter(1, within('21:00', '22:00'));
  await day.scatter(5, { date, durationMin: 210 });
  const { routes, unplanned } = await day.plan({
    date,
    driverIds: [day.drivers[0].id],
  });
  const { taskIds, arrivals } = routes[0];
  expect([taskIds[0], taskIds.at(-1)]).toEqual([early.id, late.id]);
  expect(arrivals).toHaveLength(5);
  for (const arrival of arrivals.slice(1, -1))
    expect(clockTime(arrival.at) < '18:00').toBe(true);
  expect(unplanned.map(stop => stop.cause)).toEqual(['no_hours', 'no_hours']);
});

test('every window, break and capacity is kept, by the arrivals that the board will show', async ({
  day,
}) => {
  const depot = placeAt(day.houses[0]);
  for (const van of day.drivers) {
    await day.equip(van, {
      startPlace: depot,
      endPlace: depot,
      capacity: 22,
      workHours: { start: '08:00', end: '13:00' },
      workBreak: { earliest: '10:00', latest: '11:00', minutes: 30 },
    });
  }
  for (const seed of [1, 2, 3]) {
    const date = addDays(TOMORROW, seed);
    const hour = (count: number) =>
      at(`${String(8 + count).padStart(2, '0')}:00`, date);
    await day.add(
      someOf(day.houses, 60, seed).map((house, index) => ({
        ...house,
        date,
        load: 1,
        durationMin: 5 + (index % 13),
        ...(index % 3 > 0 && {
          windowStart: hour(index % 5),
          windowEnd: hour((index % 5) + 1),
        }),
      }))
    );
    const { routes, after, unplanned } = await day.plan({ date });
    expect(after).toMatchObject({
      stopCount: 60 - unplanned.length,
      lateCount: 0,
    });
    expect(unplanned.length).toBeLessThan(6);
    for (const { taskIds, arrivals } of routes) {
      expect(arrivals.map(arrival => arrival.taskId)).toEqual(taskIds);
      expect(taskIds.length).toBeLessThanOrEqual(22);
      expect(arrivals.at(-1).at < hour(5)).toBe(true);
    }
  }
});

test('at noon, started and locked tasks and other drivers are left alone', async ({
  day,
}) => {
  const [busy, idle, other] = day.drivers;
  const [done, current, locked, ...rest] = await day.scatter(12, {
    driverId: busy.id,
  });
  await day.scatter(2, { driverId: other.id });
  day.server.clock.set(at('12:00'));
  await day.work(busy, done, 'start', 'arrive', 'complete');
  await day.work(busy, current, 'start');
  await day.edit(locked, { locked: true });
  const driverIds = [busy.id, idle.id];

  expect(await day.plan({ driverIds })).toMatchObject({ changed: false });
  const proposal = await day.plan({ driverIds, scope: 'open' });
  expect(proposal.routes[0].taskIds.slice(0, 2)).toEqual([done.id, current.id]);
  expect(proposal.routes[0].taskIds).toContain(locked.id);
  expect(proposal.routes[1].taskIds.length).toBeGreaterThan(2);
  expect(proposal.routes[1].arrivals[0].at >= at('12:00')).toBe(true);
  expect(plannedIds(proposal)).toEqual(
    idsOf([done, current, locked, ...rest]).sort()
  );
});

test('each stop left out has its own cause, and a remedy that works', async ({
  day,
}) => {
  const [van] = day.drivers;
  const workHours = { start: '08:00', end: '10:00' };
  await day.equip(van, {
    workHours,
    capacity: 10,
    startPlace: placeAt(day.houses[0]),
  });
  await day.scatter(3, { load: 1 });
  const request = { driverIds: [van.id] };
  const cases = [
    ['too_heavy', { load: 20 }, ({ capacity }) => day.equip(van, { capacity })],
    [
      'window',
      { windowEnd: at('07:00') },
      ({ windowEnd }, task) => day.edit(task, { windowEnd }),
    ],
    [
      'no_hours',
      { durationMin: 180 },
      ({ hoursEnd }) =>
        day.equip(van, {
          workHours: { ...workHours, end: clockTime(hoursEnd) },
        }),
    ],
  ];
  for (const [cause, fields, follow] of cases) {
    const [task] = await day.scatter(1, fields);
    const { unplanned } = await day.plan(request);
    expect(unplanned).toMatchObject([
      {
        taskId: task.id,
        cause,
        remedy: { message: expect.stringMatching(/^Van 1 could take it with/) },
      },
    ]);
    await follow(unplanned[0].remedy, task);
    expect((await day.plan(request)).unplanned).toEqual([]);
  }
});

test('a stop off the roads is left out and does not sink the others', async ({
  day,
}) => {
  await day.equip(day.drivers[1], { vehicle: 'bicycle' });
  await day.scatter(6);
  const [adrift] = await day.add([AT_SEA]);
  expect(await day.plan()).toMatchObject({
    after: { stopCount: 6 },
    unplanned: [{ taskId: adrift.id, cause: 'no_road' }],
  });
});

test('a day outside the map is planned on straight lines, and says so', async ({
  day,
}) => {
  await day.add([0, 1, 2, 3].map(step => ({ lat: 10, lng: 10 + step / 100 })));
  expect(await day.plan()).toMatchObject({
    estimated: true,
    unplanned: [],
    after: { stopCount: 4 },
  });
});

test('bad input is refused with its cause', async ({ day }) => {
  expect(await day.plan()).toMatchObject({ changed: false, unplanned: [] });
  const stranger = (await makeFirm(day.server)).drivers[0];
  for (const driverIds of [[], [stranger.id], [day.admin.id]]) {
    const { body } = await day.askForPlan({ driverIds });
    expect(body.error.fields).toHaveProperty('driverIds');
  }
  await day.scatter(MAX_PLAN_STOPS + 1);
  const { body } = await day.askForPlan().expect(422);
  expect(body.error.message).toContain('up to 2,500 stops');
});

test('a long plan reports progress, holds up no Optimise, and ends when the caller hangs up', async ({
  day,
}) => {
  const [van, ...others] = day.drivers;
  await day.scatter(5, { driverId: van.id });
  await day.scatter(20);
  const { solver } = day.server.context;
  vi.spyOn(solver, 'plan').mockImplementationOnce((question, watch) =>
    solver.plan({ ...question, budget: { milliseconds: 600_000 } }, watch)
  );
  const id = crypto.randomUUID();
  const stage = async () =>
    (await day.admin.get(`/progress/${id}`).expect(200)).body.progress?.stage;
  const patiently = { timeout: 30_000 };
  const request = day.askForPlan({ id, driverIds: idsOf(others) });
  request.end(() => undefined);

  await expect.poll(stage, patiently).toBe('Finding the best routes');
  expect((await day.optimise(van)).taskIds).toHaveLength(5);
  request.abort();
  await expect.poll(stage, patiently).toBeUndefined();
  expect((await day.plan({ id })).unplanned).toEqual([]);
});

test('one remedy puts in a whole group, however large', async ({ day }) => {
  for (const van of day.drivers)
    await day.equip(van, { startPlace: placeAt(day.houses[0]), capacity: 10 });
  await day.scatter(260, { load: 1, durationMin: 1 });
  const plan = await day.plan();
  expect(plan.leftOut).toMatchObject([{ remedy: { stopCount: 230 } }]);
  expect((await day.remedy(plan, plan.leftOut[0].taskIds)).unplanned).toEqual(
    []
  );
});
