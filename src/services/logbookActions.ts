import type { DutyEvent } from '../api/generated/endpoints';
import { getSigning } from '../domain/logbook/certification';
import { getDayDetails } from '../domain/logbook/dayDetails';
import type { DutyEdit } from '../domain/logbook/editRules';
import type { LogDate } from '../domain/logDay';
import { toTimestamp } from '../domain/time';
import { selectFleet, selectVehicleId } from '../store/logbookSelectors';
import { selectLogRecords } from '../store/logDaySelectors';
import { changeDutyStatus } from './dutyStatus';
import { queueUploads } from './files/fileActions';
import type { UserServices } from './types';

export type EditRequest = DutyEdit &
  Pick<DutyEvent, 'editReason' | 'locationName' | 'note'> & {
    /** The edited status also becomes the current one. */
    reachesPresent: boolean;
  };

export async function recordEdit(services: UserServices, request: EditRequest): Promise<void> {
  const { start, end, reachesPresent, ...fields } = request;
  const isWorking = request.status === 'D' || request.status === 'ON';
  await services.outbox.enqueue('dutyEvent', {
    ...fields,
    origin: 'edit',
    start: toTimestamp(start),
    end: toTimestamp(end),
    vehicleId: isWorking ? selectVehicleId(services.store.getState()) : undefined,
  });
  if (reachesPresent) {
    await changeDutyStatus(services, { ...fields, origin: 'edit', start: toTimestamp(end) });
  }
}

export async function certifyDay(
  services: UserServices,
  date: LogDate,
  signatureFileId: string,
): Promise<void> {
  const { store, outbox } = services;
  const records = selectLogRecords(store.getState());
  // The day gets its own copy of carried-over fields, so that a change to an earlier day cannot alter what was signed.
  if (!records.details.some(item => item.payload.date === date)) {
    await outbox.enqueue('logDayDetails', getDayDetails(records, date));
  }
  const state = store.getState();
  const { recordIds } = getSigning(selectLogRecords(state), date, selectFleet(state).timezone);
  await outbox.enqueue('certification', { date, eventIds: recordIds, signatureFileId });
  await queueUploads(services, [signatureFileId]);
}
