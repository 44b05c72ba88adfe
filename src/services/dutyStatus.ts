import type { DutyEvent, DutyEventSyncItem } from '../api/generated/endpoints';
import { describeLocation } from '../domain/geo/describeLocation';
import type { Position } from '../domain/geo/position';
import { selectLogbook, selectVehicleId } from '../store/logbookSelectors';
import { getCurrentPosition, MAXIMUM_POSITION_AGE_SECONDS } from './tracking/getCurrentPosition';
import type { UserServices } from './types';

export type StatusChange = Pick<DutyEvent, 'status'> & Partial<Omit<DutyEvent, 'end'>>;

/** Enough to read the phone's cached position, and too short to notice after a tap. */
const POSITION_TIMEOUT_MS = 200;

async function findPosition(
  services: UserServices,
  { lat, lon }: StatusChange,
  startMs: number,
): Promise<Position | undefined> {
  if (lat !== undefined && lon !== undefined) {
    return { lat, lon };
  }
  const isBackdated = services.clock.getNowMs() - startMs > MAXIMUM_POSITION_AGE_SECONDS * 1000;
  return isBackdated ? undefined : getCurrentPosition(services, POSITION_TIMEOUT_MS);
}

/**
 * Records a status change in the selected vehicle, with its position and town where known.
 * It never starts before the previous change.
 */
export async function changeDutyStatus(
  services: UserServices,
  change: StatusChange,
): Promise<DutyEventSyncItem> {
  const { store, clock, outbox } = services;
  const requestedStartMs = change.start ? Date.parse(change.start) : clock.getNowMs();
  const position = await findPosition(services, change, requestedStartMs);
  const state = store.getState();
  const previousStart = selectLogbook(state).lastStatusChange?.payload.start;
  const startMs = Math.max(requestedStartMs, previousStart ? Date.parse(previousStart) + 1 : 0);
  return outbox.enqueue('dutyEvent', {
    origin: 'driver',
    vehicleId: selectVehicleId(state),
    ...change,
    ...position,
    locationName: change.locationName ?? (position && describeLocation(position)),
    start: new Date(startMs).toISOString(),
  });
}
