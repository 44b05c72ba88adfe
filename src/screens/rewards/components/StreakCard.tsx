import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rewards } from '../../../api/generated/endpoints';
import { HeroCard } from '../../../components/HeroCard';
import { HeroFigures } from '../../../components/HeroFigures';
import { useFormat } from '../../../hooks/useFormat';
import { HeroHeadline } from './HeroHeadline';

export function StreakCard({ rewards }: { rewards: Rewards }): ReactNode {
  const { streak, badges, ownEntry, safetyScore } = rewards;
  const { t } = useTranslation();
  const format = useFormat();
  const nextBadge = badges.find(
    ({ code, awardedAt }) => (code === 'streak7' || code === 'streak30') && !awardedAt,
  );
  return (
    <HeroCard>
      <HeroHeadline
        icon="flame"
        title={streak > 0 ? t('rewards.streak', { count: streak }) : t('rewards.noStreak')}
        message={
          nextBadge
            ? t('rewards.daysToBadge', { count: nextBadge.target - nextBadge.progress })
            : t('rewards.allStreakBadges')
        }
      />
      <HeroFigures
        figures={[
          { label: t('rewards.points'), value: format.number(ownEntry.points) },
          { label: t('rewards.fleetRank'), value: `#${ownEntry.rank}` },
          { label: t('rewards.safetyScore'), value: String(safetyScore ?? '–') },
        ]}
      />
    </HeroCard>
  );
}
