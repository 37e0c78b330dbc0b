import { screen } from '@testing-library/react-native';

import { buildErrorResponse, buildRider, renderScreen } from '../../testing';
import { buildClimb, buildStrategy } from '../../testing/builders/fitness';
import { buildEvent } from '../../testing/builders/plan';
import { RouteStrategyScreen } from './RouteStrategyScreen';

const EVENT = buildEvent();
const ROUTE_URL = `/events/${EVENT.id}/route`;

function renderStrategy(strategy, riderFields) {
  return renderScreen(<RouteStrategyScreen />, {
    params: { eventId: EVENT.id },
    rider: buildRider({ tier: 'premium', ...riderFields }),
    routes: { [`GET ${ROUTE_URL}`]: { event: EVENT, strategy } },
  });
}

async function chooseFile({ services, user }, size = 1000) {
  services.files.pickFile.mockResolvedValue({ uri: 'file:///route.gpx', name: 'route.gpx', size });
  await user.press(await screen.findByRole('button', { name: 'Choose a GPX file' }));
}

test.each([
  ['power', 205, '205 W'],
  ['hr', 148, '148 bpm'],
  ['rpe', 6, '6 of 10'],
])('shows a climb’s %s target', async (kind, value, expectedText) => {
  const target = { kind, value, thresholdPct: 82, zoneIndex: 2 };
  await renderStrategy(buildStrategy({ climbs: [buildClimb({ target })] }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('names an unnamed climb by where it starts', async () => {
  await renderStrategy(buildStrategy({ climbs: [buildClimb({ name: null })] }));

  expect(await screen.findByText('Climb at 20 km')).toBeOnTheScreen();
});

test('shows distance, climbing and fluid in imperial units', async () => {
  await renderStrategy(buildStrategy(), { units: 'imperial' });

  expect(await screen.findByText(/77.1 mi · 7,382 ft of climbing/)).toBeOnTheScreen();
  expect(screen.getByText('20 fl oz')).toBeOnTheScreen();
});

test('says so when the route has no elevation', async () => {
  await renderStrategy(buildStrategy({ elevationGainM: null, profile: [], climbs: [] }));

  expect(await screen.findByText('This file has no elevation')).toBeOnTheScreen();
});

test('offers to update a plan that expects another duration', async () => {
  await renderStrategy(buildStrategy({ suggestedDurationS: 14400 }));

  expect(await screen.findByRole('button', { name: 'Update my plan' })).toBeOnTheScreen();
});

test('shows why the server refused a file', async () => {
  const app = await renderStrategy(null);
  const refusal = buildErrorResponse(422, 'unsupported_file', 'This isn’t a GPX file.');
  app.server.setRoutes({ [`PUT ${ROUTE_URL}`]: refusal });

  await chooseFile(app);

  expect(await screen.findByText('This isn’t a GPX file.')).toBeOnTheScreen();
});

test('refuses an oversized file without uploading it', async () => {
  const app = await renderStrategy(null);

  await chooseFile(app, 40_000_000);

  expect(await screen.findByText(/limit for a route is 32 MB/)).toBeOnTheScreen();
  expect(app.server.getRequests(`PUT ${ROUTE_URL}`)).toEqual([]);
});

test('sends a free rider to the Paywall', async () => {
  const { user, getCurrentRoute } = await renderStrategy(null, { tier: 'free' });

  await user.press(screen.getByRole('button', { name: /Premium/ }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: { reason: 'route_strategy_locked' },
  });
});
