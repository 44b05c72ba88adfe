import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListInboxPagesInfiniteQuery } from '../../api/communication';
import { useMarkInboxReadMutation } from '../../api/generated/endpoints';
import { flattenPages } from '../../api/pagination';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { StackHeader } from '../../components/Headers';
import { useOpenNotification } from '../../components/notifications/useOpenNotification';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useUnreadCounts } from '../../hooks/useUnreadCounts';
import { InboxRow } from './components/InboxRow';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(30);
  const query = useListInboxPagesInfiniteQuery();
  const openNotification = useOpenNotification();
  const [markInboxRead] = useMarkInboxReadMutation();
  const { run, isRunning } = useAction();
  const count = useUnreadCounts().notificationCount;
  const header = (
    <StackHeader
      title={t('notifications.title')}
      subtitle={count > 0 ? t('messages.unreadCount', { count }) : undefined}
    />
  );
  const footer = count > 0 && (
    <Button
      variant="secondary"
      icon="checkmark-done"
      label={t('notifications.markAllRead')}
      isLoading={isRunning}
      onPress={() => run(() => markInboxRead().unwrap())}
    />
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <QueryView query={query}>
        {data => (
          <CardList
            items={flattenPages(data)}
            getKey={entry => entry.id}
            renderItem={entry => (
              <InboxRow
                entry={entry}
                timeLabel={format.timeAgo(entry.createdAt, now)}
                onPress={() => openNotification(entry)}
              />
            )}
            empty={
              <EmptyState
                icon="notifications-outline"
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
            pagination={query}
          />
        )}
      </QueryView>
    </Screen>
  );
}
