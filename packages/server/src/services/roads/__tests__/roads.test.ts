// Roads, on a grid small enough to work every answer out by eye.
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import polyline from '@mapbox/polyline';
import { openBundledEngine } from '@vanward/region';
import { haversineM, MINUTE_MS } from '@vanward/shared';
import express from 'express';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { MapSketch } from '../../../../../../dev/town/MapSketch';
import {
  startTestServer,
  type TestServer,
} from '../../../../../../test/support/server';
import { areaFolder, findCurrentArea } from '../../region/areas';
import { importArea } from '../../region/importArea';
import { openRoads } from '../openRoads';

/** Kilometres east and north of the grid's corner. */
const at = (east: number, north: number) => ({
  lat: 52 + north / 111.2,
  lng: -1.1 + east / 68.46,
});
const line = (...spots: [number, number][]) =>
  spots.map(spot => [at(...spot).lng, at(...spot).lat] as [number, number]);

//  D ---- E ---- F        A to B is one-way. Turning left from B-C into C-F is banned.
//  |      :      |        B-E is a cycle path, and F-E has a low bridge.
//  A -->- B ---- C -- G   C-G-F is a way round, and the street at (6, 0) joins nothing.
function drawGrid() {
  const sketch = new MapSketch();
  const street = { highway: 'residential' };
  sketch.way(line([0, 0], [1, 0]), { ...street, oneway: 'yes' });
  sketch.way(line([0, 0], [0, 1], [1, 1]), street);
  sketch.way(line([1, 1], [2, 1]), { ...street, maxheight: '2.5' });
  sketch.way(line([1, 0], [1, 1]), { highway: 'cycleway' });
  sketch.way(line([2, 0], [3, 0], [3, 1], [2, 1]), street);
  sketch.way(line([6, 0], [6, 1]), street);
  const from = sketch.way(line([1, 0], [2, 0]), street);
  const to = sketch.way(line([2, 0], [2, 1]), street);
  sketch.banTurn('no_left_turn', from, line([2, 0])[0], to);
  return sketch;
}

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  const file = join(server.environment.DATA_DIR, 'grid.osm.pbf');
  await drawGrid().write(file);
  await importArea(server.context, file);
});
afterAll(() => server.stop());

test.each([
  ['with a one-way street', 'car', at(0.2, 0), at(0.8, 0), 0.6],
  ['against it, and so round the town', 'car', at(0.8, 0), at(0.2, 0), 7.4],
  ['through an allowed turn', 'car', at(2, 0.5), at(1.5, 0), 1],
  ['round a banned turn', 'car', at(1.5, 0), at(2, 0.5), 4],
  ['along a cycle path', 'bicycle', at(1.2, 0), at(1.2, 1), 1.4],
  ['under a low bridge', 'car', at(0.5, 1), at(2.5, 1), 2],
  ['round a low bridge', 'truck', at(0.5, 1), at(2.5, 1), 6],
] as const)('%s by %s', async (_way, vehicle, from, to, kilometres) => {
  const { roads } = server.context;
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
  const route = await server.context.roads.route(stops, 'car');
  const passed = polyline
    .decode(route.polyline)
    .map(([lat, lng]) =>
      stops.find(stop => haversineM(stop, { lat, lng }) < 5)
    );
  expect([...new Set(passed.filter(Boolean))]).toEqual(stops);
});

test('a stop off the roads or out of reach is named, and the others keep their road distances', async () => {
  const points = [at(1.5, 0), at(1, 9), at(2, 0.5), at(6, 0.5), at(3, 0.5)];
  const matrix = await server.context.roads.matrix(points, 'car');
  expect(matrix).toMatchObject({ offRoad: [1, 3], estimated: false });
  expect(matrix.metres[2] / 1000).toBeCloseTo(4, 1);
  expect((await server.context.roads.route(points, 'car')).offRoad).toEqual([
    1, 3,
  ]);
});

test('stops in a town that was never imported get estimates, and no blame', async () => {
  const route = await server.context.roads.route(
    [at(500, 0), at(501, 0)],
    'car'
  );
  expect(route).toMatchObject({ estimated: true, offRoad: [] });
});

async function openEngine() {
  const { key } = await findCurrentArea(server.context);
  return openBundledEngine(areaFolder(server.context, key, 'roads'));
}

test('an engine that hangs is replaced, and its question answered', async () => {
  const engine = await openEngine();
  const started = [];
  const noteStart = ({ process: child }) => started.push(child);
  subscribe('child_process', noteStart);
  onTestFinished(() => {
    unsubscribe('child_process', noteStart);
    engine.close();
  });
  const request = { locations: [{ lat: 52, lon: -1.1 }] };
  const usual = await engine.ask({ action: 'locate', request });

  started[0].kill('SIGSTOP');
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());
  const reply = engine.ask({ action: 'locate', request });
  await setImmediate();
  const [runOut] = timers.mock.calls.find(([, ms]) => ms === 2 * MINUTE_MS);
  runOut();
  expect(await reply).toEqual(usual);
  expect(started).toHaveLength(2);
});

/** The bundled engine behind Valhalla's HTTP paths, counting the pairs that it is asked for. */
async function serveValhalla() {
  const engine = await openEngine();
  const asked = { pairs: 0 };
  const listener = express()
    .post(
      '/:path',
      express.json(),
      async ({ params: { path }, body }, response) => {
        const action = path === 'sources_to_targets' ? 'matrix' : path;
        if (action === 'matrix')
          asked.pairs += body.sources.length * body.targets.length;
        const { answer, refusal } = await engine.ask({ action, request: body });
        response
          .status(refusal ? 400 : 200)
          .json(answer ?? { error_code: refusal.code, error: refusal.message });
      }
    )
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const stop = () => {
    listener.close().closeAllConnections();
    engine.close();
  };
  onTestFinished(stop);
  const settings = {
    ...server.context.settings,
    VALHALLA_URL: `http://127.0.0.1:${listener.address().port}`,
  };
  return {
    asked,
    stop,
    connect: () => openRoads({ db: server.context.db, settings }),
  };
}

const eastSide = Array.from({ length: 9 }, (_, step) => at(3, (step + 1) / 10));

test("a fault of the operator's Valhalla server is a failure, never an estimate", async () => {
  const { connect, stop } = await serveValhalla();
  expect((await connect().route(eastSide, 'car')).estimated).toBe(false);
  stop();
  await expect(connect().route(eastSide, 'car')).rejects.toMatchObject({
    status: 502,
  });
});
