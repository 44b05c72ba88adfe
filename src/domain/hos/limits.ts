import type { CycleRule, DutyStatus, ViolationType } from '../../api/generated/endpoints';
import { HOUR_SECONDS } from '../time';
import type { ClockName, Clocks, Segment, Violation } from './types';

export const DRIVE_LIMIT_SECONDS = 11 * HOUR_SECONDS;
export const WINDOW_LIMIT_SECONDS = 14 * HOUR_SECONDS;
export const BREAK_LIMIT_SECONDS = 8 * HOUR_SECONDS;
export const BREAK_SECONDS = HOUR_SECONDS / 2;
export const RESET_SECONDS = 10 * HOUR_SECONDS;
export const RESTART_SECONDS = 34 * HOUR_SECONDS;
export const SPLIT_MINIMUM_SECONDS = 2 * HOUR_SECONDS;
export const SPLIT_SLEEPER_SECONDS = 7 * HOUR_SECONDS;

export const CYCLE_LIMITS: Record<CycleRule, { limitSeconds: number; dayCount: number }> = {
  US70_8: { limitSeconds: 70 * HOUR_SECONDS, dayCount: 8 },
  US60_7: { limitSeconds: 60 * HOUR_SECONDS, dayCount: 7 },
};

export const CLOCK_NAMES: ClockName[] = ['break', 'drive', 'window', 'cycle'];
export const DUTY_STATUSES: DutyStatus[] = ['OFF', 'SB', 'D', 'ON'];

export function getFullClocks(cycleRule: CycleRule): Clocks {
  return {
    break: BREAK_LIMIT_SECONDS,
    drive: DRIVE_LIMIT_SECONDS,
    window: WINDOW_LIMIT_SECONDS,
    cycle: CYCLE_LIMITS[cycleRule].limitSeconds,
  };
}

export function getDrivableSeconds(clocks: Clocks): number {
  return Math.min(...Object.values(clocks));
}

export function isRest(status: DutyStatus): boolean {
  return status === 'OFF' || status === 'SB';
}

/** Returns the part of a driving segment that lies past `remainingSeconds`, as 0 or 1 violations. */
export function findViolations(
  type: ViolationType,
  segment: Segment,
  remainingSeconds: number,
): Violation[] {
  const start = segment.start + remainingSeconds;
  return segment.status === 'D' && start < segment.end ? [{ type, start, end: segment.end }] : [];
}
