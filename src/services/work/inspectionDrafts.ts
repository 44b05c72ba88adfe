import { v7 as createUuid } from 'uuid';
import type { DvirReport, DvirType } from '../../api/generated/endpoints';
import type { DvirDraft } from '../../domain/inspections/draft';
import type { RootState } from '../../store';
import { selectCurrentVehicle } from '../../store/vehicleSelectors';
import { queueUploads } from '../files/fileActions';
import { selectLocalValue, type LocalValueKey } from '../LocalValues';
import type { UserServices } from '../types';

export const DVIR_DRAFT: LocalValueKey<DvirDraft> = { name: 'dvirDraft' };

/** Ignores a draft that was submitted just before the app was killed. */
export function selectDvirDraft(state: RootState): DvirDraft | undefined {
  const draft = selectLocalValue(state, DVIR_DRAFT);
  return draft && !state.records.byId[draft.id] ? draft : undefined;
}

/** Returns the stored draft, or else a new one for the selected vehicle. */
export function getOrCreateDvirDraft({ store, clock }: UserServices, type: DvirType): DvirDraft {
  const vehicle = selectCurrentVehicle(store.getState());
  return (
    selectDvirDraft(store.getState()) ?? {
      id: createUuid(),
      startedAt: clock.getNow(),
      step: 'vehicle',
      type,
      vehicleId: vehicle?.retired ? undefined : vehicle?.id,
      acknowledgedDefectIds: [],
      items: {},
      odometerText: '',
    }
  );
}

export async function submitDvir(
  services: UserServices,
  dvirId: string,
  report: DvirReport,
): Promise<void> {
  const photoFileIds = report.items.flatMap(item => item.defect?.photoFileIds ?? []);
  await services.outbox.enqueue('dvir', report, dvirId);
  await queueUploads(services, [report.signatureFileId, ...photoFileIds]);
  await services.localValues.remove(DVIR_DRAFT);
}
