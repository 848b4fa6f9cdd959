// A driver's presence, in words and in its tone.
import { DAY_MS, formatDuration, t, type Presence } from '@vanward/shared';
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
  if (kind === 'invited') return t('Invited');
  if (paused) return t('Location paused');
  if (sinceMs === null)
    return kind === 'off_shift'
      ? t('Off shift')
      : t('On shift, no position yet');
  const age = formatAge(sinceMs, nowMs);
  if (kind === 'off_shift')
    return t('Off shift · seen {timeAgo}', { timeAgo: age });
  if (kind === 'moving') return t('Moving · {timeAgo}', { timeAgo: age });
  const days = Math.floor((nowMs - sinceMs) / DAY_MS);
  if (kind === 'no_contact' && days > 1)
    return t('No contact for {days, number} days', { days });
  const span = formatDuration((nowMs - sinceMs) / 1000);
  return kind === 'parked'
    ? t('Parked for {duration}', { duration: span })
    : t('No contact for {duration}', { duration: span });
}

export const isAbsent = ({ kind }: Presence) =>
  kind !== 'moving' && kind !== 'parked';
