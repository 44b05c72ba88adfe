import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useListVehiclesQuery,
  type DvirType,
  type Vehicle,
} from '../../../api/generated/endpoints';
import { CardList } from '../../../components/CardList';
import { ChoiceRow } from '../../../components/ChoiceList';
import { QueryView } from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { SectionTitle } from '../../../components/SectionTitle';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EmptyState } from '../../../components/States';
import { joinDetails, matchesSearch } from '../../../domain/text';
import { useAppSelector } from '../../../store/hooks';
import { selectVehicles } from '../../../store/vehicleSelectors';
import type { InspectionFlow } from '../useInspectionFlow';
import { StepScreen } from './StepScreen';

const DVIR_TYPES: DvirType[] = ['pre', 'post'];

/** A longer list gets a search field. */
const MAX_UNSEARCHED_VEHICLE_COUNT = 8;

export function VehicleStep({ flow }: { flow: InspectionFlow }): ReactNode {
  const { t } = useTranslation();
  const query = useListVehiclesQuery();
  const vehicles = useAppSelector(selectVehicles).filter(({ retired }) => !retired);
  const [search, setSearch] = useState('');
  const [initialVehicleId] = useState(flow.draft.vehicleId);
  const matches = vehicles
    .filter(({ unitNo, plate }) => matchesSearch(search, unitNo, plate))
    .sort((a, b) => Number(b.id === initialVehicleId) - Number(a.id === initialVehicleId));
  const hasSelection = vehicles.some(({ id }) => id === flow.draft.vehicleId);
  const header = (
    <>
      <SegmentedControl<DvirType>
        segments={DVIR_TYPES.map(value => ({ value, label: t(`inspections.types.${value}`) }))}
        selectedValue={flow.draft.type}
        onSelect={type => flow.updateDraft({ type })}
      />
      <SectionTitle>{t('inspections.vehicle.question')}</SectionTitle>
      {vehicles.length > MAX_UNSEARCHED_VEHICLE_COUNT && (
        <SearchField label={t('inspections.vehicle.search')} value={search} onChange={setSearch} />
      )}
    </>
  );
  const renderVehicle = ({ id, unitNo, plate, outOfService }: Vehicle): ReactNode => (
    <ChoiceRow
      role="radio"
      icon="truck-outline"
      tone={outOfService ? 'danger' : 'info'}
      label={t('common.unit', { unitNo })}
      description={joinDetails(plate, outOfService && t('common.outOfService'))}
      isSelected={id === flow.draft.vehicleId}
      onPress={() =>
        flow.updateDraft({ vehicleId: id, acknowledgedDefectIds: [], openDefectIds: [] })
      }
    />
  );
  const empty = search ? (
    <EmptyState icon="search-outline" title={t('common.noMatches')} />
  ) : (
    <EmptyState
      icon="truck-outline"
      title={t('inspections.vehicle.emptyTitle')}
      message={t('inspections.vehicle.emptyMessage')}
    />
  );
  return (
    <StepScreen
      flow={flow}
      isScrollable={false}
      blockerLabel={hasSelection ? undefined : t('inspections.vehicle.required')}
      onAction={flow.goForward}
    >
      <QueryView query={query}>
        {() => (
          <CardList
            items={matches}
            getKey={vehicle => vehicle.id}
            renderItem={renderVehicle}
            header={header}
            empty={empty}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </StepScreen>
  );
}
