import { listRides } from './drivers/createServerDriver.mjs';
import {
  connectPlatform,
  createPlatformControls,
  getPlatformCard,
  openConsentPage,
} from './drivers/platforms.mjs';
import { expect, test } from './fixtures.mjs';

const HISTORY_RIDE_COUNT = 12;

let rider;

test.beforeEach(async ({ app, server }) => {
  rider = await server.createRiderWithPlan();
  await app.open(rider, '/connections');
});

test('connecting a device puts the plan on its calendar', async ({ page, server }) => {
  const wahoo = createPlatformControls(server, rider, 'wahoo');
  const workouts = (await rider.get('/workouts')).items;

  await connectPlatform(page, 'Wahoo');

  await expect
    .poll(wahoo.listCalendar)
    .toMatchObject(workouts.map(({ date, name }) => ({ date, name })));
});

test('declining on the consent page connects nothing', async ({ page }) => {
  const consentPage = await openConsentPage(page, 'Strava');

  await consentPage.getByRole('button', { name: 'Deny' }).click();

  await expect(page.getByText('Strava wasn’t connected')).toBeVisible();
});

test('an expired connection can be reconnected', async ({ page, server }) => {
  await connectPlatform(page, 'Garmin Connect');
  await createPlatformControls(server, rider, 'garmin').runControl('expiry');
  await expect(getPlatformCard(page, 'Garmin Connect')).toContainText('Expired');

  await connectPlatform(page, 'Garmin Connect');

  await expect(getPlatformCard(page, 'Garmin Connect')).not.toContainText('Expired');
});

test('disconnecting deletes the rides that the confirmation counts', async ({ page }) => {
  await connectPlatform(page, 'Strava', { hasHistory: true });
  await expect.poll(() => listRides(rider)).toHaveLength(HISTORY_RIDE_COUNT);

  await page.getByRole('button', { name: 'Manage Strava' }).click();
  await page.getByRole('button', { name: 'Disconnect' }).click();
  await page.getByRole('button', { name: `delete ${HISTORY_RIDE_COUNT} rides` }).click();

  await expect(page.getByRole('button', { name: 'Connect Strava' })).toBeVisible();
  expect(await listRides(rider)).toEqual([]);
});

test('the calendar feed works until it is turned off', async ({ page, request }) => {
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  const { url } = await rider.get('/calendar-feed');
  expect(await (await request.get(url)).text()).toContain('BEGIN:VEVENT');

  await page.getByRole('switch').click();
  await page.getByRole('button', { name: 'Turn off' }).click();

  await expect.poll(async () => (await request.get(url)).status()).toBe(404);
});
