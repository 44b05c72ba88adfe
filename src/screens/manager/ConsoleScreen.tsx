import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListUsersQuery } from '../../api/generated/endpoints';
import { Button } from '../../components/Button';
import { TabHeader } from '../../components/Headers';
import { PillTabs } from '../../components/PillTabs';
import { Screen } from '../../components/Screen';
import { joinDetails } from '../../domain/text';
import { useAccount } from '../../hooks/useServices';
import { CONSOLE_TABS, type ConsoleTabName } from './consoleTabs';

const TAB_NAMES = Object.keys(CONSOLE_TABS) as ConsoleTabName[];

export function ConsoleScreen({
  route,
}: StaticScreenProps<{ tab?: ConsoleTabName } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fleet } = useAccount();
  const driverCount = useListUsersQuery().data?.filter(
    user => user.active && user.role === 'driver',
  ).length;
  const selectedTab = route.params?.tab ?? 'drivers';
  const TabContent = CONSOLE_TABS[selectedTab];
  const header = (
    <TabHeader
      title={t('common.tabs.Console')}
      subtitle={joinDetails(
        fleet.name,
        driverCount !== undefined && t('console.driverCount', { count: driverCount }),
      )}
      action={
        <Button
          size="compact"
          icon="person-add"
          label={t('console.invite.open')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      <PillTabs
        tabs={TAB_NAMES.map(value => ({ value, label: t(`console.tabs.${value}`) }))}
        selectedValue={selectedTab}
        onSelect={tab => navigation.navigate('Tabs', { screen: 'Console', params: { tab } })}
      />
      <TabContent />
    </Screen>
  );
}
