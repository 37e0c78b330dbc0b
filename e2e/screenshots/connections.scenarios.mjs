import {
  connectPlatform,
  createPlatformControls,
  getPlatformCard,
  openConsentPage,
} from '../drivers/platforms.mjs';
import { expect, test } from './fixtures.mjs';

test('connections', async ({ page, app, server, capture }) => {
  const rider = await server.createRider();
  await app.open(rider, '/connections');
  await expect(getPlatformCard(page, 'Strava')).toBeVisible();
  await capture('connections-empty');

  await connectPlatform(page, 'Strava', { hasHistory: true });
  await connectPlatform(page, 'Wahoo');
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

test('send to device', async ({ page, app, plan, server, capture }) => {
  const rider = await plan.createRider();
  const [workout] = await plan.listWorkouts(rider, 0, 6);
  const wahoo = createPlatformControls(server, rider, 'wahoo');
  await app.open(rider, `/workouts/${workout.id}`);
  await plan.pressButtons('Send to device');
  await capture('send-unconnected');

  await plan.pressButtons('Connect a device');
  await connectPlatform(page, 'Wahoo');
  await plan.pressButtons('Back', 'Send to device');
  await capture('send-sent');

  await app.setOffline(true);
  await plan.pressButtons('Send again');
  await capture('send-queued');

  await wahoo.runControl('fault', { fault: 'server_error' });
  await app.setOffline(false);
  await expect(page.getByText('Couldn’t send')).toBeVisible();
  await capture('send-failed');
  await wahoo.runControl('fault', { fault: null });
});
