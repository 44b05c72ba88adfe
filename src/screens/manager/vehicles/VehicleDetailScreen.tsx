import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetFleetConditionQuery,
  useListVehiclesQuery,
  type Vehicle,
} from '../../../api/generated/endpoints';
import { StackHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { InspectionList } from './InspectionList';
import { VehicleSummary } from './VehicleSummary';

function VehicleContent({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const query = useGetFleetConditionQuery();
  return (
    <QueryView query={query}>
      {condition => (
        <InspectionList
          filter={{ vehicleId: vehicle.id }}
          header={
            <>
              <VehicleSummary vehicle={vehicle} condition={condition} />
              <SectionTitle>{t('inspections.title')}</SectionTitle>
            </>
          }
        />
      )}
    </QueryView>
  );
}

export function VehicleDetailScreen({
  route,
}: StaticScreenProps<{ vehicleId: string }>): ReactNode {
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListVehiclesQuery();
  const vehicle = query.data?.find(({ id }) => id === vehicleId);
  const header = (
    <StackHeader
      title={
        vehicle ? t('common.unit', { unitNo: vehicle.unitNo }) : t('inspections.vehicles.title')
      }
      subtitle={vehicle?.plate}
      action={
        vehicle && (
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('console.vehicles.edit')}
            onPress={() => navigation.navigate('VehicleForm', { vehicle })}
          />
        )
      }
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      <QueryView<Vehicle> query={{ ...query, currentData: vehicle }}>
        {data => <VehicleContent vehicle={data} />}
      </QueryView>
    </Screen>
  );
}
