import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ConsoleTabName } from '../screens/manager/consoleTabs';
import type { AccountParams } from './routes/accountRoutes';
import type { LogbookParams } from './routes/logbookRoutes';
import type { MediaParams } from './routes/mediaRoutes';
import type { CommunicationParams } from './routes/communicationRoutes';
import type { WorkParams } from './routes/workRoutes';
import type { SafetyParams } from './routes/safetyRoutes';
import type { TripParams } from './routes/tripRoutes';
import type { ConsoleParams } from './routes/consoleRoutes';

export type TabParams = {
  Home: undefined;
  Hours: undefined;
  Console: { tab?: ConsoleTabName } | undefined;
  Today: undefined;
  Messages: undefined;
  Settings: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> } & AccountParams &
  LogbookParams &
  MediaParams &
  CommunicationParams &
  WorkParams &
  SafetyParams &
  TripParams &
  ConsoleParams;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
