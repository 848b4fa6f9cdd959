// A driver's presence, in words and in its tone.
import { formatDuration, type Presence } from '@vanward/shared';
import { formatAge } from '../../helpers/words/formatAge';
import type { Tone } from '../../theme/themes';

export const PRESENCE_TONES: Record<Presence['kind'], Tone> = {
  moving: 'success',
  parked: 'neutral',
  no_contact: 'trouble',
  off_shift: 'neutral',
  invited: 'neutral',
};

export function describePresence(
  { kind, sinceMs, paused }: Presence,
  nowMs: number
) {
  if (kind === 'invited') return 'Invited';
  if (paused) return 'Location paused';
  if (sinceMs === null)
    return kind === 'off_shift' ? 'Off shift' : 'On shift, no position yet';
  const age = formatAge(sinceMs, nowMs);
  if (kind === 'off_shift') return `Off shift · seen ${age}`;
  if (kind === 'moving') return `Moving · ${age}`;
  const span = formatDuration((nowMs - sinceMs) / 1000);
  return kind === 'parked' ? `Parked for ${span}` : `No contact for ${span}`;
}

export const isAbsent = ({ kind }: Presence) =>
  kind !== 'moving' && kind !== 'parked';
