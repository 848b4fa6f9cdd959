// Cuts drawings into vector tiles. Each batch's pieces wait in a file for their
// tile, so that memory holds only one batch or one tile at a time.
import { appendFileSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { GeoJSONVT, type GeoJSONVTFeature } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, Geometry } from 'geojson';
import { joinLines } from '../osm/rings';
import type { OsmGeometry } from '../osm/types';
import { MAX_TILE_ZOOM, type Drawing } from './classify';

const DRAWINGS_PER_BATCH = 15_000;

type Shape = Extract<GeoJSONVTFeature, { type: 2 | 3 }>;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** The file holds a gzipped Mapbox Vector Tile. Empty tiles have none. */
export const tileFile = (folder: string, { z, x, y }: TileAddress) =>
  join(folder, `${z}-${x}-${y}.mvt.gz`);

function toGeoJson(geometry: OsmGeometry): Geometry {
  if (geometry.kind === 'point')
    return { type: 'Point', coordinates: geometry.position };
  return geometry.kind === 'line'
    ? { type: 'LineString', coordinates: geometry.positions }
    : { type: 'MultiPolygon', coordinates: geometry.polygons };
}

/**
 * Makes one feature of all shapes that look alike, which browsers draw far
 * faster, and joins a street's pieces so that its name has room.
 */
function mergeAlike(pieces: GeoJSONVTFeature[]): GeoJSONVTFeature[] {
  const points: GeoJSONVTFeature[] = [];
  const shapes = new Map<string, Shape>();
  for (const piece of pieces) {
    const tags = { kind: piece.tags?.kind, text: piece.tags?.text ?? '' };
    if (piece.type === 1) {
      points.push({ ...piece, tags });
      continue;
    }
    const key = `${tags.kind} ${tags.text}`;
    const shape: Shape = shapes.get(key) ?? {
      type: piece.type,
      tags,
      geometry: [],
    };
    for (const part of piece.geometry) shape.geometry.push(part);
    shapes.set(key, shape);
  }
  const joined = [...shapes.values()].map(shape =>
    shape.tags?.text ? { ...shape, geometry: joinLines(shape.geometry) } : shape
  );
  return [...joined, ...points];
}

export class TileWriter {
  private batch: Feature[] = [];
  private readonly files = new Set<string>();

  constructor(private readonly folder: string) {}

  add({ geometry, ...properties }: Drawing): void {
    this.batch.push({
      type: 'Feature',
      properties,
      geometry: toGeoJson(geometry),
    });
    if (this.batch.length >= DRAWINGS_PER_BATCH) this.cutBatch();
  }

  async finish(onProgress: (share: number) => void): Promise<void> {
    this.cutBatch();
    let done = 0;
    for (const file of this.files) {
      const batches = (await readFile(`${file}.pieces`, 'utf8'))
        .trimEnd()
        .split('\n');
      const pieces = batches.flatMap(
        line => JSON.parse(line) as GeoJSONVTFeature[]
      );
      const layers = { map: { features: mergeAlike(pieces) } };
      await writeFile(
        file,
        gzipSync(fromGeojsonVt(layers, { version: 2, extent: 4096 }))
      );
      await rm(`${file}.pieces`);
      onProgress(++done / this.files.size);
    }
  }

  private cutBatch(): void {
    const index = new GeoJSONVT(
      { type: 'FeatureCollection', features: this.batch },
      { maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0, tolerance: 2 }
    );
    this.batch = [];

    const descend = (z: number, x: number, y: number) => {
      const tile = index.getTile(z, x, y);
      if (!tile) return;
      const shown = tile.features.filter(piece => piece.tags?.minZoom <= z);
      if (shown.length > 0) {
        const file = tileFile(this.folder, { z, x, y });
        this.files.add(file);
        appendFileSync(`${file}.pieces`, `${JSON.stringify(shown)}\n`);
      }
      if (z === MAX_TILE_ZOOM) return;
      for (const quarter of [0, 1, 2, 3]) {
        descend(z + 1, 2 * x + (quarter % 2), 2 * y + (quarter >> 1));
      }
    };
    descend(0, 0, 0);
  }
}
