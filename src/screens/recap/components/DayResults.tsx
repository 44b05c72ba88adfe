import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recap } from '../../../api/generated/endpoints';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { NewBadgeCard } from './NewBadgeCard';

export function DayResults({ recap }: { recap: Recap }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { streak, eventCount, taskCount, points } = recap;
  return (
    <>
      {recap.newBadges.map(badge => (
        <NewBadgeCard key={badge.code} badge={badge} />
      ))}
      <RowGroup>
        <ListRow
          icon="flame"
          tone="warning"
          title={streak > 0 ? t('rewards.streak', { count: streak }) : t('rewards.noStreak')}
          subtitle={t(`rewards.recap.streakStatuses.${recap.safeDayStatus}`)}
          chip={
            points > 0
              ? { tone: 'success', label: t('rewards.recap.points', { points }) }
              : undefined
          }
          onPress={() => navigation.navigate('Rewards')}
        />
        <ListRow
          icon={eventCount > 0 ? 'warning-outline' : 'shield-checkmark-outline'}
          tone={eventCount > 0 ? 'danger' : 'success'}
          title={
            eventCount > 0
              ? t('rewards.recap.events', { count: eventCount })
              : t('rewards.recap.noEvents')
          }
          onPress={() => navigation.navigate('Safety')}
        />
        <ListRow
          icon="checkbox-outline"
          tone="info"
          title={t('rewards.sources.task', { count: taskCount })}
        />
      </RowGroup>
    </>
  );
}
