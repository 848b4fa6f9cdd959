// Recreate: puts jobs back one at a time, each in its cheapest place.
import { NONE } from '../../model/jobs';
import { fraction } from '../random';
import { accept, priceChange, type Search } from '../search';
import { place } from '../state/moves';
import { append, type NodeList } from '../state/nodeList';
import { RELOAD_AFTER, RELOAD_BEFORE } from '../state/placement';
import { tryLegs } from './insertion';
import { distanceFromDepot, sortPending } from './insertionOrder';
import { tryNearby } from './legs';
import { Offer } from './offer';
import { tryPairInRoutesOf, tryPairNearby } from './pairs';
import { tryReloads } from './reloads';
import { CROWD } from './ruin';

/**
 * A new route or trip seldom pays for its first job, so now and then one is opened regardless.
 * The chance of a route falls with the share of the vans that are idle.
 */
const NEW_ROUTE_CHANCE = 0.05;
const NEW_TRIP_CHANCE = 0.02;

/** Long legs are many and seldom win, so only some iterations try them: more, where skills bar the near ones. */
const LONG_LEGS_CHANCE = 0.06;

function tryAmong(search: Search, offer: Offer, legs: NodeList) {
  if (search.model.jobs.dropOf[offer.job] === NONE)
    tryLegs(search, offer, legs);
  else tryPairInRoutesOf(search, offer, legs);
}

function tryEverywhere(search: Search, offer: Offer) {
  tryAmong(search, offer, search.allLegs);
  if (search.model.hasReloads) tryReloads(search, offer, 'anywhere');
}

function tryLikelyPlaces(search: Search, offer: Offer, triesLongLegs: boolean) {
  const { model } = search;
  if (model.jobs.dropOf[offer.job] !== NONE) tryPairNearby(search, offer);
  else {
    tryNearby(search, offer);
    if (triesLongLegs) tryLegs(search, offer, search.longLegs);
  }
  if (
    model.hasReloads &&
    (triesLongLegs ||
      offer.after === NONE ||
      offer.price > 2 * distanceFromDepot(model, offer.job))
  )
    tryReloads(search, offer, 'own-trip');
}

function tryFreshStart(search: Search, offer: Offer) {
  const draw = fraction(search.random);
  const routeChance =
    NEW_ROUTE_CHANCE * (1 - search.usedRoutes / search.model.vans.length);
  if (draw < routeChance) tryAmong(search, offer, search.spareLegs);
  else if (search.model.hasReloads && draw < routeChance + NEW_TRIP_CHANCE)
    tryReloads(search, offer, 'own-trip');
}

function insert({ model, solution, freshLegs }: Search, offer: Offer) {
  const { job, dropAfter, reload } = offer;
  place(solution, offer);
  append(freshLegs, job);
  const last = dropAfter === NONE ? job : model.jobs.dropOf[job]!;
  if (last !== job) append(freshLegs, last);
  if (reload === RELOAD_BEFORE) append(freshLegs, solution.previous[job]!);
  if (reload === RELOAD_AFTER) append(freshLegs, solution.next[last]!);
}

/**
 * Inserts the pending jobs, and says whether the price rose by less than `allowance`. The ruin has
 * added the reloads that lower the price, so insertions only add to it, and this gives up as soon
 * as the allowance is spent.
 */
export function recreate(search: Search, allowance: number) {
  const { pending, penalties, random } = search;
  const { isRequired, worth } = search.model.jobs;
  let left = allowance - priceChange(search);
  let losses = 0;
  const draw = fraction(random);
  const triesLongLegs = draw < LONG_LEGS_CHANCE + search.model.barredShare;
  // With many jobs left out, most tries fail wherever they look.
  const triesAllLegs = draw < LONG_LEGS_CHANCE || search.absent.length <= CROWD;
  sortPending(search);
  for (let i = 0; i < pending.count; i++) {
    const job = pending.nodes[i]!;
    // However urgent a job is, it may bring no more faults than any other, or they could not be repaired.
    const offer = new Offer(job, Math.min(left, penalties.absence), false);
    if (i === 0) tryFreshStart(search, offer);
    if (offer.after === NONE) tryLikelyPlaces(search, offer, triesLongLegs);
    if (offer.after === NONE) {
      if (left < penalties.absence) return false;
      if (triesAllLegs) tryAmong(search, offer, search.allLegs);
    }
    if (offer.after === NONE) {
      const loss = penalties.absence * worth[job]!;
      if (isRequired[job] || left < loss) return false;
      left -= loss;
      losses += loss;
    } else {
      left -= offer.price;
      insert(search, offer);
    }
  }
  return priceChange(search) + losses < allowance;
}

/** The cheapest place for a job, overlooking none, or null if it is cheaper to leave it out. */
export function bestOffer(search: Search, job: number) {
  const offer = new Offer(job, search.penalties.absence, true);
  tryEverywhere(search, offer);
  return offer.after === NONE ? null : offer;
}

/** Inserts jobs that are left out, in their order, until no more fit. */
export function insertAbsent(search: Search) {
  let before;
  do {
    before = search.absent.length;
    search.absent = search.absent.filter(job => {
      const offer = bestOffer(search, job);
      if (offer) place(search.solution, offer);
      return !offer;
    });
  } while (search.absent.length < before);
  accept(search);
}
