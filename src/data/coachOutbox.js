import { compact, truncate } from 'lodash-es';

import { discardItem, enqueueWrite, waitForAttempt } from './outbox/commands';
import { selectPersistedValue, valueStored } from './persistedState';

export const DRAFT_KEY = 'coach.draft';
export const MESSAGE_KIND = 'coachMessage';

const MAX_TITLE_LENGTH = 80;

const prependToDraft = text => (dispatch, getState) => {
  const draft = selectPersistedValue(getState(), DRAFT_KEY);
  dispatch(valueStored({ key: DRAFT_KEY, value: compact([text, draft]).join('\n') }));
};

/** Removes an unsent outbox `item`, and puts its text before the current draft. */
export const moveToDraft = item => dispatch => {
  dispatch(prependToDraft(item.meta.text));
  return dispatch(discardItem(item.id));
};

/**
 * Sends `text` whatever the quota, because the server always answers a warning symptom. If it
 * cannot be queued, `text` returns to the draft and the result has an `error`.
 */
export const sendMessage = text => async dispatch => {
  const { id, error } = await dispatch(
    enqueueWrite({
      kind: MESSAGE_KIND,
      title: truncate(text, { length: MAX_TITLE_LENGTH, omission: '…' }),
      request: { method: 'POST', url: '/coach/messages', body: { text } },
      invalidates: ['coach'],
      meta: { text },
    }),
  );
  if (error) {
    dispatch(prependToDraft(text));
    return { error };
  }
  const item = await dispatch(waitForAttempt(id));
  if (item?.error?.code === 'message_limit') {
    await dispatch(moveToDraft(item));
  }
  return { id };
};
