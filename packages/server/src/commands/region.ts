// `npm run region`: imports a map area, under a running server or before the first start.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { ExtractError, MAX_INDEXED_ROADS } from '@vanward/region';
import { MultiBar } from 'cli-progress';
import { openLog } from '../config/log';
import { readSettings, SetupError, storageSettings } from '../config/settings';
import { openDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { LONG_WORK_TIMEOUT_S } from '../db/pool';
import type { RoadsBuilt } from '../services/region/buildRoads';
import { importArea, type ImportStage } from '../services/region/importArea';

const USAGE = 'Usage: npm run region -- FILE.osm.pbf [--addresses FILE.csv]';

const ROAD_REMARKS: Record<RoadsBuilt, string> = {
  indexed: 'Its roads are indexed for cars, trucks and bicycles.',
  too_large_to_index: `It has over ${MAX_INDEXED_ROADS.toLocaleString('en')} roads, which is too many to index. Valhalla will search it instead, so Optimise and Plan day will be much slower than on a smaller extract.`,
  none: 'The road engine does not run on this platform. Routes are straight-line estimates unless VALHALLA_URL is set.',
};
const OWN_SERVER_REMARK =
  'VALHALLA_URL is set, so travel times come from that server and not from this area.';

/** npm runs scripts from the project's root, wherever the command was typed. */
const asTyped = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

function readArguments() {
  try {
    const { positionals, values } = parseArgs({
      allowPositionals: true,
      options: { addresses: { type: 'string' } },
    });
    const [file, ...extra] = positionals;
    if (!file || extra.length > 0) throw new Error('Name one extract.');
    return {
      file: asTyped(file),
      addressFile: values.addresses && asTyped(values.addresses),
    };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n${USAGE}`);
  }
}

function showProgress() {
  const display = new MultiBar({
    format: '{label} {bar} {percentage}%',
    noTTYOutput: true,
    notTTYSchedule: 5000,
  });
  const bar = (label: string) =>
    display.create(1, 0, { label: label.padEnd(10) });
  const bars = {
    roads: bar('Roads'),
    addresses: bar('Addresses'),
    map: bar('Street map'),
  };
  return {
    update: (stage: ImportStage, share: number) => bars[stage].update(share),
    stop() {
      display.update();
      display.stop();
    },
  };
}

async function main(signal: AbortSignal) {
  const { file, addressFile } = readArguments();
  const settings = readSettings(storageSettings);
  const log = openLog(settings.LOG_LEVEL);
  const db = openDatabase(
    { ...settings, DATABASE_TIMEOUT_S: LONG_WORK_TIMEOUT_S },
    log
  );
  await migrateDatabase(db);

  const progress = showProgress();
  const { addresses, roads } = await importArea(
    { db, log, settings },
    file,
    progress.update,
    {
      addressFile,
      signal,
    }
  ).finally(progress.stop);
  console.log(
    `The area is in use, with ${addresses.toLocaleString('en')} addresses.`
  );
  console.log(settings.VALHALLA_URL ? OWN_SERVER_REMARK : ROAD_REMARKS[roads]);
}

function explain(error: unknown, signal: AbortSignal) {
  if (signal.aborted) return 'The import was interrupted.';
  const plain =
    error instanceof SetupError ||
    error instanceof ExtractError ||
    (error instanceof Error && 'syscall' in error);
  return plain ? error.message : error;
}

const interruption = new AbortController();
for (const name of ['SIGINT', 'SIGTERM'])
  process.on(name, () => interruption.abort());

try {
  await main(interruption.signal);
  process.exit(0);
} catch (error) {
  console.error(explain(error, interruption.signal));
  if (!(error instanceof SetupError))
    console.error('The map area is as it was.');
  process.exit(1);
}
