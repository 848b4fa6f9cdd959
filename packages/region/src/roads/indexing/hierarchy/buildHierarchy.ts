// Turns a graph of turns into the hierarchy that searches climb.
import { findArc, LEAVING, REACHING } from '../../arcs';
import type { Hierarchy } from '../../indexFiles';
import type { TurnGraph } from '../turnGraph';
import { contract } from './contract';
import { prune } from './prune';

export function buildHierarchy(graph: TurnGraph): Hierarchy {
  const { parents, metres, turns } = graph;
  const depths = new Uint16Array(parents.length);
  let height = 1;
  for (let vertex = parents.length - 1; vertex >= 0; vertex--) {
    if (parents[vertex]! >= 0) depths[vertex] = depths[parents[vertex]!]! + 1;
    height = Math.max(height, depths[vertex]! + 1);
  }
  const kept = prune(contract(graph, depths, height), depths, height);

  const firstArcs = new Int32Array(kept.counts.length + 1);
  kept.counts.forEach(
    (count, at) => (firstArcs[at + 1] = firstArcs[at]! + count)
  );
  const arcCount = firstArcs.at(-1)!;
  const hierarchy = {
    parents,
    depths,
    firstArcs,
    arcDepths: new Uint16Array(arcCount),
    arcCosts: new Int32Array(arcCount),
    arcTimes: new Int32Array(arcCount),
    arcMetres: new Int32Array(arcCount),
    arcMiddles: new Int32Array(arcCount),
  };
  const { arcDepths, arcCosts, arcTimes, arcMetres, arcMiddles } = hierarchy;

  // An arc's two halves belong to a lower vertex, so their figures are known by the time it is reached.
  for (let list = 0; list < kept.counts.length; list++) {
    const isLeaving = (list & 1) === LEAVING;
    const stack = isLeaving ? kept.leaving : kept.reaching;
    const own = depths[list >> 1]!;
    for (let arc = firstArcs[list]!; arc < firstArcs[list + 1]!; arc++) {
      const other = (arcDepths[arc] = stack.pop());
      arcCosts[arc] = stack.pop();
      const middle = (arcMiddles[arc] = stack.pop());
      if (middle < 0) {
        arcTimes[arc] = turns.times[~middle]!;
        arcMetres[arc] = metres[turns.tails[~middle]!]!;
        continue;
      }
      const first = findArc(
        hierarchy,
        middle,
        REACHING,
        isLeaving ? own : other
      );
      const second = findArc(
        hierarchy,
        middle,
        LEAVING,
        isLeaving ? other : own
      );
      arcTimes[arc] = arcTimes[first]! + arcTimes[second]!;
      arcMetres[arc] = arcMetres[first]! + arcMetres[second]!;
    }
  }
  return hierarchy;
}
