// Lays out one driver's day. Stops that share a window share a block, and blocks that overlap stand side by side.
import type { Task } from '@vanward/shared';
import { boxOf, type Band, type Span } from './bands';

export interface Stop {
  task: Task;
  /** Its place in the route, as on its pin. Null without a driver. */
  number: number | null;
  /** Null without a window. */
  span: Span | null;
}

export interface Block {
  key: string;
  /** In route order. */
  stops: Stop[];
  top: number;
  bottom: number;
  lane: number;
  /** How many lanes share the column's width here. */
  lanes: number;
}

/** Any more would be too narrow to read, so further windows join the block nearest in time. */
export const MAX_LANES = 3;

function blocksByWindow(stops: readonly Stop[], band: Band, rowHeight: number) {
  const blocks = new Map<string, Block>();
  for (const stop of stops) {
    if (!stop.span) continue;
    const key = `${stop.span.from} ${stop.span.to}`;
    const block = blocks.get(key) ?? {
      key,
      stops: [],
      lane: 0,
      lanes: 1,
      ...boxOf(band, stop.span, rowHeight),
    };
    blocks.set(key, { ...block, stops: [...block.stops, stop] });
  }
  return [...blocks.values()].sort(
    (a, b) => a.top - b.top || b.bottom - a.bottom
  );
}

/** Runs of blocks that overlap, directly or through one another. */
function clustersOf(blocks: Block[]) {
  const clusters: Block[][] = [];
  let bottom = -Infinity;
  for (const block of blocks) {
    if (block.top >= bottom) clusters.push([]);
    clusters.at(-1)?.push(block);
    bottom = Math.max(bottom, block.bottom);
  }
  return clusters;
}

function shareLanes(cluster: Block[]) {
  const placed: Block[] = [];
  const lastInLane: Block[] = [];
  for (const block of cluster) {
    const free = lastInLane.findIndex(last => last.bottom <= block.top);
    const nearest = placed.at(-1);
    if (nearest && free < 0 && lastInLane.length === MAX_LANES) {
      nearest.bottom = Math.max(nearest.bottom, block.bottom);
      nearest.stops = [...nearest.stops, ...block.stops].sort(
        (a, b) => Number(a.number) - Number(b.number)
      );
    } else {
      block.lane = free < 0 ? lastInLane.length : free;
      lastInLane[block.lane] = block;
      placed.push(block);
    }
  }
  return placed.map(block => ({ ...block, lanes: lastInLane.length }));
}

export const layOutBlocks = (
  stops: readonly Stop[],
  band: Band,
  rowHeight: number
) => clustersOf(blocksByWindow(stops, band, rowHeight)).flatMap(shareLanes);
