import { MINUTE_SECONDS, type UnixSeconds } from '../time';
import type { DutyContext } from './decideStatus';
import type { Motion } from './motion';

const MINIMUM_GAP_SECONDS = 10 * MINUTE_SECONDS;
/** `lastFixAt` is stored on disk, so it advances in steps of this size. */
const CHECKPOINT_SECONDS = MINUTE_SECONDS;
/** A gap crossed at this average speed had no room for a stop worth asking about. */
const UNINTERRUPTED_SPEED_KMH = 70;

/** A period of Driving without GPS, which the driver has not yet explained. */
export type Gap = {
  start: UnixSeconds;
  /** Undefined while there is still no fix. */
  end?: UnixSeconds;
  /** When the vehicle moved again, if the same period of Driving still lasted. */
  resumedAt?: UnixSeconds;
};

/** How well GPS has covered the current period of Driving. It holds no positions. */
export type Coverage = { lastFixAt?: UnixSeconds; gaps: Gap[] };

export const EMPTY_COVERAGE: Coverage = { gaps: [] };

/** Ends the open gap at `end`, and drops it if that leaves it too short. */
function closeGaps(gaps: Gap[], end: UnixSeconds): Gap[] {
  return gaps
    .filter(gap => gap.end !== undefined || end - gap.start >= MINIMUM_GAP_SECONDS)
    .map(gap => ({ ...gap, end: gap.end ?? end }));
}

function hasOpenGap({ gaps }: Coverage): boolean {
  return gaps.some(gap => gap.end === undefined);
}

/** Opens a gap once Driving has gone without a fix for too long. Returns `coverage` itself if nothing changes. */
export function checkCoverage(coverage: Coverage, duty: DutyContext, now: UnixSeconds): Coverage {
  const { lastFixAt, gaps } = coverage;
  if (duty.status !== 'D') {
    return lastFixAt !== undefined || hasOpenGap(coverage)
      ? { gaps: closeGaps(gaps, duty.statusStart) }
      : coverage;
  }
  if (lastFixAt === undefined) {
    return coverage;
  }
  const start = Math.max(lastFixAt, duty.statusStart);
  return now - start >= MINIMUM_GAP_SECONDS ? { gaps: [...gaps, { start }] } : coverage;
}

/** Records the accepted fix of `motion`. Returns `coverage` itself if nothing changes. */
export function extendCoverage(coverage: Coverage, duty: DutyContext, motion: Motion): Coverage {
  const { lastFixAt, gaps } = coverage;
  const { time } = motion.lastFix;
  if (duty.status !== 'D') {
    return coverage;
  }
  if (hasOpenGap(coverage)) {
    const isUninterrupted = motion.stepSpeedKmh >= UNINTERRUPTED_SPEED_KMH;
    return {
      lastFixAt: time,
      gaps: isUninterrupted ? gaps.filter(gap => gap.end !== undefined) : closeGaps(gaps, time),
    };
  }
  const isResuming = (gap: Gap): boolean =>
    motion.isUnderWay &&
    motion.run.speedClass === 'moving' &&
    !gap.resumedAt &&
    duty.statusStart <= gap.start;
  if (gaps.some(isResuming)) {
    const resumedAt = motion.run.firstFix.time;
    return {
      lastFixAt: time,
      gaps: gaps.map(gap => (isResuming(gap) ? { ...gap, resumedAt } : gap)),
    };
  }
  return lastFixAt === undefined || Math.abs(time - lastFixAt) >= CHECKPOINT_SECONDS
    ? { lastFixAt: time, gaps }
    : coverage;
}
