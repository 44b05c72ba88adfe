import { api, type Vehicle } from '../api/generated/endpoints';
import type { RootState } from '.';
import { selectVehicleId } from './logbookSelectors';

const NO_VEHICLES: Vehicle[] = [];
const selectVehiclesQuery = api.endpoints.listVehicles.select();

/** The fleet's vehicles as this phone knows them, retired ones included. */
export function selectVehicles(state: RootState): Vehicle[] {
  return selectVehiclesQuery(state).data ?? NO_VEHICLES;
}

export function selectCurrentVehicle(state: RootState): Vehicle | undefined {
  const vehicleId = selectVehicleId(state);
  return selectVehicles(state).find(vehicle => vehicle.id === vehicleId);
}
