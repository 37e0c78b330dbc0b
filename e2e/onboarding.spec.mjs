import { addWeeks } from 'date-fns';

import { START_TIME } from './clock.mjs';
import {
  chooseDate,
  pressContinue,
  signInWithCode,
  submitAge,
} from './drivers/onboardingSteps.mjs';
import { expect, test } from './fixtures.mjs';

test('a new rider signs in with an emailed code and gets a plan for their event', async ({
  page,
  app,
  server,
}) => {
  const email = server.createEmail();
  await app.open();

  await signInWithCode({ page, server }, email);
  await submitAge(page, 35);
  await page.getByRole('textbox', { name: 'Weight' }).fill('72,5');
  await page.getByRole('textbox', { name: 'FTP' }).fill('250');
  await pressContinue(page);
  await page.getByRole('heading', { name: 'When can you ride?' }).waitFor();
  await pressContinue(page);
  await page.getByRole('radio', { name: 'Train for an event' }).click();
  await page.getByRole('textbox', { name: 'Event name' }).fill('Three Passes Fondo');
  await chooseDate(page, 'Event date', addWeeks(START_TIME, 16));
  await pressContinue(page);
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Build my plan' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();

  await expect(page.getByRole('tab', { name: 'You' })).toBeVisible();
  const rider = await server.signIn(email);
  expect(await rider.get('/me')).toMatchObject({ weightKg: 72.5, ftpW: 250, isOnboarded: true });
  expect((await rider.get('/plans')).items).toMatchObject([
    { goalEvent: { name: 'Three Passes Fondo' } },
  ]);
});

test('onboarding resumes at its step, with its answers, after a restart', async ({
  page,
  app,
  server,
}) => {
  await app.open(await server.signIn());
  await submitAge(page, 35);
  await page.getByRole('textbox', { name: 'FTP' }).fill('250');

  await app.restart();

  await expect(page.getByRole('textbox', { name: 'FTP' })).toHaveValue('250');
});
