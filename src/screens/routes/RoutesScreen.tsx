import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListOwnRoutesQuery } from '../../api/generated/endpoints';
import { CardList } from '../../components/CardList';
import { StackHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { RouteCard } from '../../components/routes/RouteCard';
import { RouteFilterTabs, type RouteFilter } from '../../components/routes/RouteFilterTabs';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { useAppSelector } from '../../store/hooks';
import { selectOpenRoutes, selectRoutes } from '../../store/routeSelectors';

export function RoutesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListOwnRoutesQuery();
  const refreshAll = useRefreshAll();
  const [filter, setFilter] = useState<RouteFilter>('open');
  const openRoutes = useAppSelector(selectOpenRoutes);
  const doneRoutes = useAppSelector(selectRoutes).filter(route => route.status === 'done');
  return (
    <Screen header={<StackHeader title={t('routes.title')} />} isScrollable={false}>
      <RouteFilterTabs filter={filter} onSelect={setFilter} />
      <QueryView query={query}>
        {() => (
          <CardList
            layout="cards"
            items={filter === 'open' ? openRoutes : doneRoutes}
            getKey={route => route.id}
            renderItem={route => (
              <RouteCard
                route={route}
                onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
              />
            )}
            empty={
              <EmptyState
                icon="map-outline"
                tone="cyan"
                title={t(`routes.empty.${filter}Title`)}
                message={t(`routes.empty.${filter}Message`)}
              />
            }
            onRefresh={refreshAll}
          />
        )}
      </QueryView>
    </Screen>
  );
}
