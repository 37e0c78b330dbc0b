import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toIsoDate } from '../format';
import { useServices } from '../ServicesContext';

// Polling also notices a change of the phone's clock, which a timer set for midnight would miss.
const POLL_INTERVAL_MS = 30_000;

function subscribeToTime(onChange) {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the local date as 'yyyy-MM-dd', and renders again when it changes. */
export function useToday() {
  const { clock } = useServices();

  return useSyncExternalStore(subscribeToTime, () => toIsoDate(clock.now()));
}
