import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRewardsQuery, type Rewards } from '../../api/generated/endpoints';
import { flattenPages } from '../../api/pagination';
import { RowGroup } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { StackHeader } from '../../components/Headers';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormat } from '../../hooks/useFormat';
import { BadgeShelf } from './components/BadgeShelf';
import { KudosRow } from './components/KudosRow';
import { LeaderboardCard } from './components/LeaderboardCard';
import { MilestonesCard } from './components/MilestonesCard';
import { PointsCard } from './components/PointsCard';
import { StreakCard } from './components/StreakCard';
import { useListKudosPagesInfiniteQuery } from '../../api/rewards';

function Scorecard({ rewards }: { rewards: Rewards }): ReactNode {
  const { t } = useTranslation();
  const unearnedBadges = rewards.badges.filter(badge => !badge.awardedAt);
  return (
    <Column>
      <StreakCard rewards={rewards} />
      <BadgeShelf badges={rewards.badges} />
      <SectionTitle>{t('rewards.leaderboard')}</SectionTitle>
      <LeaderboardCard rewards={rewards} />
      <SectionTitle>{t('rewards.weekPoints')}</SectionTitle>
      <PointsCard lines={rewards.pointsLines} />
      {unearnedBadges.length > 0 && (
        <>
          <SectionTitle>{t('rewards.milestones')}</SectionTitle>
          <MilestonesCard badges={unearnedBadges} />
        </>
      )}
      <SectionTitle>{t('rewards.kudos.title')}</SectionTitle>
    </Column>
  );
}

export function RewardsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useGetRewardsQuery();
  const kudosQuery = useListKudosPagesInfiniteQuery();
  const subtitle =
    query.data &&
    t('rewards.weekOf', { date: format.logDate(query.data.weekStartDate, 'monthDay') });
  const emptyFeed = (
    <QueryView query={kudosQuery}>
      {() => (
        <RowGroup>
          <ListRow
            icon="heart-outline"
            title={t('rewards.kudos.emptyTitle')}
            subtitle={t('rewards.kudos.emptyMessage')}
          />
        </RowGroup>
      )}
    </QueryView>
  );
  return (
    <Screen
      header={<StackHeader title={t('rewards.title')} subtitle={subtitle} />}
      isScrollable={false}
    >
      <QueryView query={query}>
        {rewards => (
          <CardList
            items={kudosQuery.data ? flattenPages(kudosQuery.data) : []}
            getKey={kudos => kudos.id}
            renderItem={kudos => <KudosRow kudos={kudos} />}
            header={<Scorecard rewards={rewards} />}
            empty={emptyFeed}
            onRefresh={() => Promise.all([query.refetch(), kudosQuery.refetch()])}
            onEndReached={() => kudosQuery.hasNextPage && kudosQuery.fetchNextPage()}
          />
        )}
      </QueryView>
    </Screen>
  );
}
