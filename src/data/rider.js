import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { api } from './api';
import { zItemListThresholdEntryResponse, zUserResponse } from './generated/schemas';
import { accountCleared, tokenRenewed } from './sessionState';

export const riderApi = api.injectEndpoints({
  endpoints: build => ({
    getRider: build.query({
      query: () => ({ url: '/me' }),
      responseSchema: zUserResponse,
      providesTags: ['me', 'billing'],
    }),
    updateRider: build.mutation({
      query: body => ({ method: 'PUT', url: '/me', body }),
      responseSchema: zUserResponse,
      invalidatesTags: rider => (rider ? ['me', 'plan', 'rides', 'fitness'] : []),
    }),
    deleteRider: build.mutation({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
    listThresholds: build.query({
      query: () => ({ url: '/me/thresholds' }),
      responseSchema: zItemListThresholdEntryResponse,
      providesTags: ['me'],
    }),
  }),
});

export const {
  useDeleteRiderMutation,
  useGetRiderQuery,
  useListThresholdsQuery,
  useUpdateRiderMutation,
} = riderApi;

const { getRider, updateRider } = riderApi.endpoints;
const initialState = { rider: null, tokenIssuedAt: null };

// Outlives an expired session, so that the next sign-in knows whose data is on the phone.
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: { accountLoaded: (state, { payload }) => payload },
  extraReducers: builder =>
    builder
      .addCase(accountCleared, () => initialState)
      .addCase(tokenRenewed, (state, { payload }) => {
        state.tokenIssuedAt = payload.issuedAt;
      })
      .addMatcher(
        isAnyOf(getRider.matchFulfilled, updateRider.matchFulfilled),
        (state, { payload: rider }) => {
          // A response can arrive after its rider has signed out.
          if (rider.id === state.rider?.id) {
            state.rider = rider;
          }
        },
      ),
  selectors: {
    selectRider: account => account.rider,
    selectTokenIssuedAt: account => account.tokenIssuedAt,
  },
});

export const { accountLoaded } = accountSlice.actions;
export const { selectRider, selectTokenIssuedAt } = accountSlice.selectors;

/** @returns {import('./generated/types').UserResponse} Never null in a signed-in screen. */
export function useRider() {
  return useSelector(selectRider);
}
