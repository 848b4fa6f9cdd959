// The second pass. From the highest vertex down, it works out the true cost between each vertex and
// its neighbours, and drops every arc that a way over a higher vertex matches. Most arcs go.
import { NO_WAY } from '../../indexFiles';
import { IntStack } from '../../IntStack';

/**
 * Uses up what `contract` stacked. The kept arcs come off their own stack in their final order, and
 * `counts` has for each vertex the number that leave it and the number that reach it.
 */
export function prune(
  contracted: IntStack,
  depths: Uint16Array,
  height: number
) {
  /** From one ancestor of the vertex in hand to another, by their depths. */
  const trueCosts = new Int32Array(height * height);
  const byDepth = () => new Int32Array(height);
  const [neighbours, costsOut, costsIn] = [byDepth(), byDepth(), byDepth()];
  const [arcDepths, arcCosts, arcMiddles] = [byDepth(), byDepth(), byDepth()];
  const kept = { leaving: new IntStack(), reaching: new IntStack() };
  const counts = new Int32Array(2 * depths.length);

  function keep(stack: IntStack, depth: number, cost: number, middle: number) {
    stack.push(middle);
    stack.push(cost);
    stack.push(depth);
  }

  /** Dijkstra among the neighbours: the cheapest arc left is a true one, and may outdo others. */
  function keepBest(isLeaving: boolean, neighbourCount: number) {
    const best = isLeaving ? costsOut : costsIn;
    const stack = isLeaving ? kept.leaving : kept.reaching;
    const viaStep = isLeaving ? height : 1;
    const otherStep = isLeaving ? 1 : height;
    for (let at = 0; at < neighbourCount; at++) best[neighbours[at]!] = NO_WAY;

    let left = contracted.pop();
    let cheapest = 0;
    for (let arc = 0; arc < left; arc++) {
      arcMiddles[arc] = contracted.pop();
      arcCosts[arc] = contracted.pop();
      arcDepths[arc] = contracted.pop();
      if (arcCosts[arc]! < arcCosts[cheapest]!) cheapest = arc;
    }
    let count = 0;
    for (; left > 0; count++) {
      const via = arcDepths[cheapest]!;
      const viaCost = arcCosts[cheapest]!;
      keep(stack, via, viaCost, arcMiddles[cheapest]!);
      for (let at = 0; at < neighbourCount; at++) {
        const other = neighbours[at]!;
        const cost = viaCost + trueCosts[via * viaStep + other * otherStep]!;
        if (cost < best[other]!) best[other] = cost;
      }

      const before = left;
      left = cheapest = 0;
      for (let arc = 0; arc < before; arc++) {
        if (arcCosts[arc]! >= best[arcDepths[arc]!]!) continue;
        arcDepths[left] = arcDepths[arc]!;
        arcCosts[left] = arcCosts[arc]!;
        arcMiddles[left] = arcMiddles[arc]!;
        if (arcCosts[left]! < arcCosts[cheapest]!) cheapest = left;
        left++;
      }
    }
    return count;
  }

  function pruneAt(vertex: number) {
    const depth = depths[vertex]!;
    const neighbourCount = contracted.pop();
    for (let at = 0; at < neighbourCount; at++)
      neighbours[at] = contracted.pop();
    let [loopMiddle, loopCost] = [0, NO_WAY];
    if (contracted.pop() > 0) {
      loopMiddle = contracted.pop();
      loopCost = contracted.pop();
      contracted.pop();
    }
    counts[2 * vertex] = keepBest(true, neighbourCount);
    counts[2 * vertex + 1] = keepBest(false, neighbourCount);

    let roundTrip = NO_WAY;
    for (let at = 0; at < neighbourCount; at++) {
      const other = neighbours[at]!;
      trueCosts[depth * height + other] = costsOut[other]!;
      trueCosts[other * height + depth] = costsIn[other]!;
      roundTrip = Math.min(roundTrip, costsOut[other]! + costsIn[other]!);
    }
    if (loopCost >= roundTrip) return;
    keep(kept.leaving, depth, loopCost, loopMiddle);
    counts[2 * vertex]!++;
  }

  for (let vertex = depths.length - 1; vertex >= 0; vertex--) pruneAt(vertex);
  return { ...kept, counts };
}
