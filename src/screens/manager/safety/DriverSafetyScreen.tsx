import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSafetySummaryQuery, useListUsersQuery } from '../../../api/generated/endpoints';
import { RowGroup } from '../../../components/Card';
import { StackHeader } from '../../../components/Headers';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { ScoreCard } from '../../safety/components/ScoreCard';
import { ScoreChart } from '../../safety/components/ScoreChart';
import { useIsActiveDriver } from '../drivers/useIsActiveDriver';
import { ManagedCoachingCard } from './ManagedCoachingCard';
import { ManagedEventRow } from './ManagedEventRow';
import { SafetyActions } from './SafetyActions';

export type DriverSafetyParams = { driverId: string };

export function DriverSafetyScreen({ route }: StaticScreenProps<DriverSafetyParams>): ReactNode {
  const { driverId } = route.params;
  const { t } = useTranslation();
  const query = useGetSafetySummaryQuery(driverId);
  const driver = useListUsersQuery().data?.find(user => user.id === driverId);
  const isActiveDriver = useIsActiveDriver(driverId);
  return (
    <Screen
      header={
        <StackHeader
          title={driver?.displayName ?? t('safety.title')}
          subtitle={t('safety.period')}
        />
      }
      footer={isActiveDriver && <SafetyActions driverId={driverId} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {summary => (
          <>
            <ScoreCard summary={summary} />
            <ScoreChart history={summary.history} />
            <SectionTitle>{t('safety.manager.views.events')}</SectionTitle>
            <RowGroup>
              {summary.events.map(event => (
                <ManagedEventRow key={event.id} event={event} />
              ))}
              {summary.events.length === 0 && (
                <ListRow
                  icon="shield-checkmark-outline"
                  tone="success"
                  title={t('safety.manager.noEventsTitle')}
                />
              )}
            </RowGroup>
            {summary.coachingTasks.length > 0 && (
              <SectionTitle>{t('safety.coaching.title')}</SectionTitle>
            )}
            {summary.coachingTasks.map(task => (
              <ManagedCoachingCard key={task.id} task={task} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
