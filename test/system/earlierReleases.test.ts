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
import { poll, readTask } from '../support/work';
import { filesOf } from './support/files';
import { through } from './support/production';

const FIXTURES = inProject('test/fixtures');
const releases = readdirSync(FIXTURES).filter(name => /^\d/.test(name));

const readJson = async (...path: string[]) =>
  JSON.parse(await readFile(join(...path), 'utf8'));

async function startServerOn(folder: string) {
  const { environment, remove } = await prepareSurroundings();
  onTestFinished(remove);
  const client = new pg.Client(environment.DATABASE_URL);
  await client.connect();
  await client
    .query(await readFile(join(folder, 'database.sql'), 'utf8'))
    .finally(() => client.end());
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

    expect(await readTask(admin, delivered)).toMatchObject(delivered);
    const sizes = [...delivered.documents, ...delivered.proofs].map(
      file => file.sizeBytes
    );
    expect(
      (await filesOf(admin, delivered)).map(bytes => bytes.length)
    ).toEqual(sizes);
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
