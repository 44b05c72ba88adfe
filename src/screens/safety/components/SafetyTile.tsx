import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/Tile';
import { countOpenSafetyItems } from '../../../domain/safety/responses';
import { useOwnSafety } from '../useOwnSafety';

export function SafetyTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useOwnSafety().currentData;
  return (
    <Tile
      label={t('safety.title')}
      icon="shield-checkmark-outline"
      tone="success"
      badgeCount={summary && countOpenSafetyItems(summary)}
      onPress={() => navigation.navigate('Safety')}
    />
  );
}
