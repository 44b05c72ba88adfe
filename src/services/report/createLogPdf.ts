import type { DriverLog, User, Vehicle } from '../../api/generated/endpoints';
import { buildDayLog } from '../../domain/logbook/dayLog';
import { sumDistanceKm } from '../../domain/logbook/distance';
import { groupLogRecords, listItemsOfKind } from '../../domain/logbook/logRecords';
import { addDays, type LogDate } from '../../domain/logDay';
import type { DocumentFile } from '../../native/types/pdf';
import { selectFleet } from '../../store/logbookSelectors';
import type { UserServices } from '../types';
import { describeReportDay, type ReportDay } from './describeReportDay';
import { printReport } from './printReport';

type LogPdfRequest = { drivers: User[]; from: LogDate; to: LogDate };

/** Downloads each driver's records, and prints a page for each driver and day, oldest first. */
export async function createLogPdf(
  services: UserServices,
  { drivers, from, to }: LogPdfRequest,
): Promise<DocumentFile> {
  const { http, i18n, clock, store } = services;
  const fleet = selectFleet(store.getState());
  const now = clock.getNow();
  // These requests bypass RTK Query, whose cache is written to the phone's storage.
  const { data: vehicles } = await http.get<Vehicle[]>('/vehicles');
  const days: ReportDay[] = [];
  for (const { id } of drivers) {
    const { data } = await http.get<DriverLog>(`/drivers/${id}/log`, { params: { from, to } });
    const records = groupLogRecords(data.items);
    const distances = listItemsOfKind(data.items, 'distance');
    for (let date = from; date <= to; date = addDays(date, 1)) {
      const log = buildDayLog({
        records,
        date,
        timezone: fleet.timezone,
        now,
        gpsDistanceKm: sumDistanceKm(distances, date),
      });
      days.push(describeReportDay(log, { i18n, driver: data.driver, fleet, vehicles }));
    }
  }
  return printReport(services, days, { from, to });
}
