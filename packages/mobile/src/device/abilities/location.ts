// Location fixes, their permission, and staying alive for them during a shift.
import type { Unsubscribe } from './system';

export interface LocationPermission {
  /** `granted` is all that the platform can give: see `worksInBackground`. */
  status: 'granted' | 'foreground-only' | 'denied' | 'not-asked';
  approximate: boolean;
}

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  speedMps: number | null;
  /** Milliseconds since 1970 by the device's clock. */
  takenAt: number;
}

export type LocationFault = 'denied' | 'unavailable';

export interface ShiftNotice {
  title: string;
  body: string;
}

export interface LocationService {
  /** False in a browser, which gives fixes only while the page is in view. */
  worksInBackground: boolean;
  /** Whether the app still hears of new work in the background once its watch has stopped. Only Android's does. */
  runsWithoutWatch: boolean;
  /** Never prompts. Ask again whenever the app returns to the front. */
  checkPermission(): Promise<LocationPermission>;
  requestForeground(): Promise<LocationPermission>;
  /** Only once the foreground permission is granted. */
  requestBackground(): Promise<LocationPermission>;
  /** Null in a browser, where a page cannot open them. */
  openSettings: (() => Promise<void>) | null;
  /** Opens the system's own Location switch, where an app may. */
  openLocationSwitch?: () => Promise<void>;
  /** Every fix, a few seconds apart, going on after `unavailable`. Run one watch at a time. */
  watch(
    onFix: (fix: LocationFix) => void,
    onFault: (fault: LocationFault) => void
  ): Unsubscribe;
  /** A background timer. iOS may pause it, so let fixes drive the same logic. */
  tick(intervalMs: number, onTick: () => void): Unsubscribe;
  /**
   * Keeps the app running in the background under an on-shift notification.
   * Call it again to change the text. Does nothing unless permission is `granted`.
   */
  keepRunning(notice: ShiftNotice): Promise<void>;
  stopRunning(): Promise<void>;
}
