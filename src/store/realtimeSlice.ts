import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { userChanged } from './actions';

export type SosSheetName = 'choice' | 'status';

type RealtimeState = {
  sosSheet?: SosSheetName;
  /** The driver whose conversation is on screen, with the app in the foreground. */
  visibleConversationId?: string;
};

const initialState: RealtimeState = {};

export const realtimeSlice = createSlice({
  name: 'realtime',
  initialState,
  reducers: {
    sosSheetChanged(state, action: PayloadAction<SosSheetName | undefined>) {
      state.sosSheet = action.payload;
    },
    conversationShown(state, action: PayloadAction<string>) {
      state.visibleConversationId = action.payload;
    },
    conversationHidden(state, action: PayloadAction<string>) {
      if (state.visibleConversationId === action.payload) {
        state.visibleConversationId = undefined;
      }
    },
  },
  extraReducers: builder => builder.addCase(userChanged, () => initialState),
});

export const { sosSheetChanged, conversationShown, conversationHidden } = realtimeSlice.actions;
