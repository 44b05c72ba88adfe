import type { LocationServices } from '../types/location';

export function createLocationServices(): LocationServices {
  return {}; // UNIMPLEMENTED
}
