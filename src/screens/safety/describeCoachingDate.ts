import type { TFunction } from 'i18next';
import type { CoachingTask } from '../../api/generated/endpoints';
import type { Formatters } from '../../i18n/formatters';

/** Returns when `task` was completed or, while it is open, when it is due. */
export function describeCoachingDate(t: TFunction, format: Formatters, task: CoachingTask): string {
  return task.completedAt
    ? format.dateTime(task.completedAt)
    : t('safety.coaching.due', { date: format.logDate(task.dueDate) });
}
