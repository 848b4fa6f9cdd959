// Reads street tiles from an area's folder.
import { readFile } from 'node:fs/promises';
import { tileFile, type TileAddress } from '@vanward/region';
import { areaFolder, type AreaStorage } from './areas';

/** The gzipped tile, or undefined where there is nothing to draw. */
export function readTile(
  storage: AreaStorage,
  tile: TileAddress & { key: string }
) {
  const file = tileFile(areaFolder(storage, tile.key, 'tiles'), tile);
  return readFile(file).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return undefined;
    throw error;
  });
}
