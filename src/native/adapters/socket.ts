import type { SocketServices } from '../types/socket';

export function createSocketServices(): SocketServices {
  return {}; // UNIMPLEMENTED
}
