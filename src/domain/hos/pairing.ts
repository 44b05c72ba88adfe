import { DRIVE_LIMIT_SECONDS, RESET_SECONDS, WINDOW_LIMIT_SECONDS } from './limits';
import type { Violation } from './types';

/** An unbroken run of Off Duty and Sleeper. */
export type Rest = { seconds: number; hasSleeperPeriod: boolean };

/** The time counted against the 11-hour and 14-hour limits, capped at those limits. */
export type Usage = { drive: number; window: number };

/** A linked list, newest first, whose tail is shared between pairings. */
type ViolationNode = { violations: Violation[]; previous?: ViolationNode };

/** One way to pair the rests seen so far, and its consequences. */
export type Pairing = {
  used: Usage;
  /** Excluded from the window on the assumption that a later rest pairs with it. */
  firstRest?: Rest;
  usedSinceFirstRest: Usage;
  /** Driving past either limit, counted once. */
  violationSeconds: number;
  /** Driving past either limit, counted once for each limit. */
  perLimitSeconds: number;
  violationList?: ViolationNode;
};

export const NO_USAGE: Usage = { drive: 0, window: 0 };

/** Applies 49 CFR 395.1(g)(1)(ii) to two rests of at least 2 hours each. */
export function formsPair(first: Rest, second: Rest): boolean {
  return (
    (first.hasSleeperPeriod || second.hasSleeperPeriod) &&
    first.seconds + second.seconds >= RESET_SECONDS
  );
}

export function addUsage(pairing: Pairing, driveSeconds: number, windowSeconds: number): Pairing {
  const addSeconds = (used: Usage): Usage => ({
    drive: Math.min(DRIVE_LIMIT_SECONDS, used.drive + driveSeconds),
    window: Math.min(WINDOW_LIMIT_SECONDS, used.window + windowSeconds),
  });
  return {
    ...pairing,
    used: addSeconds(pairing.used),
    usedSinceFirstRest: addSeconds(pairing.usedSinceFirstRest),
  };
}

export function listViolations(pairing: Pairing): Violation[] {
  const violations: Violation[] = [];
  for (let node = pairing.violationList; node; node = node.previous) {
    violations.push(...node.violations);
  }
  return violations;
}

function isAtMost(used: Usage, other: Usage): boolean {
  return used.drive <= other.drive && used.window <= other.window;
}

/** Reports whether no future timeline can make `other` the better choice. */
function dominates(pairing: Pairing, other: Pairing): boolean {
  const violationDifference =
    pairing.violationSeconds - other.violationSeconds ||
    pairing.perLimitSeconds - other.perLimitSeconds;
  if (violationDifference > 0 || !isAtMost(pairing.used, other.used)) {
    return false;
  }
  if (!pairing.firstRest || !other.firstRest) {
    return pairing.firstRest === other.firstRest;
  }
  return (
    isAtMost(pairing.usedSinceFirstRest, other.usedSinceFirstRest) &&
    pairing.firstRest.seconds >= other.firstRest.seconds &&
    (pairing.firstRest.hasSleeperPeriod || !other.firstRest.hasSleeperPeriod)
  );
}

/** Keeps the candidate count small, which makes the calculation linear. */
export function removeDominated(candidates: Pairing[]): Pairing[] {
  let kept: Pairing[] = [];
  for (const candidate of candidates) {
    if (!kept.some(other => dominates(other, candidate))) {
      kept = [...kept.filter(other => !dominates(candidate, other)), candidate];
    }
  }
  return kept;
}

/** Orders by least driving in violation, then by most time left. */
export function comparePairings(a: Pairing, b: Pairing): number {
  const getSecondsLeft = ({ used }: Pairing): number =>
    Math.min(DRIVE_LIMIT_SECONDS - used.drive, WINDOW_LIMIT_SECONDS - used.window);
  return (
    a.violationSeconds - b.violationSeconds ||
    getSecondsLeft(b) - getSecondsLeft(a) ||
    a.used.drive - b.used.drive ||
    a.used.window - b.used.window ||
    a.perLimitSeconds - b.perLimitSeconds
  );
}
