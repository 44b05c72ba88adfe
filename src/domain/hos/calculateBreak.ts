import { BREAK_LIMIT_SECONDS, BREAK_SECONDS, findViolations } from './limits';
import type { LimitResult, Segment, Violation } from './types';

/** Applies 49 CFR 395.3(a)(3)(ii): 30 minutes without driving after 8 hours of it. */
export function calculateBreak(segments: Segment[]): LimitResult {
  const violations: Violation[] = [];
  let remainingSeconds = BREAK_LIMIT_SECONDS;
  let nonDrivingSeconds = 0;
  for (const segment of segments) {
    const duration = segment.end - segment.start;
    if (segment.status === 'D') {
      violations.push(...findViolations('break30', segment, remainingSeconds));
      remainingSeconds = Math.max(0, remainingSeconds - duration);
      nonDrivingSeconds = 0;
    } else {
      nonDrivingSeconds += duration;
      if (nonDrivingSeconds >= BREAK_SECONDS) {
        remainingSeconds = BREAK_LIMIT_SECONDS;
      }
    }
  }
  return { remainingSeconds, violations };
}
