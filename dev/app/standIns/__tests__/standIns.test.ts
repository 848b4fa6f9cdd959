// The dev stand-ins, following a driver on the real server.
import { haversineM } from '@vanward/shared';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { makeFirm } from '../../../../test/support/firm';
import { startTestServer } from '../../../../test/support/server';
import { act, poll, tap } from '../../../../test/support/work';
import { createPolledPushChannel } from '../polledPushChannel';
import { createSimulatedVan } from '../simulatedVan';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

it('raises a notice for a new task, but not for those already held', async () => {
  const {
    drivers: [driver],
    addTask,
  } = await makeFirm(server);
  await addTask({ driverId: driver.id });
  const notices = { requestPermission: vi.fn(), show: vi.fn() };
  const [onList, onMessage] = [vi.fn(), vi.fn()];
  const channel = createPolledPushChannel(notices, onList);
  channel.onMessage(onMessage);
  const { unregister } = await channel.register({
    serverUrl: server.url,
    token: driver.token,
  });
  onTestFinished(unregister);
  await expect.poll(() => onList).toHaveBeenCalled();

  const task = await addTask({ driverId: driver.id, title: 'Flowers' });
  await expect.poll(() => onMessage).toHaveBeenCalled();
  expect(notices.show.mock.calls.flat()).toMatchObject([
    { title: 'New task', body: 'Flowers, 1 Test Street', taskId: task.id },
  ]);
});

it('parks the van until a task is started, then drives there at town speed', async () => {
  const {
    drivers: [driver],
    addTask,
  } = await makeFirm(server);
  const stop = await addTask({ driverId: driver.id });
  const van = createSimulatedVan();
  van.follow(await poll(driver));
  let last = van.fixAt(0);
  expect(haversineM(last, stop)).toBeGreaterThan(200);
  expect(van.fixAt(1000)).toMatchObject({ lat: last.lat, speedMps: 0 });

  await act(driver, tap(stop, 'start'));
  van.follow(await poll(driver));
  for (let second = 2; second < 90; second += 1) {
    const fix = van.fixAt(second * 1000);
    expect(haversineM(last, fix)).toBeLessThan(13);
    last = fix;
  }
  expect(last).toMatchObject({ lat: stop.lat, lng: stop.lng, speedMps: 0 });
});

it("parks the van at the driver's start place, if there is one", async () => {
  const {
    admin,
    drivers: [driver],
  } = await makeFirm(server);
  const depot = { lat: 52.1, lng: -1.1 };
  await admin
    .patch(`/members/${driver.id}`, {
      startPlace: { ...depot, address: 'Depot' },
    })
    .expect(200);
  const van = createSimulatedVan();
  van.follow(await poll(driver));
  expect(van.fixAt(0)).toMatchObject(depot);
});
