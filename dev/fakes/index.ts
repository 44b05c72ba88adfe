import type { NativeServices } from '../../src/native/NativeServices';
import { createFakeDevice, type FakeEnvironment } from './device';
import { createFakeNotifications } from './notifications';
import { createFakeLocationServices } from './location';
import { createFakeMediaServices } from './media';
import { createFakeSocketServices } from './socket';
import { createFakePdfServices } from './pdf';
import { createFakeMapServices } from './map';

/** Builds the stand-ins that the preview and the Jest tests hand to the app. */
export function createFakeServices(environment: FakeEnvironment): NativeServices {
  return {
    ...createFakeDevice(environment),
    ...createFakeLocationServices(environment),
    ...createFakeMediaServices(environment),
    ...createFakeSocketServices(environment),
    ...createFakePdfServices(environment),
    ...createFakeMapServices(environment),
    notifications: createFakeNotifications(environment.simulator),
  };
}
