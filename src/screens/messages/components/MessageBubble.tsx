import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { StoredImage } from '../../../components/media/StoredImage';
import type { Delivery, ThreadMessage } from '../../../domain/messages';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { useAccount } from '../../../hooks/useServices';
import { useTheme } from '../../../theme/ThemeContext';
import { spacing, type ColorName } from '../../../theme/tokens';

const DELIVERY_STYLES: Record<Delivery, { name: IconName; color: ColorName }> = {
  queued: { name: 'time-outline', color: 'muted' },
  rejected: { name: 'alert-circle', color: 'danger' },
  sent: { name: 'checkmark', color: 'muted' },
  read: { name: 'checkmark-done', color: 'accent' },
};

type Props = { message: ThreadMessage; startsGroup: boolean; onResend(): void };

export function MessageBubble({ message, startsGroup, onResend }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { user } = useAccount();
  const format = useFormat();
  const { delivery, photoId, text } = message;
  // A colleague's message is on the manager's side too, under their name.
  const isOutgoing = message.isFromDriver === (user.role === 'driver');
  const showsName = startsGroup && !message.isFromDriver && message.senderId !== user.id;
  const backgroundColor = isOutgoing ? colors.primary : colors.card;
  return (
    <Column gap="xs" align={isOutgoing ? 'flex-end' : 'flex-start'} style={styles.message}>
      {showsName && (
        <AppText variant="small" color="muted" style={styles.caption}>
          {message.senderName ?? t('messages.formerManager')}
        </AppText>
      )}
      {photoId && (
        <View style={styles.photo}>
          <StoredImage fileId={photoId} size="full" accessibilityLabel={t('messages.photo')} />
        </View>
      )}
      {text ? (
        <View
          style={[
            styles.bubble,
            isOutgoing ? styles.outgoing : styles.incoming,
            { backgroundColor },
          ]}
        >
          <AppText selectable color={isOutgoing ? 'onPrimary' : 'text'}>
            {text}
          </AppText>
        </View>
      ) : null}
      <Row gap="xs" style={styles.caption}>
        <AppText variant="caption" color="muted">
          {joinDetails(
            format.time(message.occurredAt),
            isOutgoing && t(`messages.deliveries.${delivery}`),
          )}
        </AppText>
        {isOutgoing && <Icon size={15} {...DELIVERY_STYLES[delivery]} />}
      </Row>
      {delivery === 'rejected' && (
        <Button size="compact" variant="secondary" label={t('sync.sendAgain')} onPress={onResend} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  photo: { width: '68%' },
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: 20 },
  outgoing: { borderBottomRightRadius: 6 },
  incoming: { borderBottomLeftRadius: 6 },
});
