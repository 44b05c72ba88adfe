import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMarkNotificationReadMutation, type InboxEntry } from '../../api/generated/endpoints';
import type { TabParams } from '../../navigation/types';

const TAB_NAMES: string[] = [
  'Home',
  'Hours',
  'Console',
  'Today',
  'Messages',
  'Settings',
] satisfies (keyof TabParams)[];

/** A notification that the phone made itself has no inbox entry, and so no `id`. */
type Destination = Pick<InboxEntry, 'screen' | 'params'> & { id?: string };

/** Returns a function that marks an inbox entry as read and opens what it is about. */
export function useOpenNotification(): (destination: Destination) => void {
  const navigation = useNavigation();
  const [markRead] = useMarkNotificationReadMutation();
  return useCallback(
    ({ id, screen, params }) => {
      if (id) {
        markRead(id);
      }
      navigation.dispatch(
        TAB_NAMES.includes(screen)
          ? CommonActions.navigate('Tabs', { screen, params }, { pop: true })
          : CommonActions.navigate(screen, params),
      );
    },
    [markRead, navigation],
  );
}
