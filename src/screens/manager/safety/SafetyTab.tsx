import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListSafetyScoresQuery } from '../../../api/generated/endpoints';
import { flattenPages } from '../../../api/pagination';
import {
  useListCoachingTaskPagesInfiniteQuery,
  useListSafetyEventPagesInfiniteQuery,
} from '../../../api/safety';
import { Avatar } from '../../../components/Avatar';
import { CardList } from '../../../components/CardList';
import { Column } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EmptyState } from '../../../components/States';
import { ManagedCoachingCard } from './ManagedCoachingCard';
import { ManagedEventRow } from './ManagedEventRow';
import { SafetyActions } from './SafetyActions';
import { ScoreRow } from './ScoreRow';

function ScoreList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListSafetyScoresQuery();
  const inviteAction = {
    label: t('safety.manager.invite'),
    onPress: () => navigation.navigate('Invite'),
  };
  return (
    <QueryView query={query}>
      {scores => (
        <CardList
          items={scores}
          getKey={entry => entry.driverId}
          renderItem={entry => (
            <ScoreRow
              title={entry.driverName}
              totals={entry}
              leading={<Avatar name={entry.driverName} />}
            />
          )}
          header={scores.length > 0 ? <SafetyActions /> : undefined}
          empty={
            <EmptyState
              icon="people-outline"
              title={t('common.drivers.none')}
              message={t('safety.manager.noScores')}
              action={inviteAction}
            />
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}

function EventList(): ReactNode {
  const { t } = useTranslation();
  const query = useListSafetyEventPagesInfiniteQuery();
  return (
    <QueryView query={query}>
      {data => (
        <CardList
          items={flattenPages(data)}
          getKey={event => event.id}
          renderItem={event => <ManagedEventRow event={event} showsDriver />}
          header={<SafetyActions />}
          empty={
            <EmptyState
              icon="shield-checkmark-outline"
              tone="success"
              title={t('safety.manager.noEventsTitle')}
              message={t('safety.manager.noEventsMessage')}
            />
          }
          onRefresh={query.refetch}
          pagination={query}
        />
      )}
    </QueryView>
  );
}

function CoachingList(): ReactNode {
  const { t } = useTranslation();
  const query = useListCoachingTaskPagesInfiniteQuery();
  return (
    <QueryView query={query}>
      {data => (
        <CardList
          layout="cards"
          items={flattenPages(data)}
          getKey={task => task.id}
          renderItem={task => <ManagedCoachingCard task={task} />}
          header={<SafetyActions />}
          empty={
            <EmptyState
              icon="school-outline"
              tone="violet"
              title={t('safety.manager.noCoachingTitle')}
              message={t('safety.manager.noCoachingMessage')}
            />
          }
          onRefresh={query.refetch}
          pagination={query}
        />
      )}
    </QueryView>
  );
}

const VIEW_NAMES = ['scores', 'events', 'coaching'] as const;
const LISTS = { scores: ScoreList, events: EventList, coaching: CoachingList };

export function SafetyTab(): ReactNode {
  const { t } = useTranslation();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('scores');
  const List = LISTS[viewName];
  return (
    <Column fill>
      <SegmentedControl
        segments={VIEW_NAMES.map(value => ({ value, label: t(`safety.manager.views.${value}`) }))}
        selectedValue={viewName}
        onSelect={name => setViewName(name)}
      />
      <List />
    </Column>
  );
}
