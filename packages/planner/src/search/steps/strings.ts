// Takes one string of consecutive nodes out of a route, with the other half of each pair in it.
import { jobAt, NONE } from '../../model/jobs';
import { below, fraction } from '../random';
import type { Search } from '../search';
import { remove } from '../state/moves';
import { append } from '../state/nodeList';

/** The chance that a string spares its middle, and that the spared part grows by one more stop. */
const SPARING_CHANCE = 0.5;
const SPARING_GROWTH = 0.9;

const RELOAD_REMOVAL_CHANCE = 0.15;

/** The node before a random run of `length` nodes that includes `stop`. */
function nodeBeforeRun(
  { model, solution, random }: Search,
  stop: number,
  length: number
) {
  const { next, previous } = solution;
  let node = stop;
  for (
    let ahead = below(random, length);
    ahead > 0 && next[node]! < model.firstEnd;
    ahead--
  ) {
    node = next[node]!;
  }
  for (let left = length; left > 0 && node < model.firstEnd; left--)
    node = previous[node]!;
  return node;
}

/** Whether the stop after this node is part of the same visit. */
function staysAtDoor(
  { model: { toll, place }, solution }: Search,
  node: number
) {
  return toll[node]! > 0 && place[node] === place[solution.next[node]!];
}

function isLeaving({ leaving: { nodes, count } }: Search, node: number) {
  for (let i = 0; i < count; i++) if (nodes[i] === node) return true;
  return false;
}

function markToLeave(search: Search, node: number) {
  const { model, leaving, pending, random } = search;
  const { isLocked, dropOf } = model.jobs;
  if (node >= model.stopCount) {
    if (fraction(random) < RELOAD_REMOVAL_CHANCE) append(leaving, node);
    return;
  }
  const job = jobAt(model.jobs, node);
  if (isLocked[job] || (job !== node && isLeaving(search, job))) return;
  append(pending, job);
  append(leaving, job);
  if (dropOf[job] !== NONE) append(leaving, dropOf[job]!);
}

function sparedOf({ random }: Search, length: number, size: number) {
  if (length === 1 || length === size || fraction(random) > SPARING_CHANCE)
    return 0;
  let spared = 1;
  while (length + spared < size && fraction(random) < SPARING_GROWTH) spared++;
  return spared;
}

export function removeString(search: Search, stop: number, longest: number) {
  const { model, solution, leaving, freshLegs } = search;
  const route = solution.routeOf[stop]!;
  const { head, tail } = model.vans[route]!;
  const size = solution.size[route]!;
  const length = 1 + below(search.random, Math.min(size, longest));
  const spared = sparedOf(search, length, size);
  const firstPart = spared > 0 ? 1 + below(search.random, length - 1) : length;

  let before = nodeBeforeRun(search, stop, length + spared);
  let i = 0;
  for (; staysAtDoor(search, before); i--) before = solution.previous[before]!;
  let node = solution.next[before]!;
  leaving.count = 0;
  // A visit leaves whole, since any stop left at its door would draw the others straight back.
  while (i < length + spared) {
    const leaves = i < firstPart || i >= firstPart + spared;
    for (let stays = true; stays; i++, node = solution.next[node]!) {
      if (leaves) markToLeave(search, node);
      stays = staysAtDoor(search, node);
    }
  }
  if (model.hasPairs) remove(solution, leaving, head, tail, freshLegs);
  else remove(solution, leaving, before, node, freshLegs);
}
