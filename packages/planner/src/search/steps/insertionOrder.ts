// The order in which removed stops go back, drawn afresh for each iteration.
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

function sortKey({ model, random }: Search, order: Order, stop: number) {
  const { place, placeCount, opens, closes } = model;
  const { roads, head } = model.vans[0]!;
  switch (order) {
    case 'random':
      return fraction(random);
    case 'heaviest':
      return -model.load[stop]!;
    case 'farthest':
      return -roads.costs[place[head]! * placeCount + place[stop]!]!;
    case 'nearest':
      return roads.costs[place[head]! * placeCount + place[stop]!]!;
    case 'tightest':
      return closes[stop]! - opens[stop]!;
    case 'earliest':
      return opens[stop]!;
    case 'latest':
      return -closes[stop]!;
  }
}

/** An insertion sort, which is the quickest for a dozen stops. */
export function sortPending(search: Search) {
  const { sortKeys, random } = search;
  const { nodes, count } = search.pending;
  const order = LOTS[below(random, LOTS.length)]!;
  for (let i = 0; i < count; i++) {
    const stop = nodes[i]!;
    const key = sortKey(search, order, stop);
    let slot = i;
    for (; slot > 0 && sortKeys[slot - 1]! > key; slot--) {
      sortKeys[slot] = sortKeys[slot - 1]!;
      nodes[slot] = nodes[slot - 1]!;
    }
    sortKeys[slot] = key;
    nodes[slot] = stop;
  }
}
