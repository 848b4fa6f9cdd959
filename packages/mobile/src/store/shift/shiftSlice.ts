// How the driver's day stands on this device: location, news of the route, and faults to report.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_APP_ERRORS } from '@vanward/shared';
import type { LocationFix, LocationPermission } from '../../device/types';
import { sessionEnded } from '../events';
import { snapshot } from '../snapshot';

interface Fault {
  message: string;
  /** By the device's clock. */
  notedAt: number;
}

export interface ShiftState {
  /** Null until it has been checked. */
  permission: LocationPermission | null;
  batteryExplained: boolean;
  lastFix: LocationFix | null;
  /** Since when this shift has had no open task, by the server's clock. */
  idleSince: number | null;
  /** Sampling has stopped for want of work. */
  resting: boolean;
  /** What dispatch has changed since the driver last looked, oldest first. */
  news: string[];
  faults: Fault[];
}

declare module '../types' {
  interface RootState {
    shift: ShiftState;
  }
}

const MAX_NEWS = 50;

const initialState: ShiftState = {
  permission: null,
  batteryExplained: false,
  lastFix: null,
  idleSince: null,
  resting: false,
  news: [],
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
    fixTaken(state, { payload }: PayloadAction<LocationFix | null>) {
      state.lastFix = payload;
    },
    idlenessChanged(
      state,
      { payload }: PayloadAction<Pick<ShiftState, 'idleSince' | 'resting'>>
    ) {
      Object.assign(state, payload);
    },
    routeChanged(state, { payload }: PayloadAction<string[]>) {
      state.news = [
        ...state.news.filter(line => !payload.includes(line)),
        ...new Set(payload),
      ].slice(-MAX_NEWS);
    },
    newsRead(state) {
      state.news = [];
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
    selectResting: state => state.resting,
    selectNews: state => state.news,
  },
});

export const {
  permissionChecked,
  batteryExplained,
  fixTaken,
  idlenessChanged,
  routeChanged,
  newsRead,
  faultNoted,
  faultsReported,
} = shiftSlice.actions;
export const {
  selectPermission,
  selectBatteryExplained,
  selectLastFix,
  selectResting,
  selectNews,
} = shiftSlice.selectors;
