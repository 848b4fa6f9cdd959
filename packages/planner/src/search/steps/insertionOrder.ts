// The order in which removed jobs go back, drawn afresh for each iteration.
import type { Model } from '../../model/model';
import { END_OF_TIME } from '../../model/roads';
import { below, fraction } from '../random';
import type { Search } from '../search';

const WEIGHTS = {
  random: 4,
  heaviest: 2,
  farthest: 2,
  nearest: 1,
  tightest: 2,
  earliest: 1,
  latest: 1,
};

type Order = keyof typeof WEIGHTS;

const LOTS = Object.entries(WEIGHTS).flatMap(([order, weight]) =>
  Array<Order>(weight).fill(order as Order)
);

/** Beyond any other key. */
const HEAD_START = 4 * END_OF_TIME;

/** From where the first van starts. */
export function distanceFromDepot(
  { vans, place, placeCount }: Model,
  job: number
) {
  const { roads, head } = vans[0]!;
  return roads.costs[place[head]! * placeCount + place[job]!]!;
}

function heftOf({ units }: Model, job: number) {
  let heft = 0;
  for (const { weight, amount } of units) heft += weight * amount[job]!;
  return heft;
}

/** While some jobs are left out, those that may not be choose their places first. */
function headStart({ model: { jobs }, absent }: Search, job: number) {
  if (absent.length === 0) return 0;
  return jobs.isRequired[job] || jobs.priority[job]! > 0 ? HEAD_START : 0;
}

function sortKey({ model, random }: Search, order: Order, job: number) {
  const { opens, closes } = model;
  switch (order) {
    case 'random':
      return fraction(random);
    case 'heaviest':
      return -heftOf(model, job);
    case 'farthest':
      return -distanceFromDepot(model, job);
    case 'nearest':
      return distanceFromDepot(model, job);
    case 'tightest':
      return closes[job]! - opens[job]!;
    case 'earliest':
      return opens[job]!;
    case 'latest':
      return -closes[job]!;
  }
}

/** An insertion sort, which is the quickest for a dozen jobs. */
export function sortPending(search: Search) {
  const { sortKeys, random } = search;
  const { nodes, count } = search.pending;
  const order = LOTS[below(random, LOTS.length)]!;
  for (let i = 0; i < count; i++) {
    const job = nodes[i]!;
    const key = sortKey(search, order, job) - headStart(search, job);
    let slot = i;
    for (; slot > 0 && sortKeys[slot - 1]! > key; slot--) {
      sortKeys[slot] = sortKeys[slot - 1]!;
      nodes[slot] = nodes[slot - 1]!;
    }
    sortKeys[slot] = key;
    nodes[slot] = job;
  }
}
