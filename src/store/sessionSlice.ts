import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fleet, User } from '../api/generated/endpoints';

export type Account = {
  user: User;
  fleet: Fleet;
  /** An `expired` account keeps recording and alerting, but shows Sign-in. */
  status: 'active' | 'expired' | 'deactivated';
  /** The server has reported the account's deletion, and this phone is still to be wiped. */
  isDeleted?: boolean;
};

type SessionState = {
  loadStatus: 'loading' | 'ready' | 'failed';
  account?: Account;
  /** Makes Sign-in confirm a deletion, until the next sign-in. */
  isDeletionConfirmed?: boolean;
};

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
    deletionConfirmed(state) {
      state.isDeletionConfirmed = true;
    },
  },
  selectors: { selectAccount: state => state.account },
});

export const { accountChanged, sessionLoadFailed, deletionConfirmed } = sessionSlice.actions;
export const { selectAccount } = sessionSlice.selectors;
