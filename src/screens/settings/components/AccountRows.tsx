import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useSignOut } from '../../../hooks/useSignOut';
import { useAppSelector } from '../../../store/hooks';
import { selectUnsentCount } from '../../../store/unsentSelectors';

export function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const unsentCount = useAppSelector(selectUnsentCount);
  return (
    <RowGroup>
      <ListRow
        icon="cloud-upload-outline"
        tone={unsentCount > 0 ? 'warning' : 'success'}
        title={t('sync.title')}
        value={unsentCount > 0 ? t('sync.unsentCount', { count: unsentCount }) : t('sync.upToDate')}
        onPress={() => navigation.navigate('Sync')}
      />
      <ListRow
        icon="information-circle-outline"
        tone="info"
        title={t('settings.about.title')}
        onPress={() => navigation.navigate('About')}
      />
      <ListRow icon="log-out-outline" title={t('settings.signOut')} onPress={signOut} />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t('settings.deletion.open')}
        onPress={() => navigation.navigate('DataDeletion')}
      />
    </RowGroup>
  );
}
