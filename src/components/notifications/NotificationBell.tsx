import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadCounts } from '../../hooks/useUnreadCounts';
import { IconButton } from '../IconButton';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCounts().notificationCount;
  const label = t('notifications.title');
  return (
    <IconButton
      icon="notifications-outline"
      badgeCount={count}
      accessibilityLabel={count > 0 ? t('common.labelWithCount', { label, count }) : label}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
