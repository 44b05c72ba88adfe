import type { Role } from '../api/generated/endpoints';
import { startDeletionCleanup } from './deleteAccount';
import { startHoursAlerts } from './hoursAlerts';
import { startLocaleSync } from './localeSync';
import { startSyncTriggers } from './outbox/startSyncTriggers';
import { startRewardsCache } from './rewardsCache';
import type { BackgroundService } from './types';
import { startVehicleCache } from './vehicleCache';
import { startTracking } from './tracking/startTracking';
import { startUploads } from './files/startUploads';
import { startLibraryCache } from './files/startLibraryCache';
import { startRealtime } from './realtime/startRealtime';
import { startWorkCache } from './work/startWorkCache';
import { startRouteProgress } from './routes/startRouteProgress';

export const BACKGROUND_SERVICES: Record<Role, BackgroundService[]> = {
  driver: [
    startSyncTriggers,
    startLocaleSync,
    startVehicleCache,
    startHoursAlerts,
    startTracking,
    startUploads,
    startLibraryCache,
    startRealtime,
    startWorkCache,
    startRewardsCache,
    startRouteProgress,
    startDeletionCleanup,
  ],
  manager: [startSyncTriggers, startLocaleSync, startUploads, startRealtime, startDeletionCleanup],
};
