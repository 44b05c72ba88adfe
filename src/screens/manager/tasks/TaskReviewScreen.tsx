import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../../api/apiError';
import {
  useCancelTaskMutation,
  useGetTaskQuery,
  type Task,
} from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { StackHeader } from '../../../components/Headers';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useAction } from '../../../hooks/useAction';
import { AnswerList } from '../../tasks/components/AnswerList';
import { MissingTask } from '../../tasks/components/MissingTask';

function CancelTaskButton({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { run, isRunning } = useAction();
  const [cancelTask] = useCancelTaskMutation();
  const handlePress = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('tasks.manager.cancelTitle'),
      message: t('tasks.manager.cancelMessage', { name: task.driverName }),
      confirmLabel: t('tasks.manager.cancel'),
      cancelLabel: t('tasks.manager.keep'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await run(() => cancelTask(task.id).unwrap(), t('tasks.manager.cancelled')))
    ) {
      navigation.goBack();
    }
  };
  return (
    <Button
      variant="secondary"
      label={t('tasks.manager.cancel')}
      isLoading={isRunning}
      onPress={handlePress}
    />
  );
}

export function TaskReviewScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useGetTaskQuery(route.params.taskId);
  const task = query.currentData;
  const header = <StackHeader title={t('tasks.workflow.title')} />;
  // The cache keeps a task that another manager has cancelled.
  if (query.isError && toApiError(query.error).code === 'not_found') {
    return (
      <Screen header={header}>
        <MissingTask title={t('tasks.manager.missingTitle')} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={task && task.status !== 'done' && <CancelTaskButton task={task} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{data => <AnswerList task={data} showsDriver />}</QueryView>
    </Screen>
  );
}
