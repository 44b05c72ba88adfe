import type { SocketServices } from '../../src/native/types/socket';
import type { FakeEnvironment } from './device';

export function createFakeSocketServices(_environment: FakeEnvironment): SocketServices {
  return {}; // UNIMPLEMENTED
}
