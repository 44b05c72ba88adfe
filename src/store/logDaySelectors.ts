import { createSelector } from '@reduxjs/toolkit';
import { listUnsignedDates } from '../domain/logbook/certification';
import { getDayDetails } from '../domain/logbook/dayDetails';
import { groupLogRecords } from '../domain/logbook/logRecords';
import type { LogDate } from '../domain/logDay';
import type { RootState } from '.';
import { selectDutyEvents, selectFleet, selectPriorHoursItems } from './logbookSelectors';
import { createItemsSelector } from './recordSelectors';

export const selectLogRecords = createSelector(
  [
    selectDutyEvents,
    selectPriorHoursItems,
    createItemsSelector('dutyNote'),
    createItemsSelector('logDayDetails'),
    createItemsSelector('certification'),
  ],
  (...itemLists) => groupLogRecords(itemLists.flat()),
);

export function selectCoDriver(state: RootState, date: LogDate): string | undefined {
  return getDayDetails(selectLogRecords(state), date).coDriver;
}

/** The 7 days before `today` that need a signature, oldest first. */
export const selectUnsignedDates = createSelector(
  [selectLogRecords, (_state: RootState, today: LogDate) => today, selectFleet],
  (records, today, fleet) => listUnsignedDates(records, today, fleet.timezone),
);
