import { screen } from '@testing-library/react-native';

import { buildRider, NO_RESPONSE, renderScreen } from '../../testing';
import { ProfileScreen } from './ProfileScreen';

async function saveFields(textByLabel, { units = 'metric', result = buildRider() } = {}) {
  const context = await renderScreen(<ProfileScreen />, {
    rider: buildRider({ units }),
    routes: { 'PUT /me': result },
  });
  for (const [label, text] of Object.entries(textByLabel)) {
    await context.user.paste(screen.getByLabelText(label), text);
  }
  await context.user.press(screen.getByRole('button', { name: 'Save' }));
  return { ...context, savedFields: context.server.getRequests('PUT /me')[0]?.body };
}

test('closes after saving', async () => {
  const { getCurrentRoute } = await saveFields({ FTP: '260' });

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('accepts a decimal comma', async () => {
  const { savedFields } = await saveFields({ Weight: '70,5' });

  expect(savedFields).toEqual({ weightKg: 70.5 });
});

test('saves pounds as kilograms', async () => {
  const { savedFields } = await saveFields({ Weight: '150' }, { units: 'imperial' });

  expect(savedFields.weightKg).toBeCloseTo(68.039, 3);
});

test('leaves the stored weight unchanged when its rounded pounds are retyped', async () => {
  const { savedFields } = await saveFields({ Weight: '158.7', FTP: '260' }, { units: 'imperial' });

  expect(savedFields).toEqual({ ftpW: 260 });
});

test('saves an emptied FTP as unknown', async () => {
  const { savedFields } = await saveFields({ FTP: '' });

  expect(savedFields).toEqual({ ftpW: null });
});

test.each([
  [{ Weight: '40' }, 'Enter 67 to 551 lb.'],
  [{ FTP: '2500' }, 'Enter 40 to 600 W.'],
  [{ 'Max HR': '185.5' }, 'Enter a whole number from 100 to 230 bpm.'],
  [{ 'Threshold HR': '190' }, 'This can’t be above your max HR.'],
])('rejects %j with its reason', async (fields, expectedMessage) => {
  await saveFields(fields, { units: 'imperial' });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('keeps the edit when saving fails', async () => {
  await saveFields({ FTP: '260' }, { result: NO_RESPONSE });

  expect(await screen.findByText(/couldn’t reach Leadout/)).toBeOnTheScreen();
  expect(screen.getByLabelText('FTP')).toHaveDisplayValue('260');
});
