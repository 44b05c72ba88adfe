import type { Role } from '../api/generated/endpoints';
import { startHoursAlerts } from './hoursAlerts';
import { startLocaleSync } from './localeSync';
import { startSyncTriggers } from './outbox/startSyncTriggers';
import type { BackgroundService } from './types';
import { startVehicleCache } from './vehicleCache';

export const BACKGROUND_SERVICES: Record<Role, BackgroundService[]> = {
  driver: [startSyncTriggers, startLocaleSync, startVehicleCache, startHoursAlerts],
  manager: [startSyncTriggers, startLocaleSync],
};
