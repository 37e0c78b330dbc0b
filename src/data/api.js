import { createApi } from '@reduxjs/toolkit/query/react';
import { HttpStatusCode } from 'axios';

import { createApiError } from './network/apiError';
import { sendRequest } from './network/httpClient';

// Unused results stay in the cache, because they are what an offline screen shows.
const CACHE_LIFETIME_S = 14 * 24 * 60 * 60;

/** The cache tags, which are also the topics of the server's live updates. */
export const TAGS = ['me', 'plan', 'rides', 'fitness', 'coach', 'connections', 'billing'];

/** Each feature adds its operations with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: (request, { dispatch, signal }) => dispatch(sendRequest({ ...request, signal })),
  catchSchemaFailure: () => createApiError('invalid_response', HttpStatusCode.Ok),
  tagTypes: TAGS,
  keepUnusedDataFor: CACHE_LIFETIME_S,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
