import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Defect, DefectResolution } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Column, Row } from '../../../components/Layout';
import { StoredImage } from '../../../components/media/StoredImage';
import { TintedIcon } from '../../../components/TintedIcon';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { DVIR_ITEM_ICONS } from '../itemIcons';

type Props = PropsWithChildren<{ defect: Defect; showsVehicle?: boolean }>;

function ResolutionBanner({ resolution }: { resolution: DefectResolution }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const attribution = joinDetails(resolution.resolverName, format.dateTime(resolution.resolvedAt));
  return (
    <Banner
      tone="success"
      icon="checkmark-circle"
      title={t(`inspections.outcomes.${resolution.outcome}`)}
      message={resolution.note ? `${resolution.note}\n${attribution}` : attribution}
    />
  );
}

/** A defect with its photos and resolution. `children` are its actions. */
export function DefectCard({ defect, showsVehicle, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const severityTone = defect.unsafe ? 'danger' : 'warning';
  const tone = defect.resolution ? 'neutral' : severityTone;
  return (
    <Card padding="md">
      <Row>
        <TintedIcon icon={DVIR_ITEM_ICONS[defect.code]} tone={tone} size="small" />
        <Column gap="none" fill>
          <Row gap="xs" justify="space-between" wrap>
            <AppText variant="strong">
              {joinDetails(
                showsVehicle && t('common.unit', { unitNo: defect.unitNo }),
                t(`inspections.items.${defect.code}`),
              )}
            </AppText>
            <Chip
              tone={tone}
              label={t(defect.unsafe ? 'inspections.results.unsafe' : 'inspections.results.defect')}
            />
          </Row>
          <AppText variant="caption" color="muted">
            {joinDetails(defect.reporterName, format.dateTime(defect.reportedAt))}
          </AppText>
        </Column>
      </Row>
      <AppText>{defect.note}</AppText>
      {defect.photoFileIds.length > 0 && (
        <Row gap="sm" wrap>
          {defect.photoFileIds.map((fileId, index) => (
            <StoredImage
              key={fileId}
              fileId={fileId}
              size="thumbnail"
              accessibilityLabel={t('inspections.defect.photo', { number: index + 1 })}
            />
          ))}
        </Row>
      )}
      {defect.resolution && <ResolutionBanner resolution={defect.resolution} />}
      {!defect.resolution && !children && (
        <AppText variant="label" tone={tone}>
          {t('inspections.defect.open')}
        </AppText>
      )}
      {children}
    </Card>
  );
}
