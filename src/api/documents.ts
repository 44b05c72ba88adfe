import { api, type DocumentPage } from './generated/endpoints';
import { buildPageParams, CURSOR_PAGINATION } from './pagination';

export const { useDocumentPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    documentPages: build.infiniteQuery<DocumentPage, void, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/documents', params: buildPageParams(pageParam) }),
      providesTags: ['Documents'],
    }),
  }),
});
