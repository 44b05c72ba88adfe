import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPages } from '../../api/pagination';
import { workApi } from '../../api/work';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { StackHeader } from '../../components/Headers';
import { Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { EmptyState } from '../../components/States';
import { mergeInspections } from '../../domain/inspections/reports';
import { selectDvirDraft } from '../../services/work/inspectionDrafts';
import { useAppSelector } from '../../store/hooks';
import { selectLocalInspections } from '../../store/inspectionSelectors';
import { selectCurrentVehicle } from '../../store/vehicleSelectors';
import { DraftCard } from './components/DraftCard';
import { InspectionRow } from './components/InspectionRow';
import { OutOfServiceBanner } from './components/OutOfServiceBanner';

function StartButtons({ hasDraft }: { hasDraft: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (hasDraft) {
    return (
      <Button
        label={t('inspections.draft.continue')}
        onPress={() => navigation.navigate('Inspect')}
      />
    );
  }
  return (
    <Row gap="sm" align="stretch">
      <Button
        fill
        variant="secondary"
        label={t('inspections.types.post')}
        onPress={() => navigation.navigate('Inspect', { type: 'post' })}
      />
      <Button
        fill
        label={t('inspections.types.pre')}
        onPress={() => navigation.navigate('Inspect', { type: 'pre' })}
      />
    </Row>
  );
}

/** The driver's reports. With no signal it lists those on the phone. */
export function InspectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = workApi.useDvirPagesInfiniteQuery({});
  const localInspections = useAppSelector(selectLocalInspections);
  const draft = useAppSelector(selectDvirDraft);
  const vehicle = useAppSelector(selectCurrentVehicle);
  const inspections = mergeInspections(
    query.data ? flattenPages(query.data) : [],
    localInspections,
  );
  const header = (
    <>
      {vehicle?.outOfService && <OutOfServiceBanner unitNo={vehicle.unitNo} />}
      {draft && <DraftCard draft={draft} />}
      {inspections.length > 0 && <SectionTitle>{t('inspections.history')}</SectionTitle>}
      {inspections.length > 0 && query.isError && (
        <AppText variant="caption" color="muted">
          {t('inspections.partialHistory')}
        </AppText>
      )}
    </>
  );
  return (
    <Screen
      header={<StackHeader title={t('inspections.title')} />}
      footer={<StartButtons hasDraft={draft !== undefined} />}
      isScrollable={false}
    >
      <CardList
        items={inspections}
        getKey={inspection => inspection.id}
        renderItem={inspection => <InspectionRow inspection={inspection} />}
        header={header}
        empty={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="construct-outline"
                title={t('inspections.emptyTitle')}
                message={t('inspections.emptyMessage')}
              />
            )}
          </QueryView>
        }
        onRefresh={query.refetch}
        pagination={query}
      />
    </Screen>
  );
}
