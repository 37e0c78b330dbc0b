import { createAction } from '@reduxjs/toolkit';
import axios, { HttpStatusCode } from 'axios';

import { requestSettled } from '../connectivity';
import { selectToken, sessionEnded } from '../session/sessionState';
import { parseErrorResponse } from './apiError';

const REQUEST_TIMEOUT_MS = 30_000;
const MIN_UPLOAD_TIMEOUT_MS = 30 * 60_000;
const MIN_UPLOAD_BYTES_PER_MS = 100;

/** The payload is the error code of the 402 response. */
export const tierLimitReached = createAction('tierLimitReached');

export function createAuthorizationHeader(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

// Android applies a timeout to the whole request, and the outbox repeats one that timed out.
function computeUploadTimeoutMs(file) {
  return Math.max(MIN_UPLOAD_TIMEOUT_MS, Math.round(file.size / MIN_UPLOAD_BYTES_PER_MS));
}

async function createUploadForm(files, file) {
  const form = new FormData();
  form.append('file', await files.getUploadPart(file));
  return form;
}

/** Every error of the API has a `code`, which the error page of a gateway lacks. */
function isApiResponse(errorResponse) {
  return errorResponse?.data?.code !== undefined;
}

/** Applies the app-wide effect of a 401 or 402 response to a request sent with `token`. */
export const handleErrorResponse =
  (response, { token, isRefetch }) =>
  async (dispatch, getState, { tokenStore }) => {
    const error = parseErrorResponse(response);
    const isCurrentSession = token !== null && token === selectToken(getState());
    if (isCurrentSession && error.status === HttpStatusCode.Unauthorized) {
      dispatch(sessionEnded());
      await tokenStore.deleteToken();
    }
    // Screens refetch in the background when Premium ends, which is no request for its features.
    if (isCurrentSession && !isRefetch && error.status === HttpStatusCode.PaymentRequired) {
      dispatch(tierLimitReached(error.code));
    }
    return { error };
  };

/**
 * Sends `body` as JSON, or `file` as multipart, and resolves to `{ data }` or `{ error }`.
 * `token` defaults to the session's, and `isRefetch` marks a query that has run before. The other
 * fields of the request are axios options.
 */
export const sendRequest =
  request =>
  async (dispatch, getState, { config, files, network }) => {
    const { body, file, headers, isRefetch, token = selectToken(getState()), ...options } = request;
    const data = file ? await createUploadForm(files, file) : body;
    try {
      const response = await axios.request({
        adapter: network.httpAdapter,
        baseURL: config.apiUrl,
        timeout: file ? computeUploadTimeoutMs(file) : REQUEST_TIMEOUT_MS,
        data,
        headers: {
          'Content-Type': file ? 'multipart/form-data' : 'application/json',
          ...createAuthorizationHeader(token),
          ...headers,
        },
        ...options,
      });
      dispatch(requestSettled({ isServerReachable: true }));
      return { data: response.data };
    } catch (error) {
      if (!axios.isCancel(error)) {
        dispatch(requestSettled({ isServerReachable: isApiResponse(error.response) }));
      }
      return dispatch(handleErrorResponse(error.response, { token, isRefetch }));
    }
  };
