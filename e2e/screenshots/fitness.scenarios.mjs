import { existsSync } from 'node:fs';

import { getRealRidePath } from '../drivers/rideFiles.mjs';
import {
  buildRouteFile,
  chooseRouteFile,
  NO_ELEVATION_POINTS,
  openRouteStrategy,
} from '../drivers/routeFiles.mjs';
import { expect, test } from './fixtures.mjs';

const buildViewports = height => ({ viewports: [320, 390].map(width => ({ width, height })) });
const SHEET_BUTTONS = {
  guide: 'About Fitness',
  profile: 'Rider Profile:',
  'w-prime': 'W′ ·',
  durability: 'Durability Score ·',
};

test('fitness on Premium', async ({ page, app, server, capture }) => {
  await app.open(await server.getDemoRider('premium'), '/fitness');
  await expect(page.getByRole('heading', { name: 'Power curve' })).toBeVisible();
  await capture('fitness');
  await page.getByRole('radio', { name: '1 year' }).click();
  await page.getByRole('radio', { name: 'Zones' }).click();
  await capture('fitness-full', buildViewports(2750));
});

for (const [sheet, name] of Object.entries(SHEET_BUTTONS)) {
  test(`fitness sheet: ${sheet}`, async ({ page, app, server, capture }) => {
    await app.open(await server.getDemoRider('premium'), '/fitness');
    await page.getByRole('button', { name }).click();
    await capture(`fitness-${sheet}`);
  });
}

test('fitness on the free tier', async ({ page, app, server, capture }) => {
  await app.open(await server.getDemoRider('free'), '/fitness');
  await expect(page.getByRole('radio', { name: 'Zones' })).toBeVisible();
  await capture('fitness-free', buildViewports(2050));
});

test('fitness without rides', async ({ page, app, server, capture }) => {
  await app.open(await server.createRider({ tier: 'premium' }), '/fitness');
  await expect(page.getByRole('heading', { name: 'Power curve' })).toBeVisible();
  await capture('fitness-empty', buildViewports(2050));
});

test('ride with a Breakthrough', async ({ page, app, server, capture }) => {
  const rider = await server.getDemoRider('premium');
  const { breakthroughs } = await rider.get('/analytics');
  await app.open(rider, `/rides/${breakthroughs[0].rideId}`);
  await expect(page.getByRole('img', { name: 'W′ balance' })).toBeVisible();
  await capture('ride-breakthrough', buildViewports(2050));
});

test('route with power targets', async ({ page, app, server, capture }) => {
  await app.open(await server.getDemoRider('premium'), '/fitness');
  await page.getByRole('button', { name: 'race day' }).click();
  await expect(page.getByText('Larch Pass')).toBeVisible();
  await capture('route-strategy');
});

test('route with HR targets', async ({ page, app, server, capture }) => {
  const path = getRealRidePath('route_road_climb.gpx');
  test.skip(!existsSync(path), 'The real route files are absent.');
  await openRouteStrategy({ app, server }, { ftpW: null, thrHr: 162, units: 'imperial' });
  await chooseRouteFile(page, path);
  await expect(page.getByText('Climb by climb')).toBeVisible();
  await capture('route-hr', buildViewports(2050));
});

test('route without elevation', async ({ page, app, server, capture }) => {
  await openRouteStrategy({ app, server }, { ftpW: null, thrHr: null });
  await expect(page.getByText('pace every climb')).toBeVisible();
  await capture('route-empty');
  await chooseRouteFile(page, buildRouteFile(NO_ELEVATION_POINTS));
  await expect(page.getByText('This file has no elevation')).toBeVisible();
  await capture('route-no-elevation');
});

test('route on the free tier', async ({ page, app, server, capture }) => {
  await openRouteStrategy({ app, server }, { tier: 'free' });
  await expect(page.getByText('With Premium')).toBeVisible();
  await capture('route-locked');
  await app.navigate('EventEditor');
  await page.getByRole('button', { name: 'GPX file' }).scrollIntoViewIfNeeded();
  await capture('route-field', buildViewports(1100));
});
