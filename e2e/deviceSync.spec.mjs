import { readFile } from 'node:fs/promises';

import { connectPlatform, createPlatformControls, getPlatformCard } from './drivers/platforms.mjs';
import { expect, test } from './fixtures.mjs';

let rider;
let workout;
let garmin;

test.beforeEach(async ({ page, app, plan, server }) => {
  rider = await plan.createRider();
  [workout] = await plan.listWorkouts(rider, 0, 6);
  garmin = createPlatformControls(server, rider, 'garmin');
  await app.open(rider, '/connections');
  await connectPlatform(page, 'Garmin Connect');
  await expect.poll(getSyncState).toBe('sent');
  await plan.pressButtons('Back');
});

// A fault applies to every rider, so one failed test must not leave it on.
test.afterEach(() => garmin.runControl('fault', { fault: null }));

async function getSyncState() {
  return (await rider.get(`/workouts/${workout.id}`)).deviceSyncState;
}

test('a workout that failed to send is sent by Try again', async ({ page, app, plan }) => {
  await garmin.runControl('fault', { fault: 'server_error' });
  await app.navigate('WorkoutDetail', { workoutId: workout.id });
  await plan.pressButtons('Send to device', 'Send again');
  await expect(page.getByText('Couldn’t send')).toBeVisible();

  await garmin.runControl('fault', { fault: null });
  await plan.pressButtons('Try again');

  await expect(page.getByText('Sent to Garmin Connect')).toBeVisible();
});

test('a workout is saved as a FIT file', async ({ page, app, plan }) => {
  await app.navigate('WorkoutDetail', { workoutId: workout.id });
  const download = page.waitForEvent('download');

  await plan.pressButtons('Send to device', /^FIT file/);

  const content = await readFile(await (await download).path(), 'latin1');
  expect(content.slice(8, 12)).toBe('.FIT');
});

test('an expired connection puts a banner on Plan that leads to Connections', async ({
  page,
  plan,
}) => {
  await garmin.runControl('expiry');

  await plan.pressButtons('Reconnect');

  await expect(getPlatformCard(page, 'Garmin Connect')).toContainText('Expired');
});
