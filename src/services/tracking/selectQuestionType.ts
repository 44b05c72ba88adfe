import type { RootState } from '../../store';
import { selectIsOfficerLocked } from '../../store/officerLockSelectors';
import { selectIsMoving, selectStopDeadline } from '../../store/trackingSelectors';
import { selectPendingGap } from './gaps';

/** The question to ask now. None is asked of a driver who is moving, or in front of an officer. */
export function selectQuestionType(state: RootState): 'stop' | 'gap' | undefined {
  if (selectIsMoving(state) || selectIsOfficerLocked(state)) {
    return undefined;
  }
  if (selectStopDeadline(state) !== undefined) {
    return 'stop';
  }
  return selectPendingGap(state) && 'gap';
}
