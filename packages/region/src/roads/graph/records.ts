// The fields that we use of Valhalla's junctions and edges, as `baldr/nodeinfo.h` and
// `baldr/directededge.h` lay them out, with the codes of `baldr/graphconstants.h`.
import type { RoadVehicle } from '../vehicles';

export const JUNCTION_WORDS = 8;
export const EDGE_WORDS = 12;

export const ACCESS_BITS: Record<RoadVehicle, number> = {
  car: 1,
  bicycle: 4,
  truck: 8,
};

export const RoadClass = {
  motorway: 0,
  trunk: 1,
  secondary: 3,
  residential: 6,
};

export const Use = {
  track: 3,
  alley: 5,
  livingStreet: 10,
  serviceRoad: 11,
  cycleStreet: 12,
  cycleway: 20,
  footway: 25,
  steps: 26,
  path: 27,
  ferry: 41,
  railFerry: 42,
};

export const IMPASSABLE_SURFACE = 7;

export const JunctionKind = { gate: 1, bollard: 2, tollBooth: 3 };

/** The field must not straddle two words. */
const bits = (words: Int32Array, at: number, from: number, width: number) =>
  (words[at + (from >> 5)]! >>> (from & 31)) & ((1 << width) - 1);

/** Valhalla describes the turns between the first eight arms of a junction only. */
const LAST_ARM = 7;

export class Junction {
  private readonly at: number;

  constructor(
    private readonly words: Int32Array,
    id: number
  ) {
    this.at = id * JUNCTION_WORDS;
  }

  private field(from: number, width = 1) {
    return bits(this.words, this.at, from, width);
  }

  /** The vehicles that a barrier here lets through. */
  get access() {
    return this.field(52, 12);
  }
  /** Counted within its tile. */
  get firstEdge() {
    return this.field(64, 21);
  }
  get edgeCount() {
    return this.field(85, 7);
  }
  get kind() {
    return this.field(117, 4);
  }
  /** How built-up its surroundings are, from 0 to 15. */
  get density() {
    return this.field(121, 4);
  }
  get hasLights() {
    return this.field(125) === 1;
  }
  get drivesOnRight() {
    return this.field(171) === 1;
  }
  /** The map says who may pass. */
  get hasStatedAccess() {
    return this.field(172) === 1;
  }
  get isPrivate() {
    return this.field(173) === 1;
  }

  /** Degrees clockwise from north in which that arm leaves. */
  heading(arm: number) {
    return arm <= LAST_ARM ? (this.field(192 + arm * 8, 8) * 359) / 255 : 0;
  }
}

/** One direction of a road. */
export class Edge {
  private readonly at: number;

  constructor(
    private readonly words: Int32Array,
    id: number
  ) {
    this.at = id * EDGE_WORDS;
  }

  private field(from: number, width = 1) {
    return bits(this.words, this.at, from, width);
  }

  /** The place of the same road's other direction among the edges that leave this one's end. */
  get oppositeIndex() {
    return this.field(54, 7);
  }
  get followsShape() {
    return this.field(61) === 1;
  }
  get shapeOffset() {
    return this.field(64, 25);
  }
  /** Private, or signed for access only. */
  get isLocalOnly() {
    return this.field(126) === 1;
  }
  get speedKmh() {
    return this.field(128, 8);
  }
  /** 0 where lorries have no speed limit of their own. */
  get truckSpeedKmh() {
    return this.field(152, 8);
  }
  get use() {
    return this.field(168, 6);
  }
  get laneCount() {
    return this.field(174, 4);
  }
  get density() {
    return this.field(178, 4);
  }
  get roadClass() {
    return this.field(182, 3);
  }
  /** From 0 for smooth paving, through 3 for packed earth and 5 for gravel. */
  get surface() {
    return this.field(185, 3);
  }
  get hasToll() {
    return this.field(188) === 1;
  }
  get isTruckRoute() {
    return this.field(190) === 1;
  }
  get access() {
    return this.field(192, 12);
  }
  get oppositeAccess() {
    return this.field(204, 12);
  }
  /** None, shared, marked or separate. */
  get cycleLane() {
    return this.field(229, 2);
  }
  get hasCyclePathBeside() {
    return this.field(232) === 1;
  }
  get cyclistsWalk() {
    return this.field(233) === 1;
  }
  /** It lies within a crossing of dual carriageways. */
  get isWithinCrossing() {
    return this.field(240) === 1;
  }
  get isTunnel() {
    return this.field(241) === 1;
  }
  get isBridge() {
    return this.field(242) === 1;
  }
  get isLocalOnlyForTrucks() {
    return this.field(252) === 1;
  }
  get metres() {
    return this.field(288, 24);
  }
  /** Which arm it is of the junction that it leaves. */
  get firstArm() {
    return this.field(352, 7);
  }
  /** Which arm it is of the junction that it reaches. */
  get lastArm() {
    return this.field(359, 7);
  }
  get isSlipRoad() {
    return this.field(383) === 1;
  }
  get isFerry() {
    return this.use === Use.ferry || this.use === Use.railFerry;
  }

  bansTurnInto(arm: number) {
    return arm <= LAST_ARM && this.field(46 + arm) === 1;
  }
  sharesNameWith(arm: number) {
    return arm <= LAST_ARM && this.field(160 + arm) === 1;
  }
  /** Clockwise: 0 is straight on, 2 right, 4 back and 6 left. */
  bendFrom(arm: number) {
    return arm <= LAST_ARM ? this.field(256 + arm * 3, 3) : 0;
  }
  /** Coming from that arm, there are other roads on both sides. */
  crossesRoadFrom(arm: number) {
    return (
      arm <= LAST_ARM && this.field(280 + arm) + this.field(344 + arm) === 2
    );
  }
  /** How likely a wait is before turning in from that arm, from 0 to 7. */
  waitFrom(arm: number) {
    return arm <= LAST_ARM ? this.field(320 + arm * 3, 3) : 0;
  }
}
