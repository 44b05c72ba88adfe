import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useStatusChange } from '../../../components/duty/useStatusChange';
import { Row } from '../../../components/Layout';
import { ProgressRing } from '../../../components/Progress';
import { Sheet } from '../../../components/Sheet';
import { STOP_ANSWER_TIMEOUT_SECONDS } from '../../../domain/drivingDetection/decideStatus';
import { useNow } from '../../../hooks/useNow';
import { useRuntime } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectStopDeadline } from '../../../store/trackingSelectors';
import { drivingConfirmed } from '../../../store/trackingSlice';
import { dutyIcons } from '../../../theme/dutyIcons';

function Countdown(): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1);
  const seconds = Math.max(0, (useAppSelector(selectStopDeadline) ?? now) - now);
  return (
    <Row accessible role="timer" aria-label={t('tracking.questions.stop.countdown', { seconds })}>
      <ProgressRing
        size={72}
        strokeWidth={6}
        color="warning"
        fraction={seconds / STOP_ANSWER_TIMEOUT_SECONDS}
      >
        <AppText variant="title" isNumeric allowFontScaling={false}>
          {seconds}
        </AppText>
      </ProgressRing>
    </Row>
  );
}

/** Asks, after 5 minutes at a standstill, whether Driving continues. Closing it means that it does. */
export function StopQuestionSheet(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const dispatch = useAppDispatch();
  const { requestStatus } = useStatusChange();
  const confirmDriving = (): void => {
    dispatch(drivingConfirmed(clock.getNow()));
  };
  return (
    <Sheet title={t('tracking.questions.stop.title')} onClose={confirmDriving} hasUnsavedChanges>
      <Row gap="lg">
        <Countdown />
        <AppText color="muted">{t('tracking.questions.stop.summary')}</AppText>
      </Row>
      <Row gap="sm">
        {(['ON', 'OFF'] as const).map(status => (
          <Button
            key={status}
            fill
            variant="secondary"
            icon={dutyIcons[status]}
            label={t(`common.statuses.${status}`)}
            onPress={() => requestStatus(status)}
          />
        ))}
      </Row>
      <Button
        label={t('tracking.questions.stop.keepDriving')}
        icon={dutyIcons.D}
        onPress={confirmDriving}
      />
    </Sheet>
  );
}
