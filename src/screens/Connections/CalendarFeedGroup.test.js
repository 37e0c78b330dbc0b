import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { CalendarFeedGroup } from './CalendarFeedGroup';

const FEED_URL = 'https://api.leadout.test/calendar/token.ics';

function renderGroup(url) {
  const routes = { 'GET /calendar-feed': { url }, 'DELETE /calendar-feed': {} };
  return renderScreen(<CalendarFeedGroup />, { routes });
}

test('shares the link of a feed that the rider turns on', async () => {
  const { user, server, services } = await renderGroup(null);
  server.setRoutes({ 'POST /calendar-feed': {}, 'GET /calendar-feed': { url: FEED_URL } });

  await user.press(await screen.findByRole('switch'));
  await user.press(await screen.findByText('Share or copy the link'));

  expect(services.links.shareUrl).toHaveBeenCalledWith(FEED_URL);
});

test('subscribes through a webcal link', async () => {
  const { user, services } = await renderGroup(FEED_URL);

  await user.press(await screen.findByText('Add to my calendar'));

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'webcal://api.leadout.test/calendar/token.ics',
  );
});

test('revokes the link only after a confirmation', async () => {
  const { user, server } = await renderGroup(FEED_URL);
  await user.press(await screen.findByRole('switch'));
  expect(server.getRequests('DELETE /calendar-feed')).toHaveLength(0);

  await user.press(screen.getByRole('button', { name: 'Turn off' }));

  expect(server.getRequests('DELETE /calendar-feed')).toHaveLength(1);
});
