// A tile's limits and turn bans, as `baldr/accessrestriction.h`, `timedomain.h` and `complexrestriction.h` lay them out.
import type { VehicleSize } from '../vehicles';
import { fieldsAt } from './tiles';

export interface Limit {
  edge: number;
  /** The vehicles that it is meant for. */
  access: number;
  /** Without this, it keeps out vehicles of any size. */
  above?: { measure: keyof VehicleSize; most: number };
  /** Those with business on the road may pass all the same. */
  exceptLocal: boolean;
}

export interface TurnBan {
  access: number;
  /** These may not be driven one after another. */
  edges: number[];
}

const LIMIT_BYTES = 16;
const BAN_BYTES = 24;
const MEASURES: Record<number, keyof VehicleSize> = {
  1: 'height',
  2: 'width',
  3: 'length',
  4: 'weight',
  5: 'axleLoad',
  9: 'axles',
};
const Timed = { open: 6, closed: 7, localOnly: 8 };

const FRIDAY = 1 << 5;
const TEN_O_CLOCK = 10 * 60;

/**
 * The index has no clock, so it reads signs as on a weekday morning.
 * `days` has a bit for each from Sunday. No days mean all, and equal times mean all day.
 */
function holdsAtWork(days: number, fromMinute: number, toMinute: number) {
  if (days !== 0 && !(days & FRIDAY)) return false;
  const hasBegun = fromMinute <= TEN_O_CLOCK;
  const hasEnded = toMinute <= TEN_O_CLOCK;
  return fromMinute < toMinute ? hasBegun && !hasEnded : hasBegun || !hasEnded;
}

export function readLimits(bytes: Buffer, count: number, firstEdge: number) {
  const limits: Limit[] = [];
  for (let at = 0; at < count * LIMIT_BYTES; at += LIMIT_BYTES) {
    const [head, value] = [fieldsAt(bytes, at), fieldsAt(bytes, at + 8)];
    const sign = { edge: firstEdge + head(0, 22), access: head(28, 12) };
    const kind = head(22, 6);
    const measure = MEASURES[kind];
    if (measure) {
      const most = value(0, 32) / (measure === 'axles' ? 1 : 100);
      const exceptLocal = head(40, 1) === 1;
      limits.push({ ...sign, above: { measure, most }, exceptLocal });
    } else if (kind >= Timed.open && kind <= Timed.localOnly) {
      const holds = holdsAtWork(
        value(1, 7),
        value(8, 5) * 60 + value(13, 6),
        value(31, 5) * 60 + value(36, 6)
      );
      // A road that opens at another hour carries no through traffic, but its own doors can be reached.
      if (kind === Timed.open ? !holds : holds)
        limits.push({ ...sign, exceptLocal: true });
    }
  }
  return limits;
}

/** The bans over several roads, and those for some vehicles or hours only. The rest are noted on their edges. */
export function readBans(
  bytes: Buffer,
  readEdge: (bytes: Buffer, at: number) => number
) {
  const bans: TurnBan[] = [];
  for (let at = 0; at < bytes.length;) {
    const [from, to] = [fieldsAt(bytes, at), fieldsAt(bytes, at + 8)];
    const rule = fieldsAt(bytes, at + 16);
    const between = Array.from({ length: rule(16, 5) }, (_, index) =>
      readEdge(bytes, at + BAN_BYTES + index * 8)
    ).reverse();
    const holds = holdsAtWork(
      rule(21, 7),
      from(59, 5) * 60 + rule(28, 6),
      to(59, 5) * 60 + rule(34, 6)
    );
    if (holds) {
      const edges = [readEdge(bytes, at), ...between, readEdge(bytes, at + 8)];
      bans.push({ access: rule(4, 12), edges });
    }
    at += BAN_BYTES + between.length * 8;
  }
  return bans;
}
