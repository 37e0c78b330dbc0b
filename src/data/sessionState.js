import { createAction, createSlice } from '@reduxjs/toolkit';

/** Every slice that holds a rider's data resets on this action. */
export const accountCleared = createAction('accountCleared');

// Never persisted: the keychain is the only durable copy of the token.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, token: null },
  reducers: {
    sessionStarted: (state, { payload: token }) => ({ isRestored: true, token }),
    sessionEnded: () => ({ isRestored: true, token: null }),
    tokenRenewed: (state, { payload: { token } }) => ({ ...state, token }),
  },
  selectors: {
    selectIsRestored: session => session.isRestored,
    selectIsSignedIn: session => session.token !== null,
    selectToken: session => session.token,
  },
});

export const { sessionEnded, sessionStarted, tokenRenewed } = sessionSlice.actions;
export const { selectIsRestored, selectIsSignedIn, selectToken } = sessionSlice.selectors;
