// Pairs, reloads, windows and each driver's own week, through the API.
import { randomUUID } from 'node:crypto';
import { addDays, instantAt, RELOAD, taskStep } from '@vanward/shared';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import type { Firm } from '../../../../../../test/support/firm';
import { readPdf } from '../../../../../../test/support/pdf';
import { measuredRoutes } from '../../../../../../test/support/planning';
import {
  act,
  editTask,
  poll,
  readTask,
  tap,
  wholeStop,
} from '../../../../../../test/support/work';

const test = testWithFirm();
const DEPOT = { address: 'The bakery', lat: 52.05, lng: -1 };
const at = (date: string, time: string) =>
  instantAt(date, time, 'Europe/London');
const between = (date: string, start: string, end: string) => ({
  windowStart: at(date, start),
  windowEnd: at(date, end),
});

function pairFor(firm: Firm, job: object = {}) {
  const half = (title: string) => ({
    ...DEPOT,
    id: randomUUID(),
    title,
    date: firm.today(),
  });
  return { pickup: { ...half('Collect'), ...job }, drop: half('Deliver') };
}
const addPair = async (firm: Firm, halves: object) =>
  (await firm.admin.post('/tasks/pairs', halves).expect(201)).body;

test('a pair is made once in one call, moves together, and cannot be reversed', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const job = {
    driverId: ana.id,
    weight: 2.5,
    skills: ['Chilled'],
    priority: 'urgent',
  };
  const halves = pairFor(firm, job);
  const { pickup, drop } = await addPair(firm, halves);
  expect(drop).toMatchObject({
    ...job,
    pickupId: pickup.id,
    routeIndex: 1,
    version: 1,
  });
  expect(await addPair(firm, halves)).toEqual({ pickup, drop });

  const moves = [{ tasks: [drop], driverId: ana.id, beforeTaskId: pickup.id }];
  const refused = await admin.post('/moves', { moves }).expect(422);
  expect(refused.body.error.code).toBe('drop_before_pickup');

  const sheet = await admin
    .get('/exports/run-sheets')
    .query({ date: drop.date })
    .expect(200);
  expect((await readPdf(sheet.body)).text).toMatch(
    /Urgent · Pickup for stop 2 · Needs Chilled.*2\.5 kg.*Drop from stop 1/s
  );

  await editTask(admin, drop, { driverId: ben.id });
  expect((await poll(ben)).routes).toMatchObject([
    { taskIds: [pickup.id, drop.id] },
  ]);
  expect((await poll(ana)).tasks).toEqual([]);
});

test('a pair with a fault is not made at all, and a drop needs a pickup of its own firm', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const { pickup, drop } = pairFor(firm, { driverId: ana.id });
  for (const fault of [
    { driverId: ben.id },
    { id: pickup.id },
    { date: '2020-01-01' },
  ])
    await admin
      .post('/tasks/pairs', { pickup, drop: { ...drop, ...fault } })
      .expect(422);
  await admin
    .post('/tasks', { ...drop, type: 'delivery', pickupId: randomUUID() })
    .expect(422);
  expect((await poll(admin)).tasks).toEqual([]);
});

test('the drop of a failed pickup is flagged, and goes with the second try', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const { pickup, drop } = await addPair(
    firm,
    pairFor(firm, { driverId: ana.id })
  );
  await act(ana, tap(pickup, 'fail', { reason: 'Not packed' }));
  expect((await readTask(ana, drop)).flags).toEqual(['pickup_missed']);

  const again = {
    id: randomUUID(),
    date: addDays(firm.today(), 1),
    driverId: ben.id,
  };
  await admin.post(`/tasks/${pickup.id}/retry`, again).expect(201);
  expect(await readTask(ben, drop)).toMatchObject({
    pickupId: again.id,
    date: again.date,
    routeIndex: 1,
    flags: [],
  });
});

test('a job has one reference and one load, and each half names the other', async ({
  firm,
  admin,
}) => {
  const halves = pairFor(firm, { reference: 'J1', load: 4 });
  const { pickup, drop } = await addPair(firm, {
    ...halves,
    drop: { ...halves.drop, reference: 'J1' },
  });
  await admin
    .post('/tasks', {
      ...halves.drop,
      id: randomUUID(),
      type: 'delivery',
      reference: 'J1',
    })
    .expect(422);

  await editTask(admin, drop, { load: 1 });
  await editTask(admin, pickup, { priority: 'urgent' });
  const job = { load: 1, priority: 'urgent' };
  for (const [half, { id }] of [
    [pickup, drop],
    [drop, pickup],
  ])
    expect(await readTask(admin, half)).toMatchObject({
      ...job,
      otherHalf: { ...job, id },
    });
});

test('a drop that is completed before its pickup is kept and flagged', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const reversed = await addPair(firm, pairFor(firm, { driverId: ana.id }));
  const inOrder = await addPair(firm, pairFor(firm, { driverId: ana.id }));
  const stops = [reversed.drop, reversed.pickup, inOrder.pickup, inOrder.drop];
  await act(ana, ...stops.flatMap(stop => wholeStop(stop, ago)));
  expect(
    await Promise.all(stops.map(stop => readTask(admin, stop)))
  ).toMatchObject(
    [['completed_before_pickup'], [], [], []].map(flags => ({
      state: 'completed',
      flags,
    }))
  );
});

test('a reload is confirmed once, and is kept though dispatch has taken it out', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const day = { driverId: ana.id, date: firm.today() };
  await admin.patch(`/members/${ana.id}`, { startPlace: DEPOT }).expect(200);
  const tasks = [
    await firm.addTask(day),
    await firm.addTask(day),
    await firm.addTask(day),
  ];
  const [a, b, c] = tasks.map(task => taskStep(task.id));
  const order = (...steps) =>
    admin.post('/moves', { orders: [{ ...day, steps }] }).expect(200);
  const confirm = (number, at) =>
    ana.post('/reloads', { date: day.date, number, at }).expect(204);
  const made = doneAt => ({ ...RELOAD, doneAt });

  await order(a, RELOAD, b, RELOAD, c);
  await act(ana, ...wholeStop(tasks[0], ago));
  await confirm(1, ago(12));
  await confirm(1, ago(11));
  expect((await poll(admin)).routes[0].steps).toEqual([
    a,
    made(ago(12)),
    b,
    RELOAD,
    c,
  ]);

  await order(a, RELOAD, b, c);
  await act(ana, ...wholeStop(tasks[1], ago));
  await confirm(2, ago(5));
  expect((await poll(admin)).routes[0].steps).toEqual([
    a,
    made(ago(12)),
    b,
    made(ago(5)),
    c,
  ]);
});

test('a driver who is deactivated after the pickup is named as holding the goods', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const { pickup, drop } = await addPair(
    firm,
    pairFor(firm, { driverId: ana.id })
  );
  await act(ana, ...wholeStop(pickup, ago));
  expect((await poll(ana)).routes[0].departedAt).toBe(ago(30));
  await admin.patch(`/members/${ana.id}`, { active: false }).expect(200);
  expect(await readTask(admin, drop)).toMatchObject({
    driverId: null,
    goodsWithId: ana.id,
  });
});

test('new tasks with windows take their places in order of time', async ({
  firm,
  ana,
}) => {
  const date = addDays(firm.today(), 1);
  for (const [start, end] of [
    ['15:00', '16:00'],
    ['09:00', '10:00'],
    ['11:30', '12:30'],
  ])
    await firm.addTask({
      title: start,
      date,
      driverId: ana.id,
      ...between(date, start, end),
    });
  expect((await poll(ana)).tasks.map(task => task.title)).toEqual([
    '09:00',
    '11:30',
    '15:00',
  ]);
});

test('a route is measured, stored and printed with its reload and break', async ({
  firm,
  admin,
  ana,
}) => {
  const date = addDays(firm.today(), 1);
  await admin.patch('/organisation', { loadUnit: 'crates' }).expect(200);
  await admin
    .patch(`/members/${ana.id}`, {
      startPlace: DEPOT,
      endPlace: DEPOT,
      reloadMin: 20,
      workBreak: { earliest: '10:00', latest: '10:30', minutes: 30 },
    })
    .expect(200);
  const stop = { date, driverId: ana.id, lat: 52, lng: -1, durationMin: 120 };
  const a = await firm.addTask({ ...stop, load: 30 });
  const b = await firm.addTask({ ...stop, load: 12 });
  const [direct] = await measuredRoutes(admin, date);

  const steps = [taskStep(a.id), RELOAD, taskStep(b.id)];
  await admin
    .post('/moves', { orders: [{ driverId: ana.id, date, steps }] })
    .expect(200);
  const [route] = await measuredRoutes(admin, date);
  expect(route.steps.map(step => step.kind)).toEqual([
    'task',
    'break',
    'reload',
    'task',
  ]);
  expect(route.version).toBe(direct.version + 1);
  expect(route.distanceM / direct.distanceM).toBeCloseTo(2);

  const sheet = await admin
    .get('/exports/run-sheets')
    .query({ date })
    .expect(200);
  expect((await readPdf(sheet.body)).text).toMatch(
    /Leave The bakery · Load 30 crates.*About 08:\d\d.*Break.*Reload · Load 12 crates.*End at The bakery/s
  );
});

test("a dispatcher's dated exception reaches the driver by the poll, and can be removed", async ({
  firm,
  ana,
}) => {
  const dispatcher = await firm.addMember('dispatcher');
  const date = addDays(firm.today(), 2);
  const path = `/members/${ana.id}/days/${date}`;
  const { cursor } = await poll(ana);
  await dispatcher.put(path, {}).expect(400);
  await dispatcher.put(path, { off: true }).expect(200);
  expect((await poll(ana, { cursor })).members[0].days).toEqual({
    [date]: { off: true },
  });
  expect((await dispatcher.delete(path).expect(200)).body.days).toEqual({});
});

test('drivers follow their depot when it moves', async ({ admin, ana }) => {
  const depot = { ...DEPOT, id: randomUUID(), name: 'North' };
  const home = { ...DEPOT, lat: 53 };
  await admin.patch('/organisation', { depots: [depot] }).expect(200);
  await admin.patch(`/members/${ana.id}`, {
    startPlace: DEPOT,
    endPlace: home,
  });
  await admin.patch('/organisation', { depots: [{ ...depot, lat: 51 }] });
  expect((await poll(ana)).members).toMatchObject([
    { startPlace: { lat: 51 }, endPlace: home },
  ]);
});

test("open tasks keep their clock times when the firm's zone changes", async ({
  firm,
  admin,
}) => {
  const date = addDays(firm.today(), 1);
  const booked = { date, ...between(date, '09:00', '10:00') };
  const [open, closed] = [
    await firm.addTask(booked),
    await firm.addTask(booked),
  ];
  await act(admin, tap(closed, 'cancel'));
  await admin.patch('/organisation', { timezone: 'Asia/Tokyo' }).expect(200);
  expect((await readTask(admin, open)).windowStart).toBe(
    `${date}T00:00:00.000Z`
  );
  expect((await readTask(admin, closed)).windowStart).toBe(booked.windowStart);
});

test('a second try drops a window that has passed, and is offered again if it is cancelled', async ({
  server,
  firm,
  admin,
}) => {
  const date = firm.today();
  server.clock.set(at(date, '23:50'));
  const task = await firm.addTask(between(date, '09:00', '10:00'));
  await act(admin, tap(task, 'fail', { reason: 'Shut' }));
  const retry = async (day: string) =>
    (
      await admin
        .post(`/tasks/${task.id}/retry`, { id: randomUUID(), date: day })
        .expect(201)
    ).body;

  const today = await retry(date);
  expect(today).toMatchObject({ windowStart: null, windowEnd: null });
  await act(admin, tap(today, 'cancel'));
  expect((await readTask(admin, task)).retriedAsId).toBeNull();
  const tomorrow = addDays(date, 1);
  expect(await retry(tomorrow)).toMatchObject(
    between(tomorrow, '09:00', '10:00')
  );
});

test('a task left under way on another day is listed until it is moved', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const date = addDays(firm.today(), -1);
  const old = await firm.addTask({ driverId: ana.id, date });
  await act(ana, tap(old, 'start'));
  await act(ben, tap(await firm.addTask({ driverId: ben.id }), 'start'));
  const listed = async () =>
    (await admin.get('/attention/left-active')).body.tasks;
  expect(await listed()).toMatchObject([{ id: old.id }]);
  expect((await editTask(admin, old, { date: firm.today() })).state).toBe(
    'assigned'
  );
  expect(await listed()).toEqual([]);
});

test('other days are listed while work waits on them', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const day = (ahead: number) => addDays(firm.today(), ahead);
  const add = (ahead: number, driverId: string | null = ana.id) =>
    firm.addTask({ date: day(ahead), driverId });
  const dismiss = async task => {
    const { version } = await readTask(admin, task);
    await admin
      .put(`/tasks/${task.id}/review`, { version, reviewed: true })
      .expect(200);
  };
  const listed = async () =>
    (await admin.get('/attention/days').expect(200)).body.days;
  for (const ahead of [-8, 0, 1]) await add(ahead);
  await dismiss(await add(-3, null));
  const forgotten = await add(-3, null);
  const shut = await add(-1);
  await act(ana, tap(shut, 'fail', { reason: 'No one there' }));
  const booked = await add(20, ben.id);
  await admin
    .put(`/members/${ben.id}/days/${day(20)}`, { off: true })
    .expect(200);
  expect(await listed()).toEqual([
    { date: day(-3), kinds: ['unfinished'] },
    { date: day(-1), kinds: ['failed'] },
    { date: day(20), kinds: ['day_off'] },
  ]);

  await editTask(admin, forgotten, { date: day(0) });
  await dismiss(shut);
  await editTask(admin, booked, { driverId: ana.id });
  expect(await listed()).toEqual([]);
});

test('a drop that is cancelled with its goods aboard is flagged, until it is made after all', async ({
  firm,
  admin,
  ana,
}) => {
  const flagsOf = async task => (await readTask(admin, task)).flags;
  const early = await addPair(firm, pairFor(firm, { driverId: ana.id }));
  await act(admin, tap(early.drop, 'cancel'), tap(early.pickup, 'cancel'));
  expect(await flagsOf(early.drop)).toEqual([]);

  const { pickup, drop } = await addPair(
    firm,
    pairFor(firm, { driverId: ana.id })
  );
  await act(
    ana,
    tap(pickup, 'start'),
    tap(pickup, 'arrive'),
    tap(pickup, 'complete')
  );
  await act(admin, tap(drop, 'cancel'));
  expect(await flagsOf(drop)).toEqual(['cancelled_after_pickup']);
  await act(ana, tap(drop, 'complete'));
  expect(await flagsOf(drop)).toEqual(['completed_after_cancel']);
});

test('so is one whose pickup is made afterwards, unless another drop has taken its place', async ({
  firm,
  admin,
  ana,
}) => {
  async function flagsAfterPickup(meanwhile?) {
    const { pickup, drop } = await addPair(
      firm,
      pairFor(firm, { driverId: ana.id })
    );
    await act(admin, tap(drop, 'cancel'));
    await meanwhile?.(pickup);
    await act(
      ana,
      tap(pickup, 'start'),
      tap(pickup, 'arrive'),
      tap(pickup, 'complete')
    );
    return (await readTask(admin, drop)).flags;
  }
  expect(await flagsAfterPickup()).toEqual(['cancelled_after_pickup']);
  expect(
    await flagsAfterPickup(({ id }) => firm.addTask({ pickupId: id }))
  ).toEqual([]);
});
