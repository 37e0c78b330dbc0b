import { kebabCase } from 'lodash-es';

import { connectPlatform, createPlatformControls } from '../drivers/platforms.mjs';
import { expect, test } from './fixtures.mjs';

async function applyEdit(rider, url, body) {
  const change = await rider.post(url, body);
  await rider.post(`/plan-changes/${change.id}/apply`);
}

function addClubRide(rider, date) {
  return applyEdit(rider, '/events', {
    name: 'Valley CC club ride',
    date,
    kind: 'club',
    priority: 'C',
    durationS: 10800,
    effort: 'steady',
    startTime: '08:30',
    repeatsWeekly: true,
  });
}

test('mid-season', async ({ page, app, plan, server, capture }) => {
  const rider = await plan.createRider();
  await addClubRide(rider, plan.getDate(6));
  await plan.rideWorkouts(rider, 0, 44);
  await plan.setDay(45);
  await app.open(rider, '/connections');
  await connectPlatform(page, 'Wahoo');
  await app.open(rider);
  await expect(plan.getButton(/^Today.*Sent/i)).toBeVisible();
  await capture('plan');

  await plan.pressButtons(/^This week/);
  await capture('plan-week');
  await plan.pressButtons('Next week', 'Next week');
  await page.getByRole('tab', { name: /^Wed/ }).click();
  await capture('plan-free-limit');

  await plan.pressButtons('Back', /^Planned Load/);
  await capture('plan-season');
  await plan.pressButtons('Close', /^Today/i);
  await capture('workout-detail');

  await plan.pressButtons('Back');
  await plan.rideWorkouts(rider, 45, 45);
  await expect(plan.getButton('View ride')).toBeVisible();
  await capture('plan-done');
  await app.setOffline(true);
  await capture('plan-offline');
  await app.setOffline(false);
  await createPlatformControls(server, rider, 'wahoo').runControl('revocation');
  await expect(plan.getButton('Reconnect')).toBeVisible();
  await capture('plan-connection-expired');
});

test('without a plan', async ({ app, plan, server, capture }) => {
  await app.open(await server.createRider());
  await expect(plan.getButton('Create plan')).toBeVisible();
  await capture('plan-empty');
  await plan.pressButtons('Create plan');
  await capture('plan-create');
  await plan.pressButtons('Close', 'My plan lives in another app');
  await capture('plan-external-empty');

  for (const screenName of ['Events', 'PlanHistory', 'Plans', 'UnavailablePeriods']) {
    await app.navigate(screenName);
    await capture(`${kebabCase(screenName)}-empty`);
  }
});

test('a workout beyond the free tier', async ({ app, plan, server, capture }) => {
  const rider = await plan.createRider({ tier: 'premium' });
  const [workout] = await plan.listWorkouts(rider, 21, 27);
  await server.setTier(rider.email, 'free');
  await app.open(rider);
  await app.navigate('WorkoutDetail', { workoutId: workout.id });
  await plan.pressButtons('Close');
  await capture('workout-locked');
});

test('repairs', async ({ app, plan, capture }) => {
  const freeRider = await plan.createRider();
  const premiumRider = await plan.createRider({ tier: 'premium' });
  await plan.setDay(2);

  await app.open(freeRider);
  await expect(plan.getButton(/^Apply/)).toBeVisible();
  await capture('repair-sheet');
  await plan.pressButtons('Close');
  await capture('repair-banner');

  await app.open(premiumRider);
  await expect(plan.getButton('Got it')).toBeVisible();
  await capture('repair-notice');
  await plan.pressButtons('Got it', /^This week/);
  await capture('repair-week');
});

test('end of a season', async ({ page, app, plan, capture }) => {
  const rider = await plan.createRider({ goalDay: 26 });
  const stages = [
    { name: 'plan-taper', firstDay: 0, day: 22 },
    { name: 'plan-race-day', firstDay: 22, day: 26 },
    { name: 'plan-next-goal', firstDay: 26, day: 28 },
  ];

  for (const { name, firstDay, day } of stages) {
    await plan.rideWorkouts(rider, firstDay, day - 1);
    await plan.setDay(day);
    await app.open(rider);
    await expect(page.getByText('This week', { exact: true })).toBeVisible();
    await capture(name);
  }
});

test('general fitness', async ({ page, app, plan, capture }) => {
  const rider = await plan.createRider({ goalDay: null });
  await app.open(rider);
  await expect(plan.getButton(/^Up next/i)).toBeVisible();
  await capture('plan-general-rest-day');

  await plan.pressButtons('Add to your plan');
  await capture('plan-add-menu');
  await plan.pressButtons(/^Time off/);
  await capture('time-off-sheet');
  await plan.pressButtons('Review changes');
  await plan.applyProposal();
  await capture('plan-unavailable');

  await plan.pressButtons('Manage your plan');
  await capture('plan-menu');
  await page.getByRole('switch').click();
  await plan.pressButtons(/^Time off/);
  await capture('time-off-list');
  await plan.pressButtons('Back');
  await capture('plan-external');
});

test('workout edits', async ({ page, app, plan, capture }) => {
  const rider = await plan.createRider({ strengthEnabled: true, thrHr: null });
  const workouts = await plan.listWorkouts(rider, 0, 13);
  await app.open(rider, `/workouts/${workouts.find(workout => workout.isKey).id}`);
  await page.getByRole('radio', { name: 'Heart rate' }).click();
  await capture('workout-no-threshold');

  await plan.pressButtons('Change workout');
  await capture('workout-menu');
  await plan.pressButtons('Close');

  for (const label of ['Move', 'Swap', 'Shorten']) {
    await plan.pressButtons('Change workout', new RegExp(`^${label}`));
    await capture(`workout-${label.toLowerCase()}`);
    await plan.pressButtons('Close');
  }

  await app.open(rider, `/workouts/${workouts.find(workout => workout.type === 'strength').id}`);
  await capture('workout-strength');
});

test('events and settings', async ({ app, plan, capture }) => {
  const rider = await plan.createRider();
  await addClubRide(rider, plan.getDate(6));
  await applyEdit(rider, '/events', {
    name: 'Harbour Criterium',
    date: plan.getDate(40),
    kind: 'race',
    priority: 'B',
  });
  await app.open(rider);

  await app.navigate('Events');
  await capture('events');
  await plan.pressButtons(/^Valley CC/);
  await capture('event-club-ride');
  await plan.pressButtons('Close', /^Three Passes/);
  await capture('event-editor');
  await plan.pressButtons('Remove target event');
  await expect(plan.getButton(/^Apply/)).toBeVisible();
  await capture('event-removal');
  await plan.pressButtons('Keep my plan as it is');

  await app.navigate('Plans');
  await capture('plan-list');
  await app.navigate('PlanHistory');
  await capture('plan-history');
  await app.navigate('Availability');
  await capture('availability');
  await plan.pressButtons('Change a single day');
  await capture('availability-override');
});

test('a year-long Premium plan', async ({ app, plan, capture }) => {
  const rider = await plan.createRider({ tier: 'premium', goalDay: 362, ftpW: null });
  await plan.setDay(1);
  await app.open(rider);
  await expect(plan.getButton('Start')).toBeVisible();
  await capture('plan-year');

  await plan.pressButtons(/Three Passes Fondo/, 'Remove target event');
  await expect(plan.getButton(/^Apply/)).toBeVisible();
  await capture('event-removal-premium');
});
