import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetConversationQuery, useListUsersQuery } from '../../api/generated/endpoints';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { StackHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { isSilentStatus } from '../../domain/messages';
import { Composer } from './components/Composer';
import { MessageThread } from './components/MessageThread';

export type ConversationParams = { driverId: string };

/** A change of duty status has no socket event. */
const STATUS_POLLING_INTERVAL_MS = 20_000;

/** A manager's view of one driver's conversation. */
export function ConversationScreen({ route }: StaticScreenProps<ConversationParams>): ReactNode {
  const { t } = useTranslation();
  const { driverId } = route.params;
  const conversation = useGetConversationQuery(driverId, {
    pollingInterval: STATUS_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  }).currentData;
  const cachedName = useListUsersQuery().data?.find(({ id }) => id === driverId)?.displayName;
  const name = conversation?.driverName ?? cachedName ?? t('common.tabs.Messages');
  const status = conversation?.isActiveDriver ? conversation.dutyStatus : undefined;
  const footer =
    conversation?.isActiveDriver === false ? (
      <AppText color="muted" align="center">
        {t('messages.inactive')}
      </AppText>
    ) : (
      <Composer key={driverId} driverId={driverId} />
    );
  return (
    <Screen
      header={<StackHeader title={name} subtitle={status && t(`common.statuses.${status}`)} />}
      footer={footer}
      isScrollable={false}
    >
      {status && isSilentStatus(status) && (
        <Banner
          tone="info"
          icon="notifications-off-outline"
          title={t(`messages.silent.${status}`, { name })}
          message={t('messages.silent.message')}
        />
      )}
      <MessageThread driverId={driverId} />
    </Screen>
  );
}
