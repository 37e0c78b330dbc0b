// The product's twelve acceptance checks: `npm run test:browser -- -g "acceptance"`.
import { spendMessageQuota, spendVoiceTime } from './drivers/createCoachDriver.mjs';
import { submitAge } from './drivers/onboardingSteps.mjs';
import { connectPlatform, createPlatformControls } from './drivers/platforms.mjs';
import { buildSteadyHour, getStat, importFile } from './drivers/rideFiles.mjs';
import { expect, test } from './fixtures.mjs';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, SATURDAY] = [0, 1, 2, 3, 5];
const THREE_ONE_HOUR_DAYS = [TUESDAY, THURSDAY, SATURDAY].map(weekday => ({
  weekday,
  maxMinutes: 60,
}));
const SUCCESS_COLOR = 'rgb(79, 219, 156)';

test('acceptance 1: a 17-year-old is blocked with an age message', async ({
  page,
  app,
  server,
}) => {
  await app.open(await server.signIn());

  await submitAge(page, 17);

  await expect(page.getByRole('heading', { name: 'You must be 18 or older' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Back to sign in']);
});

test('acceptance 2: a free plan of 3 days × 60 min shows only 14 days of workouts', async ({
  page,
  app,
  plan,
  server,
}) => {
  await plan.setDay(MONDAY);
  const rider = await server.createRider({ availability: THREE_ONE_HOUR_DAYS });
  await app.open(rider);
  const workoutCards = page
    .getByRole('button', { name: /· Load \d+/ })
    .filter({ hasNotText: /Next week|Up next/ });

  await plan.pressButtons('Create plan');
  await page.getByRole('radio', { name: /General fitness/ }).click();
  await plan.pressButtons('Build my plan');
  await expect(workoutCards).toHaveCount(6);

  await plan.pressButtons(/^Next week/, 'Next week');
  await expect(page.getByRole('button', { name: /^Unlocks/ })).toHaveCount(7);
  await expect(workoutCards).toHaveCount(0);
  expect(await plan.listWorkouts(rider, 14, 28)).toEqual([]);
});

test('acceptance 3: the sixth free Coach message opens the Paywall and is not sent', async ({
  app,
  server,
  coach,
}) => {
  const rider = await server.createRider();
  await spendMessageQuota(rider);
  const thread = await rider.get('/coach/messages');
  await app.open(rider, '/coach');

  await coach.sendMessage('What should I eat on a long ride?');

  await expect(coach.getButton('Start Premium')).toBeVisible();
  expect(await app.getScreenName()).toBe('Paywall');
  await coach.getButton('Close').click();
  await expect(coach.composer).toHaveValue('What should I eat on a long ride?');
  expect(await rider.get('/coach/messages')).toEqual(thread);
});

test('acceptance 4: Apply on the Repair sheet moves the workout missed yesterday', async ({
  page,
  app,
  plan,
}) => {
  const rider = await plan.createRider();
  const [missedWorkout] = await plan.listWorkouts(rider, TUESDAY);
  await plan.setDay(WEDNESDAY);

  await app.open(rider);
  await expect(page.getByRole('dialog', { name: 'Repair your week' })).toBeVisible();
  await plan.applyProposal();

  await expect(page.getByRole('tab', { name: /^Tue .*workout moved/ })).toBeVisible();
  expect(await plan.listWorkouts(rider, WEDNESDAY, 13)).toContainEqual(
    expect.objectContaining({ id: missedWorkout.id, status: 'moved' }),
  );
  expect((await rider.get('/plan-changes')).items[0]).toMatchObject({
    origin: 'repair',
    state: 'applied',
  });
});

test('acceptance 5: an hour at an FTP of 250 W imports with Intensity 1.00 and Load 100', async ({
  page,
  app,
  server,
}) => {
  await app.open(await server.createRider({ ftpW: 250 }), '/rides');

  await importFile(page, buildSteadyHour({ power: 250 }));

  await expect(getStat(page, 'Intensity')).toHaveText('Intensity1.00');
  await expect(getStat(page, 'Load')).toHaveText('Load100');
});

test('acceptance 6: an hour at 144 of 160 bpm imports with Load 81 from heart rate', async ({
  page,
  app,
  server,
}) => {
  const rider = await server.createRider({ thrHr: 160 });
  await app.open(rider, '/rides');

  await importFile(page, buildSteadyHour({ hr: 144 }));

  await expect(page.getByText('Load from heart rate')).toBeVisible();
  await expect(getStat(page, 'Load')).toHaveText('Load81');
  expect((await rider.get('/rides')).items).toMatchObject([{ loadSource: 'hr' }]);
});

test('acceptance 7: declining the Coach’s skip of Thursday leaves the workout unchanged', async ({
  page,
  app,
  plan,
  coach,
}) => {
  const rider = await plan.createRider({ availability: THREE_ONE_HOUR_DAYS });
  const workouts = await rider.get('/workouts');
  await app.open(rider, '/coach');
  await coach.sendMessage('Skip Thursday');

  await coach.getButton('Decline').click();

  await expect(page.getByText('Declined')).toBeVisible();
  expect((await rider.get('/coach/messages')).items[0].proposedChange).toMatchObject({
    origin: 'coach',
    state: 'declined',
    diff: { items: [{ action: 'skip', before: { date: plan.getDate(THURSDAY) } }] },
  });
  expect(await rider.get('/workouts')).toEqual(workouts);
});

test('acceptance 8: imperial units show a ride in miles, pounds and °F', async ({
  page,
  app,
  server,
}) => {
  await app.open(await server.createRider({ weightKg: 72 }), '/you');
  await page.getByRole('button', { name: 'Units' }).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();

  await app.navigate('Rides');
  // 31.2 km at 14 °C.
  await importFile(page, buildSteadyHour({ power: 200 }, { name: 'Lake loop' }));
  await page.getByRole('heading', { name: 'Lake loop' }).waitFor();

  for (const expectedText of ['19.4 mi', '158.7 lb', '57 °F']) {
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  }
});

test('acceptance 9: a watch silent for 10 s falls back to the trainer with a spoken alert', async ({
  page,
  player,
}) => {
  const heartRateTile = page.getByTestId('live-heartRate');
  await player.openWorkout();
  await player.overrideRider({ heartRate: 150 });
  await player.startRide();
  await expect(heartRateTile.getByText('150', { exact: true })).toBeVisible();

  await player.setDeviceMode('watch', 'silent');
  await player.fastForward(10);

  // The fake trainer reads 3 bpm below the fake watch.
  await expect(heartRateTile.getByText('147', { exact: true })).toBeVisible();
  expect(await player.listUtterances()).toContain(
    'Watch stopped sending. Using heart rate from your trainer.',
  );
});

test('acceptance 10: a cadence step of 85–95 shows an up arrow at 78 and green at 90', async ({
  page,
  player,
}) => {
  const cadenceTile = page.getByTestId('live-cadence');
  const upArrow = cadenceTile.getByLabel('Pedal faster').locator('.lucide-arrow-up');
  const isCadenceStep = step => step.cadenceLow === 85 && step.cadenceHigh === 95;
  const { workout } = await player.openWorkout({
    isMatch: ({ steps }) => steps.some(isCadenceStep),
  });
  await player.startRide();
  await player.skipSteps(workout.steps.findIndex(isCadenceStep));

  await player.overrideRider({ cadence: 78 });
  await expect(upArrow).toBeVisible();
  await expect(cadenceTile.getByText('78')).not.toHaveCSS('color', SUCCESS_COLOR);

  await player.overrideRider({ cadence: 90 });
  await expect(cadenceTile.getByText('90')).toHaveCSS('color', SUCCESS_COLOR);
  await expect(upArrow).toBeHidden();
});

test('acceptance 11: an edit is not pushed while the plan lives in another app', async ({
  page,
  app,
  plan,
  server,
}) => {
  const rider = await plan.createRider();
  const [workout] = await plan.listWorkouts(rider, TUESDAY);
  const fetchWorkout = () => rider.get(`/workouts/${workout.id}`);
  const garmin = createPlatformControls(server, rider, 'garmin');
  await app.open(rider, '/connections');
  await connectPlatform(page, 'Garmin Connect');
  await expect.poll(fetchWorkout).toMatchObject({ deviceSyncState: 'sent' });

  await plan.pressButtons('Back', 'Manage your plan');
  await page.getByRole('switch', { name: 'My plan lives in another app' }).click();
  await expect.poll(garmin.listCalendar).toEqual([]);
  await app.navigate('WorkoutDetail', { workoutId: workout.id });
  await plan.pressButtons('Change workout', /^Shorten/, 'Review changes');
  await plan.applyProposal();
  await server.runJobs();

  await plan.pressButtons('Send to device');
  await expect(page.getByText('Sending is off')).toBeVisible();
  const editedWorkout = await fetchWorkout();
  expect(editedWorkout.durationS).toBeLessThan(workout.durationS);
  expect(editedWorkout.deviceSyncState).toBe('off');
  expect(await garmin.listCalendar()).toEqual([]);
});

test('acceptance 12: a call is refused after 600 s until the next month', async ({
  page,
  app,
  server,
  coach,
}) => {
  const rider = await server.createRider({ tier: 'premium' });
  await spendVoiceTime(rider);
  await app.open(rider, '/coach');

  await coach.getButton('Voice call').click();

  await expect(page.getByText('You’ve used this month’s call.')).toBeVisible();
  await expect(rider.post('/voice/start')).rejects.toThrow('voice_used');

  const { voice } = await rider.get('/coach/status');
  await server.setTime(voice.resetsAt);
  await coach.startCall(await server.signIn(rider.email));
  await expect(page.getByText('Call with your Coach')).toBeVisible();
});
