import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetFleetConditionQuery,
  useListVehiclesQuery,
  type Vehicle,
} from '../../../api/generated/endpoints';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { StackHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { findLastReading } from '../../../domain/inspections/reports';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { DefectCard } from '../../inspections/components/DefectCard';
import { OutOfServiceBanner } from '../../inspections/components/OutOfServiceBanner';
import { DefectActions } from '../defects/DefectActions';
import { InspectionList } from './InspectionList';

function VehicleSummary({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { defects = [], odometerReadings = [] } = useGetFleetConditionQuery().data ?? {};
  const openDefects = defects.filter(
    defect => defect.vehicleId === vehicle.id && !defect.resolution,
  );
  const reading = findLastReading(vehicle.id, odometerReadings);
  return (
    <>
      {vehicle.outOfService && <OutOfServiceBanner unitNo={vehicle.unitNo} />}
      {!vehicle.outOfService && !vehicle.retired && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={t('inspections.vehicles.inService')}
        />
      )}
      {vehicle.retired && (
        <Banner tone="neutral" icon="archive-outline" title={t('console.vehicles.retired')} />
      )}
      {reading && (
        <RowGroup>
          <ListRow
            icon="speedometer-outline"
            tone="info"
            title={format.distance(reading.odometerKm)}
            subtitle={joinDetails(
              t('inspections.odometer.lastReading'),
              format.dateTime(reading.signedAt),
            )}
          />
        </RowGroup>
      )}
      {openDefects.length > 0 && <SectionTitle>{t('inspections.defects.openTitle')}</SectionTitle>}
      {openDefects.map(defect => (
        <DefectCard key={defect.id} defect={defect}>
          <DefectActions defect={defect} linksToReport />
        </DefectCard>
      ))}
      <SectionTitle>{t('inspections.title')}</SectionTitle>
    </>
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
      title={vehicle ? t('common.unit', { unitNo: vehicle.unitNo }) : t('inspections.sign.vehicle')}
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
      <QueryView query={query}>
        {() => (
          <InspectionList
            filter={{ vehicleId }}
            header={vehicle && <VehicleSummary vehicle={vehicle} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
