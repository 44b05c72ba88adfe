import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OdometerReading } from '../../../api/generated/endpoints';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import type { Tone } from '../../../theme/tokens';

type Props = { reading: OdometerReading; tone?: Tone };

export function LastReadingCard({ reading, tone = 'info' }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RowGroup>
      <ListRow
        icon="speedometer-outline"
        tone={tone}
        title={format.distance(reading.odometerKm)}
        subtitle={joinDetails(
          t('inspections.odometer.lastReading'),
          format.dateTime(reading.signedAt),
        )}
      />
    </RowGroup>
  );
}
