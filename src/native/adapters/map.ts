import type { AppConfig } from '../../config';
import type { MapServices } from '../types/map';

export function createMapServices(_config: AppConfig): MapServices {
  return {}; // UNIMPLEMENTED
}
