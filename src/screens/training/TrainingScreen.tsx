import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssignedModule } from '../../api/generated/endpoints';
import { RowGroup } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { EmptyState } from '../../components/States';
import { MODULE_POINTS } from '../../domain/training';
import { ProgressRow } from './components/ProgressRow';
import { RingHero } from './components/RingHero';
import { describeModuleSize } from './describeTraining';
import { useAssignedModules } from './useAssignedModules';

function ModuleGroup({ title, modules }: { title: string; modules: AssignedModule[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (modules.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>
        {modules.map(module => (
          <ProgressRow
            key={module.id}
            title={module.title}
            subtitle={describeModuleSize(t, module.cards.length, module.questions.length)}
            progress={module.progress}
            onPress={() => navigation.navigate('TrainingModule', { moduleId: module.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

function TrainingOverview({ modules }: { modules: AssignedModule[] }): ReactNode {
  const { t } = useTranslation();
  if (modules.length === 0) {
    return (
      <EmptyState
        icon="school-outline"
        tone="violet"
        title={t('training.emptyTitle')}
        message={t('training.emptyMessage')}
      />
    );
  }
  const openModules = modules.filter(module => !module.progress.passedAt);
  const passedModules = modules.filter(module => module.progress.passedAt);
  return (
    <>
      <RingHero
        fraction={passedModules.length / modules.length}
        value={String(passedModules.length)}
        caption={t('training.ofTotal', { total: modules.length })}
        title={
          openModules.length > 0
            ? t('training.remaining', { count: openModules.length })
            : t('training.allDone')
        }
        message={t('training.pointsHint', { points: MODULE_POINTS })}
      />
      <ModuleGroup title={t('training.toDo')} modules={openModules} />
      <ModuleGroup title={t('training.completed')} modules={passedModules} />
    </>
  );
}

export function TrainingScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useAssignedModules();
  return (
    <Screen header={<StackHeader title={t('training.title')} />} onRefresh={query.refetch}>
      <QueryView query={query}>{modules => <TrainingOverview modules={modules} />}</QueryView>
    </Screen>
  );
}
