import { randomUUID } from 'node:crypto';
import {
  addDays,
  instantAt,
  MINUTE_MS,
  toIso,
  toMillis,
} from '@vanward/shared';
import fc from 'fast-check';
import { expect, test as plainTest } from 'vitest';
import {
  addClient,
  addOrder,
  CAFE,
  comingTasks,
} from '../../../../../../test/support/clients';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { measuredRoutes } from '../../../../../../test/support/planning';
import {
  act,
  editTask,
  poll,
  readTask,
  tap,
} from '../../../../../../test/support/work';
import { straightTrip } from '../../roads/estimates';
import { estimateRatio } from '../estimate';
import { learn } from '../learn';

const test = testWithFirm();

const DEPOT = { address: 'The Depot', lat: 52, lng: -1 };
const house = (number: number) => ({ lat: 52 + number / 50, lng: -1 });
const HOUSE_TO_HOUSE_S = straightTrip(house(0), house(1), 'car').durationS;

/** Gives the function with which a driver makes one visit after another, some days ago. */
function dayOf(firm, driver, daysAgo = 1, from = '08:00') {
  const date = addDays(firm.today(), -daysAgo);
  let nowMs = toMillis(instantAt(date, from, firm.organisation.timezone));
  const after = (seconds: number) => ({ at: toIso((nowMs += seconds * 1000)) });
  return async ({
    doorMin = 5,
    driveS = 60,
    waitMin = 0,
    spot = {},
    ...fields
  } = {}) => {
    const opensMs = nowMs + driveS * 1000 + waitMin * MINUTE_MS;
    const task = await firm.addTask({
      driverId: driver.id,
      date,
      ...(waitMin && { windowStart: toIso(opensMs) }),
      ...fields,
    });
    const statuses = await act(
      driver,
      tap(task, 'start', after(0)),
      tap(task, 'arrive', after(driveS)),
      tap(task, 'complete', { ...after((waitMin + doorMin) * 60), ...spot })
    );
    expect(statuses).toEqual(['applied', 'applied', 'applied']);
    return task;
  };
}

const durationOf = async (admin, task) =>
  (await readTask(admin, task)).durationMin;
const learntDurations = async (admin, query = {}) =>
  (await admin.get('/learnt/durations').query(query).expect(200)).body;

plainTest('an estimate lies between what was assumed and what was seen', () => {
  const seconds = fc.array(fc.integer({ min: 20, max: 36_000 }), {
    maxLength: 30,
  });
  fc.assert(
    fc.property(seconds, fc.integer({ min: 1, max: 60 }), (times, assumed) => {
      const minutes = [assumed, ...times.map(time => time / 60)];
      const estimate = estimateRatio(
        times.map(time => ({ seconds: time, expectedS: 60 })),
        assumed
      );
      expect(estimate).toBeGreaterThan(Math.min(...minutes) - 1e-6);
      expect(estimate).toBeLessThan(Math.max(...minutes) + 1e-6);
      if (times.length < 5) expect(estimate).toBe(assumed);
    }),
    { seed: 1, examples: [[[300, 300, 300, 300, 300], 5]] }
  );
});

test('the fifth visit sets the duration of new and waiting tasks, but never a typed one', async ({
  firm,
  admin,
  ana,
}) => {
  const { id: clientId } = await addClient(firm);
  await addOrder(firm, { clientId, weekdays: [1, 2, 3, 4, 5, 6, 7] });
  const waiting = await firm.addTask({ clientId });
  const typed = await firm.addTask({ clientId, durationMin: 5 });
  const visit = dayOf(firm, ana);
  for (const doorMin of [11, 12, 13, 12]) await visit({ clientId, doorMin });
  expect((await firm.addTask({ clientId })).durationMin).toBe(5);

  await visit({ clientId, doorMin: 12 });
  expect(await firm.addTask({ clientId })).toMatchObject({
    durationMin: 12,
    durationTyped: false,
  });
  await expect.poll(() => durationOf(admin, waiting)).toBe(12);
  expect((await readTask(admin, waiting)).version).toBe(waiting.version);
  const others = (await comingTasks(firm)).filter(
    task => task.durationMin !== 12
  );
  expect(others.map(task => task.id)).toEqual([typed.id]);
  expect(
    (await editTask(admin, typed, { durationMin: null })).durationMin
  ).toBe(12);
  expect((await editTask(admin, typed, { type: 'service' })).durationMin).toBe(
    5
  );

  await admin.patch(`/clients/${clientId}`, { durationMin: 20 }).expect(200);
  expect(await durationOf(admin, waiting)).toBe(20);
  expect((await firm.addTask({ clientId })).durationMin).toBe(20);
  await admin.patch(`/clients/${clientId}`, { durationMin: null }).expect(200);
  expect(await durationOf(admin, waiting)).toBe(12);

  await admin.patch('/organisation', { learnTimes: false }).expect(200);
  expect((await firm.addTask({ clientId })).durationMin).toBe(5);
  await expect.poll(() => durationOf(admin, waiting)).toBe(5);
});

test("a client's own time comes before the type's, and waits, late taps and one-offs count for neither", async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const { id: clientId } = await addClient(firm);
  const visit = dayOf(firm, ana, 1, '05:00');
  for (const doorMin of [15, 14, 16, 15, 190])
    await visit({ clientId, doorMin });
  for (let count = 0; count < 6; count++)
    await visit({ doorMin: 2, waitMin: 10 });
  await visit({ doorMin: 0.1 });
  await visit({ doorMin: 7 });
  await visit({ ...house(1), driveS: 3, doorMin: 2 });
  await learn(server.context, firm.organisation.id);

  expect(await learntDurations(admin)).toMatchObject({
    delivery: { durationMin: 2, source: 'type', visits: 12 },
    service: { durationMin: 5, source: 'default', visits: 0 },
  });
  expect((await learntDurations(admin, { clientId })).delivery).toEqual({
    durationMin: 15,
    source: 'client',
    visits: 5,
  });
  const stranger = await addClient(firm, { name: 'New in town' });
  expect((await firm.addTask({ clientId: stranger.id })).durationMin).toBe(2);
});

test("a route takes the pace of its vehicle and hours, in plans, prices and the driver's list", async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const cy = await firm.addMember('driver', 'Cy');
  const date = addDays(firm.today(), 1);
  for (const [driver, start, end, vehicle] of [
    [ana, '07:00', '10:00', 'car'],
    [ben, '13:00', '16:00', 'car'],
    [cy, '07:00', '10:00', 'bicycle'],
  ]) {
    await admin
      .patch(`/members/${driver.id}`, {
        startPlace: DEPOT,
        workHours: { start, end },
        vehicle,
      })
      .expect(200);
    await firm.addTask({
      ...house(1),
      date,
      driverId: driver.id,
      locked: true,
    });
  }
  const paceIn = (routes, { id }, vehicle = 'car') =>
    Number(
      (
        routes.find(
          route => route.driverId === id && (route.date ?? date) === date
        ).legs[0].durationS / straightTrip(DEPOT, house(1), vehicle).durationS
      ).toFixed(1)
    );
  const pacesIn = routes => [
    paceIn(routes, ana),
    paceIn(routes, ben),
    paceIn(routes, cy, 'bicycle'),
  ];
  const paces = async () => pacesIn(await measuredRoutes(admin, date));
  expect(await paces()).toEqual([1, 1, 1]);

  await admin.patch('/organisation', { paces: { car: 1.3 } }).expect(200);
  await expect.poll(paces).toEqual([1.3, 1.3, 1]);

  for (const [driver, from, pace] of [
    [ben, '07:10', 2],
    [ana, '13:10', 1],
  ]) {
    const visit = dayOf(firm, driver, 1, from);
    for (const number of [1, 2, 3, 4, 5])
      await visit({ ...house(number), driveS: HOUSE_TO_HOUSE_S * pace });
  }
  await expect.poll(paces).toEqual([2, 1, 1]);
  expect(paceIn((await poll(ana)).routes, ana)).toBe(2);

  const driverIds = [ana.id, ben.id, cy.id];
  const further = await firm.addTask({ ...house(2), date });
  const plan = await admin
    .post('/plans', { id: randomUUID(), date, driverIds })
    .expect(200);
  expect(pacesIn(plan.body.routes)).toEqual([2, 1, 1]);
  const price = await admin
    .post('/routes/prices', { driverId: ana.id, date, taskIds: [further.id] })
    .expect(200);
  expect(price.body.unplaced.addedS / HOUSE_TO_HOUSE_S).toBeCloseTo(2, 1);

  await admin.patch('/organisation', { learnTimes: false }).expect(200);
  await expect.poll(paces).toEqual([1.3, 1.3, 1]);
});

test('a pin is suggested where completions agree, and one call moves it everywhere', async ({
  firm,
  admin,
  ana,
}) => {
  const client = await addClient(firm);
  const { name: _name, ...place } = CAFE;
  const gate = { lat: 52.01434, lng: CAFE.lng };
  const farm = { address: 'Hill Farm', ...house(3) };
  await admin.patch(`/members/${ana.id}`, { endPlace: DEPOT }).expect(200);
  const suggested = async (query = {}) =>
    (await admin.get('/better-pins').query(query).expect(200)).body.pins;

  for (const daysAgo of [5, 4, 3]) {
    expect(await suggested()).toEqual([]);
    const visit = dayOf(firm, ana, daysAgo);
    await visit({ ...farm, spot: house(3.1) });
    await visit({ ...place, clientId: client.id, spot: gate });
    await visit({ ...house(1), spot: house(1 + daysAgo / 10) });
    await visit({ ...house(2), spot: house(0) });
  }
  expect((await suggested()).map(pin => pin.address)).toEqual([
    CAFE.address,
    farm.address,
  ]);
  expect(await suggested({ clientId: client.id })).toEqual([
    { ...place, better: gate, clientName: CAFE.name, visits: 3 },
  ]);

  await admin.post('/better-pins', { ...farm, better: null }).expect(204);
  expect(await suggested()).toHaveLength(1);
  const coming = [
    await firm.addTask({ ...place, clientId: client.id }),
    await firm.addTask(place),
    await firm.addTask({ ...place, address: '6 Market Street' }),
  ];
  await admin.post('/better-pins', { ...place, better: gate }).expect(204);
  const moved = await Promise.all(coming.map(task => readTask(admin, task)));
  expect(moved.map(task => task.lat)).toEqual([gate.lat, gate.lat, CAFE.lat]);
  expect((await admin.get(`/clients/${client.id}`)).body).toMatchObject(gate);
  expect((await admin.get('/pins')).body.pins).toMatchObject([gate]);
  expect(await suggested()).toEqual([]);
});

test('a suggested pin lasts no longer than the location history', async ({
  firm,
  admin,
  ana,
}) => {
  for (const daysAgo of [5, 4, 3])
    await dayOf(firm, ana, daysAgo)({ spot: house(0.1) });
  expect((await admin.get('/better-pins')).body.pins).toHaveLength(1);
  await admin.patch('/organisation', { locationRetentionDays: 2 }).expect(200);
  expect((await admin.get('/better-pins')).body.pins).toEqual([]);
});
