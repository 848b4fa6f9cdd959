// Nested dissection by inertial flow (Schild and Sommer): halves a network again and again, each time
// across few links that part its two ends in one of four directions.
import { Cutter } from './Cutter';

export interface Skeleton {
  /** Link `l` joins the nodes `linkEnds[2l]` and `linkEnds[2l + 1]`. */
  linkEnds: Int32Array;
  norths: Float64Array;
  easts: Float64Array;
}

const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
] as const;
/** The share of a cell's nodes that is held at each end, and so the least that either part gets. A small cell tries only the last. */
const END_SHARES = [0.42, 0.25];
const SMALL_CELL = 200;
/** Sorting numbers is far quicker than comparing nodes, so a node's number rides below its position. */
const NODE_RANGE = 2 ** 24;
const POSITION_STEP = 10;

function sortAlong({ norths, easts }: Skeleton, north: number, east: number) {
  const keys = norths.map((_, node) => {
    const position = norths[node]! * north + easts[node]! * east;
    return Math.round(position / POSITION_STEP) * NODE_RANGE + node;
  });
  return new Int32Array(
    keys.sort().map(key => key - Math.floor(key / NODE_RANGE) * NODE_RANGE)
  );
}

/** Reports the links of each cut, before any cut of its two parts. */
export function dissect(skeleton: Skeleton, onCut: (links: number[]) => void) {
  const nodeCount = skeleton.norths.length;
  const cutter = new Cutter(skeleton.linkEnds, nodeCount);
  /** A cell is the same stretch of each of these. */
  const rows = DIRECTIONS.map(([north, east]) =>
    sortAlong(skeleton, north, east)
  );
  const isNear = new Uint8Array(nodeCount);
  const farNodes = new Int32Array(nodeCount);

  /** Moves the near nodes to the front, keeping the order of both parts, and gives where they end. */
  function part(row: Int32Array, from: number, to: number) {
    let [near, far] = [from, 0];
    for (let at = from; at < to; at++) {
      const node = row[at]!;
      if (isNear[node]) row[near++] = node;
      else farNodes[far++] = node;
    }
    for (let at = 0; at < far; at++) row[near + at] = farNodes[at]!;
    return near;
  }

  /** Marks the near side of the cut that has the fewest links for each pair of nodes that it parts. */
  function chooseCut(from: number, to: number) {
    const count = to - from;
    let least = Infinity;
    for (const share of END_SHARES.slice(count > SMALL_CELL ? 0 : -1)) {
      for (const row of rows) {
        const enough = Math.min(Math.ceil(least * (count / 2) ** 2), 2 ** 30);
        const size = cutter.cut(
          row,
          from,
          to,
          Math.ceil(count * share),
          enough
        );
        if (size >= enough) continue;
        let near = 0;
        for (let at = from; at < to; at++) if (cutter.isNear(row[at]!)) near++;
        const linksPerPair = size / (near * (count - near));
        if (linksPerPair >= least) continue;
        least = linksPerPair;
        for (let at = from; at < to; at++)
          isNear[row[at]!] = cutter.isNear(row[at]!) ? 1 : 0;
      }
    }
  }

  function halve(from: number, to: number) {
    if (to - from < 2) return;
    chooseCut(from, to);
    let middle = from;
    for (const row of rows) middle = part(row, from, to);
    const links: number[] = [];
    for (let at = from; at < middle; at++)
      cutter.sever(rows[0]![at]!, isNear, links);
    onCut(links);
    halve(from, middle);
    halve(middle, to);
  }

  halve(0, nodeCount);
}
