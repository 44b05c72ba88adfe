import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Position } from '../domain/geo/position';
import type { UnixSeconds } from '../domain/time';
import { userChanged } from './actions';

type TrackingState = {
  position?: Position;
  isMoving: boolean;
  /** Set while the stop question is open. Without an answer, On Duty starts at this time. */
  stopDeadline?: UnixSeconds;
  /** When the driver last answered that they are still driving. */
  confirmedAt?: UnixSeconds;
};

export type Detection = Omit<TrackingState, 'confirmedAt'>;

const initialState: TrackingState = { isMoving: false };

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    detectionChanged(state, action: PayloadAction<Detection>) {
      state.position = action.payload.position;
      state.isMoving = action.payload.isMoving;
      state.stopDeadline = action.payload.stopDeadline;
    },
    drivingConfirmed(state, action: PayloadAction<UnixSeconds>) {
      state.confirmedAt = action.payload;
      state.stopDeadline = undefined;
    },
  },
  extraReducers: builder => builder.addCase(userChanged, () => initialState),
});

export const { detectionChanged, drivingConfirmed } = trackingSlice.actions;
