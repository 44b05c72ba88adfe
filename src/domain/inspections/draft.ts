import type {
  Defect,
  DvirItem,
  DvirItemCode,
  DvirReport,
  DvirType,
} from '../../api/generated/endpoints';
import type { UnixSeconds } from '../time';
import type { OdometerEntry } from './odometer';

/** The checklist in display order. It covers the parts in 49 CFR 396.11(a)(1). */
export const DVIR_ITEM_CODES: DvirItemCode[] = [
  'brakes',
  'tyres',
  'lights',
  'coupling',
  'mirrors',
  'horn',
  'wipers',
  'fluids',
  'parkingBrake',
  'steering',
  'wheels',
  'emergencyEquipment',
];

export type DvirStep = 'vehicle' | 'review' | 'checklist' | 'odometer' | 'signature';

/** An inspection in progress. `id` becomes the ID of its sync item. */
export type DvirDraft = {
  id: string;
  startedAt: UnixSeconds;
  step: DvirStep;
  type: DvirType;
  vehicleId?: string;
  acknowledgedDefectIds: string[];
  /** The acknowledged defects that were shown without a resolution. */
  openDefectIds?: string[];
  /** The note of a defect is blank until the driver types it. */
  items: Partial<Record<DvirItemCode, DvirItem>>;
  odometerText: string;
  signatureFileId?: string;
};

export type ItemResult = 'unchecked' | 'passed' | 'incomplete' | 'defect' | 'unsafe';

export function getItemResult(item: DvirItem | undefined): ItemResult {
  if (!item) {
    return 'unchecked';
  }
  if (!item.defect) {
    return 'passed';
  }
  if (item.defect.note.trim() === '') {
    return 'incomplete';
  }
  return item.defect.unsafe ? 'unsafe' : 'defect';
}

export function countItems(draft: DvirDraft, result: ItemResult): number {
  return DVIR_ITEM_CODES.filter(code => getItemResult(draft.items[code]) === result).length;
}

/** Lists the items that have a result, in display order. */
export function listCheckedItems(draft: DvirDraft): DvirItem[] {
  return DVIR_ITEM_CODES.flatMap(code => draft.items[code] ?? []);
}

export function listDvirSteps(type: DvirType, hasEarlierDefects: boolean): DvirStep[] {
  return type === 'pre' && hasEarlierDefects
    ? ['vehicle', 'review', 'checklist', 'odometer', 'signature']
    : ['vehicle', 'checklist', 'odometer', 'signature'];
}

/** Applies `changes`. A signature certifies the content, so a change of content removes it. */
export function editDraft(draft: DvirDraft, changes: Partial<DvirDraft>): DvirDraft {
  return { ...draft, signatureFileId: undefined, ...changes };
}

/** Records that the driver has read `defects` as they are now (49 CFR 396.13). */
export function acknowledgeDefects(draft: DvirDraft, defects: Defect[]): DvirDraft {
  const defectIds = defects.map(({ id }) => id);
  const omitDefectIds = (ids: string[] = []): string[] => ids.filter(id => !defectIds.includes(id));
  return {
    ...draft,
    acknowledgedDefectIds: [...omitDefectIds(draft.acknowledgedDefectIds), ...defectIds],
    openDefectIds: [
      ...omitDefectIds(draft.openDefectIds),
      ...defects.filter(({ resolution }) => !resolution).map(({ id }) => id),
    ],
  };
}

/** Returns the report of `draft`, or undefined while any part of it is missing. */
export function buildDvirReport(draft: DvirDraft, odometer: OdometerEntry): DvirReport | undefined {
  const { vehicleId, type, signatureFileId } = draft;
  const isChecklistComplete =
    countItems(draft, 'unchecked') + countItems(draft, 'incomplete') === 0;
  if (!vehicleId || !signatureFileId || !isChecklistComplete || 'error' in odometer) {
    return undefined;
  }
  return {
    vehicleId,
    type,
    signatureFileId,
    odometerKm: odometer.odometerKm,
    items: listCheckedItems(draft),
    acknowledgedDefectIds: type === 'pre' ? draft.acknowledgedDefectIds : [],
    openDefectIds: type === 'pre' ? draft.openDefectIds : undefined,
  };
}
