import type { UnixSeconds } from '../domain/time';
import type { AppStore } from '../store';
import { preferencesChanged } from '../store/preferencesSlice';

const OFFSET_TOLERANCE_MS = 2000;

/** The phone's clock, corrected by the last known offset from the server's. */
export class Clock {
  constructor(private readonly store: AppStore) {}

  getNowMs(): number {
    return Date.now() + this.getOffsetMs();
  }

  getNow(): UnixSeconds {
    return Math.floor(this.getNowMs() / 1000);
  }

  /** Converts an instant for the operating system, which schedules by the uncorrected clock. */
  toDeviceTimeMs(instant: UnixSeconds): number {
    return instant * 1000 - this.getOffsetMs();
  }

  /** Adopts `serverTime`, unless the current offset already places it within the request's span. */
  synchronize(serverTime: string, requestStartMs: number): void {
    const smallestOffsetMs = Date.parse(serverTime) - Date.now();
    const largestOffsetMs = Date.parse(serverTime) - requestStartMs;
    const offsetMs = this.getOffsetMs();
    if (
      offsetMs < smallestOffsetMs - OFFSET_TOLERANCE_MS ||
      offsetMs > largestOffsetMs + OFFSET_TOLERANCE_MS
    ) {
      this.store.dispatch(preferencesChanged({ serverOffsetMs: smallestOffsetMs }));
    }
  }

  private getOffsetMs(): number {
    return this.store.getState().preferences.serverOffsetMs;
  }
}
