import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MapSketch } from '../../../../../../dev/town/MapSketch';
import { makeFirm, type Person } from '../../../../../../test/support/firm';
import {
  startTestServer,
  type TestServer,
} from '../../../../../../test/support/server';
import { areasFolder } from '../areas';
import { importArea } from '../importArea';

let server: TestServer;
let admin: Person;

/** One street with one house, in the map tile at 14/8192/8191 when `north` is 0. */
async function writeHamlet(name: string, north: number) {
  const sketch = new MapSketch();
  const lat = north + 0.01;
  sketch.way(
    [
      [0.005, lat],
      [0.015, lat],
    ],
    { highway: 'residential', name }
  );
  sketch.node([0.01, lat + 0.0001], {
    'addr:street': name,
    'addr:housenumber': '1',
  });
  const file = join(server.environment.DATA_DIR, `${name}.osm.pbf`);
  await sketch.write(file);
  return {
    file,
    ends: [
      { lat, lng: 0.006 },
      { lat, lng: 0.014 },
    ],
  };
}

const finds = async (query: string) =>
  (await admin.post('/geocode', { query })).body.results.length > 0;
const currentArea = async () => (await server.nobody.get('/region')).body.area;

beforeAll(async () => {
  server = await startTestServer();
  ({ admin } = await makeFirm(server, { drivers: 0 }));
  expect(await currentArea()).toBeNull();
  await importArea(server.context, (await writeHamlet('Alder Lane', 0)).file);
});
afterAll(() => server.stop());

test('serves tiles that name the street, and none where there is nothing', async () => {
  const { key } = await currentArea();
  const tile = await server.nobody
    .get(`/tiles/${key}/14/8192/8191`)
    .responseType('blob')
    .expect(200);
  expect(tile.body.toString()).toContain('Alder Lane');
  await server.nobody.get(`/tiles/${key}/14/1/1`).expect(204);
});

test.each([
  ['cut short', (bytes: Buffer) => bytes.subarray(0, -10)],
  ['not an OpenStreetMap extract', () => Buffer.from('<html>Not found</html>')],
  ['damaged', (bytes: Buffer) => bytes.fill(0, bytes.length - 20)],
])(
  'a file that is %s says so, and leaves the old area working',
  async (cause, spoil) => {
    const before = await currentArea();
    const { file } = await writeHamlet('Broken Road', 1);
    await writeFile(file, spoil(await readFile(file)));
    await expect(importArea(server.context, file)).rejects.toThrow(cause);
    expect(await currentArea()).toEqual(before);
    expect(await readdir(areasFolder(server.context))).toEqual([before.key]);
    expect(await finds('1 Alder Lane')).toBe(true);
  }
);

test('an interrupted import leaves the old area working', async () => {
  const { file } = await writeHamlet('Halfway Street', 1);
  const interruption = new AbortController();
  const stopAtTheMap = (stage: string) =>
    stage === 'map' && interruption.abort();
  await expect(
    importArea(server.context, file, stopAtTheMap, {
      signal: interruption.signal,
    })
  ).rejects.toThrow();
  expect([
    await finds('1 Alder Lane'),
    await finds('1 Halfway Street'),
  ]).toEqual([true, false]);
});

test('a new area replaces addresses and roads under the running server', async () => {
  const { file, ends } = await writeHamlet('Birch Walk', 5);
  const isEstimated = async () =>
    (await server.context.roads.route(ends, 'car')).estimated;
  expect(await isEstimated()).toBe(true);
  await importArea(server.context, file);
  expect(await isEstimated()).toBe(false);
  expect([await finds('1 Alder Lane'), await finds('1 Birch Walk')]).toEqual([
    false,
    true,
  ]);
});

test('an area too large to index says so, is searched by Valhalla, and leaves no scratch files', async () => {
  const { file, ends } = await writeHamlet('Cedar Drive', 6);
  const { roads } = await importArea(server.context, file, undefined, {
    maxIndexedRoads: 0,
  });
  expect(roads).toBe('too_large_to_index');
  expect(await server.context.roads.route(ends, 'car')).toMatchObject({
    estimated: false,
    distanceM: expect.closeTo(885, -1),
  });
  const folder = join(areasFolder(server.context), (await currentArea()).key);
  expect(await readdir(folder)).toEqual(['roads', 'tiles']);
});
