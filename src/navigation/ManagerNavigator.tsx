import type { ReactNode } from 'react';
import { ConnectionPill } from '../components/ConnectionPill';
import { ScreenChromeContext, type ScreenChrome } from '../components/ScreenChrome';
import { ConsoleScreen } from '../screens/manager/ConsoleScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { listRoutes } from './routes';
import { RouteStack } from './RouteStack';
import type { TabDefinition } from './TabBar';
import { TabNavigator } from './TabNavigator';

const TABS: TabDefinition[] = [
  { name: 'Console', component: ConsoleScreen, icon: 'grid-outline', activeIcon: 'grid' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings-outline', activeIcon: 'settings' },
];

const CHROME: ScreenChrome = { notices: <ConnectionPill /> };

function ManagerTabs(): ReactNode {
  return <TabNavigator tabs={TABS} />;
}

const ROUTES = { Tabs: ManagerTabs, ...listRoutes('manager') };

export function ManagerNavigator(): ReactNode {
  return (
    <ScreenChromeContext value={CHROME}>
      <RouteStack routes={ROUTES} />
    </ScreenChromeContext>
  );
}
