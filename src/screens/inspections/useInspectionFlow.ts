import {
  useGetFleetConditionQuery,
  type Defect,
  type DvirType,
  type OdometerReading,
  type Vehicle,
} from '../../api/generated/endpoints';
import {
  editDraft,
  listDvirSteps,
  type DvirDraft,
  type DvirStep,
} from '../../domain/inspections/draft';
import { parseOdometer, type OdometerEntry } from '../../domain/inspections/odometer';
import { findLastReading, listEarlierDefects } from '../../domain/inspections/reports';
import { useLocale } from '../../hooks/useLocale';
import { useUserServices } from '../../hooks/useServices';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { DVIR_DRAFT, getOrCreateDvirDraft } from '../../services/work/inspectionDrafts';
import { useAppSelector } from '../../store/hooks';
import { selectLocalInspections } from '../../store/inspectionSelectors';
import { selectVehicles } from '../../store/vehicleSelectors';

export type InspectionFlow = {
  draft: DvirDraft;
  steps: DvirStep[];
  vehicle?: Vehicle;
  earlierDefects: Defect[];
  lastReading?: OdometerReading;
  odometer: OdometerEntry;
  /** Changes the draft and stores it. */
  updateDraft(changes: Partial<DvirDraft>): void;
  /** Stores `changes` and opens the next step. */
  goForward(changes?: Partial<DvirDraft>): void;
  goBack(): void;
};

export function useInspectionFlow(initialType: DvirType): InspectionFlow {
  const services = useUserServices();
  const locale = useLocale();
  const distanceUnit = useAppSelector(state => state.preferences.distanceUnit);
  const [draft, saveDraft] = useStoredDraft(DVIR_DRAFT, () =>
    getOrCreateDvirDraft(services, initialType),
  );
  const { vehicleId = '' } = draft;
  const vehicle = useAppSelector(selectVehicles).find(({ id }) => id === vehicleId);
  const localInspections = useAppSelector(selectLocalInspections);
  const { defects = [], odometerReadings = [] } = useGetFleetConditionQuery().data ?? {};

  const earlierDefects = listEarlierDefects(vehicleId, defects, localInspections);
  // The review step stays while it is open, even if another driver's report has emptied it.
  const steps = listDvirSteps(draft.type, earlierDefects.length > 0 || draft.step === 'review');
  const getAdjacentStep = (offset: number): DvirStep =>
    steps[steps.indexOf(draft.step) + offset] ?? draft.step;
  return {
    draft,
    steps,
    vehicle,
    earlierDefects,
    lastReading: findLastReading(vehicleId, [...odometerReadings, ...localInspections]),
    odometer: parseOdometer(draft.odometerText, locale, distanceUnit),
    updateDraft: changes => saveDraft(editDraft(draft, changes)),
    goForward: changes => saveDraft({ ...draft, ...changes, step: getAdjacentStep(1) }),
    goBack: () => saveDraft({ ...draft, step: getAdjacentStep(-1) }),
  };
}
