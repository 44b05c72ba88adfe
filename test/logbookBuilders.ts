import { buildDayLog } from '../src/domain/logbook/dayLog';
import { groupLogRecords } from '../src/domain/logbook/logRecords';
import { getInstantAt } from '../src/domain/logDay';
import { toTimestamp } from '../src/domain/time';
import { buildItem, FLEET, getNow } from './builders';

export const YESTERDAY = '2026-06-09';

export function getFleetInstant(time, date = YESTERDAY) {
  return getInstantAt(date, time, FLEET.timezone);
}

export function buildChangeAt(status, time, { date = YESTERDAY, ...details } = {}) {
  const start = toTimestamp(getFleetInstant(time, date));
  return buildItem(
    'dutyEvent',
    { status, start, origin: 'driver', ...details },
    { occurredAt: start },
  );
}

export function buildOffDutyEdit(startTime, endTime, startDate = YESTERDAY) {
  return buildItem('dutyEvent', {
    status: 'OFF',
    origin: 'edit',
    editReason: 'Meal',
    start: toTimestamp(getFleetInstant(startTime, startDate)),
    end: toTimestamp(getFleetInstant(endTime)),
  });
}

export function buildDayFromItems(items, date = YESTERDAY, gpsDistanceKm = 0) {
  return buildDayLog({
    records: groupLogRecords(items),
    date,
    timezone: FLEET.timezone,
    now: getNow(),
    gpsDistanceKm,
  });
}
