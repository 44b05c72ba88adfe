import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListVehiclesQuery, type Vehicle } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { EmptyState } from '../../../components/States';
import type { Tone } from '../../../theme/tokens';

function needsRepair(vehicle: Vehicle): boolean {
  return vehicle.outOfService && !vehicle.retired;
}

function describeState(t: TFunction, vehicle: Vehicle): { label: string; tone: Tone } | undefined {
  if (vehicle.retired) {
    return { label: t('console.vehicles.retired'), tone: 'neutral' };
  }
  return vehicle.outOfService ? { label: t('common.outOfService'), tone: 'danger' } : undefined;
}

function VehicleRow({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chip = describeState(t, vehicle);
  return (
    <ListRow
      icon="truck-outline"
      tone={chip?.tone ?? 'info'}
      title={t('common.unit', { unitNo: vehicle.unitNo })}
      subtitle={vehicle.plate}
      chip={chip}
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
              icon="truck-outline"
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
