// Recreate: puts stops back one at a time, each in its cheapest place.
import { tune } from '../tune';
import {
  NOWHERE,
  tryEverywhere,
  tryNearby,
  tryRoute,
  type Offer,
} from './insertion';
import { insertAfter } from './moves';
import { below, fraction } from './random';
import { accept, priceChange, type Search } from './search';

const BLINK_CHANCE = tune('BLINK', 0.01);

type Order =
  | 'random'
  | 'heaviest'
  | 'farthest'
  | 'nearest'
  | 'tightest'
  | 'earliest'
  | 'latest';

/** Each order appears as often as it should be drawn. */
const ORDERS = Object.entries({
  random: tune('OR', 4),
  heaviest: tune('OH', 2),
  farthest: tune('OF', 2),
  nearest: tune('ON', 1),
  tightest: tune('OT', 2),
  earliest: tune('OE', 1),
  latest: tune('OL', 1),
}).flatMap(([order, times]) => Array<Order>(times).fill(order as Order));

function sortKey({ model, random }: Search, order: Order, stop: number) {
  const { place, placeCount, opens, closes } = model;
  const { costs, head } = model.vans[0]!;
  switch (order) {
    case 'random':
      return fraction(random);
    case 'heaviest':
      return -model.load[stop]!;
    case 'farthest':
      return -costs[place[head]! * placeCount + place[stop]!]!;
    case 'nearest':
      return costs[place[head]! * placeCount + place[stop]!]!;
    case 'tightest':
      return closes[stop]! - opens[stop]!;
    case 'earliest':
      return opens[stop]!;
    case 'latest':
      return -closes[stop]!;
  }
}

const keys = new Float64Array(256);

/** An insertion sort, which is the quickest for a dozen stops. */
function sortPending(search: Search) {
  const { pending, pendingCount, random } = search;
  const order = ORDERS[below(random, ORDERS.length)]!;
  for (let i = 0; i < pendingCount; i++) {
    const stop = pending[i]!;
    const key = sortKey(search, order, stop);
    let slot = i;
    for (; slot > 0 && keys[slot - 1]! > key; slot--) {
      keys[slot] = keys[slot - 1]!;
      pending[slot] = pending[slot - 1]!;
    }
    keys[slot] = key;
    pending[slot] = stop;
  }
}

function findPlace(search: Search, offer: Offer) {
  if (search.model.vans.length > 1) {
    tryNearby(search, offer);
    for (const route of search.spareRoutes) tryRoute(search, offer, route);
  }
  if (offer.after === NOWHERE) tryEverywhere(search, offer);
}

/**
 * Inserts the pending stops, and says whether the price rose by less than `allowance`.
 * Insertions only add to the price, so it gives up as soon as that is spent.
 */
export function recreate(search: Search, allowance: number) {
  const { solution, pending, pendingCount, prices } = search;
  const offer = {
    stop: 0,
    after: NOWHERE,
    price: Infinity,
    blinkChance: BLINK_CHANCE,
  };
  let left = allowance - priceChange(search);
  let absences = 0;
  sortPending(search);
  for (let i = 0; i < pendingCount; i++) {
    offer.stop = pending[i]!;
    offer.after = NOWHERE;
    offer.price = prices.absence;
    findPlace(search, offer);
    left -= offer.price;
    if (left < 0) return false;
    if (offer.after === NOWHERE) absences++;
    else insertAfter(solution, offer.after, offer.stop);
  }
  return priceChange(search) + absences * prices.absence < allowance;
}

/** Inserts stops that are left out, overlooking no place, until no more fit. */
export function insertAbsent(search: Search) {
  let before;
  do {
    before = search.absent.length;
    search.absent = search.absent.filter(stop => {
      const offer = {
        stop,
        after: NOWHERE,
        price: search.prices.absence,
        blinkChance: 0,
      };
      tryEverywhere(search, offer);
      if (offer.after === NOWHERE) return true;
      insertAfter(search.solution, offer.after, stop);
      return false;
    });
  } while (search.absent.length < before);
  accept(search);
}
