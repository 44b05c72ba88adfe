import type { PermissionName, PermissionStatus } from '../native/types/device';
import { permissionChanged } from '../store/deviceSlice';
import type { AppServices } from './types';

const PERMISSION_NAMES: PermissionName[] = [
  'location',
  'notifications',
  'exactAlarms',
  'batteryExemption',
  'camera',
];

export async function refreshPermissions({ native, store }: AppServices): Promise<void> {
  for (const name of PERMISSION_NAMES) {
    const status = await native.permissions.getStatus(name);
    // Android reports a permanent refusal only in the answer to a request.
    if (status !== 'requestable' || store.getState().device.permissions[name] !== 'blocked') {
      store.dispatch(permissionChanged([name, status]));
    }
  }
}

/** Shows the system prompt or, when the permission is blocked, opens the phone's settings. */
export async function requestPermission(
  { native, store }: AppServices,
  name: PermissionName,
): Promise<PermissionStatus> {
  if (store.getState().device.permissions[name] === 'blocked') {
    await native.permissions.openSettings(name);
    return 'blocked';
  }
  const status = await native.permissions.request(name);
  store.dispatch(permissionChanged([name, status]));
  return status;
}
