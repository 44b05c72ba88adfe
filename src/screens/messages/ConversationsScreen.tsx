import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListConversationsQuery } from '../../api/generated/endpoints';
import { CardList } from '../../components/CardList';
import { TabHeader } from '../../components/Headers';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { EmptyState } from '../../components/States';
import { matchesSearch } from '../../domain/text';
import { useNow } from '../../hooks/useNow';
import { useAccount } from '../../hooks/useServices';
import { ConversationRow } from './components/ConversationRow';

/** A change of duty status has no socket event. */
const STATUS_POLLING_INTERVAL_MS = 60_000;

export function ConversationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fleet } = useAccount();
  const now = useNow(30);
  const [searchText, setSearchText] = useState('');
  const query = useListConversationsQuery(undefined, {
    pollingInterval: STATUS_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const noDrivers = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('messages.noDriversTitle')}
      message={t('messages.noDriversMessage')}
      action={{ label: t('messages.invite'), onPress: () => navigation.navigate('Invite') }}
    />
  );
  const noMatches = (
    <EmptyState icon="search-outline" tone="neutral" title={t('common.noMatches')} />
  );
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Messages')}
          subtitle={fleet.name}
          action={<NotificationBell />}
        />
      }
      isScrollable={false}
    >
      <QueryView query={query}>
        {conversations => (
          <CardList
            items={conversations.filter(({ driverName, lastMessage }) =>
              matchesSearch(searchText, driverName, lastMessage?.text),
            )}
            getKey={conversation => conversation.driverId}
            renderItem={conversation => <ConversationRow conversation={conversation} now={now} />}
            header={
              conversations.length > 0 ? (
                <SearchField
                  label={t('messages.search')}
                  value={searchText}
                  onChange={setSearchText}
                />
              ) : undefined
            }
            empty={conversations.length > 0 ? noMatches : noDrivers}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
