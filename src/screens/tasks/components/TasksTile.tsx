import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/Tile';
import { useTaskGroups } from '../useTaskGroups';

// The groups are recalculated each minute, and the count rarely changes.
const CountedTile = memo(({ todayCount }: { todayCount?: number }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      label={t('tasks.title')}
      icon="clipboard-outline"
      tone="warning"
      badgeCount={todayCount}
      onPress={() => navigation.navigate('Tasks')}
    />
  );
});

export function TasksTile(): ReactNode {
  return <CountedTile todayCount={useTaskGroups()?.today.length} />;
}
