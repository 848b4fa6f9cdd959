// The phone's one stream of fixes, started again whenever it may have died.
import Geolocation from '@react-native-community/geolocation';
import { AppState } from 'react-native';
import { toFault, toFix } from '../../common/fixes';
import type { LocationFault, LocationFix, LocationService } from '../../types';

const RESTART_MS = 30_000;
/** A watch that has said nothing for this long has finished starting all the same. */
const LONGEST_START_MS = 10_000;

// Any distance filter would silence a parked phone.
const OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 3000,
  maximumAge: 0,
};

interface Subscriber {
  onFix: (fix: LocationFix) => void;
  onFault: (fault: LocationFault) => void;
}

let subscriber: Subscriber | null = null;
let watchId: number | null = null;
/** Android registers its listener only after a check of settings. Cleared before that, it would stay for good. */
let starting = false;
let timer: ReturnType<typeof setTimeout> | undefined;

function stop() {
  if (watchId === null || starting) return;
  clearTimeout(timer);
  Geolocation.clearWatch(watchId);
  watchId = null;
}

function handleStarted() {
  clearTimeout(timer);
  starting = false;
  if (!subscriber) stop();
}

function start() {
  if (watchId !== null) return;
  starting = true;
  timer = setTimeout(handleStarted, LONGEST_START_MS);
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });
  watchId = Geolocation.watchPosition(
    position => {
      handleStarted();
      // iOS marks invalid coordinates with a negative accuracy.
      if (position.coords.accuracy >= 0) subscriber?.onFix(toFix(position));
    },
    error => {
      handleStarted();
      if (!subscriber) return;
      // A watch begun while Android's location is switched off never recovers by itself.
      timer = setTimeout(restart, RESTART_MS);
      subscriber.onFault(toFault(error));
    },
    OPTIONS
  );
}

function restart() {
  stop();
  start();
}

export const watch: LocationService['watch'] = (onFix, onFault) => {
  subscriber = { onFix, onFault };
  start();
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') restart();
  });
  return () => {
    appState.remove();
    subscriber = null;
    stop();
  };
};
