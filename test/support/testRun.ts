// What the workers of one test run share: a folder, and things in it that are made once.
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, onServer } from '../../dev/localDatabase';

/** Benchmarks use the same helpers, with no run around them. */
export const isTestRun = () => Boolean(process.env.TEST_RUN_DIR);

export const inRunFolder = (...path: string[]) =>
  join(process.env.TEST_RUN_DIR!, ...path);

/** A database of this name is dropped when the run ends. */
export const runDatabase = (name: string) =>
  `vanward_test_${inRunFolder().slice(-6)}_${name}`;

/** The first worker to ask does the work, while the others wait for it. */
export async function onceForRun(name: string, make: () => Promise<unknown>) {
  const mark = inRunFolder(`${name}.made`);
  if (existsSync(mark)) return;
  await onServer(async lock => {
    await lock.query('select pg_advisory_lock(hashtext($1))', [mark]);
    if (existsSync(mark)) return;
    await make();
    await writeFile(mark, '');
  });
}

async function endRun() {
  const { rows } = await onServer(client =>
    client.query<{ datname: string }>(
      'select datname from pg_database where starts_with(datname, $1)',
      [runDatabase('')]
    )
  ).finally(() => rm(inRunFolder(), { recursive: true }));
  for (const { datname } of rows) await dropDatabase(datname);
}

/** Begins a run, or joins the one that `npm test` began, and gives the way to leave it. */
export default async function beginRun() {
  if (isTestRun()) return () => Promise.resolve();
  process.env.TEST_RUN_DIR = await mkdtemp(join(tmpdir(), 'vanward-run-'));
  return endRun;
}
