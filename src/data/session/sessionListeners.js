import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, networkRestored, selectIsOnline } from '../connectivity';
import { riderApi, selectRider, selectTokenIssuedAt } from '../rider';
import { authApi } from './auth';
import {
  selectIsSignedIn,
  selectToken,
  sessionEnded,
  sessionStarted,
  tokenRenewed,
} from './sessionState';

const TOKEN_RENEWAL_AGE_MS = 24 * 60 * 60 * 1000;

const isResumeAction = isAnyOf(sessionStarted, appForegrounded, networkRestored);

function isOnlineSessionResuming(action, state) {
  return isResumeAction(action) && selectIsSignedIn(state) && selectIsOnline(state);
}

export const tokenRenewalListener = {
  predicate: isOnlineSessionResuming,
  async effect(action, { dispatch, getState, extra: { clock, tokenStore } }) {
    if (clock.now() - selectTokenIssuedAt(getState()) < TOKEN_RENEWAL_AGE_MS) {
      return;
    }
    const previousToken = selectToken(getState());
    const { data } = await dispatch(
      authApi.endpoints.renewToken.initiate(undefined, { track: false }),
    );
    if (data && selectToken(getState()) === previousToken) {
      dispatch(tokenRenewed({ token: data.accessToken, issuedAt: clock.now() }));
      await tokenStore.setToken(data.accessToken);
    }
  },
};

export const timeZoneListener = {
  predicate: isOnlineSessionResuming,
  effect(action, { dispatch, getState, extra: { clock } }) {
    const timeZone = clock.getTimeZone();
    if (timeZone !== selectRider(getState()).timeZone) {
      dispatch(riderApi.endpoints.updateRider.initiate({ timeZone }, { track: false }));
    }
  },
};

export const crashReportUserListener = {
  matcher: isAnyOf(sessionStarted, sessionEnded),
  async effect(action, { getState, extra: { crashReporter } }) {
    const userId = selectIsSignedIn(getState()) ? selectRider(getState()).id : null;
    await crashReporter.setUserId(userId);
  },
};
