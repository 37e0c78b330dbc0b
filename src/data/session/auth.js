import { api } from '../api';
import { zTokenResponse, zUserResponse } from '../generated/schemas';
import { sendRequest } from '../network/httpClient';
import { endSession, startSession } from './session';

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({
      query: email => ({ method: 'POST', url: '/auth/code', body: { email } }),
    }),
    verifyCode: build.mutation({
      query: body => ({ method: 'POST', url: '/auth/verify', body }),
      responseSchema: zTokenResponse,
    }),
    identifyRider: build.mutation({
      query: token => ({ url: '/me', token }),
      responseSchema: zUserResponse,
    }),
    renewToken: build.mutation({
      query: () => ({ method: 'POST', url: '/auth/refresh' }),
      responseSchema: zTokenResponse,
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation } = authApi;

/** Starts the session of the rider who owns `token`. Rejects with an ApiError. */
export const signIn = token => async dispatch => {
  const request = authApi.endpoints.identifyRider.initiate(token, { track: false });
  const rider = await dispatch(request).unwrap();
  await dispatch(startSession({ token, rider }));
};

export const signOut = () => async dispatch => {
  // Not awaited, so that signing out also works offline.
  dispatch(sendRequest({ method: 'POST', url: '/auth/sign-out' }));
  await dispatch(endSession());
};
