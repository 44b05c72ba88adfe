import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListOwnRoutesQuery } from '../../api/generated/endpoints';
import { StackHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { EmptyState, ErrorState, Skeleton } from '../../components/States';
import { useAppSelector } from '../../store/hooks';
import { selectRoutes } from '../../store/routeSelectors';
import { DriverRouteView } from './components/DriverRouteView';

export function RouteDetailScreen({
  route: { params },
}: StaticScreenProps<{ routeId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListOwnRoutesQuery();
  const route = useAppSelector(selectRoutes).find(({ id }) => id === params.routeId);
  if (route) {
    return <DriverRouteView route={route} />;
  }

  // A notification can open a route that the cached list does not have yet.
  const renderMissingRoute = (): ReactNode => {
    if (query.isFetching) {
      return <Skeleton />;
    }
    if (query.error) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return (
      <EmptyState
        icon="map-outline"
        tone="neutral"
        title={t('routes.missing.title')}
        message={t('routes.missing.message')}
        action={{
          label: t('routes.missing.action'),
          onPress: () => navigation.navigate('Routes', undefined, { pop: true }),
        }}
      />
    );
  };
  return <Screen header={<StackHeader title={t('routes.route')} />}>{renderMissingRoute()}</Screen>;
}
