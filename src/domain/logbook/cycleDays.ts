import { calculateCycle } from '../hos/calculateCycle';
import { fillGaps } from '../hos/calculateHours';
import { CYCLE_LIMITS } from '../hos/limits';
import { getDayRange, getLogDate, listDatesEndingAt, type LogDate } from '../logDay';
import { clipRanges, MINUTE_SECONDS, type UnixSeconds } from '../time';
import { buildHoursInput, type Logbook } from './hoursSummary';
import { sumSecondsByStatus } from './timeline';

export type CycleDay = {
  date: LogDate;
  workedSeconds: number;
  /** Less than `workedSeconds` when a 34-hour restart followed. */
  countedSeconds: number;
};

export type CycleSummary = {
  /** Oldest first, ending with today. */
  days: CycleDay[];
  limitSeconds: number;
  usedSeconds: number;
  remainingSeconds: number;
  /** What the cycle clock gains at midnight, if no more work is done today. */
  returningSeconds: number;
};

export function summarizeCycle(logbook: Logbook, now: UnixSeconds): CycleSummary {
  const input = buildHoursInput(logbook, now);
  const { limitSeconds, dayCount } = CYCLE_LIMITS[input.cycleRule];
  const { onDutySecondsByDay, remainingSeconds } = calculateCycle({
    ...input,
    segments: fillGaps(input.segments, now),
  });
  const days = listDatesEndingAt(getLogDate(now, input.timezone), dayCount).map((date, index) => {
    const totals = sumSecondsByStatus(
      clipRanges(input.segments, getDayRange(date, input.timezone)),
    );
    const priorSeconds = (input.priorOnDutyMinutesByDate[date] ?? 0) * MINUTE_SECONDS;
    return {
      date,
      workedSeconds: totals.D + totals.ON + priorSeconds,
      countedSeconds: onDutySecondsByDay[index],
    };
  });
  const usedSeconds = onDutySecondsByDay.reduce((sum, seconds) => sum + seconds);
  const remainingAfterMidnight = Math.max(0, limitSeconds - usedSeconds + onDutySecondsByDay[0]);
  return {
    days,
    limitSeconds,
    usedSeconds,
    remainingSeconds,
    returningSeconds: remainingAfterMidnight - remainingSeconds,
  };
}
