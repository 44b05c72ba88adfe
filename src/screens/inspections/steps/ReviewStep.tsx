import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { SectionTitle } from '../../../components/SectionTitle';
import { acknowledgeDefects } from '../../../domain/inspections/draft';
import { DefectCard } from '../components/DefectCard';
import type { InspectionFlow } from '../useInspectionFlow';
import { StepScreen } from './StepScreen';

export function ReviewStep({ flow }: { flow: InspectionFlow }): ReactNode {
  const { t } = useTranslation();
  return (
    <StepScreen
      flow={flow}
      actionLabel={t('inspections.review.acknowledge')}
      onAction={() => flow.goForward(acknowledgeDefects(flow.draft, flow.earlierDefects))}
    >
      <Column gap="xs">
        <SectionTitle>{t('inspections.review.title')}</SectionTitle>
        <AppText variant="caption" color="muted">
          {t('inspections.review.message')}
        </AppText>
      </Column>
      {flow.earlierDefects.map(defect => (
        <DefectCard key={defect.id} defect={defect} />
      ))}
    </StepScreen>
  );
}
