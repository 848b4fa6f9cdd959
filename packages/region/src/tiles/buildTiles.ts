// Builds the browser's street map from an extract.
import { mkdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { ExtractError } from '../osm/ExtractError';
import { readFeatures } from '../osm/readFeatures';
import type { Position } from '../osm/types';
import { drawingsOf, labelSpot, MIN_TILE_ZOOM } from './classify';
import { RoadSurvey, type Bounds } from './RoadSurvey';
import { seaAndIslands } from './sea';
import { TileWriter } from './TileWriter';

const READING_SHARE = 0.8;

function addRings(tiles: TileWriter, kind: string, rings: Position[][]) {
  for (const ring of rings) {
    tiles.add({
      kind,
      minZoom: MIN_TILE_ZOOM,
      geometry: { kind: 'area', polygons: [[ring]] },
    });
  }
}

/** Gives the bounds of the extract's roads. */
export async function buildTiles(
  extractFile: string,
  folder: string,
  onProgress?: (share: number) => void
): Promise<Bounds> {
  await mkdir(folder, { recursive: true });
  const tiles = new TileWriter(folder);
  const roads = new RoadSurvey();
  const coastlines: Position[][] = [];

  const batches = readFeatures(extractFile, {
    scratchDir: folder,
    onProgress: share => onProgress?.(share * READING_SHARE),
  });
  for await (const features of batches) {
    for (const feature of features) {
      for (const drawing of drawingsOf(feature)) tiles.add(drawing);
      const { tags, geometry } = feature;
      if (geometry.kind !== 'line') continue;
      if (tags.highway) roads.add(labelSpot(geometry));
      if (tags.natural === 'coastline') coastlines.push(geometry.positions);
    }
  }

  const bounds = roads.bounds();
  if (!bounds) {
    throw new ExtractError(
      `${basename(extractFile)} holds no roads. Check that it is a whole extract of your area.`
    );
  }
  const { sea, islands } = seaAndIslands(coastlines, bounds, roads.sample);
  addRings(tiles, 'sea', sea);
  addRings(tiles, 'island', islands);
  await tiles.finish(share =>
    onProgress?.(READING_SHARE + share * (1 - READING_SHARE))
  );
  return bounds;
}
