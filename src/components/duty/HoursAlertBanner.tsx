import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findActiveAlert } from '../../domain/logbook/alerts';
import { useAction } from '../../hooks/useAction';
import { useHours } from '../../hooks/useHours';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useUserServices } from '../../hooks/useServices';
import { describeAlert } from '../../services/hoursAlerts';
import type { LocalValueKey } from '../../services/LocalValues';
import { useAppSelector } from '../../store/hooks';
import { selectLogbook } from '../../store/logbookSelectors';
import { Banner } from '../Banner';

const DISMISSED_ALERT: LocalValueKey<string> = { name: 'dismissedHoursAlert' };

/** Shows the most urgent limit. Once dismissed, it returns at the next threshold or status change. */
export function HoursAlertBanner(): ReactNode {
  const { t } = useTranslation();
  const { localValues } = useUserServices();
  const { run } = useAction();
  const alert = findActiveAlert(useHours());
  const statusChangeId = useAppSelector(state => selectLogbook(state).lastStatusChange?.id);
  const alertKey = `${statusChangeId} ${alert?.clock} ${alert?.thresholdMinutes}`;
  const dismissedKey = useLocalValue(DISMISSED_ALERT);
  if (!alert || alertKey === dismissedKey) {
    return null;
  }
  const { title, body } = describeAlert(t, alert);
  return (
    <Banner
      tone={alert.thresholdMinutes === 0 ? 'danger' : 'warning'}
      icon="alarm-outline"
      title={title}
      message={body}
      onDismiss={() => run(() => localValues.set(DISMISSED_ALERT, alertKey))}
    />
  );
}
