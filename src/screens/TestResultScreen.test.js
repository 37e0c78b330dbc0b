import { screen, waitFor } from '@testing-library/react-native';

import { buildRider, renderScreen } from '../../testing';
import { TestResultScreen } from './TestResultScreen';

function renderResult(params) {
  const rider = buildRider({ ftpW: 250, thrHr: null, maxHr: 170 });
  return renderScreen(<TestResultScreen />, {
    rider,
    params: { outboxId: 'item-1', ...params },
    routes: { 'PUT /me': rider },
  });
}

test.each([
  ['ramp', 262, 'Use 262 W', { ftpW: 262 }],
  ['threshold_hr', 167, 'Use 167 bpm', { thrHr: 167 }],
])('accepting a %s result saves the threshold', async (testKind, result, name, body) => {
  const { server, user } = await renderResult({ testKind, result });

  await user.press(screen.getByRole('button', { name }));

  await waitFor(() => expect(server.getRequests('PUT /me')).toMatchObject([{ body }]));
});

test('accepting a threshold above the maximum heart rate raises the maximum', async () => {
  const { server, user } = await renderResult({
    testKind: 'threshold_hr',
    result: 174,
    peakHeartRate: 186,
  });

  await user.press(screen.getByRole('button', { name: 'Use 174 bpm' }));

  await waitFor(() =>
    expect(server.getRequests('PUT /me')).toMatchObject([{ body: { thrHr: 174, maxHr: 186 } }]),
  );
});

test('declining a result opens the ride and keeps the threshold', async () => {
  const { getCurrentRoute, server, user } = await renderResult({ testKind: 'ramp', result: 230 });

  await user.press(screen.getByRole('button', { name: 'Keep 250 W' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'RideDetail', params: { outboxId: 'item-1' } });
  expect(server.getRequests('PUT /me')).toEqual([]);
});

test('explains why a test has no result', async () => {
  await renderResult({ testKind: 'ramp', result: null });

  expect(screen.getByText(/at least three minutes of power/)).toBeOnTheScreen();
});
