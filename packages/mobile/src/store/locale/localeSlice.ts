// The locale that the app speaks, and the one that it should.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_LOCALE,
  matchLocale,
  type Account,
  type Locale,
} from '@vanward/shared';
import type { Device } from '../../device/types';
import { selectAccount } from '../session/sessionSlice';
import type { RootState } from '../types';

export interface LocaleState {
  inForce: Locale;
  /** Its catalogues could not be fetched, and are being asked for again. */
  missing: Locale | null;
  /** Set while a client's page is in view. */
  clientPage: { firmLocale: Locale | null } | null;
}

const initialState: LocaleState = {
  inForce: DEFAULT_LOCALE,
  missing: null,
  clientPage: null,
};

export const localeSlice = createSlice({
  name: 'locale',
  initialState,
  reducers: {
    localeSwitched(state, { payload }: PayloadAction<Locale>) {
      state.inForce = payload;
      state.missing = null;
    },
    localeMissed(state, { payload }: PayloadAction<Locale>) {
      state.missing = payload;
    },
    clientPageRead(state, { payload }: PayloadAction<Locale | null>) {
      state.clientPage = { firmLocale: payload };
    },
    clientPageLeft(state) {
      state.clientPage = null;
    },
  },
  selectors: {
    selectLocale: state => state.inForce,
    selectMissingLocale: state => state.missing,
    selectClientPage: state => state.clientPage,
  },
});

export const { localeSwitched, localeMissed, clientPageRead, clientPageLeft } =
  localeSlice.actions;
export const { selectLocale, selectMissingLocale, selectClientPage } =
  localeSlice.selectors;

export const memberLocale = (account: Account | null, device: Device) =>
  account?.locale ??
  matchLocale(device.languages()) ??
  account?.organisation?.locale ??
  DEFAULT_LOCALE;

export const clientLocale = (firmLocale: Locale | null, device: Device) =>
  firmLocale ?? memberLocale(null, device);

export function wantedLocale(state: RootState, device: Device) {
  const clientPage = selectClientPage(state);
  return clientPage
    ? clientLocale(clientPage.firmLocale, device)
    : memberLocale(selectAccount(state), device);
}
