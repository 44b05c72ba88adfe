import type { DutyEventSyncItem } from '../../api/generated/endpoints';
import { getLogDate, getWallTime } from '../logDay';
import { toUnixSeconds, type UnixSeconds } from '../time';

const RECAP_START_TIME = '14:00';
/** An older change was restored from storage or the server, not made just now. */
const MAXIMUM_CHANGE_AGE_SECONDS = 60;

export type RecapContext = {
  now: UnixSeconds;
  deviceId: string;
  /** The phone's time zone, not the fleet's. */
  timezone: string;
  lastRecapDate?: string;
  isOfficerLocked: boolean;
};

/** Reports whether `change` is the day's first Off Duty after 14:00 that the driver set on this phone. */
export function shouldOpenRecap(change: DutyEventSyncItem, context: RecapContext): boolean {
  const { status, origin, specialCategory } = change.payload;
  const { now, timezone } = context;
  const endsShift = status === 'OFF' && origin === 'driver' && !specialCategory;
  const isJustMadeHere =
    change.deviceId === context.deviceId &&
    now - toUnixSeconds(change.occurredAt) <= MAXIMUM_CHANGE_AGE_SECONDS;
  const isDue =
    getWallTime(now, timezone) >= RECAP_START_TIME &&
    context.lastRecapDate !== getLogDate(now, timezone);
  return endsShift && isJustMadeHere && isDue && !context.isOfficerLocked;
}
