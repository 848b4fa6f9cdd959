// How the app stands with the server: whether it is reached, and how far their clocks differ.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { changesReceived, sessionEnded } from './events';

export interface ConnectionState {
  /** There is no network, or the poll is slow or failing. */
  offline: boolean;
  foreground: boolean;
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
  foreground: true,
  clockOffsetMs: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionLost(state) {
      state.offline = true;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.foreground = payload;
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
    };
    builder
      .addCase(changesReceived, clearOffline)
      .addCase(sessionEnded, clearOffline);
  },
  selectors: {
    selectOffline: state => state.offline,
    selectForeground: state => state.foreground,
    selectClockOffset: state => state.clockOffsetMs,
  },
});

export const { connectionLost, foregroundChanged, clockRead } =
  connectionSlice.actions;
export const { selectOffline, selectForeground, selectClockOffset } =
  connectionSlice.selectors;
