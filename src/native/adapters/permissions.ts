import notifee, { AndroidNotificationSetting } from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../types/device';

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function getPermission(name: 'location' | 'camera'): Permission {
  const { ANDROID, IOS } = PERMISSIONS;
  const permissionsByName =
    Platform.OS === 'ios'
      ? { location: IOS.LOCATION_WHEN_IN_USE, camera: IOS.CAMERA }
      : { location: ANDROID.ACCESS_FINE_LOCATION, camera: ANDROID.CAMERA };
  return permissionsByName[name];
}

async function getExactAlarmStatus(): Promise<PermissionStatus> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'blocked' : 'granted';
}

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  switch (name) {
    case 'exactAlarms':
      return getExactAlarmStatus();
    case 'batteryExemption':
      return (await notifee.isBatteryOptimizationEnabled()) ? 'blocked' : 'granted';
    case 'notifications':
      return STATUSES[(await checkNotifications()).status];
    default:
      return STATUSES[await check(getPermission(name))];
  }
}

export const permissions: Permissions = {
  getStatus,
  async request(name) {
    if (name === 'exactAlarms' || name === 'batteryExemption') {
      // These have no system prompt, only a page in the phone's settings.
      return getStatus(name);
    }
    if (name === 'notifications') {
      return STATUSES[(await requestNotifications(['alert', 'sound'])).status];
    }
    if (name === 'location' && Platform.OS === 'android') {
      // Android 12 ignores a request for the fine location that omits the coarse one.
      const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
      const statuses = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
      return STATUSES[statuses[ACCESS_FINE_LOCATION]];
    }
    return STATUSES[await request(getPermission(name))];
  },
  openSettings(name) {
    switch (name) {
      case 'exactAlarms':
        return notifee.openAlarmPermissionSettings();
      case 'batteryExemption':
        return notifee.openBatteryOptimizationSettings();
      default:
        return openSettings('application');
    }
  },
};
