import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverStatus } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/Progress';
import { Touchable } from '../../../components/Touchable';
import { getTimeLeft } from '../../../domain/driverStatus';
import { joinDetails } from '../../../domain/text';
import type { UnixSeconds } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { dutyColors } from '../../../theme/tokens';
import { describeTimeLeft } from './describeTimeLeft';

const TEXT_COLORS = { available: 'text', nearLimit: 'warning', exhausted: 'danger' } as const;

/** A driver's status, vehicle, last contact and time left. It opens the driver's page. */
export function DriverStatusRow({
  driver,
  now,
}: {
  driver: DriverStatus;
  now: UnixSeconds;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { driverId, displayName, status, unitNo, lastContactAt, unsignedDayCount } = driver;
  const { state, fraction } = getTimeLeft(driver);
  const statusLabel = t(`common.statuses.${status}`);
  const timeLeft = describeTimeLeft(t, format, driver, now);
  const details = joinDetails(
    unitNo && t('common.unit', { unitNo }),
    lastContactAt ? format.timeAgo(lastContactAt, now) : t('drivers.noContact'),
  );
  const unsignedLogs =
    unsignedDayCount > 0 && t('drivers.unsignedLogs', { count: unsignedDayCount });
  return (
    <Touchable
      accessibilityLabel={[displayName, statusLabel, timeLeft, details, unsignedLogs]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('DriverDetail', { driverId })}
    >
      <Row padding="md">
        <Avatar name={displayName} />
        <Column gap="xs" fill>
          <Row gap="xs" justify="space-between" wrap>
            <AppText variant="strong">{displayName}</AppText>
            <Chip label={statusLabel} tone={dutyColors[status].tone} />
          </Row>
          <Row gap="sm" rowGap="none" justify="space-between" wrap>
            <AppText variant="caption" color="muted">
              {details}
            </AppText>
            <AppText variant="label" isNumeric color={driver.readyAt ? 'text' : TEXT_COLORS[state]}>
              {timeLeft}
            </AppText>
          </Row>
          <ProgressBar fraction={fraction} color={state === 'nearLimit' ? 'warning' : 'accent'} />
          {unsignedLogs && (
            <AppText variant="caption" color="muted">
              {unsignedLogs}
            </AppText>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
