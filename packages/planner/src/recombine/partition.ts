// Set partitioning by branch and bound: the cheapest routes that serve each stop exactly once.
import type { Model } from '../model/model';
import { TOLERANCE } from '../model/problem';
import {
  bitSets,
  countShared,
  has,
  include,
  listShared,
  subtract,
  wordsFor,
  type BitSet,
} from './bitSet';
import type { PricedRoute } from './pool';

export interface Candidate {
  route: PricedRoute;
  reducedCost: number;
}

interface Tree {
  /** Least reduced cost first. The sets below hold indexes into these. */
  candidates: Candidate[];
  /** By stop. */
  serving: BitSet[];
  /** By depth: the candidates that share no stop with a chosen one. */
  free: BitSet[];
  /** By kind. */
  idleVans: Int32Array;
  chosen: Candidate[];
  best: Candidate[];
  bestReducedCost: number;
  mayGoOn: () => boolean;
}

const totalReducedCost = (candidates: Candidate[]) =>
  candidates.reduce((total, { reducedCost }) => total + reducedCost, 0);

/** The stop with the fewest candidates left, which makes for the fewest branches. */
function scarcestStop(
  { serving }: Tree,
  unserved: number[],
  free: BitSet,
  words: number
) {
  let scarcest = unserved[0]!;
  let fewest = 32 * words;
  for (let i = 0; i < unserved.length && fewest > 0; i++) {
    const count = countShared(serving[unserved[i]!]!, free, words, fewest);
    if (count >= fewest) continue;
    fewest = count;
    scarcest = unserved[i]!;
  }
  return scarcest;
}

function keepIfBest(tree: Tree) {
  const reducedCost = totalReducedCost(tree.chosen);
  if (reducedCost >= tree.bestReducedCost - TOLERANCE) return;
  tree.best = [...tree.chosen];
  tree.bestReducedCost = reducedCost;
}

/** No choice that extends the present one has less reduced cost than `bound`. */
function branch(tree: Tree, unserved: number[], bound: number, words: number) {
  if (unserved.length === 0) return keepIfBest(tree);
  const { candidates, serving, idleVans, chosen } = tree;
  // Dear candidates come last, so the sets get shorter as the bound rises.
  while (
    words > 0 &&
    bound + candidates[32 * (words - 1)]!.reducedCost >= tree.bestReducedCost
  )
    words--;
  const free = tree.free[chosen.length]!;
  const stillFree = tree.free[chosen.length + 1]!;
  const stop = scarcestStop(tree, unserved, free, words);

  for (const index of listShared(serving[stop]!, free, words)) {
    const { route, reducedCost } = candidates[index]!;
    const raised = bound + Math.max(0, reducedCost);
    if (raised >= tree.bestReducedCost - TOLERANCE || !tree.mayGoOn()) return;
    if (idleVans[route.kind] === 0) continue;

    stillFree.set(free);
    for (const served of route.stops)
      subtract(stillFree, serving[served]!, words);
    chosen.push(candidates[index]!);
    idleVans[route.kind]!--;
    branch(
      tree,
      unserved.filter(other => !has(serving[other]!, index)),
      raised,
      words
    );
    idleVans[route.kind]!++;
    chosen.pop();
  }
}

/** Gives candidates that serve the stops of `plan` with less reduced cost, or else `plan` itself. */
export function partition(
  model: Model,
  offered: Candidate[],
  plan: Candidate[],
  mayGoOn: () => boolean
) {
  const candidates = offered.toSorted((a, b) => a.reducedCost - b.reducedCost);
  const tree: Tree = {
    candidates,
    serving: bitSets(model.stopCount, candidates.length),
    free: bitSets(model.vans.length + 2, candidates.length),
    idleVans: new Int32Array(model.vans.length),
    chosen: [],
    best: plan,
    bestReducedCost: totalReducedCost(plan),
    mayGoOn,
  };
  candidates.forEach(({ route }, index) => {
    include(tree.free[0]!, index);
    for (const stop of route.stops) include(tree.serving[stop]!, index);
  });
  for (const { kind } of model.vans) tree.idleVans[kind]!++;
  const stops = plan.flatMap(({ route }) => route.stops);
  const bound = totalReducedCost(
    candidates.filter(({ reducedCost }) => reducedCost < 0)
  );
  branch(tree, stops, bound, wordsFor(candidates.length));
  return tree.best;
}
