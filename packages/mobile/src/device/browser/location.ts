// Location through the Geolocation and Permissions APIs, while the page is in view.
import { toFault, toFix } from '../common/fixes';
import type { LocationPermission, LocationService } from '../types';

const STATUSES = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'not-asked',
} as const;

const SILENCE_MS = 10_000;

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

/** A parked browser's watch goes silent, but a new one always starts with a fix. */
const watch: LocationService['watch'] = (onFix, onFault) => {
  let silence: ReturnType<typeof setTimeout> | undefined;
  let id = start();

  function start(): number {
    return navigator.geolocation.watchPosition(
      ({ coords }) => {
        restartIfSilent();
        // An unchanged position keeps the time at which it was first found.
        onFix(toFix({ coords, timestamp: Date.now() }));
      },
      error => {
        if (toFault(error) !== 'denied') restartIfSilent();
        onFault(toFault(error));
      },
      { enableHighAccuracy: true, maximumAge: 0 }
    );
  }

  function restartIfSilent() {
    clearTimeout(silence);
    silence = setTimeout(() => {
      navigator.geolocation.clearWatch(id);
      id = start();
    }, SILENCE_MS);
  }

  return () => {
    clearTimeout(silence);
    navigator.geolocation.clearWatch(id);
  };
};

export const location: LocationService = {
  worksInBackground: false,
  runsWithoutWatch: false,
  checkPermission,
  requestForeground: requestPermission,
  requestBackground: requestPermission,
  openSettings: null,

  watch,

  tick(intervalMs, onTick) {
    const id = setInterval(onTick, intervalMs);
    return () => clearInterval(id);
  },

  keepRunning: () => Promise.resolve(),
  stopRunning: () => Promise.resolve(),
};
