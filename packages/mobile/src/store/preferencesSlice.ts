// What the user has chosen for this device.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemePreference } from '../theme/themes';

export interface PreferencesState {
  theme: ThemePreference;
}

const initialState: PreferencesState = { theme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChosen(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
  },
  selectors: { selectThemePreference: state => state.theme },
});

export const { themeChosen } = preferencesSlice.actions;
export const { selectThemePreference } = preferencesSlice.selectors;
