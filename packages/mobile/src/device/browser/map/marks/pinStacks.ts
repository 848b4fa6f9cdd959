// Groups the pins that share an address, and chooses which to draw in full.
import { clamp } from '../../../../helpers/clamp';
import { MARK_SIZE } from '../../../common/mapMarks';
import type { MapInsets, MapPin } from '../../../types';

/** One whole route keeps its numbers on the smallest map. */
export const ALWAYS_IN_FULL = 30;
/** More than this cannot be moved smoothly. */
const MOST_FULL_PINS = 150;
/** Any closer, in pixels, and one pin hides the other's number. */
const LEAST_GAP = 24;

/** How many pins a map can show before they become a heap. */
export const roomForPins = (
  { width, height }: { width: number; height: number },
  { top = 0, bottom = 0 }: MapInsets = {}
) =>
  clamp(
    Math.floor((width * (height - top - bottom)) / MARK_SIZE ** 2),
    ALWAYS_IN_FULL,
    MOST_FULL_PINS
  );

export interface PinStack {
  spot: string;
  pins: MapPin[];
}

export function stackPins(pins: readonly MapPin[]): PinStack[] {
  const stacks = new Map<string, PinStack>();
  for (const pin of pins) {
    const spot = `${pin.lat.toFixed(5)},${pin.lng.toFixed(5)}`;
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

/** The rest are dots. The raised and the failed always stand out; where there is room, so does each that hides no other. */
export function stacksInFull(
  stacks: PinStack[],
  room: number,
  raisedIds: ReadonlySet<unknown>,
  placeInView: (pin: MapPin) => { x: number; y: number } | undefined
): PinStack[] {
  if (stacks.length <= ALWAYS_IN_FULL) return stacks;
  const inView = stacks.flatMap(stack => {
    const place = placeInView(stack.pins[0]!);
    return place ? { ...stack, ...place } : [];
  });
  const holding = (test: (pin: MapPin) => boolean) =>
    inView.filter(({ pins }) => pins.some(test));

  const standing = holding(pin => pin.look === 'failed').slice(0, room);
  const others = inView.length > room ? [] : [...holding(isOpen), ...inView];
  for (const stack of others) {
    if (
      standing.every(
        ({ x, y }) => Math.hypot(x - stack.x, y - stack.y) >= LEAST_GAP
      )
    )
      standing.push(stack);
  }
  // Raising a pin displaces none, or the map would flicker under the mouse.
  const shown = new Set([
    ...standing,
    ...holding(pin => raisedIds.has(pin.id)).slice(0, room),
  ]);
  return inView.filter(stack => shown.has(stack));
}
