import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, renderScreen } from '../../testing';
import {
  buildPersonalBest,
  buildRide,
  buildRideArchive,
  RIDE_ID,
} from '../../testing/builders/rides';
import { RidesScreen } from './RidesScreen';

const buildPage = (items, nextCursor = null) => ({ items, nextCursor });

function renderRides({ rides = [], archives = [], routes, ...options } = {}) {
  return renderScreen(<RidesScreen />, {
    routes: {
      'GET /rides': buildPage(rides),
      'GET /ride-archives': { items: archives },
      ...routes,
    },
    ...options,
  });
}

async function importFile({ services, user }, name, size = 1000) {
  services.files.pickFile.mockResolvedValue({ uri: `file:///${name}`, name, size });
  await user.press(screen.getByRole('button', { name: 'Add rides' }));
  await user.press(await screen.findByRole('button', { name: /zip export/ }));
}

test('describes a ride with its Load, source and personal best', async () => {
  await renderRides({ rides: [buildRide({ personalBests: [buildPersonalBest()] })] });

  const name = 'Threshold 2 × 20 · 1 h 17 · 39.8 km · Load 106 from power · Personal best';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('asks for the rating of a ride with no Load', async () => {
  await renderRides({ rides: [buildRide({ needsRating: true })] });

  expect(await screen.findByText('Rate it')).toBeOnTheScreen();
});

test.each([
  ['strava', 'Garmin Edge 530', 'Powered by Strava'],
  ['garmin', 'Garmin Edge 530', 'Garmin Edge 530'],
  ['wahoo', null, 'Wahoo'],
])('credits a ride from %s', async (source, deviceName, attribution) => {
  const recordings = [{ source, externalId: '1', deviceName }];

  await renderRides({ rides: [buildRide({ source, recordings })] });

  expect(await screen.findByText(attribution)).toBeOnTheScreen();
});

test('loads the next page under its own month', async () => {
  const olderRide = buildRide({ id: '0a1b2c3d-4e5f-4a6b-8c7d-9e0f1a2b3c4d', date: '2026-12-30' });
  const listRides = ({ params }) =>
    params.cursor ? buildPage([olderRide]) : buildPage([buildRide()], 'next');
  const { user } = await renderRides({ routes: { 'GET /rides': listRides } });

  await user.press(await screen.findByRole('button', { name: 'Show more' }));

  expect(await screen.findByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

test('opens the ride of an imported file', async () => {
  const app = await renderRides({ routes: { 'POST /rides/import': buildRide() } });

  await importFile(app, 'ride.fit');

  await waitFor(() =>
    expect(app.getCurrentRoute()).toMatchObject({
      name: 'RideDetail',
      params: { rideId: RIDE_ID },
    }),
  );
});

test('sends a zip as an archive', async () => {
  const app = await renderRides({ routes: { 'POST /ride-archives': buildRideArchive() } });

  await importFile(app, 'EXPORT.ZIP');

  await waitFor(() => expect(app.server.getRequests('POST /ride-archives')).toHaveLength(1));
});

test('shows why a file was refused', async () => {
  const refusal = buildErrorResponse(422, 'empty_file', 'This file is empty.');
  const app = await renderRides({ routes: { 'POST /rides/import': refusal } });

  await importFile(app, 'ride.fit');

  expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
});

test('queues a file while offline', async () => {
  await importFile(await renderRides({ isOnline: false }), 'ride.fit');

  expect(await screen.findByText(/^Queued/)).toBeOnTheScreen();
});

test('refuses an oversized file without uploading it', async () => {
  const app = await renderRides();

  await importFile(app, 'video.mp4', 900_000_000);

  expect(await screen.findByText(/The limit is 128 MB/)).toBeOnTheScreen();
  expect(app.server.getRequests('POST /rides/import')).toEqual([]);
});

test('refuses a zip that an iPhone cannot hold in memory', async () => {
  const app = await renderRides();

  await importFile(app, 'export.zip', 900_000_000);

  expect(await screen.findByText(/over 400 MB/)).toBeOnTheScreen();
  expect(app.server.getRequests('POST /ride-archives')).toEqual([]);
});

test('shows the progress of an archive', async () => {
  await renderRides({ archives: [buildRideArchive({ status: 'importing', processedCount: 10 })] });

  expect(await screen.findByText('10 of 40 files')).toBeOnTheScreen();
});

test('sums up a finished archive', async () => {
  await renderRides({ archives: [buildRideArchive()] });

  expect(await screen.findByText('37 rides imported · 2 skipped · 1 failed')).toBeOnTheScreen();
});
