import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/Tile';
import { useAppSelector } from '../../../store/hooks';
import { selectOpenRoutes } from '../../../store/routeSelectors';

export function RoutesTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assignedCount = useAppSelector(selectOpenRoutes).filter(
    route => route.status === 'assigned',
  ).length;
  return (
    <Tile
      label={t('routes.title')}
      icon="map-outline"
      tone="cyan"
      badgeCount={assignedCount}
      onPress={() => navigation.navigate('Routes')}
    />
  );
}
