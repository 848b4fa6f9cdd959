// What each release stored, on the server and on a phone, opens whole in this one.
import { readdirSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createHardware } from '../simulation/support/memoryDevice';
import { launchApp } from '../simulation/support/phone';
import type { Person } from '../support/firm';
import { inProject } from '../support/release';
import { prepareSurroundings, startTestServer } from '../support/server';
import { act, poll, readTask, tap } from '../support/work';
import { filesOf } from './support/files';
import { through } from './support/production';

const FIXTURES = inProject('test/fixtures');
const releases = readdirSync(FIXTURES).filter(name => /^\d/.test(name));

const readJson = async (...path: string[]) =>
  JSON.parse(await readFile(join(...path), 'utf8'));

async function startServerOn(folder: string, ...extraDumps: string[]) {
  const { environment, remove } = await prepareSurroundings();
  onTestFinished(remove);
  const client = new pg.Client(environment.DATABASE_URL);
  await client.connect();
  try {
    for (const dump of ['database.sql', ...extraDumps])
      await client.query(await readFile(join(folder, dump), 'utf8'));
  } finally {
    await client.end();
  }
  await cp(join(folder, 'files'), join(environment.DATA_DIR, 'files'), {
    recursive: true,
  });
  const server = await startTestServer({ settings: environment });
  onTestFinished(server.stop);
  return server;
}

/** A phone's records name their server, whose port differs from run to run. */
async function phoneFrom(folder: string, url: string) {
  const { serverUrl, values, files } = await readJson(folder, 'phone.json');
  const readdress = (text: string) =>
    text
      .replaceAll(serverUrl, url)
      .replaceAll(encodeURIComponent(serverUrl), encodeURIComponent(url));
  return {
    ...createHardware(),
    values: new Map<string, string>(values.map(entry => entry.map(readdress))),
    files: new Map<string, Buffer>(
      files.map(([name, base64]) => [name, Buffer.from(base64, 'base64')])
    ),
  };
}

test.each(releases)(
  'the database, files and outbox of release %s',
  async release => {
    const folder = join(FIXTURES, release);
    const { recordedAt, sampleTokens, delivered, unsentTaskId } =
      await readJson(folder, 'expected.json');
    const server = await startServerOn(folder);
    server.clock.set(recordedAt);
    const [admin, driver] = [sampleTokens.admin, sampleTokens.driver].map(
      token => through(server, { token } as Person)
    );

    expect(await readTask(admin, delivered)).toMatchObject({
      ...delivered,
      visits: [
        {
          state: 'completed',
          driverId: delivered.driverId,
          signerName: delivered.signerName,
          proofIds: delivered.proofs.map(proof => proof.id),
        },
      ],
    });
    await expect
      .poll(
        async () =>
          (await admin.get('/tasks').query({ q: delivered.title })).body.tasks
      )
      .toContainEqual(expect.objectContaining({ id: delivered.id }));
    const sizes = [...delivered.documents, ...delivered.proofs].map(
      file => file.sizeBytes
    );
    expect(
      (await filesOf(admin, delivered)).map(bytes => bytes.length)
    ).toEqual(sizes);
    expect((await poll(admin)).routes).toMatchObject([
      { taskIds: [delivered.id, unsentTaskId] },
    ]);
    await server.nobody.get(`/tracking/${sampleTokens.tracking}`).expect(200);

    const app = await launchApp(
      await phoneFrom(folder, server.url),
      server.url,
      driver
    );
    onTestFinished(app.crash);
    await app.sendAll();
    const task = await readTask(admin, { id: unsentTaskId });
    expect(task).toMatchObject({
      state: 'completed',
      signerName: 'Sample Signer',
      signatureKey: expect.any(String),
      flags: [],
    });
    expect(task.events).toHaveLength(delivered.events.length);
    expect(await filesOf(admin, task)).toHaveLength(2);
    expect((await poll(admin)).positions).toMatchObject([
      { lat: 52.001, lng: -1 },
    ]);
  }
);

test('the histories that release 1.1.0 stored become visits', async () => {
  const folder = join(FIXTURES, '1.1.0');
  const { recordedAt, sampleTokens } = await readJson(
    folder,
    'second-firm.json'
  );
  const server = await startServerOn(folder, 'second-firm.sql');
  server.clock.set(recordedAt);
  const [admin, driver] = [sampleTokens.admin, sampleTokens.driver].map(token =>
    through(server, { token } as Person)
  );
  const { tasks } = await poll(admin, { from: '2027-01-04', to: '2027-01-06' });
  const read = (title: string) =>
    readTask(
      admin,
      tasks.find(task => task.title === title)
    );

  const handedOver = await read('Handed over');
  expect(handedOver.visits).toMatchObject([
    {
      driverName: 'Van 1',
      state: 'unfinished',
      driveSeconds: 2400,
      distanceM: 32_000,
    },
    {
      driverName: 'Van 2',
      state: 'completed',
      driveSeconds: 300,
      loadSeconds: 180,
      distanceM: 1600,
      onTime: false,
    },
  ]);
  expect(handedOver.events.at(-1).metresFromPin).toBe(35);
  expect((await read('Failed, then cancelled')).visits).toMatchObject([
    { state: 'put_back', driveSeconds: 60 },
    { state: 'failed', driveSeconds: 240, failReason: 'Nobody home' },
  ]);
  expect((await read('Failed by the office')).visits).toMatchObject([
    { state: 'failed', byOffice: true, driverId: null },
  ]);
  expect(await read('Moved to another day')).toMatchObject({
    date: '2027-01-06',
    visits: [{ date: '2027-01-04', driveSeconds: 420 }],
  });

  const underWay = await read('Still under way');
  await act(driver, tap(underWay, 'arrive', { at: recordedAt }));
  expect((await readTask(admin, underWay)).visits).toMatchObject([
    { state: 'arrived', startedAt: underWay.stateAt },
  ]);
  const { body } = await admin.get('/analytics?from=2027-01-04&to=2027-01-04');
  expect(body.totals).toMatchObject({ visits: 7, completed: 1, failed: 2 });
});
