import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';

import { api } from './api';
import { appForegrounded, connectivitySlice, reportNetworkStatus } from './connectivity';
import { liveUpdatesListener, reconnectListener } from './network/liveUpdates';
import { outboxDeliveryListeners } from './outbox/delivery';
import { outboxSlice } from './outbox/outboxState';
import { persistedValuesSlice } from './persistedState';
import { purchaseRecoveryListener, purchaseUpdated } from './purchases';
import { accountSlice } from './rider';
import { restoreSession } from './session/session';
import {
  crashReportUserListener,
  timeZoneListener,
  tokenRenewalListener,
} from './session/sessionListeners';
import { sessionSlice } from './session/sessionState';
import { persistCache, persistState, rehydrationErrorListener } from './storage/persistence';

const SLICES = [accountSlice, connectivitySlice, outboxSlice, persistedValuesSlice, sessionSlice];
const LISTENERS = [
  crashReportUserListener,
  liveUpdatesListener,
  ...outboxDeliveryListeners,
  purchaseRecoveryListener,
  reconnectListener,
  rehydrationErrorListener,
  timeZoneListener,
  tokenRenewalListener,
];

/**
 * Creates the store and starts to restore the persisted session.
 * Thunks and listeners receive `services`, plus `flushState`, as their extra argument.
 */
export function createStore(services) {
  let lastStateWrite;

  /** Resolves once the state is on disk, and rejects if it could not be written. */
  async function flushState() {
    await persistor.flush();
    await lastStateWrite;
  }

  const extra = { ...services, flushState };
  const listeners = createListenerMiddleware({
    extra,
    onError: error => services.crashReporter.recordError(error),
  });
  LISTENERS.forEach(listener => listeners.startListening(listener));

  const rootReducer = combineSlices(...SLICES, { api: persistCache(services, api.reducer) });
  const store = configureStore({
    reducer: persistState(services, rootReducer, write => (lastStateWrite = write)),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks traverse every cached response on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // The default waits for an animation frame, and a backgrounded app receives none.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  const persistor = persistStore(store, null, () => store.dispatch(restoreSession()));

  services.network.onStatusChange(isOnline => store.dispatch(reportNetworkStatus(isOnline)));
  services.billing.onPurchaseUpdate(() => store.dispatch(purchaseUpdated()));
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      store.dispatch(appForegrounded());
    }
  });
  return store;
}
