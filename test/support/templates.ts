// Databases that a test run sets up once, with their files, and copies for each server.
import { cp, mkdir } from 'node:fs/promises';
import pg from 'pg';
import { ensureDatabase, onServer } from '../../dev/localDatabase';
import { writeSampleTown } from '../../dev/town';
import { openLog } from '../../packages/server/src/config/log';
import { openDatabase } from '../../packages/server/src/db/database';
import { migrateDatabase } from '../../packages/server/src/db/migrate';
import { LONG_WORK_TIMEOUT_S } from '../../packages/server/src/db/pool';
import { openJobQueue } from '../../packages/server/src/jobs/queue';
import { importArea } from '../../packages/server/src/services/region/importArea';
import { inRunFolder, onceForRun, runDatabase } from './testRun';

/** `tables` has every table, empty. `town` also has the sample town as its map area. */
export type Template = 'tables' | 'town';

/** It exists once a server has been started in the town. */
export const townExtract = () => inRunFolder('town.osm.pbf');

async function makeTemplate(template: Template) {
  const settings = {
    DATABASE_URL: await ensureDatabase(runDatabase(template)),
    DATABASE_POOL_SIZE: 2,
    DATABASE_TIMEOUT_S: LONG_WORK_TIMEOUT_S,
    DATA_DIR: inRunFolder(template),
  };
  await mkdir(settings.DATA_DIR, { recursive: true });
  const log = openLog('silent');
  const db = openDatabase(settings, log);
  try {
    await migrateDatabase(db);
    await (await openJobQueue(db, log)).close();
    if (template === 'town') {
      await writeSampleTown(townExtract());
      await importArea({ db, log, settings }, townExtract());
    }
  } finally {
    await db.$client.end();
  }
}

/** Gives the new database's address. */
export async function copyTemplate(
  template: Template,
  databaseName: string,
  dataFolder: string
) {
  await onceForRun(template, () => makeTemplate(template));
  await cp(inRunFolder(template), dataFolder, { recursive: true });
  return onServer(async (client, url) => {
    const copy = pg.escapeIdentifier(databaseName);
    await client.query(
      `create database ${copy} template ${pg.escapeIdentifier(runDatabase(template))}`
    );
    // Waiting for the disk guards only against a crash of PostgreSQL itself, which no test causes.
    await client.query(`alter database ${copy} set synchronous_commit = off`);
    url.pathname = `/${databaseName}`;
    return url.href;
  });
}
