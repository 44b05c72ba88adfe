import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverStatus } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { getTimeLeft } from '../../../domain/driverStatus';
import type { UnixSeconds } from '../../../domain/time';
import { DriverStatusRow } from '../drivers/DriverStatusRow';

const VISIBLE_DRIVER_COUNT = 5;

/** The drivers at the wheel who have the least time left. */
export function DrivingList({
  drivers,
  now,
}: {
  drivers: DriverStatus[];
  now: UnixSeconds;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visibleDrivers = drivers
    .filter(driver => driver.status === 'D')
    .sort((a, b) => getTimeLeft(a).seconds - getTimeLeft(b).seconds)
    .slice(0, VISIBLE_DRIVER_COUNT);
  if (visibleDrivers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('today.drivingNow')}</SectionTitle>
      <RowGroup>
        {visibleDrivers.map(driver => (
          <DriverStatusRow key={driver.driverId} driver={driver} now={now} />
        ))}
        <Button
          variant="text"
          label={t('today.allDrivers')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Console', params: { tab: 'drivers' } })
          }
        />
      </RowGroup>
    </>
  );
}
