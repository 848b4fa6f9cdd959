// What the user has chosen for this device.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TaskType } from '@vanward/shared';
import type { ThemePreference } from '../theme/themes';

export interface PreferencesState {
  theme: ThemePreference;
  /** Its height on a desk. */
  timeline: 'hidden' | 'usual' | 'tall';
  /** The firm's usual one, kept for days that are still too empty to show it. */
  taskType?: TaskType;
  hasBookedSlot?: boolean;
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
    usualTypeSeen(state, { payload }: PayloadAction<TaskType>) {
      state.taskType = payload;
    },
    slotBooked(state) {
      state.hasBookedSlot = true;
    },
  },
  selectors: {
    selectUsualType: state => state.taskType,
    selectThemePreference: state => state.theme,
    selectTimelineSize: state => state.timeline,
  },
});

export const { slotBooked, themeChosen, timelineSized, usualTypeSeen } =
  preferencesSlice.actions;
export const { selectThemePreference, selectTimelineSize, selectUsualType } =
  preferencesSlice.selectors;
