import { createAction, createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

export const appForegrounded = createAction('connectivity/appForegrounded');
export const socketOpened = createAction('connectivity/socketOpened');

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    networkLost: () => ({ isOnline: false }),
    networkRestored: () => ({ isOnline: true }),
  },
  selectors: { selectIsOnline: connectivity => connectivity.isOnline },
});

export const { networkLost, networkRestored } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;

/** The system also reports changes of signal strength, which must not trigger a refetch. */
export const reportNetworkStatus = isOnline => (dispatch, getState) => {
  if (isOnline !== selectIsOnline(getState())) {
    dispatch(isOnline ? networkRestored() : networkLost());
  }
};

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
