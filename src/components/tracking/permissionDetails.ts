import type { PermissionName } from '../../native/types/device';
import type { RootState } from '../../store';
import { selectShouldRunGps } from '../../store/trackingSelectors';
import type { IconName } from '../Icon';

/** The camera is left out: the screen that opens it explains it. */
export type BackgroundPermission = Exclude<PermissionName, 'camera'>;

/** In order of importance. */
export const BACKGROUND_PERMISSIONS: BackgroundPermission[] = [
  'location',
  'notifications',
  'exactAlarms',
  'batteryExemption',
];

export const PERMISSION_ICONS: Record<BackgroundPermission, IconName> = {
  location: 'location-outline',
  notifications: 'notifications-outline',
  exactAlarms: 'alarm-outline',
  batteryExemption: 'battery-half-outline',
};

/** Whether the app lacks a permission that would make a difference now. */
export function selectIsPermissionMissing(state: RootState, name: BackgroundPermission): boolean {
  const { permissions } = state.device;
  if (permissions[name] === undefined || permissions[name] === 'granted') {
    return false;
  }
  if (name === 'exactAlarms') {
    return permissions.notifications === 'granted';
  }
  return name === 'batteryExemption' ? selectShouldRunGps(state) : true;
}
