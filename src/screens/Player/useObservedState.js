import { useSyncExternalStore } from 'react';

/** Selects from the state of a RideSession or SensorManager, and renders only when that changes. */
export function useObservedState({ store }, selectValue) {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
