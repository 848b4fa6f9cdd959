// Copying a day's routes keeps their order and clock times, and doubles nothing.
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  addClient,
  addOrder,
  CAFE,
} from '../../../../../../test/support/clients';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import {
  act,
  editTask,
  poll,
  readTask,
  tap,
} from '../../../../../../test/support/work';

/** The clocks go forward between Friday and Monday. */
const [FRIDAY, MONDAY, TUESDAY, NEXT_FRIDAY] = [
  '2031-03-28',
  '2031-03-31',
  '2031-04-01',
  '2031-04-04',
];

const test = testWithFirm().extend({
  async server({ server }, use) {
    server.clock.set(`${FRIDAY}T06:00:00Z`);
    await use(server);
  },
});

const copy = async (admin, from, to, rest = {}) =>
  (await admin.post('/route-copies', { from, to, ...rest }).expect(200)).body;

async function dayOf(admin, date: string) {
  const { tasks, routes } = await poll(admin, { from: date, to: date });
  return {
    tasks,
    task: (title: string) => tasks.find(task => task.title === title),
    stops: ({ id }) =>
      routes
        .find(route => route.driverId === id)
        ?.steps.map(
          step =>
            tasks.find(task => task.id === step.taskId)?.title ?? step.kind
        ),
  };
}

const setOrder = (admin, { id: driverId }, date: string, stops) =>
  admin
    .post('/moves', {
      orders: [
        {
          driverId,
          date,
          steps: stops.map(stop =>
            stop === 'reload'
              ? { kind: stop }
              : { kind: 'task', taskId: stop.id }
          ),
        },
      ],
    })
    .expect(200);

test('order, pairs, reloads and clock times are kept, and a second copy only adds', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  await admin
    .patch(`/members/${ana.id}`, {
      startPlace: { address: 'Depot', lat: 52.1, lng: -1 },
    })
    .expect(200);
  const add = (title, fields?) =>
    firm.addTask({ title, driverId: ana.id, ...fields });
  const early = await add('Early', {
    windowEnd: `${FRIDAY}T09:00:00Z`,
    reference: 'R1',
    durationMin: 12,
  });
  const pickup = await add('Pickup', { type: 'pickup' });
  const drop = await add('Drop', { pickupId: pickup.id });
  await setOrder(admin, ana, FRIDAY, [pickup, drop, 'reload', early]);
  await act(admin, tap(await add('Called off'), 'cancel'));
  await add('Ben’s', { driverId: ben.id });
  await add('Nobody’s', { driverId: null });

  const request = { from: FRIDAY, to: MONDAY, driverIds: [ana.id] };
  const { body: preview } = await admin
    .post('/route-copies/preview', request)
    .expect(200);
  expect(preview.routes).toMatchObject([{ driverName: 'Ana', copied: 3 }]);
  expect((await dayOf(admin, MONDAY)).tasks).toEqual([]);
  expect(await copy(admin, FRIDAY, MONDAY, request)).toEqual(preview);

  const { task, stops, tasks } = await dayOf(admin, MONDAY);
  expect(tasks).toHaveLength(3);
  expect(stops(ana)).toEqual(['Pickup', 'Drop', 'reload', 'Early']);
  expect(task('Drop').pickupId).toBe(task('Pickup').id);
  expect(task('Early')).toMatchObject({
    windowEnd: `${MONDAY}T08:00:00.000Z`,
    reference: null,
    durationMin: 12,
  });

  await setOrder(admin, ana, MONDAY, ['Early', 'Pickup', 'Drop'].map(task));
  await editTask(admin, task('Early'), { title: 'Renamed' });
  await add('Added');
  await Promise.all([copy(admin, FRIDAY, MONDAY), copy(admin, FRIDAY, MONDAY)]);
  const after = await dayOf(admin, MONDAY);
  expect(after.stops(ana)).toEqual(['Renamed', 'Pickup', 'Drop', 'Added']);
  expect(after.stops(ben)).toEqual(['Ben’s']);
});

test('work that the day has already takes its place, and a standing order is never copied', async ({
  firm,
  admin,
  ana,
}) => {
  await addOrder(firm, { title: 'Daily', weekdays: [1, 2, 5] });
  await addOrder(firm, { title: 'Fridays', weekdays: [5] });
  const friday = await dayOf(admin, FRIDAY);
  for (const title of ['Daily', 'Fridays'])
    await editTask(admin, friday.task(title), { driverId: ana.id });
  await firm.addTask({ title: 'Plain', driverId: ana.id });

  for (const date of [MONDAY, TUESDAY])
    expect((await copy(admin, FRIDAY, date)).routes).toMatchObject([
      { copied: 1, placed: 1, skipped: 1, kept: 0 },
    ]);
  expect((await copy(admin, MONDAY, TUESDAY)).routes).toMatchObject([
    { copied: 0, placed: 0, kept: 2 },
  ]);
  const tuesday = await dayOf(admin, TUESDAY);
  expect(tuesday.tasks).toHaveLength(2);
  expect(tuesday.stops(ana)).toEqual(['Daily', 'Plain']);
});

test('the work of a driver who is off or gone is copied unassigned', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  await firm.addTask({ title: 'Ana’s', driverId: ana.id, locked: true });
  const failed = await firm.addTask({ driverId: ben.id });
  await act(admin, tap(failed, 'fail', { reason: 'Shut' }));
  await admin.put(`/members/${ana.id}/days/${MONDAY}`, { off: true });
  await admin.patch(`/members/${ben.id}`, { active: false }).expect(200);
  expect((await copy(admin, FRIDAY, MONDAY)).routes).toMatchObject([
    { driver: 'off' },
    { driver: 'gone' },
  ]);
  const fresh = { state: 'unassigned', locked: false, failReason: null };
  expect((await dayOf(admin, MONDAY)).tasks).toMatchObject([fresh, fresh]);
});

test('a second try counts once, and an erased client not at all', async ({
  firm,
  admin,
  ana,
}) => {
  const client = await addClient(firm);
  const failed = await firm.addTask({ driverId: ana.id });
  for (const task of [
    failed,
    await firm.addTask({ driverId: ana.id, clientId: client.id }),
  ])
    await act(admin, tap(task, 'fail', { reason: 'Shut' }));
  await admin
    .post(`/tasks/${failed.id}/retry`, {
      id: randomUUID(),
      date: FRIDAY,
      driverId: ana.id,
    })
    .expect(201);
  await admin.delete(`/clients/${client.id}`).expect(204);
  await copy(admin, FRIDAY, MONDAY);
  expect((await dayOf(admin, MONDAY)).stops(ana)).toEqual(['Parcel']);
});

test('a copy or a duplicate goes to where the client is now', async ({
  firm,
  admin,
  ana,
}) => {
  const { id: clientId } = await addClient(firm, { phone: '01632 960001' });
  const { address, lat, lng } = CAFE;
  const past = await firm.addTask({
    address,
    lat,
    lng,
    driverId: ana.id,
    clientId,
  });
  await act(admin, tap(past, 'fail', { reason: 'Moved away' }));
  const place = { address: '9 New Road', lat: 52.2, lng: -1.2 };
  await admin
    .patch(`/clients/${clientId}`, { ...place, phone: '01632 960002' })
    .expect(200);
  const present = { ...place, clientPhone: '01632 960002' };

  await copy(admin, FRIDAY, MONDAY);
  expect((await dayOf(admin, MONDAY)).tasks).toMatchObject([present]);
  await firm.addTask({ ...place, clientId, date: TUESDAY });
  expect((await copy(admin, FRIDAY, TUESDAY)).routes).toMatchObject([
    { copied: 0, placed: 1 },
  ]);
  expect((await readTask(admin, past)).clientEdits).toMatchObject({
    [past.id]: present,
  });
  expect((await readTask(ana, past)).clientEdits).toBeUndefined();
});

test('a drop is linked to the copy of a pickup on an earlier day', async ({
  firm,
  admin,
  ana,
}) => {
  const { id: pickupId } = await firm.addTask({
    type: 'pickup',
    driverId: ana.id,
  });
  await firm.addTask({ pickupId, date: MONDAY, driverId: ana.id });
  await copy(admin, FRIDAY, TUESDAY);
  await copy(admin, MONDAY, NEXT_FRIDAY);
  const [pickup] = (await dayOf(admin, TUESDAY)).tasks;
  expect((await dayOf(admin, NEXT_FRIDAY)).tasks).toMatchObject([
    { pickupId: pickup.id },
  ]);
});

test('the same day and past days are refused', async ({ admin }) => {
  for (const to of [MONDAY, '2031-03-27'])
    await admin.post('/route-copies', { from: MONDAY, to }).expect(422);
});
