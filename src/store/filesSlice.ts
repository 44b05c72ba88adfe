import { createSlice } from '@reduxjs/toolkit';

export const filesSlice = createSlice({ name: 'files', initialState: {}, reducers: {} }); // UNIMPLEMENTED
