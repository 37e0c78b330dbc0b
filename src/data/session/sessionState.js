import { createAction, createSlice } from '@reduxjs/toolkit';

/** Every slice that holds a rider's data resets on this action. */
export const accountCleared = createAction('accountCleared');

// Never persisted: the keychain is the only durable copy of the token.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, isAgeBlocked: false, token: null },
  reducers: {
    sessionStarted: (state, { payload: token }) => ({ ...state, isRestored: true, token }),
    sessionEnded: state => ({ ...state, isRestored: true, token: null }),
    ageBlockChanged: (state, { payload: isAgeBlocked }) => ({ ...state, isAgeBlocked }),
    tokenRenewed: (state, { payload: { token } }) => ({ ...state, token }),
  },
  selectors: {
    selectIsAgeBlocked: session => session.isAgeBlocked,
    selectIsRestored: session => session.isRestored,
    selectIsSignedIn: session => session.token !== null,
    selectToken: session => session.token,
  },
});

export const { ageBlockChanged, sessionEnded, sessionStarted, tokenRenewed } = sessionSlice.actions;
export const { selectIsAgeBlocked, selectIsRestored, selectIsSignedIn, selectToken } =
  sessionSlice.selectors;
