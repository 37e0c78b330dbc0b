import { HttpStatusCode } from 'axios';

import { i18n } from '../../i18n';

/**
 * @typedef {object} ApiError
 * @property {number} status The HTTP status, or NO_RESPONSE_STATUS.
 * @property {string} code A stable identifier of the cause.
 * @property {string} message A sentence to show to the rider.
 */

export const NO_RESPONSE_STATUS = 0;

/** Returns an ApiError for a failure that the server did not describe. */
export function createApiError(code, status = NO_RESPONSE_STATUS) {
  return { status, code, message: i18n.t(`app:errors.${code}`) };
}

/** Returns the ApiError of a failed request. `response` is undefined if none arrived. */
export function parseErrorResponse(response) {
  if (!response) {
    return createApiError('unreachable');
  }
  const { status, data } = response;
  if (data?.code && data.message) {
    return { ...data, status };
  }
  // A failed download has a status and no body.
  return createApiError(
    status === HttpStatusCode.TooManyRequests ? 'rate_limited' : 'server_error',
    status,
  );
}
