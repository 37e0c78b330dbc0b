import { buildGpxFile, importFile } from './drivers/rideFiles.mjs';
import {
  buildRouteFile,
  chooseRouteFile,
  NO_ELEVATION_POINTS,
  openRouteStrategy,
  TWO_CLIMB_POINTS,
} from './drivers/routeFiles.mjs';
import { expect, test } from './fixtures.mjs';

test('dragging across the chart reads other days until release', async ({ page, app, server }) => {
  await app.open(await server.getDemoRider('premium'), '/fitness');
  await page.getByRole('button', { name: 'race day' }).waitFor();
  const chart = await page.getByRole('img', { name: 'Form chart' }).boundingBox();

  await page.mouse.move(chart.x + 100, chart.y + 100);
  await page.mouse.down();
  await page.mouse.move(chart.x + chart.width - 10, chart.y + 100, { steps: 5 });
  await expect(page.getByLabel(/^Fitness \d+, Three Passes Fondo/)).toBeVisible();

  await page.mouse.up();
  await expect(page.getByLabel(/^Fitness .* in 4 weeks/)).toBeVisible();
});

test('a ride imported from the Fitness tab reaches its bests and trends', async ({
  page,
  app,
  server,
}) => {
  await app.open(await server.createRider(), '/fitness');

  await importFile(page, buildGpxFile(Array(120).fill({ power: 300 })));
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'for 1 minute: 300 watts' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Load by week' })).toBeVisible();
});

test('a Breakthrough opens its ride, with the W′ balance', async ({ page, app, server }) => {
  await app.open(await server.getDemoRider('premium'), '/fitness');

  await page.getByRole('button', { name: 'predicted' }).first().click();

  await expect(page.getByText('when your recent rides predicted')).toBeVisible();
  await expect(page.getByText('Lowest 0%')).toBeVisible();
});

test('the GPX file of a new event sets its duration through a proposal', async ({
  page,
  app,
  plan,
}) => {
  const rider = await plan.createRider({ tier: 'premium' });
  await app.open(rider);
  await app.navigate('EventEditor', { kind: 'race', date: plan.getDate(40) });
  await page.getByRole('textbox', { name: /name/i }).fill('Ridge Classic');
  await chooseRouteFile(page, buildRouteFile([...TWO_CLIMB_POINTS, [110, 200]]));
  await plan.pressButtons(/^Review/, /^Apply/);

  await plan.pressButtons('Update my plan', /^Apply/);

  await expect(page.getByText('Train for this route')).toBeHidden();
  const [event] = (await rider.get('/events')).items;
  const { strategy } = await rider.get(`/events/${event.id}/route`);
  expect(Math.abs(event.durationS - strategy.durationS)).toBeLessThan(300);
});

test('a route can be replaced and removed', async ({ page, app, server }) => {
  await openRouteStrategy({ app, server });
  await chooseRouteFile(page, buildRouteFile(NO_ELEVATION_POINTS));

  await page.getByRole('button', { name: 'Route file' }).click();
  await chooseRouteFile(page, buildRouteFile(TWO_CLIMB_POINTS));
  await expect(page.getByRole('img', { name: 'with 2 climbs' })).toBeVisible();

  await page.getByRole('button', { name: 'Route file' }).click();
  await page.getByRole('button', { name: 'Remove route' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Choose a GPX file' })).toBeVisible();
});
