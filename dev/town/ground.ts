// The town is planned in straight lines, in metres, either side of a river that
// runs along the x axis. `onEarth` then bends the whole plan into natural curves.
import type { Position } from '@vanward/region';

export type Spot = readonly [x: number, y: number];
export type Bank = 1 | -1;

/** Farmland in the English Midlands, where no such town stands. */
const ORIGIN = { lat: 52.62, lng: -0.87 };
const METRES_PER_DEGREE = 111_200;
const QUAY_OFFSET_M = 85;

/** The bearings, in radians, on which main roads fan out from each bridgehead. */
const SPOKE_ANGLES: Record<Bank, number[]> = {
  1: [0, 0.72, 1.5, 2.35, Math.PI],
  [-1]: [0, 0.88, 1.68, 2.48, Math.PI],
};

export const gap = (a: Spot, b: Spot) => Math.hypot(b[0] - a[0], b[1] - a[1]);

/** The spot `along` metres from `a` towards `b`, and `left` metres to that side. */
export function offset(a: Spot, b: Spot, along: number, left = 0): Spot {
  const length = gap(a, b);
  const [dx, dy] = [(b[0] - a[0]) / length, (b[1] - a[1]) / length];
  return [a[0] + dx * along - dy * left, a[1] + dy * along + dx * left];
}

/** The inverse of `offset`. */
export function measure(a: Spot, b: Spot, spot: Spot) {
  const dx = b[0] - a[0];
  const dy = b[1] - a[1];
  const x = spot[0] - a[0];
  const y = spot[1] - a[1];
  const length = Math.sqrt(dx * dx + dy * dy);
  return {
    along: (x * dx + y * dy) / length,
    left: (y * dx - x * dy) / length,
  };
}

export function middleOf(spots: readonly Spot[]): Spot {
  const mean = (axis: 0 | 1) =>
    spots.reduce((sum, spot) => sum + spot[axis], 0) / spots.length;
  return [mean(0), mean(1)];
}

/** A number from 0 to 1 that looks random but is fixed for each spot. */
export function luck([x, y]: Spot): number {
  const mixed = Math.imul(Math.round(x) * 7919 + Math.round(y), 0x9e3779b1);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

export function junction(bank: Bank, spoke: number, radius: number): Spot {
  const angle = SPOKE_ANGLES[bank][spoke]!;
  return [
    radius * Math.cos(angle),
    bank * (QUAY_OFFSET_M + radius * Math.sin(angle)),
  ];
}

/** Bows each straight stretch of ring road between two spokes into an arc. */
function roundRings([x, y]: Spot): Spot {
  const inland = Math.abs(y) - QUAY_OFFSET_M;
  if (inland <= 0) return [x, y];
  const bank = y > 0 ? 1 : -1;
  const angle = Math.atan2(inland, x);
  const before = SPOKE_ANGLES[bank].findLast(spoke => spoke < angle) ?? 0;
  const after = SPOKE_ANGLES[bank].find(spoke => spoke >= angle) ?? Math.PI;
  const swell =
    Math.cos(angle - (before + after) / 2) / Math.cos((after - before) / 2);
  return [x * swell, bank * (QUAY_OFFSET_M + inland * swell)];
}

function bend(spot: Spot): Spot {
  const [x, y] = roundRings(spot);
  const meander = 120 * Math.sin(x / 430 + 1.7) * Math.exp(-((y / 900) ** 2));
  return [
    1.12 * x + 120 * Math.sin(y / 610 + 1) + 16 * Math.sin(y / 150),
    y + meander + 170 * Math.sin(x / 1100 - 0.4) + 14 * Math.sin(x / 170),
  ];
}

function toPosition([east, north]: Spot): Position {
  const squeeze = Math.cos((ORIGIN.lat * Math.PI) / 180);
  return [
    ORIGIN.lng + east / (METRES_PER_DEGREE * squeeze),
    ORIGIN.lat + north / METRES_PER_DEGREE,
  ];
}

export const onEarth = (spot: Spot) => toPosition(bend(spot));

/** Moves a rectangle with the ground but keeps its corners square. */
export function rectangleOnEarth([a, b, c]: readonly Spot[]): Position[] {
  const [from, to, depth] = [bend(a!), bend(b!), gap(b!, c!)];
  const back = [gap(from, to), 0].map(along => offset(from, to, along, depth));
  return [from, to, ...back, from].map(toPosition);
}
