import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rewards } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LeaderboardRow } from './LeaderboardRow';

const COLLAPSED_ENTRY_COUNT = 5;

/** The leaders, expandable to the top 50. The driver's own row is always there. */
export function LeaderboardCard({ rewards }: { rewards: Rewards }): ReactNode {
  const { leaderboard, ownEntry } = rewards;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = isExpanded ? leaderboard : leaderboard.slice(0, COLLAPSED_ENTRY_COUNT);
  return (
    <Card padding="xs" gap="none">
      {entries.map(entry => (
        <LeaderboardRow key={entry.driverId} entry={entry} />
      ))}
      {!entries.some(entry => entry.driverId === ownEntry.driverId) && (
        <LeaderboardRow entry={ownEntry} />
      )}
      {leaderboard.length > COLLAPSED_ENTRY_COUNT && (
        <Button
          variant="text"
          label={
            isExpanded
              ? t('rewards.showFewer')
              : t('rewards.showTop', { entryCount: leaderboard.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
