import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/Progress';
import { TintedIcon } from '../../../components/TintedIcon';
import { Touchable } from '../../../components/Touchable';
import { isTaskOverdue } from '../../../domain/tasks/schedule';
import { joinDetails } from '../../../domain/text';
import { MINUTE_SECONDS } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useAccount } from '../../../hooks/useServices';
import { describeTaskTime } from '../taskText';

const STATUS_STYLES = {
  open: { tone: 'neutral', icon: 'clipboard-outline' },
  inProgress: { tone: 'info', icon: 'clipboard-outline' },
  overdue: { tone: 'danger', icon: 'alarm-outline' },
  done: { tone: 'success', icon: 'checkmark' },
} as const;

type Props = { task: Task; showsDriver?: boolean; onPress?(): void };

export function TaskRow({ task, showsDriver, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { user, fleet } = useAccount();
  // A manager enters due times in the fleet's time zone, and so reads them in it.
  const format = useFormat(user.role === 'manager' ? fleet.timezone : undefined);
  const now = useNow(MINUTE_SECONDS);
  const status = isTaskOverdue(task, now) ? 'overdue' : task.status;
  const { tone, icon } = STATUS_STYLES[status];
  const statusLabel = t(`tasks.statuses.${status}`);
  const details = joinDetails(
    showsDriver && task.driverName,
    describeTaskTime(t, format, task, now),
  );
  const progress = t('tasks.progress', {
    completedCount: task.completedTileCount,
    tileCount: task.tiles.length,
  });
  const content = (
    <Column padding="md" gap="sm">
      <Row>
        <TintedIcon icon={icon} tone={tone} size="small" />
        <Column gap="none" fill>
          <AppText variant="strong">{task.title}</AppText>
          <AppText variant="caption" color="muted">
            {details}
          </AppText>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </Row>
      {task.status !== 'done' && (
        <Row gap="sm">
          <Chip tone={tone} label={statusLabel} />
          <Column fill>
            <ProgressBar fraction={task.completedTileCount / task.tiles.length} />
          </Column>
          <AppText variant="small" color="muted">
            {progress}
          </AppText>
        </Row>
      )}
    </Column>
  );
  return onPress ? (
    <Touchable
      accessibilityLabel={[task.title, details, statusLabel, progress].join(', ')}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  ) : (
    content
  );
}
