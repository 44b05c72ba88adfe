import type { DeviceServices } from './types/device';
import type { Notifications } from './types/notifications';

/** Everything that needs a phone. index.js passes adapters; dev/ and the tests pass stand-ins. */
export type NativeServices = DeviceServices & { notifications: Notifications };
