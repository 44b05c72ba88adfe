import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fleet, User } from '../api/generated/endpoints';

/** An `expired` account keeps recording and alerting, but shows Sign-in. */
export type Account = { user: User; fleet: Fleet; status: 'active' | 'expired' | 'deactivated' };

type SessionState = { loadStatus: 'loading' | 'ready' | 'failed'; account?: Account };

const initialState: SessionState = { loadStatus: 'loading' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountChanged: (_state, action: PayloadAction<Account | undefined>): SessionState => ({
      loadStatus: 'ready',
      account: action.payload,
    }),
    sessionLoadFailed: (): SessionState => ({ loadStatus: 'failed' }),
  },
  selectors: { selectAccount: state => state.account },
});

export const { accountChanged, sessionLoadFailed } = sessionSlice.actions;
export const { selectAccount } = sessionSlice.selectors;
