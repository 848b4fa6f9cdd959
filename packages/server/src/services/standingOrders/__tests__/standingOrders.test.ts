// Standing orders through the API. Today is Monday 22 March 2027, and the clocks go forward on the 28th.
import { randomUUID } from 'node:crypto';
import { clockTimeIn, DAY_MS, instantAt, NEVER_CLOSED } from '@vanward/shared';
import { beforeEach, expect } from 'vitest';
import {
  addClient,
  addOrder,
  CAFE,
  comingTasks,
} from '../../../../../../test/support/clients';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import {
  act,
  editTask,
  readTask,
  tap,
} from '../../../../../../test/support/work';
import { queueStandingOrders, runStandingOrders } from '../dailyRun';

const test = testWithFirm();
const ZONE = 'Europe/London';
const march = (day: number) => `2027-03-${day}`;

beforeEach(({ server }) => server.clock.set('2027-03-22T04:00:00Z'));

const days = async firm =>
  (await comingTasks(firm)).map(task => Number(task.date.slice(8)));
const valuesOf = async (firm, field) =>
  (await comingTasks(firm)).map(task => task[field]);

async function change({ admin }, { id }, changes) {
  const { version } = (await admin.get(`/standing-orders/${id}`)).body;
  return (
    await admin
      .patch(`/standing-orders/${id}`, { ...changes, version })
      .expect(200)
  ).body;
}

async function close({ admin }, closures, weekdays = []) {
  const { version } = (await admin.get('/closed-days')).body;
  const closed = { ...NEVER_CLOSED, version, weekdays, closures };
  const { body: preview } = await admin
    .post('/closed-days/preview', closed)
    .expect(200);
  await admin.put('/closed-days', closed).expect(200);
  return preview;
}
const on = (date: string, orders: string) => ({ from: date, to: date, orders });

test('an order makes a fortnight of tasks at once, at one clock time, and a repeat makes no more', async ({
  firm,
  admin,
}) => {
  const order = await addOrder(firm, {
    weekdays: [1, 4],
    windowStart: '06:00',
    windowEnd: '08:00',
    load: 4,
    byWeekday: { 4: { windowStart: '22:00', windowEnd: '02:00', load: 9 } },
  });
  await admin.post('/standing-orders', order).expect(201);

  const tasks = await comingTasks(firm);
  expect(await days(firm)).toEqual([22, 25, 29, 1, 5]);
  expect(tasks.map(task => clockTimeIn(task.windowStart, ZONE))).toEqual([
    '06:00',
    '22:00',
    '06:00',
    '22:00',
    '06:00',
  ]);
  expect(tasks.map(task => task.load)).toEqual([4, 9, 4, 9, 4]);
  expect(tasks[1]).toMatchObject({
    address: CAFE.address,
    clientName: CAFE.name,
    standingOrderId: order.id,
    windowEnd: instantAt(march(26), '02:00', ZONE),
  });
});

test('each new day is made once, however many runs there are, and a moved or cancelled task is not remade', async ({
  server,
  firm,
  admin,
}) => {
  const order = await addOrder(firm, { weekdays: [3] });
  const [first, second] = await comingTasks(firm);
  await editTask(admin, first, { date: march(26) });
  await act(admin, tap(second, 'cancel'));

  server.clock.advance(2 * DAY_MS);
  await queueStandingOrders(server.context);
  await Promise.all(
    [1, 2, 3].map(() => runStandingOrders(server.context, firm.organisation.id))
  );
  expect(await days(firm)).toEqual([26, 7]);

  await change(firm, order, { weekdays: [6] });
  await change(firm, order, { weekdays: [3] });
  expect(await days(firm)).toEqual([26, 7]);

  server.clock.advance(7 * DAY_MS);
  await queueStandingOrders(server.context);
  await expect.poll(() => days(firm)).toEqual([7, 14]);
});

test('an edit reaches planned tasks, but no field changed by hand and no started task', async ({
  firm,
  admin,
  ana,
}) => {
  const order = await addOrder(firm, {
    weekdays: [1, 4],
    load: 4,
    windowStart: '06:00',
    windowEnd: '08:00',
  });
  const [started, planned, byHand] = await comingTasks(firm);
  await act(
    ana,
    tap(await editTask(admin, started, { driverId: ana.id }), 'start')
  );
  await editTask(admin, planned, { driverId: ana.id });
  await editTask(admin, byHand, {
    load: 20,
    windowEnd: instantAt(byHand.date, '09:00', ZONE),
  });

  await change(firm, order, {
    load: 6,
    title: 'Rolls',
    windowStart: '10:00',
    windowEnd: '11:00',
  });
  expect(await valuesOf(firm, 'load')).toEqual([4, 6, 20, 6, 6]);
  expect(await valuesOf(firm, 'title')).toEqual([
    'Bread',
    'Rolls',
    'Rolls',
    'Rolls',
    'Rolls',
  ]);
  expect(
    (await valuesOf(firm, 'windowStart')).map(at => clockTimeIn(at, ZONE))
  ).toEqual(['06:00', '10:00', '06:00', '10:00', '10:00']);
  expect((await readTask(admin, planned)).driverId).toBe(ana.id);
  await admin
    .patch(`/standing-orders/${order.id}`, { load: 1, version: order.version })
    .expect(409);
});

test("its tasks follow their client, except in a duration of the order's own", async ({
  firm,
  admin,
}) => {
  const client = await addClient(firm, { durationMin: 10 });
  const usual = await addOrder(firm, { clientId: client.id, weekdays: [2] });
  await addOrder(firm, { clientId: client.id, weekdays: [3], durationMin: 10 });
  await admin.patch(`/clients/${client.id}`, { durationMin: 12 }).expect(200);
  expect(await valuesOf(firm, 'durationMin')).toEqual([12, 10, 12, 10]);
  await change(firm, usual, { durationMin: 30 });
  expect(await valuesOf(firm, 'durationMin')).toEqual([30, 10, 30, 10]);
});

test('a pause and an end list what they cancel, and lifting them brings those days back', async ({
  firm,
  admin,
}) => {
  const order = await addOrder(firm, { weekdays: [2, 5] });
  const [tuesday, friday] = await comingTasks(firm);
  await editTask(admin, tuesday, { date: march(25) });
  const pauses = [{ from: march(25), to: march(28) }];

  const { body: preview } = await admin
    .post(`/standing-orders/${order.id}/preview`, { pauses })
    .expect(200);
  expect(preview).toMatchObject({
    cancelled: 2,
    moved: 0,
    tasks: [{ id: tuesday.id }, { id: friday.id }],
  });
  expect(await days(firm)).toEqual([25, 26, 30, 2]);

  await change(firm, order, { pauses, until: march(31) });
  expect(await days(firm)).toEqual([30]);
  await change(firm, order, { pauses: [], until: null });
  expect(await days(firm)).toEqual([26, 30, 2]);
});

test("a closed day skips its orders or moves them beside an open day's own, and opening it undoes that", async ({
  firm,
  admin,
  ana,
}) => {
  await addOrder(firm, {
    weekdays: [1, 5],
    load: 1,
    byWeekday: { 1: { load: 7 } },
  });
  await editTask(admin, (await comingTasks(firm))[2], { driverId: ana.id });

  const preview = await close(firm, [on(march(29), 'before')], [6, 7]);
  expect(preview).toMatchObject({
    moved: 1,
    cancelled: 0,
    tasks: [{ date: march(29), movesTo: march(26), driverId: ana.id }],
  });
  expect(await days(firm)).toEqual([22, 26, 26, 2, 5]);
  expect(await valuesOf(firm, 'load')).toEqual([7, 1, 7, 1, 7]);

  const mixed = await close(firm, [
    on(march(29), 'after'),
    on('2027-04-02', 'skip'),
  ]);
  expect(mixed.tasks.map(task => task.movesTo)).toEqual([null, march(30)]);
  expect(await days(firm)).toEqual([22, 26, 30, 5]);
  await close(firm, []);
  expect(await days(firm)).toEqual([22, 26, 29, 2, 5]);
  await admin.put('/closed-days', NEVER_CLOSED).expect(409);
});

test('a task that cannot move holds up no other', async ({ firm, admin }) => {
  await addOrder(firm, { weekdays: [2], type: 'pickup', until: march(23) });
  await addOrder(firm, { weekdays: [2], until: march(23) });
  const [pickup] = await comingTasks(firm);
  await firm.addTask({ pickupId: pickup.id, date: march(24) });
  await close(firm, [{ from: march(23), to: march(24), orders: 'after' }]);
  expect(await days(firm)).toEqual([23, 24, 25]);
  expect((await readTask(admin, pickup)).date).toBe(march(23));
});

test('an order that is called after its client takes their new name', async ({
  firm,
  admin,
}) => {
  const order = await addOrder(firm, { weekdays: [2], title: CAFE.name });
  await admin
    .patch(`/clients/${order.clientId}`, { name: 'Quay Café' })
    .expect(200);
  await change(firm, order, { weekdays: [2, 3] });
  expect(await valuesOf(firm, 'title')).toEqual(Array(4).fill('Quay Café'));
});

test('work from a closure past the fortnight is made in time to be done before it', async ({
  firm,
}) => {
  await close(firm, [
    { from: '2027-04-05', to: '2027-04-11', orders: 'before' },
  ]);
  await addOrder(firm, { weekdays: [5] });
  expect(await days(firm)).toEqual([26, 2, 4]);
});

test('a pair is made to repeat from either half, with a client saved for it', async ({
  firm,
  admin,
}) => {
  const half = (title, lat) => ({
    id: randomUUID(),
    title,
    address: title,
    lat,
    lng: -1,
    date: march(23),
  });
  const { body: pair } = await admin
    .post('/tasks/pairs', {
      pickup: { ...half('Laundry', 52), load: 3 },
      drop: half('Hotel', 52.1),
    })
    .expect(201);
  const { body: order } = await admin
    .post(`/tasks/${pair.pickup.id}/repeat`, {
      id: randomUUID(),
      weekdays: [2],
    })
    .expect(201);
  await admin
    .post(`/tasks/${pair.drop.id}/repeat`, { id: randomUUID(), weekdays: [2] })
    .expect(409);

  const [, drop, nextPickup, nextDrop] = await comingTasks(firm);
  expect(await days(firm)).toEqual([23, 23, 30, 30]);
  expect(drop).toMatchObject({ id: pair.drop.id, clientId: order.clientId });
  expect(nextPickup).toMatchObject({
    address: 'Laundry',
    type: 'pickup',
    load: 3,
  });
  expect(nextDrop).toMatchObject({ address: 'Hotel', pickupId: nextPickup.id });

  await change(firm, order, { load: 5 });
  expect(await valuesOf(firm, 'load')).toEqual([5, 5, 5, 5]);
  await close(firm, [on(march(30), 'after'), on(march(23), 'skip')]);
  expect(await days(firm)).toEqual([31, 31]);
});

test('"from now on" reaches later tasks only, and earlier ones still follow the next edit', async ({
  firm,
  admin,
}) => {
  const order = await addOrder(firm, { weekdays: [1, 4], load: 4 });
  const third = (await comingTasks(firm))[2];
  await editTask(admin, third, { load: 8 });
  await admin
    .post(`/tasks/${third.id}/from-now-on`, { fields: ['load'] })
    .expect(200);
  expect(await valuesOf(firm, 'load')).toEqual([4, 4, 8, 8, 8]);
  await change(firm, order, { notes: 'Side door' });
  expect(await valuesOf(firm, 'load')).toEqual([4, 4, 8, 8, 8]);
  await change(firm, order, { load: 2 });
  expect(await valuesOf(firm, 'load')).toEqual([2, 2, 2, 2, 2]);
});

test('a new date "from now on" changes the weekday', async ({
  server,
  firm,
  admin,
}) => {
  await addOrder(firm, { weekdays: [1] });
  const second = (await comingTasks(firm))[1];
  await editTask(admin, second, { date: march(30) });
  const { body: order } = await admin
    .post(`/tasks/${second.id}/from-now-on`, { fields: ['date'] })
    .expect(200);
  expect(order.weekdays).toEqual([2]);
  expect(await days(firm)).toEqual([22, 30]);
  server.clock.advance(DAY_MS);
  await runStandingOrders(server.context, firm.organisation.id);
  expect(await days(firm)).toEqual([30, 6]);
});
