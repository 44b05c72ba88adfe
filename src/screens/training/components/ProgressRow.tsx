import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrainingProgress } from '../../../api/generated/endpoints';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { getTrainingStatus, type TrainingStatus } from '../../../domain/training';
import type { Tone } from '../../../theme/tokens';
import { describeStatus } from '../describeTraining';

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

/** One driver's state in one module. Without `leading`, it shows the module's icon. */
export function ProgressRow({ title, subtitle, progress, leading, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const status = getTrainingStatus(progress);
  const { scorePct } = progress;
  const isPassed = status === 'passed';
  const label =
    isPassed && scorePct !== undefined
      ? t('training.passedWithScore', { scorePct })
      : describeStatus(t, progress);
  const moduleIcon = isPassed ? 'ribbon-outline' : 'school-outline';
  const row = (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={leading}
      icon={leading ? undefined : moduleIcon}
      tone={isPassed ? 'success' : 'violet'}
      trailing={
        <Chip label={label} tone={TONES[status]} icon={isPassed ? 'checkmark' : undefined} />
      }
    />
  );
  return onPress ? (
    <Touchable accessibilityLabel={`${title}, ${subtitle}, ${label}`} onPress={() => onPress()}>
      {row}
    </Touchable>
  ) : (
    row
  );
}
