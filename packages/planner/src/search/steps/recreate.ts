// Recreate: puts stops back one at a time, each in its cheapest place.
import { NOWHERE, tryLegs, type Offer } from './insertion';
import { sortPending } from './insertionOrder';
import { tryNearby } from './legs';
import { insertAfter } from '../state/moves';
import { append } from '../state/nodeList';
import { fraction } from '../random';
import { accept, priceChange, type Search } from '../search';

const BLINK_CHANCE = 0.01;

/** A new route seldom pays for its first stop, so now and then one is opened regardless. */
const NEW_ROUTE_CHANCE = 0.04;

/** Long legs are many and seldom win, so only some iterations try them. */
const LONG_LEGS_CHANCE = 0.06;

function openOffer(stop: number, price: number, blinkChance: number): Offer {
  return { stop, after: NOWHERE, price, blinkChance };
}

/**
 * Inserts the pending stops, and says whether the price rose by less than `allowance`.
 * Insertions only add to the price, so it gives up as soon as that is spent.
 */
export function recreate(search: Search, allowance: number) {
  const { solution, pending, prices, random } = search;
  let left = allowance - priceChange(search);
  let absences = 0;
  const triesLongLegs = fraction(random) < LONG_LEGS_CHANCE;
  sortPending(search);
  for (let i = 0; i < pending.count; i++) {
    const offer = openOffer(
      pending.nodes[i]!,
      Math.min(left, prices.absence),
      BLINK_CHANCE
    );
    if (i === 0 && fraction(random) < NEW_ROUTE_CHANCE) {
      tryLegs(search, offer, search.spareLegs);
    }
    if (offer.after === NOWHERE) {
      tryNearby(search, offer);
      if (triesLongLegs) tryLegs(search, offer, search.longLegs);
    }
    if (offer.after === NOWHERE) {
      if (left < prices.absence) return false;
      tryLegs(search, offer, search.allLegs);
    }
    left -= offer.price;
    if (offer.after === NOWHERE) absences++;
    else {
      insertAfter(solution, offer.after, offer.stop);
      append(search.freshLegs, offer.stop);
    }
  }
  return priceChange(search) + absences * prices.absence < allowance;
}

/** Inserts stops that are left out, overlooking no place, until no more fit. */
export function insertAbsent(search: Search) {
  let before;
  do {
    before = search.absent.length;
    search.absent = search.absent.filter(stop => {
      const offer = openOffer(stop, search.prices.absence, 0);
      tryLegs(search, offer, search.allLegs);
      if (offer.after === NOWHERE) return true;
      insertAfter(search.solution, offer.after, stop);
      return false;
    });
  } while (search.absent.length < before);
  accept(search);
}
