import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionName, PermissionStatus } from '../native/types/device';

type DeviceState = {
  isOnline: boolean;
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
};

const initialState: DeviceState = { isOnline: true, permissions: {} };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    permissionChanged(state, action: PayloadAction<[PermissionName, PermissionStatus]>) {
      const [name, status] = action.payload;
      state.permissions[name] = status;
    },
  },
});

export const { connectivityChanged, permissionChanged } = deviceSlice.actions;
