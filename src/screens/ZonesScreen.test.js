import { screen } from '@testing-library/react-native';

import { buildRider, renderScreen } from '../../testing';
import { ZonesScreen } from './ZonesScreen';

const HISTORY = [
  { kind: 'ftp_w', effectiveDate: '2027-04-13', value: 258 },
  { kind: 'weight_kg', effectiveDate: '2027-03-01', value: 72 },
  { kind: 'ftp_w', effectiveDate: '2027-03-01', value: 250 },
];

function renderZones(profile) {
  return renderScreen(<ZonesScreen />, {
    rider: buildRider(profile),
    routes: { 'GET /me/thresholds': { items: HISTORY } },
  });
}

test.each([
  ['power', '138–187 W'],
  ['hr', '113–137 bpm'],
])('opens on the zones of target mode %s', async (targetMode, expectedRange) => {
  await renderZones({ targetMode });

  expect(screen.getByText(expectedRange)).toBeOnTheScreen();
});

test('shows the change from the previous value of the same kind', async () => {
  await renderZones();

  expect(await screen.findByText('+8')).toBeOnTheScreen();
});

test('shows the weight history in imperial units', async () => {
  await renderZones({ units: 'imperial' });

  expect(await screen.findByText('158.7 lb')).toBeOnTheScreen();
});

test('starts the test of an unknown threshold', async () => {
  const { getCurrentRoute, user } = await renderZones({
    targetMode: 'rpe',
    thrHr: null,
    hrZones: [],
  });

  await user.press(screen.getByRole('button', { name: 'Start the test' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Player', params: { testKind: 'threshold_hr' } });
});
