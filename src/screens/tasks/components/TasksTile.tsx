import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/Tile';
import { useTaskGroups } from '../useTaskGroups';

export function TasksTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useTaskGroups();
  return (
    <Tile
      label={t('tasks.title')}
      icon="clipboard-outline"
      tone="warning"
      badgeCount={groups?.today.length}
      onPress={() => navigation.navigate('Tasks')}
    />
  );
}
