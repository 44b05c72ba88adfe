import { sumDistanceKm } from '../../domain/logbook/distance';
import { getLogDate, type LogDate } from '../../domain/logDay';
import type { UnixSeconds } from '../../domain/time';
import { selectFleet } from '../../store/logbookSelectors';
import { selectDistanceItems } from '../../store/trackingSelectors';
import type { LocalValueKey } from '../LocalValues';
import type { UserServices } from '../types';

type DayTotal = { date: LogDate; distanceKm: number };

const STORED_TOTAL: LocalValueKey<DayTotal> = { name: 'distanceTotal' };
/** The most that a restart can lose. */
const STORE_STEP_KM = 1;
/** The server and the log lag by at most this much during a drive. */
const ENQUEUE_STEP_KM = 25;
/** A smaller remainder is not worth a record. */
const FLUSH_STEP_KM = 0.1;

/** Keeps this phone's running total for the log day: in memory, on disk, and as sync items. */
export class DistanceRecorder {
  private total?: DayTotal;

  constructor(private readonly services: UserServices) {
    this.total = services.localValues.get(STORED_TOTAL);
  }

  async add(distanceKm: number, time: UnixSeconds): Promise<void> {
    const { store, localValues } = this.services;
    const date = getLogDate(time, selectFleet(store.getState()).timezone);
    if (this.total?.date !== date) {
      await this.flush();
    }
    const enqueuedKm = this.getEnqueuedKm(date);
    const previousKm = Math.max(enqueuedKm, this.total?.date === date ? this.total.distanceKm : 0);
    const total = { date, distanceKm: previousKm + distanceKm };
    this.total = total;

    const stored = localValues.get(STORED_TOTAL);
    if (stored?.date !== date || total.distanceKm - stored.distanceKm >= STORE_STEP_KM) {
      await localValues.set(STORED_TOTAL, total);
    }
    if (total.distanceKm - enqueuedKm >= ENQUEUE_STEP_KM) {
      await this.flush();
    }
  }

  /** Enqueues the total, unless the latest item already says about the same. */
  async flush(): Promise<void> {
    if (
      this.total &&
      this.total.distanceKm - this.getEnqueuedKm(this.total.date) >= FLUSH_STEP_KM
    ) {
      const { date, distanceKm } = this.total;
      await this.services.outbox.enqueue('distance', {
        date,
        distanceKm: Number(distanceKm.toFixed(2)),
      });
    }
  }

  private getEnqueuedKm(date: LogDate): number {
    const { store, deviceId } = this.services;
    const ownItems = selectDistanceItems(store.getState()).filter(
      item => item.deviceId === deviceId,
    );
    return sumDistanceKm(ownItems, date);
  }
}
