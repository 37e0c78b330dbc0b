// These run consecutively: a scenario that advances the clock makes the riders miss workouts.
import { buildTallViewports, expect, test } from './fixtures.mjs';

const SHEET_BUTTONS = {
  guide: 'About Fitness',
  profile: 'Rider Profile:',
  'w-prime': 'W′ ·',
  durability: 'Durability Score ·',
};

const scrollToCenter = locator =>
  locator.evaluate(element => element.scrollIntoView({ block: 'center' }));

test('fitness on Premium', async ({ page, app, server, capture }) => {
  await app.open(await server.getDemoRider('premium'), '/fitness');
  await expect(page.getByRole('heading', { name: 'Power curve' })).toBeVisible();
  await capture('fitness');
  await page.getByRole('radio', { name: '1 year' }).click();
  await page.getByRole('radio', { name: 'Zones' }).click();
  await capture('fitness-full', buildTallViewports(2800));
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
  await capture('fitness-free', buildTallViewports(2050));
});

test('ride with a Breakthrough', async ({ page, app, server, capture }) => {
  const rider = await server.getDemoRider('premium');
  const { breakthroughs } = await rider.get('/analytics');
  await app.open(rider, `/rides/${breakthroughs[0].rideId}`);
  await expect(page.getByRole('img', { name: 'W′ balance' })).toBeVisible();
  await capture('ride-breakthrough', buildTallViewports(2050));
});

test('route with power targets', async ({ page, app, server, capture }) => {
  await app.open(await server.getDemoRider('premium'), '/fitness');
  await page.getByRole('button', { name: 'race day' }).click();
  await expect(page.getByText('Larch Pass')).toBeVisible();
  await capture('route-strategy');
});

test('coach features locked', async ({ page, app, server, capture }) => {
  const rider = await server.getDemoRider('free');
  const { items: rides } = await rider.get('/rides');
  await app.open(rider, `/rides/${rides[0].id}`);
  await scrollToCenter(page.getByText('Coach review'));
  await capture('coach-review-locked');

  await app.navigate('VoiceCall');
  await capture('voice-locked');
});

test('coach demo rider', async ({ page, app, server, coach, capture }) => {
  const rider = await server.getDemoRider('premium');
  await app.open(rider, '/coach');
  await capture('coach-demo');

  await coach.getButton('Memory').click();
  await expect(page.getByText('Goals')).toBeVisible();
  await capture('memory');

  const { items: rides } = await rider.get('/rides');
  await app.navigate('RideDetail', { rideId: rides[0].id });
  await scrollToCenter(page.getByText('Coach review'));
  await capture('coach-review');
});
