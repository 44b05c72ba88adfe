import { createSlice } from '@reduxjs/toolkit';

export const realtimeSlice = createSlice({ name: 'realtime', initialState: {}, reducers: {} }); // UNIMPLEMENTED
