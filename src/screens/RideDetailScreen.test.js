import { act, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildRider, renderScreen, startStore } from '../../testing';
import {
  buildPersonalBest,
  buildRide,
  buildRideAnalysis,
  RIDE_ID,
} from '../../testing/builders/rides';
import { enqueueWrite } from '../data/outbox/commands';
import { RideDetailScreen } from './RideDetailScreen';

const RIDE_URL = `/rides/${RIDE_ID}`;
const LINKED_RIDE = {
  workoutId: '9f8e7d6c-5b4a-4321-8fed-cba987654321',
  workoutName: 'Over-unders',
};
const FTP_PROMPT = { bestPowerW: 272, suggestedFtpW: 258, currentFtpW: 250 };

async function renderRide({ ride, analysis, routes, ...options } = {}) {
  const result = await renderScreen(<RideDetailScreen />, {
    params: { rideId: RIDE_ID },
    routes: {
      [`GET ${RIDE_URL}`]: buildRide(ride),
      [`GET ${RIDE_URL}/analysis`]: buildRideAnalysis(analysis),
      [`PATCH ${RIDE_URL}`]: buildRide(ride),
      ...routes,
    },
    ...options,
  });
  await screen.findByText('Threshold 2 × 20');
  return result;
}

async function chooseMenuItem(user, name) {
  await user.press(screen.getByRole('button', { name: 'More options' }));
  await user.press(await screen.findByRole('button', { name }));
}

function expectRequest(server, route, body) {
  return waitFor(() => expect(server.getRequests(route)).toMatchObject([{ body }]));
}

describe('a saved ride', () => {
  test('shows Weighted Power, Intensity and Load', async () => {
    await renderRide();

    expect(screen.getByText('228 W')).toBeOnTheScreen();
    expect(screen.getByText('0.91')).toBeOnTheScreen();
    expect(screen.getByText('106')).toBeOnTheScreen();
  });

  test.each([
    [{ loadSource: 'hr' }, 'Load from heart rate, with a threshold of 166 bpm.'],
    [{ loadSource: 'rpe', rpe: 5 }, 'Load from your rating and riding time.'],
    [{ loadSource: 'rpe', needsRating: true }, /Rate this ride, or add your FTP/],
  ])('explains the source of Load for %j', async (ride, explanation) => {
    await renderRide({ ride });

    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  test('does not ask for an FTP when too little power was recorded to score', async () => {
    await renderRide({
      ride: { loadSource: 'rpe', needsRating: true, weightedPower: null, avgHr: null },
    });

    expect(screen.getByText('Rate this ride to give it a Load.')).toBeOnTheScreen();
  });

  test('shows the year of a ride from an earlier year', async () => {
    await renderRide({ ride: { localStartAt: '2013-11-16T18:05:00+01:00' } });

    expect(screen.getByText('16 Nov 2013, 18:05')).toBeOnTheScreen();
  });

  test('uses miles, feet, °F and pounds for an imperial rider', async () => {
    await renderRide({ rider: buildRider({ units: 'imperial' }) });

    expect(
      screen.getByText('1 h 17 · 24.7 mi · 1,017 ft climbed · 150 bpm · 57 °F'),
    ).toBeOnTheScreen();
    expect(screen.getByText('158.7 lb')).toBeOnTheScreen();
  });

  test('shows the start in the time zone that it was imported in', async () => {
    await renderRide({ ride: { localStartAt: '2027-04-14T05:40:00+12:00' } });

    expect(screen.getByText('Wed 14 April, 05:40')).toBeOnTheScreen();
  });

  test('shows a badge for a personal best', async () => {
    await renderRide({ ride: { personalBests: [buildPersonalBest()] } });

    expect(screen.getByText('20 min best · 272 W')).toBeOnTheScreen();
  });

  test('sends a rating with one tap', async () => {
    const { server, user } = await renderRide();

    await user.press(screen.getByRole('radio', { name: '8, Very hard' }));

    await expectRequest(server, `PATCH ${RIDE_URL}`, { rpe: 8 });
  });

  test('clears a rating that the server refuses, and says why', async () => {
    const refusal = buildErrorResponse(422, 'invalid_input', 'That rating was refused.');
    const { user } = await renderRide({ routes: { [`PATCH ${RIDE_URL}`]: refusal } });

    await user.press(screen.getByRole('radio', { name: '8, Very hard' }));

    expect(await screen.findByText('That rating was refused.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '8, Very hard' })).not.toBeChecked();
  });

  test('clears a rating that the phone cannot store', async () => {
    const { services, user } = await renderRide();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'));

    await user.press(screen.getByRole('radio', { name: '8, Very hard' }));

    expect(await screen.findByText(/free space/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '8, Very hard' })).not.toBeChecked();
  });

  test('saves the suggested FTP on Update FTP', async () => {
    const { server, user } = await renderRide({
      ride: { ftpPrompt: FTP_PROMPT },
      routes: { 'PUT /me': ({ body }) => buildRider(body) },
    });

    await user.press(screen.getByRole('button', { name: 'Update FTP' }));

    await expectRequest(server, 'PUT /me', { ftpW: 258 });
  });

  test('dismisses the FTP prompt on Keep', async () => {
    const { user } = await renderRide({
      ride: { ftpPrompt: FTP_PROMPT },
      routes: { 'DELETE /ftp-prompt': null },
    });

    await user.press(screen.getByRole('button', { name: 'Keep 250 W' }));

    expect(await screen.findByText('Your FTP is unchanged.')).toBeOnTheScreen();
  });

  test('compares each interval with its target', async () => {
    const interval = {
      label: 'Over',
      durationS: 120,
      zoneIndex: 3,
      targetLow: 258,
      targetHigh: 268,
    };
    const intervals = [
      { ...interval, actual: 262, outcome: 'on_target' },
      { ...interval, actual: 240, outcome: 'below' },
    ];

    await renderRide({ ride: LINKED_RIDE, analysis: { intervals } });

    expect(await screen.findByText('1 of 2 on target')).toBeOnTheScreen();
  });

  test('unlinks its workout', async () => {
    const { user } = await renderRide({
      ride: LINKED_RIDE,
      routes: { [`DELETE ${RIDE_URL}/workout`]: null },
    });

    await chooseMenuItem(user, /Unlink from workout/);

    expect(await screen.findByText('Unlinked from Over-unders.')).toBeOnTheScreen();
  });

  test('excludes its power from bests', async () => {
    const { server, user } = await renderRide();

    await chooseMenuItem(user, /Exclude power from bests/);

    await expectRequest(server, `PATCH ${RIDE_URL}`, { isPowerExcluded: true });
  });

  test('asks before it is deleted', async () => {
    const { server, user } = await renderRide();

    await chooseMenuItem(user, 'Delete ride');

    expect(await screen.findByText('Delete this ride?')).toBeOnTheScreen();
    expect(server.getRequests(`DELETE ${RIDE_URL}`)).toEqual([]);
  });

  test('keeps its metrics when the charts fail to load', async () => {
    await renderRide({
      routes: { [`GET ${RIDE_URL}/analysis`]: buildErrorResponse(500, 'internal_error') },
    });

    expect(await screen.findByText('We couldn’t load the charts.')).toBeOnTheScreen();
    expect(screen.getByText('106')).toBeOnTheScreen();
  });
});

describe('a ride in the outbox', () => {
  async function renderUnsentRide() {
    const body = {
      source: 'player',
      name: 'Endurance',
      startAt: '2027-04-16T07:00:00Z',
      durationS: 3,
      samples: { power: [180, null, 200] },
    };
    const { services, store } = await startStore({ isOnline: false });
    const { id: outboxId } = await store.dispatch(
      enqueueWrite({
        kind: 'ride',
        title: body.name,
        request: { method: 'POST', url: '/rides', body },
      }),
    );
    const result = await renderScreen(<RideDetailScreen />, {
      isOnline: false,
      params: { outboxId },
      services: { storage: services.storage },
      routes: {
        'POST /rides': buildRide(),
        [`GET ${RIDE_URL}`]: buildRide(),
        [`PATCH ${RIDE_URL}`]: buildRide(),
      },
    });
    await screen.findByText('Saved on this phone');
    return result;
  }

  test('shows the average of its samples', async () => {
    await renderUnsentRide();

    expect(screen.getByText('190 W')).toBeOnTheScreen();
  });

  test('shows the server’s metrics once it has uploaded', async () => {
    const { services } = await renderUnsentRide();

    await act(async () => services.network.setOffline(false));

    expect(await screen.findByText('0.91')).toBeOnTheScreen();
  });

  test('sends its rating after the upload', async () => {
    const { server, services, user } = await renderUnsentRide();
    await user.press(screen.getByRole('radio', { name: '4, Steady' }));

    await act(async () => services.network.setOffline(false));

    await expectRequest(server, `PATCH ${RIDE_URL}`, { rpe: 4 });
  });
});
