import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/Tile';

export function DocumentsTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      label={t('documents.title')}
      icon="folder-open-outline"
      tone="neutral"
      onPress={() => navigation.navigate('Documents')}
    />
  );
}
