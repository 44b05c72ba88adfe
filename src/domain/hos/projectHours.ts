import type { DutyStatus } from '../../api/generated/endpoints';
import { getDayRange, getLogDate } from '../logDay';
import type { UnixSeconds } from '../time';
import { calculateCycle } from './calculateCycle';
import { calculateHours, fillGaps } from './calculateHours';
import {
  BREAK_SECONDS,
  getDrivableSeconds,
  isRest,
  RESET_SECONDS,
  RESTART_SECONDS,
  SPLIT_MINIMUM_SECONDS,
  SPLIT_SLEEPER_SECONDS,
  WINDOW_LIMIT_SECONDS,
} from './limits';
import type { ClockName, Clocks, HoursInput, Segment } from './types';

export type Deadlines = Record<ClockName, UnixSeconds>;

function extendInput(input: HoursInput, status: DutyStatus, end: UnixSeconds): HoursInput {
  const segments = [...fillGaps(input.segments, input.now), { status, start: input.now, end }];
  return { ...input, segments, now: end };
}

/** Returns when each clock would reach zero if the driver drove without stopping from now. */
export function getDeadlines(input: HoursInput, remaining: Clocks): Deadlines {
  const { now } = input;
  const deadlines = {
    break: now + remaining.break,
    drive: now + remaining.drive,
    window: now + remaining.window,
    cycle: now + remaining.cycle,
  };
  if (remaining.cycle === 0 || remaining.cycle > WINDOW_LIMIT_SECONDS) {
    return deadlines;
  }
  // The hours that return at midnight can postpone the cycle's deadline.
  const horizon = now + 2 * WINDOW_LIMIT_SECONDS;
  const { violations } = calculateCycle(extendInput(input, 'D', horizon));
  return { ...deadlines, cycle: violations.find(({ start }) => start >= now)?.start ?? horizon };
}

/** Returns the start of the run of matching statuses that reaches `now`. */
function getRunStart(
  segments: Segment[],
  now: UnixSeconds,
  matches: (status: DutyStatus) => boolean,
): UnixSeconds {
  return segments.findLast(segment => !matches(segment.status))?.end ?? segments[0]?.start ?? now;
}

/** Lists the instants at which a rest that starts or continues now can give hours back. */
function listRecoveryTimes(input: HoursInput): UnixSeconds[] {
  const { now, timezone } = input;
  const segments = fillGaps(input.segments, now);
  const restStart = getRunStart(segments, now, isRest);
  const earlierRestSeconds = segments
    .filter(segment => !isRest(segment.status) && segment.start > now - 2 * WINDOW_LIMIT_SECONDS)
    .map(({ start }) => {
      const earlier = segments.filter(segment => segment.end <= start);
      return start - getRunStart(earlier, start, isRest);
    })
    .filter(seconds => seconds >= SPLIT_MINIMUM_SECONDS);
  const midnight = getDayRange(getLogDate(now, timezone), timezone).end;
  return [
    getRunStart(segments, now, status => status !== 'D') + BREAK_SECONDS,
    getRunStart(segments, now, status => status === 'SB') + SPLIT_SLEEPER_SECONDS,
    ...earlierRestSeconds.map(
      seconds => restStart + Math.max(SPLIT_MINIMUM_SECONDS, RESET_SECONDS - seconds),
    ),
    restStart + RESET_SECONDS,
    restStart + RESTART_SECONDS,
    midnight,
    getDayRange(getLogDate(midnight, timezone), timezone).end,
  ];
}

/** Returns when a driver with no time left may drive again, resting from now on. */
export function getRecoveryTime(input: HoursInput, currentStatus: DutyStatus): UnixSeconds {
  const restStatus = isRest(currentStatus) ? currentStatus : 'OFF';
  const recoveryTime = listRecoveryTimes(input)
    .filter(instant => instant > input.now)
    .sort((a, b) => a - b)
    .find(
      instant =>
        getDrivableSeconds(calculateHours(extendInput(input, restStatus, instant)).remaining) > 0,
    );
  return recoveryTime ?? input.now + RESTART_SECONDS;
}
