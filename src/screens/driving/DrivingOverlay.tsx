import { useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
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

/** Covers every open sheet and dialog, except that it waits for an open SOS sheet to close. */
function DrivingLayer({ onDismiss }: { onDismiss(): void }): ReactNode {
  const isSosSheetOpen = useAppSelector(state => state.realtime.sosSheet !== undefined);
  const [isWaiting, setIsWaiting] = useState(isSosSheetOpen);
  if (isWaiting && !isSosSheetOpen) {
    setIsWaiting(false);
  }
  return isWaiting ? null : (
    <Portal>
      <ThemeContext value={darkTheme}>
        <DrivingScreen onDismiss={onDismiss} />
      </ThemeContext>
    </Portal>
  );
}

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
  return <DrivingLayer onDismiss={() => setDismissedChangeId(statusChange.id)} />;
}
