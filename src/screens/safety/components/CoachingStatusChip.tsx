import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CoachingTask } from '../../../api/generated/endpoints';
import { Chip } from '../../../components/Chip';
import { getLogDate } from '../../../domain/logDay';
import { MINUTE_SECONDS } from '../../../domain/time';
import { useNow } from '../../../hooks/useNow';
import { useAccount } from '../../../hooks/useServices';

export function CoachingStatusChip({ task }: { task: CoachingTask }): ReactNode {
  const { t } = useTranslation();
  const today = getLogDate(useNow(MINUTE_SECONDS), useAccount().fleet.timezone);
  if (task.completedAt) {
    return <Chip tone="success" icon="checkmark" label={t('safety.coaching.completed')} />;
  }
  return task.dueDate < today ? (
    <Chip tone="danger" label={t('safety.coaching.overdue')} />
  ) : (
    <Chip tone="info" label={t('safety.coaching.open')} />
  );
}
