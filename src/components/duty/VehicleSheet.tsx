import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListVehiclesQuery, type Vehicle } from '../../api/generated/endpoints';
import { joinDetails, matchesSearch } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useUserServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectDutyStatus, selectVehicleId } from '../../store/logbookSelectors';
import { selectVehicles } from '../../store/vehicleSelectors';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ChoiceList } from '../ChoiceList';
import { QueryView } from '../QueryView';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { EmptyState } from '../States';

/** A larger fleet gets a search field, and shows this many matches. */
const VISIBLE_VEHICLE_COUNT = 12;

type Props = { onSelected?(vehicle: Vehicle): void; onClose(): void };

function VehicleChoices({ onSelected, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useUserServices();
  const { run } = useAction();
  const [search, setSearch] = useState('');
  const vehicles = useAppSelector(selectVehicles).filter(vehicle => !vehicle.retired);
  const selectedId = useAppSelector(selectVehicleId);
  const isDriving = useAppSelector(selectDutyStatus) === 'D';

  const selectVehicle = async (vehicleId?: string): Promise<void> => {
    if (await run(() => outbox.enqueue('vehicleSelection', { vehicleId }))) {
      onClose();
      const vehicle = vehicles.find(({ id }) => id === vehicleId);
      if (vehicle) {
        onSelected?.(vehicle);
      }
    }
  };
  if (isDriving && selectedId) {
    return (
      <Banner tone="info" icon="information-circle-outline" title={t('hours.vehicle.stopFirst')} />
    );
  }
  const choices = vehicles
    .filter(vehicle => matchesSearch(search, vehicle.unitNo, vehicle.plate))
    .slice(0, VISIBLE_VEHICLE_COUNT)
    .map(({ id, unitNo, plate, outOfService }) => ({
      value: id,
      label: t('common.unit', { unitNo }),
      description: joinDetails(plate, outOfService && t('common.outOfService')),
      icon: outOfService ? ('warning-outline' as const) : ('truck-outline' as const),
      tone: outOfService ? ('danger' as const) : ('info' as const),
    }));
  return (
    <>
      {vehicles.length === 0 && (
        <EmptyState
          icon="truck-outline"
          title={t('hours.vehicle.emptyTitle')}
          message={t('hours.vehicle.emptyMessage')}
        />
      )}
      {vehicles.length > VISIBLE_VEHICLE_COUNT && (
        <SearchField label={t('hours.vehicle.search')} value={search} onChange={setSearch} />
      )}
      {vehicles.length > 0 && choices.length === 0 && (
        <EmptyState icon="search-outline" tone="neutral" title={t('common.noMatches')} />
      )}
      <ChoiceList choices={choices} selectedValue={selectedId} onSelect={selectVehicle} />
      {selectedId && (
        <Button
          variant="secondary"
          icon="exit-outline"
          label={t('hours.vehicle.leave')}
          onPress={() => selectVehicle()}
        />
      )}
    </>
  );
}

export function VehicleSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  const query = useListVehiclesQuery();
  return (
    <Sheet title={t('hours.vehicle.choose')} onClose={props.onClose}>
      <QueryView query={query}>{() => <VehicleChoices {...props} />}</QueryView>
    </Sheet>
  );
}
