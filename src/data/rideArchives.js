import { api } from './api';
import { zItemListRideArchiveResponse, zPageArchiveFileResponse } from './generated/schemas';
import { CURSOR_PAGINATION } from './pagination';

export const {
  useDeleteRideArchiveMutation,
  useListArchiveFilesInfiniteQuery,
  useListRideArchivesQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listRideArchives: build.query({
      query: () => ({ url: '/ride-archives' }),
      responseSchema: zItemListRideArchiveResponse,
      providesTags: ['rides'],
    }),
    listArchiveFiles: build.infiniteQuery({
      query: ({ queryArg: { archiveId, outcome }, pageParam }) => ({
        url: `/ride-archives/${archiveId}/files`,
        params: { outcome, cursor: pageParam },
      }),
      infiniteQueryOptions: CURSOR_PAGINATION,
      responseSchema: zPageArchiveFileResponse,
      providesTags: ['rides'],
      keepUnusedDataFor: 0,
    }),
    deleteRideArchive: build.mutation({
      query: archiveId => ({ method: 'DELETE', url: `/ride-archives/${archiveId}` }),
      invalidatesTags: ['rides'],
    }),
  }),
});
