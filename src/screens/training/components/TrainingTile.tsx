import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/Tile';
import { useAssignedModules } from '../useAssignedModules';

export function TrainingTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: modules = [] } = useAssignedModules();
  return (
    <Tile
      label={t('training.title')}
      icon="school-outline"
      tone="violet"
      badgeCount={modules.filter(module => !module.progress.passedAt).length}
      onPress={() => navigation.navigate('Training')}
    />
  );
}
