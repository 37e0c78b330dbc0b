import { addWeeks, subYears } from 'date-fns';

import { START_TIME } from '../clock.mjs';
import { chooseDate, pressContinue, requestCode } from '../drivers/onboardingSteps.mjs';
import { test } from './fixtures.mjs';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

test('sign-in', async ({ page, app, server, capture }) => {
  await app.open();
  await capture('sign-in');
  await requestCode(page, server.createEmail());
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill('042');
  await capture('sign-in-code');
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill('000000');
  await capture('sign-in-code-incorrect');

  const rider = await server.createRider();
  await app.open(rider);
  await rider.post('/auth/sign-out');
  await app.restart();
  await page.getByText('Please sign in again').waitFor();
  await capture('sign-in-expired');
});

test('onboarding', async ({ page, app, server, capture }) => {
  await app.open(await server.signIn());
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam Keller');
  await chooseDate(page, 'Birth date', subYears(START_TIME, 38));
  await capture('onboarding-about');
  await pressContinue(page);
  await page.getByRole('textbox', { name: 'Weight' }).fill('72');
  await page.getByRole('textbox', { name: 'FTP' }).fill('250');
  await capture('onboarding-numbers');
  await pressContinue(page);
  await capture('onboarding-availability');
  await pressContinue(page);
  await capture('onboarding-goal');
  await page.getByRole('radio', { name: 'Train for an event' }).click();
  await page.getByRole('textbox', { name: 'Event name' }).fill('Three Passes Fondo');
  await chooseDate(page, 'Event date', addWeeks(START_TIME, 16));
  await capture('onboarding-goal-event');
  await pressContinue(page);
  await page.getByRole('checkbox').click();
  await capture('onboarding-disclaimer');
  await pressButton(page, 'Build my plan');
  await page.getByText('Your plan is ready').waitFor();
  await capture('onboarding-connections');
});

test('age block', async ({ page, app, server, capture }) => {
  await app.open(await server.signIn());
  await chooseDate(page, 'Birth date', subYears(START_TIME, 17));
  await pressContinue(page);
  await page.getByText('You must be 18').waitFor();
  await capture('onboarding-age-block');
});

test('you', async ({ page, app, server, capture }) => {
  await app.open(
    await server.createRider({ email: 'sam.keller@example.com', tier: 'premium' }),
    '/you',
  );
  await capture('you');
  for (const [rowName, name] of [
    ['Workout targets', 'you-targets'],
    ['Health disclaimer', 'you-disclaimer'],
    ['Delete account', 'you-delete-account'],
  ]) {
    await pressButton(page, rowName);
    await capture(name);
    await pressButton(page, 'Close');
  }
  await capture('you-scrolled');
});

test('profile and zones', async ({ page, app, server, capture }) => {
  const rider = await server.createRider({ ftpW: 238, weightKg: 73.4 });
  await server.setTime(addWeeks(START_TIME, 6));
  await rider.put('/me', { ftpW: 250, weightKg: 72 });
  await app.open(rider, '/zones');
  await capture('zones');
  await page.getByText('Earlier rides keep their Load').scrollIntoViewIfNeeded();
  await capture('zones-history');
  await pressButton(page, 'Edit thresholds');
  await page.getByRole('textbox', { name: 'FTP' }).fill('2500');
  await pressButton(page, 'Save');
  await capture('profile');
  await pressButton(page, 'Back');
  await capture('profile-discard');
});

test('riders without power', async ({ page, app, server, capture }) => {
  const rider = await server.createRider({
    name: 'Maximiliane Oberhauser-Villanueva',
    ftpW: null,
    units: 'imperial',
  });
  await app.open(rider, '/you');
  await capture('you-heart-rate');
  await rider.put('/me', { name: null, thrHr: null, maxHr: null });
  await page.getByText('Training by feel').waitFor();
  await capture('you-feel');
  await app.navigate('Zones');
  await capture('zones-unknown');
});

test('notifications', async ({ page, app, server, capture }) => {
  const rider = await server.createRiderWithPlan();
  await app.open(rider, '/notifications');
  await app.control(({ push }) => push.setPermitted(false));
  await page.getByRole('switch', { name: 'Workout reminders' }).click();
  await capture('notifications-denied');
  await app.open(rider, '/notifications');
  await capture('notifications');
});

test('outbox', async ({ page, app, server, capture }) => {
  const enqueueInvalidWrite = (kind, title) =>
    page.evaluate(write => window.devApp.enqueueWrite(write), {
      kind,
      title,
      request: { method: 'PUT', url: '/me', body: { thrHr: 190 } },
    });

  await app.open(await server.createRider(), '/you');
  await app.navigate('Outbox');
  await capture('outbox-empty');
  await enqueueInvalidWrite('threshold', 'Threshold heart rate, 190 bpm');
  await page.getByText('Not sent').waitFor();
  await app.setOffline(true);
  await enqueueInvalidWrite('ride', 'VO2 Max 5 × 4');
  await capture('outbox');
  await pressButton(page, 'Back');
  await capture('you-offline');
  await pressButton(page, 'Sign out');
  await capture('you-sign-out');
});

test('notice and crash', async ({ app, server, capture }) => {
  await app.open(await server.createRider(), '/you');
  await app.control(({ push }) =>
    push.emitMessage({
      title: 'Your Coach',
      body: 'That was your best 20 minutes yet: 272 W.',
      link: 'leadout://coach',
    }),
  );
  await capture('notice', { hasToast: true });
  await app.restart();
  // The screen throws without its parameters.
  await app.navigate('WorkoutDetail');
  await capture('crash');
});
