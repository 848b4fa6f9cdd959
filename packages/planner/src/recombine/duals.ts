// Lagrangian relaxation: gives each stop a dual, or share of the price, which shows the promising routes.
//
// A plan's price is the sum of all duals plus the reduced cost of each of its routes, whatever the
// duals are. The closer they come to leaving no reduced cost below zero, the more plans they rule out.
import type { Model } from '../model/model';
import type { Meter } from '../search/budget';
import { sum } from '../search/state/solution';
import type { PricedRoute } from './pool';

const STEPS = 200;
const MOMENTUM = 0.85;

/** The length of the first and the last step, in the mean price of a stop. */
const FIRST_PACE = 1.2;
const LAST_PACE = 0.003;

/** What a route costs beyond the duals of its stops. */
export function reducedCostOf(
  { stops, price }: PricedRoute,
  duals: Float64Array
) {
  let reducedCost = price;
  for (let i = 0; i < stops.length; i++) reducedCost -= duals[stops[i]!]!;
  return reducedCost;
}

interface Ascent {
  duals: Float64Array;
  /** By stop: one, less the number of routes with a negative reduced cost that serve it. */
  gradient: Float64Array;
  velocity: Float64Array;
  /** By route: about how far the duals must move before its reduced cost is gone. */
  leeway: Float64Array;
}

function measureGradient(
  { duals, gradient, leeway }: Ascent,
  routes: PricedRoute[],
  pace: number
) {
  gradient.fill(1);
  for (let i = 0; i < routes.length; i++) {
    leeway[i]! -= pace / 2;
    if (leeway[i]! > 0) continue;
    leeway[i] = reducedCostOf(routes[i]!, duals);
    if (leeway[i]! < 0) for (const stop of routes[i]!.stops) gradient[stop]!--;
  }
}

function climb(
  { duals, gradient, velocity }: Ascent,
  stops: number[],
  pace: number
) {
  let squares = 0;
  for (const stop of stops) squares += gradient[stop]! * gradient[stop]!;
  const length = Math.sqrt(squares) || 1;
  for (const stop of stops) {
    velocity[stop] = MOMENTUM * velocity[stop]! + gradient[stop]! / length;
    duals[stop]! += pace * velocity[stop]!;
  }
}

/** Subgradient ascent, from the even split of each route of `plan`. */
export function findDuals(
  { stopCount }: Model,
  routes: PricedRoute[],
  plan: PricedRoute[],
  meter: Meter
) {
  const ascent = {
    duals: new Float64Array(stopCount),
    gradient: new Float64Array(stopCount),
    velocity: new Float64Array(stopCount),
    leeway: new Float64Array(routes.length),
  };
  for (const { stops, price } of plan) {
    for (const stop of stops) ascent.duals[stop] = price / stops.length;
  }
  const stops = plan.flatMap(route => route.stops);
  const meanPrice = sum(ascent.duals) / stops.length;
  for (let step = 0; step < STEPS && meter.spent() < 1; step++) {
    const pace =
      meanPrice * FIRST_PACE * (LAST_PACE / FIRST_PACE) ** (step / STEPS);
    measureGradient(ascent, routes, pace);
    climb(ascent, stops, pace);
  }
  return ascent.duals;
}
