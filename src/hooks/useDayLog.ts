import { useMemo } from 'react';
import { buildDayLog, type DayLog } from '../domain/logbook/dayLog';
import type { LogDate } from '../domain/logDay';
import { useAppSelector } from '../store/hooks';
import { selectLogRecords } from '../store/logDaySelectors';
import { selectDistanceKm } from '../store/trackingSelectors';
import { useNow } from './useNow';
import { useAccount } from './useServices';

/** Returns one of the signed-in driver's log days, from the records on this phone. */
export function useDayLog(date: LogDate): DayLog {
  const { timezone } = useAccount().fleet;
  const records = useAppSelector(selectLogRecords);
  const gpsDistanceKm = useAppSelector(state => selectDistanceKm(state, date));
  const now = useNow();
  return useMemo(
    () => buildDayLog({ records, date, timezone, now, gpsDistanceKm }),
    [records, date, timezone, now, gpsDistanceKm],
  );
}
