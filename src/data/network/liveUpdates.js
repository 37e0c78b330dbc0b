import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../api';
import {
  appForegrounded,
  networkLost,
  networkRestored,
  retryRequested,
  selectIsOnline,
  socketOpened,
} from '../connectivity';
import { selectAreNoticesEnabled } from '../preferences';
import {
  selectIsSignedIn,
  selectToken,
  sessionEnded,
  sessionStarted,
} from '../session/sessionState';
import { computeBackoffMs } from './backoff';

const MAX_RECONNECT_DELAY_MS = 30_000;
const TOKEN_REJECTED_CLOSE_CODE = 1008;

/** Handles one socket until it closes, and resolves to whether the server accepted it. */
async function runSocket({ dispatch, getState, pause, extra: { config, network, push } }) {
  const socket = network.openSocket(`${config.apiUrl.replace(/^http/, 'ws')}/updates`);
  let isAccepted = false;
  socket.onopen = () => socket.send(JSON.stringify({ token: selectToken(getState()) }));
  socket.onmessage = async event => {
    const { topics, notice } = JSON.parse(event.data);
    if (!isAccepted) {
      isAccepted = true;
      dispatch(socketOpened());
    }
    dispatch(api.util.invalidateTags(topics));
    if (notice && selectAreNoticesEnabled(getState())) {
      await push.deliver(notice);
    }
  };
  try {
    const { code } = await pause(new Promise(resolve => (socket.onclose = resolve)));
    if (code === TOKEN_REJECTED_CLOSE_CODE) {
      // The refetch receives a 401 if the session has ended.
      dispatch(api.util.invalidateTags(['me']));
    }
    return isAccepted;
  } finally {
    socket.onopen = null;
    socket.onmessage = null;
    socket.close();
  }
}

/** Keeps a socket open while the rider is signed in and online. */
export const liveUpdatesListener = {
  // A suspended app's socket can die without a close event, so the foreground opens a new one.
  matcher: isAnyOf(sessionStarted, sessionEnded, networkLost, networkRestored, appForegrounded),
  async effect(action, listenerApi) {
    const { cancelActiveListeners, delay, getState } = listenerApi;
    cancelActiveListeners();
    let failureCount = 0;
    while (selectIsSignedIn(getState()) && selectIsOnline(getState())) {
      const wasAccepted = await runSocket(listenerApi);
      failureCount = wasAccepted ? 0 : failureCount + 1;
      await delay(computeBackoffMs(failureCount, MAX_RECONNECT_DELAY_MS));
    }
  },
};

/** Refetches the queries on screen, because updates published while disconnected are lost. */
export const reconnectListener = {
  matcher: isAnyOf(networkRestored, retryRequested, socketOpened),
  effect(action, { dispatch }) {
    dispatch(api.internalActions.onOnline());
  },
};
