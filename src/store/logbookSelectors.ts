import { createSelector } from '@reduxjs/toolkit';
import type { DutyStatus, Fleet } from '../api/generated/endpoints';
import { buildLogbook, getCurrentStatus } from '../domain/logbook/hoursSummary';
import type { RootState } from '.';
import { createItemsSelector } from './recordSelectors';

export const selectDutyEvents = createItemsSelector('dutyEvent');
export const selectPriorHoursItems = createItemsSelector('priorHours');
const selectVehicleSelections = createItemsSelector('vehicleSelection');

export function selectFleet(state: RootState): Fleet {
  if (!state.session.account) {
    throw new Error('selectFleet needs a signed-in account');
  }
  return state.session.account.fleet;
}

export const selectLogbook = createSelector(
  [selectFleet, selectDutyEvents, selectPriorHoursItems],
  (fleet, events, priorHoursItems) =>
    buildLogbook(fleet, events, priorHoursItems.at(-1)?.payload.days),
);

export function selectDutyStatus(state: RootState): DutyStatus {
  return getCurrentStatus(selectLogbook(state));
}

export function selectVehicleId(state: RootState): string | undefined {
  return selectVehicleSelections(state).at(-1)?.payload.vehicleId;
}
