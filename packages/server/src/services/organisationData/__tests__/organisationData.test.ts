import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { getTableName } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { apiClient } from '../../../../../../test/support/apiClient';
import { makeFirm } from '../../../../../../test/support/firm';
import {
  startTestServer,
  type TestServer,
} from '../../../../../../test/support/server';
import {
  attach,
  filesOf,
  somePdf,
} from '../../../../../../test/system/support/files';
import {
  CLIENT_PHONE,
  setScene,
} from '../../../../../../test/system/support/scene';
import { tablesOf } from '../tables';

/** They hold nothing of any one organisation's. */
const SERVER_TABLES = [
  /^address_(profiles|entries|terms|spellings|houses|shapes)$/,
  /^(areas|installation|rate_limits|idempotent_writes)$/,
  /^(users|sessions|sign_in_codes)$/,
];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const query = async (text: string, values?: unknown[]) =>
  (await server.context.db.$client.query(text, values)).rows;
const allTables = async () =>
  (
    await query("select tablename from pg_tables where schemaname = 'public'")
  ).map(row => row.tablename as string);
const covered = tablesOf(randomUUID()).map(({ table }) => getTableName(table));

/** Searches every row as text, so that it can disagree with the schema's own account. */
async function tablesNaming(ids: string[]) {
  const found: string[] = [];
  for (const table of await allTables()) {
    const rows = await query(`select from ${table} t where t::text ~ $1`, [
      ids.join('|'),
    ]);
    if (rows.length > 0) found.push(table);
  }
  return found;
}

async function workingFirm() {
  const scene = await setScene(server);
  const { admin, driver, delivered, firm } = scene;
  const at = server.clock.now().toISOString();
  await driver.put('/shift', { onShift: true, at }).expect(200);
  const points = [{ id: randomUUID(), lat: 52, lng: -1, accuracyM: 5, at }];
  await driver.post('/locations', { points }).expect(204);
  const link = await admin.post(`/tasks/${delivered.id}/tracking-link`);
  const { members } = (await admin.get('/members')).body;
  return {
    ...scene,
    link: link.body.token as string,
    ids: [firm.organisation.id, ...members.map(member => member.id)],
    keys: [...delivered.documents, ...delivered.proofs].map(
      file => file.storageKey
    ),
  };
}

async function download(admin) {
  const { body } = await admin
    .get('/exports/organisation')
    .responseType('blob')
    .expect('Content-Type', 'application/zip');
  return unzipSync(body);
}

test("every table is an organisation's, and so downloaded and deleted, or is listed as the server's", async () => {
  const expected = (await allTables()).filter(
    table => !SERVER_TABLES.some(pattern => pattern.test(table))
  );
  expect(
    covered.toSorted(),
    'Give a new table an orgId, or a required foreign key to a table that has one'
  ).toEqual(expected.sort());
});

test("the download holds all of a firm's records and files, no secret, and nothing of another's", async () => {
  const [mine, other] = [await workingFirm(), await workingFirm()];
  const zip = await download(mine.admin);
  const textOf = (table: string) => strFromU8(zip[`tables/${table}.json`]);
  const rowsOf = (table: string) => JSON.parse(textOf(table));

  expect(covered.filter(table => rowsOf(table).length > 0).sort()).toEqual(
    (await tablesNaming(mine.ids)).sort()
  );
  expect(rowsOf('tasks')).toMatchObject([
    { id: mine.delivered.id, clientPhone: CLIENT_PHONE },
  ]);
  expect(rowsOf('location_points')).toMatchObject([{ lat: 52 }]);
  const everything = covered.map(textOf).join();
  expect(everything).not.toMatch(/secretHash|tokenHash/);
  expect(everything).not.toMatch(new RegExp(other.ids.join('|')));

  const names = Object.keys(zip).filter(name => name.startsWith('files/'));
  expect(
    names.map(name => Buffer.from(zip[name])).sort(Buffer.compare)
  ).toEqual((await filesOf(mine.admin, mine.delivered)).sort(Buffer.compare));

  await server.context.files.remove(mine.keys[0]);
  expect(strFromU8((await download(mine.admin))['MISSING-FILES.txt'])).toBe(
    `files/${mine.keys[0]}.pdf\n`
  );
});

test('a download that is abandoned gives back its connection and its turn', async () => {
  const { admin, addTask } = await makeFirm(server, { drivers: 0 });
  const task = await addTask();
  for (let count = 0; count < 3; count++)
    await attach(admin, task, somePdf(9_000_000)).expect(201);
  for (let count = 0; count < 3; count++) {
    const { body } = await fetch(`${server.url}/api/exports/organisation`, {
      headers: { authorization: `Bearer ${admin.token}` },
    });
    await body.cancel();
  }
  expect(Object.keys(await download(admin))).toContain('README.txt');
  await expect
    .poll(() =>
      query(
        "select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'"
      )
    )
    .toEqual([]);
});

test('deleting a firm leaves no row, file or way in, and touches no other firm', async () => {
  const [mine, other] = [await workingFirm(), await workingFirm()];
  const isStored = (key: string) =>
    existsSync(server.context.files.pathOf(key));
  const { body: invite } = await other.admin.post('/invites', {
    email: mine.admin.email,
    role: 'dispatcher',
  });
  const othersTables = await tablesNaming(other.ids);
  await mine.admin.delete('/organisation?name=Couriers').expect(422);
  await mine.driver.get('/changes').expect(200);

  await mine.admin.delete('/organisation?name=private couriers').expect(204);
  expect(await tablesNaming(mine.ids)).toEqual([]);
  expect(mine.keys.filter(isStored)).toEqual([]);
  await mine.driver.get('/me').expect(401);
  await apiClient(server.url, mine.tokens.key).get('/members').expect(401);
  await server.nobody.get(`/tracking/${mine.link}`).expect(404);
  expect(await tablesNaming(other.ids)).toEqual(othersTables);
  expect(other.keys.filter(isStored)).toEqual(other.keys);
  await mine.admin.post(`/invites/${invite.id}/accept`).expect(200);
});

test('a deletion that is interrupted keeps everyone out, and is finished later', async () => {
  const mine = await workingFirm();
  const remove = vi
    .spyOn(server.context.files, 'remove')
    .mockRejectedValue(new Error('The disk is away'));
  await mine.admin.delete('/organisation?name=Private Couriers').expect(204);
  await mine.admin.get('/members').expect(403);
  await apiClient(server.url, mine.tokens.key).get('/members').expect(401);
  await server.nobody.get(`/tracking/${mine.link}`).expect(404);
  remove.mockRestore();
  await expect
    .poll(() => tablesNaming(mine.ids), { interval: 500 })
    .toEqual([]);
});
