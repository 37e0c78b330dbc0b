import {
  buildRouteFile,
  chooseRouteFile,
  NO_ELEVATION_POINTS,
  openRouteStrategy,
  TWO_CLIMB_POINTS,
} from '../drivers/routeFiles.mjs';
import { buildTallViewports, expect, test } from './fixtures.mjs';

test('fitness without rides', async ({ page, app, server, capture }) => {
  await app.open(await server.createRider({ tier: 'premium' }), '/fitness');
  await expect(page.getByRole('heading', { name: 'Power curve' })).toBeVisible();
  await capture('fitness-empty', buildTallViewports(2050));
  await app.setOffline(true);
  await capture('fitness-offline');
});

test('route with HR targets', async ({ page, app, server, capture }) => {
  await openRouteStrategy({ app, server }, { ftpW: null, thrHr: 162, units: 'imperial' });
  await chooseRouteFile(page, buildRouteFile(TWO_CLIMB_POINTS));
  await expect(page.getByText('Climb by climb')).toBeVisible();
  await capture('route-hr', buildTallViewports(1300));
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
  await capture('route-field', buildTallViewports(1100));
});
