import { getDistanceKm, type Position } from '../geo/position';
import { HOUR_SECONDS, type UnixSeconds } from '../time';

export type Fix = {
  position: Position;
  time: UnixSeconds;
  accuracyMeters: number;
  /** Undefined when the receiver does not report it. */
  speedKmh?: number;
};

/** `slow` is a crawl in traffic: it neither starts Driving nor counts as a stop. */
export type SpeedClass = 'stopped' | 'slow' | 'moving';

/** Consecutive fixes of one speed class, with no loss of signal between them. */
export type Run = { speedClass: SpeedClass; firstFix: Fix; distanceKm: number };

export type Motion = {
  lastFix: Fix;
  run: Run;
  /** The distance from the previous fix, or 0 when the vehicle stood or the step is not credible. */
  stepKm: number;
  /** The average speed over `stepKm`. */
  stepSpeedKmh: number;
  /** Follows the speed with a delay, so that one stray fix does not change it. */
  isUnderWay: boolean;
  /** A fix too far from `lastFix`. It is believed if the next fix agrees with it. */
  outlier?: Fix;
};

const MOVING_SPEED_KMH = 8;
const STOPPED_SPEED_KMH = 3;
const MAXIMUM_SPEED_KMH = 200;
const MAXIMUM_ERROR_METERS = 50;
const SIGNAL_LOSS_SECONDS = 30;
const UNDER_WAY_DELAY_SECONDS = 10;

/** Returns the average speed between two fixes. A step within their error is no movement. */
function getAverageSpeedKmh(from: Fix, to: Fix): number {
  const distanceKm = getDistanceKm(from.position, to.position);
  const errorKm = Math.max(from.accuracyMeters, to.accuracyMeters) / 1000;
  return distanceKm <= errorKm ? 0 : distanceKm / ((to.time - from.time) / HOUR_SECONDS);
}

function isReachable(from: Fix, to: Fix): boolean {
  return to.time > from.time && getAverageSpeedKmh(from, to) <= MAXIMUM_SPEED_KMH;
}

function classifySpeed(speedKmh: number): SpeedClass {
  if (speedKmh >= MOVING_SPEED_KMH) {
    return 'moving';
  }
  return speedKmh < STOPPED_SPEED_KMH ? 'stopped' : 'slow';
}

function startMotion(fix: Fix, isUnderWay: boolean): Motion {
  const run = { speedClass: classifySpeed(fix.speedKmh ?? 0), firstFix: fix, distanceKm: 0 };
  return { lastFix: fix, run, stepKm: 0, stepSpeedKmh: 0, isUnderWay };
}

function advanceMotion(motion: Motion, fix: Fix): Motion {
  const stepSpeedKmh = getAverageSpeedKmh(motion.lastFix, fix);
  const speedClass = classifySpeed(fix.speedKmh ?? stepSpeedKmh);
  const isContinuous = fix.time - motion.lastFix.time <= SIGNAL_LOSS_SECONDS;
  // A parked receiver drifts, which must not add up to a distance.
  const hasTraveled = isContinuous ? speedClass !== 'stopped' : stepSpeedKmh >= STOPPED_SPEED_KMH;
  const stepKm = hasTraveled ? getDistanceKm(motion.lastFix.position, fix.position) : 0;
  const run =
    isContinuous && speedClass === motion.run.speedClass
      ? { ...motion.run, distanceKm: motion.run.distanceKm + stepKm }
      : { speedClass, firstFix: fix, distanceKm: 0 };
  const isSettled =
    speedClass !== 'slow' && fix.time - run.firstFix.time >= UNDER_WAY_DELAY_SECONDS;
  const isUnderWay = isSettled ? speedClass === 'moving' : motion.isUnderWay;
  return { lastFix: fix, run, stepKm, stepSpeedKmh, isUnderWay };
}

/** Returns the motion after `fix`. Its `lastFix` is `fix` unless that is inaccurate or impossible. */
export function applyFix(motion: Motion | undefined, fix: Fix): Motion | undefined {
  if (fix.accuracyMeters > MAXIMUM_ERROR_METERS || (fix.speedKmh ?? 0) > MAXIMUM_SPEED_KMH) {
    return motion;
  }
  if (!motion) {
    return startMotion(fix, false);
  }
  if (isReachable(motion.lastFix, fix)) {
    return advanceMotion(motion, fix);
  }
  // Two fixes that agree show that `lastFix` was the wrong one, or that the clock was set back.
  return motion.outlier && isReachable(motion.outlier, fix)
    ? startMotion(fix, motion.isUnderWay)
    : { ...motion, outlier: fix };
}
