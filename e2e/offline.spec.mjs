import { daysInWeek, secondsInWeek } from 'date-fns/constants';

import { listRides } from './drivers/createServerDriver.mjs';
import { signInWithCode } from './drivers/onboardingSteps.mjs';
import { buildGpxFile, importFile } from './drivers/rideFiles.mjs';
import { expect, test } from './fixtures.mjs';

const SATURDAY = 5;
const NEXT_SATURDAY = 12;

/** Opens Plan once on a Saturday, then cold-starts the app offline a week later. */
async function startOfflineNextWeek({ page, app, plan }) {
  const rider = await plan.createRider({ tier: 'premium' });
  await plan.rideWorkouts(rider, 0, SATURDAY);
  const [workout] = await plan.listWorkouts(rider, NEXT_SATURDAY);
  await app.open(rider);
  await page.waitForLoadState('networkidle');
  await app.setOffline(true);
  await app.control(
    ({ clock }, stepS) => clock.setOffset(clock.getOffset() + stepS),
    secondsInWeek,
  );
  await plan.setDay(NEXT_SATURDAY + 1);
  await app.restart();
  return { rider, workout };
}

async function queueRideFile({ page, app, server }) {
  const rider = await server.createRider();
  await app.open(rider, '/rides');
  await app.setOffline(true);
  await importFile(page, buildGpxFile(Array(600).fill({ power: 200 })));
  await page.getByText('Queued').waitFor();
  return rider;
}

test('a cold start offline a week later opens that day’s workout', async ({ page, app, plan }) => {
  const { workout } = await startOfflineNextWeek({ page, app, plan });

  await page
    .getByRole('button', { name: /^Today/i })
    .first()
    .click();

  await expect(page.getByText(workout.purpose)).toBeVisible();
});

test('a workout ridden and rated after a cold start offline reaches the server', async ({
  page,
  app,
  plan,
  player,
}) => {
  const { rider } = await startOfflineNextWeek({ page, app, plan });
  await player.pressButton(/^Start/);
  await player.startRide();
  await player.fastForward(120);
  await player.saveRide();
  await page.getByRole('radio', { name: '7, Hard' }).click();
  await app.restart();

  await app.setOffline(false);

  await expect.poll(() => listRides(rider)).toContainEqual(expect.objectContaining({ rpe: 7 }));
});

async function rideOffline({ player }, durationS) {
  await player.pressButton(/^Start/);
  await player.startRide([]);
  await player.fastForward(durationS);
  await player.saveRide();
  await player.pressButton('Back');
}

test('a workout ridden offline is done on Plan at once', async ({ page, app, plan, player }) => {
  const { workout } = await startOfflineNextWeek({ page, app, plan });

  await rideOffline({ player }, workout.durationS * 0.9);

  await expect(page.getByRole('button', { name: /^Today/i }).first()).toContainText('Done');
});

test('a false start offline leaves the workout to ride', async ({ page, app, plan, player }) => {
  await startOfflineNextWeek({ page, app, plan });

  await rideOffline({ player }, 60);

  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
});

test('Plan is drawn from the cache before the server answers', async ({ page, app, plan }) => {
  const countdown = page.getByRole('heading', { name: 'weeks to go' });
  await app.open(await plan.createRider());
  await countdown.waitFor();
  await page.route('**/api/**', () => {});

  await app.restart();

  await expect(countdown).toBeVisible();
});

test('a cold start offline opens the last workout of a 52-week plan', async ({
  page,
  app,
  plan,
}) => {
  const rider = await plan.createRider({
    tier: 'premium',
    goalDay: 363,
    availability: Array.from({ length: daysInWeek }, (_, weekday) => ({
      weekday,
      maxMinutes: 180,
    })),
    recentWeeklyHours: 15,
    strengthEnabled: true,
  });
  const workout = (await plan.listWorkouts(rider, 350, 362)).at(-1);
  const calendarResponse = page.waitForResponse('**/api/calendar');
  await app.open(rider);
  await (await calendarResponse).finished();
  await page.waitForLoadState('networkidle');
  await app.setOffline(true);

  await app.restart();
  await app.navigate('WorkoutDetail', { workoutId: workout.id });

  await expect(page.getByText(workout.purpose)).toBeVisible();
});

test('the cached plan says when the server is unreachable', async ({ page, app, plan }) => {
  await app.open(await plan.createRider());
  await page.getByRole('heading', { name: 'weeks to go' }).waitFor();
  await page.route('**/api/**', route => route.abort());

  await app.restart();

  await expect(page.getByText('Can’t reach Leadout')).toBeVisible();
});

test('a queued file survives a restart and an ended session', async ({ page, app, server }) => {
  const rider = await queueRideFile({ page, app, server });
  await rider.post('/auth/sign-out');
  await app.restart();
  await app.setOffline(false);

  await signInWithCode({ page, server }, rider.email);

  const signedInRider = await server.signIn(rider.email);
  await expect.poll(() => listRides(signedInRider)).toHaveLength(1);
});

test('the next account does not inherit a queued file', async ({ page, app, server }) => {
  const nextRider = await server.createRider();
  const rider = await queueRideFile({ page, app, server });
  await rider.post('/auth/sign-out');
  await app.setOffline(false);

  await signInWithCode({ page, server }, nextRider.email);
  await page.getByRole('tab', { name: 'You' }).click();

  await expect(page.getByRole('button', { name: 'Waiting to send' })).toContainText('Nothing');
  expect(await listRides(nextRider)).toEqual([]);
});
