// Finds the hub of the trip between every two places. All trips from one neighbourhood to another lead over the
// same few hubs, so the rest are ruled out for whole neighbourhoods at a time, and each trip has only those few to try.
import { NO_WAY } from '../indexFiles';
import type { Pacer } from './Pacer';

/** Places that follow one another in the tree's order, and so lie together. */
interface Group {
  from: number;
  to: number;
}

interface Block {
  sources: Group;
  targets: Group;
  /** The depths of the hubs that are still in the running. */
  hubs: number[];
}

/** About how many hubs are left however often a block is sifted. */
const FEW_HUBS = 1.5;
/** Sifting passes over a block's sides, and pays while its cells hold this many times as much work. */
const WORTH_SIFTING = 4;
/** How far along a block's sides the trips lie that it is sifted by. Only a large block repays more than the first. */
const SAMPLES = [0.5, 0.1, 0.9];
const LARGE_BLOCK = 500;
const LEAST_SHARE = 0.25;
const CELLS_BETWEEN_PAUSES = 20_000;

/** No trip costs this much, and no head start brings a missing way below it. */
const TOO_DEAR = NO_WAY >> 1;

const sizeOf = ({ from, to }: Group) => to - from;

/** Parts a group where two places share the fewest ancestors, leaving at least `share` of it on each side. */
function part(
  joints: number[],
  { from, to }: Group,
  share: number
): [Group, Group] {
  const margin = Math.max(1, Math.floor((to - from) * share));
  let middle = (from + to) >> 1;
  for (let at = from + margin; at <= to - margin; at++)
    if (joints[at]! < joints[middle]!) middle = at;
  return [
    { from, to: middle },
    { from: middle, to },
  ];
}

/**
 * The least that any of the group loses by going over one hub and not the other, each given by
 * where its costs begin. It looks no further once that is `enough` or less.
 */
function leastLoss(
  costs: Int32Array,
  { from, to }: Group,
  hub: number,
  other: number,
  enough: number
) {
  const apart = (other - hub) | 0;
  let least = NO_WAY | 0;
  for (let at = (hub + from) | 0, end = (hub + to) | 0; at < end; at++) {
    const loss = (costs[at]! - costs[(at + apart) | 0]!) | 0;
    if (loss >= least) continue;
    least = loss;
    if (least <= enough) break;
  }
  return least;
}

export class HubChooser {
  private readonly count: number;
  private readonly chosen: Uint16Array;
  private readonly blocks: Block[] = [];

  /**
   * The places are in the tree's order, and `joints` says how many ancestors each shares with the one before.
   * The cost from place `p` up to its ancestor at depth `d` is `up[d * count + p]`, and likewise down to it.
   */
  constructor(
    private readonly joints: number[],
    private readonly up: Int32Array,
    private readonly down: Int32Array
  ) {
    this.count = joints.length;
    this.chosen = new Uint16Array(this.count ** 2);
  }

  /** Row by row, one more than the depth of each trip's hub, or 0 where there is no way. A row is one of the pacer's steps. */
  async choose(pacer: Pacer): Promise<Uint16Array> {
    const { joints, blocks, count } = this;
    const jobs = [
      { group: { from: 0, to: count }, inherited: [] as number[], above: 0 },
    ];
    for (const { group, inherited, above } of jobs) {
      if (sizeOf(group) < 2) continue;
      // Every trip between these two has the same ancestors to choose from.
      const [one, other] = part(joints, group, 0);
      const shared = joints[other.from]!;
      const common = inherited.slice();
      for (let depth = above; depth < shared; depth++) common.push(depth);
      const hubs = this.sift({ sources: group, targets: group, hubs: common });
      jobs.push(
        { group: one, inherited: hubs, above: shared },
        { group: other, inherited: hubs, above: shared }
      );
      blocks.push(
        { sources: one, targets: other, hubs },
        { sources: other, targets: one, hubs }
      );
      while (blocks.length > 0)
        if (pacer.advance(this.settleSomeBlocks() / count))
          await pacer.standAside();
    }
    return this.chosen;
  }

  /** Gives the number of trips settled. */
  private settleSomeBlocks() {
    const { blocks, joints } = this;
    let settled = 0;
    while (blocks.length > 0 && settled < CELLS_BETWEEN_PAUSES) {
      const block = blocks.pop()!;
      const [tall, wide] = [sizeOf(block.sources), sizeOf(block.targets)];
      const running = block.hubs.length;
      if (
        tall * wide * (running - FEW_HUBS) <=
        (tall + wide) * running * WORTH_SIFTING
      ) {
        this.settle(block);
        settled += tall * wide;
        continue;
      }
      const hubs = this.sift(
        block,
        tall * wide < LARGE_BLOCK ? 1 : SAMPLES.length
      );
      const rows =
        tall * 2 > wide
          ? part(joints, block.sources, LEAST_SHARE)
          : [block.sources];
      const columns =
        wide * 2 > tall
          ? part(joints, block.targets, LEAST_SHARE)
          : [block.targets];
      for (const sources of rows)
        for (const targets of columns) blocks.push({ sources, targets, hubs });
    }
    return settled;
  }

  private settle({ sources, targets, hubs }: Block) {
    for (let top = sources.from; top < sources.to; top += 2) {
      const bottom = Math.min(top + 1, sources.to - 1);
      for (let left = targets.from; left < targets.to; left += 2)
        this.settleSquare(
          top,
          bottom,
          left,
          Math.min(left + 1, targets.to - 1),
          hubs
        );
    }
  }

  /** Gives each of four trips the first of its cheapest hubs. Together they read half as much as they would apart. */
  private settleSquare(
    top: number,
    bottom: number,
    left: number,
    right: number,
    hubs: number[]
  ) {
    const { up, down, count, chosen } = this;
    const topRow = Math.imul(top, count);
    const bottomRow = Math.imul(bottom, count);
    let topLeft = TOO_DEAR | 0;
    let topRight = topLeft;
    let bottomLeft = topLeft;
    let bottomRight = topLeft;
    let hubTopLeft = -1,
      hubTopRight = -1,
      hubBottomLeft = -1,
      hubBottomRight = -1;
    for (let at = 0; at < hubs.length; at++) {
      const hub = hubs[at]!;
      const start = Math.imul(hub, count);
      const fromTop = up[(start + top) | 0]!;
      const fromBottom = up[(start + bottom) | 0]!;
      const toLeft = down[(start + left) | 0]!;
      const toRight = down[(start + right) | 0]!;
      if (fromTop + toLeft < topLeft) {
        topLeft = fromTop + toLeft;
        hubTopLeft = hub;
      }
      if (fromTop + toRight < topRight) {
        topRight = fromTop + toRight;
        hubTopRight = hub;
      }
      if (fromBottom + toLeft < bottomLeft) {
        bottomLeft = fromBottom + toLeft;
        hubBottomLeft = hub;
      }
      if (fromBottom + toRight < bottomRight) {
        bottomRight = fromBottom + toRight;
        hubBottomRight = hub;
      }
    }
    chosen[topRow + left] = hubTopLeft + 1;
    chosen[topRow + right] = hubTopRight + 1;
    chosen[bottomRow + left] = hubBottomLeft + 1;
    chosen[bottomRow + right] = hubBottomRight + 1;
  }

  /** Takes the best hubs of a few trips, and rules out those that one of them beats on every trip. */
  private sift({ sources, targets, hubs }: Block, samples = 1) {
    const favourites = [-1];
    for (
      let sample = 0;
      sample < samples && hubs.length > sample + 1;
      sample++
    ) {
      const source =
        sources.from + Math.floor(sizeOf(sources) * SAMPLES[sample]!);
      const target =
        targets.from + Math.floor(sizeOf(targets) * SAMPLES[sample]!);
      this.settleSquare(source, source, target, target, hubs);
      const favourite = this.chosen[source * this.count + target]! - 1;
      if (favourites.includes(favourite)) continue;
      favourites.push(favourite);
      hubs = this.unbeatenBy(favourite, { sources, targets, hubs });
    }
    return hubs;
  }

  private unbeatenBy(favourite: number, { sources, targets, hubs }: Block) {
    const { up, down, count } = this;
    const left = [];
    const middle = (targets.from + targets.to) >> 1;
    const theirs = favourite * count;
    const [first, last] = [targets.from, targets.to - 1];
    for (let at = 0; at < hubs.length; at++) {
      const ours = hubs[at]! * count;
      // Most hubs that stay are shown to by one of three targets, and the first few sources.
      const gain = Math.max(
        down[theirs + first]! - down[ours + first]!,
        down[theirs + middle]! - down[ours + middle]!,
        down[theirs + last]! - down[ours + last]!
      );
      const lossUp = leastLoss(up, sources, ours, theirs, gain);
      if (
        lossUp <= gain ||
        lossUp + leastLoss(down, targets, ours, theirs, -lossUp | 0) <= 0
      )
        left.push(hubs[at]!);
    }
    return left;
  }
}
