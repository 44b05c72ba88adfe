import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/Tile';

export function HoursTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      label={t('common.tabs.Hours')}
      icon="time-outline"
      tone="info"
      onPress={() => navigation.navigate('Tabs', { screen: 'Hours' })}
    />
  );
}
