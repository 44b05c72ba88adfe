import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ConsoleTabName } from '../screens/manager/consoleTabs';
import type { AccountParams } from './routes/accountRoutes';

export type TabParams = {
  Home: undefined;
  Hours: undefined;
  Console: { tab?: ConsoleTabName } | undefined;
  Settings: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> } & AccountParams;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
