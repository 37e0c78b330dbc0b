import { bindActionCreators } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../ServicesContext';
import { discardItem, enqueueWrite, submitWrite, waitForAttempt } from './commands';
import {
  getQueueName,
  itemRetried,
  selectNextItem,
  selectOutboxItem,
  selectUnsentItems,
} from './outboxState';
import { readBody } from './payloadStorage';

const COMMANDS = { discardItem, enqueueWrite, retryItem: itemRetried, submitWrite, waitForAttempt };

export function useOutbox() {
  const dispatch = useDispatch();

  return useMemo(() => bindActionCreators(COMMANDS, dispatch), [dispatch]);
}

/** Returns the queued and rejected items of `kind`, or of every kind, oldest first. */
export function useOutboxItems(kind) {
  return useSelector(state => selectUnsentItems(state, kind));
}

/** Returns an unsent or recently sent item. A sent item has the server's `response`. */
export function useOutboxItem(id) {
  return useSelector(state => selectOutboxItem(state, id));
}

/** Returns whether `item` is the first that its queue has yet to send. */
export function useIsNextItem(item) {
  return useSelector(state => selectNextItem(state, getQueueName(item))?.id === item.id);
}

/** Returns the request body of an unsent item, or undefined until it is read. */
export function useOutboxBody(id) {
  const { crashReporter, storage } = useServices();
  const [result, setResult] = useState({});

  useEffect(() => {
    readBody(storage, id).then(body => setResult({ id, body }), crashReporter.recordError);
  }, [crashReporter, id, storage]);

  return result.id === id ? result.body : undefined;
}
