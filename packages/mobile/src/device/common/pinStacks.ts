// Groups the pins that share an address, and chooses which pins and vans to draw in full.
import { clamp } from '../../helpers/clamp';
import { MARK_SIZE } from './mapMarks';
import type { MapDriver, MapPin, MapPoint, Pixel } from '../types';

/** One whole route keeps its numbers on the smallest map. */
export const ALWAYS_IN_FULL = 30;
/** More than this cannot be moved smoothly. */
const MOST_FULL_PINS = 150;
/** Any closer, in pixels, and one pin hides the other's number. */
const LEAST_GAP = 24;

export interface PinStack {
  spot: string;
  pins: MapPin[];
}

export const spotOf = ({ lat, lng }: MapPoint) =>
  `${lat.toFixed(5)},${lng.toFixed(5)}`;

export function stackPins(pins: readonly MapPin[]): PinStack[] {
  const stacks = new Map<string, PinStack>();
  for (const pin of pins) {
    const spot = spotOf(pin);
    const stack = stacks.get(spot) ?? { spot, pins: [] };
    stack.pins.push(pin);
    stacks.set(spot, stack);
  }
  return [...stacks.values()];
}

const isOpen = ({ look }: MapPin) => look !== 'done' && look !== 'failed';

/** The pin that a stack shows: a raised one, or else the first still to be done. */
export const topPin = ({ pins }: PinStack, raisedIds: ReadonlySet<unknown>) =>
  pins.find(pin => raisedIds.has(pin.id)) ?? pins.find(isOpen) ?? pins[0]!;

export interface MapScene {
  width: number;
  height: number;
  pixelOf: (point: MapPoint) => Pixel | undefined;
}

/** Its size is that of the part of the map that no sheet covers. */
interface Scene extends MapScene {
  raisedIds: ReadonlySet<unknown>;
  featuredIds: ReadonlySet<string>;
}

const isClearOf = (others: readonly Pixel[], pixel: Pixel, gap: number) =>
  others.every(({ x, y }) => Math.hypot(x - pixel.x, y - pixel.y) >= gap);

/** The rest are dots. The raised and the failed always stand out, then the featured and, given room, all that hide no other. */
export function stacksInFull(
  stacks: PinStack[],
  { raisedIds, featuredIds, width, height, pixelOf }: Scene
): PinStack[] {
  if (stacks.length <= ALWAYS_IN_FULL) return stacks;
  const room = clamp(
    Math.floor((width * height) / MARK_SIZE ** 2),
    ALWAYS_IN_FULL,
    MOST_FULL_PINS
  );
  const inView = stacks.flatMap(stack => {
    const { x = -1, y = -1 } = pixelOf(stack.pins[0]!) ?? {};
    return Math.min(x, y, width - x, height - y) >= 0 ? { ...stack, x, y } : [];
  });
  const holding = (test: (pin: MapPin) => boolean) =>
    inView.filter(({ pins }) => pins.some(test));

  const standing = holding(pin => pin.look === 'failed').slice(0, room);
  const featured = holding(pin => featuredIds.has(pin.id) && isOpen(pin));
  const others = inView.length > room ? [] : [...holding(isOpen), ...inView];
  for (const stack of [...featured, ...others]) {
    if (isClearOf(standing, stack, LEAST_GAP)) standing.push(stack);
  }
  // Raising a pin displaces none, or the map would flicker under the mouse.
  const shown = new Set([
    ...standing,
    ...holding(pin => raisedIds.has(pin.id)).slice(0, room),
  ]);
  return inView.filter(stack => shown.has(stack));
}

/** A van that would touch another shrinks. Those that are out of contact give way first. */
export function thinVans(
  vans: readonly MapDriver[],
  pixelOf: MapScene['pixelOf']
) {
  const standing: Pixel[] = [];
  return [...vans]
    .sort((a, b) => Number(a.stale) - Number(b.stale))
    .map(van => {
      const pixel = pixelOf(van);
      const small = !!pixel && !isClearOf(standing, pixel, MARK_SIZE);
      if (pixel && !small) standing.push(pixel);
      return { ...van, small };
    });
}
