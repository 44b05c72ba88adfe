import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCoachingTaskMutation, type CoachingTask } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { joinDetails } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useAccount } from '../../../hooks/useServices';
import { describeCoachingDate } from '../../safety/describeCoachingDate';
import { EVENT_TYPE_ICONS } from '../../safety/eventTypes';
import { useCoachingChip } from '../../safety/useCoachingChip';

export function ManagedCoachingCard({ task }: { task: CoachingTask }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat(useAccount().fleet.timezone);
  const chip = useCoachingChip(task);
  const confirm = useConfirm();
  const action = useAction();
  const [deleteCoachingTask] = useDeleteCoachingTaskMutation();
  const withdrawTask = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('safety.manager.withdrawTitle'),
      message: t('safety.manager.withdrawMessage', { name: task.driverName }),
      confirmLabel: t('safety.manager.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await action.run(() => deleteCoachingTask(task.id).unwrap(), t('safety.manager.withdrawn'));
    }
  };
  return (
    <Card padding="md" gap="sm">
      <Row>
        <Avatar name={task.driverName} size={40} />
        <Column gap="none" fill>
          <Row gap="xs" justify="space-between" wrap>
            <AppText variant="strong">{task.driverName}</AppText>
            <Chip {...chip} />
          </Row>
          <AppText variant="caption" color="muted">
            {describeCoachingDate(t, format, task)}
          </AppText>
        </Column>
      </Row>
      <AppText>{task.note}</AppText>
      {task.event && (
        <Row gap="sm">
          <Icon name={EVENT_TYPE_ICONS[task.event.type]} size={16} color="muted" />
          <AppText variant="caption" color="muted">
            {joinDetails(
              t(`safety.types.${task.event.type}`),
              format.dateTime(task.event.occurredAt),
            )}
          </AppText>
        </Row>
      )}
      {task.module && (
        <Row gap="sm">
          <Icon name="school-outline" size={16} color="muted" />
          <AppText variant="caption" color="muted">
            {joinDetails(
              task.module.title,
              t(task.module.isViewed ? 'safety.manager.viewed' : 'safety.manager.notViewed'),
            )}
          </AppText>
        </Row>
      )}
      {!task.completedAt && (
        <Button
          variant="secondary"
          size="compact"
          label={t('safety.manager.withdraw')}
          isLoading={action.isRunning}
          onPress={withdrawTask}
        />
      )}
    </Card>
  );
}
