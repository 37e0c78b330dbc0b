import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures.mjs';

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
