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
import { PinSettingsRow } from '../report/components/PinSettingsRow';
import { AccountRows } from './components/AccountRows';
import { PreferenceRows } from './components/PreferenceRows';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, fleet } = useAccount();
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
      {user.role === 'manager' && (
        <>
          <SectionTitle>{t('settings.fleet')}</SectionTitle>
          <RowGroup>
            <ListRow
              icon="business-outline"
              tone="info"
              title={t('settings.fleetDetails')}
              onPress={() => navigation.navigate('FleetDetails')}
            />
            <ListRow
              icon="download-outline"
              tone="success"
              title={t('audit.title')}
              subtitle={t('audit.hint')}
              onPress={() => navigation.navigate('AuditExport')}
            />
          </RowGroup>
        </>
      )}
      <SectionTitle>{t('settings.preferences')}</SectionTitle>
      <PreferenceRows />
      <SectionTitle>{t('settings.security')}</SectionTitle>
      <RowGroup>
        {user.role === 'driver' && <PinSettingsRow />}
        <ListRow
          icon="key-outline"
          tone="warning"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
      <SectionTitle>{t('settings.account')}</SectionTitle>
      <AccountRows />
    </Screen>
  );
}
