import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useListTrainingModulesQuery,
  type TrainingModuleSummary,
} from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/Progress';
import { QueryView } from '../../../components/QueryView';
import { EmptyState } from '../../../components/States';
import { TintedIcon } from '../../../components/TintedIcon';
import { Touchable } from '../../../components/Touchable';
import { describeModuleSize } from '../../training/describeTraining';

function ModuleRow({ module }: { module: TrainingModuleSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, passedCount, assignedCount } = module;
  const status =
    assignedCount > 0
      ? t('training.library.passedCount', { passedCount, assignedCount })
      : t('training.library.unassigned');
  return (
    <Touchable
      accessibilityLabel={`${title}, ${status}`}
      onPress={() => navigation.navigate('TrainingModuleDetail', { moduleId: module.id })}
    >
      <Row padding="md">
        <TintedIcon icon="school-outline" tone="violet" size="small" />
        <Column gap="xs" fill>
          <AppText variant="strong">{title}</AppText>
          <Row gap="xs" justify="space-between" wrap>
            <AppText variant="caption" color="muted">
              {describeModuleSize(t, module.cardCount, module.questionCount)}
            </AppText>
            <AppText variant="small" color={assignedCount > 0 ? 'text' : 'muted'}>
              {status}
            </AppText>
          </Row>
          {assignedCount > 0 && (
            <ProgressBar
              fraction={passedCount / assignedCount}
              color={passedCount === assignedCount ? 'success' : 'accent'}
            />
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Touchable>
  );
}

export function TrainingSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListTrainingModulesQuery();
  const addAction = {
    label: t('training.library.add'),
    onPress: () => navigation.navigate('TrainingModuleForm', {}),
  };
  return (
    <QueryView query={query}>
      {modules => (
        <CardList
          items={modules}
          getKey={module => module.id}
          renderItem={module => <ModuleRow module={module} />}
          header={
            modules.length > 0 ? (
              <Button variant="secondary" icon="add" {...addAction} />
            ) : undefined
          }
          empty={
            <EmptyState
              icon="school-outline"
              tone="violet"
              title={t('training.library.emptyTitle')}
              message={t('training.library.emptyMessage')}
              action={addAction}
            />
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
