import { shallowEqual } from 'react-redux';
import { checkCoverage, extendCoverage } from '../../domain/drivingDetection/coverage';
import {
  decideStatus,
  type DutyContext,
  type StatusDecision,
} from '../../domain/drivingDetection/decideStatus';
import { applyFix, type Fix, type Motion } from '../../domain/drivingDetection/motion';
import { toTimestamp, type UnixSeconds } from '../../domain/time';
import { selectLogbook } from '../../store/logbookSelectors';
import { selectDutyContext } from '../../store/trackingSelectors';
import { detectionChanged } from '../../store/trackingSlice';
import { createSerialQueue } from '../createSerialQueue';
import { changeDutyStatus } from '../dutyStatus';
import type { UserServices } from '../types';
import { DistanceRecorder } from './DistanceRecorder';
import { GPS_COVERAGE, selectCoverage } from './gaps';
import { MAXIMUM_POSITION_AGE_SECONDS } from './getCurrentPosition';

/** Feeds fixes to the rules of `domain/drivingDetection`, and records what they decide. */
export class DrivingDetector {
  private motion?: Motion;
  private lastMovementAt: UnixSeconds = 0;
  private readonly enqueueWork = createSerialQueue('update the driving detection');
  private isStopped = false;
  private readonly distance: DistanceRecorder;

  constructor(private readonly services: UserServices) {
    this.distance = new DistanceRecorder(services);
  }

  /** Evaluates the rules with a new fix or, without one, for the time that has passed. */
  update(fix?: Fix): void {
    this.runInOrder(() => this.evaluate(fix));
  }

  /** Forgets the motion and records the remaining distance, when GPS stops. */
  reset(): void {
    this.runInOrder(async () => {
      this.motion = undefined;
      this.publish({ type: 'none' }, this.services.clock.getNow());
      await this.distance.flush();
    });
  }

  stop(): void {
    this.isStopped = true;
  }

  /** Each update must see the records of the one before, or a status change would repeat. */
  private runInOrder(work: () => Promise<void>): void {
    this.enqueueWork(async () => !this.isStopped && work());
  }

  private async evaluate(fix: Fix | undefined): Promise<void> {
    const { store, clock } = this.services;
    const now = clock.getNow();
    const duty = selectDutyContext(store.getState(), now);
    this.motion = fix ? applyFix(this.motion, fix) : this.motion;
    const newMotion = this.motion?.lastFix === fix ? this.motion : undefined;
    if (newMotion?.run.speedClass === 'moving') {
      this.lastMovementAt = newMotion.lastFix.time;
    }
    const isSuspended = duty.isSuspended || this.isAwayFromVehicle(duty);
    const decision = decideStatus(this.motion, { ...duty, isSuspended }, now);

    this.publish(decision, now);
    if (decision.type === 'change') {
      const { status, start, position } = decision;
      await changeDutyStatus(this.services, {
        status,
        origin: 'auto',
        start: toTimestamp(start),
        ...position,
      });
    }
    await this.updateCoverage(duty, newMotion, now);
    await this.updateDistance(duty, decision, newMotion);
  }

  /** A second phone left at home sees a standstill, and must not end the Driving that the first records. */
  private isAwayFromVehicle(duty: DutyContext): boolean {
    const { store, deviceId, native } = this.services;
    return (
      duty.status === 'D' &&
      selectLogbook(store.getState()).lastStatusChange?.deviceId !== deviceId &&
      this.lastMovementAt < duty.statusStart &&
      !native.lifecycle.isForeground()
    );
  }

  private publish(decision: StatusDecision, now: UnixSeconds): void {
    const { store } = this.services;
    const isRecent = this.motion && now - this.motion.lastFix.time <= MAXIMUM_POSITION_AGE_SECONDS;
    const motion = isRecent ? this.motion : undefined;
    const current = store.getState().tracking;
    const isSamePosition = shallowEqual(current.position, motion?.lastFix.position);
    const position = isSamePosition ? current.position : motion?.lastFix.position;
    const isMoving = motion?.isUnderWay ?? false;
    const stopDeadline = decision.type === 'ask' ? decision.deadline : undefined;
    if (!isSamePosition || isMoving !== current.isMoving || stopDeadline !== current.stopDeadline) {
      store.dispatch(detectionChanged({ position, isMoving, stopDeadline }));
    }
  }

  private async updateCoverage(
    duty: DutyContext,
    newMotion: Motion | undefined,
    now: UnixSeconds,
  ): Promise<void> {
    if (this.isStopped) {
      return;
    }
    const stored = selectCoverage(this.services.store.getState());
    const checked = checkCoverage(stored, duty, now);
    const coverage = newMotion ? extendCoverage(checked, duty, newMotion) : checked;
    if (coverage !== stored) {
      await this.services.localValues.set(GPS_COVERAGE, coverage);
    }
  }

  private async updateDistance(
    duty: DutyContext,
    decision: StatusDecision,
    newMotion: Motion | undefined,
  ): Promise<void> {
    if (this.isStopped) {
      return;
    }
    if (newMotion && decision.type === 'change' && decision.status === 'D') {
      // Driving is dated back, and so is the distance since its start.
      const { run, lastFix } = newMotion;
      const share = (lastFix.time - decision.start) / (lastFix.time - run.firstFix.time);
      await this.distance.add(run.distanceKm * share, lastFix.time);
    } else if (duty.status !== 'D') {
      await this.distance.flush();
    } else if (newMotion && newMotion.stepKm > 0) {
      await this.distance.add(newMotion.stepKm, newMotion.lastFix.time);
    }
  }
}
