import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { needsSignature } from '../../../domain/logbook/certification';
import type { DayLog } from '../../../domain/logbook/dayLog';
import type { LogDate } from '../../../domain/logDay';
import { useFormat } from '../../../hooks/useFormat';
import { useAccount } from '../../../hooks/useServices';
import { useAppSelector } from '../../../store/hooks';
import { selectDutyStatus } from '../../../store/logbookSelectors';
import { selectUnsignedDates } from '../../../store/logDaySelectors';

type Props = { day: DayLog; today: LogDate };

/** Asks for the shown day's signature. On today's log, an unsigned past day comes first. */
export function CertifyBanner({ day, today }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat(useAccount().fleet.timezone);
  const unsignedDates = useAppSelector(state => selectUnsignedDates(state, today));
  const isOffDuty = useAppSelector(selectDutyStatus) === 'OFF';
  const { signing } = day;
  const buildAction = (date: LogDate): { label: string; onPress(): void } => ({
    label: t('logbook.certify.action'),
    onPress: () => navigation.navigate('Certify', { date }),
  });
  const renderReminder = (date: LogDate, message?: string): ReactNode => (
    <Banner
      tone="warning"
      icon="create-outline"
      title={t('logbook.certify.notSigned', { weekday: format.logDate(date, 'weekday') })}
      message={message}
      action={buildAction(date)}
    />
  );

  if (day.date === today && unsignedDates.length > 0) {
    const otherCount = unsignedDates.length - 1;
    return renderReminder(
      unsignedDates[otherCount],
      otherCount > 0 ? t('logbook.certify.otherDays', { count: otherCount }) : undefined,
    );
  }
  if (signing.certification) {
    const time = format.dateTime(signing.certification.occurredAt);
    return (
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        title={t('logbook.certify.signedAt', { time })}
      />
    );
  }
  if (!needsSignature(signing)) {
    return null;
  }
  if (day.date !== today) {
    return renderReminder(
      day.date,
      signing.state === 'changed' ? t('logbook.certify.changed') : undefined,
    );
  }
  return isOffDuty && day.totals.D + day.totals.ON > 0 ? (
    <Banner
      tone="info"
      icon="create-outline"
      title={t('logbook.certify.doneForToday')}
      action={buildAction(today)}
    />
  ) : null;
}
