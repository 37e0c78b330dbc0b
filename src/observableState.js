import { isEqual, pickBy } from 'lodash-es';

/**
 * Holds state that changes too often for the persisted store. An update keeps the identity of
 * every key whose value is deeply equal, so a subscriber can compare by reference.
 */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    updateState(values) {
      const changes = pickBy(values, (value, key) => !isEqual(value, state[key]));
      if (Object.keys(changes).length === 0) return;
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
