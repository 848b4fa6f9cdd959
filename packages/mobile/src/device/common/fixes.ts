// Reads the W3C geolocation results that browsers and the phone library both give.
import type { LocationFault, LocationFix } from '../types';

const PERMISSION_DENIED = 1;

interface Position {
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number;
    speed: number | null;
  };
  timestamp: number;
}

export const toFix = ({ coords, timestamp }: Position): LocationFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  // iOS reports an unknown speed as -1.
  speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
  takenAt: Math.round(timestamp),
});

export const toFault = ({ code }: { code: number }): LocationFault =>
  code === PERMISSION_DENIED ? 'denied' : 'unavailable';
