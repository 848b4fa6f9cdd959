// How location stands, in words, and the way to put it right.
import { t } from '@vanward/shared';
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

const noPositionWords = () => ({
  problem: t('Your location cannot be found'),
  detail: t(
    'Tasks still work, but no drive is recorded. Check that Location is switched on in this device’s settings.'
  ),
});

const asleepWords = () => ({
  problem: t('Location is paused'),
  detail: t(
    'You have had no task for two hours. Vanward now hears of new work only while it is on screen, and then shares your location again.'
  ),
});

function wordsFor(
  { status, approximate }: LocationPermission,
  onPhone: boolean
): AccessWords {
  if (status === 'not-asked') {
    return {
      summary: t('Not asked yet', { context: 'permission' }),
      problem: t('Location permission is missing'),
      detail: t('Tasks still work, but dispatch cannot see where you are.'),
    };
  }
  if (status === 'denied') {
    return {
      summary: t('Denied', { context: 'permission' }),
      problem: t('Location permission is denied'),
      detail: onPhone
        ? t(
            'Tasks still work. To share your location, allow it in system settings.'
          )
        : t(
            'Tasks still work. To share your location, allow it in your browser’s site settings.'
          ),
    };
  }
  if (status === 'foreground-only') {
    return {
      summary: t('While in use', { context: 'permission' }),
      problem: t('Background location is denied'),
      detail: t('Your location is shared only while Vanward is on screen.'),
    };
  }
  if (approximate) {
    return {
      summary: t('Approximate', { context: 'permission' }),
      problem: t('Precise location is off'),
      detail: t('The distance that you drive cannot be measured.'),
    };
  }
  return onPhone
    ? { summary: t('Always', { context: 'permission' }) }
    : {
        summary: t('Allowed', { context: 'permission' }),
        detail: t(
          'A browser shares where you are only while Vanward is on screen.'
        ),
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
    label: t('Allow location'),
    onPress: () =>
      attempt(() => dispatch(askForLocation({ background: false }))),
  };
  const opening = (open?: (() => Promise<void>) | null) =>
    open
      ? { label: t('Open system settings'), onPress: () => attempt(open) }
      : undefined;
  const words = { ...wordsFor(permission, worksInBackground), asked };
  if (noPosition)
    return {
      ...words,
      ...noPositionWords(),
      remedy: opening(openLocationSwitch ?? openSettings),
    };
  if (asleep && !words.problem)
    return { ...words, ...asleepWords(), remedy: undefined };
  return { ...words, remedy: asked ? opening(openSettings) : ask };
}
