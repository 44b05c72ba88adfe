import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listTruckNames, type DayLog } from '../../domain/logbook/dayLog';
import { formatDuration, MINUTE_SECONDS } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectVehicles } from '../../store/vehicleSelectors';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../Layout';

type Props = { day: DayLog; onEdit?(): void };

/** The fields that 49 CFR 395.8(d) requires beside the grid. */
export function DayFieldsCard({ day, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const vehicles = useAppSelector(selectVehicles);
  const fields = [
    [t('logbook.fields.distance'), format.distance(day.distanceKm)],
    [t('logbook.fields.truck'), listTruckNames(day, vehicles).join(', ')],
    [t('logbook.fields.trailer'), day.details.trailer],
    [t('logbook.fields.coDriver'), day.details.coDriver],
    [t('logbook.fields.shippingDocument'), day.details.shippingDocument],
  ];
  if (day.priorOnDutyMinutes !== undefined) {
    fields.push([
      t('logbook.fields.priorOnDuty'),
      formatDuration(day.priorOnDutyMinutes * MINUTE_SECONDS),
    ]);
  }
  return (
    <Card>
      <Row wrap align="flex-start">
        {fields.map(([label, value]) => (
          <Column key={label} gap="none" style={styles.field}>
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <AppText variant={value ? 'strong' : 'body'} color={value ? 'text' : 'muted'}>
              {value || t('logbook.fields.none')}
            </AppText>
          </Column>
        ))}
      </Row>
      {onEdit && (
        <Button
          variant="secondary"
          size="compact"
          icon="create-outline"
          label={t('logbook.fields.edit')}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: '40%' } });
