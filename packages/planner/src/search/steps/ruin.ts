// Ruin: takes strings of consecutive stops out of a few routes that pass one spot.
import { maySwapTails } from './crossing';
import { addReloads } from './reloads';
import { removeString } from './strings';
import { swapTails } from '../state/moves';
import { append } from '../state/nodeList';
import { below, fraction } from '../random';
import { isValid, type Search } from '../search';
import { UNROUTED } from '../state/solution';

const MEAN_REMOVED = 10;

/** The most stops in a string. Longer strings are fewer, and reshape long routes. */
const USUAL_STRING = 10;
const LONG_STRING = 30;
const LONG_STRING_CHANCE = 0.3;

const TAIL_SWAP_CHANCE = 0.5;
const SPARE_VAN_CHANCE = 0.1;
const REPAIR_CHANCE = 0.1;
const MOST_RETRIED = 4;

/** More left-out jobs than this are unlikely all to fit. */
export const CROWD = 12;

/** Swaps tails at the first two gaps that allow it. With a spare van, that splits a route. */
function swapAtGaps(search: Search) {
  const { solution, freshLegs, spareLegs, random } = search;
  const gaps = freshLegs.nodes;
  if (spareLegs.count > 0 && fraction(random) < SPARE_VAN_CHANCE) {
    append(freshLegs, spareLegs.nodes[below(random, spareLegs.count)]!);
  }
  for (let i = freshLegs.count - 1; i > 0; i--) {
    if (!maySwapTails(search, gaps[i]!, gaps[i - 1]!, 0)) continue;
    swapTails(solution, gaps[i]!, gaps[i - 1]!);
    return;
  }
}

/** Gives a few of the jobs that are left out another try. */
function retryAbsent(search: Search) {
  const { absent, pending, random } = search;
  // Many would crowd in faster than their faults can be repaired.
  if (absent.length > CROWD && !isValid(search)) return;
  const first = below(random, absent.length);
  for (let i = 0; i < absent.length && i < MOST_RETRIED; i++) {
    append(pending, absent[(first + i) % absent.length]!);
  }
}

/** Any stop, but more often one that is left out or in a route that breaks a rule. */
function chooseCentre(search: Search) {
  const { model, solution, pending, random } = search;
  if (pending.count > 0 && fraction(random) < 0.5) return pending.nodes[0]!;

  const faulty =
    fraction(random) < 0.5 ? search.lateRoutes : search.overloadedRoutes;
  if (faulty.length === 0 || fraction(random) > REPAIR_CHANCE) {
    return search.sweep[search.steps % search.sweep.length]!;
  }
  const route = faulty[below(random, faulty.length)]!;
  let node = model.vans[route]!.head;
  for (let left = below(random, solution.size[route]!); left >= 0; left--) {
    node = solution.next[node]!;
  }
  return node < model.stopCount ? node : solution.next[node]!;
}

/** Fills `pending`, and gives the worth of those jobs in it that were already left out. */
export function ruin(search: Search) {
  const { model, solution, neighbours, pending, random, usedRoutes } = search;
  pending.count = search.freshLegs.count = 0;
  retryAbsent(search);
  let retried = 0;
  for (let i = 0; i < pending.count; i++)
    retried += model.jobs.worth[pending.nodes[i]!]!;

  const centre = chooseCentre(search);
  const limit =
    fraction(random) < LONG_STRING_CHANCE ? LONG_STRING : USUAL_STRING;
  const longest = Math.min(limit, model.stopCount / usedRoutes);
  // A lone route loses all the strings. Several routes lose one each.
  const isFleet = usedRoutes > 1;
  let strings = 1 + below(random, (4 * MEAN_REMOVED) / (1 + longest) - 1);
  for (let rank = -1; rank < neighbours.count && strings > 0; rank++) {
    const stop =
      rank < 0 ? centre : neighbours.rows[centre * neighbours.count + rank]!;
    const route = solution.routeOf[stop]!;
    if (route === UNROUTED) continue;
    if (isFleet && solution.changedRoutes.isNoted[route]) continue;
    removeString(search, stop, longest);
    strings--;
  }
  if (isFleet && fraction(random) < TAIL_SWAP_CHANCE) swapAtGaps(search);
  if (model.hasReloads) {
    const { rows, count } = solution.changedRoutes;
    for (let i = 0; i < count; i++) addReloads(search, rows[i]!);
  }
  return retried;
}
