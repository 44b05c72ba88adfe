import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { DvirType } from '../../api/generated/endpoints';
import { ChecklistStep } from './steps/ChecklistStep';
import { OdometerStep } from './steps/OdometerStep';
import { ReviewStep } from './steps/ReviewStep';
import { SignatureStep } from './steps/SignatureStep';
import { VehicleStep } from './steps/VehicleStep';
import { useInspectionFlow } from './useInspectionFlow';

export type InspectParams = { type?: DvirType } | undefined;

const STEP_COMPONENTS = {
  vehicle: VehicleStep,
  review: ReviewStep,
  checklist: ChecklistStep,
  odometer: OdometerStep,
  signature: SignatureStep,
};

/** The inspection flow. It resumes a stored draft if there is one. */
export function InspectScreen({ route }: StaticScreenProps<InspectParams>): ReactNode {
  const flow = useInspectionFlow(route.params?.type ?? 'pre');
  const Step = STEP_COMPONENTS[flow.draft.step];
  return <Step flow={flow} />;
}
