import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { userChanged } from './actions';

const initialState: Record<string, unknown> = {};

/** Mirrors the signed-in user's stored values. Only `LocalValues` dispatches these actions. */
export const localValuesSlice = createSlice({
  name: 'localValues',
  initialState,
  reducers: {
    localValuesStored(state, action: PayloadAction<Record<string, unknown>>) {
      Object.assign(state, action.payload);
    },
    localValueRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: builder => builder.addCase(userChanged, () => initialState),
});

export const { localValuesStored, localValueRemoved } = localValuesSlice.actions;
