import { createSelector, createSlice } from '@reduxjs/toolkit';
import { HttpStatusCode } from 'axios';

import { accountCleared } from '../session/sessionState';

// Sent items are kept for a while, so that a screen can read the response of its write.
const RETAINED_SENT_ITEM_COUNT = 10;

const QUEUED_FIELDS = {
  status: 'queued',
  attemptCount: 0,
  serverErrorCount: 0,
  error: null,
  response: null,
};

/** Files have a queue of their own, so that a long upload delays no ride or Coach message. */
export const QUEUE_NAMES = ['writes', 'files'];

export const getQueueName = item => (item.request.file ? 'files' : 'writes');

const isSent = item => item.status === 'sent';
const findItem = (items, id) => items.find(item => item.id === id);

function recordAttempt(items, id, fields) {
  const item = findItem(items, id);
  // The rider can discard an item while it is being sent.
  if (!item) {
    return;
  }
  Object.assign(item, fields);
  item.attemptCount += 1;
  if (item.error?.status === HttpStatusCode.InternalServerError) {
    item.serverErrorCount += 1;
  }
}

function pruneSentItems(items) {
  const requiredParentIds = items.filter(item => !isSent(item)).map(item => item.parentId);
  const expiredItems = items.filter(isSent).slice(0, -RETAINED_SENT_ITEM_COUNT);
  return items.filter(item => !expiredItems.includes(item) || requiredParentIds.includes(item.id));
}

/** The writes that wait for the server, oldest first. An item is queued, rejected or sent. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    itemEnqueued: (items, { payload: item }) =>
      pruneSentItems([...items, { ...item, ...QUEUED_FIELDS }]),
    itemSent: (items, { payload: { id, response } }) =>
      recordAttempt(items, id, { status: 'sent', error: null, response }),
    itemDeferred: (items, { payload: { id, error } }) => recordAttempt(items, id, { error }),
    itemRejected: (items, { payload: { id, error } }) =>
      recordAttempt(items, id, { status: 'rejected', error }),
    itemRetried: (items, { payload: id }) =>
      items.map(item =>
        !isSent(item) && [item.id, item.parentId].includes(id)
          ? { ...item, ...QUEUED_FIELDS }
          : item,
      ),
    itemDiscarded: (items, { payload: id }) => items.filter(item => item.id !== id),
  },
  extraReducers: builder => builder.addCase(accountCleared, () => []),
  selectors: {
    selectOutboxItems: items => items,
    selectOutboxItem: findItem,
    selectNextItem: (items, queueName) =>
      items.find(item => item.status === 'queued' && getQueueName(item) === queueName),
    selectUnsentItems: createSelector([items => items, (items, kind) => kind], (items, kind) =>
      items.filter(item => !isSent(item) && (kind === undefined || item.kind === kind)),
    ),
  },
});

export const { itemDeferred, itemDiscarded, itemEnqueued, itemRejected, itemRetried, itemSent } =
  outboxSlice.actions;
export const { selectNextItem, selectOutboxItem, selectOutboxItems, selectUnsentItems } =
  outboxSlice.selectors;
