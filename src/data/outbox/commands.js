import { addListener, nanoid } from '@reduxjs/toolkit';

import { selectIsOnline } from '../connectivity';
import { createApiError } from '../network/apiError';
import { selectIsSignedIn } from '../session/sessionState';
import {
  getQueueName,
  itemDiscarded,
  itemEnqueued,
  selectNextItem,
  selectOutboxItem,
  selectOutboxItems,
} from './outboxState';
import { deletePayload, writeBody } from './payloadStorage';

/**
 * Queues a write, and resolves to `{id}` once it is on disk. If it cannot be stored, it resolves
 * to `{error}` and queues nothing.
 *
 * @param {object} write
 * @param {string} write.kind A key of `outbox.kinds` in the account strings, such as ride.
 * @param {string} write.title Names the item in the list of unsent items.
 * @param {{ method: string, url: string, body?: object, file?: object }} write.request
 * @param {string[]} [write.invalidates] The cache tags to invalidate once it is sent.
 * @param {object} [write.meta] Small values that a screen shows while the item waits.
 * @param {string} [write.id] The idempotency key. A second write with the same id is ignored.
 * @param {string} [write.parentId] An earlier item whose response id replaces `:parentId` in url.
 */
export const enqueueWrite =
  ({ id = nanoid(), request: { body, ...request }, invalidates = [], ...fields }) =>
  async (dispatch, getState, { clock, crashReporter, flushState, storage }) => {
    const isNew = () => selectOutboxItem(getState(), id) === undefined;
    try {
      if (isNew() && body !== undefined) {
        await writeBody(storage, id, body);
      }
      if (isNew()) {
        dispatch(itemEnqueued({ ...fields, id, request, invalidates, createdAt: clock.now() }));
      }
      await flushState();
      return { id };
    } catch (error) {
      crashReporter.recordError(error);
      dispatch(itemDiscarded(id));
      return { error: createApiError('save_failed') };
    }
  };

/** Deletes an item and the items that depend on it. */
export const discardItem = id => async (dispatch, getState, services) => {
  const items = selectOutboxItems(getState()).filter(item => [item.id, item.parentId].includes(id));
  items.forEach(item => dispatch(itemDiscarded(item.id)));
  await services.flushState();
  await Promise.all(items.map(item => deletePayload(services, item)));
};

function isAttemptPending(state, id) {
  const item = selectOutboxItem(state, id);
  if (item?.status !== 'queued') {
    return false;
  }
  const isQueueBlocked = Boolean(selectNextItem(state, getQueueName(item)).error);
  return selectIsSignedIn(state) && selectIsOnline(state) && !isQueueBlocked;
}

/** Resolves to the item once it is sent or rejected, or has to wait for the connection. */
export const waitForAttempt = id => async (dispatch, getState) => {
  if (isAttemptPending(getState(), id)) {
    await new Promise(resolve => {
      const predicate = (action, state) => !isAttemptPending(state, id);
      const effect = (action, { unsubscribe }) => resolve(unsubscribe());
      dispatch(addListener({ predicate, effect }));
    });
  }
  return selectOutboxItem(getState(), id);
};

/**
 * Queues `write` and waits for its first attempt. Resolves to `{id}`, or to the `{error}` of a
 * rejected write, which is discarded because the caller can submit it again.
 */
export const submitWrite = write => async dispatch => {
  const { id, error } = await dispatch(enqueueWrite(write));
  if (error) {
    return { error };
  }
  const item = await dispatch(waitForAttempt(id));
  if (item?.status !== 'rejected') {
    return { id };
  }
  await dispatch(discardItem(id));
  return { error: item.error };
};
