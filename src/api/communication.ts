import { api, type InboxPage, type MessagePage, type SosFlagPage } from './generated/endpoints';
import { buildPageParams, CURSOR_PAGINATION } from './pagination';

export const communicationApi = api.injectEndpoints({
  endpoints: build => ({
    listMessagePages: build.infiniteQuery<MessagePage, string, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: driverId, pageParam }) => ({
        url: `/conversations/${driverId}/messages`,
        params: buildPageParams(pageParam),
      }),
      providesTags: ['Messages'],
    }),
    listInboxPages: build.infiniteQuery<InboxPage, void, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/notifications', params: buildPageParams(pageParam) }),
      providesTags: ['Notifications'],
    }),
    listSosFlagPages: build.infiniteQuery<SosFlagPage, void, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/sos-flags', params: buildPageParams(pageParam) }),
      providesTags: ['Sos'],
    }),
  }),
});

export const {
  useListMessagePagesInfiniteQuery,
  useListInboxPagesInfiniteQuery,
  useListSosFlagPagesInfiniteQuery,
} = communicationApi;
