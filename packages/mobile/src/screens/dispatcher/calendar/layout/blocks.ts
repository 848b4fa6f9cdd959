// Lays out one driver's day. Stops that share a window share a block, others have their own, and blocks that overlap stand side by side.
import { clamp } from '../../../../helpers/clamp';
import { boxOf, heightAt, type Band } from './bands';
import { timedStops, type Stop } from './driverDays';

interface Block {
  key: string;
  /** In the order in which they are worked. */
  stops: Stop[];
  top: number;
  bottom: number;
  lane: number;
  /** How many lanes share the column's width here. */
  lanes: number;
}

/** A stop as it is drawn, at a height from the top of its day. */
interface Row extends Stop {
  top: number;
  height: number;
}

export interface FilledBlock extends Block {
  /** The stops that there is room for. With any left over, the last row counts them. */
  rows: Row[];
}

/** A stop without a window may be pushed this far below its time by those before it, or by one row if that is more. */
const MOST_DRIFT_MINUTES = 20;

const mostDrift = (band: Band, rowHeight: number) =>
  Math.max(
    rowHeight,
    Math.ceil(heightAt(band, band.from + MOST_DRIFT_MINUTES))
  );

/** When a stop is expected, as nearly as its window allows. */
const minuteOf = ({ span, time }: Stop) =>
  span ? clamp(time?.from ?? span.from, span.from, span.to) : (time?.from ?? 0);

/** The rows that an hour needs for a route's stops to fit one below another, each within its window or near its time. */
export function rowsAnHour(stops: readonly Stop[]) {
  const rooms = stops
    .filter(stop => stop.span ?? stop.time)
    .sort((a, b) => minuteOf(a) - minuteOf(b))
    .map(stop => ({
      from: stop.span?.from ?? minuteOf(stop),
      to: Math.max(stop.span?.to ?? 0, minuteOf(stop) + MOST_DRIFT_MINUTES),
      // A window holds the whole of its last row, and not only its top.
      ownRows: stop.span ? 1 : 0,
    }));
  let most = 0;
  for (const [last, { to, ownRows }] of rooms.entries())
    for (let first = 0; first < last; first++) {
      const rows = last - first + ownRows;
      most = Math.max(most, (60 * rows) / (to - rooms[first]!.from));
    }
  return Math.ceil(most);
}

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
  return [...blocks.values()];
}

/** One below the other. A stop that there is no room for joins the block before it. */
function blocksByTime(stops: readonly Stop[], band: Band, rowHeight: number) {
  const blocks: Block[] = [];
  for (const stop of timedStops(stops)) {
    const box = boxOf(band, stop.time, rowHeight);
    const last = blocks.at(-1);
    const top = Math.max(box.top, last?.bottom ?? 0);
    const bottom = Math.max(box.bottom, top + rowHeight);
    const fits =
      top <= box.top + mostDrift(band, rowHeight) && bottom <= band.height;
    if (last && !fits) last.stops.push(stop);
    else
      blocks.push({
        key: stop.task.id,
        stops: [stop],
        lane: 0,
        lanes: 1,
        top,
        bottom,
      });
  }
  return blocks;
}

/** Runs of blocks that overlap, directly or through one another. */
function clustersOf(blocks: Block[]) {
  const clusters: Block[][] = [];
  let bottom = -Infinity;
  blocks.sort((a, b) => a.top - b.top || b.bottom - a.bottom);
  for (const block of blocks) {
    if (block.top >= bottom) clusters.push([]);
    clusters.at(-1)?.push(block);
    bottom = Math.max(bottom, block.bottom);
  }
  return clusters;
}

/** A window that finds no lane free joins the block nearest in time. */
function shareLanes(cluster: Block[], mostLanes: number) {
  const placed: Block[] = [];
  const lastInLane: Block[] = [];
  for (const block of cluster) {
    const free = lastInLane.findIndex(last => last.bottom <= block.top);
    const nearest = placed.at(-1);
    if (nearest && free < 0 && lastInLane.length === mostLanes) {
      nearest.bottom = Math.max(nearest.bottom, block.bottom);
      nearest.stops = [...nearest.stops, ...block.stops];
    } else {
      block.lane = free < 0 ? lastInLane.length : free;
      lastInLane[block.lane] = block;
      placed.push(block);
    }
  }
  return placed.map(block => ({ ...block, lanes: lastInLane.length }));
}

/** A stop is drawn only where its row begins within its own window, or near its time. */
function rowsAbove(bottom: number, block: Block, band: Band, height: number) {
  const rows: Row[] = [];
  let free = block.top;
  for (const stop of block.stops) {
    const box = boxOf(band, stop.span ?? stop.time ?? band, height);
    const top = Math.max(free, box.top);
    const isNear = stop.span
      ? top < box.bottom
      : top <= box.top + mostDrift(band, height);
    if (!isNear || top + height > bottom) continue;
    rows.push({ ...stop, top, height });
    free = top + height;
  }
  return rows;
}

/** Lowers each stop within its window to its time, as far as the rows below it leave room. */
function lowered(rows: Row[], bottom: number, band: Band) {
  return rows.reduceRight((below: Row[], row) => {
    const lowest = Math.min(
      below[0]?.top ?? bottom,
      boxOf(band, row.span ?? band, row.height).bottom
    );
    const wanted = Math.round(heightAt(band, minuteOf(row)));
    const top = Math.max(row.top, Math.min(wanted, lowest - row.height));
    return [{ ...row, top }, ...below];
  }, []);
}

function fill(block: Block, band: Band, rowHeight: number): FilledBlock {
  const { stops, top, bottom } = block;
  if (stops.length === 1)
    return {
      ...block,
      rows: stops.map(stop => ({ ...stop, top, height: bottom - top })),
    };
  stops.sort((a, b) => minuteOf(a) - minuteOf(b));
  const allFit =
    rowsAbove(bottom, block, band, rowHeight).length === stops.length;
  const end = allFit ? bottom : bottom - rowHeight;
  return {
    ...block,
    rows: lowered(rowsAbove(end, block, band, rowHeight), end, band),
  };
}

export const layOutBlocks = (
  stops: readonly Stop[],
  band: Band,
  rowHeight: number,
  mostLanes: number
) =>
  clustersOf([
    ...blocksByWindow(stops, band, rowHeight),
    ...blocksByTime(stops, band, rowHeight),
  ])
    .flatMap(cluster => shareLanes(cluster, mostLanes))
    .map(block => fill(block, band, rowHeight));

export const hidesStops = ({ rows, stops }: FilledBlock) =>
  rows.length < stops.length;

/** A block for every stop, in route order across the lanes and then down. The first row is left for the day's summary. */
export const listBlocks = (
  stops: readonly Stop[],
  rowHeight: number,
  lanes: number
) =>
  stops
    .filter(stop => stop.span ?? stop.time)
    .map((stop, index): FilledBlock => {
      const top = (1 + Math.floor(index / lanes)) * rowHeight;
      return {
        key: stop.task.id,
        stops: [stop],
        rows: [{ ...stop, top, height: rowHeight }],
        top,
        bottom: top + rowHeight,
        lane: index % lanes,
        lanes,
      };
    });
