import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildRider,
  NO_RESPONSE,
  renderScreen,
} from '../../testing';
import { buildTokenResponse } from '../../testing/builders/account';
import { CodeEntryScreen } from './CodeEntryScreen';

function renderCodeEntry(routes) {
  return renderScreen(<CodeEntryScreen />, {
    rider: null,
    params: { email: 'sam@example.com' },
    routes: {
      'POST /auth/code': null,
      'POST /auth/verify': buildTokenResponse('new-token'),
      'GET /me': buildRider(),
      ...routes,
    },
  });
}

async function pasteCode(user, text) {
  await user.paste(screen.getByLabelText('Sign-in code'), text);
  await advanceTime();
}

test('stores the token once six digits are entered', async () => {
  const { services, user } = await renderCodeEntry();

  await pasteCode(user, '042917');

  expect(await services.tokenStore.getToken()).toBe('new-token');
});

test.each([
  '042 917',
  ' 042-917\n',
  'Your Leadout sign-in code is 042917\nIt works for 10 minutes.',
])('extracts the code from the pasted text %j', async text => {
  const { server, user } = await renderCodeEntry();

  await pasteCode(user, text);

  expect(server.getRequests('POST /auth/verify')).toMatchObject([{ body: { code: '042917' } }]);
});

test('clears a wrong code and says why', async () => {
  const { user } = await renderCodeEntry({
    'POST /auth/verify': buildErrorResponse(401, 'code_incorrect', 'That code isn’t right.'),
  });

  await pasteCode(user, '000000');

  expect(screen.getByRole('alert')).toHaveTextContent('That code isn’t right.');
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('signs in without a new code after the connection drops halfway', async () => {
  const { server, services, user } = await renderCodeEntry({ 'GET /me': NO_RESPONSE });
  await pasteCode(user, '042917');
  server.setRoutes({
    'GET /me': buildRider(),
    'POST /auth/verify': buildErrorResponse(401, 'code_expired'),
  });

  await user.press(await screen.findByRole('button', { name: 'Sign in' }));

  expect(await services.tokenStore.getToken()).toBe('new-token');
});

test('disables resending at first', async () => {
  await renderCodeEntry();

  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Send a new code in 0:20' })).toBeDisabled();
});

test('resends the code after 30 seconds', async () => {
  const { server, user } = await renderCodeEntry();
  await advanceTime(30_000);

  await user.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(server.getRequests('POST /auth/code')).toMatchObject([
    { body: { email: 'sam@example.com' } },
  ]);
});
