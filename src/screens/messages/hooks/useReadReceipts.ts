import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useMarkConversationReadMutation, type Message } from '../../../api/generated/endpoints';
import { useAccount, useRuntime } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsOfficerLocked } from '../../../store/officerLockSelectors';
import { conversationHidden, conversationShown } from '../../../store/realtimeSlice';
import { selectIsMoving } from '../../../store/trackingSelectors';

function useIsVisible(): boolean {
  const { lifecycle } = useRuntime().native;
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
  // The driving screen and the officer lock cover a screen that keeps its focus.
  const isCovered = useAppSelector(state => selectIsMoving(state) || selectIsOfficerLocked(state));
  return isFocused && isForeground && !isCovered;
}

/** Marks received messages as read while the user can see them. `messages` are newest first. */
export function useReadReceipts(driverId: string, messages: Message[]): void {
  const dispatch = useAppDispatch();
  const isVisible = useIsVisible();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const isManager = useAccount().user.role === 'manager';
  const [markRead] = useMarkConversationReadMutation();
  const messageId = messages.find(
    ({ isFromDriver, readAt }) => isFromDriver === isManager && !readAt,
  )?.id;

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    dispatch(conversationShown(driverId));
    return () => {
      dispatch(conversationHidden(driverId));
    };
  }, [dispatch, driverId, isVisible]);

  // `isOnline` repeats a receipt that failed with no signal.
  useEffect(() => {
    if (isVisible && messageId) {
      markRead({ driverId, readReceiptRequest: { messageId } });
    }
  }, [driverId, isOnline, isVisible, markRead, messageId]);
}
