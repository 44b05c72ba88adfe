import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentVehicle } from '../../../store/vehicleSelectors';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

export function DrivingStatusPill(): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const vehicle = useAppSelector(selectCurrentVehicle);
  const isOutOfService = vehicle?.outOfService;
  const tone = isOutOfService ? 'danger' : 'success';
  const status = t(isOutOfService ? 'common.outOfService' : 'common.statuses.D');
  return (
    <Row gap="sm" style={[styles.pill, { backgroundColor: tones[tone].background }]}>
      <Icon name={isOutOfService ? 'warning' : 'ellipse'} size={12} tone={tone} />
      <AppText variant="strong" tone={tone} numberOfLines={1}>
        {vehicle ? `${status} · ${t('common.unit', { unitNo: vehicle.unitNo })}` : status}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
