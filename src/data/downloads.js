import { HttpStatusCode } from 'axios';

import { api } from './api';
import { createApiError } from './network/apiError';
import { createAuthorizationHeader, handleErrorResponse } from './network/httpClient';
import { selectToken } from './session/sessionState';

// The files service streams to disk. With axios, the whole response would be held in memory.
async function saveDownload({ url, fileName }, { dispatch, getState, extra: { config, files } }) {
  const token = selectToken(getState());
  const response = await files
    .downloadFile({ url: config.apiUrl + url, headers: createAuthorizationHeader(token), fileName })
    .catch(() => undefined);
  if (response?.status !== HttpStatusCode.Ok) {
    return dispatch(handleErrorResponse(response, { token }));
  }
  try {
    return { data: { isSaved: await files.saveFile(response.file) } };
  } catch {
    return { error: createApiError('save_failed') };
  } finally {
    await files.deleteFile(response.file);
  }
}

export const { useSaveDownloadMutation } = api.injectEndpoints({
  endpoints: build => ({ saveDownload: build.mutation({ queryFn: saveDownload }) }),
});
