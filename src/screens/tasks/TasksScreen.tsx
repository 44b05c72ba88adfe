import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListOwnTasksQuery } from '../../api/generated/endpoints';
import { RowGroup } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { StackHeader } from '../../components/Headers';
import { PillTabs } from '../../components/PillTabs';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import type { TaskGroupName } from '../../domain/tasks/schedule';
import { joinDetails } from '../../domain/text';
import { TaskRow } from './components/TaskRow';
import { useTaskGroups } from './useTaskGroups';

const GROUP_NAMES: TaskGroupName[] = ['today', 'upcoming', 'done'];

export function TasksScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListOwnTasksQuery();
  const groups = useTaskGroups();
  const [groupName, setGroupName] = useState<TaskGroupName>('today');
  const tabs = GROUP_NAMES.map(value => {
    const openCount = value === 'done' ? 0 : (groups?.[value].length ?? 0);
    return {
      value,
      label: joinDetails(t(`tasks.groups.${value}`), openCount > 0 && String(openCount)),
    };
  });
  return (
    <Screen header={<StackHeader title={t('tasks.title')} />} isScrollable={false}>
      <PillTabs<TaskGroupName> tabs={tabs} selectedValue={groupName} onSelect={setGroupName} />
      <QueryView query={query}>
        {() => (
          <CardList
            layout="cards"
            items={groups?.[groupName] ?? []}
            getKey={task => task.id}
            renderItem={task => (
              <RowGroup>
                <TaskRow
                  task={task}
                  onPress={() => navigation.navigate('Workflow', { taskId: task.id })}
                />
              </RowGroup>
            )}
            empty={
              <EmptyState
                icon="clipboard-outline"
                title={t(`tasks.empty.${groupName}.title`)}
                message={t(`tasks.empty.${groupName}.message`)}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
