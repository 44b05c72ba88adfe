import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListDriverTrainingResultsQuery } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormat } from '../../../hooks/useFormat';
import { ProgressRow } from '../../training/components/ProgressRow';
import { describeProgress } from '../../training/describeTraining';

const COLLAPSED_ROW_COUNT = 4;

type Props = { driverId: string };

export function DriverTrainingSection({ driverId }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const query = useListDriverTrainingResultsQuery(driverId);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <SectionTitle>{t('training.title')}</SectionTitle>
      <QueryView query={query}>
        {results => (
          <RowGroup>
            {results.length === 0 && (
              <ListRow icon="school-outline" title={t('training.library.noDriverTraining')} />
            )}
            {(isExpanded ? results : results.slice(0, COLLAPSED_ROW_COUNT)).map(
              ({ moduleId, moduleTitle, progress }) => (
                <ProgressRow
                  key={moduleId}
                  title={moduleTitle}
                  subtitle={describeProgress(t, format, progress)}
                  progress={progress}
                  onPress={() => navigation.navigate('TrainingModuleDetail', { moduleId })}
                />
              ),
            )}
            {!isExpanded && results.length > COLLAPSED_ROW_COUNT && (
              <Button
                variant="text"
                label={t('training.library.showAll', { total: results.length })}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
