// Wrong types, huge values and odd text, sent to every route, never give a 500.
import { inspect } from 'node:util';
import { errorSchema } from '@vanward/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../support/server';
import {
  CHANGES_THE_CALLER,
  usualCaller,
  usualStatus,
} from './support/accessTable';
import { ENDPOINTS, send } from './support/calls';
import { oddChanges, withChanges } from './support/oddInput';
import { setScene, type Scene } from './support/scene';
import { validCall } from './support/validCalls';

/** Raise it for a longer search, which also has a map area. */
const DEPTH = Number(process.env.BAD_INPUT_DEPTH ?? 1);
vi.setConfig({ testTimeout: 240_000 * DEPTH });

const routes = Object.keys(ENDPOINTS);
const takesInput = (route: string) =>
  ['params', 'query', 'body'].some(part => part in ENDPOINTS[route]);

let server: TestServer;
let usualScene: Scene;
beforeAll(async () => {
  server = await startTestServer({ town: DEPTH > 1 });
  usualScene = await setScene(server);
});
afterAll(() => server.stop());

test.each(routes.filter(takesInput))('%s', async route => {
  const scene = [...CHANGES_THE_CALLER, 'PATCH /members/:id'].includes(route)
    ? await setScene(server)
    : usualScene;
  const token = scene.tokens[usualCaller(route)];
  const { admin, driver, delivered } = scene;
  const knownIds = [
    admin,
    driver,
    delivered,
    delivered.events.at(-1),
    ...delivered.documents,
    ...delivered.proofs,
  ].map(({ id }) => id);
  let call = await validCall(scene, route);
  const { changes, spotCount } = oddChanges(call, knownIds);

  for (const odd of fc.sample(changes, {
    seed: DEPTH,
    numRuns: 3 * spotCount * DEPTH,
  })) {
    const { status, body } = await send(
      server.url,
      route,
      token,
      withChanges(call, odd)
    );
    const sent = inspect(odd, {
      depth: 3,
      maxStringLength: 60,
      maxArrayLength: 6,
      breakLength: Infinity,
    });
    expect.soft(status, sent).toBeLessThan(500);
    if (status >= 400)
      expect.soft(errorSchema.safeParse(body).success, sent).toBe(true);
    // A call that was taken would be a mere repeat the next time.
    else if (!route.startsWith('GET')) call = await validCall(scene, route);
  }
  const unspoilt = await send(
    server.url,
    route,
    token,
    await validCall(scene, route)
  );
  if (scene === usualScene) expect(unspoilt.status).toBe(usualStatus(route));
});

test('whatever was accepted can be read again', async () => {
  const today = {
    from: usualScene.date,
    to: usualScene.date,
    date: usualScene.date,
  };
  for (const route of routes.filter(
    route => route.startsWith('GET') && !route.includes(':')
  )) {
    const { status } = await send(
      server.url,
      route,
      usualScene.tokens[usualCaller(route)],
      { query: { ...(await validCall(usualScene, route)).query, ...today } }
    );
    expect.soft(status, route).toBe(200);
  }
});

test.each([
  ['broken JSON', { 'content-type': 'application/json' }, '{"query":'],
  ['no content type', {}, '{"query":"a"}'],
  [
    'an unknown character set',
    { 'content-type': 'application/json; charset=klingon' },
    '{}',
  ],
  [
    'broken compression',
    { 'content-type': 'application/json', 'content-encoding': 'gzip' },
    '{}',
  ],
  ['a form with no boundary', { 'content-type': 'multipart/form-data' }, 'a'],
  [
    'a form that stops short',
    { 'content-type': 'multipart/form-data; boundary=x' },
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
  ],
])('%s gets 400', async (_, headers, text) => {
  for (const path of ['/geocode', '/imports/preview']) {
    const response = await fetch(`${server.url}/api${path}`, {
      method: 'POST',
      headers: {
        ...headers,
        authorization: `Bearer ${usualScene.admin.token}`,
      },
      body: Buffer.from(text),
    });
    expect([response.status, (await response.json()).error.code]).toEqual([
      400,
      'invalid',
    ]);
  }
});

test('a broken escape in the address gets 400', async () => {
  await usualScene.admin.get('/tasks/%E0%A4%A').expect(400);
});

test('a coordinate too small for PostgreSQL to square counts as zero', async () => {
  expect(
    (await usualScene.addTask({ lat: 5e-324, pinSource: 'manual' })).lat
  ).toBe(0);
});
