import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentVehicle } from '../../store/vehicleSelectors';
import { Chip } from '../Chip';
import { Touchable } from '../Touchable';
import { VehicleSheet } from './VehicleSheet';

/** Below this width, in text-scaled points, Home's header has room only for the unit number. */
const FULL_LABEL_WIDTH = 390;

/** Shows the selected vehicle, and opens the choice of another. */
export function VehicleChip(): ReactNode {
  const { t } = useTranslation();
  const vehicle = useAppSelector(selectCurrentVehicle);
  const [isOpen, setIsOpen] = useState(false);
  const label = vehicle ? t('common.unit', { unitNo: vehicle.unitNo }) : t('hours.vehicle.none');
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < FULL_LABEL_WIDTH;
  const compactIcon = isCompact ? 'truck-outline' : undefined;
  return (
    <>
      <Touchable
        accessibilityLabel={`${t('hours.vehicle.label')}, ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <Chip
          label={isCompact ? (vehicle?.unitNo ?? '+') : label}
          tone={vehicle?.outOfService ? 'danger' : 'neutral'}
          icon={vehicle?.outOfService ? 'warning' : compactIcon}
        />
      </Touchable>
      {isOpen && <VehicleSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ target: { flexShrink: 1 } });
