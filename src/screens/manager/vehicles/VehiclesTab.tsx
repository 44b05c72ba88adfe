import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListVehiclesQuery, type Vehicle } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { EmptyState } from '../../../components/States';

function needsRepair(vehicle: Vehicle): boolean {
  return vehicle.outOfService && !vehicle.retired;
}

function VehicleRow({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const serviceTone = vehicle.outOfService ? 'danger' : 'info';
  const serviceChip = vehicle.outOfService ? (
    <Chip tone="danger" label={t('common.outOfService')} />
  ) : undefined;
  return (
    <ListRow
      icon="bus-outline"
      tone={vehicle.retired ? 'neutral' : serviceTone}
      title={t('common.unit', { unitNo: vehicle.unitNo })}
      subtitle={vehicle.plate}
      trailing={vehicle.retired ? <Chip label={t('console.vehicles.retired')} /> : serviceChip}
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
    />
  );
}

export function VehiclesTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListVehiclesQuery();
  const addAction = {
    label: t('console.vehicles.add'),
    onPress: () => navigation.navigate('VehicleForm', {}),
  };
  return (
    <QueryView query={query}>
      {vehicles => (
        <CardList
          items={[...vehicles].sort((a, b) => Number(needsRepair(b)) - Number(needsRepair(a)))}
          getKey={vehicle => vehicle.id}
          renderItem={vehicle => <VehicleRow vehicle={vehicle} />}
          header={
            vehicles.length > 0 ? (
              <Button variant="secondary" icon="add" {...addAction} />
            ) : undefined
          }
          empty={
            <EmptyState
              icon="bus-outline"
              title={t('console.vehicles.emptyTitle')}
              message={t('console.vehicles.emptyMessage')}
              action={addAction}
            />
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
