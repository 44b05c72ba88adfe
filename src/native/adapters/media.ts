import type { MediaServices } from '../types/media';

export function createMediaServices(): MediaServices {
  return {}; // UNIMPLEMENTED
}
