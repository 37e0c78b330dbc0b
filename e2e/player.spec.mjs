import { listRides } from './drivers/createServerDriver.mjs';
import { expect, test } from './fixtures.mjs';

test('a workout ridden to its end opens its ride and is done', async ({ page, player }) => {
  const { rider, workout } = await player.openWorkout({
    isMatch: ({ durationS }) => durationS <= 3600,
  });
  await player.startRide();

  await player.fastForward(workout.durationS);

  await expect(page.getByText('Weighted Power').first()).toBeVisible();
  await expect.poll(() => rider.get(`/workouts/${workout.id}`)).toMatchObject({ status: 'done' });
});

test('a false start leaves its workout planned', async ({ player }) => {
  const { rider, workout } = await player.openWorkout();
  await player.startRide();
  await player.fastForward(60);

  await player.saveRide();

  await expect.poll(() => listRides(rider)).toHaveLength(1);
  expect(await rider.get(`/workouts/${workout.id}`)).toMatchObject({ status: 'planned' });
});

test('a trainer without target-power control gets no ERG switch', async ({ page, player }) => {
  await player.openWorkout();
  await player.setErgSupport(false);

  await player.startRide();

  await expect(page.getByRole('button', { name: 'Sensors: Trainer · Watch' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'ERG' })).toBeHidden();
});

test('a trainer gets its target back after a dropout', async ({ page, player }) => {
  await player.openWorkout();
  await player.startRide();
  await expect.poll(player.getTrainerTarget).not.toBeNull();
  const targetW = await player.getTrainerTarget();
  await player.setDeviceMode('trainer', 'dropped');
  await page.getByText('Smart trainer disconnected').waitFor();

  await player.setDeviceMode('trainer', 'sending');

  await expect.poll(player.getTrainerTarget).toBe(targetW);
});

test('the ride is paused for as long as pedalling stops', async ({ page, player }) => {
  await player.openWorkout();
  await player.startRide();

  await player.overrideRider({ cadence: 0 });
  await player.fastForward(10);
  await expect(page.getByText('Pedal to carry on')).toBeVisible();

  await player.overrideRider({ cadence: 90 });
  await player.fastForward(5);
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('a workout is completed by the timer alone when Bluetooth is denied', async ({ player }) => {
  const { rider, workout } = await player.openWorkout();
  await player.setAvailability('denied');
  await player.pressButton('Start with timer only');

  await player.fastForward(workout.durationS);

  await expect.poll(() => rider.get(`/workouts/${workout.id}`)).toMatchObject({ status: 'done' });
});

test('a strength session is completed without a ride', async ({ player }) => {
  const { rider, workout } = await player.openWorkout({
    profile: { strengthEnabled: true },
    isMatch: ({ type }) => type === 'strength',
  });
  await player.pressButton('Start session');

  await player.fastForward(workout.durationS);

  await expect.poll(() => rider.get(`/workouts/${workout.id}`)).toMatchObject({ status: 'done' });
  expect(await listRides(rider)).toEqual([]);
});

test('a ride that ends offline is uploaded on reconnection', async ({ app, player }) => {
  const { rider } = await player.openWorkout();
  await player.overrideRider({ power: 200 });
  await player.startRide();
  await app.setOffline(true);
  await player.fastForward(120);
  await player.saveRide();

  await app.setOffline(false);

  await expect.poll(() => listRides(rider)).toMatchObject([{ source: 'player', avgPower: 200 }]);
});

test('a ride resumes after the app is killed and is saved as one ride', async ({
  page,
  app,
  player,
}) => {
  const { rider } = await player.openWorkout();
  await player.startRide();
  await player.fastForward(300);

  await app.restart();
  await player.pressButton('Resume ride');
  await expect(page.getByRole('button', { name: 'Sensors: Trainer · Watch' })).toBeVisible();
  await player.pressButton('Resume');
  await player.fastForward(100);
  await player.saveRide();

  await expect.poll(() => listRides(rider)).toHaveLength(1);
  expect((await listRides(rider))[0].durationS).toBeGreaterThanOrEqual(395);
});

test('a ramp test sets the FTP of a rider who had none', async ({ player }) => {
  const rider = await player.openTest('ramp', { ftpW: null });
  await player.overrideRider({ power: 320 });
  await player.startRide();
  await player.skipSteps(1);
  await player.fastForward(300);
  await player.saveRide();

  await player.pressButton('Use 240 W');

  await expect.poll(() => rider.get('/me')).toMatchObject({ ftpW: 240 });
});

test('a threshold heart rate result survives a kill and raises a lower maximum', async ({
  page,
  app,
  player,
}) => {
  const rider = await player.openTest('threshold_hr', { thrHr: 150, maxHr: 165 });
  await player.overrideRider({ heartRate: 171 });
  await player.startRide();
  await player.fastForward(2800);
  await player.saveRide();
  await expect(page.getByText('Test complete')).toBeVisible();

  await app.restart();
  await player.pressButton('Use 171 bpm');

  await expect.poll(() => rider.get('/me')).toMatchObject({ thrHr: 171, maxHr: 171 });
});
