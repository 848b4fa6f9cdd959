// Has Valhalla measure every trip among some places, in blocks that its lanes work on side by side.
import pLimit from 'p-limit';
import { metresBetween } from '../../addresses/plane';
import type { RoadPoint, TableOptions, Trip } from '../types';
import type { RoadVehicle } from '../vehicles';
import { askMatrix, askSpokes, split, type Place } from './questions';
import type { RoadEngine } from './types';

const MIN_SEARCHES_PER_LANE = 6;
const MAX_QUICK_SEARCHES = 60;
/** Narrower blocks would spend their time finding each target's road again. */
const MIN_BLOCK_SIDE = 50;
/** A place is far off at this many times the distance within which nine in ten lie. */
const FAR_OFF = 3;

interface Block {
  sources: Place[];
  targets: Place[];
}

export function middleOf(points: RoadPoint[]): RoadPoint {
  const median = (axis: 'lat' | 'lng') =>
    Float64Array.from(points, point => point[axis]).sort()[points.length >> 1]!;
  return { lat: median('lat'), lng: median('lng') };
}

function withinLimits(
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

/** Valhalla searches from each place on a block's shorter side until it has found all of the other, so those that are hard to find get blocks of their own. */
function blocksFor(
  engine: RoadEngine,
  group: Place[],
  joinedOneWay: Place[]
): Block[] {
  const middle = middleOf(group);
  const awayM = (place: Place) => metresBetween(middle, place);
  const usualM = Float64Array.from(group, awayM).sort()[
    Math.floor(group.length * 0.9)
  ]!;
  const far = group.filter(
    place => awayM(place) > usualM * FAR_OFF || joinedOneWay.includes(place)
  );
  const near = group.filter(place => !far.includes(place));
  return [
    ...withinLimits(engine, { sources: near, targets: near }),
    ...withinLimits(engine, { sources: far, targets: group }),
    ...withinLimits(engine, { sources: far, targets: near }).map(
      ({ sources, targets }) => ({ sources: targets, targets: sources })
    ),
  ];
}

/** A search for a place that cannot be reached covers the whole graph, so that is found out once, and not for every row. */
async function planBlocks(
  engine: RoadEngine,
  places: Place[],
  vehicle: RoadVehicle,
  signal?: AbortSignal
) {
  const blocks = [];
  for (let [hub, ...others] = places; hub;) {
    const spokes = await askSpokes(engine, { hub, others }, vehicle, {
      signal,
    });
    const joined = (ways: number) =>
      others.filter(
        (_, at) => Object.values(spokes[at]!).filter(Boolean).length === ways
      );
    blocks.push(
      ...blocksFor(engine, [hub, ...joined(2), ...joined(1)], joined(1))
    );
    [hub, ...others] = joined(0);
  }
  return blocks;
}

export async function fillTable(
  engine: RoadEngine,
  { places, vehicle }: { places: Place[]; vehicle: RoadVehicle },
  note: (from: Place, to: Place, trip?: Trip) => void,
  { signal, onProgress }: TableOptions
): Promise<void> {
  const blocks = await planBlocks(engine, places, vehicle, signal);
  const bulk = places.length > MAX_QUICK_SEARCHES;
  let done = 0;

  async function fillBlock(block: Block) {
    const trips = await askMatrix(engine, block, vehicle, { bulk, signal });
    block.sources.forEach((from, row) =>
      block.targets.forEach((to, column) => note(from, to, trips[row]![column]))
    );
    onProgress?.(++done / blocks.length);
  }

  // Only a round at a time is queued, so that two large tables take turns.
  const inTurn = pLimit(engine.lanes);
  await inTurn.map(blocks, fillBlock).finally(inTurn.clearQueue);
}
