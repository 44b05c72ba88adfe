import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../../api/pagination';
import { workApi } from '../../../api/work';
import { CardList } from '../../../components/CardList';
import { QueryView } from '../../../components/QueryView';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EmptyState } from '../../../components/States';
import { DefectCard } from '../../inspections/components/DefectCard';
import { DefectActions } from './DefectActions';

const FILTERS = ['open', 'resolved'] as const;

type Filter = (typeof FILTERS)[number];

export function DefectsTab(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>('open');
  const query = workApi.useDefectPagesInfiniteQuery({ resolved: filter === 'resolved' });
  const empty =
    filter === 'open' ? (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={t('inspections.defects.emptyOpenTitle')}
        message={t('inspections.defects.emptyOpenMessage')}
      />
    ) : (
      <EmptyState
        icon="build-outline"
        title={t('inspections.defects.emptyResolvedTitle')}
        message={t('inspections.defects.emptyResolvedMessage')}
      />
    );
  return (
    <>
      <SegmentedControl<Filter>
        segments={FILTERS.map(value => ({ value, label: t(`inspections.defects.${value}`) }))}
        selectedValue={filter}
        onSelect={setFilter}
      />
      <QueryView query={query}>
        {data => (
          <CardList
            layout="cards"
            items={flattenPages(data)}
            getKey={defect => defect.id}
            renderItem={defect => (
              <DefectCard defect={defect} showsVehicle>
                <DefectActions defect={defect} linksToReport />
              </DefectCard>
            )}
            empty={empty}
            onRefresh={query.refetch}
            pagination={query}
          />
        )}
      </QueryView>
    </>
  );
}
