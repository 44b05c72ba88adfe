import type { LocationServices } from '../../src/native/types/location';
import type { FakeEnvironment } from './device';

export function createFakeLocationServices(_environment: FakeEnvironment): LocationServices {
  return {}; // UNIMPLEMENTED
}
