// Fills a travel table from the engine, in blocks that its lanes work on side by side.
import pLimit from 'p-limit';
import type { RoadEngine } from './engine/types';
import { askMatrix } from './questions';
import {
  NO_ROAD,
  type RoadPoint,
  type RoadVehicle,
  type TableOptions,
  type TravelTable,
} from './types';

const MIN_SEARCHES_PER_LANE = 6;
const MAX_QUICK_SEARCHES = 60;
/** Narrower blocks would spend their time finding each target's road again. */
const MIN_BLOCK_SIDE = 50;

interface Block {
  sources: number[];
  targets: number[];
}

export function emptyTable(size: number): TravelTable {
  const cells = () => new Float32Array(size * size).fill(NO_ROAD);
  return { size, seconds: cells(), metres: cells() };
}

/** A table whose point `i` is `table`'s point `picks[i]`, or else off the roads. */
export function pickTable(
  table: TravelTable,
  picks: (number | undefined)[]
): TravelTable {
  const picked = emptyTable(picks.length);
  picks.forEach((from, row) => {
    if (from === undefined) return;
    picks.forEach((to, column) => {
      if (to === undefined) return;
      const cell = row * picked.size + column;
      picked.seconds[cell] = table.seconds[from * table.size + to]!;
      picked.metres[cell] = table.metres[from * table.size + to]!;
    });
  });
  return picked;
}

export function split<Item>(items: Item[], parts: number): Item[][] {
  const edge = (part: number) => Math.round((items.length * part) / parts);
  return Array.from({ length: parts }, (_, part) =>
    items.slice(edge(part), edge(part + 1))
  ).filter(slice => slice.length > 0);
}

function toBlocks(
  { lanes, maxPairs }: RoadEngine,
  { sources, targets }: Block
): Block[] {
  const bands = Math.ceil((targets.length * MIN_BLOCK_SIDE) / maxPairs);
  const lanesUsed = Math.min(
    lanes,
    Math.ceil(sources.length / MIN_SEARCHES_PER_LANE)
  );
  return split(targets, bands).flatMap(band => {
    const rowsPerRound = lanesUsed * Math.floor(maxPairs / band.length);
    const parts = lanesUsed * Math.ceil(sources.length / rowsPerRound);
    return split(sources, parts).map(rows => ({
      sources: rows,
      targets: band,
    }));
  });
}

/** The engine runs a search for each point on a block's shorter side. */
function planBlocks(engine: RoadEngine, size: number, known: Set<number>) {
  const all = Array.from({ length: size }, (_, index) => index);
  const fresh = all.filter(index => !known.has(index));
  if (fresh.length * 2 >= size) {
    return {
      searches: size,
      blocks: toBlocks(engine, { sources: all, targets: all }),
    };
  }
  const outward = toBlocks(engine, { sources: fresh, targets: all });
  const inward = toBlocks(engine, { sources: fresh, targets: [...known] }).map(
    ({ sources, targets }) => ({ sources: targets, targets: sources })
  );
  return { searches: fresh.length * 2, blocks: [...outward, ...inward] };
}

/** Asks for every trip but those among the `known` points. */
export async function fillTable(
  engine: RoadEngine,
  table: TravelTable,
  {
    points,
    known,
    vehicle,
  }: { points: RoadPoint[]; known: Set<number>; vehicle: RoadVehicle },
  { signal, onProgress }: TableOptions
): Promise<void> {
  const { searches, blocks } = planBlocks(engine, table.size, known);
  const bulk = searches > MAX_QUICK_SEARCHES;
  const pointsAt = (indexes: number[]) => indexes.map(index => points[index]!);
  let done = 0;

  async function fillBlock({ sources, targets }: Block) {
    signal?.throwIfAborted();
    const block = {
      sources: pointsAt(sources),
      targets: pointsAt(targets),
      bulk,
    };
    const tripAt = await askMatrix(engine, block, vehicle);
    sources.forEach((from, row) =>
      targets.forEach((to, column) => {
        const trip = tripAt(row, column);
        if (!trip) return;
        table.seconds[from * table.size + to] = trip.durationS;
        table.metres[from * table.size + to] = trip.distanceM;
      })
    );
    onProgress?.(++done / blocks.length);
  }

  // Only a round at a time is queued, so that two large tables take turns.
  const inTurn = pLimit(engine.lanes);
  await inTurn.map(blocks, fillBlock).finally(inTurn.clearQueue);
}
