// The development server's own database, data folder and map area, kept between runs.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { ExtractError } from '@vanward/region';
import {
  readSettings,
  serverSettings,
  SetupError,
} from '../packages/server/src/config/settings';
import type { ServerParts } from '../packages/server/src/context';
import { findCurrentArea } from '../packages/server/src/services/region/areas';
import { importArea } from '../packages/server/src/services/region/importArea';
import { ensureDatabase } from './localDatabase';
import { writeSampleTown } from './town';

/** The folder names its database, so that deleting the folder starts both afresh. */
async function databaseOf(dataDir: string) {
  const nameFile = join(dataDir, 'database-name');
  if (!existsSync(nameFile))
    await writeFile(nameFile, `vanward_dev_${randomUUID().slice(0, 8)}`);
  return ensureDatabase(await readFile(nameFile, 'utf8'));
}

export async function prepareSettings(
  mailboxUrl: string,
  extractFile?: string
) {
  if (extractFile && !existsSync(extractFile))
    throw new SetupError(`There is no file ${extractFile}`);
  const { env } = process;
  const dataDir =
    env.DATA_DIR ||
    join('.data', basename(extractFile ?? 'sample', '.osm.pbf'));
  await mkdir(dataDir, { recursive: true });
  return readSettings(serverSettings, {
    // The mailbox shows every code, so other computers are kept out unless HOST says otherwise.
    HOST: '127.0.0.1',
    PUBLIC_URL: `http://localhost:${env.PORT || 3000}`,
    SMTP_URL: mailboxUrl,
    MAIL_FROM: 'Vanward <vanward@example.com>',
    SIGN_UP: 'open',
    MAILS_PER_DAY: '20000',
    LOG_LEVEL: 'warn',
    ...env,
    DATA_DIR: dataDir,
    DATABASE_URL: env.DATABASE_URL || (await databaseOf(dataDir)),
  });
}

export async function ensureMapArea(parts: ServerParts, extractFile?: string) {
  const current = await findCurrentArea(parts);
  if (current && (!extractFile || current.name === basename(extractFile)))
    return;
  const file =
    extractFile ?? join(parts.settings.DATA_DIR, 'sample-town.osm.pbf');
  console.log(`Importing ${basename(file)}…`);
  if (!extractFile) await writeSampleTown(file);
  await importArea(parts, file).catch((error: unknown) => {
    throw error instanceof ExtractError ? new SetupError(error.message) : error;
  });
}
