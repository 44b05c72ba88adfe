import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Position } from '../domain/geo/position';
import type { UnixSeconds } from '../domain/time';
import { userChanged } from './actions';

export type DrivingQuestion =
  /** The vehicle has stood for 5 minutes. Without an answer, On Duty starts at `deadline`. */
  | { type: 'stop'; deadline: UnixSeconds }
  /** GPS reported nothing from `start` to `end` while the status was Driving. */
  | { type: 'gap'; start: UnixSeconds; end: UnixSeconds };

type TrackingState = { position?: Position; isMoving: boolean };

const initialState: TrackingState = { isMoving: false };

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    positionChanged(state, action: PayloadAction<Position | undefined>) {
      state.position = action.payload;
    },
    movementChanged(state, action: PayloadAction<boolean>) {
      state.isMoving = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(userChanged, () => initialState),
});

export const { positionChanged, movementChanged } = trackingSlice.actions;
