import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { findLast } from 'lodash-es';
import { useSelector } from 'react-redux';

import { i18n } from '../i18n';
import { api } from './api';
import { zItemListThresholdEntryResponse, zUserResponse } from './generated/schemas';
import { enqueueWrite } from './outbox/commands';
import { itemSent, selectOutboxItems } from './outbox/outboxState';
import { accountCleared, tokenRenewed } from './session/sessionState';

export const RIDER_UPDATE_TAGS = ['me', 'plan', 'rides', 'fitness'];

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
      invalidatesTags: rider => (rider ? RIDER_UPDATE_TAGS : []),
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

function storeRider(state, rider) {
  // A response can arrive after its rider has signed out.
  if (rider.id === state.rider?.id) {
    state.rider = rider;
  }
}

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
      .addCase(itemSent, (state, { payload: { response } }) => {
        // A queued change of units or threshold responds with the rider.
        const { data: rider } = zUserResponse.safeParse(response);
        if (rider) {
          storeRider(state, rider);
        }
      })
      .addMatcher(
        isAnyOf(getRider.matchFulfilled, updateRider.matchFulfilled),
        (state, { payload }) => storeRider(state, payload),
      ),
  selectors: {
    selectRider: account => account.rider,
    selectTokenIssuedAt: account => account.tokenIssuedAt,
  },
});

export const { accountLoaded } = accountSlice.actions;
export const { selectRider, selectTokenIssuedAt } = accountSlice.selectors;

/** Only the display depends on `units`, so useRider shows the change before the server has it. */
export const changeUnits = units =>
  enqueueWrite({
    kind: 'units',
    title: i18n.t(`account:units.${units}.label`),
    request: { method: 'PUT', url: '/me', body: { units } },
    invalidates: RIDER_UPDATE_TAGS,
    meta: { units },
  });

function selectQueuedUnits(state) {
  return findLast(selectOutboxItems(state), { kind: 'units', status: 'queued' })?.meta.units;
}

const selectDisplayedRider = createSelector(
  [selectRider, selectQueuedUnits],
  (rider, units) => rider && { ...rider, units: units ?? rider.units },
);

/** @returns {import('./generated/types').UserResponse} Never null in a signed-in screen. */
export function useRider() {
  return useSelector(selectDisplayedRider);
}
