// Storage, connectivity, hand-offs to other apps, and facts for diagnostics.
import type { MapPoint } from './map';

export type Unsubscribe = () => void;

/** A write resolves once it is on disk. A failed read or write rejects. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ListableStore extends KeyValueStore {
  /** The whole keys that start with the prefix, sorted. */
  keys(prefix: string): Promise<string[]>;
}

export interface Connectivity {
  /**
   * Whether the device has a network: once soon after subscribing, then on
   * each change. Only a request can tell whether the server answers.
   */
  subscribe(listener: (online: boolean) => void): Unsubscribe;
}

export interface UncaughtErrors {
  /** An error that ends the app waits a moment for the listener to settle. */
  subscribe(listener: (error: unknown) => Promise<unknown>): Unsubscribe;
}

/** None rejects: false means that nothing on the device could do it. */
export interface Links {
  navigate(destination: MapPoint): Promise<boolean>;
  /** Takes what `phoneNumbersIn` gives to dial. */
  call(dialled: string): Promise<boolean>;
  copy(text: string): Promise<boolean>;
}

export interface DeviceInfo {
  model: string;
  os: string;
  appVersion: string;
  /** From 0 to 1, or null where the platform does not say. */
  batteryLevel: number | null;
}
