import { spendMessageQuota } from './drivers/createCoachDriver.mjs';
import { expect, test } from './fixtures.mjs';

// Google Play reports a refunded subscription as expired.
const REFUND_TITLES = { app_store: 'Premium was refunded', google_play: 'Premium has ended' };

for (const [store, refundTitle] of Object.entries(REFUND_TITLES)) {
  test(`a purchase from ${store} grants Premium until it is refunded`, async ({
    page,
    app,
    billing,
    server,
  }) => {
    const rider = await server.createRider();
    await app.open(rider, '/subscription');

    await billing.subscribeToPremium({ store });
    expect(await rider.get('/entitlement')).toMatchObject({
      tier: 'premium',
      subscription: { store, state: 'active' },
    });

    await billing.changePurchaseState('refunded');
    await expect(page.getByText(refundTitle)).toBeVisible();
    expect(await rider.get('/me')).toMatchObject({ tier: 'free' });
  });
}

test('a purchase returns the rider to the screen that was limited', async ({
  page,
  app,
  billing,
  server,
}) => {
  const rider = await server.createRiderWithPlan();
  await app.open(rider, '/plan');
  const premiumButton = page.getByRole('button', { name: /Premium/ });

  await premiumButton.click();
  await billing.startPurchase();
  await expect(billing.welcomeHeading).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page).toHaveURL(/\/plan$/);
  await expect(premiumButton).toBeHidden();
});

// The screen and control of each limit, and the heading of the Paywall that it opens.
const LIMITS = [
  { screenName: 'Plans', controlName: 'See Premium', heading: 'every goal' },
  { screenName: 'Fitness', role: 'radio', controlName: '1 year', heading: 'a whole year' },
  { screenName: 'Coach', controlName: 'No messages left', heading: 'Keep talking' },
  { screenName: 'Coach', controlName: 'Voice call', heading: 'call with your Coach' },
  { screenName: 'RideDetail', controlName: 'Get a Coach review', heading: 'every ride' },
  { screenName: 'RideDetail', controlName: 'See how deep', heading: 'kind of rider' },
  { screenName: 'RouteStrategy', controlName: 'See Premium', heading: 'every climb' },
];

/** Opens `screenName` for a free rider who has a plan, a ride and no Coach messages left. */
async function openAsLimitedRider({ app, plan }, screenName) {
  const rider = await plan.createRider();
  const { id: rideId } = await rider.post('/rides', {
    source: 'player',
    externalId: 'ride',
    startAt: `${plan.getDate(0)}T06:00:00Z`,
    durationS: 1800,
    samples: { power: Array(1800).fill(200) },
  });
  await spendMessageQuota(rider);
  const [{ id: eventId }] = (await rider.get('/events')).items;
  await app.open(rider);
  if (['Coach', 'Fitness'].includes(screenName)) {
    await app.navigate('Tabs', { screen: screenName });
  } else {
    await app.navigate(screenName, { eventId, rideId });
  }
}

for (const { screenName, role = 'button', controlName, heading } of LIMITS) {
  test(`the Paywall for "${heading}" returns to ${screenName}`, async ({
    page,
    app,
    billing,
    plan,
  }) => {
    await openAsLimitedRider({ app, plan }, screenName);
    await page.getByRole(role, { name: controlName }).click();
    await page.getByRole('heading', { name: heading }).waitFor();

    await billing.startPurchase();
    await page.getByRole('button', { name: 'Continue' }).click();

    await expect.poll(app.getScreenName).toBe(screenName);
  });
}

test('an expiry returns Fitness to the free window without opening the Paywall', async ({
  page,
  app,
  billing,
  server,
}) => {
  await app.open(await server.createRiderWithPlan(), '/fitness');
  await page.getByRole('radio', { name: '1 year' }).click();
  await billing.startPurchase();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: '1 year' }).click();
  await page.waitForLoadState('networkidle');

  await billing.changePurchaseState('expired');

  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  expect(await app.getScreenName()).toBe('Fitness');
});

test('a purchase survives an outage and a restart', async ({ page, app, billing, server }) => {
  const rider = await server.createRider();
  await app.open(rider, '/premium');
  await page.route('**/api/purchases', route => route.abort());
  await billing.startPurchase();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();

  await page.goto('about:blank');
  await page.unroute('**/api/purchases');
  await app.open(rider, '/subscription');

  await expect(page.getByText('Renews on')).toBeVisible();
});

test('a pending purchase grants Premium once the store approves it', async ({
  page,
  app,
  billing,
  server,
}) => {
  await app.open(await server.createRider(), '/premium');
  await billing.startPurchase({ outcome: 'pend' });
  await expect(page.getByText('Waiting for your payment')).toBeVisible();

  await billing.changePurchaseState('active');

  await expect(billing.welcomeHeading).toBeVisible();
});

test('another account on the phone cannot restore the purchase', async ({
  page,
  app,
  billing,
  server,
}) => {
  await app.open(await server.createRider(), '/subscription');
  await billing.subscribeToPremium();

  await app.open(await server.createRider(), '/premium');
  await page.getByRole('button', { name: 'Restore purchase' }).click();

  await expect(page.getByText('belongs to another Leadout account')).toBeVisible();
});

test('the dev controls put a subscription into its grace period', async ({ page, server }) => {
  await page.setViewportSize({ width: 1280, height: 940 });
  await page.goto(`/subscription#token=${(await server.createRider()).token}`);
  const phone = page.frameLocator('iframe');
  for (const name of ['See Premium', 'Start Premium', 'Continue']) {
    await phone.getByRole('button', { name }).click();
  }

  await page.getByRole('button', { name: 'Grace' }).click();

  await expect(phone.getByText('Check your payment method')).toBeVisible();
});
