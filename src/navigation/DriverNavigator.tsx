import type { ReactNode } from 'react';
import { ConnectionPill } from '../components/ConnectionPill';
import { HoursAlertBanner } from '../components/duty/HoursAlertBanner';
import { ScreenChromeContext, type ScreenChrome } from '../components/ScreenChrome';
import { HomeScreen } from '../screens/home/HomeScreen';
import { HoursScreen } from '../screens/hours/HoursScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { listRoutes } from './routes';
import { RouteStack } from './RouteStack';
import type { TabDefinition } from './TabBar';
import { TabNavigator } from './TabNavigator';

const TABS: TabDefinition[] = [
  { name: 'Home', component: HomeScreen, icon: 'home-outline', activeIcon: 'home' },
  { name: 'Hours', component: HoursScreen, icon: 'time-outline', activeIcon: 'time' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings-outline', activeIcon: 'settings' },
];

const CHROME: ScreenChrome = {
  notices: (
    <>
      <ConnectionPill />
      <HoursAlertBanner />
    </>
  ),
};

function DriverTabs(): ReactNode {
  return <TabNavigator tabs={TABS} />;
}

const ROUTES = { Tabs: DriverTabs, ...listRoutes('driver') };

export function DriverNavigator(): ReactNode {
  return (
    <ScreenChromeContext value={CHROME}>
      <RouteStack routes={ROUTES} />
    </ScreenChromeContext>
  );
}
