import { buildErrorResponse, NO_RESPONSE, startStore } from '../../testing';
import { riderApi } from './rider';

test.each([
  ['an unreachable server', NO_RESPONSE, 'unreachable'],
  ['a gateway error with no code', buildErrorResponse(502), 'server_error'],
  ['a response that fails its schema', { id: 42 }, 'invalid_response'],
  ['an error that the server describes', buildErrorResponse(429, 'rate_limited'), 'rate_limited'],
])('reports %s with a code and a message', async (_, result, expectedCode) => {
  const { store } = await startStore({ routes: { 'GET /me': result } });

  const { error } = await store.dispatch(riderApi.endpoints.getRider.initiate());

  expect(error).toMatchObject({ code: expectedCode, message: expect.stringMatching(/\.$/) });
});
