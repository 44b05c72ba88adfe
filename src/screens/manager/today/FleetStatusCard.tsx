import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverStatus, DutyStatus } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { HeroFigures } from '../../../components/HeroFigures';
import { Column } from '../../../components/Layout';
import { STATUSES_BY_ACTIVITY } from '../../../domain/driverStatus';

export function FleetStatusCard({ drivers }: { drivers: DriverStatus[] }): ReactNode {
  const { t } = useTranslation();
  const countDrivers = (status: DutyStatus): number =>
    drivers.filter(driver => driver.status === status).length;
  const drivingCount = countDrivers('D');
  return (
    <HeroCard>
      <Column gap="none">
        <AppText variant="caption" color="onHeroMuted">
          {t('today.fleetNow')}
        </AppText>
        <AppText variant="title" color="onHero">
          {drivingCount > 0
            ? t('today.drivingSummary', { count: drivingCount, total: drivers.length })
            : t('today.nobodyDriving')}
        </AppText>
      </Column>
      <HeroFigures
        figures={STATUSES_BY_ACTIVITY.map(status => ({
          label: t(`common.statuses.${status}`),
          value: String(countDrivers(status)),
        }))}
      />
    </HeroCard>
  );
}
