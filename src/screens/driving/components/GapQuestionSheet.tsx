import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DutyStatus } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { Field } from '../../../components/form/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import type { Gap } from '../../../domain/drivingDetection/coverage';
import { MINUTE_SECONDS } from '../../../domain/time';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useAccount, useUserServices } from '../../../hooks/useServices';
import { dismissGap, recordStopInGap, selectPendingGap } from '../../../services/tracking/gaps';
import { useAppSelector } from '../../../store/hooks';

const STOPPED_STATUSES: DutyStatus[] = ['ON', 'OFF', 'SB'];

function GapForm({ gap, onClose }: { gap: Gap; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const format = useFormat(useAccount().fleet.timezone);
  const { run, isRunning } = useAction();
  const now = useNow();
  const [time, setTime] = useState(gap.start);
  const [status, setStatus] = useState<DutyStatus>('ON');

  const end = gap.end ?? now;
  const bounds = { start: format.nearbyTime(gap.start, now), end: format.nearbyTime(end, now) };
  // The picker returns whole minutes, so the minute in which the gap starts is inside it.
  const isInsideGap = time > gap.start - MINUTE_SECONDS && time <= end;
  return (
    <Sheet title={t('tracking.questions.gap.title')} onClose={onClose} hasUnsavedChanges>
      <AppText color="muted">{t('tracking.questions.gap.message', bounds)}</AppText>
      <DateTimeField
        label={t('tracking.questions.gap.stoppedAt')}
        mode={format.date(gap.start) === format.date(end) ? 'time' : 'dateTime'}
        value={time}
        onChange={setTime}
        errorText={isInsideGap ? undefined : t('tracking.questions.gap.outOfRange', bounds)}
      />
      <Field label={t('tracking.questions.gap.statusAfter')}>
        <SegmentedControl<DutyStatus>
          segments={STOPPED_STATUSES.map(value => ({
            value,
            label: t(`common.statuses.${value}`),
          }))}
          selectedValue={status}
          onSelect={setStatus}
        />
      </Field>
      <Button
        label={t('tracking.questions.gap.save')}
        isLoading={isRunning}
        isDisabled={!isInsideGap}
        onPress={() =>
          run(() => recordStopInGap(services, gap, { status, time }), t('common.saved'))
        }
      />
      <Button
        label={t('tracking.questions.gap.keptDriving')}
        variant="secondary"
        onPress={() => run(() => dismissGap(services, gap))}
      />
    </Sheet>
  );
}

/** Asks when Driving ended during a GPS gap. Closed without an answer, it returns at the next stop. */
export function GapQuestionSheet(): ReactNode {
  const gap = useAppSelector(selectPendingGap);
  const [isPostponed, setIsPostponed] = useState(false);
  return (
    gap &&
    !isPostponed && <GapForm key={gap.start} gap={gap} onClose={() => setIsPostponed(true)} />
  );
}
