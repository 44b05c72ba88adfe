import { api } from '../api/generated/endpoints';
import type { BackgroundService } from './types';

/** Keeps the vehicle list loaded, so that a driver can choose one with no signal. */
export const startVehicleCache: BackgroundService = ({ store }) =>
  store.dispatch(api.endpoints.listVehicles.initiate(undefined, { forceRefetch: true }))
    .unsubscribe;
