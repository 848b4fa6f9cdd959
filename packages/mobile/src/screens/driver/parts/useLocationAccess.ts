// How location stands, in words, and the way to put it right.
import type { UiAction } from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import type { LocationPermission } from '../../../device/types';
import { useAttempt } from '../../../hooks/useAttempt';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectNoPosition,
  selectPaused,
  selectPermission,
} from '../../../store/shift/shiftSlice';
import { askForLocation } from '../../../store/shift/shiftThunks';

interface AccessWords {
  summary: string;
  problem?: string;
  detail?: string;
}

const NO_POSITION = {
  problem: 'Your location cannot be found',
  detail:
    'Tasks still work, but no drive is recorded. Check that Location is switched on in this device’s settings.',
};

const ASLEEP = {
  problem: 'Location is paused',
  detail:
    'You have had no task for two hours. Vanward now hears of new work only while it is on screen, and then shares your location again.',
};

function wordsFor(
  { status, approximate }: LocationPermission,
  onPhone: boolean
): AccessWords {
  if (status === 'not-asked') {
    return {
      summary: 'Not asked yet',
      problem: 'Location permission is missing',
      detail: 'Tasks still work, but dispatch cannot see where you are.',
    };
  }
  if (status === 'denied') {
    return {
      summary: 'Denied',
      problem: 'Location permission is denied',
      detail: onPhone
        ? 'Tasks still work. To share your location, allow it in system settings.'
        : 'Tasks still work. To share your location, allow it in your browser’s site settings.',
    };
  }
  if (status === 'foreground-only') {
    return {
      summary: 'While in use',
      problem: 'Background location is denied',
      detail: 'Your location is shared only while Vanward is on screen.',
    };
  }
  if (approximate) {
    return {
      summary: 'Approximate',
      problem: 'Precise location is off',
      detail: 'The distance that you drive cannot be measured.',
    };
  }
  return onPhone
    ? { summary: 'Always' }
    : {
        summary: 'Allowed',
        detail:
          'A browser shares where you are only while Vanward is on screen.',
      };
}

/** Null until the permission has been checked. */
export function useLocationAccess() {
  const {
    openSettings,
    openLocationSwitch,
    worksInBackground,
    runsWithoutWatch,
  } = useDevice().location;
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const permission = useAppSelector(selectPermission);
  const noPosition = useAppSelector(selectNoPosition);
  const asleep = useAppSelector(selectPaused) && !runsWithoutWatch;
  if (!permission) return null;

  const asked = permission.status !== 'not-asked';
  const ask: UiAction = {
    label: 'Allow location',
    onPress: () =>
      attempt(() => dispatch(askForLocation({ background: false }))),
  };
  const opening = (open?: (() => Promise<void>) | null) =>
    open
      ? { label: 'Open system settings', onPress: () => attempt(open) }
      : undefined;
  const words = { ...wordsFor(permission, worksInBackground), asked };
  if (noPosition)
    return {
      ...words,
      ...NO_POSITION,
      remedy: opening(openLocationSwitch ?? openSettings),
    };
  if (asleep && !words.problem)
    return { ...words, ...ASLEEP, remedy: undefined };
  return { ...words, remedy: asked ? opening(openSettings) : ask };
}
