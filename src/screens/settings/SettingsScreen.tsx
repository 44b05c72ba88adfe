import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { TabHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { joinDetails } from '../../domain/text';
import { useAccount } from '../../hooks/useServices';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedRecords, selectRejectedRecords } from '../../store/recordSelectors';
import { PreferenceRows } from './components/PreferenceRows';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, fleet } = useAccount();
  const signOut = useSignOut();
  const unsentCount = useAppSelector(
    state => selectQueuedRecords(state).length + selectRejectedRecords(state).length,
  );
  return (
    <Screen header={<TabHeader title={t('common.tabs.Settings')} />}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.displayName} size={52} />}
          title={user.displayName}
          subtitle={joinDetails(t(`common.roles.${user.role}`), fleet.name)}
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
      <SectionTitle>{t('settings.preferences')}</SectionTitle>
      <PreferenceRows />
      <SectionTitle>{t('settings.account')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon="cloud-upload-outline"
          tone={unsentCount > 0 ? 'warning' : 'success'}
          title={t('sync.title')}
          value={
            unsentCount > 0 ? t('sync.unsentCount', { count: unsentCount }) : t('sync.upToDate')
          }
          onPress={() => navigation.navigate('Sync')}
        />
        <ListRow
          icon="log-out-outline"
          tone="danger"
          title={t('settings.signOut')}
          onPress={signOut}
        />
      </RowGroup>
    </Screen>
  );
}
