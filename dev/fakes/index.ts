import type { NativeServices } from '../../src/native/NativeServices';
import { createFakeDevice, type FakeEnvironment } from './device';
import { createFakeNotifications } from './notifications';

/** Builds the stand-ins that the preview and the Jest tests hand to the app. */
export function createFakeServices(environment: FakeEnvironment): NativeServices {
  return {
    ...createFakeDevice(environment),
    notifications: createFakeNotifications(environment.simulator),
  };
}
