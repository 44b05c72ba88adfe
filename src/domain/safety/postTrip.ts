import type { DutyEventSyncItem } from '../../api/generated/endpoints';
import type { ItemOfKind } from '../records';

/** Reports whether the driver is in a vehicle and has signed no post-trip report on it since they last drove. */
export function needsPostTrip(
  dutyEvents: DutyEventSyncItem[],
  dvirs: ItemOfKind<'dvir'>[],
  vehicleId: string | undefined,
): boolean {
  const lastDriving = dutyEvents.filter(event => event.payload.status === 'D').at(-1);
  const lastPostTrip = dvirs
    .filter(({ payload }) => payload.type === 'post' && payload.vehicleId === vehicleId)
    .at(-1);
  if (!vehicleId || !lastDriving) {
    return false;
  }
  return (
    !lastPostTrip || Date.parse(lastPostTrip.occurredAt) < Date.parse(lastDriving.payload.start)
  );
}
