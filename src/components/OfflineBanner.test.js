import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildRider,
  NO_RESPONSE,
  renderScreen,
} from '../../testing';
import { useGetRiderQuery } from '../data/rider';
import { OfflineBanner } from './OfflineBanner';

function CachedScreen() {
  useGetRiderQuery();
  return <OfflineBanner />;
}

const renderBanner = (result, options) =>
  renderScreen(<CachedScreen />, { routes: { 'GET /me': result }, ...options });

test('says that the phone is offline', async () => {
  await renderBanner(buildRider(), { isOnline: false });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test.each([
  ['no response', NO_RESPONSE],
  ['a gateway error', buildErrorResponse(502)],
])('says that the server is unreachable after %s', async (_, result) => {
  await renderBanner(result);

  expect(screen.getByText('Can’t reach Leadout')).toBeOnTheScreen();
});

test('is hidden after an error that the server describes', async () => {
  await renderBanner(buildErrorResponse(503, 'store_unavailable'));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('disappears when a retry reaches the server', async () => {
  const { server, user } = await renderBanner(NO_RESPONSE);
  server.setRoutes({ 'GET /me': buildRider() });

  await user.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();

  expect(screen.queryByRole('alert')).toBeNull();
});
