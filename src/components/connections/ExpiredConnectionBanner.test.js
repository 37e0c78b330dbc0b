import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { buildConnections } from '../../../testing/builders/connections';
import { ExpiredConnectionBanner } from './ExpiredConnectionBanner';

function renderBanner(connections) {
  const routes = { 'GET /connections': buildConnections(connections) };
  return renderScreen(<ExpiredConnectionBanner />, { routes });
}

test('leads from an expired connection to Connections', async () => {
  const { user, getCurrentRoute } = await renderBanner({ wahoo: { status: 'expired' } });

  await user.press(await screen.findByRole('button', { name: 'Reconnect' }));

  expect(getCurrentRoute().name).toBe('Connections');
});

test('is absent while every connection works', async () => {
  await renderBanner({ wahoo: {} });

  expect(screen.queryByText('Connection expired')).not.toBeOnTheScreen();
});
