// The phone's stream of fixes, started again whenever it may have died.
import Geolocation from '@react-native-community/geolocation';
import { AppState } from 'react-native';
import { toFault, toFix } from '../../common/fixes';
import type { LocationService } from '../../types';

const RESTART_MS = 30_000;

// Any distance filter would silence a parked phone.
const OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 3000,
  maximumAge: 0,
};

export const watch: LocationService['watch'] = (onFix, onFault) => {
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let id = start();

  function start(): number {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      locationProvider: 'playServices',
    });
    return Geolocation.watchPosition(
      position => {
        clearTimeout(restartTimer);
        // iOS marks invalid coordinates with a negative accuracy.
        if (position.coords.accuracy >= 0) onFix(toFix(position));
      },
      error => {
        // A watch begun while Android's location is switched off never recovers by itself.
        clearTimeout(restartTimer);
        restartTimer = setTimeout(restart, RESTART_MS);
        onFault(toFault(error));
      },
      OPTIONS
    );
  }

  function stop() {
    clearTimeout(restartTimer);
    Geolocation.clearWatch(id);
  }

  function restart() {
    stop();
    id = start();
  }

  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') restart();
  });
  return () => {
    appState.remove();
    stop();
  };
};
