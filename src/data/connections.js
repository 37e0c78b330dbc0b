import { api } from './api';
import {
  zAuthorizationResponse,
  zCalendarFeedResponse,
  zConnectionRemoval,
  zConnectionResponse,
  zItemListConnectionResponse,
} from './generated/schemas';
import { useOutbox, useOutboxItems } from './outbox';

const SEND_KIND = 'deviceSend';

export const {
  useListConnectionsQuery,
  useStartAuthorizationMutation,
  useFinishAuthorizationMutation,
  useSyncConnectionMutation,
  useLazyGetConnectionRemovalQuery,
  useDisconnectMutation,
  useGetCalendarFeedQuery,
  useEnableCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listConnections: build.query({
      query: () => ({ url: '/connections' }),
      responseSchema: zItemListConnectionResponse,
      providesTags: ['connections'],
    }),
    startAuthorization: build.mutation({
      query: provider => ({ method: 'POST', url: `/connections/${provider}/authorization` }),
      responseSchema: zAuthorizationResponse,
    }),
    finishAuthorization: build.mutation({
      query: ({ provider, ...body }) => ({ method: 'POST', url: `/connections/${provider}`, body }),
      responseSchema: zConnectionResponse,
      invalidatesTags: ['connections', 'plan'],
    }),
    syncConnection: build.mutation({
      query: provider => ({ method: 'POST', url: `/connections/${provider}/sync` }),
    }),
    getConnectionRemoval: build.query({
      query: provider => ({ url: `/connections/${provider}/removal` }),
      responseSchema: zConnectionRemoval,
    }),
    disconnect: build.mutation({
      query: provider => ({ method: 'DELETE', url: `/connections/${provider}` }),
      invalidatesTags: ['connections', 'plan', 'rides', 'fitness'],
    }),
    getCalendarFeed: build.query({
      query: () => ({ url: '/calendar-feed' }),
      responseSchema: zCalendarFeedResponse,
      providesTags: ['connections'],
    }),
    enableCalendarFeed: build.mutation({
      query: () => ({ method: 'POST', url: '/calendar-feed' }),
      invalidatesTags: ['connections'],
    }),
    revokeCalendarFeed: build.mutation({
      query: () => ({ method: 'DELETE', url: '/calendar-feed' }),
      invalidatesTags: ['connections'],
    }),
  }),
});

/** Returns every platform that the server offers, or none until they have loaded. */
export function useConnections() {
  return useListConnectionsQuery().data?.items ?? [];
}

export function useConnectedCount() {
  return useConnections().filter(connection => connection.status !== 'disconnected').length;
}

/** `sendWorkout` resolves once the workout is sent or queued, with an `error` if it is refused. */
export function useSendWorkout(workout) {
  const { submitWrite } = useOutbox();
  const url = `/workouts/${workout.id}/send`;
  const isQueued = useOutboxItems(SEND_KIND).some(
    item => item.request.url === url && item.status === 'queued',
  );

  const sendWorkout = () =>
    submitWrite({
      kind: SEND_KIND,
      title: workout.name,
      request: { method: 'POST', url },
      invalidates: ['plan'],
    });

  return { sendWorkout, isQueued };
}
