import { clipRanges, type UnixSeconds } from '../time';
import { calculateBreak } from './calculateBreak';
import { calculateCycle } from './calculateCycle';
import { calculateShift } from './calculateShift';
import { DRIVE_LIMIT_SECONDS, WINDOW_LIMIT_SECONDS } from './limits';
import { listViolations } from './pairing';
import type { HoursInput, HoursResult, Segment, Violation } from './types';

/** Clips segments at `now`, and fills unrecorded time after the first one with Off Duty. */
export function fillGaps(segments: Segment[], now: UnixSeconds): Segment[] {
  const clipped = clipRanges(segments, { start: -Infinity, end: now });
  return clipped.flatMap((segment, index): Segment[] => {
    const nextStart = clipped[index + 1]?.start ?? now;
    return segment.end < nextStart
      ? [segment, { status: 'OFF', start: segment.end, end: nextStart }]
      : [segment];
  });
}

function mergeViolations(violations: Violation[]): Violation[] {
  const merged: Violation[] = [];
  const lastByType = new Map<Violation['type'], Violation>();
  violations.sort((a, b) => a.start - b.start || (a.type < b.type ? -1 : 1));
  for (const violation of violations) {
    const last = lastByType.get(violation.type);
    if (last?.end === violation.start) {
      last.end = violation.end;
    } else {
      lastByType.set(violation.type, violation);
      merged.push(violation);
    }
  }
  return merged;
}

/**
 * Calculates US property-carrying Hours of Service (49 CFR 395.3 and 395.1(g)).
 * It mirrors server/internal/hos; both run the cases in testdata/.
 */
export function calculateHours(input: HoursInput): HoursResult {
  const segments = fillGaps(input.segments, input.now);
  const shift = calculateShift(segments);
  const restBreak = calculateBreak(segments);
  const cycle = calculateCycle({ ...input, segments });
  return {
    remaining: {
      break: restBreak.remainingSeconds,
      drive: DRIVE_LIMIT_SECONDS - shift.used.drive,
      window: WINDOW_LIMIT_SECONDS - shift.used.window,
      cycle: cycle.remainingSeconds,
    },
    violations: mergeViolations([
      ...listViolations(shift),
      ...restBreak.violations,
      ...cycle.violations,
    ]),
  };
}
