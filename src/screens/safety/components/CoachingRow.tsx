import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CoachingTask } from '../../../api/generated/endpoints';
import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../../hooks/useFormat';
import { useAccount } from '../../../hooks/useServices';
import { describeCoachingDate } from '../describeCoachingDate';
import { useCoachingChip } from '../useCoachingChip';

export function CoachingRow({ task }: { task: CoachingTask }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat(useAccount().fleet.timezone);
  const chip = useCoachingChip(task);
  const fallbackTitle = task.event
    ? t(`safety.types.${task.event.type}`)
    : t('safety.coaching.noteTitle');
  return (
    <ListRow
      icon={task.module || task.event?.media ? 'play' : 'document-text'}
      tone="violet"
      title={task.module?.title ?? fallbackTitle}
      subtitle={describeCoachingDate(t, format, task)}
      chip={chip}
      onPress={() => navigation.navigate('Coaching', { coachingTaskId: task.id })}
    />
  );
}
