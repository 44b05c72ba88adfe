import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { joinDetails } from '../../../domain/text';
import { createFormatters } from '../../../i18n/formatters';
import { useAppSelector } from '../../../store/hooks';
import { selectLocalInspections } from '../../../store/inspectionSelectors';
import { selectFleet } from '../../../store/logbookSelectors';

/** The driver's latest report for a roadside official: from this phone, in English and miles. */
export function LatestInspectionSummary(): ReactNode {
  const t = useTranslation().i18n.getFixedT('en');
  const { timezone } = useAppSelector(selectFleet);
  const inspections = useAppSelector(selectLocalInspections);
  const inspection = inspections[inspections.length - 1];
  const format = createFormatters({ t, language: 'en', timezone, distanceUnit: 'mi' });
  return (
    <Card gap="sm">
      <AppText variant="heading" role="heading">
        {t('inspections.roadside.title')}
      </AppText>
      {inspection ? (
        <>
          <AppText variant="strong">
            {joinDetails(
              t(`inspections.types.${inspection.type}`),
              t('common.unit', { unitNo: inspection.unitNo }),
              format.distance(inspection.odometerKm),
            )}
          </AppText>
          <AppText>
            {t('inspections.roadside.signed', {
              name: inspection.driverName,
              time: format.dateTime(inspection.signedAt),
            })}
          </AppText>
          {inspection.defects.length === 0 && (
            <AppText variant="strong">{t('inspections.summary.clean')}</AppText>
          )}
          {inspection.defects.map(({ id, code, note, unsafe, resolution }) => (
            <Column key={id} gap="none">
              <AppText variant="strong">
                {joinDetails(
                  t(`inspections.items.${code}`),
                  t(unsafe ? 'inspections.results.unsafe' : 'inspections.results.defect'),
                )}
              </AppText>
              <AppText>{note}</AppText>
              <AppText>
                {resolution
                  ? joinDetails(
                      t(`inspections.outcomes.${resolution.outcome}`),
                      format.dateTime(resolution.resolvedAt),
                      resolution.resolverName,
                    )
                  : t('inspections.defect.open')}
              </AppText>
            </Column>
          ))}
        </>
      ) : (
        <AppText>{t('inspections.roadside.none')}</AppText>
      )}
    </Card>
  );
}
