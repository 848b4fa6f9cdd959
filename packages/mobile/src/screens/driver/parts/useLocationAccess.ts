// The location permission in words, and the way to put it right.
import type { UiAction } from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import type { LocationPermission } from '../../../device/types';
import { useAttempt } from '../../../hooks/useAttempt';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPermission } from '../../../store/shift/shiftSlice';
import { askForLocation } from '../../../store/shift/shiftThunks';

interface AccessWords {
  summary: string;
  problem?: string;
  detail?: string;
}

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
    const place = onPhone ? 'system settings' : 'your browser’s site settings';
    return {
      summary: 'Denied',
      problem: 'Location permission is denied',
      detail: `Tasks still work. To share your location, allow it in ${place}.`,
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
  const { openSettings, worksInBackground } = useDevice().location;
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const permission = useAppSelector(selectPermission);
  if (!permission) return null;

  const asked = permission.status !== 'not-asked';
  const ask: UiAction = {
    label: 'Allow location',
    onPress: () =>
      attempt(() => dispatch(askForLocation({ background: false }))),
  };
  const settings: UiAction | undefined = openSettings
    ? { label: 'Open system settings', onPress: () => attempt(openSettings) }
    : undefined;
  return {
    ...wordsFor(permission, worksInBackground),
    asked,
    remedy: asked ? settings : ask,
  };
}
