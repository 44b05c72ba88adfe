import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListOwnTasksQuery } from '../../api/generated/endpoints';
import { StackHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectOwnTasks } from '../../store/taskSelectors';
import { AnswerList } from './components/AnswerList';
import { MissingTask } from './components/MissingTask';
import { Workflow } from './components/Workflow';

/** The steps of an open task, or the answers of a completed one. */
export function WorkflowScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useListOwnTasksQuery();
  const task = useAppSelector(state =>
    selectOwnTasks(state)?.find(({ id }) => id === route.params.taskId),
  );
  if (task && task.status !== 'done') {
    return <Workflow key={task.id} task={task} />;
  }
  return (
    <Screen header={<StackHeader title={t('tasks.workflow.title')} />}>
      <QueryView query={query}>
        {() =>
          task ? (
            <AnswerList task={task} />
          ) : (
            <MissingTask title={t('tasks.workflow.missingTitle')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
