import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SignatureField } from '../../../components/media/SignatureField';
import { SectionTitle } from '../../../components/SectionTitle';
import {
  acknowledgeDefects,
  buildDvirReport,
  countItems,
  listCheckedItems,
} from '../../../domain/inspections/draft';
import { useAction } from '../../../hooks/useAction';
import { useUserServices } from '../../../hooks/useServices';
import { submitDvir } from '../../../services/work/inspectionDrafts';
import { DefectCard } from '../components/DefectCard';
import { OdometerRow } from '../components/OdometerRow';
import { DVIR_ITEM_ICONS } from '../itemIcons';
import type { InspectionFlow } from '../useInspectionFlow';
import { StepScreen } from './StepScreen';

export function SignatureStep({ flow }: { flow: InspectionFlow }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useUserServices();
  const { run, isRunning } = useAction();
  const { draft, odometer, vehicle } = flow;
  // Defects that were downloaded after the review step are shown here, and acknowledged by signing.
  const unreviewedDefects =
    draft.type === 'pre'
      ? flow.earlierDefects.filter(({ id }) => !draft.acknowledgedDefectIds.includes(id))
      : [];
  const report = buildDvirReport(acknowledgeDefects(draft, unreviewedDefects), odometer);
  const failedItems = listCheckedItems(draft).filter(item => !item.passed);

  const submitReport = async (): Promise<void> => {
    if (
      report &&
      (await run(() => submitDvir(services, draft.id, report), t('inspections.sign.saved')))
    ) {
      navigation.goBack();
    }
  };
  const getBlockerLabel = (): string | undefined => {
    if ('error' in odometer) {
      return t('inspections.odometer.errors.required');
    }
    return report ? undefined : t('inspections.sign.required');
  };
  return (
    <StepScreen
      flow={flow}
      fraction={report ? 1 : 0.5}
      actionLabel={t('inspections.sign.submit')}
      blockerLabel={getBlockerLabel()}
      isLoading={isRunning}
      onAction={submitReport}
    >
      {unreviewedDefects.length > 0 && <SectionTitle>{t('inspections.review.title')}</SectionTitle>}
      {unreviewedDefects.map(defect => (
        <DefectCard key={defect.id} defect={defect} />
      ))}
      <SectionTitle>{t('inspections.sign.title')}</SectionTitle>
      <RowGroup>
        {'odometerKm' in odometer && <OdometerRow odometerKm={odometer.odometerKm} />}
        {failedItems.length === 0 && (
          <ListRow
            icon="checkmark"
            tone="success"
            title={t('inspections.summary.clean')}
            subtitle={t('inspections.sign.result')}
          />
        )}
        {failedItems.map(({ code, defect }) => (
          <ListRow
            key={code}
            icon={DVIR_ITEM_ICONS[code]}
            tone={defect?.unsafe ? 'danger' : 'warning'}
            title={t(`inspections.items.${code}`)}
            subtitle={defect?.note}
          />
        ))}
      </RowGroup>
      {countItems(draft, 'unsafe') > 0 && (
        <Banner
          tone="danger"
          icon="warning"
          title={t('inspections.sign.unsafeTitle', { unitNo: vehicle?.unitNo })}
          message={t('inspections.blocked.message')}
        />
      )}
      <AppText>{t('inspections.sign.statement')}</AppText>
      <SignatureField
        label={t('inspections.sign.signature')}
        fileId={draft.signatureFileId}
        onChange={signatureFileId => flow.updateDraft({ signatureFileId })}
      />
    </StepScreen>
  );
}
