import { addDays, getDayRange, getLogDate } from '../logDay';
import { clipRanges, MINUTE_SECONDS } from '../time';
import { CYCLE_LIMITS, findViolations, isRest, RESTART_SECONDS } from './limits';
import type { HoursInput, LimitResult, Segment, Violation } from './types';

export type CycleResult = LimitResult & {
  /** The on-duty seconds that each day of the cycle counts, with today last. */
  onDutySecondsByDay: number[];
};

/** Prepends Off Duty back to the earliest day that has prior on-duty minutes. */
function extendToPriorDays(input: HoursInput): Segment[] {
  const firstStart = input.segments[0]?.start ?? input.now;
  const priorStarts = Object.keys(input.priorOnDutyMinutesByDate).map(
    date => getDayRange(date, input.timezone).start,
  );
  const start = Math.min(firstStart, ...priorStarts);
  return [{ status: 'OFF', start, end: firstStart }, ...input.segments];
}

/** Applies 49 CFR 395.3(b) and (c), one log day at a time. `input.segments` has no gaps. */
export function calculateCycle(input: HoursInput): CycleResult {
  const { limitSeconds, dayCount } = CYCLE_LIMITS[input.cycleRule];
  const segments = extendToPriorDays(input);
  const violations: Violation[] = [];
  const onDutySecondsByDay = new Array<number>(dayCount).fill(0);
  const getRemainingSeconds = (): number =>
    Math.max(0, limitSeconds - onDutySecondsByDay.reduce((sum, seconds) => sum + seconds));

  let restSeconds = 0;
  let firstIndex = 0;
  const today = getLogDate(input.now, input.timezone);
  const firstDate = getLogDate(segments[0].start, input.timezone);
  for (let date = firstDate; date <= today; date = addDays(date, 1)) {
    const day = getDayRange(date, input.timezone);
    const priorSeconds = (input.priorOnDutyMinutesByDate[date] ?? 0) * MINUTE_SECONDS;
    onDutySecondsByDay.shift();
    onDutySecondsByDay.push(priorSeconds);

    let lastIndex = firstIndex;
    while (lastIndex < segments.length - 1 && segments[lastIndex].end < day.end) {
      lastIndex += 1;
    }
    for (const part of clipRanges(segments.slice(firstIndex, lastIndex + 1), day)) {
      const duration = part.end - part.start;
      if (!isRest(part.status)) {
        violations.push(...findViolations('cycle', part, getRemainingSeconds()));
        onDutySecondsByDay[dayCount - 1] += duration;
      }
      restSeconds = isRest(part.status) && priorSeconds === 0 ? restSeconds + duration : 0;
      if (restSeconds >= RESTART_SECONDS) {
        onDutySecondsByDay.fill(0);
      }
    }
    firstIndex = lastIndex;
  }
  return { remainingSeconds: getRemainingSeconds(), violations, onDutySecondsByDay };
}
