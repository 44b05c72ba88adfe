import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FleetDocument } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/Progress';
import { useAction } from '../../../hooks/useAction';
import { useUserServices } from '../../../hooks/useServices';
import { saveDocument } from '../../../services/files/documents';

type Props = { totalCount: number; unsavedDocuments: FleetDocument[] };

export function OfflineSummary({ totalCount, unsavedDocuments }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const { run, isRunning } = useAction();
  const savedCount = totalCount - unsavedDocuments.length;
  const isComplete = savedCount === totalCount;
  const saveAll = async (): Promise<void> => {
    for (const document of unsavedDocuments) {
      await saveDocument(services, document);
    }
  };
  return (
    <HeroCard>
      <Row>
        <Icon
          name={isComplete ? 'checkmark-circle' : 'cloud-download-outline'}
          size={32}
          color="onHero"
        />
        <Column gap="none" fill>
          <AppText variant="heading" color="onHero">
            {t('documents.savedCount', { savedCount, totalCount })}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {t(isComplete ? 'documents.allSavedHint' : 'documents.savedHint')}
          </AppText>
        </Column>
      </Row>
      <ProgressBar
        fraction={savedCount / totalCount}
        color="heroSuccess"
        trackColor="heroOverlay"
      />
      {!isComplete && (
        <Button
          variant="secondary"
          size="compact"
          label={t('documents.saveAll')}
          isLoading={isRunning}
          onPress={() => run(saveAll, t('documents.allSaved'))}
        />
      )}
    </HeroCard>
  );
}
