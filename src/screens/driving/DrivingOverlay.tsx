import { useState, type ReactNode } from 'react';
import { selectQuestionType } from '../../services/tracking/selectQuestionType';
import { useAppSelector } from '../../store/hooks';
import { selectLogbook } from '../../store/logbookSelectors';
import { selectIsOfficerLocked } from '../../store/officerLockSelectors';
import { selectIsMoving } from '../../store/trackingSelectors';
import { ThemeContext } from '../../theme/ThemeContext';
import { darkTheme } from '../../theme/tokens';
import { GapQuestionSheet } from './components/GapQuestionSheet';
import { PermissionIntroduction } from './components/PermissionIntroduction';
import { StopQuestionSheet } from './components/StopQuestionSheet';
import { DrivingScreen } from './DrivingScreen';

/** What tracking puts over the app: the Driving screen while the truck moves, and questions while it stands. */
export function DrivingOverlay(): ReactNode {
  const isOfficerLocked = useAppSelector(selectIsOfficerLocked);
  const isMoving = useAppSelector(selectIsMoving);
  const questionType = useAppSelector(selectQuestionType);
  const statusChange = useAppSelector(state => selectLogbook(state).lastStatusChange);
  // A passenger dismisses the screen once for a period of Driving, not after each traffic light.
  const [dismissedChangeId, setDismissedChangeId] = useState<string>();

  if (isOfficerLocked) {
    return null;
  }
  if (questionType) {
    return questionType === 'stop' ? <StopQuestionSheet /> : <GapQuestionSheet />;
  }
  if (!isMoving) {
    return <PermissionIntroduction />;
  }
  if (statusChange?.payload.status !== 'D' || statusChange.id === dismissedChangeId) {
    return null;
  }
  return (
    <ThemeContext value={darkTheme}>
      <DrivingScreen onDismiss={() => setDismissedChangeId(statusChange.id)} />
    </ThemeContext>
  );
}
