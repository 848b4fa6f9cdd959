// Many trips at once. The labels of all the targets are sorted by hub, so that one source's label finds its
// way to every one of them in a few straight runs through memory.
import { NO_WAY, type Hierarchy } from '../indexFiles';
import { COST, HUB_SIZE, METRES, TIME, VERTEX, type Label } from './labels';

export class Buckets {
  /** The source in hand's best trip to each target. */
  readonly bestCosts: Int32Array;
  private readonly bestEntries: Int32Array;

  // An entry is one hub of one target. Entries lie by depth and then by target, which keeps each hub's together.
  private readonly vertices: Int32Array;
  private readonly depths: Uint16Array;
  private readonly targets: Int32Array;
  private readonly costs: Int32Array;
  private readonly times: Int32Array;
  private readonly metres: Int32Array;

  // By depth: where its entries end, which of them belong to the source's hub, and the source's way to that hub.
  private readonly depthEnds: Int32Array;
  private readonly runStarts: Int32Array;
  private readonly runEnds: Int32Array;
  private readonly timesToHub: Int32Array;
  private readonly metresToHub: Int32Array;

  /** Both these and the sources must come in the order of their lowest vertices. */
  constructor(
    private readonly hierarchy: Hierarchy,
    labels: Label[]
  ) {
    const { depths } = hierarchy;
    const height = labels.reduce(
      (most, label) => Math.max(most, depths[label[VERTEX]!]! + 1),
      0
    );
    const ends = new Int32Array(height + 1);
    for (const label of labels) this.count(label, ends);
    for (let depth = 0; depth < height; depth++)
      ends[depth + 1]! += ends[depth]!;

    const size = ends[height]!;
    this.bestCosts = new Int32Array(labels.length);
    this.bestEntries = new Int32Array(labels.length);
    this.vertices = new Int32Array(size);
    this.depths = new Uint16Array(size);
    this.targets = new Int32Array(size);
    this.costs = new Int32Array(size);
    this.times = new Int32Array(size);
    this.metres = new Int32Array(size);
    this.runStarts = ends.slice();
    this.runEnds = ends.slice();
    this.depthEnds = ends;
    this.timesToHub = new Int32Array(height);
    this.metresToHub = new Int32Array(height);
    labels.forEach((label, target) => this.add(label, target));
  }

  searchFrom(source: Label): void {
    const { vertices, depthEnds, runStarts, runEnds } = this;
    const { targets, costs, bestCosts, bestEntries } = this;
    bestCosts.fill(NO_WAY);
    for (let hub = source.length - HUB_SIZE; hub >= 0; hub -= HUB_SIZE) {
      const vertex = source[hub + VERTEX]!;
      const depth = this.hierarchy.depths[vertex]!;
      let start = runStarts[depth]!;
      while (start < depthEnds[depth]! && vertices[start]! < vertex) start++;
      let end = Math.max(start, runEnds[depth]!);
      while (end < depthEnds[depth]! && vertices[end] === vertex) end++;
      runStarts[depth] = start;
      runEnds[depth] = end;
      this.timesToHub[depth] = source[hub + TIME]!;
      this.metresToHub[depth] = source[hub + METRES]!;

      const costToHub = source[hub + COST]!;
      for (let entry = start; entry < end; entry++) {
        const cost = (costToHub + costs[entry]!) | 0;
        const target = targets[entry]!;
        if (cost >= bestCosts[target]!) continue;
        bestCosts[target] = cost;
        bestEntries[target] = entry;
      }
    }
  }

  timeTo(target: number) {
    const entry = this.bestEntries[target]!;
    return this.timesToHub[this.depths[entry]!]! + this.times[entry]!;
  }

  metresTo(target: number) {
    const entry = this.bestEntries[target]!;
    return this.metresToHub[this.depths[entry]!]! + this.metres[entry]!;
  }

  private count(label: Label, counts: Int32Array) {
    const { depths } = this.hierarchy;
    for (let hub = 0; hub < label.length; hub += HUB_SIZE)
      counts[depths[label[hub + VERTEX]!]! + 1]!++;
  }

  private add(label: Label, target: number) {
    for (let hub = 0; hub < label.length; hub += HUB_SIZE) {
      const depth = this.hierarchy.depths[label[hub + VERTEX]!]!;
      const entry = this.depthEnds[depth]!++;
      this.vertices[entry] = label[hub + VERTEX]!;
      this.depths[entry] = depth;
      this.targets[entry] = target;
      this.costs[entry] = label[hub + COST]!;
      this.times[entry] = label[hub + TIME]!;
      this.metres[entry] = label[hub + METRES]!;
    }
  }
}
