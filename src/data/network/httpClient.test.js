import { millisecondsInMinute } from 'date-fns/constants';

import { startStore } from '../../../testing';
import { sendRequest } from './httpClient';

test.each([
  [null, 30],
  [1_000_000, 30],
  [600_000_000, 100],
])('allows an upload of %p bytes %i minutes', async (size, expectedMinutes) => {
  const { server, store } = await startStore();
  const file = { name: 'export.zip', size };

  await store.dispatch(sendRequest({ method: 'POST', url: '/ride-archives', file }));

  expect(server.getRequests('POST /ride-archives')).toMatchObject([
    { timeout: expectedMinutes * millisecondsInMinute },
  ]);
});
