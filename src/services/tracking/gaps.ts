import type { DutyStatus } from '../../api/generated/endpoints';
import { EMPTY_COVERAGE, type Coverage, type Gap } from '../../domain/drivingDetection/coverage';
import { toTimestamp, type UnixSeconds } from '../../domain/time';
import type { RootState } from '../../store';
import { selectLogbook } from '../../store/logbookSelectors';
import { selectLocalValue, type LocalValueKey } from '../LocalValues';
import type { UserServices } from '../types';

export const GPS_COVERAGE: LocalValueKey<Coverage> = { name: 'gpsCoverage' };

/** The note is part of the legal record, which is in English. */
const GAP_NOTE = 'Entered by the driver after a GPS gap';

export function selectCoverage(state: RootState): Coverage {
  return selectLocalValue(state, GPS_COVERAGE) ?? EMPTY_COVERAGE;
}

/** The oldest gap that the driver has not explained. */
export function selectPendingGap(state: RootState): Gap | undefined {
  return selectCoverage(state).gaps[0];
}

/** Leaves the log as it is: the driver drove throughout the gap. */
export function dismissGap({ store, localValues }: UserServices, gap: Gap): Promise<void> {
  const coverage = selectCoverage(store.getState());
  const gaps = coverage.gaps.filter(({ start }) => start !== gap.start);
  return localValues.set(GPS_COVERAGE, { ...coverage, gaps });
}

/** Ends Driving inside the gap. Later status changes and later movement stay as recorded. */
export async function recordStopInGap(
  services: UserServices,
  gap: Gap,
  stop: { status: DutyStatus; time: UnixSeconds },
): Promise<void> {
  const { store, outbox } = services;
  const { timeline } = selectLogbook(store.getState());
  const vehicleId = timeline.find(({ end }) => end > gap.start)?.event.payload.vehicleId;
  if (gap.resumedAt) {
    await outbox.enqueue('dutyEvent', {
      status: 'D',
      origin: 'auto',
      start: toTimestamp(gap.resumedAt),
      vehicleId,
    });
  }
  // A gap can start with the Driving event itself, and the stop must sort between the two events.
  const stopTime = Math.max(gap.start + 1, Math.min(stop.time, (gap.end ?? Infinity) - 1));
  await outbox.enqueue('dutyEvent', {
    status: stop.status,
    origin: 'driver',
    start: toTimestamp(stopTime),
    vehicleId,
    note: GAP_NOTE,
  });
  await dismissGap(services, gap);
}
