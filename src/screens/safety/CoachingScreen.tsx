import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CoachingTask } from '../../api/generated/endpoints';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { findUnviewedMaterial } from '../../domain/safety/responses';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useAccount, useUserServices } from '../../hooks/useServices';
import type { LocalValueKey } from '../../services/LocalValues';
import { spacing } from '../../theme/tokens';
import { EventCard } from './components/EventCard';
import { describeCoachingDate } from './describeCoachingDate';
import { useCoachingChip } from './useCoachingChip';
import { useOwnSafety } from './useOwnSafety';

export type CoachingParams = { coachingTaskId: string };

function CoachingMaterial({
  task,
  onClipEnd,
}: {
  task: CoachingTask;
  onClipEnd(): void;
}): ReactNode {
  const { module } = task;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chip = useCoachingChip(task);
  const coachName = task.coachName ?? t('common.roles.manager');
  return (
    <>
      <Card padding="none" gap="none">
        <ListRow leading={<Avatar name={coachName} size={40} />} title={coachName} chip={chip} />
        <AppText style={styles.note}>{task.note}</AppText>
      </Card>
      {task.event && <EventCard event={task.event} onClipEnd={onClipEnd} />}
      {module && (
        <RowGroup>
          <ListRow
            icon={module.isViewed ? 'checkmark' : 'school'}
            tone={module.isViewed ? 'success' : 'violet'}
            title={module.title}
            onPress={() => navigation.navigate('TrainingModule', { moduleId: module.id })}
            subtitle={t(
              module.isViewed
                ? 'safety.coaching.trainingViewed'
                : 'safety.coaching.trainingNotViewed',
            )}
          />
        </RowGroup>
      )}
    </>
  );
}

export function CoachingScreen({ route }: StaticScreenProps<CoachingParams>): ReactNode {
  const { coachingTaskId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat(useAccount().fleet.timezone);
  const { outbox, localValues } = useUserServices();
  const action = useAction();
  const query = useOwnSafety();
  const watchedClipKey: LocalValueKey<string> = { name: `watchedCoachingClip.${coachingTaskId}` };
  const watchedFileId = useLocalValue(watchedClipKey);
  const task = query.currentData?.coachingTasks.find(({ id }) => id === coachingTaskId);
  const unviewedMaterial = task && findUnviewedMaterial(task, watchedFileId);

  const handleClipEnd = (): void => {
    const fileId = task?.event?.media?.fileId;
    if (fileId) {
      action.run(() => localValues.set(watchedClipKey, fileId));
    }
  };
  const completeTask = async (): Promise<void> => {
    await outbox.enqueue('coachingCompletion', { coachingTaskId });
    await localValues.remove(watchedClipKey);
    navigation.goBack();
  };
  const footer = task && !task.completedAt && (
    <Button
      label={
        unviewedMaterial
          ? t(`safety.coaching.viewFirst.${unviewedMaterial}`)
          : t('safety.coaching.complete')
      }
      isDisabled={unviewedMaterial !== undefined}
      isLoading={action.isRunning}
      onPress={() => action.run(completeTask, t('safety.coaching.completedToast'))}
    />
  );
  // A cached summary can predate the task, so only a successful response shows that it is closed.
  const isSettled = !query.isFetching && !query.error;
  const taskQuery = { ...query, currentData: task ?? (isSettled ? null : undefined) };
  const closedState = (
    <EmptyState
      icon="school-outline"
      title={t('safety.coaching.missingTitle')}
      message={t('safety.coaching.missingMessage')}
    />
  );
  return (
    <Screen
      header={
        <StackHeader
          title={t('safety.coaching.title')}
          subtitle={task && describeCoachingDate(t, format, task)}
        />
      }
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryView query={taskQuery}>
        {loadedTask =>
          loadedTask ? (
            <CoachingMaterial task={loadedTask} onClipEnd={handleClipEnd} />
          ) : (
            closedState
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
