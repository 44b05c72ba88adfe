import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/Tile';
import { selectDvirDraft } from '../../../services/work/inspectionDrafts';
import { useAppSelector } from '../../../store/hooks';

export function InspectTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useAppSelector(state => selectDvirDraft(state) !== undefined);
  return (
    <Tile
      label={t('inspections.tile')}
      icon="construct-outline"
      tone="cyan"
      badgeCount={hasDraft ? 1 : 0}
      onPress={() => navigation.navigate('Inspections')}
    />
  );
}
