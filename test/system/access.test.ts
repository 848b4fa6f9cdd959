// Every route, called by every kind of caller.
import { errorSchema } from '@vanward/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { makeFirm, type Firm } from '../support/firm';
import { startTestServer, type TestServer } from '../support/server';
import {
  ACCESS,
  CALLERS,
  CHANGES_THE_CALLER,
  SHOP_ACCESS,
} from './support/accessTable';
import { ENDPOINTS, send } from './support/calls';
import { setScene, type Scene } from './support/scene';
import { validCall } from './support/validCalls';

/** Columns that the server fills in by itself, as it measures routes and calls webhooks. */
const SELF_MOVING = [
  'list_seq',
  'failing_since',
  'planned_arrival_at',
  'planned_drive_seconds',
  'planned_door_seconds',
  'delay_seconds',
];

let server: TestServer;
let usualScene: Scene;
let recordsQuery: string;
let usualOutsiders: Firm;

beforeAll(async () => {
  server = await startTestServer();
  usualScene = await setScene(server);
  usualOutsiders = await makeFirm(server);
  // Routes, the counters and mails move by themselves, as the server measures and sends.
  const { rows } = await server.context.db.$client.query(
    `select table_name from information_schema.columns
     where column_name = 'org_id' and table_name not in ('routes', 'change_counters', 'mails')`
  );
  recordsQuery = rows
    .map(
      ({ table_name: table }) =>
        `select '${table}' as name, sum(hashtext((to_jsonb(t) - '{${SELF_MOVING}}'::text[])::text)) from ${table} t where org_id = $1`
    )
    .join(' union all ');
});
afterAll(() => server.stop());

const recordsOf = async ({ firm }: Scene) =>
  (
    await server.context.db.$client.query(`${recordsQuery} order by name`, [
      firm.organisation.id,
    ])
  ).rows;

test('the table has a line for every route, and no other', () => {
  expect(Object.keys(ACCESS).sort()).toEqual(Object.keys(ENDPOINTS).sort());
});

test.each(Object.keys(ACCESS))('%s', async route => {
  const [scene, outsiders] = CHANGES_THE_CALLER.includes(route)
    ? [await setScene(server), await makeFirm(server)]
    : [usualScene, usualOutsiders];
  const tokens = {
    ...scene.tokens,
    outsideAdmin: outsiders.admin.token,
    outsideDriver: outsiders.drivers[0].token,
  };
  const statusFor = caller => ACCESS[route][CALLERS.indexOf(caller)];
  const isKeptOut = caller =>
    statusFor(caller) >= 400 ||
    (caller.startsWith('outside') && isKeptOut('nobody'));

  async function callAs(caller, call) {
    const { status, body, text } = await send(
      server.url,
      route,
      tokens[caller],
      call
    );
    expect
      .soft(status, `${caller} got ${text.slice(0, 200)}`)
      .toBe(statusFor(caller));
    const schema = status >= 400 ? errorSchema : ENDPOINTS[route].response;
    // Parsing drops what the schema does not name, so a field too many fails as well.
    if (schema) expect(body).toEqual(schema.parse(body));
    return text;
  }

  const call = await validCall(scene, route);
  const before = await recordsOf(scene);
  for (const caller of CALLERS.filter(isKeptOut)) {
    const text = await callAs(caller, call);
    expect(text).not.toMatch(/private/i);
    expect(text).not.toContain(scene.firm.organisation.id);
  }
  expect(await recordsOf(scene)).toEqual(before);

  if (isKeptOut('nobody')) {
    const { status, text } = await send(server.url, route, tokens.shop, call);
    expect
      .soft(status, `a shop got ${text.slice(0, 200)}`)
      .toBe(SHOP_ACCESS[route] ?? 403);
    expect(text).not.toMatch(/private/i);
    if (status !== 201) expect(await recordsOf(scene)).toEqual(before);
  }

  for (const caller of CALLERS.filter(caller => !isKeptOut(caller)))
    await callAs(
      caller,
      route.startsWith('GET') ? call : await validCall(scene, route)
    );
});

test("another organisation's task id makes a separate task", async () => {
  const { delivered, admin } = usualScene;
  const twin = await usualOutsiders.addTask({
    id: delivered.id,
    title: 'Twin',
  });
  expect(twin).toMatchObject({ title: 'Twin', state: 'unassigned' });
  expect(
    (await usualOutsiders.admin.get(`/tasks/${twin.id}`)).body
  ).toMatchObject({ documents: [], proofs: [] });
  expect((await admin.get(`/tasks/${delivered.id}`)).body).toMatchObject({
    title: delivered.title,
    state: 'completed',
  });
});

test('a key stops working when it is revoked, or its maker is deactivated or made a driver', async () => {
  const firm = await makeFirm(server, { drivers: 0 });
  const endings = [
    (_, key) => firm.admin.delete(`/api-keys/${key.id}`),
    maker => firm.admin.patch(`/members/${maker.id}`, { active: false }),
    maker => firm.admin.patch(`/members/${maker.id}`, { role: 'driver' }),
  ];
  for (const end of endings) {
    const maker = await firm.addMember('admin');
    const { body: key } = await maker.post('/api-keys', { name: 'Shop' });
    expect((await send(server.url, 'GET /members', key.secret)).status).toBe(
      200
    );
    await end(maker, key);
    expect((await send(server.url, 'GET /members', key.secret)).status).toBe(
      401
    );
  }
});
