import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrainingProgress } from '../../../api/generated/endpoints';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../domain/text';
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

/** One driver's state in one module. Without `leading` it is a module's row, whose long title leaves no room for a chip. */
export function ProgressRow({ title, subtitle, progress, leading, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const status = getTrainingStatus(progress);
  const { scorePct } = progress;
  const isPassed = status === 'passed';
  const label =
    isPassed && scorePct !== undefined
      ? t('training.passedWithScore', { scorePct })
      : t(`training.statuses.${status}`, { scorePct });
  if (leading) {
    const chip = { label, tone: TONES[status] };
    return (
      <ListRow title={title} subtitle={subtitle} chip={chip} leading={leading} onPress={onPress} />
    );
  }
  const hasResult = status === 'viewed' || scorePct !== undefined;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(subtitle, hasResult && label)}
      icon={isPassed ? 'ribbon-outline' : 'school-outline'}
      tone={isPassed ? 'success' : 'violet'}
      onPress={onPress}
    />
  );
}
