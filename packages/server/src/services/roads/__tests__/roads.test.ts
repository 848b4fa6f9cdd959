// Roads, as the index gives them and as Valhalla does for an area without one.
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import polyline from '@mapbox/polyline';
import { openBundledEngine } from '@vanward/region';
import { haversineM, MINUTE_MS } from '@vanward/shared';
import express from 'express';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {
  startTestServer,
  type TestServer,
} from '../../../../../../test/support/server';
import { areas } from '../../../db/schema';
import { areaFolder, AreaFormat, findCurrentArea } from '../../region/areas';
import { importArea } from '../../region/importArea';
import { openRoads } from '../openRoads';
import type { Roads } from '../types';
import { at, CROSSINGS, drawGrid } from './grid';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  const file = join(server.environment.DATA_DIR, 'grid.osm.pbf');
  await drawGrid().write(file);
  await importArea(server.context, file);
});
afterAll(() => server.stop());

const eastSide = (count: number) =>
  Array.from({ length: count }, (_, step) => at(3, (step + 1) / (count + 1)));

describe.each([
  ['without an index', AreaFormat.graphOnly],
  ['with its index', AreaFormat.indexed],
])('an area %s', (_kind, format) => {
  let roads: Roads;
  beforeAll(async () => {
    await server.context.db.update(areas).set({ format });
    roads = openRoads(server.context);
    return () => roads.close();
  });
  const kilometres = async (...question: Parameters<Roads['route']>) =>
    (await roads.route(...question)).distanceM / 1000;

  test.each([
    ['with a one-way street', 'car', at(0.2, 0), at(0.8, 0), 0.6],
    ['against it, and so round the town', 'car', at(0.8, 0), at(0.2, 0), 7.4],
    ['through an allowed turn', 'car', at(2, 0.5), at(1.5, 0), 1],
    ['round a banned turn', 'car', at(1.5, 0), at(2, 0.5), 4],
    ['along a cycle path', 'bicycle', at(1.2, 0), at(1.2, 1), 1.4],
    ['under a low bridge', 'car', at(0.5, 1), at(2.5, 1), 2],
    ['round a low bridge', 'truck', at(0.5, 1), at(2.5, 1), 6],
  ] as const)('%s by %s', async (_way, vehicle, from, to, kilometres) => {
    const route = await roads.route([from, to], vehicle);
    expect(route).toMatchObject({ estimated: false, offRoad: [] });
    expect(route.distanceM / 1000).toBeCloseTo(kilometres, 1);
    expect(
      (await roads.matrix([from, to], vehicle)).metres[1] / 1000
    ).toBeCloseTo(kilometres, 1);
    const [lat, lng] = polyline.decode(route.polyline).at(-1);
    expect(haversineM({ lat, lng }, to)).toBeLessThan(5);
  });

  test("a route's line passes every stop in turn, on the roads or off them", async () => {
    const stops = [at(0.2, 0), at(2.5, 0), at(1, 9), at(3, 0.5), at(0, 0.5)];
    const route = await roads.route(stops, 'car');
    const passed = polyline
      .decode(route.polyline)
      .map(([lat, lng]) =>
        stops.find(stop => haversineM(stop, { lat, lng }) < 5)
      );
    expect([...new Set(passed.filter(Boolean))]).toEqual(stops);
  });

  test('a stop off the roads or out of reach is named, and the others keep their road distances', async () => {
    const points = [at(1.5, 0), at(1, 9), at(2, 0.5), at(6, 0.5), at(3, 0.5)];
    const matrix = await roads.matrix(points, 'car');
    expect(matrix).toMatchObject({ offRoad: [1, 3], estimated: false });
    expect(matrix.metres[2] / 1000).toBeCloseTo(4, 1);
    expect((await roads.route(points, 'car')).offRoad).toEqual([1, 3]);
  });

  test('stops in a town that was never imported get estimates, and no blame', async () => {
    const route = await roads.route([at(500, 0), at(501, 0)], 'car');
    expect(route).toMatchObject({ estimated: true, offRoad: [] });
  });

  test.each([
    ['ban', 'car', 4],
    ['bollard', 'car', 4],
    ['bollard', 'bicycle', 2],
    ['privateRoad', 'car', 4],
    ['privateRoad', 'truck', 4],
    ['weakBridge', 'car', 2],
    ['weakBridge', 'truck', 4],
  ] as const)('past the %s by %s is %i km', async (name, vehicle, length) => {
    const x = CROSSINGS[name];
    expect(
      await kilometres([at(x + 0.5, 0), at(x + 2.5, 0)], vehicle)
    ).toBeCloseTo(length, 1);
  });

  test('a ban over several roads leaves its parts open, and a private road its own doors', async () => {
    const { ban, privateRoad } = CROSSINGS;
    const trips = [
      [ban + 0.5, ban + 1.5],
      [ban + 1.5, ban + 2.5],
      [ban + 2.5, ban + 0.5],
      [privateRoad + 0.5, privateRoad + 1.5],
    ];
    for (const [from, to] of trips)
      expect(await kilometres([at(from, 0), at(to, 0)], 'car')).toBeCloseTo(
        Math.abs(to - from),
        1
      );
  });

  test.each(['tunnel', 'motorway'])(
    'a door by a %s is served from the street, though a van may be on it',
    async name => {
      const x = CROSSINGS[name];
      const [spot, end] = [at(x + 1.2, 0.01), at(x + 2.5, 0)];
      expect(await kilometres([spot, end], 'car')).toBeCloseTo(1.5, 1);
      expect(
        await kilometres([{ ...spot, underWay: true }, end], 'car')
      ).toBeCloseTo(1.3, 1);
    }
  );

  test('on a main road a car turns round at a stop, and a lorry drives on until it can', async () => {
    const x = CROSSINGS.mainRoad;
    const thereAndBack = [1.2, 1.8, 1.2].map(east => at(x + east, 0.02));
    expect(await kilometres(thereAndBack, 'car')).toBeCloseTo(1.2, 1);
    expect(await kilometres(thereAndBack, 'truck')).toBeCloseTo(4, 1);
  });
});

test('the index sends no through traffic along a street that is closed in working hours', async () => {
  const ends = [0.5, 2.5].map(east => at(CROSSINGS.schoolStreet + east, 0));
  const { distanceM } = await server.context.roads.route(ends, 'car');
  expect(distanceM / 1000).toBeCloseTo(4, 1);
});

test.each([
  [
    'has a changed byte',
    (file, bytes) => writeFile(file, bytes.with(2000, bytes[2000] ^ 1)),
  ],
  ['has lost its contents', (file, bytes) => writeFile(file, bytes.with(0, 0))],
  ['is cut short', (file, bytes) => writeFile(file, bytes.subarray(0, -9))],
  ['is missing', file => rm(file)],
])(
  'an index that %s is refused, until it is put back',
  async (_fault, spoil) => {
    const { key } = await findCurrentArea(server.context);
    const file = join(areaFolder(server.context, key, 'index'), 'car.index');
    const bytes = await readFile(file);
    await spoil(file, bytes);
    const roads = openRoads(server.context);
    onTestFinished(() => roads.close());
    await expect(roads.matrix(eastSide(3), 'car')).rejects.toMatchObject({
      status: 502,
      message: expect.stringContaining('import the area again'),
    });
    await writeFile(file, bytes);
    expect((await roads.matrix(eastSide(3), 'car')).estimated).toBe(false);
  }
);

test('a large table lets a small question by, and stops when told to', async () => {
  const { roads } = server.context;
  const caller = new AbortController();
  const askBetween = vi.fn().mockImplementationOnce(async () => {
    await roads.route(eastSide(2), 'car');
    caller.abort();
  });
  await expect(
    roads.matrix(eastSide(5000), 'car', {
      signal: caller.signal,
      onProgress: askBetween,
    })
  ).rejects.toMatchObject({ name: 'AbortError' });
  expect((await roads.matrix(eastSide(3), 'car')).estimated).toBe(false);
});

async function openEngine() {
  const { key } = await findCurrentArea(server.context);
  return openBundledEngine(areaFolder(server.context, key, 'roads'));
}

/** Gives an engine whose one process has answered a question and then hung. */
async function openHungEngine() {
  const engine = await openEngine();
  const started = [];
  const noteStart = ({ process: child }) => started.push(child);
  subscribe('child_process', noteStart);
  onTestFinished(() => {
    unsubscribe('child_process', noteStart);
    engine.close();
  });
  const request = { locations: [{ lat: 52, lon: -1.1 }] };
  const ask = (signal?: AbortSignal) =>
    engine.ask({ action: 'locate', request }, { signal });
  const usual = await ask();
  started[0].kill('SIGSTOP');
  return { ask, usual, started };
}

test('an engine that hangs is replaced, and its question answered', async () => {
  const { ask, usual, started } = await openHungEngine();
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());
  const reply = ask();
  await setImmediate();
  const [runOut] = timers.mock.calls.find(([, ms]) => ms === 2 * MINUTE_MS);
  runOut();
  expect(await reply).toEqual(usual);
  expect(started).toHaveLength(2);
});

test("cancelling ends Valhalla's search, and starts no other", async () => {
  const { ask, started } = await openHungEngine();
  await expect(ask(AbortSignal.timeout(50))).rejects.toMatchObject({
    name: 'TimeoutError',
  });
  expect(started.map(child => child.signalCode)).toEqual(['SIGKILL']);
});

/** The bundled engine behind Valhalla's HTTP paths. Like a stock server, it refuses a matrix whose places are not all connected. */
async function serveValhalla() {
  const engine = await openEngine();
  const isCutOff = ({ lon }) => Math.abs(lon - at(6, 0).lng) < 0.001;
  const matrices = [];
  async function replyTo(path: string, request) {
    if (path !== 'sources_to_targets')
      return engine.ask({ action: path, request });
    if (
      new Set([...request.sources, ...request.targets].map(isCutOff)).size > 1
    )
      return {
        refusal: { code: 170, message: 'Locations are in unconnected regions' },
      };
    matrices.push(request);
    return engine.ask({ action: 'matrix', request });
  }
  const listener = express()
    .post('/:path', express.json(), async ({ params, body }, response) => {
      const { answer, refusal } = await replyTo(params.path, body);
      response
        .status(refusal ? 400 : 200)
        .json(answer ?? { error_code: refusal.code, error: refusal.message });
    })
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const stop = () => {
    listener.close().closeAllConnections();
    engine.close();
  };
  onTestFinished(stop);
  const VALHALLA_URL = `http://127.0.0.1:${listener.address().port}`;
  const settings = { ...server.context.settings, VALHALLA_URL };
  return {
    stop,
    roads: openRoads({ ...server.context, settings }),
    /** Valhalla runs one for each place on a matrix's shorter side. */
    searches: (involving = _place => true) =>
      matrices
        .filter(({ sources, targets }) =>
          [...sources, ...targets].some(involving)
        )
        .reduce(
          (sum, { sources, targets }) =>
            sum + Math.min(sources.length, targets.length),
          0
        ),
  };
}

describe("the operator's own Valhalla server", () => {
  test('a stop that is cut off or far off fails nothing, and is not searched for from every other', async () => {
    const { roads, searches } = await serveValhalla();
    const points = [at(6, 0.5), at(0.5, 1), ...eastSide(20)];
    const { offRoad, metres } = await roads.matrix(points, 'car');
    const indexed = await server.context.roads.matrix(points, 'car');
    expect(offRoad).toEqual([0]);
    expect([...metres]).toEqual(
      [...indexed.metres].map(cell => expect.closeTo(cell, -1.5))
    );
    expect(searches(({ lon }) => lon === points[1].lng)).toBeLessThanOrEqual(4);
  });

  test('one stop is priced at many places with two searches', async () => {
    const { roads, searches } = await serveValhalla();
    const points = [at(2.5, 0), ...eastSide(4)];
    const ends = [1, 2, 3].flatMap(stop => [
      0,
      stop,
      stop + 1,
      0,
      stop,
      stop + 1,
    ]);
    const wanted = { ends: Int32Array.from(ends), hubs: [0] };
    const { metres, estimated } = await roads.trips(points, 'car', wanted);
    const indexed = await server.context.roads.trips(points, 'car', wanted);
    expect(searches()).toBe(2);
    expect([estimated, indexed.estimated]).toEqual([false, false]);
    expect([...metres]).toEqual(
      [...indexed.metres].map(cell => expect.closeTo(cell, -1.5))
    );
    expect([...metres.slice(0, 3)]).toEqual(
      [700, 900, 200].map(length => expect.closeTo(length, -1.5))
    );
  });

  test('its fault is a failure, never an estimate', async () => {
    const { roads, stop } = await serveValhalla();
    expect((await roads.route(eastSide(3), 'car')).estimated).toBe(false);
    stop();
    await expect(roads.route(eastSide(4), 'car')).rejects.toMatchObject({
      status: 502,
    });
  });
});
