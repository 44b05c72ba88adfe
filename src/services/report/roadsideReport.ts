import type { User } from '../../api/generated/endpoints';
import { ROADSIDE_DAY_COUNT } from '../../domain/logbook/certification';
import { buildDayLog } from '../../domain/logbook/dayLog';
import { getLogDate, listDatesEndingAt, type LogDate } from '../../domain/logDay';
import type { UnixSeconds } from '../../domain/time';
import { selectFleet } from '../../store/logbookSelectors';
import { selectLogRecords } from '../../store/logDaySelectors';
import { selectDistanceKm } from '../../store/trackingSelectors';
import { selectVehicles } from '../../store/vehicleSelectors';
import type { UserServices } from '../types';
import { describeReportDay } from './describeReportDay';
import { printReport } from './printReport';

/** Lists today and the 7 days before it, newest first. */
export function listRoadsideDates(now: UnixSeconds, timezone: string): LogDate[] {
  return listDatesEndingAt(getLogDate(now, timezone), ROADSIDE_DAY_COUNT).reverse();
}

/** Prints the roadside days from the records on this phone, and opens the share sheet. */
export async function shareRoadsideReport(services: UserServices, driver: User): Promise<void> {
  const { store, clock, i18n, native } = services;
  const state = store.getState();
  const fleet = selectFleet(state);
  const now = clock.getNow();
  const dates = listRoadsideDates(now, fleet.timezone);
  const days = dates
    .map(date =>
      buildDayLog({
        records: selectLogRecords(state),
        date,
        timezone: fleet.timezone,
        now,
        gpsDistanceKm: selectDistanceKm(state, date),
      }),
    )
    .map(log => describeReportDay(log, { i18n, driver, fleet, vehicles: selectVehicles(state) }));
  const file = await printReport(services, days, { from: dates[dates.length - 1], to: dates[0] });
  await native.sharing.shareFile(file);
}
