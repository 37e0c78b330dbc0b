import { kebabCase } from 'lodash-es';

import { expect, test } from './fixtures.mjs';

const RIDER_NAME = 'Maximiliane Anastasia Oberhauser-Villanueva de la Cruz';
const EVENT_NAME = 'Gran Fondo Internazionale Maratona delle Dolomiti Alta Badia Percorso Lungo';
const RIDE_NAME =
  'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch and back by the coast';

test('long rider, event and ride names', async ({ page, app, plan, server, capture }) => {
  await plan.setDay(0);
  const rider = await server.createRider({ name: RIDER_NAME, tier: 'premium' });
  await rider.post('/plans', {
    goalEvent: { name: EVENT_NAME, date: plan.getDate(26), kind: 'event', priority: 'A' },
  });
  const ride = await rider.post('/rides', {
    source: 'player',
    externalId: 'long-name',
    name: RIDE_NAME,
    startAt: `${plan.getDate(0)}T06:00:00Z`,
    durationS: 3600,
    samples: { power: Array(3600).fill(130) },
  });
  const paramsByScreen = {
    Events: {},
    Plans: {},
    PlanHistory: {},
    Rides: {},
    RideDetail: { rideId: ride.id },
  };

  await app.open(rider, '/you');
  await capture('long-name-you');

  await page.getByRole('tab', { name: 'Plan' }).click();
  await expect(plan.getButton('View ride')).toBeVisible();
  await capture('long-name-plan');
  await plan.pressButtons(/^This week/);
  await capture('long-name-week');

  for (const [screenName, params] of Object.entries(paramsByScreen)) {
    await app.navigate(screenName, params);
    await capture(`long-name-${kebabCase(screenName)}`);
  }

  await app.navigate('Events');
  await plan.pressButtons(/^Gran Fondo/, 'Remove target event');
  await expect(plan.getButton(/^Apply/)).toBeVisible();
  await capture('long-name-sheet');
});
