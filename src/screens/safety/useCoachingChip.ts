import { useTranslation } from 'react-i18next';
import type { CoachingTask } from '../../api/generated/endpoints';
import type { ChipProps } from '../../components/Chip';
import { getLogDate } from '../../domain/logDay';
import { MINUTE_SECONDS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useAccount } from '../../hooks/useServices';

/** Returns the chip that says whether `task` is open, overdue or completed. */
export function useCoachingChip(task: CoachingTask): ChipProps {
  const { t } = useTranslation();
  const today = getLogDate(useNow(MINUTE_SECONDS), useAccount().fleet.timezone);
  if (task.completedAt) {
    return { tone: 'success', icon: 'checkmark', label: t('safety.coaching.completed') };
  }
  return task.dueDate < today
    ? { tone: 'danger', label: t('safety.coaching.overdue') }
    : { tone: 'info', label: t('safety.coaching.open') };
}
