import { act, screen } from '@testing-library/react-native';

import { createFakePush } from '../../dev/fakes/push';
import { renderApp } from '../../testing';

const NOTICE = { title: 'New FTP', body: 'Your zones changed.', link: 'leadout://zones' };

async function publishNotice(options) {
  const context = await renderApp(options);
  await act(async () => context.server.publishUpdate({ topics: [], notice: NOTICE }));
  return context;
}

test('opens the screen of a pressed notification', async () => {
  const { getCurrentRoute, services } = await renderApp();

  await act(async () => services.push.emitMessage({ ...NOTICE, isPressed: true }));

  expect(getCurrentRoute().name).toBe('Zones');
});

test('opens the screen of a live notice from its toast', async () => {
  const { getCurrentRoute, user } = await publishNotice();

  await user.press(screen.getByRole('button', { name: 'Open' }));

  expect(getCurrentRoute().name).toBe('Zones');
});

test('shows no notice to a rider who turned notices off', async () => {
  await publishNotice({ persistedValues: { 'notices.isEnabled': false } });

  expect(screen.queryByText(/Your zones changed/)).not.toBeOnTheScreen();
});

test('shows no notice about the tab on screen', async () => {
  const { services } = await renderApp();

  await act(async () => services.push.emitMessage({ ...NOTICE, link: 'leadout://plan' }));

  expect(screen.queryByText(/Your zones changed/)).not.toBeOnTheScreen();
});

test('opens the screen of the notification that launched the app', async () => {
  const onMessage = listener => void listener({ ...NOTICE, isPressed: true });

  const { getCurrentRoute } = await renderApp({
    services: { push: { ...createFakePush(), onMessage } },
  });

  expect(getCurrentRoute().name).toBe('Zones');
});
