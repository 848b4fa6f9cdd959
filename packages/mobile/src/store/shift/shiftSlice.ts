// How the driver's day stands on this device: location, changes to the route, and faults to report.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DAY_MS, MAX_APP_ERRORS } from '@vanward/shared';
import type { LocationFix, LocationPermission } from '../../device/types';
import type { RouteChange } from '../driver/routeChanges';
import { sessionEnded } from '../events';
import { snapshot } from '../snapshot';

interface Fault {
  message: string;
  /** By the device's clock. */
  notedAt: number;
}

export interface UnreadChange extends RouteChange {
  /** By the server's clock. */
  heardAt: number;
}

export interface ShiftState {
  /** Null until it has been checked. */
  permission: LocationPermission | null;
  batteryExplained: boolean;
  /** The driver started this shift on this device. One begun elsewhere shares nothing from here. */
  sharingAgreed: boolean;
  lastFix: LocationFix | null;
  /** Location is allowed, but the device cannot tell where it is. */
  noPosition: boolean;
  /** Since when this shift has had no open task, by the server's clock. */
  idleSince: number | null;
  /** Sampling has stopped for want of work. */
  paused: boolean;
  /** What dispatch has changed since the driver last looked, oldest first. */
  unreadChanges: UnreadChange[];
  faults: Fault[];
}

declare module '../types' {
  interface RootState {
    shift: ShiftState;
  }
}

/** By then its stop has left the driver's three days. */
const CHANGE_EXPIRES_MS = 4 * DAY_MS;

export const hasExpired = ({ heardAt }: UnreadChange, nowMs: number) =>
  nowMs - heardAt >= CHANGE_EXPIRES_MS;

const initialState: ShiftState = {
  permission: null,
  batteryExplained: false,
  sharingAgreed: false,
  lastFix: null,
  noPosition: false,
  idleSince: null,
  paused: false,
  unreadChanges: [],
  faults: [],
};

export const shiftSlice = createSlice({
  name: 'shift',
  initialState,
  reducers: {
    permissionChecked(state, { payload }: PayloadAction<LocationPermission>) {
      state.permission = payload;
    },
    batteryExplained(state) {
      state.batteryExplained = true;
    },
    sharingAgreed(state, { payload }: PayloadAction<boolean>) {
      state.sharingAgreed = payload;
    },
    fixTaken(state, { payload }: PayloadAction<LocationFix | null>) {
      state.lastFix = payload;
      state.noPosition = false;
    },
    positionLost(state) {
      state.noPosition = true;
    },
    idlenessChanged(
      state,
      { payload }: PayloadAction<Pick<ShiftState, 'idleSince' | 'paused'>>
    ) {
      Object.assign(state, payload);
    },
    routeChanged(
      state,
      { payload }: PayloadAction<{ changes: RouteChange[]; heardAt: number }>
    ) {
      const { changes, heardAt } = payload;
      const fresh = new Map(
        changes.map(change => [change.key, { ...change, heardAt }])
      );
      const earlier = snapshot(state).unreadChanges.filter(
        change => !fresh.has(change.key) && !hasExpired(change, heardAt)
      );
      state.unreadChanges = [...earlier, ...fresh.values()];
    },
    /** Takes the very changes that were on screen, so that one which has just arrived stays. */
    changesRead(state, { payload }: PayloadAction<UnreadChange[]>) {
      state.unreadChanges = snapshot(state).unreadChanges.filter(
        change => !payload.includes(change)
      );
    },
    faultNoted: {
      prepare: (message: string) => ({
        payload: { message, notedAt: Date.now() },
      }),
      reducer(state, { payload }: PayloadAction<Fault>) {
        const others = snapshot(state).faults.filter(
          ({ message }) => message !== payload.message
        );
        state.faults = [...others, payload].slice(-MAX_APP_ERRORS);
      },
    },
    faultsReported(state, { payload }: PayloadAction<Fault[]>) {
      state.faults = snapshot(state).faults.filter(
        fault => !payload.includes(fault)
      );
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectPermission: state => state.permission,
    selectBatteryExplained: state => state.batteryExplained,
    selectLastFix: state => state.lastFix,
    selectNoPosition: state => state.noPosition,
    selectPaused: state => state.paused,
    selectUnreadChanges: state => state.unreadChanges,
  },
});

export const {
  permissionChecked,
  batteryExplained,
  sharingAgreed,
  fixTaken,
  positionLost,
  idlenessChanged,
  routeChanged,
  changesRead,
  faultNoted,
  faultsReported,
} = shiftSlice.actions;
export const {
  selectPermission,
  selectBatteryExplained,
  selectLastFix,
  selectNoPosition,
  selectPaused,
  selectUnreadChanges,
} = shiftSlice.selectors;
