import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { SosProgress } from '../../domain/sos';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sosSheetChanged } from '../../store/realtimeSlice';
import { selectActiveSos } from '../../store/sosSelectors';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { EmptyState } from '../States';
import { SosChoices } from './SosChoices';
import { useSosStatus } from './useSosStatus';

function SosStatus({ progress, onClose }: { progress: SosProgress; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { notice, callAction, cancellation, dismiss } = useSosStatus(progress);
  const { title, message } = notice;
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`),
    [title, message],
  );
  const finish = (): void => {
    dismiss?.();
    onClose();
  };
  return (
    <>
      <EmptyState {...notice} />
      {/* Away from where "Flag emergency" was, so that a double tap cannot cancel the flag. */}
      {cancellation && (
        <Button
          variant="secondary"
          label={t('sos.cancel', { count: cancellation.remainingSeconds })}
          onPress={cancellation.onPress}
        />
      )}
      <Button variant="danger" icon="call" {...callAction} />
      <Button variant="text" label={t('common.done')} onPress={finish} />
    </>
  );
}

/** The sheet that every SOS button opens. It mounts last, so it covers the driving screen too. */
export function SosSheetHost(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheetName = useAppSelector(state => state.realtime.sosSheet);
  const progress = useAppSelector(selectActiveSos);
  const closeSheet = (): void => {
    dispatch(sosSheetChanged(undefined));
  };
  if (!sheetName) {
    return null;
  }
  return (
    <Sheet title={t('sos.sheetTitle')} onClose={closeSheet}>
      {sheetName === 'status' && progress ? (
        <SosStatus progress={progress} onClose={closeSheet} />
      ) : (
        <SosChoices onFlagged={() => dispatch(sosSheetChanged('status'))} />
      )}
    </Sheet>
  );
}
