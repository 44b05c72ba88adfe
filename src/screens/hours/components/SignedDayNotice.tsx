import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { getSigning } from '../../../domain/logbook/certification';
import type { LogDate } from '../../../domain/logDay';
import { useAccount } from '../../../hooks/useServices';
import { useAppSelector } from '../../../store/hooks';
import { selectLogRecords } from '../../../store/logDaySelectors';

/** Warns, on a form that changes a signed day, that saving clears the certification. */
export function SignedDayNotice({ date }: { date: LogDate }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useAccount().fleet;
  const { state } = getSigning(useAppSelector(selectLogRecords), date, timezone);
  return state === 'signed' ? (
    <Banner
      tone="info"
      icon="information-circle-outline"
      title={t('logbook.certify.signedTitle')}
      message={t('logbook.certify.signedMessage')}
    />
  ) : null;
}
