// Location, alerts, downloads and diagnostics during a shift, against the real server.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vanward/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { foregroundChanged } from '../../packages/mobile/src/store/connectionSlice';
import { startDriverSession } from '../../packages/mobile/src/store/driver/startDriverSession';
import {
  screenFailed,
  sessionEnded,
} from '../../packages/mobile/src/store/events';
import { startPolling } from '../../packages/mobile/src/store/live/polling';
import { openStore } from '../../packages/mobile/src/store/openStore';
import { selectStrandedPointCount } from '../../packages/mobile/src/store/outbox/outboxSelectors';
import { takeStep } from '../../packages/mobile/src/store/outbox/taps';
import {
  setShift,
  windDown,
} from '../../packages/mobile/src/store/shift/shiftThunks';
import { eachPhone } from './support/eachPhone';
import { bootDevice, createHardware } from './support/memoryDevice';
import { drawPicture } from '../support/pictures';
import { poll } from '../support/work';

const newPhone = eachPhone();

const METRE = 1 / 111_195;

async function startShift({ withTask = true, ...device } = {}) {
  const phone = await newPhone();
  const { firm, driver, hardware, network, time } = phone;
  Object.assign(hardware, device);
  const task =
    withTask && (await firm.addTask({ driverId: driver.id, title: 'Flour' }));
  const app = await phone.launch();
  network.behave(path => (path === '/locations' ? 'request-lost' : null));
  await app.dispatch(setShift(true));
  let north = 0;
  const pointCount = () =>
    [...hardware.values.keys()].filter(key => key.includes('/points/')).length;

  /** Whether a fix that much later and further on is kept. */
  async function keeps(seconds = 30, metres = 0) {
    const before = pointCount();
    time.pass(seconds * 1000);
    north += metres;
    await app.moveTo({ lat: 52 + north * METRE, lng: -1 });
    return pointCount() > before;
  }
  const reported = async () =>
    (await firm.admin.get('/members')).body.members.find(
      ({ id }) => id === driver.id
    ).diagnostics;
  return { ...phone, task, app, keeps, reported };
}

test('a fix is kept every 30 s or 50 m, until the shift ends', async () => {
  const { app, keeps } = await startShift();
  expect([
    await keeps(1),
    await keeps(29, 49),
    await keeps(1),
    await keeps(1, 51),
    await keeps(1, 1),
  ]).toEqual([true, false, true, true, false]);
  await app.dispatch(setShift(false));
  expect(await keeps()).toBe(false);
});

test('a shift ended by an unset clock does not end the next one', async () => {
  const { app, driver, network, time } = await startShift();
  network.cut();
  time.setPhoneAhead(MINUTE_MS - time.now());
  await app.dispatch(setShift(false));
  time.setPhoneAhead(0);
  time.pass(MINUTE_MS);
  await app.dispatch(setShift(true));
  time.pass(MINUTE_MS);
  network.mend();
  await app.sendAll();
  expect((await driver.get('/me')).body.member.onShift).toBe(true);
});

test('sign-out sends the last points, ends the shift and stops sampling', async () => {
  const { app, firm, driver, hardware, network, time, keeps } =
    await startShift();
  await keeps();
  time.pass(1000);
  network.mend();
  await app.dispatch(windDown());
  app.dispatch(sessionEnded({ byServer: false }));

  expect([await keeps(), hardware.notice]).toEqual([false, null]);
  expect((await driver.get('/me')).body.member.onShift).toBe(false);
  expect(
    (await driver.get('/me/trail').query({ date: firm.today() })).body
      .pointCount
  ).toBe(1);
});

test('sampling pauses after two hours without work, and resumes in the background when some arrives', async () => {
  const { app, firm, driver, hardware, keeps } = await startShift({
    withTask: false,
  });
  expect(await keeps((2 * HOUR_MS - MINUTE_MS) / 1000)).toBe(true);
  expect(await keeps(60)).toBe(false);
  expect(hardware.notice.body).toBe('Location is paused until you have a task');

  app.dispatch(foregroundChanged(false));
  await firm.addTask({ driverId: driver.id, title: 'Yeast' });
  app.tick();
  await expect
    .poll(() => hardware.notice)
    .toEqual({
      title: 'Next: Yeast',
      body: 'Your route changed. Added: Yeast',
    });
  expect(hardware.alerts).toMatchObject([
    { title: 'Your route changed', body: 'Added: Yeast' },
  ]);
  expect(await keeps()).toBe(true);
});

test('an unread change expires after four days, though no newer one arrives', async () => {
  const { launch, firm, driver, time } = await newPhone();
  const app = await launch();
  const unreadCount = () => app.getState().shift.unreadChanges.length;
  await firm.addTask({ driverId: driver.id });
  await app.poll();
  expect(unreadCount()).toBe(1);
  time.pass(4 * DAY_MS + HOUR_MS);
  await app.poll();
  expect(unreadCount()).toBe(0);
});

test('what changed while the app was closed is told, though the poll is ready before the driver’s screens', async () => {
  const { launch, firm, driver, hardware, network } = await newPhone();
  const earlier = await launch();
  // Only the polling loop marks the stored route as this driver's.
  const stopPolling = earlier.dispatch(startPolling());
  stopPolling();
  await earlier.poll();
  earlier.crash();
  await firm.addTask({ driverId: driver.id, title: 'Yeast' });
  const { dispatch, getState } = await openStore(
    bootDevice(hardware, network.url).device
  );
  onTestFinished(() => void dispatch(sessionEnded({ byServer: false })));
  const call = dispatch((_dispatch, _getState, { http }) =>
    vi.spyOn(http, 'call')
  );
  onTestFinished(dispatch(startPolling()));
  await Promise.all(call.mock.results.map(({ value }) => value));
  await dispatch(startDriverSession());
  await expect
    .poll(() => getState().shift.unreadChanges)
    .toMatchObject([{ text: 'Added: Yeast' }]);
});

test('a phone that sleeps once sampling pauses tells the driver and dispatch first', async () => {
  const { app, firm, driver, hardware, keeps, reported } = await startShift({
    withTask: false,
    runsWithoutWatch: false,
  });
  await app.sendAll();
  const { cursor } = await poll(firm.admin);
  app.dispatch(foregroundChanged(false));
  await keeps((2 * HOUR_MS) / 1000);
  expect(hardware.alerts).toMatchObject([
    { body: 'Location is paused. Open Vanward to check for new work.' },
  ]);
  await expect.poll(reported).toMatchObject({ locationState: 'paused' });
  await expect
    .poll(
      async () =>
        (await firm.admin.get('/changes').query({ cursor, hold: false })).body
          .members
    )
    .toMatchObject([{ id: driver.id, locationPaused: true }]);
});

test('location that is switched off is told, but not a moment under a bridge', async () => {
  const { app, hardware, time, keeps, reported } = await startShift();
  await keeps();
  app.giveFault('unavailable');
  expect(app.getState().shift.noPosition).toBe(false);
  time.pass(MINUTE_MS);
  app.tick();
  expect(hardware.notice.body).toBe('Your location cannot be found');
  await expect.poll(reported).toMatchObject({ locationState: 'no_position' });
  await keeps();
  await expect.poll(reported).toMatchObject({ locationState: 'on' });
});

test('sharing resumes after a restart, also where the permission was forgotten', async () => {
  const { app, hardware, launch } = await startShift();
  await app.poll();
  app.crash();
  hardware.permission = 'not-asked';
  const reopened = await launch();
  await reopened.moveTo({ lat: 52, lng: -1 });
  expect(reopened.getState().outbox.points).toHaveLength(1);
});

test('another phone shares nothing until asked to, and a late end from the first does not stop it', async () => {
  const { app, driver, network, time, launch } = await startShift();
  await app.sendAll();
  network.cut();
  time.pass(MINUTE_MS);
  await app.dispatch(setShift(false));
  await network.quiet();
  app.crash();

  network.behave(path => (path === '/shift' ? 'request-lost' : null));
  time.pass(MINUTE_MS);
  const other = await launch(driver, createHardware());
  await other.moveTo({ lat: 53, lng: -1 });
  expect(other.getState().shift.lastFix).toBeNull();

  network.mend();
  await other.dispatch(setShift(true));
  await other.sendAll();
  const first = await launch();
  await first.sendAll();
  time.pass(MINUTE_MS);
  await other.poll();
  await other.moveTo({ lat: 54, lng: -1 });
  await first.moveTo({ lat: 55, lng: -1 });
  await other.sendAll();
  expect(first.getState().shift.lastFix).toBeNull();
  expect((await driver.get('/me')).body.member).toMatchObject({
    onShift: true,
    lastLat: 54,
  });
});

test('points that do not get through count as unsent, though the poll does', async () => {
  const { app, network, keeps } = await startShift();
  await keeps();
  await app.poll();
  await expect.poll(() => selectStrandedPointCount(app.getState())).toBe(1);
  network.mend();
  await app.sendAll();
  expect(selectStrandedPointCount(app.getState())).toBe(0);
});

test('without the background permission, only the foreground is sampled', async () => {
  const { app, keeps } = await startShift({ permission: 'foreground-only' });
  expect(await keeps()).toBe(true);
  app.dispatch(foregroundChanged(false));
  expect(await keeps()).toBe(false);
  app.dispatch(foregroundChanged(true));
  expect(await keeps()).toBe(true);
});

test("today's documents download unasked, and leave with their task", async () => {
  const { app, firm, hardware, task } = await startShift();
  await firm.admin
    .post(`/tasks/${task.id}/documents`)
    .attach('file', await drawPicture(0), 'Gate.png')
    .expect(201);
  await app.poll();
  await expect.poll(() => hardware.files.size).toBe(1);

  await firm.admin
    .patch(`/tasks/${task.id}`, {
      version: app.tasks()[0].version,
      driverId: null,
    })
    .expect(200);
  await app.poll();
  await expect.poll(() => hardware.files.size).toBe(0);
});

test('diagnostics tell the team about the phone, its unsent work and its errors', async () => {
  const { app, network, time, task, reported } = await startShift({
    permission: 'foreground-only',
  });
  network.behave(path => (path === '/actions' ? 'overloaded' : null));
  await app.dispatch(takeStep({ taskId: task.id, type: 'start' }));
  app.dispatch(screenFailed('No such \0thing'));

  await expect
    .poll(() => {
      time.pass(MINUTE_MS);
      app.tick();
      return reported();
    })
    .toMatchObject({
      device: 'Simulated, Android 15',
      locationPermission: 'foreground_only',
      batteryLevel: 0.8,
      unsentCount: 1,
      errors: [{ message: 'A screen failed: No such thing' }],
    });
  network.mend();
  await app.sendAll();
  await expect.poll(reported).toMatchObject({ unsentCount: 0 });
});
