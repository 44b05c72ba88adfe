import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/Tile';

export function RewardsTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      label={t('rewards.title')}
      icon="trophy-outline"
      tone="warning"
      onPress={() => navigation.navigate('Rewards')}
    />
  );
}
