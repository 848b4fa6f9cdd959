// Finding addresses and planning on the sample town, and on real extracts when PUBLIC_DATA_DIR names them.
import { haversineM, MINUTE_MS } from '@vanward/shared';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openDay } from '../../packages/server/src/services/planning/__tests__/inTown';
import { importArea } from '../../packages/server/src/services/region/importArea';
import {
  addressesIn,
  evenlyChosen,
  missesAmong,
  movedAway,
  publicExtracts,
  suggest,
} from '../support/addresses/accuracy';
import { WAYS_OF_TYPING, type KnownAddress } from '../support/addresses/typing';
import { makeFirm } from '../support/firm';
import { someOf } from '../support/planning';
import { startTestServer, type TestServer } from '../support/server';
import { townExtract } from '../support/templates';

const SAMPLE = 50;
const IMPORT_TIMEOUT_MS = 5 * MINUTE_MS;
const TOWN = 'the sample town';

describe.each([TOWN, ...publicExtracts()])('%s', name => {
  let server: TestServer;
  let addresses: KnownAddress[];
  beforeAll(async () => {
    const town = name === TOWN;
    server = await startTestServer({ town });
    if (!town) await importArea(server.context, name);
    ({ addresses } = await addressesIn(town ? townExtract() : name));
  }, IMPORT_TIMEOUT_MS);
  afterAll(() => server.stop());

  test('its addresses are found however they are typed, and no others', async () => {
    const sample = evenlyChosen(addresses, SAMPLE);
    const { admin } = await makeFirm(server, { drivers: 0 });
    for (const [way, type] of Object.entries(WAYS_OF_TYPING)) {
      const misses = await missesAmong(admin, sample, type);
      expect(
        misses.length / SAMPLE,
        JSON.stringify(misses)
      ).toBeLessThanOrEqual(way === 'one typo' ? 0.08 : 0.02);
    }
    for (const query of sample.map(movedAway))
      expect(await suggest(admin, query), query).toEqual([]);
  });

  test("the drive to a stop's nearest neighbour takes as long as the planner was told", async () => {
    const { roads } = server.context;
    const sample = someOf(addresses, 900, 7);
    const awayM = point => haversineM(sample[0], point);
    const stops = sample.toSorted((a, b) => awayM(a) - awayM(b)).slice(0, 150);
    const { size, seconds, offRoad } = await roads.matrix(stops, 'car');
    const onRoad = [...stops.keys()].filter(stop => !offRoad.includes(stop));
    expect(onRoad.length).toBeGreaterThan(100);
    for (const from of onRoad) {
      const row = seconds.subarray(from * size);
      const [to] = onRoad
        .filter(stop => stop !== from)
        .sort((a, b) => row[a] - row[b]);
      const { durationS } = await roads.route([stops[from], stops[to]], 'car');
      expect(durationS).toBe(row[to]);
    }
  });

  test('Optimise and Plan day make good routes on its roads', async () => {
    const day = await openDay(
      server,
      addresses.map(({ lat, lng }) => ({ lat, lng }))
    );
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
  });
});
