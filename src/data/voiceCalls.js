import { api } from './api';
import {
  zVoiceCallResponse,
  zVoiceMeter,
  zVoiceStartResponse,
  zVoiceTurnResponse,
} from './generated/schemas';

// Shorter than the heartbeat interval, so that a dead connection is noticed quickly.
const HEARTBEAT_TIMEOUT_MS = 4000;

const { endpoints, useGetVoiceCallQuery } = api.injectEndpoints({
  endpoints: build => ({
    getVoiceCall: build.query({
      query: id => ({ url: `/voice/calls/${id}` }),
      responseSchema: zVoiceCallResponse,
      providesTags: ['coach', 'plan'],
    }),
    startCall: build.mutation({
      query: () => ({ method: 'POST', url: '/voice/start' }),
      responseSchema: zVoiceStartResponse,
      invalidatesTags: ['coach'],
    }),
    sendHeartbeat: build.mutation({
      query: id => ({
        method: 'POST',
        url: '/voice/heartbeat',
        body: { id },
        timeout: HEARTBEAT_TIMEOUT_MS,
      }),
      responseSchema: zVoiceMeter,
    }),
    sendTurn: build.mutation({
      query: body => ({ method: 'POST', url: '/voice/turns', body }),
      responseSchema: zVoiceTurnResponse,
    }),
    endCall: build.mutation({
      query: body => ({ method: 'POST', url: '/voice/end', body }),
      responseSchema: zVoiceCallResponse,
      invalidatesTags: ['coach'],
    }),
  }),
});

export { useGetVoiceCallQuery };

/** Returns the requests of a call. Each resolves to `{ data }` or `{ error }`. */
export function createCallClient(dispatch) {
  const bindEndpoint = endpoint => argument =>
    dispatch(endpoint.initiate(argument, { track: false }));

  return {
    startCall: bindEndpoint(endpoints.startCall),
    sendHeartbeat: bindEndpoint(endpoints.sendHeartbeat),
    sendTurn: bindEndpoint(endpoints.sendTurn),
    endCall: bindEndpoint(endpoints.endCall),
  };
}
