import type { MapServices } from '../../src/native/types/map';
import type { FakeEnvironment } from './device';
import { createStopsMap } from './map/StopsMap';

export function createFakeMapServices({ simulator }: FakeEnvironment): MapServices {
  return { StopsMap: createStopsMap(simulator) };
}
