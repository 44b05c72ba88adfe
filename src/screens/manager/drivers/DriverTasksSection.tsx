import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListTasksQuery } from '../../../api/generated/endpoints';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { SectionTitle } from '../../../components/SectionTitle';
import { TaskRow } from '../../tasks/components/TaskRow';

const VISIBLE_ROW_COUNT = 3;

type Props = { driverId: string };

export function DriverTasksSection({ driverId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openQuery = useListTasksQuery({ driverId, completed: false });
  const completedTasks = useListTasksQuery({ driverId, completed: true }).currentData?.items ?? [];
  const tasks = [...(openQuery.currentData?.items ?? []), ...completedTasks];
  return (
    <>
      <SectionTitle>{t('tasks.title')}</SectionTitle>
      <QueryView query={openQuery}>
        {() => (
          <RowGroup>
            {tasks.length === 0 && (
              <ListRow icon="clipboard-outline" title={t('tasks.manager.none')} />
            )}
            {tasks.slice(0, VISIBLE_ROW_COUNT).map(task => (
              <TaskRow
                key={`${task.id}/${task.status}`}
                task={task}
                onPress={() => navigation.navigate('TaskReview', { taskId: task.id })}
              />
            ))}
            {tasks.length > VISIBLE_ROW_COUNT && (
              <ListRow
                title={t('tasks.manager.seeAll')}
                onPress={() => navigation.navigate('DriverTasks', { driverId })}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
