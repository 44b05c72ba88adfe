import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListRoutesQuery } from '../../../api/generated/endpoints';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { STATUS_APPEARANCES } from '../../../components/routes/appearance';
import { SectionTitle } from '../../../components/SectionTitle';
import { countArrivals } from '../../../domain/routes/progress';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { useIsActiveDriver } from './useIsActiveDriver';

const VISIBLE_ROUTE_COUNT = 3;

type Props = { driverId: string };

export function DriverRoutesSection({ driverId }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const query = useListRoutesQuery({ driverId });
  const canAssign = useIsActiveDriver(driverId);
  return (
    <>
      <SectionTitle>{t('routes.title')}</SectionTitle>
      <QueryView query={query}>
        {({ items }) => (
          <RowGroup>
            {items.length === 0 && (
              <ListRow icon="map-outline" title={t('routes.empty.driverSection')} />
            )}
            {items.slice(0, VISIBLE_ROUTE_COUNT).map(({ id, name, date, status, stops }) => (
              <ListRow
                key={id}
                {...STATUS_APPEARANCES[status]}
                title={name}
                subtitle={joinDetails(
                  t(`routes.statuses.${status}`),
                  format.logDate(date, 'monthDay'),
                  t('routes.progress', { arrivalCount: countArrivals(stops), count: stops.length }),
                )}
                onPress={() => navigation.navigate('RouteProgress', { routeId: id })}
              />
            ))}
            {canAssign && (
              <ListRow
                icon="add"
                tone="cyan"
                title={t('routes.builder.title')}
                onPress={() => navigation.navigate('RouteBuilder', { driverId })}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
