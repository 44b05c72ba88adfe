import type { MapServices } from '../../src/native/types/map';
import type { FakeEnvironment } from './device';

export function createFakeMapServices(_environment: FakeEnvironment): MapServices {
  return {}; // UNIMPLEMENTED
}
