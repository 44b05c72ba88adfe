import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../../api/pagination';
import { useListRoutePagesInfiniteQuery } from '../../../api/routes';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { Column, Row } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { RouteCard } from '../../../components/routes/RouteCard';
import { RouteFilterTabs, type RouteFilter } from '../../../components/routes/RouteFilterTabs';
import { EmptyState } from '../../../components/States';
import { useAccount } from '../../../hooks/useServices';

export function RoutesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useAccount().fleet;
  const [filter, setFilter] = useState<RouteFilter>('open');
  const query = useListRoutePagesInfiniteQuery({ done: filter === 'done' });
  return (
    <>
      <Row gap="lg">
        <Column fill>
          <RouteFilterTabs filter={filter} onSelect={setFilter} />
        </Column>
        <Button
          size="compact"
          icon="add"
          label={t('routes.builder.title')}
          onPress={() => navigation.navigate('RouteBuilder', {})}
        />
      </Row>
      <QueryView query={query}>
        {data => (
          <CardList
            layout="cards"
            items={flattenPages(data)}
            getKey={route => route.id}
            renderItem={route => (
              <RouteCard
                route={route}
                driverName={route.driverName}
                timezone={timezone}
                onPress={() => navigation.navigate('RouteProgress', { routeId: route.id })}
              />
            )}
            empty={
              <EmptyState
                icon="map-outline"
                tone="cyan"
                title={t(`routes.empty.${filter}Title`)}
                message={t(
                  filter === 'open' ? 'routes.empty.managerMessage' : 'routes.empty.doneMessage',
                )}
              />
            }
            onRefresh={query.refetch}
            pagination={query}
          />
        )}
      </QueryView>
    </>
  );
}
