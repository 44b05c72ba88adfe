import { useTranslation } from 'react-i18next';
import { useListSosFlagsQuery } from '../../api/generated/endpoints';
import {
  getCancellationSeconds,
  getSosStage,
  type SosProgress,
  type SosStage,
} from '../../domain/sos';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useUserServices } from '../../hooks/useServices';
import { callEmergencyNumber, EMERGENCY_NUMBER } from '../../services/sos/callEmergencyNumber';
import { useAppSelector } from '../../store/hooks';
import { DISMISSED_SOS_ID } from '../../store/sosSelectors';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../Icon';

const POLLING_INTERVAL_MS = 10_000;

const STAGE_STYLES: Record<SosStage, { tone: Tone; icon: IconName }> = {
  sending: { tone: 'danger', icon: 'paper-plane-outline' },
  queued: { tone: 'danger', icon: 'cloud-offline-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  delivered: { tone: 'warning', icon: 'checkmark-outline' },
  acknowledged: { tone: 'success', icon: 'checkmark-done-outline' },
  cancelling: { tone: 'neutral', icon: 'time-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
};

type SosStatus = {
  stage: SosStage;
  notice: { tone: Tone; icon: IconName; title: string; message: string };
  callAction: { label: string; onPress(): void };
  /** Present during the 10 seconds in which the flag can be cancelled. */
  cancellation?: { remainingSeconds: number; onPress(): void };
  /** Present once nothing more can happen to the flag. */
  dismiss?(): void;
};

/** Follows a driver's flag from the outbox to its acknowledgement. */
export function useSosStatus(localProgress: SosProgress): SosStatus {
  const { t } = useTranslation();
  const services = useUserServices();
  const { run } = useAction();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const sosId = localProgress.flag.item.id;
  const serverFlag = useListSosFlagsQuery(undefined).data?.items.find(({ id }) => id === sosId);
  const progress = { ...localProgress, serverFlag };
  const nowMs = services.clock.getNowMs();
  const stage = getSosStage(progress, isOnline, nowMs);
  const cancellationSeconds = getCancellationSeconds(progress, nowMs);
  useNow(cancellationSeconds > 0 ? 0.25 : 60);
  // The acknowledgement must arrive without a socket too.
  useListSosFlagsQuery(undefined, {
    skip: stage !== 'delivered',
    pollingInterval: POLLING_INTERVAL_MS,
  });

  const values = {
    number: EMERGENCY_NUMBER,
    name: serverFlag?.acknowledgedByName ?? t('sos.formerManager'),
  };
  const isFinished = stage === 'acknowledged' || stage === 'cancelled' || stage === 'failed';
  const cancellation = {
    remainingSeconds: cancellationSeconds,
    onPress: () => run(() => services.outbox.enqueue('sosCancellation', { sosId })),
  };
  return {
    stage,
    notice: {
      ...STAGE_STYLES[stage],
      title: t(`sos.stages.${stage}.title`, values),
      message: t(`sos.stages.${stage}.message`, values),
    },
    callAction: {
      label: t('sos.callNumber', values),
      onPress: () => run(() => callEmergencyNumber(services)),
    },
    cancellation: cancellationSeconds > 0 ? cancellation : undefined,
    dismiss: isFinished
      ? () => run(() => services.localValues.set(DISMISSED_SOS_ID, sosId))
      : undefined,
  };
}
