import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetTrainingModuleQuery } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { AssignModuleSheet } from './AssignModuleSheet';
import { ModulePreview } from './ModulePreview';
import { ModuleResults } from './ModuleResults';

export type TrainingModuleDetailParams = { moduleId: string };

const VIEW_NAMES = ['results', 'content'] as const;
type ViewName = (typeof VIEW_NAMES)[number];

export function TrainingModuleDetailScreen({
  route,
}: StaticScreenProps<TrainingModuleDetailParams>): ReactNode {
  const { moduleId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetTrainingModuleQuery(moduleId);
  const [viewName, setViewName] = useState<ViewName>('results');
  const [isAssigning, setIsAssigning] = useState(false);
  const module = query.currentData;
  const isInLibrary = module?.archived === false;
  const header = (
    <StackHeader
      title={module?.content.title ?? t('training.library.module')}
      subtitle={module?.archived ? t('training.library.archived') : undefined}
      action={
        isInLibrary && (
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('training.editor.edit')}
            onPress={() => navigation.navigate('TrainingModuleForm', { module })}
          />
        )
      }
    />
  );
  const footer = isInLibrary && (
    <Button
      label={t('training.library.assign')}
      icon="people-outline"
      onPress={() => setIsAssigning(true)}
    />
  );
  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <SegmentedControl<ViewName>
        segments={VIEW_NAMES.map(value => ({ value, label: t(`training.library.${value}`) }))}
        selectedValue={viewName}
        onSelect={setViewName}
      />
      <QueryView query={query}>
        {loaded =>
          viewName === 'results' ? (
            <ModuleResults module={loaded} onRefresh={query.refetch} />
          ) : (
            <ModulePreview module={loaded} />
          )
        }
      </QueryView>
      {isAssigning && (
        <AssignModuleSheet moduleId={moduleId} onClose={() => setIsAssigning(false)} />
      )}
    </Screen>
  );
}
