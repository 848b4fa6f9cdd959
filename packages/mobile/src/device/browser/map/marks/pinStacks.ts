// Groups the pins that share an address, and chooses which to draw in full.
import type { MapPin } from '../../../types';

/** More pins than this in view can be neither read nor moved smoothly. */
export const MAX_FULL_PINS = 150;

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

/** The pin that a stack shows: a raised one, or else the first still to be done. */
export const topPin = ({ pins }: PinStack, raisedIds: ReadonlySet<unknown>) =>
  pins.find(pin => raisedIds.has(pin.id)) ??
  pins.find(({ look }) => look !== 'done' && look !== 'failed') ??
  pins[0]!;

export function stacksInFull(
  stacks: PinStack[],
  raisedIds: ReadonlySet<unknown>,
  isInView: (pin: MapPin) => boolean
): PinStack[] {
  if (stacks.length <= MAX_FULL_PINS) return stacks;
  const inView = stacks.filter(({ pins }) => isInView(pins[0]!));
  if (inView.length <= MAX_FULL_PINS) return inView;
  return inView
    .filter(({ pins }) => pins.some(pin => raisedIds.has(pin.id)))
    .slice(0, MAX_FULL_PINS);
}
