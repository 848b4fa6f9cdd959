// Imports an extract beside the current area, then makes it current in one commit.
import { mkdir, rm } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { buildTiles, ExtractError } from '@vanward/region';
import { eq } from 'drizzle-orm';
import { inTransaction, onlyRow, ownConnection } from '../../db/database';
import { areas } from '../../db/schema';
import { indexAddresses, removeAddresses } from '../addresses/indexAddresses';
import {
  AreaFormat,
  areaFolder,
  areasFolder,
  findCurrentArea,
  type AreaStorage,
} from './areas';
import { buildRoads } from './buildRoads';

/** Long enough for address searches that began on the old area to end. */
const HANDOVER_MS = 1000;

export type ImportStage = 'roads' | 'map' | 'addresses';
type ProgressListener = (stage: ImportStage, share: number) => void;
type Area = typeof areas.$inferSelect;

interface ImportOptions {
  /** More addresses, as a CSV file in the OpenAddresses layout. */
  addressFile?: string;
  /** An area with more roads is left to Valhalla's own searches. */
  maxIndexedRoads?: number;
  signal?: AbortSignal;
}

interface ImportJob extends ImportOptions {
  extractFile: string;
  onProgress?: ProgressListener;
}

async function discard(storage: AreaStorage, area: Area) {
  await rm(join(areasFolder(storage), area.key), {
    recursive: true,
    force: true,
  });
  await removeAddresses(storage.db, area.id);
  await storage.db.delete(areas).where(eq(areas.id, area.id));
}

async function build(storage: AreaStorage, { id, key }: Area, job: ImportJob) {
  const { extractFile, addressFile, maxIndexedRoads, signal, onProgress } = job;
  const step = (stage: ImportStage) => (share: number) => {
    signal?.throwIfAborted();
    onProgress?.(stage, share);
  };

  const scratchDir = areaFolder(storage, key, 'scratch');
  await mkdir(scratchDir, { recursive: true });

  // Roads are built meanwhile, by another process and then a thread. Their failure is
  // looked at last, because our own reader says better what is wrong with a file.
  const roadBuilder = new AbortController();
  signal?.addEventListener('abort', () => roadBuilder.abort());
  const roads = buildRoads(storage, key, {
    extractFile,
    maxIndexedRoads,
    signal: roadBuilder.signal,
    onProgress: share => onProgress?.('roads', share),
  });
  const roadsSettled = Promise.allSettled([roads]);
  try {
    const addresses = await indexAddresses(storage.db, {
      areaId: id,
      extractFile,
      addressFile,
      scratchDir,
      onProgress: step('addresses'),
    });
    await rm(scratchDir, { recursive: true });
    const bounds = await buildTiles(
      extractFile,
      areaFolder(storage, key, 'tiles'),
      step('map')
    );
    return { addresses, bounds, roads: await roads };
  } finally {
    roadBuilder.abort();
    await roadsSettled;
  }
}

async function replaceArea(storage: AreaStorage, job: ImportJob) {
  const { db } = storage;
  const leftovers = await db
    .select()
    .from(areas)
    .where(eq(areas.current, false));
  for (const area of leftovers) await discard(storage, area);

  const previous = await findCurrentArea(storage);
  const name = basename(job.extractFile);
  const area = onlyRow(await db.insert(areas).values({ name }).returning());
  const built = await build(storage, area, job).catch(
    async (error: unknown) => {
      await discard(storage, area);
      throw error;
    }
  );
  await inTransaction(db, async tx => {
    await tx.update(areas).set({ current: false });
    await tx
      .update(areas)
      .set({
        current: true,
        bounds: built.bounds,
        hasRoads: built.roads !== 'none',
        format:
          built.roads === 'indexed' ? AreaFormat.indexed : AreaFormat.graphOnly,
      })
      .where(eq(areas.id, area.id));
  });

  // Its files stay until the next import, for open maps and plans under way.
  if (previous)
    await pause(HANDOVER_MS).then(() => removeAddresses(db, previous.id));
  return built;
}

/** Whatever goes wrong, the area that was current stays so. */
export async function importArea(
  storage: AreaStorage,
  file: string,
  onProgress?: ProgressListener,
  options: ImportOptions = {}
) {
  // The lock ends with its connection, so a killed import cannot leave it held.
  const lock = ownConnection(storage.db).on('error', () => undefined);
  await lock.connect();
  try {
    const { rows } = await lock.query<{ held: boolean }>(
      "select pg_try_advisory_lock(hashtext('vanward area import')) as held"
    );
    if (!onlyRow(rows).held) {
      throw new ExtractError(
        'Another import is running. Wait for it to finish.'
      );
    }
    return await replaceArea(storage, {
      ...options,
      extractFile: resolve(file),
      onProgress,
    });
  } finally {
    await lock.end();
  }
}
