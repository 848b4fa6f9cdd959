// Finds the fewest links that part two sets of nodes, as a greatest flow in which each link carries one unit.

/** Levels count links from the near end, which is level 0. */
const UNSEEN = -1;
const FAR_END = -2;
/** No more flow can reach the node in this round. */
const SPENT = -3;

export class Cutter {
  /** A node's arcs run from `firstArcs[node]` up to `arcEnds[node]`, which falls as links are severed. */
  private readonly firstArcs: Int32Array;
  private readonly arcEnds: Int32Array;
  private readonly heads: Int32Array;
  /** The same link, the other way. */
  private readonly twins: Int32Array;
  private readonly links: Int32Array;
  private readonly flows: Int8Array;
  private readonly levels: Int32Array;
  private readonly queue: Int32Array;
  private readonly lastArcs: Int32Array;
  private readonly path: Int32Array;

  constructor(linkEnds: Int32Array, nodeCount: number) {
    const firstArcs = new Int32Array(nodeCount + 1);
    for (const node of linkEnds) firstArcs[node + 1]!++;
    for (let node = 0; node < nodeCount; node++)
      firstArcs[node + 1]! += firstArcs[node]!;
    this.firstArcs = firstArcs;
    this.arcEnds = firstArcs.slice();
    const arcs = linkEnds.map(node => this.arcEnds[node]!++);
    this.heads = new Int32Array(arcs.length);
    this.twins = new Int32Array(arcs.length);
    this.links = new Int32Array(arcs.length);
    arcs.forEach((arc, end) => {
      this.heads[arc] = linkEnds[end ^ 1]!;
      this.twins[arc] = arcs[end ^ 1]!;
      this.links[arc] = end >> 1;
    });
    this.flows = new Int8Array(arcs.length);
    this.lastArcs = new Int32Array(arcs.length);
    this.levels = new Int32Array(nodeCount);
    this.queue = new Int32Array(nodeCount);
    this.path = new Int32Array(nodeCount);
  }

  /**
   * Parts the first `held` of the nodes from `row[from]` up to `row[to]` from the last `held`.
   * Gives the number of links to cut, but stops counting once that is `enough`.
   */
  cut(row: Int32Array, from: number, to: number, held: number, enough: number) {
    const { firstArcs, arcEnds, heads, flows, levels, queue } = this;
    for (let at = from; at < to; at++) {
      const node = row[at]!;
      levels[node] = at < from + held ? 0 : at < to - held ? UNSEEN : FAR_END;
      for (let arc = firstArcs[node]!; arc < arcEnds[node]!; arc++)
        flows[arc] = 0;
    }
    let sources = 0;
    for (let at = from; at < from + held; at++) {
      const node = row[at]!;
      let arc = firstArcs[node]!;
      while (arc < arcEnds[node]! && levels[heads[arc]!] === 0) arc++;
      if (arc < arcEnds[node]!) queue[sources++] = node;
    }

    let size = 0;
    while (size < enough) {
      const arrivals = this.spread(sources);
      if (arrivals === 0) break;
      for (let at = 0; at < arrivals; at++)
        if (this.pushThrough(this.lastArcs[at]!)) size++;
      for (let at = from + held; at < to - held; at++)
        levels[row[at]!] = UNSEEN;
    }
    return size;
  }

  /** After a cut that ran to its end. */
  isNear(node: number) {
    return this.levels[node]! >= 0;
  }

  /** Removes the links from this near node to far ones, and adds them to `severed`. */
  sever(node: number, isNear: Uint8Array, severed: number[]) {
    for (
      let arc = this.arcEnds[node]! - 1;
      arc >= this.firstArcs[node]!;
      arc--
    ) {
      const head = this.heads[arc]!;
      if (isNear[head]) continue;
      severed.push(this.links[arc]!);
      this.remove(head, this.twins[arc]!);
      this.remove(node, arc);
    }
  }

  private remove(node: number, arc: number) {
    const { heads, twins, links } = this;
    const last = --this.arcEnds[node]!;
    if (arc === last) return;
    heads[arc] = heads[last]!;
    links[arc] = links[last]!;
    twins[arc] = twins[last]!;
    twins[twins[arc]!] = arc;
  }

  /** Levels every node that more flow could reach, and counts the arcs into the far end, which it lists in `lastArcs`. */
  private spread(sources: number) {
    const { firstArcs, arcEnds, heads, flows, levels, queue, lastArcs } = this;
    let arrivals = 0;
    for (let next = 0, queued = sources; next < queued; next++) {
      const node = queue[next]!;
      const level = levels[node]! + 1;
      for (let arc = firstArcs[node]!, end = arcEnds[node]!; arc < end; arc++) {
        const head = heads[arc]!;
        if (levels[head]! >= 0 || flows[arc] === 1) continue;
        if (levels[head] === FAR_END) lastArcs[arrivals++] = arc;
        else {
          levels[head] = level;
          queue[queued++] = head;
        }
      }
    }
    return arrivals;
  }

  /** Looks down the levels for a way from the near end to this arc, and fills it. `path` holds its arcs reversed. */
  private pushThrough(lastArc: number) {
    const { firstArcs, arcEnds, heads, twins, flows, levels, path } = this;
    let length = 0;
    path[length++] = twins[lastArc]!;
    while (length > 0) {
      const node = heads[path[length - 1]!]!;
      const level = levels[node]!;
      if (level === 0) break;
      let arc = level === SPENT ? arcEnds[node]! : firstArcs[node]!;
      while (
        arc < arcEnds[node]! &&
        (levels[heads[arc]!] !== level - 1 || flows[arc] === -1)
      )
        arc++;
      if (arc < arcEnds[node]!) path[length++] = arc;
      else {
        levels[node] = SPENT;
        length--;
      }
    }
    for (let step = 0; step < length; step++) {
      flows[path[step]!]!--;
      flows[twins[path[step]!]!]!++;
    }
    return length > 0;
  }
}
