import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { useListMessagePagesInfiniteQuery } from '../../../api/communication';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { EmptyState, Skeleton } from '../../../components/States';
import { buildThread, type ThreadMessage } from '../../../domain/messages';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useAccount, useUserServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../store/hooks';
import { createRecordsSelector } from '../../../store/recordSelectors';
import { useReadReceipts } from '../hooks/useReadReceipts';
import { MessageBubble } from './MessageBubble';

/** Covers a socket that is down. */
const POLLING_INTERVAL_MS = 60_000;

const selectMessageRecords = createRecordsSelector('message');

export function MessageThread({ driverId }: { driverId: string }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { outbox } = useUserServices();
  const { run } = useAction();
  const format = useFormat();
  const today = format.date(useNow(60));
  const query = useListMessagePagesInfiniteQuery(driverId, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const records = useAppSelector(selectMessageRecords).filter(
    ({ item }) => item.payload.driverId === driverId,
  );
  const messages = buildThread(query.currentData?.pages ?? [], records, user);
  useReadReceipts(driverId, messages);

  if (messages.length === 0) {
    return (
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('messages.noMessages')}
              message={t(`messages.${user.role}EmptyMessage`)}
            />
          )}
        </QueryView>
      </ScrollView>
    );
  }

  const resendMessage = (messageId: string): void => {
    const record = records.find(({ item }) => item.id === messageId);
    if (record) {
      run(() => outbox.requeue(record.item));
    }
  };
  const renderMessage = (message: ThreadMessage, previous?: ThreadMessage): ReactElement => {
    const date = format.date(message.occurredAt);
    const startsDay = !previous || format.date(previous.occurredAt) !== date;
    return (
      <View>
        {startsDay && (
          <Row justify="center" padding="sm">
            <Chip label={date === today ? t('messages.today') : date} />
          </Row>
        )}
        <MessageBubble
          message={message}
          startsGroup={startsDay || previous.senderId !== message.senderId}
          onResend={() => resendMessage(message.id)}
        />
      </View>
    );
  };
  const loadEarlierMessages = (): unknown =>
    query.hasNextPage ? query.fetchNextPage() : query.refetch();
  const historyState = query.isError ? (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('messages.historyUnavailable')}
      action={{ label: t('common.retry'), onPress: loadEarlierMessages }}
    />
  ) : (
    <Skeleton rowCount={1} />
  );
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={messages}
      keyExtractor={message => message.id}
      renderItem={({ item, index }) => renderMessage(item, messages[index + 1])}
      ListFooterComponent={query.hasNextPage || !query.currentData ? historyState : undefined}
      onEndReached={() => query.hasNextPage && !query.isError && query.fetchNextPage()}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
