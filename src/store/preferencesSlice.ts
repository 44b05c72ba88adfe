import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Locale } from '../api/generated/endpoints';
import type { DistanceUnit } from '../domain/distance';

export type Appearance = 'system' | 'light' | 'dark';

export type Preferences = {
  /** Unset until the user chooses; the phone's language applies meanwhile. */
  locale?: Locale;
  distanceUnit: DistanceUnit;
  appearance: Appearance;
  /** The server's time minus the phone's, as last measured. */
  serverOffsetMs: number;
};

const initialState: Preferences = { distanceUnit: 'mi', appearance: 'system', serverOffsetMs: 0 };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
