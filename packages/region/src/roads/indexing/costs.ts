// How long each road and turn takes, and what it costs. Routes are chosen by cost, which is in
// seconds too: the time, weighted by how little a driver likes to spend it that way.
import {
  JunctionKind,
  RoadClass,
  Use,
  type Edge,
  type Junction,
} from '../graph/records';
import type { RoadVehicle } from '../vehicles';

export interface CostModel {
  speedKmh(edge: Edge): number;
  /** What one second on the road costs. */
  weight(edge: Edge): number;
  turnSeconds(from: Edge, at: Junction, to: Edge): number;
  turnCost(from: Edge, at: Junction, to: Edge): number;
  /** Entering a private or access-only road costs more than any short cut through it saves. */
  localEntryCost: number;
}

/** From straight on, through the turn to the kerb's side (2) and back (4), to the turn across traffic (6). */
function bendOf(from: Edge, at: Junction, to: Edge) {
  const clockwise = to.bendFrom(from.lastArm);
  return at.drivesOnRight ? clockwise : (8 - clockwise) % 8;
}
const BACK = 4;

const enters = (use: number, from: Edge, to: Edge) =>
  to.use === use && from.use !== use;

const isUnmarkedGate = (at: Junction) =>
  at.kind === JunctionKind.gate && !at.hasStatedAccess;

const isPrivateBarrier = (at: Junction) =>
  at.isPrivate &&
  (at.kind === JunctionKind.gate || at.kind === JunctionKind.bollard);

const holdUpSeconds = (from: Edge, at: Junction, to: Edge) =>
  (isUnmarkedGate(at) || isPrivateBarrier(at) ? 30 : 0) +
  (to.isFerry && !from.isFerry ? 300 : 0);

/** A gate may turn out to be locked, and each change of street has to be found. */
const commonCost = (from: Edge, at: Junction, to: Edge) =>
  holdUpSeconds(from, at, to) +
  (isUnmarkedGate(at) ? 300 : 0) +
  (isPrivateBarrier(at) ? 450 : 0) +
  (to.sharesNameWith(from.lastArm) || to.isSlipRoad ? 0 : 5);

const MOTOR = {
  sharpTurnSeconds: 7.5,
  turnRoundSeconds: 27,
  bendBother: [0.5, 0.75, 1, 1.5, 10, 3.5, 2.5, 0.75],
  crossingBother: 2,
  roughness: [0, 0, 0, 0.1, 0.2, 0.4, 0.8],
};

function motorWeight(edge: Edge, extra = 0) {
  const { use } = edge;
  const plain = 0.85 + edge.density / 40 + MOTOR.roughness[edge.surface]!;
  const slowness = use === Use.track ? 4 : use === Use.livingStreet ? 3 : 1;
  return (plain + extra) * slowness;
}

/** A gentle turn takes no time. A turn across traffic begins to sooner than one to the kerb's side. */
function corneringSeconds(from: Edge, at: Junction, to: Edge) {
  const right =
    ((at.heading(to.firstArm) - at.heading(from.lastArm) + 360) % 360) - 180;
  const degrees = Math.abs(right);
  if (degrees >= 160) return MOTOR.turnRoundSeconds;
  if (at.edgeCount <= 2) return 0;
  const freeDegrees = right > 0 === at.drivesOnRight ? 70 : 45;
  return (
    MOTOR.sharpTurnSeconds *
    Math.min(1, Math.max(0, (degrees - freeDegrees) / 68))
  );
}

function motorTurnSeconds(from: Edge, at: Junction, to: Edge) {
  const pays =
    at.kind === JunctionKind.tollBooth || (to.hasToll && !from.hasToll);
  return (
    holdUpSeconds(from, at, to) +
    corneringSeconds(from, at, to) +
    (at.hasLights ? 2 : 0) +
    (pays ? 15 : 0)
  );
}

function motorTurnCost(from: Edge, at: Junction, to: Edge) {
  const arm = from.lastArm;
  const bend = bendOf(from, at, to);
  const bother = to.crossesRoadFrom(arm)
    ? MOTOR.crossingBother
    : MOTOR.bendBother[bend]!;
  const traffic = 1 + (at.density / 11) ** 3;
  return (
    commonCost(from, at, to) +
    bother * to.waitFrom(arm) * traffic +
    (bend === BACK && to.sharesNameWith(arm) ? 600 : 0) +
    (enters(Use.livingStreet, from, to) ? 400 : 0) +
    (enters(Use.track, from, to) ? 300 : 0)
  );
}

const car: CostModel = {
  speedKmh: edge => edge.speedKmh,
  weight: edge => motorWeight(edge),
  turnSeconds: motorTurnSeconds,
  turnCost: (from, at, to) =>
    motorTurnCost(from, at, to) +
    (enters(Use.serviceRoad, from, to) && !to.isWithinCrossing ? 75 : 0),
  localEntryCost: 1800,
};

const isSideStreet = (edge: Edge) => edge.roadClass >= RoadClass.residential;

const truck: CostModel = {
  speedKmh: edge => Math.min(edge.speedKmh, edge.truckSpeedKmh || 120),
  weight: edge =>
    motorWeight(edge, isSideStreet(edge) ? 0.5 : 0) *
    (edge.isTruckRoute ? 0.85 : 1),
  turnSeconds: motorTurnSeconds,
  turnCost: (from, at, to) =>
    motorTurnCost(from, at, to) +
    (isSideStreet(to) && !isSideStreet(from) ? 15 : 0),
  localEntryCost: 1800,
};

const CYCLING = {
  surfaceKmh: [18, 18, 18, 14, 11, 7, 5],
  bendSeconds: [0.15, 0.2, 0.3, 0.5, 5, 1.5, 1, 0.4],
  crossingSeconds: 0.75,
  classStress: [2.5, 1.6, 1.3, 1.15, 1.1, 1.1, 1, 1.75],
  /** By the kind of cycle lane. */
  laneRelief: [1, 0.9, 0.5, 0.3],
  pathStress: [0.45, 0.45, 0.3, 0.2],
};

/** How hard a road is on the nerves: 1 is a side street with traffic at 40 km/h. */
function cyclingStress(edge: Edge) {
  switch (edge.use) {
    case Use.steps:
      return 7;
    case Use.cycleway:
    case Use.footway:
    case Use.path:
      return CYCLING.pathStress[edge.cycleLane]!;
    case Use.livingStreet:
    case Use.cycleStreet:
      return 0.35;
    case Use.track:
      return 0.75;
  }
  const size =
    CYCLING.classStress[edge.roadClass]! +
    Math.max(0, edge.laneCount - 1) * 0.075 +
    (edge.isTruckRoute ? 0.5 : 0);
  const pace = edge.speedKmh / 40;
  const exposure = edge.hasCyclePathBeside
    ? 3
    : CYCLING.laneRelief[edge.cycleLane]!;
  return size * pace * exposure;
}

function cyclingWait(from: Edge, at: Junction, to: Edge) {
  const arm = from.lastArm;
  const crossing = to.crossesRoadFrom(arm) ? CYCLING.crossingSeconds : 0;
  const turning = CYCLING.bendSeconds[bendOf(from, at, to)]!;
  return Math.max(crossing, turning) * to.waitFrom(arm);
}

const bicycle: CostModel = {
  speedKmh(edge) {
    if (edge.isFerry) return edge.speedKmh;
    if (edge.use === Use.steps) return 1;
    return edge.cyclistsWalk ? 5 : CYCLING.surfaceKmh[edge.surface]!;
  },
  weight: edge => 1 + cyclingStress(edge) + Math.max(0, edge.surface - 3) * 0.3,
  turnSeconds: (from, at, to) =>
    holdUpSeconds(from, at, to) + cyclingWait(from, at, to),
  turnCost: (from, at, to) =>
    commonCost(from, at, to) +
    cyclingWait(from, at, to) * (bendOf(from, at, to) === 0 ? 2.3 : 4) +
    Math.max(0, from.roadClass - to.roadClass) *
      10 *
      CYCLING.laneRelief[to.cycleLane]! +
    (enters(Use.alley, from, to) ? 60 : 0) +
    (enters(Use.serviceRoad, from, to) ? 15 : 0),
  localEntryCost: 600,
};

export const COST_MODELS: Record<RoadVehicle, CostModel> = {
  car,
  truck,
  bicycle,
};
