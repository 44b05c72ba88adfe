import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/Tile';
import { useUnreadCounts } from '../../../hooks/useUnreadCounts';

export function MessagesTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { messageCount } = useUnreadCounts();
  return (
    <Tile
      label={t('common.tabs.Messages')}
      icon="chatbubbles-outline"
      tone="info"
      badgeCount={messageCount}
      onPress={() => navigation.navigate('Tabs', { screen: 'Messages' })}
    />
  );
}
