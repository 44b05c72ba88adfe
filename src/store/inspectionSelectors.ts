import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '.';
import { api, type FleetCondition, type Vehicle } from '../api/generated/endpoints';
import { convertDvirRecord } from '../domain/inspections/reports';
import { createRecordsSelector } from './recordSelectors';

const EMPTY_CONDITION: FleetCondition = { defects: [], odometerReadings: [], ownResolutions: {} };
const NO_VEHICLES: Vehicle[] = [];

const selectConditionQuery = api.endpoints.getFleetCondition.select();
const selectVehiclesQuery = api.endpoints.listVehicles.select();

function selectFleetCondition(state: RootState): FleetCondition {
  return selectConditionQuery(state).data ?? EMPTY_CONDITION;
}

/** The server's last vehicle list, without the effect of this phone's reports. */
export function selectServerVehicles(state: RootState): Vehicle[] {
  return selectVehiclesQuery(state).data ?? NO_VEHICLES;
}

/** The user's reports on this phone, oldest first. */
export const selectLocalInspections = createSelector(
  [
    createRecordsSelector('dvir'),
    selectServerVehicles,
    selectFleetCondition,
    (state: RootState) => state.session.account?.user.displayName ?? '',
  ],
  (records, vehicles, condition, driverName) =>
    records.map(record =>
      convertDvirRecord(record, {
        driverName,
        unitNo: vehicles.find(({ id }) => id === record.item.payload.vehicleId)?.unitNo ?? '',
        resolutions: condition.ownResolutions,
      }),
    ),
);
