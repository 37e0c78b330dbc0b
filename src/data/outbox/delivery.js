import { isAnyOf } from '@reduxjs/toolkit';
import { HttpStatusCode } from 'axios';

import { api } from '../api';
import {
  appForegrounded,
  networkRestored,
  retryRequested,
  selectIsOnline,
  socketOpened,
} from '../connectivity';
import { createApiError, NO_RESPONSE_STATUS } from '../network/apiError';
import { computeBackoffMs } from '../network/backoff';
import { sendRequest } from '../network/httpClient';
import { selectIsSignedIn, sessionEnded, sessionStarted } from '../session/sessionState';
import {
  itemDeferred,
  itemDiscarded,
  itemRejected,
  itemRetried,
  itemSent,
  QUEUE_NAMES,
  selectNextItem,
  selectOutboxItem,
} from './outboxState';
import { deletePayload, readBody } from './payloadStorage';

const MAX_RETRY_DELAY_MS = 5 * 60_000;

// A 500 can be specific to one item, which must not block the others indefinitely.
const MAX_SERVER_ERROR_RETRIES = 5;

const TRANSIENT_STATUSES = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

const isSessionChange = isAnyOf(sessionStarted, sessionEnded);

const endsBackoff = isAnyOf(
  appForegrounded,
  itemRetried,
  networkRestored,
  retryRequested,
  socketOpened,
);

function shouldRetry(item, { code, status }) {
  if (status === NO_RESPONSE_STATUS) {
    return code === 'unreachable';
  }
  if (status === HttpStatusCode.InternalServerError) {
    return item.serverErrorCount < MAX_SERVER_ERROR_RETRIES;
  }
  return status > HttpStatusCode.InternalServerError || TRANSIENT_STATUSES.includes(status);
}

async function sendItem({ id, parentId, request }, { dispatch, extra, getState, signal }) {
  const parentResponse = selectOutboxItem(getState(), parentId)?.response;
  if (parentId && !parentResponse) {
    return { error: createApiError('parent_rejected') };
  }
  try {
    return await dispatch(
      sendRequest({
        ...request,
        url: request.url.replace(':parentId', parentResponse?.id),
        body: await readBody(extra.storage, id),
        headers: { 'Idempotency-Key': id },
        signal,
      }),
    );
  } catch (error) {
    extra.crashReporter.recordError(error);
    return { error: createApiError('unreadable_data') };
  }
}

async function deliverItem(item, listenerApi) {
  const { condition, dispatch, extra, pause } = listenerApi;
  const { data, error } = await pause(sendItem(item, listenerApi));
  if (!error) {
    dispatch(itemSent({ id: item.id, response: data }));
    dispatch(api.util.invalidateTags(item.invalidates));
    // If the app is killed in between, a queued item must not be left without its payload.
    const cleanup = extra.flushState().then(() => deletePayload(extra, item));
    cleanup.catch(extra.crashReporter.recordError);
  } else if (shouldRetry(item, error)) {
    dispatch(itemDeferred({ id: item.id, error }));
    await condition(endsBackoff, computeBackoffMs(item.attemptCount + 1, MAX_RETRY_DELAY_MS));
  } else {
    dispatch(itemRejected({ id: item.id, error }));
  }
}

/** Sends the items of one queue one at a time, in order, for as long as the session lasts. */
function createDeliveryListener(queueName) {
  const selectSendableItem = state =>
    selectIsOnline(state) ? selectNextItem(state, queueName) : undefined;
  const isNextItemDiscarded = (action, previousState) =>
    itemDiscarded.match(action) && action.payload === selectNextItem(previousState, queueName)?.id;

  return {
    predicate: (action, state, previousState) =>
      isSessionChange(action) || isNextItemDiscarded(action, previousState),
    async effect(action, listenerApi) {
      const { cancelActiveListeners, condition, getState } = listenerApi;
      // This also aborts the request in flight.
      cancelActiveListeners();
      while (selectIsSignedIn(getState())) {
        const item = selectSendableItem(getState());
        if (item) {
          await deliverItem(item, listenerApi);
        } else {
          await condition((nextAction, state) => selectSendableItem(state) !== undefined);
        }
      }
    },
  };
}

export const outboxDeliveryListeners = QUEUE_NAMES.map(createDeliveryListener);
