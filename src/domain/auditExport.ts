import type { AuditDataset } from '../api/generated/endpoints';
import type { LogDate } from './logDay';

const DAY_MS = 86_400_000;
const MAXIMUM_DAY_COUNT = 366;
/** A CSV request lists the drivers in its URL. */
const MAXIMUM_DRIVER_COUNT = 50;
/** The phone builds a PDF in memory. */
const MAXIMUM_PDF_LOG_COUNT = 400;

export type AuditContent = 'logs' | AuditDataset;

export type AuditSelection = {
  content: AuditContent;
  driverIds: string[];
  from: LogDate;
  to: LogDate;
};

export type AuditProblem = {
  field: 'driverIds' | 'to';
  code:
    'noDrivers' | 'tooManyDrivers' | 'reversedRange' | 'futureRange' | 'longRange' | 'tooManyLogs';
  limit?: number;
};

/** Returns the first reason why `selection` cannot be exported. */
export function findAuditProblem(
  { content, driverIds, from, to }: AuditSelection,
  fleetDriverCount: number,
  today: LogDate,
): AuditProblem | undefined {
  const dayCount = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  if (driverIds.length === 0) {
    return { field: 'driverIds', code: 'noDrivers' };
  }
  if (dayCount < 1) {
    return { field: 'to', code: 'reversedRange' };
  }
  if (to > today) {
    return { field: 'to', code: 'futureRange' };
  }
  if (dayCount > MAXIMUM_DAY_COUNT) {
    return { field: 'to', code: 'longRange', limit: MAXIMUM_DAY_COUNT };
  }
  if (content === 'logs' && dayCount * driverIds.length > MAXIMUM_PDF_LOG_COUNT) {
    return { field: 'to', code: 'tooManyLogs', limit: MAXIMUM_PDF_LOG_COUNT };
  }
  if (
    content !== 'logs' &&
    driverIds.length > MAXIMUM_DRIVER_COUNT &&
    driverIds.length < fleetDriverCount
  ) {
    return { field: 'driverIds', code: 'tooManyDrivers', limit: MAXIMUM_DRIVER_COUNT };
  }
  return undefined;
}

/** Returns the download path of a valid CSV selection. Past the limit, `driverIds` is every driver and is left out. */
export function buildAuditCsvPath({ content, driverIds, from, to }: AuditSelection): string {
  const driverFilter =
    driverIds.length > MAXIMUM_DRIVER_COUNT ? '' : `&driverIds=${driverIds.join(',')}`;
  return `/fleet/audit-export?dataset=${content}&from=${from}&to=${to}${driverFilter}`;
}
