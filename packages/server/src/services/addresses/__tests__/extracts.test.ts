// Accuracy on the sample town, and on real extracts when PUBLIC_DATA_DIR names them.
import { join } from 'node:path';
import { isAddressFeature, readFeatures } from '@vanward/region';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeSampleTown } from '../../../../../../dev/town';
import {
  addressesIn,
  evenlyChosen,
  missesAmong,
  movedAway,
  publicExtracts,
  suggest,
} from '../../../../../../test/support/addresses/accuracy';
import { loadAddresses } from '../../../../../../test/support/addresses/area';
import { WAYS_OF_TYPING } from '../../../../../../test/support/addresses/typing';
import { makeFirm } from '../../../../../../test/support/firm';
import {
  startTestServer,
  type TestServer,
} from '../../../../../../test/support/server';

const SAMPLE = 50;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function expectAccurate(extract: string) {
  const sample = evenlyChosen((await addressesIn(extract)).addresses, SAMPLE);
  await loadAddresses(
    server.context.db,
    readFeatures(extract, { wanted: isAddressFeature }),
    sample[SAMPLE / 2]
  );
  const { admin } = await makeFirm(server, { drivers: 0 });
  for (const [way, type] of Object.entries(WAYS_OF_TYPING)) {
    const misses = await missesAmong(admin, sample, type);
    expect(misses.length / SAMPLE, JSON.stringify(misses)).toBeLessThanOrEqual(
      way === 'one typo' ? 0.08 : 0.02
    );
  }
  for (const query of sample.map(movedAway))
    expect(await suggest(admin, query), query).toEqual([]);
}

test('the sample town', async () => {
  const extract = join(server.environment.DATA_DIR, 'town.osm.pbf');
  await writeSampleTown(extract);
  await expectAccurate(extract);
});

test.each(publicExtracts())('%s', expectAccurate);
