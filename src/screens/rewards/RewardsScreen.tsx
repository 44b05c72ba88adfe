import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRewardsQuery, type Rewards } from '../../api/generated/endpoints';
import { flattenPages } from '../../api/pagination';
import { useListKudosPagesInfiniteQuery } from '../../api/rewards';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { StackHeader } from '../../components/Headers';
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

const COLLAPSED_KUDOS_COUNT = 3;

function RewardsList({
  rewards,
  onRefresh,
}: {
  rewards: Rewards;
  onRefresh(): unknown;
}): ReactNode {
  const { t } = useTranslation();
  const kudosQuery = useListKudosPagesInfiniteQuery();
  const [isExpanded, setIsExpanded] = useState(false);
  const loadedKudos = kudosQuery.data ? flattenPages(kudosQuery.data) : [];
  const unearnedBadges = rewards.badges.filter(badge => !badge.awardedAt);
  const header = (
    <>
      <StreakCard rewards={rewards} />
      <BadgeShelf badges={rewards.badges} />
      <SectionTitle>{t('rewards.leaderboard')}</SectionTitle>
      <LeaderboardCard rewards={rewards} />
      <SectionTitle>{t('rewards.kudos.title')}</SectionTitle>
    </>
  );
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
  const footer = (
    <>
      {!isExpanded && loadedKudos.length > COLLAPSED_KUDOS_COUNT && (
        <Button
          variant="text"
          label={t('rewards.kudos.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <SectionTitle>{t('rewards.weekPoints')}</SectionTitle>
      <PointsCard lines={rewards.pointsLines} />
      {unearnedBadges.length > 0 && (
        <>
          <SectionTitle>{t('rewards.milestones')}</SectionTitle>
          <MilestonesCard badges={unearnedBadges} />
        </>
      )}
    </>
  );
  return (
    <CardList
      items={isExpanded ? loadedKudos : loadedKudos.slice(0, COLLAPSED_KUDOS_COUNT)}
      getKey={kudos => kudos.id}
      renderItem={kudos => <KudosRow kudos={kudos} />}
      header={header}
      empty={emptyFeed}
      footer={footer}
      onRefresh={() => Promise.all([onRefresh(), kudosQuery.refetch()])}
      pagination={isExpanded ? kudosQuery : undefined}
    />
  );
}

export function RewardsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useGetRewardsQuery();
  const subtitle =
    query.data &&
    t('rewards.weekOf', { date: format.logDate(query.data.weekStartDate, 'monthDay') });
  return (
    <Screen
      header={<StackHeader title={t('rewards.title')} subtitle={subtitle} />}
      isScrollable={false}
    >
      <QueryView query={query}>
        {rewards => <RewardsList rewards={rewards} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
