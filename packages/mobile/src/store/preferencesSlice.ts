// What the user has chosen for this device.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemePreference } from '../theme/themes';

export interface PreferencesState {
  theme: ThemePreference;
  /** Its height on a desk. */
  timeline: 'hidden' | 'usual' | 'tall';
}

const initialState: PreferencesState = { theme: 'system', timeline: 'usual' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChosen(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
    timelineSized(
      state,
      { payload }: PayloadAction<PreferencesState['timeline']>
    ) {
      state.timeline = payload;
    },
  },
  selectors: {
    selectThemePreference: state => state.theme,
    selectTimelineSize: state => state.timeline,
  },
});

export const { themeChosen, timelineSized } = preferencesSlice.actions;
export const { selectThemePreference, selectTimelineSize } =
  preferencesSlice.selectors;
