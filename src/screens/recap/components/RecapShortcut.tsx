import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';

export function RecapShortcut(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="moon-outline"
        tone="violet"
        title={t('rewards.recap.title')}
        subtitle={t('rewards.recap.shortcutHint')}
        onPress={() => navigation.navigate('Recap')}
      />
    </RowGroup>
  );
}
