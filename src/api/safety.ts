import { api, type CoachingTaskPage, type SafetyEventPage } from './generated/endpoints';
import { buildPageParams, CURSOR_PAGINATION } from './pagination';

export const { useListSafetyEventPagesInfiniteQuery, useListCoachingTaskPagesInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listSafetyEventPages: build.infiniteQuery<SafetyEventPage, void, string>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam }) => ({ url: '/safety-events', params: buildPageParams(pageParam) }),
        providesTags: ['Safety'],
      }),
      listCoachingTaskPages: build.infiniteQuery<CoachingTaskPage, void, string>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam }) => ({ url: '/coaching-tasks', params: buildPageParams(pageParam) }),
        providesTags: ['Safety', 'Training'],
      }),
    }),
  });
