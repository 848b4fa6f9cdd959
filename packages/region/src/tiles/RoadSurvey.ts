// Finds where an extract's roads lie. Extracts hold stray objects far outside
// their area, so the extreme coordinates would not do.
import type { Position } from '../osm/types';

export type Bounds = [west: number, south: number, east: number, north: number];

const CELL_DEGREES = 0.05;
const MAX_SAMPLE = 128;
/** A cell with fewer holds only a road that trails out of the area. */
const MIN_CELL_ROADS = 40;
const STRAY_SHARE = 0.02;
const STRAY_GAP_DEGREES = 2;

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

/** An island belongs with its mainland; a patch that is tiny or far off is a stray. */
function belongsWith(main: Patch, { roads, bounds }: Patch) {
  const [west, south, east, north] = main.bounds;
  const gap = Math.max(
    west - bounds[2],
    south - bounds[3],
    bounds[0] - east,
    bounds[1] - north
  );
  return roads >= main.roads * STRAY_SHARE && gap < STRAY_GAP_DEGREES;
}

const COLUMN_STEP = 10_000;
const NEIGHBOURS = [-1, 0, 1].flatMap(column =>
  [-1, 0, 1].map(row => column * COLUMN_STEP + row)
);

export class RoadSurvey {
  /** Some of the roads, taken evenly from all. */
  sample: Position[] = [];
  private sampleStride = 1;
  private count = 0;
  private readonly cells = new Map<number, Patch>();

  add([lng, lat]: Position): void {
    const key =
      Math.floor(lng / CELL_DEGREES) * COLUMN_STEP +
      Math.floor(lat / CELL_DEGREES);
    const road: Patch = { roads: 1, bounds: [lng, lat, lng, lat] };
    const cell = this.cells.get(key);
    this.cells.set(key, cell ? merge(cell, road) : road);

    if (this.count++ % this.sampleStride === 0) this.sample.push([lng, lat]);
    if (this.sample.length > MAX_SAMPLE) {
      this.sample = this.sample.filter((_, index) => index % 2 === 0);
      this.sampleStride *= 2;
    }
  }

  /** Undefined when there are no roads. */
  bounds(): Bounds | undefined {
    const [main, ...others] = this.patches().sort((a, b) => b.roads - a.roads);
    return (
      main &&
      others.filter(patch => belongsWith(main, patch)).reduce(merge, main)
        .bounds
    );
  }

  /** Joins cells that touch. */
  private patches(): Patch[] {
    const enough = Math.min(MIN_CELL_ROADS, this.count / this.cells.size / 10);
    const unvisited = new Set(
      [...this.cells]
        .filter(([, cell]) => cell.roads >= enough)
        .map(([key]) => key)
    );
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
