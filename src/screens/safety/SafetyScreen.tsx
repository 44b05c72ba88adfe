import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SafetyEvent, SafetySummary } from '../../api/generated/endpoints';
import { RowGroup } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { countOpenSafetyItems } from '../../domain/safety/responses';
import { CoachingRow } from './components/CoachingRow';
import { EventActions } from './components/EventActions';
import { EventCard } from './components/EventCard';
import { ScoreCard } from './components/ScoreCard';
import { ScoreChart } from './components/ScoreChart';
import { useOwnSafety } from './useOwnSafety';

function EventSection({ title, events }: { title: string; events: SafetyEvent[] }): ReactNode {
  return (
    events.length > 0 && (
      <>
        <SectionTitle>{title}</SectionTitle>
        {events.map(event => (
          <EventCard key={event.id} event={event}>
            <EventActions event={event} />
          </EventCard>
        ))}
      </>
    )
  );
}

function SafetyOverview({ summary }: { summary: SafetySummary }): ReactNode {
  const { events, coachingTasks } = summary;
  const { t } = useTranslation();
  const tipType = events[0]?.type;
  return (
    <>
      <ScoreCard summary={summary} />
      <ScoreChart history={summary.history} />
      {countOpenSafetyItems(summary) === 0 && (
        <RowGroup>
          <ListRow
            icon="checkmark-done"
            tone="success"
            title={t('safety.allClearTitle')}
            subtitle={t('safety.allClearMessage')}
          />
        </RowGroup>
      )}
      <EventSection
        title={t('safety.toReview')}
        events={events.filter(event => !event.acknowledgedAt)}
      />
      {coachingTasks.length > 0 && (
        <>
          <SectionTitle>{t('safety.coaching.title')}</SectionTitle>
          <RowGroup>
            {coachingTasks.map(task => (
              <CoachingRow key={task.id} task={task} />
            ))}
          </RowGroup>
        </>
      )}
      <EventSection
        title={t('safety.reviewed')}
        events={events.filter(event => event.acknowledgedAt)}
      />
      <RowGroup>
        {tipType && (
          <ListRow
            icon="bulb-outline"
            tone="warning"
            title={t('safety.tipTitle')}
            subtitle={t(`safety.tips.${tipType}`)}
          />
        )}
        <ListRow
          icon="calculator-outline"
          tone="info"
          title={t('safety.explanationTitle')}
          subtitle={t('safety.explanation')}
        />
      </RowGroup>
    </>
  );
}

export function SafetyScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnSafety();
  return (
    <Screen
      header={<StackHeader title={t('safety.title')} subtitle={t('safety.period')} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{summary => <SafetyOverview summary={summary} />}</QueryView>
    </Screen>
  );
}
