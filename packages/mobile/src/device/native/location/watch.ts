// One native watch shared by every listener, since the library reuses the ids of overlapping ones.
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { AppState, type NativeEventSubscription } from 'react-native';
import { toFault, toFix } from '../../common/fixes';
import type { LocationFault, LocationFix, LocationService } from '../../types';
import { checkPermission } from './permission';

const RESTART_MS = 30_000;

// Any distance filter would silence a parked phone.
const OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 3000,
  maximumAge: 0,
};

interface Watcher {
  onFix(fix: LocationFix): void;
  onFault(fault: LocationFault): void;
}

const watchers = new Set<Watcher>();
let watchId: number | null = null;
let restartTimer: ReturnType<typeof setTimeout> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function handlePosition(position: GeolocationResponse) {
  clearTimeout(restartTimer);
  // iOS marks invalid coordinates with a negative accuracy.
  if (position.coords.accuracy < 0) return;
  const fix = toFix(position);
  watchers.forEach(watcher => watcher.onFix(fix));
}

function handleError(error: GeolocationError) {
  // A watch begun while Android's location is switched off never recovers by itself.
  clearTimeout(restartTimer);
  restartTimer = setTimeout(restart, RESTART_MS);
  watchers.forEach(watcher => watcher.onFault(toFault(error)));
}

function stop() {
  clearTimeout(restartTimer);
  if (watchId !== null) Geolocation.clearWatch(watchId);
  watchId = null;
}

function restart() {
  stop();
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });
  watchId = Geolocation.watchPosition(handlePosition, handleError, OPTIONS);
}

/** Both systems would let a running watch go on, against the driver's choice. */
async function stopUnlessAllowedInBackground() {
  const { status } = await checkPermission();
  if (status !== 'granted' && AppState.currentState === 'background') stop();
}

export const watch: LocationService['watch'] = (onFix, onFault) => {
  const watcher = { onFix, onFault };
  watchers.add(watcher);
  if (watchers.size === 1) {
    restart();
    appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') restart();
      if (state === 'background') void stopUnlessAllowedInBackground();
    });
  }
  return () => {
    watchers.delete(watcher);
    if (watchers.size > 0) return;
    appStateSubscription?.remove();
    stop();
  };
};
