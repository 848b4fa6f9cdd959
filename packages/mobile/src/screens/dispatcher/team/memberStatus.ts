// What a member is doing, and why a driver's van may have gone quiet.
import {
  hasJoined,
  isFresh,
  plural,
  toMillis,
  type TeamMember,
} from '@vanward/shared';
import type { Tone } from '../../../theme/themes';
import { inviteTrouble } from './invites/inviteWords';

const LOW_BATTERY = 0.1;

const LOCATION_TROUBLES = {
  off: {
    message: 'Location is not shared from their latest device',
    detail:
      'Ask the driver to open Vanward on their phone and tap the banner that offers it.',
  },
  paused: {
    message: 'Location paused after two hours without a task',
    detail:
      'An iPhone or a browser hears of new work only once Vanward is opened, so call the driver.',
  },
  no_position: {
    message: 'The phone cannot find its location',
    detail: 'Ask the driver to switch Location on in the phone’s settings.',
  },
};

const isQuiet = ({ onShift, lastFixAt }: TeamMember, now: number) =>
  onShift && !(lastFixAt && isFresh({ at: lastFixAt }, now));

export function memberStatus(
  member: TeamMember,
  now: number
): { label: string; tone: Tone } {
  if (!member.active)
    return { label: member.leftAt ? 'Left' : 'Deactivated', tone: 'trouble' };
  if (!hasJoined(member))
    return toMillis(member.inviteExpiresAt ?? 0) > now
      ? { label: 'Invited', tone: 'neutral' }
      : { label: 'Invite expired', tone: 'progress' };
  if (member.role !== 'driver') return { label: 'Active', tone: 'info' };
  if (member.onShift && member.locationPaused)
    return { label: 'Location paused', tone: 'progress' };
  if (isQuiet(member, now)) return { label: 'No contact', tone: 'progress' };
  return member.onShift
    ? { label: 'On shift', tone: 'success' }
    : { label: 'Off shift', tone: 'neutral' };
}

/** The likeliest cause of trouble with a driver's invite or phone, and what to do about it. */
export function diagnose(member: TeamMember, now: number) {
  if (!member.active || member.role !== 'driver') return null;
  if (!hasJoined(member)) return inviteTrouble(member.inviteMailStatus);
  const { locationPermission, locationState, batteryLevel, unsentCount } =
    member.diagnostics ?? {};
  if (locationPermission === 'denied') {
    return {
      message: 'Location is turned off',
      detail: 'Ask the driver to allow it, under Settings in the app.',
    };
  }
  if (isQuiet(member, now)) {
    if (locationState && locationState !== 'on')
      return LOCATION_TROUBLES[locationState];
    if ((batteryLevel ?? 1) <= LOW_BATTERY) {
      return {
        message: 'The battery may be flat',
        detail: 'It was nearly empty when the phone last reported.',
      };
    }
    if (locationPermission === 'foreground_only') {
      return {
        message: 'Location stops in the background',
        detail:
          'Ask the driver to keep Vanward on screen, or to allow location all the time in the phone app.',
      };
    }
    return {
      message: 'No position is arriving',
      detail:
        'The phone may have no signal, or the app was closed. Work done meanwhile arrives when it reconnects.',
    };
  }
  if (!unsentCount) return null;
  return {
    message: plural(unsentCount, {
      one: '1 item waiting to be sent',
      other: count => `${count} items waiting to be sent`,
    }),
    detail: 'The phone keeps trying by itself.',
  };
}

/** Those who work here come first, then by name. */
export const inTeamOrder = (members: TeamMember[]) =>
  [...members].sort(
    (a, b) =>
      Number(b.active) - Number(a.active) ||
      a.name.localeCompare(b.name, 'en', { numeric: true })
  );
