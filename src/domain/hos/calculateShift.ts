import {
  DRIVE_LIMIT_SECONDS,
  findViolations,
  isRest,
  RESET_SECONDS,
  SPLIT_MINIMUM_SECONDS,
  SPLIT_SLEEPER_SECONDS,
  WINDOW_LIMIT_SECONDS,
} from './limits';
import {
  addUsage,
  comparePairings,
  formsPair,
  NO_USAGE,
  removeDominated,
  type Pairing,
  type Rest,
} from './pairing';
import type { Segment } from './types';

function applyWork(pairing: Pairing, segment: Segment): Pairing {
  const duration = segment.end - segment.start;
  const advanced = addUsage(pairing, segment.status === 'D' ? duration : 0, duration);
  const violations = [
    ...findViolations('drive11', segment, DRIVE_LIMIT_SECONDS - pairing.used.drive),
    ...findViolations('window14', segment, WINDOW_LIMIT_SECONDS - pairing.used.window),
  ];
  if (violations.length === 0) {
    return advanced;
  }
  const excessSeconds = violations.map(violation => violation.end - violation.start);
  return {
    ...advanced,
    violationSeconds: pairing.violationSeconds + Math.max(...excessSeconds),
    perLimitSeconds: excessSeconds.reduce((sum, seconds) => sum + seconds, pairing.perLimitSeconds),
    violationList: { violations, previous: pairing.violationList },
  };
}

/** Lists each role that a rest of at least 2 hours can have in `pairing`. */
function listBranches(pairing: Pairing, rest: Rest): Pairing[] {
  const isReset = rest.seconds >= RESET_SECONDS;
  const branches = isReset ? [] : [addUsage(pairing, 0, rest.seconds)];
  const endsPair = pairing.firstRest !== undefined && formsPair(pairing.firstRest, rest);
  if (pairing.firstRest && !endsPair) {
    return branches;
  }
  const usedWithoutReset = endsPair ? pairing.usedSinceFirstRest : pairing.used;
  const used = isReset ? NO_USAGE : usedWithoutReset;
  if (isReset || endsPair) {
    branches.push({ ...pairing, used, firstRest: undefined });
  }
  if (!isReset || rest.hasSleeperPeriod) {
    branches.push({ ...pairing, used, firstRest: rest, usedSinceFirstRest: NO_USAGE });
  }
  return branches;
}

function applyRest(candidates: Pairing[], rest: Rest): Pairing[] {
  if (rest.seconds < SPLIT_MINIMUM_SECONDS) {
    return candidates.map(candidate => addUsage(candidate, 0, rest.seconds));
  }
  return removeDominated(candidates.flatMap(candidate => listBranches(candidate, rest)));
}

/** Applies the 11-hour and 14-hour limits, and returns the best complete pairing of rests. */
export function calculateShift(segments: Segment[]): Pairing {
  let candidates: Pairing[] = [
    { used: NO_USAGE, usedSinceFirstRest: NO_USAGE, violationSeconds: 0, perLimitSeconds: 0 },
  ];
  // Time before the first segment counts as a full rest.
  let rest: Rest = { seconds: RESET_SECONDS, hasSleeperPeriod: false };
  let sleeperSeconds = 0;
  for (const segment of segments) {
    const duration = segment.end - segment.start;
    sleeperSeconds = segment.status === 'SB' ? sleeperSeconds + duration : 0;
    if (isRest(segment.status)) {
      rest.seconds += duration;
      rest.hasSleeperPeriod ||= sleeperSeconds >= SPLIT_SLEEPER_SECONDS;
    } else {
      candidates = applyRest(candidates, rest).map(candidate => applyWork(candidate, segment));
      rest = { seconds: 0, hasSleeperPeriod: false };
    }
  }
  const complete = applyRest(candidates, rest).filter(candidate => !candidate.firstRest);
  return complete.sort(comparePairings)[0];
}
