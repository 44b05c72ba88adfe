import type { CycleRule, DutyStatus, ViolationType } from '../../api/generated/endpoints';
import type { LogDate } from '../logDay';
import type { TimeRange, UnixSeconds } from '../time';

export type Segment = TimeRange & { status: DutyStatus };

/** An unbroken period of driving past one limit. */
export type Violation = TimeRange & { type: ViolationType };

export type ClockName = 'break' | 'drive' | 'window' | 'cycle';

/** The seconds that remain under each limit. No clock is capped by another. */
export type Clocks = Record<ClockName, number>;

export type HoursInput = {
  /** Ordered, without overlaps. */
  segments: Segment[];
  cycleRule: CycleRule;
  timezone: string;
  now: UnixSeconds;
  priorOnDutyMinutesByDate: Record<LogDate, number>;
};

export type HoursResult = { remaining: Clocks; violations: Violation[] };

export type LimitResult = { remainingSeconds: number; violations: Violation[] };
