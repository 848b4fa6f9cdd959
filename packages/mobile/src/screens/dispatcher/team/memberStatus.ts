// What a member is doing, and why a driver's van may have gone quiet.
import {
  compareNames,
  hasJoined,
  isFresh,
  t,
  toMillis,
  type TeamMember,
} from '@vanward/shared';
import type { Tone } from '../../../theme/themes';
import { inviteTrouble } from './invites/inviteWords';

const LOW_BATTERY = 0.1;

const locationTroubles = () => ({
  off: {
    message: t('Location is not shared from their latest device'),
    detail: t(
      'Ask the driver to open Vanward on their phone and tap the banner that offers it.'
    ),
  },
  paused: {
    message: t('Location paused after two hours without a task'),
    detail: t(
      'An iPhone or a browser hears of new work only once Vanward is opened, so call the driver.'
    ),
  },
  no_position: {
    message: t('The phone cannot find its location'),
    detail: t('Ask the driver to switch Location on in the phone’s settings.'),
  },
});

const isQuiet = ({ onShift, lastFixAt }: TeamMember, now: number) =>
  onShift && !(lastFixAt && isFresh({ at: lastFixAt }, now));

export function memberStatus(
  member: TeamMember,
  now: number
): { label: string; tone: Tone } {
  if (!member.active)
    return {
      label: member.leftAt
        ? t('Left', { context: 'left the team' })
        : t('Deactivated'),
      tone: 'trouble',
    };
  if (!hasJoined(member))
    return toMillis(member.inviteExpiresAt ?? 0) > now
      ? { label: t('Invited'), tone: 'neutral' }
      : { label: t('Invite expired'), tone: 'progress' };
  if (member.role !== 'driver') return { label: t('Active'), tone: 'info' };
  if (member.onShift && member.locationPaused)
    return { label: t('Location paused'), tone: 'progress' };
  if (isQuiet(member, now)) return { label: t('No contact'), tone: 'progress' };
  return member.onShift
    ? { label: t('On shift'), tone: 'success' }
    : { label: t('Off shift'), tone: 'neutral' };
}

/** The likeliest cause of trouble with a driver's invite or phone, and what to do about it. */
export function diagnose(member: TeamMember, now: number) {
  if (!member.active || member.role !== 'driver') return null;
  if (!hasJoined(member)) return inviteTrouble(member.inviteMailStatus);
  const { locationPermission, locationState, batteryLevel, unsentCount } =
    member.diagnostics ?? {};
  if (locationPermission === 'denied') {
    return {
      message: t('Location is turned off'),
      detail: t('Ask the driver to allow it, under Settings in the app.'),
    };
  }
  if (isQuiet(member, now)) {
    if (locationState && locationState !== 'on')
      return locationTroubles()[locationState];
    if ((batteryLevel ?? 1) <= LOW_BATTERY) {
      return {
        message: t('The battery may be flat'),
        detail: t('It was nearly empty when the phone last reported.'),
      };
    }
    if (locationPermission === 'foreground_only') {
      return {
        message: t('Location stops in the background'),
        detail: t(
          'Ask the driver to keep Vanward on screen, or to allow location all the time in the phone app.'
        ),
      };
    }
    return {
      message: t('No position is arriving'),
      detail: t(
        'The phone may have no signal, or the app was closed. Work done meanwhile arrives when it reconnects.'
      ),
    };
  }
  if (!unsentCount) return null;
  return {
    message: t(
      '{count, plural, one {# item waiting to be sent} other {# items waiting to be sent}}',
      { count: unsentCount }
    ),
    detail: t('The phone keeps trying by itself.'),
  };
}

/** Those who work here come first, then by name. */
export const inTeamOrder = (members: TeamMember[]) =>
  [...members].sort(
    (a, b) =>
      Number(b.active) - Number(a.active) || compareNames(a.name, b.name)
  );
