// The current map area and where its files are kept.
import { join } from 'node:path';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@vanward/region';
import type { MapArea } from '@vanward/shared';
import { eq } from 'drizzle-orm';
import type { Log } from '../../config/log';
import { prepared, type Database } from '../../db/database';
import { areas } from '../../db/schema';
import { sharedRead } from '../../db/sharedRead';

/** The import command has this much of a server. */
export interface AreaStorage {
  db: Database;
  log: Log;
  settings: { DATA_DIR: string };
}

/** An area's `format`: whether its folder has a travel-time index beside Valhalla's graph. */
export const AreaFormat = { graphOnly: 1, indexed: 2 };

export const areasFolder = ({ settings }: AreaStorage) =>
  join(settings.DATA_DIR, 'areas');

export const areaFolder = (
  storage: AreaStorage,
  key: string,
  part: 'roads' | 'index' | 'tiles' | 'scratch'
) => join(areasFolder(storage), key, part);

const selectCurrent = prepared(db =>
  db.select().from(areas).where(eq(areas.current, true)).prepare('current_area')
);

const readCurrent = sharedRead((db: Database) => selectCurrent(db).execute());

/** Read afresh for each use, so that every process follows an import at once. */
export async function findCurrentArea({ db }: AreaStorage) {
  const [area] = await readCurrent(db, undefined);
  return area?.bounds ? { ...area, bounds: area.bounds } : undefined;
}

export async function describeArea(
  storage: AreaStorage
): Promise<MapArea | null> {
  const area = await findCurrentArea(storage);
  if (!area) return null;
  const { key, bounds } = area;
  return { key, bounds, minZoom: MIN_TILE_ZOOM, maxZoom: MAX_TILE_ZOOM };
}
