import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetLeaderboardQuery } from '../../../api/generated/endpoints';
import { flattenPages } from '../../../api/pagination';
import { useListKudosPagesInfiniteQuery } from '../../../api/rewards';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { Column } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EmptyState } from '../../../components/States';
import { KudosRow } from '../../rewards/components/KudosRow';
import { LeaderboardRow } from '../../rewards/components/LeaderboardRow';

function SendKudosButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="heart-outline"
      label={t('rewards.kudos.send')}
      onPress={() => navigation.navigate('KudosForm', {})}
    />
  );
}

function SentKudosList(): ReactNode {
  const { t } = useTranslation();
  const query = useListKudosPagesInfiniteQuery();
  return (
    <QueryView query={query}>
      {data => (
        <CardList
          items={flattenPages(data)}
          getKey={kudos => kudos.id}
          renderItem={kudos => <KudosRow kudos={kudos} />}
          header={<SendKudosButton />}
          empty={
            <EmptyState
              icon="heart-outline"
              tone="danger"
              title={t('rewards.kudos.emptyTitle')}
              message={t('rewards.kudos.managerEmptyMessage')}
            />
          }
          onRefresh={query.refetch}
          pagination={query}
        />
      )}
    </QueryView>
  );
}

function FleetLeaderboard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetLeaderboardQuery();
  const inviteAction = {
    label: t('console.invite.title'),
    onPress: () => navigation.navigate('Invite'),
  };
  return (
    <QueryView query={query}>
      {entries => (
        <CardList
          items={entries}
          getKey={entry => entry.driverId}
          renderItem={entry => <LeaderboardRow entry={entry} />}
          header={entries.length > 0 ? <SendKudosButton /> : undefined}
          footer={
            <AppText variant="caption" color="muted" align="center">
              {t('rewards.leaderboardPeriod')}
            </AppText>
          }
          empty={
            <EmptyState
              icon="trophy-outline"
              tone="warning"
              title={t('common.drivers.none')}
              action={inviteAction}
            />
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}

export function KudosTab(): ReactNode {
  const { t } = useTranslation();
  const [viewName, setViewName] = useState<'sent' | 'leaderboard'>('sent');
  return (
    <Column fill>
      <SegmentedControl
        segments={[
          { value: 'sent', label: t('rewards.kudos.sent') },
          { value: 'leaderboard', label: t('rewards.leaderboard') },
        ]}
        selectedValue={viewName}
        onSelect={name => setViewName(name)}
      />
      {viewName === 'sent' ? <SentKudosList /> : <FleetLeaderboard />}
    </Column>
  );
}
