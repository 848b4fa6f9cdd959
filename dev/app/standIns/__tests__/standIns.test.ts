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
  const stops = [
    await addTask({ driverId: driver.id, lat: 52 }),
    await addTask({ driverId: driver.id, lat: 52.005 }),
  ];
  const van = createSimulatedVan();
  van.follow(await poll(driver));
  let last = van.fixAt(0);
  expect(van.fixAt(1000)).toMatchObject({ lat: last.lat, speedMps: 0 });

  const stop = stops.find(({ lat }) => lat !== last.lat);
  await act(driver, tap(stop, 'start'));
  van.follow(await poll(driver));
  for (let second = 2; second < 90; second += 1) {
    const fix = van.fixAt(second * 1000);
    expect(haversineM(last, fix)).toBeLessThan(13);
    last = fix;
  }
  expect(last).toMatchObject({ lat: stop.lat, lng: stop.lng, speedMps: 0 });
});
