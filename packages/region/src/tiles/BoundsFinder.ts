// Finds where an extract's roads lie. Extracts hold stray objects far outside
// their area, so the extreme coordinates would not do.
import type { Position } from '../osm/types';

export type Bounds = [west: number, south: number, east: number, north: number];

const CELL_DEGREES = 0.05;
/** A patch of roads with less than this share of the largest patch's is a stray. */
const STRAY_SHARE = 0.02;

interface Patch {
  roads: number;
  bounds: Bounds;
}

const union = (a: Bounds, b: Bounds): Bounds => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];

const merge = (a: Patch, b: Patch): Patch => ({
  roads: a.roads + b.roads,
  bounds: union(a.bounds, b.bounds),
});

const COLUMN_STEP = 10_000;
const NEIGHBOURS = [-1, 0, 1].flatMap(column =>
  [-1, 0, 1].map(row => column * COLUMN_STEP + row)
);

export class BoundsFinder {
  private readonly cells = new Map<number, Patch>();

  addRoad([lng, lat]: Position): void {
    const key =
      Math.floor(lng / CELL_DEGREES) * COLUMN_STEP +
      Math.floor(lat / CELL_DEGREES);
    const road: Patch = { roads: 1, bounds: [lng, lat, lng, lat] };
    const cell = this.cells.get(key);
    this.cells.set(key, cell ? merge(cell, road) : road);
  }

  /** Undefined when there are no roads. */
  find(): Bounds | undefined {
    const patches = this.patches();
    if (patches.length === 0) return undefined;
    const most = patches.reduce(
      (roads, patch) => Math.max(roads, patch.roads),
      0
    );
    return patches
      .filter(patch => patch.roads >= most * STRAY_SHARE)
      .reduce(merge).bounds;
  }

  /** Joins cells that touch. */
  private patches(): Patch[] {
    const unvisited = new Set(this.cells.keys());
    const patches: Patch[] = [];
    for (const first of unvisited) {
      unvisited.delete(first);
      const keys = [first];
      for (const key of keys) {
        keys.push(
          ...NEIGHBOURS.map(step => key + step).filter(next =>
            unvisited.delete(next)
          )
        );
      }
      patches.push(keys.map(key => this.cells.get(key)!).reduce(merge));
    }
    return patches;
  }
}
