import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useUnassignTrainingModuleMutation,
  type TrainingModule,
  type TrainingResult,
} from '../../../api/generated/endpoints';
import { Avatar } from '../../../components/Avatar';
import { CardList } from '../../../components/CardList';
import { useConfirm } from '../../../components/ConfirmProvider';
import { EmptyState } from '../../../components/States';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { ProgressRow } from '../../training/components/ProgressRow';
import { RingHero } from '../../training/components/RingHero';
import { describeModuleSize, describeProgress } from '../../training/describeTraining';

function ResultRow({
  result: { moduleId, driverId, driverName, progress },
}: {
  result: TrainingResult;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { run } = useAction();
  const [unassignModule] = useUnassignTrainingModuleMutation();
  const confirmWithdrawal = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('training.library.unassignTitle'),
      message: t('training.library.unassignMessage', { name: driverName }),
      confirmLabel: t('training.library.unassign'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await run(() => unassignModule({ moduleId, driverId }).unwrap());
    }
  };
  return (
    <ProgressRow
      title={driverName}
      subtitle={describeProgress(t, format, progress)}
      progress={progress}
      leading={<Avatar name={driverName} />}
      onPress={progress.passedAt ? undefined : confirmWithdrawal}
    />
  );
}

export function ModuleResults({
  module: { content, results },
  onRefresh,
}: {
  module: TrainingModule;
  onRefresh(): unknown;
}): ReactNode {
  const { t } = useTranslation();
  const assignedCount = results.length;
  const passedCount = results.filter(result => result.progress.passedAt).length;
  const hero = (
    <RingHero
      fraction={passedCount / assignedCount}
      value={`${Math.floor((100 * passedCount) / assignedCount)}%`}
      title={t('training.library.passedCount', { passedCount, assignedCount })}
      message={describeModuleSize(t, content.cards.length, content.quiz.length)}
    />
  );
  return (
    <CardList
      items={results}
      getKey={result => result.driverId}
      renderItem={result => <ResultRow result={result} />}
      header={assignedCount > 0 ? hero : undefined}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('training.library.noResultsTitle')}
          message={t('training.library.noResultsMessage')}
        />
      }
      onRefresh={onRefresh}
    />
  );
}
