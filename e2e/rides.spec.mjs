import { existsSync } from 'node:fs';

import { buildSteadyHour, getRealRidePath, getStat, importFile } from './drivers/rideFiles.mjs';
import { expect, test } from './fixtures.mjs';

const EDGE_810_PATH = getRealRidePath('edge810_power_1hz.fit');

async function openNewRide({ app, page, server }) {
  await app.open(await server.createRider(), '/rides');
  await importFile(page, buildSteadyHour({ power: 200 }, { name: 'Lake loop' }));
  await expect(page.getByRole('heading', { name: 'Lake loop' })).toBeVisible();
}

async function chooseMenuItem(page, name) {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name }).click();
}

test('a real Edge 810 file shows the head unit’s Weighted Power', async ({ page, app, server }) => {
  test.skip(!existsSync(EDGE_810_PATH), 'The real ride files are absent.');
  await app.open(await server.createRider(), '/rides');

  await importFile(page, EDGE_810_PATH);

  await expect(getStat(page, 'Weighted Power')).toHaveText('Weighted Power301 W');
});

test('a run is refused with its cause', async ({ page, app, server }) => {
  await app.open(await server.createRider(), '/rides');

  await importFile(page, buildSteadyHour({ hr: 150 }, { sport: 'running' }));

  await expect(page.getByText('its sport is “running”')).toBeVisible();
});

test('a file picked offline is imported on reconnecting', async ({ page, app, server }) => {
  await app.open(await server.createRider(), '/rides');
  await app.setOffline(true);
  await importFile(page, buildSteadyHour({ power: 200 }, { name: 'Lake loop' }));
  await expect(page.getByText('Queued')).toBeVisible();

  await app.setOffline(false);

  await expect(page.getByRole('button', { name: 'Lake loop' })).toBeVisible();
});

test('a zip is imported in the background, with a result per file', async ({
  page,
  app,
  server,
}) => {
  await app.open(await server.createRider(), '/rides');

  await importFile(page, 'e2e/files/export.zip');
  await page.getByText('2 rides imported · 1 duplicate · 1 skipped · 1 failed').click();
  await page.getByText('Failed', { exact: true }).click();

  await expect(page.getByText('run.fit')).toBeHidden();
  await expect(page.getByText('This file is empty.')).toBeVisible();
});

test('dragging across the chart shows the time and power', async ({ page, app, server }) => {
  await openNewRide({ app, page, server });

  await page.getByRole('img', { name: 'Power over' }).first().hover();
  await page.mouse.down();

  await expect(page.getByText(/^\d+:\d\d · 200\sW$/)).toBeVisible();
});

test('a new name shows in the list', async ({ page, app, server }) => {
  await openNewRide({ app, page, server });

  await chooseMenuItem(page, 'Rename ride');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sunday café run');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Sunday café run' })).toBeVisible();
});

test('a deleted ride leaves the list', async ({ page, app, server }) => {
  await openNewRide({ app, page, server });

  await chooseMenuItem(page, 'Delete ride');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Every ride builds' })).toBeVisible();
});

test('editing a manual ride changes its Load', async ({ page, app, server }) => {
  await app.open(await server.createRider(), '/rides');
  await page.getByRole('button', { name: 'Add rides' }).click();
  await page.getByRole('button', { name: 'Enter a ride' }).click();
  await page.getByRole('radio', { name: '7, Hard' }).click();
  await page.getByRole('button', { name: 'Save ride' }).click();
  await expect(getStat(page, 'Load')).toHaveText('Load162');

  await chooseMenuItem(page, 'Edit ride');
  await page.getByRole('textbox', { name: 'Hours' }).fill('2');
  await page.getByRole('button', { name: 'Save ride' }).click();

  await expect(getStat(page, 'Load')).toHaveText('Load323');
});
