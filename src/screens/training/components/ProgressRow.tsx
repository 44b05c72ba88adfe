import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrainingProgress } from '../../../api/generated/endpoints';
import { ListRow } from '../../../components/ListRow';
import { getTrainingStatus, type TrainingStatus } from '../../../domain/training';
import type { Tone } from '../../../theme/tokens';

const TONES: Record<TrainingStatus, Tone> = {
  notStarted: 'neutral',
  viewed: 'info',
  failed: 'warning',
  passed: 'success',
};

type Props = {
  title: string;
  subtitle: string;
  progress: TrainingProgress;
  leading?: ReactNode;
  onPress?(): void;
};

/** One driver's state in one module. Without `leading`, it shows the module's icon, and no chip until the module is started. */
export function ProgressRow({ title, subtitle, progress, leading, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const status = getTrainingStatus(progress);
  const { scorePct } = progress;
  const isPassed = status === 'passed';
  const label =
    isPassed && scorePct !== undefined
      ? t('training.passedWithScore', { scorePct })
      : t(`training.statuses.${status}`, { scorePct });
  const moduleIcon = isPassed ? 'ribbon-outline' : 'school-outline';
  const isChipHidden = status === 'notStarted' && !leading;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      chip={isChipHidden ? undefined : { label, tone: TONES[status] }}
      leading={leading}
      icon={leading ? undefined : moduleIcon}
      tone={isPassed ? 'success' : 'violet'}
      onPress={onPress}
    />
  );
}
