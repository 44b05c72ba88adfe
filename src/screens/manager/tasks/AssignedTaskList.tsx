import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../../api/pagination';
import { workApi } from '../../../api/work';
import { CardList } from '../../../components/CardList';
import { Column, Row } from '../../../components/Layout';
import { PillTabs } from '../../../components/PillTabs';
import { QueryView } from '../../../components/QueryView';
import { EmptyState } from '../../../components/States';
import { TaskRow } from '../../tasks/components/TaskRow';

type Filter = 'open' | 'done';

type Props = {
  driverId?: string;
  /** The controls beside the filter. */
  actions?: ReactNode;
  emptyAction?: { label: string; onPress(): void };
};

/** The fleet's tasks, or one driver's, with their progress. */
export function AssignedTaskList({ driverId, actions, emptyAction }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<Filter>('open');
  const query = workApi.useTaskPagesInfiniteQuery({ driverId, completed: filter === 'done' });
  const tabs: { value: Filter; label: string }[] = [
    { value: 'open', label: t('tasks.manager.open') },
    { value: 'done', label: t('tasks.groups.done') },
  ];
  const empty =
    filter === 'open' ? (
      <EmptyState
        icon="clipboard-outline"
        title={t('tasks.manager.emptyTitle')}
        message={t('tasks.manager.emptyMessage')}
        action={emptyAction}
      />
    ) : (
      <EmptyState
        icon="checkmark-done"
        title={t('tasks.empty.done.title')}
        message={t('tasks.empty.done.message')}
      />
    );
  return (
    <>
      <Row gap="none">
        <Column fill>
          <PillTabs<Filter> tabs={tabs} selectedValue={filter} onSelect={setFilter} />
        </Column>
        {actions}
      </Row>
      <CardList
        items={query.currentData ? flattenPages(query.currentData) : []}
        getKey={task => task.id}
        renderItem={task => (
          <TaskRow
            task={task}
            showsDriver={!driverId}
            onPress={() => navigation.navigate('TaskReview', { taskId: task.id })}
          />
        )}
        empty={<QueryView query={query}>{() => empty}</QueryView>}
        onRefresh={query.refetch}
        pagination={query}
      />
    </>
  );
}
