// What happened stays as it was, whatever is done to the task afterwards.
import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS } from '@vanward/shared';
import { parse } from 'csv-parse/sync';
import { describe, expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { readPdf } from '../../../../../../test/support/pdf';
import { drawPicture } from '../../../../../../test/support/pictures';
import {
  act,
  editTask,
  readTask,
  tap,
  wholeStop,
} from '../../../../../../test/support/work';
import { sweepExpiredPoints } from '../../locations/erase';

const test = testWithFirm();

const north = metres => ({ lat: 52 + metres / 111_194.93, lng: -1 });

const readDay = async (admin, path, date, driver?) => {
  const { body, text } = await admin
    .get(path)
    .query({ from: date, to: date, driverId: driver?.id })
    .expect(200);
  return path.startsWith('/exports')
    ? parse(text, { bom: true, columns: true })
    : body;
};
const totalsOf = async (admin, date, driver?) =>
  (await readDay(admin, '/analytics', date, driver)).totals;

const proofOf = async (admin, task, query = {}) =>
  readPdf(
    (
      await admin
        .get(`/tasks/${task.id}/proof.pdf`)
        .query(query)
        .responseType('blob')
        .expect(200)
    ).body
  );

async function drive(driver, from, until, metres) {
  await driver.put('/shift', { onShift: true, at: from }).expect(200);
  const points = [
    { at: from, ...north(0) },
    { at: until, ...north(metres) },
  ].map(point => ({ id: randomUUID(), accuracyM: 5, ...point }));
  await driver.post('/locations', { points }).expect(204);
}

async function addPhoto(driver, task, takenAt) {
  const id = randomUUID();
  await driver
    .post(`/tasks/${task.id}/proofs`)
    .field({ id, kind: 'photo', takenAt })
    .attach('file', await drawPicture(1), 'photo.png')
    .expect(201);
  return id;
}

test('a task handed over counts for each driver what they drove', async ({
  server,
  firm,
  admin,
  ana,
  ben,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  await act(ana, tap(task, 'start', { at: ago(50) }));
  server.clock.set(ago(10));
  const bens = await editTask(admin, task, { driverId: ben.id });
  server.clock.set(ago(0));
  await act(
    ben,
    tap(bens, 'start', { at: ago(8) }),
    tap(bens, 'arrive', { at: ago(3) }),
    tap(bens, 'complete', { at: ago(1) })
  );
  await drive(ana, ago(50), ago(11), 32_000);
  await drive(ben, ago(8), ago(3), 1600);
  const photoIds = [
    await addPhoto(ana, task, ago(20)),
    await addPhoto(ben, task, ago(2)),
  ];

  const { visits, metrics } = await readTask(admin, task);
  const anasSeconds = visits[0].driveSeconds;
  expect(Math.floor(anasSeconds / 60)).toBe(40);
  const anas = { driveSeconds: anasSeconds, distanceM: 32_000 };
  const bensFigures = { driveSeconds: 300, distanceM: 1600 };
  expect(visits).toMatchObject([
    {
      driverName: 'Ana',
      state: 'unfinished',
      proofIds: [photoIds[0]],
      ...anas,
    },
    {
      driverName: 'Ben',
      state: 'completed',
      proofIds: [photoIds[1]],
      ...bensFigures,
    },
  ]);
  expect(metrics.distanceM).toBe(33_600);
  expect((await readTask(ben, task)).visits).toEqual([visits[1]]);
  expect((await proofOf(admin, task)).imageCount).toBe(1);

  const { date } = task;
  expect(await totalsOf(admin, date, ana)).toMatchObject({
    completed: 0,
    ...anas,
  });
  expect(await totalsOf(admin, date, ben)).toMatchObject({
    completed: 1,
    ...bensFigures,
  });
  expect(await totalsOf(admin, date)).toMatchObject({ tasks: 1, visits: 2 });
  expect(await readDay(admin, '/analytics/tasks', date, ana)).toMatchObject({
    tasks: [{ id: task.id, state: 'unfinished', ...anas }],
  });
  expect(await readDay(admin, '/exports/visits', date, ana)).toMatchObject([
    { Driver: 'Ana', Status: 'Not finished', 'Distance (km)': '32' },
  ]);
  expect(await readDay(admin, '/exports/tasks', date)).toMatchObject([
    { Driver: 'Ben', 'Drive time (min)': '5' },
  ]);

  await admin.patch(`/members/${ana.id}`, { role: 'dispatcher' }).expect(200);
  expect((await readDay(admin, '/analytics', date)).driverIds.sort()).toEqual(
    [ana.id, ben.id].sort()
  );
});

test('a failure keeps its proof, its count and its expired link when the task is cancelled', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  const { body: link } = await admin.post(`/tasks/${task.id}/tracking-link`);
  await act(ana, tap(task, 'fail', { reason: 'Nobody home' }));
  server.clock.advance(5 * DAY_MS);
  await server.nobody.get(`/tracking/${link.token}`).expect(404);

  const at = server.clock.now().toISOString();
  expect(await act(admin, tap(task, 'cancel', { version: 2, at }))).toEqual([
    'applied',
  ]);
  await server.nobody.get(`/tracking/${link.token}`).expect(404);
  expect((await proofOf(admin, task)).text).toContain('Nobody home');
  expect(await totalsOf(admin, task.date)).toMatchObject({ failed: 1 });
});

test('editing a closed task changes neither its visit nor its proof', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id, windowEnd: ago(21) });
  const steps = wholeStop(task, ago);
  steps[3].signature = { proofId: randomUUID(), signerName: 'Zoë' };
  await act(ana, ...steps);
  const { visits } = await readTask(admin, task);
  await editTask(admin, task, {
    windowEnd: ago(0),
    address: '9 Other Road',
    lat: 52,
    lng: -1,
    title: 'Piano',
  });

  expect((await readTask(admin, task)).visits).toEqual(visits);
  expect(await totalsOf(admin, task.date)).toMatchObject({
    onTime: 0,
    late: 1,
  });
  expect(await readDay(admin, '/exports/tasks', task.date)).toMatchObject([
    { 'On time': 'No' },
  ]);
  const { text } = await proofOf(admin, task);
  expect(text).toMatch(/Parcel.*1 Test Street.*Zoë.*not yet sent the picture/s);
  expect(text).not.toMatch(/Other Road|Piano/);
});

test('work done offline keeps the day, address and window that the phone had', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id, windowEnd: ago(21) });
  const date = addDays(task.date, 9);
  await editTask(admin, task, { date, address: 'Second', lat: 52, lng: -1 });
  await editTask(admin, task, { address: 'Third', lat: 52, lng: -1 });
  await act(ana, ...wholeStop(task, ago));
  expect((await readTask(admin, task)).visits).toMatchObject([
    {
      date: task.date,
      address: task.address,
      windowEnd: ago(21),
      onTime: false,
    },
  ]);
  expect(await totalsOf(admin, task.date)).toMatchObject({ driveSeconds: 600 });
  expect(await totalsOf(admin, date)).toMatchObject({ driveSeconds: null });
});

test('re-dating a task under way leaves its driving on its day, and loses no offline work', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  const [start, ...offline] = wholeStop(task, ago);
  await act(ana, start);
  const { date } = await editTask(admin, task, { date: addDays(task.date, 2) });
  expect((await readTask(admin, task)).visits).toMatchObject([
    { state: 'unfinished', date: task.date },
  ]);

  expect(await act(ana, ...offline)).toEqual([
    'recorded',
    'recorded',
    'applied',
  ]);
  expect(await totalsOf(admin, task.date)).toMatchObject({
    visits: 1,
    completed: 1,
    driveSeconds: 600,
  });
  expect(await totalsOf(admin, date)).toMatchObject({ visits: 0 });
});

test('a window changed on the way counts, and one changed after the arrival does not', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id, windowEnd: ago(25) });
  await act(ana, tap(task, 'start', { at: ago(30) }));
  const onTheWay = await editTask(admin, task, { windowEnd: ago(22) });
  await act(ana, tap(onTheWay, 'arrive', { at: ago(20) }));
  const atTheDoor = await editTask(admin, task, { windowEnd: ago(0) });
  await act(ana, tap(atTheDoor, 'complete'));
  expect((await readTask(admin, task)).visits).toMatchObject([
    { windowEnd: ago(22), onTime: false },
  ]);
});

test('an arrival within the second window is on time', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const task = await firm.addTask({
    driverId: ana.id,
    windowEnd: ago(40),
    secondWindowStart: ago(25),
    secondWindowEnd: ago(15),
  });
  await act(ana, ...wholeStop(task, ago));
  expect(await totalsOf(admin, task.date)).toMatchObject({
    onTime: 1,
    late: 0,
  });
});

test('a second completion has its own proof, and the task counts once', async ({
  firm,
  admin,
  ana,
  ben,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  await act(
    ben,
    ...wholeStop(await editTask(admin, task, { driverId: ben.id }), ago)
  );
  await act(ana, ...wholeStop(task, ago));
  expect(await totalsOf(admin, task.date)).toMatchObject({
    completed: 1,
    driveSeconds: 1200,
  });
  expect((await proofOf(admin, task)).text).toContain('Ben');
  expect((await proofOf(admin, task, { visit: 2 })).text).toContain('Ana');
  await admin.get(`/tasks/${task.id}/proof.pdf?visit=3`).expect(409);
});

describe("a dispatcher's Fail", () => {
  const reason = 'Client rang';

  test('has proof and counts, even with no driver', async ({ firm, admin }) => {
    const task = await firm.addTask();
    await act(admin, tap(task, 'fail', { reason }));
    expect((await proofOf(admin, task)).text).toMatch(
      /Office entry by.*Client rang/is
    );
    expect(await totalsOf(admin, task.date)).toMatchObject({
      failed: 1,
      driveSeconds: null,
    });
  });

  test.for([0, 1])(
    "gives way to the driver's completion, with %i steps sent before it",
    async (sent, { firm, admin, ana, ago }) => {
      const task = await firm.addTask({ driverId: ana.id });
      const steps = wholeStop(task, ago);
      await act(ana, ...steps.slice(0, sent));
      await act(admin, tap(task, 'fail', { reason, version: 1 + sent }));
      await act(ana, ...steps.slice(sent, 3));
      expect(await totalsOf(admin, task.date)).toMatchObject({ failed: 1 });
      await act(ana, steps[3]);
      expect(await totalsOf(admin, task.date)).toMatchObject({
        failed: 0,
        completed: 1,
        driveSeconds: 600,
        loadSeconds: 300,
      });
    }
  );
});

test('only the distance from the pin outlives the location points', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  await act(ana, tap(task, 'fail', { reason: 'Shut', ...north(35) }));
  await editTask(admin, task, north(900));
  async function stepAfter(days) {
    server.clock.advance(days * DAY_MS);
    await sweepExpiredPoints(server.context);
    return (await readTask(admin, task)).events.at(-1);
  }
  expect(await stepAfter(89)).toMatchObject({
    ...north(35),
    metresFromPin: 35,
  });
  expect(await stepAfter(2)).toMatchObject({
    lat: null,
    lng: null,
    metresFromPin: 35,
  });
  const { text } = await proofOf(admin, task);
  expect(text).toContain('35 m');
  expect(text).not.toContain('52.000');
});
