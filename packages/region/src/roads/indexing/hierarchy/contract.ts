// The first pass of a customisable contraction hierarchy (Dibbelt, Strasser and Wagner). From the lowest
// vertex up, each is taken out, and every way through it becomes an arc between two of its ancestors.
import { NO_WAY } from '../../indexFiles';
import { IntStack } from '../../IntStack';
import type { TurnGraph } from '../turnGraph';

/** The arcs among the ancestors of the vertex in hand. Those have a depth each, so a small square holds them all. */
class Square {
  readonly costs: Int32Array;
  readonly middles: Int32Array;
  /** Row `d` lists the lesser depths that depth `d` has to do with. */
  readonly neighbours: Uint16Array;
  readonly neighbourCounts: Int32Array;
  readonly isNeighbour: Uint8Array;

  constructor(readonly side: number) {
    this.costs = new Int32Array(side * side).fill(NO_WAY);
    this.middles = new Int32Array(side * side);
    this.neighbours = new Uint16Array(side * side);
    this.neighbourCounts = new Int32Array(side);
    this.isNeighbour = new Uint8Array(side * side);
  }

  introduce(deeper: number, other: number) {
    const row = deeper * this.side;
    if (deeper === other || this.isNeighbour[row + other]) return;
    this.isNeighbour[row + other] = 1;
    this.neighbours[row + this.neighbourCounts[deeper]!++] = other;
  }

  /** Moves an arc, if there is one, to the stack, and gives its cost. */
  take(from: number, to: number, stack: IntStack) {
    const cell = from * this.side + to;
    const cost = this.costs[cell]!;
    if (cost === NO_WAY) return cost;
    this.costs[cell] = NO_WAY;
    stack.push(Math.min(from, to));
    stack.push(cost);
    stack.push(this.middles[cell]!);
    return cost;
  }
}

/** Chains the turns by their lower end. */
function turnsByLowerEnd({ lanes, turns: { tails, heads } }: TurnGraph) {
  const firsts = new Int32Array(lanes.length).fill(-1);
  const nexts = new Int32Array(heads.length);
  for (let turn = 0; turn < heads.length; turn++) {
    const lower = Math.min(tails[turn]!, heads[turn]!);
    nexts[turn] = firsts[lower]!;
    firsts[lower] = turn;
  }
  return { firsts, nexts };
}

/**
 * Stacks four lists for each vertex, each followed by its length: the arcs that reach it, those that
 * leave it, its loop, and its neighbours' depths. An arc is a depth, a cost and a middle, which for turn `t` is `~t`.
 */
export function contract(
  graph: TurnGraph,
  depths: Uint16Array,
  height: number
) {
  const { turns } = graph;
  const { firsts, nexts } = turnsByLowerEnd(graph);
  const square = new Square(height);
  const { costs, middles, neighbours, neighbourCounts, isNeighbour } = square;
  const [inDepths, inCosts] = [new Int32Array(height), new Int32Array(height)];
  const [outDepths, outCosts] = [
    new Int32Array(height),
    new Int32Array(height),
  ];
  const stack = new IntStack();

  function addTurnsOf(vertex: number) {
    for (let turn = firsts[vertex]!; turn >= 0; turn = nexts[turn]!) {
      const from = depths[turns.tails[turn]!]!;
      const to = depths[turns.heads[turn]!]!;
      square.introduce(Math.max(from, to), Math.min(from, to));
      const cell = from * height + to;
      if (turns.costs[turn]! >= costs[cell]!) continue;
      costs[cell] = turns.costs[turn]!;
      middles[cell] = ~turn;
    }
  }

  function takeOut(vertex: number) {
    const depth = depths[vertex]!;
    const first = depth * height;
    const end = first + neighbourCounts[depth]!;
    let [ins, outs, deepest] = [0, 0, 0];
    for (let at = first; at < end; at++) {
      inDepths[ins] = neighbours[at]!;
      inCosts[ins] = square.take(neighbours[at]!, depth, stack);
      if (inCosts[ins] !== NO_WAY) ins++;
    }
    stack.push(ins);
    for (let at = first; at < end; at++) {
      outDepths[outs] = neighbours[at]!;
      outCosts[outs] = square.take(depth, neighbours[at]!, stack);
      if (outCosts[outs] !== NO_WAY) outs++;
      deepest = Math.max(deepest, neighbours[at]!);
    }
    stack.push(outs);
    stack.push(square.take(depth, depth, stack) === NO_WAY ? 0 : 1);
    for (let at = first; at < end; at++) {
      stack.push(neighbours[at]!);
      square.introduce(deepest, neighbours[at]!);
      isNeighbour[first + neighbours[at]!] = 0;
    }
    stack.push(end - first);
    neighbourCounts[depth] = 0;

    for (let from = 0; from < ins; from++) {
      const row = inDepths[from]! * height;
      const costIn = inCosts[from]!;
      for (let to = 0; to < outs; to++) {
        const cell = row + outDepths[to]!;
        const cost = costIn + outCosts[to]!;
        // Of equal ways the one over the highest vertex wins, because `prune` keeps the halves of only that one.
        if (cost > costs[cell]!) continue;
        costs[cell] = cost;
        middles[cell] = vertex;
      }
    }
  }

  for (let vertex = 0; vertex < depths.length; vertex++) {
    addTurnsOf(vertex);
    takeOut(vertex);
  }
  return stack;
}
