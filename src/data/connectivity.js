import { createAction, createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

export const appForegrounded = createAction('connectivity/appForegrounded');
export const retryRequested = createAction('connectivity/retryRequested');
export const socketOpened = createAction('connectivity/socketOpened');

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, isServerReachable: true },
  reducers: {
    networkLost: state => ({ ...state, isOnline: false }),
    networkRestored: () => ({ isOnline: true, isServerReachable: true }),
    requestSettled(state, { payload: { isServerReachable } }) {
      state.isServerReachable = isServerReachable;
    },
  },
  selectors: {
    selectIsOnline: connectivity => connectivity.isOnline,
    selectIsServerReachable: connectivity => connectivity.isServerReachable,
  },
});

export const { networkLost, networkRestored, requestSettled } = connectivitySlice.actions;
export const { selectIsOnline, selectIsServerReachable } = connectivitySlice.selectors;

/** The system also reports changes of signal strength, which must not trigger a refetch. */
export const reportNetworkStatus = isOnline => (dispatch, getState) => {
  if (isOnline !== selectIsOnline(getState())) {
    dispatch(isOnline ? networkRestored() : networkLost());
  }
};

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
