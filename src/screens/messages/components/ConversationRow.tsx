import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Conversation, Message } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { CountBadge } from '../../../components/CountBadge';
import { Column, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { isSilentStatus } from '../../../domain/messages';
import type { UnixSeconds } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { useAccount } from '../../../hooks/useServices';
import { dutyColors } from '../../../theme/tokens';

export function ConversationRow({
  conversation,
  now,
}: {
  conversation: Conversation;
  now: UnixSeconds;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { user } = useAccount();
  const { driverId, driverName, dutyStatus, unreadCount, lastMessage } = conversation;
  const describeMessage = ({ text, isFromDriver, senderId, senderName }: Message): string => {
    const content = text || t('messages.photo');
    const sender =
      senderId === user.id ? t('messages.you') : (senderName ?? t('messages.formerManager'));
    return isFromDriver ? content : `${sender}: ${content}`;
  };
  const preview = lastMessage ? describeMessage(lastMessage) : t('messages.noMessages');
  const statusLabel =
    conversation.isActiveDriver && isSilentStatus(dutyStatus) && t(`common.statuses.${dutyStatus}`);
  const isUnread = unreadCount > 0;
  const label = [
    driverName,
    statusLabel,
    isUnread && t('messages.unreadCount', { count: unreadCount }),
    preview,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => navigation.navigate('Conversation', { driverId })}
    >
      <Row padding="md">
        <View>
          <Avatar name={driverName} />
          <CountBadge count={unreadCount} />
        </View>
        <Column gap="xs" fill>
          <Row gap="sm" justify="space-between">
            <AppText variant="strong" numberOfLines={1}>
              {driverName}
            </AppText>
            {lastMessage && (
              <AppText variant="caption" color="muted" style={styles.fixed}>
                {format.timeAgo(lastMessage.createdAt, now)}
              </AppText>
            )}
          </Row>
          <Row gap="sm" justify="space-between">
            <AppText
              variant={isUnread ? 'label' : 'caption'}
              color={isUnread ? 'text' : 'muted'}
              numberOfLines={1}
            >
              {preview}
            </AppText>
            {statusLabel && (
              <View>
                <Chip label={statusLabel} tone={dutyColors[dutyStatus].tone} />
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ fixed: { flexShrink: 0 } });
