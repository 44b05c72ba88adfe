import type { DutyStatus } from '../../api/generated/endpoints';
import { addDays, getDayRange, listDatesEndingAt, type LogDate } from '../logDay';
import type { ItemOfKind } from '../records';
import { listDayEvents, type LogRecords } from './logRecords';

/** A driver must be able to show today and the 7 days before it (49 CFR 395.8(k)). */
export const ROADSIDE_DAY_COUNT = 8;

export type Signing = {
  /** `changed` was signed, and has gained a record since. */
  state: 'noRecord' | 'unsigned' | 'changed' | 'signed';
  /** The records that a certification must list. */
  recordIds: string[];
  /** Set only while the day is `signed`. */
  certification?: ItemOfKind<'certification'>;
};

export function getSigning(records: LogRecords, date: LogDate, timezone: string): Signing {
  const { statusChanges, edits } = listDayEvents(records, getDayRange(date, timezone));
  if (statusChanges.length + edits.length === 0) {
    return { state: 'noRecord', recordIds: [] };
  }
  const amendments = [...records.notes, ...records.details].filter(
    item => item.payload.date === date,
  );
  const recordIds = [...statusChanges, ...edits, ...amendments].map(item => item.id);
  const certifications = records.certifications.filter(item => item.payload.date === date);
  const certification = certifications
    .filter(({ payload }) => recordIds.every(id => payload.eventIds.includes(id)))
    .at(-1);
  if (certification) {
    return { state: 'signed', recordIds, certification };
  }
  return { state: certifications.length > 0 ? 'changed' : 'unsigned', recordIds };
}

export function needsSignature({ state }: Signing): boolean {
  return state === 'unsigned' || state === 'changed';
}

/** Lists the 7 days before `today` that need a signature, oldest first. */
export function listUnsignedDates(
  records: LogRecords,
  today: LogDate,
  timezone: string,
): LogDate[] {
  return listDatesEndingAt(addDays(today, -1), ROADSIDE_DAY_COUNT - 1).filter(date =>
    needsSignature(getSigning(records, date, timezone)),
  );
}

/** Returns why a day cannot be certified now. Today can be, once the driver is Off Duty. */
export function findCertifyObstacle(
  { state }: Signing,
  isToday: boolean,
  status: DutyStatus,
): 'noRecord' | 'signed' | 'stillOnDuty' | undefined {
  if (state === 'noRecord' || state === 'signed') {
    return state;
  }
  return isToday && status !== 'OFF' ? 'stillOnDuty' : undefined;
}
