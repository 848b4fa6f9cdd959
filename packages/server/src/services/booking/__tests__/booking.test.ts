import { randomUUID } from 'node:crypto';
import {
  addDays,
  formatWindow,
  instantAt,
  isTask,
  oneWindow,
  toMillis,
} from '@vanward/shared';
import fc from 'fast-check';
import { expect } from 'vitest';
import { addClient } from '../../../../../../test/support/clients';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import {
  addTasks,
  measuredRoutes,
} from '../../../../../../test/support/planning';
import { act, readTask, tap } from '../../../../../../test/support/work';
import {
  listDrivers,
  loadDriverDays,
  momentOf,
} from '../../planning/driverDays';
import { assessDay, worsenedLimits } from '../../planning/measuring/measureDay';

const test = testWithFirm();

const ZONE = 'Europe/London';
const MONDAY = '2091-01-01';
const DEPOT = { address: 'The Depot', lat: 52, lng: -1 };
const at = (time: string, date = MONDAY) => instantAt(date, time, ZONE);

const job = (fields = {}) => ({
  id: randomUUID(),
  title: 'Boiler',
  type: 'service',
  address: '2 Mill Lane',
  lat: 52.02,
  lng: -1,
  durationMin: 60,
  ...fields,
});
const hire = (admin, { id }, profile = {}) =>
  admin
    .patch(`/members/${id}`, {
      startPlace: DEPOT,
      endPlace: DEPOT,
      workHours: { start: '09:00', end: '15:00' },
      ...profile,
    })
    .expect(200);
const ask = async (admin, request) =>
  (
    await admin
      .post('/bookings/offers', { from: MONDAY, ...request })
      .expect(200)
  ).body;
const windowsOn = ({ offers }, date = MONDAY) =>
  offers
    .filter(offer => offer.date === date)
    .map(offer => formatWindow(offer, ZONE))
    .sort();

async function assessAll({ context }, { organisation }, date = MONDAY) {
  const drivers = await listDrivers(context.db, organisation.id);
  const days = await loadDriverDays(context.db, organisation.id, drivers, date);
  const moment = momentOf(context, organisation);
  return Promise.all(days.map(day => assessDay(context.roads, day, moment)));
}

test('the cheapest slot is beside work already booked, and the second to book it is told', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  for (const driver of [ana, ben]) await hire(admin, driver);
  const date = addDays(MONDAY, 3);
  const neighbour = await firm.addTask(
    job({
      date,
      driverId: ben.id,
      lat: 52.021,
      windowStart: at('11:00', date),
      windowEnd: at('11:15', date),
    })
  );
  const [one, other] = [job(), job()];
  const { offers } = await ask(admin, { task: one });
  expect(new Set(offers.map(offer => offer.date)).size).toBe(14);
  const [offer] = offers;
  expect(offer).toMatchObject({ date, driverId: ben.id, waitS: 0 });
  expect(offer.addedS).toBeLessThan(5);

  const answers = await Promise.all(
    [one, other].map(task => admin.post('/bookings', { task, offer }))
  );
  const [booked, refused] = answers.sort((a, b) => a.status - b.status);
  expect([booked.status, refused.status]).toEqual([201, 409]);
  const { windowStart, windowEnd } = offer;
  expect(booked.body).toMatchObject({
    date,
    driverId: ben.id,
    windowStart,
    windowEnd,
  });
  const [route] = await measuredRoutes(admin, date);
  expect(route.taskIds.toSorted()).toEqual(
    [neighbour.id, booked.body.id].sort()
  );

  const again = await admin
    .post('/bookings', { task: { ...one, id: booked.body.id }, offer })
    .expect(201);
  expect(again.body).toEqual(booked.body);
});

test('offers keep to skills, days off, closed days and opening hours, also when they are booked', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  await hire(admin, ana, {
    skills: ['Gas'],
    capacity: 10,
    weekdays: { 6: { off: true } },
  });
  await hire(admin, ben);
  await admin
    .put('/closed-days', {
      version: 0,
      weekdays: [2],
      weekdayOrders: 'skip',
      closures: [],
    })
    .expect(200);
  const hours = [{ start: '10:30', end: '13:30' }];
  const client = await addClient(firm, {
    openingHours: { 1: hours, 2: hours, 6: hours },
  });
  const task = {
    id: randomUUID(),
    title: 'Boiler',
    type: 'service',
    clientId: client.id,
    skills: ['gas'],
  };

  const found = await ask(admin, { task });
  expect(
    new Set(found.offers.map(offer => `${offer.date} ${offer.driverId}`))
  ).toEqual(
    new Set([`${MONDAY} ${ana.id}`, `${addDays(MONDAY, 7)} ${ana.id}`])
  );
  expect(windowsOn(found)).toEqual(['10:30–12:30', '12:30–13:30']);
  expect((await ask(admin, { task, driverId: ben.id })).obstacle).toBe(
    'skills_missing'
  );
  expect((await ask(admin, { task: { ...task, load: 11 } })).obstacle).toBe(
    'no_room'
  );

  const [offer] = found.offers;
  await admin
    .put(`/members/${ana.id}/days/${offer.date}`, { off: true })
    .expect(200);
  await admin.post('/bookings', { task, offer }).expect(409);
  await admin.get(`/tasks/${task.id}`).expect(404);
});

test('a window that was promised is kept, whether or not its task has a driver', async ({
  firm,
  admin,
  ana,
}) => {
  await hire(admin, ana);
  const tuesday = addDays(MONDAY, 1);
  for (const [date, driverId] of [
    [MONDAY, ana.id],
    [tuesday, null],
  ])
    await firm.addTask(
      job({
        date,
        driverId,
        durationMin: 240,
        windowStart: at('09:00', date),
        windowEnd: at('09:30', date),
      })
    );
  const found = await ask(admin, { task: job() });
  expect(windowsOn(found)).toEqual(['13:00–15:00']);
  expect(windowsOn(found, tuesday)).toEqual(['13:00–15:00']);
});

test('a stored drop is booked anew with its pickup and its edits, unless it has changed', async ({
  admin,
  ana,
  ben,
}) => {
  for (const driver of [ana, ben]) await hire(admin, driver);
  const half = fields =>
    job({ ...fields, type: undefined, date: MONDAY, driverId: ana.id });
  const { pickup, drop } = (
    await admin
      .post('/tasks/pairs', {
        pickup: half({ readyAt: at('11:00') }),
        drop: half({ lat: 52.04 }),
      })
      .expect(201)
  ).body;
  const edit = {
    id: drop.id,
    version: drop.version,
    fields: { notes: 'Side door' },
  };
  const friday = addDays(MONDAY, 4);
  const found = await ask(admin, { edit, driverId: ben.id });
  expect(windowsOn(found, friday)).toEqual(['11:00–13:00', '13:00–15:00']);
  await admin
    .post('/bookings/offers', {
      edit: { id: pickup.id, version: pickup.version },
    })
    .expect(409);

  const offer = found.offers.find(({ date }) => date === friday);
  const booked = await admin.post('/bookings', { edit, offer }).expect(201);
  expect(booked.body).toMatchObject({
    date: friday,
    driverId: ben.id,
    notes: 'Side door',
    routeIndex: 1,
  });
  expect(await readTask(admin, pickup)).toMatchObject({
    driverId: ben.id,
    readyAt: at('11:00', friday),
  });
  await admin.post('/bookings', { edit, offer: found.offers[0] }).expect(409);
});

test('today has only the time that is left, and a van that has left goes back for the goods', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  await hire(admin, ana, { reloadMin: 10 });
  const date = addDays(firm.today(), 1);
  server.clock.set(at('11:20', date));
  await act(
    ana,
    tap(await firm.addTask(job({ driverId: ana.id })), 'start', {
      at: at('11:19', date),
    })
  );
  const task = job({ type: 'delivery', load: 1, durationMin: 5 });
  const found = await ask(admin, { task, from: '2020-01-01' });
  expect(windowsOn(found, date)).toEqual(['11:30–13:30', '13:30–15:00']);

  const offer = found.offers.find(one => one.date === date);
  server.clock.set(at('08:00', addDays(date, 1)));
  await admin.post('/bookings', { task, offer }).expect(409);
  server.clock.set(at('11:21', date));
  await admin.post('/bookings', { task, offer }).expect(201);
  const [route] = await measuredRoutes(admin, date);
  expect(route.steps.map(step => step.kind)).toEqual([
    'task',
    'reload',
    'task',
  ]);
});

test('a day that is booked until it is full breaks no limit, and no free window goes unoffered', async ({
  server,
  firm,
  admin,
  ana,
  ben,
}) => {
  const workBreak = { earliest: '11:30', latest: '13:00', minutes: 30 };
  await hire(admin, ana, { workBreak, capacity: 8, reloadMin: 15 });
  await hire(admin, ben, { maxDayMin: 300, capacity: 12 });
  await admin.patch('/organisation', { paces: { car: 1.3 } }).expect(200);
  const place = fc.record({
    lat: fc.nat(40).map(step => 51.98 + step / 1000),
    lng: fc.nat(60).map(step => -1.03 + step / 1000),
    durationMin: fc.constantFrom(5, 20, 45),
  });
  const calls = fc.sample(
    fc.noBias(
      fc.record({
        to: place,
        from: fc.option(place, { freq: 2 }),
        load: fc.nat(4),
        choice: fc.nat(),
      })
    ),
    { seed: 3, numRuns: 16 }
  );
  const [sample] = await addTasks(server, firm, [
    job({ type: 'delivery', date: '2090-01-01' }),
  ]);

  let refusals = 0;
  for (const { to, from, load, choice } of calls) {
    const task = job({ ...to, load, type: 'delivery' });
    const request = {
      task,
      ...(from && { pickup: job({ ...from, type: undefined }) }),
    };
    const found = await ask(admin, { ...request, from: addDays(MONDAY, -13) });
    const before = await assessAll(server, firm);
    for (const window of from
      ? []
      : ['09:00–11:00', '11:00–13:00', '13:00–15:00']) {
      if (windowsOn(found).includes(window)) continue;
      refusals++;
      const [start, end] = window.split('–').map(time => at(time));
      const tried = {
        ...sample,
        ...task,
        ...oneWindow(start, end),
        date: MONDAY,
        state: 'assigned',
      };
      for (const route of before)
        for (let index = 0; index <= route.day.waiting.length; index++) {
          const day = {
            ...route.day,
            waiting: route.day.waiting.toSpliced(index, 0, tried),
          };
          const after = await assessDay(
            server.context.roads,
            day,
            route.situation
          );
          expect(worsenedLimits(route, after)).not.toEqual([]);
        }
    }

    const offers = found.offers.filter(offer => offer.date === MONDAY);
    const offer = offers[choice % offers.length];
    if (!offer) continue;
    await admin.post('/bookings', { ...request, offer }).expect(201);
    const index = before.findIndex(
      ({ day }) => day.driver.id === offer.driverId
    );
    const after = (await assessAll(server, firm))[index];
    expect(after.brokenLimits).toEqual([]);
    expect(after.figures.durationS - before[index].figures.durationS).toBe(
      offer.addedS
    );
    expect(after.forecast.arrivals.get(task.id).atMs).toBe(
      toMillis(offer.arrivalAt)
    );
  }
  const booked = (await assessAll(server, firm)).flatMap(({ day }) =>
    day.waiting.filter(isTask)
  );
  expect(booked.length).toBeGreaterThan(8);
  expect(refusals).toBeGreaterThan(0);
});
