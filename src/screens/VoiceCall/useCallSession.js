import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { networkLost } from '../../data/connectivity';
import { useActionListener } from '../../data/useActionListener';
import { createCallClient } from '../../data/voiceCalls';
import { useServices } from '../../ServicesContext';
import { createCallSession } from './callSession';

/** Returns a call session and its state. The call drops offline, in the background and on unmount. */
export function useCallSession() {
  const dispatch = useDispatch();
  const services = useServices();
  const [session] = useState(() =>
    createCallSession({ client: createCallClient(dispatch), services }),
  );
  const state = useSyncExternalStore(session.store.subscribe, session.store.getState);

  const isActive = state.phase === 'active';

  useActionListener(networkLost, () => session.dropCall());

  useEffect(() => () => session.dropCall(), [session]);

  useEffect(() => {
    // Android also reports the background while its permission dialog is open.
    if (!isActive) return undefined;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') session.dropCall();
    });
    return () => subscription.remove();
  }, [isActive, session]);

  return { session, state };
}
