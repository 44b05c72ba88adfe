import type { ReactNode } from 'react';
import { ConnectionPill } from '../components/ConnectionPill';
import { ScreenChromeContext, type ScreenChrome } from '../components/ScreenChrome';
import { ConsoleScreen } from '../screens/manager/ConsoleScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { listRoutes } from './routes';
import { RouteStack } from './RouteStack';
import type { TabDefinition } from './TabBar';
import { TabNavigator } from './TabNavigator';
import { SosAlertBanner } from '../components/sos/SosAlertBanner';
import { NotificationRouter } from '../components/notifications/NotificationRouter';
import { ConversationsScreen } from '../screens/messages/ConversationsScreen';
import { UnreadMessagesBadge } from '../screens/messages/components/UnreadMessagesBadge';
import { TodayScreen } from '../screens/manager/today/TodayScreen';

const TABS: TabDefinition[] = [
  { name: 'Today', component: TodayScreen, icon: 'speedometer-outline', activeIcon: 'speedometer' },
  { name: 'Console', component: ConsoleScreen, icon: 'grid-outline', activeIcon: 'grid' },
  {
    name: 'Messages',
    component: ConversationsScreen,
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
      <SosAlertBanner />
    </>
  ),
};

function ManagerTabs(): ReactNode {
  return <TabNavigator tabs={TABS} />;
}

const ROUTES = { Tabs: ManagerTabs, ...listRoutes('manager') };

export function ManagerNavigator(): ReactNode {
  return (
    <ScreenChromeContext value={CHROME}>
      <RouteStack routes={ROUTES} />
      <NotificationRouter />
    </ScreenChromeContext>
  );
}
