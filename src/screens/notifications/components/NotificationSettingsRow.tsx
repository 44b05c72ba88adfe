import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetNotificationPreferencesQuery } from '../../../api/generated/endpoints';
import { ListRow } from '../../../components/ListRow';
import { useAppSelector } from '../../../store/hooks';

export function NotificationSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPermitted = useAppSelector(state => state.device.permissions.notifications === 'granted');
  const count = useGetNotificationPreferencesQuery().data?.mutedCategories.length;
  const summary = count ? t('notifications.mutedCount', { count }) : t('notifications.on');
  return (
    <ListRow
      icon="notifications-outline"
      tone="warning"
      title={t('notifications.title')}
      value={isPermitted ? summary : t('notifications.off')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
