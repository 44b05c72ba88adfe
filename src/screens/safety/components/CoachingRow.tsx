import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CoachingTask } from '../../../api/generated/endpoints';
import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../../hooks/useFormat';
import { useCoachingChip } from '../useCoachingChip';

export function CoachingRow({ task }: { task: CoachingTask }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const chip = useCoachingChip(task);
  const fallbackTitle = task.event
    ? t(`safety.types.${task.event.type}`)
    : t('safety.coaching.noteTitle');
  return (
    <ListRow
      icon={task.module || task.event?.media ? 'play' : 'document-text'}
      tone="violet"
      title={task.module?.title ?? fallbackTitle}
      subtitle={t('safety.coaching.due', { date: format.logDate(task.dueDate) })}
      chip={chip}
      onPress={() => navigation.navigate('Coaching', { coachingTaskId: task.id })}
    />
  );
}
