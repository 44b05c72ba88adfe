import type { DutyStatus } from '../../api/generated/endpoints';
import type { Position } from '../geo/position';
import { MINUTE_SECONDS, type UnixSeconds } from '../time';
import type { Motion } from './motion';

const START_DELAY_SECONDS = MINUTE_SECONDS;
const STOP_DELAY_SECONDS = 5 * MINUTE_SECONDS;
export const STOP_ANSWER_TIMEOUT_SECONDS = MINUTE_SECONDS;

export type DutyContext = {
  status: DutyStatus;
  statusStart: UnixSeconds;
  /** Movement is not this driver's Driving: a co-driver is at the wheel, or it is a special category. */
  isSuspended: boolean;
  /** When the driver last answered that they are still driving. */
  confirmedAt?: UnixSeconds;
};

export type StatusDecision =
  | { type: 'none' }
  /** The stop question is open until `deadline`. */
  | { type: 'ask'; deadline: UnixSeconds }
  | { type: 'change'; status: 'D' | 'ON'; start: UnixSeconds; position: Position };

const NO_DECISION: StatusDecision = { type: 'none' };

function decideWhileDriving(
  { run, lastFix }: Motion,
  duty: DutyContext,
  now: UnixSeconds,
): StatusDecision {
  const stopStart = Math.max(run.firstFix.time, duty.statusStart, duty.confirmedAt ?? 0);
  // Only fixes count toward the 5 minutes, because missing GPS means unknown, not stopped.
  if (run.speedClass !== 'stopped' || lastFix.time - stopStart < STOP_DELAY_SECONDS) {
    return NO_DECISION;
  }
  const deadline = stopStart + STOP_DELAY_SECONDS + STOP_ANSWER_TIMEOUT_SECONDS;
  return now < deadline
    ? { type: 'ask', deadline }
    : { type: 'change', status: 'ON', start: deadline, position: lastFix.position };
}

function decideWhileNotDriving({ run, lastFix }: Motion, duty: DutyContext): StatusDecision {
  const start = Math.max(run.firstFix.time, duty.statusStart);
  return run.speedClass === 'moving' && lastFix.time - start >= START_DELAY_SECONDS
    ? { type: 'change', status: 'D', start, position: run.firstFix.position }
    : NO_DECISION;
}

/** Applies the auto-driving rules: Driving after 60 s at 8 km/h, and On Duty after an unanswered stop. */
export function decideStatus(
  motion: Motion | undefined,
  duty: DutyContext,
  now: UnixSeconds,
): StatusDecision {
  if (!motion || duty.isSuspended) {
    return NO_DECISION;
  }
  return duty.status === 'D'
    ? decideWhileDriving(motion, duty, now)
    : decideWhileNotDriving(motion, duty);
}
