// How the app stands with the server: whether it is reached, and how far their clocks differ.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { changesReceived, sessionEnded } from './events';

export interface ConnectionState {
  /** There is no network, or the poll is slow or failing. */
  offline: boolean;
  /** Why the server will not give the days that are wanted. */
  refusal: string | null;
  foreground: boolean;
  /** A driver's session has begun to note changes to their route. */
  followsRoute: boolean;
  /** The server's clock less the device's. */
  clockOffsetMs: number;
}

interface ClockReading {
  serverTime: number;
  sentAt: number;
  receivedAt: number;
}

const initialState: ConnectionState = {
  offline: false,
  refusal: null,
  foreground: true,
  followsRoute: false,
  clockOffsetMs: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionLost(state) {
      state.offline = true;
      state.refusal = null;
    },
    pollRefused(state, { payload }: PayloadAction<string>) {
      state.refusal = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.foreground = payload;
    },
    routeFollowed(state) {
      state.followsRoute = true;
    },
    // The server read its clock at some moment during the call, so a slow answer cannot spoil a good offset.
    clockRead(state, { payload }: PayloadAction<ClockReading>) {
      const least = payload.serverTime - payload.receivedAt;
      const most = payload.serverTime - payload.sentAt;
      if (state.clockOffsetMs < least || state.clockOffsetMs > most)
        state.clockOffsetMs = least;
    },
  },
  extraReducers: builder => {
    const clearOffline = (state: ConnectionState) => {
      state.offline = false;
      state.refusal = null;
    };
    builder
      .addCase(changesReceived, clearOffline)
      .addCase(sessionEnded, clearOffline);
  },
  selectors: {
    selectOffline: state => state.offline,
    selectPollRefusal: state => state.refusal,
    selectForeground: state => state.foreground,
    selectClockOffset: state => state.clockOffsetMs,
  },
});

export const {
  connectionLost,
  pollRefused,
  foregroundChanged,
  routeFollowed,
  clockRead,
} = connectionSlice.actions;
export const {
  selectOffline,
  selectPollRefusal,
  selectForeground,
  selectClockOffset,
} = connectionSlice.selectors;
