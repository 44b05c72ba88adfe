import type { DutyEvent, DutyEventSyncItem } from '../api/generated/endpoints';
import { selectLogbook, selectVehicleId } from '../store/logbookSelectors';
import type { UserServices } from './types';

export type StatusChange = Pick<DutyEvent, 'status'> & Partial<Omit<DutyEvent, 'end'>>;

/** Records a status change in the selected vehicle. It never starts before the previous change. */
export function changeDutyStatus(
  { store, clock, outbox }: UserServices,
  change: StatusChange,
): Promise<DutyEventSyncItem> {
  const state = store.getState();
  const previousStart = selectLogbook(state).lastStatusChange?.payload.start;
  const startMs = Math.max(
    change.start ? Date.parse(change.start) : clock.getNowMs(),
    previousStart ? Date.parse(previousStart) + 1 : 0,
  );
  return outbox.enqueue('dutyEvent', {
    origin: 'driver',
    vehicleId: selectVehicleId(state),
    ...change,
    start: new Date(startMs).toISOString(),
  });
}
