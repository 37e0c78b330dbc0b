import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures.mjs';
import { buildGpxFile, importFile } from './rideFiles.mjs';

test('acceptance check 8: imperial units show a ride in miles, pounds and °F', async ({
  page,
  app,
  server,
}) => {
  await app.open(await server.createRider({ weightKg: 72 }), '/you');
  await page.getByRole('button', { name: 'Units' }).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();

  await app.navigate('Rides');
  // 31.2 km at 14 °C.
  await importFile(page, buildGpxFile(Array(3600).fill({ power: 200 }), { name: 'Lake loop' }));
  await page.getByRole('heading', { name: 'Lake loop' }).waitFor();

  for (const expectedText of ['19.4 mi', '158.7 lb', '57 °F']) {
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  }
});

test('a new FTP changes the zones on You', async ({ page, app, server }) => {
  await app.open(await server.createRider({ ftpW: 250 }), '/you');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'FTP' }).fill('300');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('451+')).toBeVisible();
});

test('a change made on another device appears without a refresh', async ({ page, app, server }) => {
  const rider = await server.createRider();
  await app.open(rider, '/you');
  await page.waitForLoadState('networkidle');

  await rider.put('/me', { name: 'Robin Vos' });

  await expect(page.getByRole('heading', { name: 'Robin Vos' })).toBeVisible();
});

test('a revoked session returns to sign-in with the email filled in', async ({
  page,
  app,
  server,
}) => {
  const rider = await server.createRider();
  await app.open(rider, '/you');

  await rider.post('/auth/sign-out');
  await app.restart();

  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(rider.email);
});

test('the export is saved as a zip archive', async ({ page, app, server }) => {
  await app.open(await server.createRider(), '/you');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export my data' }).click();

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^PK/);
});

test('deleting the account leaves no profile behind its email', async ({ page, app, server }) => {
  const rider = await server.createRider();
  await app.open(rider, '/you');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  const newRider = await server.signIn(rider.email);
  expect(await newRider.get('/me')).toMatchObject({ name: null, isOnboarded: false });
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('opening the app updates the time zone', async ({ app, server }) => {
    const rider = await server.createRider({ timeZone: 'UTC' });

    await app.open(rider);

    await expect.poll(() => rider.get('/me')).toMatchObject({ timeZone: 'Pacific/Auckland' });
  });
});
