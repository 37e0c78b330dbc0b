import { createApi } from '@reduxjs/toolkit/query/react';
import { HttpStatusCode } from 'axios';

import { createApiError } from './network/apiError';
import { sendRequest } from './network/httpClient';

// Unused results stay in the cache, because they are what an offline screen shows.
export const CACHE_LIFETIME_S = 14 * 24 * 60 * 60;

/** The cache tags, which are also the topics of the server's live updates. */
export const TAGS = ['me', 'plan', 'rides', 'fitness', 'coach', 'connections', 'billing'];

function sendQuery(request, { dispatch, getState, queryCacheKey, signal }) {
  const { data, error } = getState().api.queries[queryCacheKey] ?? {};
  const isRefetch = data !== undefined || error !== undefined;
  return dispatch(sendRequest({ ...request, isRefetch, signal }));
}

/** Each feature adds its operations with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: sendQuery,
  catchSchemaFailure: () => createApiError('invalid_response', HttpStatusCode.Ok),
  tagTypes: TAGS,
  keepUnusedDataFor: CACHE_LIFETIME_S,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
