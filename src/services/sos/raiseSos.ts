import { describeLocation } from '../../domain/geo/describeLocation';
import { selectVehicleId } from '../../store/logbookSelectors';
import { getCurrentPosition } from '../tracking/getCurrentPosition';
import type { UserServices } from '../types';

/** Flags an emergency, with a position if one is known within a second. Resolves once it is on disk. */
export async function raiseSos(services: UserServices): Promise<void> {
  const position = await getCurrentPosition(services);
  await services.outbox.enqueue('sosFlag', {
    vehicleId: selectVehicleId(services.store.getState()),
    lat: position?.lat,
    lon: position?.lon,
    locationName: position && describeLocation(position),
  });
}
