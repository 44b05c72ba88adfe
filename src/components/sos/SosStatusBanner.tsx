import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SosProgress } from '../../domain/sos';
import { useAppSelector } from '../../store/hooks';
import { selectActiveSos } from '../../store/sosSelectors';
import { Banner } from '../Banner';
import { useSosStatus } from './useSosStatus';

function ActiveBanner({ progress }: { progress: SosProgress }): ReactNode {
  const { t } = useTranslation();
  const { stage, notice, callAction, cancellation, dismiss } = useSosStatus(progress);
  if (cancellation) {
    const label = t('sos.cancelShort', { count: cancellation.remainingSeconds });
    return <Banner {...notice} action={{ label, onPress: cancellation.onPress }} />;
  }
  const shouldOfferCall = stage === 'queued' || stage === 'failed';
  return (
    <Banner {...notice} action={shouldOfferCall ? callAction : undefined} onDismiss={dismiss} />
  );
}

/** Shows the state of the driver's SOS on every screen, unless its sheet shows it already. */
export function SosStatusBanner(): ReactNode {
  const progress = useAppSelector(selectActiveSos);
  const isSheetOpen = useAppSelector(state => state.realtime.sosSheet === 'status');
  return progress && !isSheetOpen ? <ActiveBanner progress={progress} /> : null;
}
