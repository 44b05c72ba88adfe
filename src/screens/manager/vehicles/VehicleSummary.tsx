import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FleetCondition, Vehicle } from '../../../api/generated/endpoints';
import { Banner } from '../../../components/Banner';
import { SectionTitle } from '../../../components/SectionTitle';
import { findLastReading } from '../../../domain/inspections/reports';
import { DefectCard } from '../../inspections/components/DefectCard';
import { LastReadingCard } from '../../inspections/components/LastReadingCard';
import { OutOfServiceBanner } from '../../inspections/components/OutOfServiceBanner';
import { DefectActions } from '../defects/DefectActions';

function ServiceBanner({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  if (vehicle.retired) {
    return <Banner tone="neutral" icon="archive-outline" title={t('console.vehicles.retired')} />;
  }
  return vehicle.outOfService ? (
    <OutOfServiceBanner unitNo={vehicle.unitNo} />
  ) : (
    <Banner tone="success" icon="checkmark-circle" title={t('inspections.vehicles.inService')} />
  );
}

type Props = { vehicle: Vehicle; condition: FleetCondition };

/** A vehicle's service state, last odometer reading and open defects. */
export function VehicleSummary({ vehicle, condition }: Props): ReactNode {
  const { t } = useTranslation();
  const reading = findLastReading(vehicle.id, condition.odometerReadings);
  const openDefects = condition.defects.filter(
    defect => defect.vehicleId === vehicle.id && !defect.resolution,
  );
  return (
    <>
      <ServiceBanner vehicle={vehicle} />
      {reading && <LastReadingCard reading={reading} />}
      {openDefects.length > 0 && <SectionTitle>{t('inspections.defects.openTitle')}</SectionTitle>}
      {openDefects.map(defect => (
        <DefectCard key={defect.id} defect={defect}>
          <DefectActions defect={defect} linksToReport />
        </DefectCard>
      ))}
    </>
  );
}
