// Which legs are worth trying for a stop.
import { NONE } from '../../model/jobs';
import { tryLegs } from './insertion';
import type { Offer } from './offer';
import { append, type NodeList } from '../state/nodeList';
import type { Search } from '../search';
import { drivingCost } from '../state/solution';

/** How many of a stop's neighbours it is tried after, and how many before. */
const TRIED_AFTER = 18;
const TRIED_BEFORE = 8;

/** A leg is long from this many times the mean cost of a stop. */
const LONG_LEG = 2;

function appendAll(list: NodeList, { nodes, count }: NodeList) {
  for (let i = 0; i < count; i++) append(list, nodes[i]!);
}

function appendRoute(
  { model, solution }: Search,
  list: NodeList,
  route: number
) {
  const { head, tail } = model.vans[route]!;
  for (let node = head; node !== tail; node = solution.next[node]!)
    append(list, node);
}

/** Fresh legs go first: one of them usually wins, and the rest then lose on their detour alone. */
export function tryNearby(search: Search, offer: Offer) {
  const { neighbours, nearbyLegs } = search;
  if (neighbours.count <= TRIED_AFTER + TRIED_BEFORE) {
    return tryLegs(search, offer, search.allLegs);
  }
  nearbyLegs.count = 0;
  appendAll(nearbyLegs, search.freshLegs);
  const { previous } = search.solution;
  const row = offer.job * neighbours.count;
  for (let rank = 0; rank < TRIED_AFTER; rank++) {
    const neighbour = neighbours.rows[row + rank]!;
    append(nearbyLegs, neighbour);
    if (rank < TRIED_BEFORE) append(nearbyLegs, previous[neighbour]!);
  }
  appendAll(nearbyLegs, search.spareLegs);
  const preferred = search.model.preferredRoute[offer.job]!;
  if (preferred !== NONE) appendRoute(search, nearbyLegs, preferred);
  tryLegs(search, offer, nearbyLegs);
}

/** Lists the long and the spare legs. They change slowly, so a list serves many iterations. */
export function surveyLegs(search: Search) {
  const { model, solution, longLegs, spareLegs } = search;
  const long = (LONG_LEG * drivingCost(solution)) / model.stopCount;
  longLegs.count = spareLegs.count = search.usedRoutes = 0;
  for (let node = 0; node < model.firstEnd; node++) {
    if (solution.legCost[node]! > long + model.toll[solution.next[node]!]!)
      append(longLegs, node);
  }
  const hasSpare: boolean[] = [];
  model.vans.forEach(({ head, kind }, route) => {
    if (solution.size[route]! > 0) search.usedRoutes++;
    else if (hasSpare[kind]) return;
    else {
      hasSpare[kind] = true;
      append(spareLegs, head);
    }
    append(longLegs, head);
  });
}
