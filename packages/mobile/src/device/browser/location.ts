// Location through the Geolocation and Permissions APIs, while the page is in view.
import { toFault, toFix } from '../common/fixes';
import type { LocationPermission, LocationService } from '../types';

const STATUSES = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'not-asked',
} as const;

// Safari goes on reporting `prompt` after an answer that holds for this visit only.
let lastAnswer: PermissionState = 'prompt';

async function checkPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return {
    status: STATUSES[state === 'prompt' ? lastAnswer : state],
    approximate: false,
  };
}

/** Only asking for a position prompts. Its timeout starts once the user has answered. */
async function requestPermission() {
  const current = await checkPermission();
  if (current.status === 'granted') return current;
  lastAnswer = await new Promise<PermissionState>(resolve => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      error => resolve(toFault(error) === 'denied' ? 'denied' : 'granted'),
      { maximumAge: Infinity, timeout: 1000 }
    );
  });
  return checkPermission();
}

export const location: LocationService = {
  worksInBackground: false,
  checkPermission,
  requestForeground: requestPermission,
  requestBackground: requestPermission,
  openSettings: null,

  watch(onFix, onFault) {
    const id = navigator.geolocation.watchPosition(
      position => onFix(toFix(position)),
      error => onFault(toFault(error)),
      { enableHighAccuracy: true, maximumAge: 0 }
    );
    return () => navigator.geolocation.clearWatch(id);
  },

  tick(intervalMs, onTick) {
    const id = setInterval(onTick, intervalMs);
    return () => clearInterval(id);
  },

  keepRunning: () => Promise.resolve(),
  stopRunning: () => Promise.resolve(),
};
