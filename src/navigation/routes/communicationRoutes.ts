import {
  ConversationScreen,
  type ConversationParams,
} from '../../screens/messages/ConversationScreen';
import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';

export type CommunicationParams = {
  Conversation: ConversationParams;
  Inbox: undefined;
  NotificationSettings: undefined;
};

const sharedRoutes = { Inbox: InboxScreen, NotificationSettings: NotificationSettingsScreen };

export const communicationRoutes = {
  driver: sharedRoutes,
  manager: { ...sharedRoutes, Conversation: ConversationScreen },
};
