import { createSlice } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { accountCleared } from './session/sessionState';

export const persistedValuesSlice = createSlice({
  name: 'persistedValues',
  initialState: {},
  reducers: {
    valueStored(values, { payload: { key, value } }) {
      values[key] = value;
    },
  },
  extraReducers: builder => builder.addCase(accountCleared, () => ({})),
  selectors: { selectPersistedValue: (values, key) => values[key] },
});

export const { valueStored } = persistedValuesSlice.actions;
export const { selectPersistedValue } = persistedValuesSlice.selectors;

/**
 * Like useState, for a small JSON value that survives a restart and is cleared with the account.
 * Components that use the same `key` share the value. Setting null restores `defaultValue`.
 */
export function usePersistedState(key, defaultValue) {
  const dispatch = useDispatch();
  const storedValue = useSelector(state => selectPersistedValue(state, key));
  const setValue = useCallback(value => dispatch(valueStored({ key, value })), [dispatch, key]);

  return [storedValue ?? defaultValue, setValue];
}
