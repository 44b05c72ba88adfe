import {
  api,
  type DefectPage,
  type DvirPage,
  type ListDefectsApiArg,
  type ListDvirsApiArg,
  type ListTasksApiArg,
  type TaskPage,
} from './generated/endpoints';
import { buildPageParams, CURSOR_PAGINATION } from './pagination';

export type DvirFilter = Omit<ListDvirsApiArg, 'cursor'>;
type DefectFilter = Omit<ListDefectsApiArg, 'cursor'>;
export type TaskFilter = Omit<ListTasksApiArg, 'cursor'>;

export const workApi = api.injectEndpoints({
  endpoints: build => ({
    dvirPages: build.infiniteQuery<DvirPage, DvirFilter, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/dvirs',
        params: { ...queryArg, ...buildPageParams(pageParam) },
      }),
      providesTags: ['Inspections'],
    }),
    defectPages: build.infiniteQuery<DefectPage, DefectFilter, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/defects',
        params: { ...queryArg, ...buildPageParams(pageParam) },
      }),
      providesTags: ['Defects'],
    }),
    taskPages: build.infiniteQuery<TaskPage, TaskFilter, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/tasks',
        params: { ...queryArg, ...buildPageParams(pageParam) },
      }),
      providesTags: ['Tasks'],
    }),
  }),
});
