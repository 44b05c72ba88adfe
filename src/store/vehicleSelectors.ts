import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '.';
import type { Vehicle } from '../api/generated/endpoints';
import { isBlockingDefect } from '../domain/inspections/reports';
import { selectLocalInspections, selectServerVehicles } from './inspectionSelectors';
import { selectVehicleId } from './logbookSelectors';

/**
 * The fleet's vehicles as this phone knows them, retired ones included. An unsafe defect on this
 * phone puts its vehicle out of service at once, and until the server reports its resolution.
 */
export const selectVehicles = createSelector(
  [selectServerVehicles, selectLocalInspections],
  (vehicles, inspections): Vehicle[] => {
    const blockedIds = new Set(
      inspections
        .filter(({ defects }) => defects.some(isBlockingDefect))
        .map(({ vehicleId }) => vehicleId),
    );
    return vehicles.map(vehicle =>
      blockedIds.has(vehicle.id) ? { ...vehicle, outOfService: true } : vehicle,
    );
  },
);

export function selectCurrentVehicle(state: RootState): Vehicle | undefined {
  const vehicleId = selectVehicleId(state);
  return selectVehicles(state).find(vehicle => vehicle.id === vehicleId);
}
