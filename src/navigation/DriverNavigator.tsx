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
import { DrivingOverlay } from '../screens/driving/DrivingOverlay';
import { PermissionBanner } from '../components/tracking/PermissionBanner';
import { SosTabButton } from '../components/sos/SosTabButton';
import { SosHeaderButton } from '../components/sos/SosHeaderButton';
import { SosStatusBanner } from '../components/sos/SosStatusBanner';
import { SosSheetHost } from '../components/sos/SosSheetHost';
import { NotificationRouter } from '../components/notifications/NotificationRouter';
import { DriverMessagesScreen } from '../screens/messages/DriverMessagesScreen';
import { UnreadMessagesBadge } from '../screens/messages/components/UnreadMessagesBadge';
import { RecapPrompt } from '../screens/recap/components/RecapPrompt';

const TABS: TabDefinition[] = [
  { name: 'Home', component: HomeScreen, icon: 'home-outline', activeIcon: 'home' },
  { name: 'Hours', component: HoursScreen, icon: 'time-outline', activeIcon: 'time' },
  {
    name: 'Messages',
    component: DriverMessagesScreen,
    icon: 'chatbubbles-outline',
    activeIcon: 'chatbubbles',
    Badge: UnreadMessagesBadge,
  },
  { name: 'Settings', component: SettingsScreen, icon: 'settings-outline', activeIcon: 'settings' },
];

const CHROME: ScreenChrome = {
  notices: (
    <>
      <ConnectionPill />
      <SosStatusBanner />
      <HoursAlertBanner />
      <PermissionBanner />
    </>
  ),
  headerAction: <SosHeaderButton />,
};

function DriverTabs(): ReactNode {
  return <TabNavigator tabs={TABS} centerAction={<SosTabButton />} />;
}

const ROUTES = { Tabs: DriverTabs, ...listRoutes('driver') };

export function DriverNavigator(): ReactNode {
  return (
    <ScreenChromeContext value={CHROME}>
      <RouteStack routes={ROUTES} />
      <DrivingOverlay />
      <SosSheetHost />
      <RecapPrompt />
      <NotificationRouter />
    </ScreenChromeContext>
  );
}
