// Whether a driver is moving, parked, out of contact, off shift or only invited.
import type { Position } from '../api/driving/locations';
import { hasJoined, type Member } from '../api/people/team';
import { MINUTE_MS, toMillis } from '../time';

/** A parked phone still reports, so this much silence means that it cannot. */
export const NO_CONTACT_AFTER_MS = 5 * MINUTE_MS;
/** Longer than a wait at traffic lights. */
const PARKED_AFTER_MS = 2 * MINUTE_MS;

export interface Presence {
  kind: 'moving' | 'parked' | 'no_contact' | 'off_shift' | 'invited';
  /** When they parked, or else their last fix. Null if there never was one. */
  sinceMs: number | null;
  /** Out of contact because their phone paused its location for want of work. */
  paused?: true;
}

export const isFresh = (position: Pick<Position, 'at'>, nowMs: number) =>
  nowMs - toMillis(position.at) <= NO_CONTACT_AFTER_MS;

export function presenceOf(
  driver: Pick<Member, 'onShift' | 'locationPaused' | 'authUserId' | 'leftAt'>,
  position: Pick<Position, 'at' | 'stillSince'> | null | undefined,
  nowMs: number
): Presence {
  const sinceMs = position ? toMillis(position.at) : null;
  if (!hasJoined(driver)) return { kind: 'invited', sinceMs };
  if (!driver.onShift) return { kind: 'off_shift', sinceMs };
  if (!position || !isFresh(position, nowMs))
    return {
      kind: 'no_contact',
      sinceMs,
      paused: driver.locationPaused || undefined,
    };
  const stillMs = toMillis(position.stillSince);
  return toMillis(position.at) - stillMs >= PARKED_AFTER_MS
    ? { kind: 'parked', sinceMs: stillMs }
    : { kind: 'moving', sinceMs };
}
