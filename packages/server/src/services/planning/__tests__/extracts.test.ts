// Optimise and Plan day on the sample town, and on real extracts when PUBLIC_DATA_DIR names them.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { publicExtracts } from '../../../../../../test/support/addresses/accuracy';
import { importHouses } from '../../../../../../test/support/planning';
import {
  startTestServer,
  type TestServer,
} from '../../../../../../test/support/server';
import { openDay } from './inTown';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function expectGoodRoutes(extract?: string) {
  const day = await openDay(server, await importHouses(server, extract));
  const [van, truck] = day.drivers;
  await day.equip(truck, { vehicle: 'truck' });
  await day.scatter(25, { driverId: van.id });
  const { distanceM, previousDistanceM, estimated } = await day.optimise(van);
  expect(estimated).toBe(false);
  expect(distanceM).toBeLessThan(previousDistanceM * 0.6);

  await day.scatter(15);
  const { routes, after, unplanned } = await day.plan({ scope: 'open' });
  expect(unplanned.filter(stop => stop.cause !== 'no_road')).toEqual([]);
  expect(after.stopCount).toBeGreaterThanOrEqual(38);
  for (const route of routes) expect(route.taskIds.length).toBeGreaterThan(7);
}

test('the sample town', () => expectGoodRoutes());
test.each(publicExtracts())('%s', expectGoodRoutes);

test("Optimise works again once the planner's thread has died", async () => {
  const day = await openDay(server, []);
  const [van] = day.drivers;
  await day.add([0, 3, 1, 2].map(lng => ({ lat: 0, lng, driverId: van.id })));
  await Promise.all(
    server.context.solver['quick'].threads.map(thread => thread.terminate())
  );
  expect((await day.optimise(van)).alreadyBest).toBe(false);
});
