import type { LogDayDetails } from '../../api/generated/endpoints';
import type { LogDate } from '../logDay';
import type { LogRecords } from './logRecords';

/** Returns the fields of `date`. A day with none takes those of the latest earlier day, except its distance. */
export function getDayDetails(records: Pick<LogRecords, 'details'>, date: LogDate): LogDayDetails {
  let latest: LogDayDetails | undefined;
  for (const { payload } of records.details) {
    if (payload.date <= date && (!latest || payload.date >= latest.date)) {
      latest = payload;
    }
  }
  return latest?.date === date ? latest : { ...latest, date, distanceKm: undefined };
}
