import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../api/apiError';
import type { LocalRecord } from '../domain/records';
import { userChanged } from './actions';

type RecordsState = {
  /** `restoring`: the phone has never downloaded this user's records, so its clocks would be wrong. */
  loadStatus: 'loading' | 'failed' | 'restoring' | 'ready';
  byId: Record<string, LocalRecord>;
  /** Why the latest sync failed, if it did. */
  syncError?: ApiError;
};

const initialState: RecordsState = { loadStatus: 'loading', byId: {} };

/** Mirrors the signed-in user's stored records. Only the outbox dispatches these actions. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsStored(state, action: PayloadAction<LocalRecord[]>) {
      for (const record of action.payload) {
        state.byId[record.item.id] = record;
      }
    },
    recordRemoved(state, action: PayloadAction<string>) {
      delete state.byId[action.payload];
    },
    loadStatusChanged(state, action: PayloadAction<RecordsState['loadStatus']>) {
      state.loadStatus = action.payload;
    },
    syncSucceeded(state) {
      state.loadStatus = 'ready';
      state.syncError = undefined;
    },
    syncFailed(state, action: PayloadAction<ApiError>) {
      state.syncError = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(userChanged, () => initialState),
});

export const { recordsStored, recordRemoved, loadStatusChanged, syncSucceeded, syncFailed } =
  recordsSlice.actions;
