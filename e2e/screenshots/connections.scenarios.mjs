import {
  connectPlatform,
  createPlatformControls,
  getPlatformCard,
  openConsentPage,
} from '../platforms.mjs';
import { expect, test } from './fixtures.mjs';

test('connections', async ({ page, app, server, capture }) => {
  const rider = await server.createRider();
  await app.open(rider, '/connections');
  await expect(getPlatformCard(page, 'Strava')).toBeVisible();
  await capture('connections-empty');

  await connectPlatform(page, 'Strava', { hasHistory: true });
  await connectPlatform(page, 'Wahoo');
  await expect(page.getByText('Wahoo is connected.')).toBeHidden();
  await capture('connections');

  const consentPage = await openConsentPage(page, 'Garmin Connect');
  await consentPage.getByLabel('Receive workouts').uncheck();
  await consentPage.getByLabel('Give a new account past rides').uncheck();
  await consentPage.getByRole('button', { name: 'Allow' }).click();
  await createPlatformControls(server, rider, 'wahoo').runControl('revocation');
  const strava = createPlatformControls(server, rider, 'strava');
  await strava.runControl('fault', { fault: 'server_error' });
  await strava.runControl('rides');
  await expect(getPlatformCard(page, 'Strava')).toContainText('Importing rides');
  await expect(getPlatformCard(page, 'Wahoo')).toContainText('Expired');
  await getPlatformCard(page, 'Wahoo').scrollIntoViewIfNeeded();
  await capture('connections-problems');
  await strava.runControl('fault', { fault: null });

  await page.getByRole('switch').click();
  await page.getByText('Anyone with the link').scrollIntoViewIfNeeded();
  await capture('connections-feed');

  await page.getByRole('button', { name: 'Manage Strava' }).click();
  await page.getByRole('button', { name: 'Disconnect' }).click();
  await expect(page.getByText('Disconnect Strava?')).toBeVisible();
  await capture('connections-disconnect');
});
