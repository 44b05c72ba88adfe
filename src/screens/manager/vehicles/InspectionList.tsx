import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../../api/pagination';
import { workApi, type DvirFilter } from '../../../api/work';
import { CardList } from '../../../components/CardList';
import { QueryView } from '../../../components/QueryView';
import { EmptyState } from '../../../components/States';
import { useRefreshAll } from '../../../hooks/useRefreshAll';
import { InspectionRow } from '../../inspections/components/InspectionRow';

type Props = { filter: DvirFilter; header?: ReactElement };

/** The reports of one vehicle or of one driver. */
export function InspectionList({ filter, header }: Props): ReactNode {
  const { t } = useTranslation();
  const query = workApi.useDvirPagesInfiniteQuery(filter);
  return (
    <CardList
      items={query.currentData ? flattenPages(query.currentData) : []}
      getKey={inspection => inspection.id}
      renderItem={inspection => (
        <InspectionRow inspection={inspection} subject={filter.vehicleId ? 'driver' : 'vehicle'} />
      )}
      header={header}
      empty={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="construct-outline"
              title={t('inspections.emptyTitle')}
              message={t('inspections.emptyForManager')}
            />
          )}
        </QueryView>
      }
      onRefresh={useRefreshAll()}
      pagination={query}
    />
  );
}
