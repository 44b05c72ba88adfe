import { useGetUnreadCountsQuery, type UnreadCounts } from '../api/generated/endpoints';

const NO_UNREAD: UnreadCounts = { messageCount: 0, notificationCount: 0 };

export function useUnreadCounts(): UnreadCounts {
  return useGetUnreadCountsQuery().data ?? NO_UNREAD;
}
