import type { MediaServices } from '../../src/native/types/media';
import type { FakeEnvironment } from './device';

export function createFakeMediaServices(_environment: FakeEnvironment): MediaServices {
  return {}; // UNIMPLEMENTED
}
