// System notices, and the interface behind which a push service can be added.
import type { Unsubscribe } from './system';

export interface Notice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** The task that a press should open. */
  taskId?: string;
}

export interface Notices {
  /** Call it straight from a press. True when notices are allowed. */
  requestPermission(): Promise<boolean>;
  /** Does nothing without permission. */
  show(notice: Notice): Promise<void>;
  onPress(listener: (taskId: string) => void): Unsubscribe;
}

export interface PushSession {
  /** Without `/api`. */
  serverUrl: string;
  token: string;
}

export interface PushRegistration {
  /** The member's `pushDeviceId`, if the service gives one. */
  deviceId: string | null;
  unregister(): void;
}

/** The channel raises its own notices; `onMessage` lets the open app react. */
export interface PushChannel {
  /** Called when a driver is signed in; unregister at sign-out. */
  register(session: PushSession): Promise<PushRegistration>;
  onMessage(listener: (message: Notice) => void): Unsubscribe;
}
