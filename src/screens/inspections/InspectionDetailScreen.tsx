import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetDvirQuery } from '../../api/generated/endpoints';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card, RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { StackHeader } from '../../components/Headers';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { StoredImage } from '../../components/media/StoredImage';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { DVIR_ITEM_CODES } from '../../domain/inspections/draft';
import { isBlockingDefect, type Inspection } from '../../domain/inspections/reports';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { useAccount } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectLocalInspections } from '../../store/inspectionSelectors';
import { DefectActions } from '../manager/defects/DefectActions';
import { DefectCard } from './components/DefectCard';
import { OdometerRow } from './components/OdometerRow';
import { OutOfServiceBanner } from './components/OutOfServiceBanner';

function InspectionContent({ inspection }: { inspection: Inspection }): ReactNode {
  const { t } = useTranslation();
  const isManager = useAccount().user.role === 'manager';
  const { defects, acknowledgedDefectIds, syncState = 'synced' } = inspection;
  const passedCodes = DVIR_ITEM_CODES.filter(code => !defects.some(defect => defect.code === code));
  return (
    <>
      {syncState !== 'synced' && (
        <Banner
          tone={syncState === 'queued' ? 'neutral' : 'danger'}
          icon="cloud-upload-outline"
          title={t(`inspections.summary.${syncState}`)}
        />
      )}
      {defects.some(isBlockingDefect) && <OutOfServiceBanner unitNo={inspection.unitNo} />}
      <RowGroup>
        <ListRow
          icon="person-outline"
          tone="info"
          title={inspection.driverName}
          subtitle={t('inspections.detail.driver')}
        />
        <OdometerRow odometerKm={inspection.odometerKm} />
      </RowGroup>
      {defects.length > 0 && <SectionTitle>{t('inspections.detail.defects')}</SectionTitle>}
      {defects.map(defect => (
        <DefectCard key={defect.id} defect={defect}>
          {isManager && !defect.resolution && <DefectActions defect={defect} />}
        </DefectCard>
      ))}
      {passedCodes.length > 0 && (
        <>
          <SectionTitle>{t('inspections.detail.passed')}</SectionTitle>
          <Card padding="md">
            <Row gap="sm" wrap>
              {passedCodes.map(code => (
                <Chip
                  key={code}
                  tone="success"
                  icon="checkmark"
                  label={t(`inspections.items.${code}`)}
                />
              ))}
            </Row>
          </Card>
        </>
      )}
      <SectionTitle>{t('inspections.sign.signature')}</SectionTitle>
      <Card padding="md">
        <StoredImage
          fileId={inspection.signatureFileId}
          size="signature"
          accessibilityLabel={t('inspections.sign.signature')}
        />
        {acknowledgedDefectIds.length > 0 && (
          <AppText variant="caption" color="muted">
            {t('inspections.detail.acknowledged', { count: acknowledgedDefectIds.length })}
          </AppText>
        )}
      </Card>
    </>
  );
}

export function InspectionDetailScreen({
  route,
}: StaticScreenProps<{ dvirId: string }>): ReactNode {
  const { dvirId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const localInspection = useAppSelector(state =>
    selectLocalInspections(state).find(({ id }) => id === dvirId),
  );
  const query = useGetDvirQuery(dvirId);
  const inspection = localInspection ?? query.currentData;
  const header = inspection ? (
    <StackHeader
      title={t(`inspections.titles.${inspection.type}`)}
      subtitle={joinDetails(
        t('common.unit', { unitNo: inspection.unitNo }),
        format.dateTime(inspection.signedAt),
      )}
    />
  ) : (
    <StackHeader title={t('inspections.detail.title')} />
  );
  return (
    <Screen header={header} onRefresh={useRefreshAll()}>
      <QueryView<Inspection> query={{ ...query, currentData: inspection }}>
        {data => <InspectionContent inspection={data} />}
      </QueryView>
    </Screen>
  );
}
