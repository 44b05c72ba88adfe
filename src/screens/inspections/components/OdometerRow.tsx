import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../../hooks/useFormat';

/** The reading of the report that is shown. */
export function OdometerRow({ odometerKm }: { odometerKm: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      icon="speedometer-outline"
      tone="info"
      title={format.distance(odometerKm)}
      subtitle={t('inspections.odometer.name')}
    />
  );
}
