import { addHours } from 'date-fns';

import { START_TIME } from './clock.mjs';
import { postMessage, spendMessageQuota, spendVoiceTime } from './drivers/createCoachDriver.mjs';
import { expect, test } from './fixtures.mjs';

const EXCHANGES_PER_PAGE = 15;
const THURSDAY_AVAILABILITY = [0, 60, 0, 60, 0, 90, 0].map((maxMinutes, weekday) => ({
  weekday,
  maxMinutes,
}));

test('an emergency is answered with the quota spent', async ({ page, app, server, coach }) => {
  const rider = await server.createRider();
  await spendMessageQuota(rider);
  await app.open(rider, '/coach');

  await coach.sendMessage('I got chest pain on the climb today');

  await expect(page.getByText(/see a doctor or call emergency services/)).toBeVisible();
});

test('an accepted skip changes the plan until it is undone', async ({
  page,
  app,
  server,
  coach,
}) => {
  const rider = await server.createRiderWithPlan({ availability: THURSDAY_AVAILABILITY });
  const { reply } = await postMessage(rider, 'Skip Thursday');
  const workoutUrl = `/workouts/${reply.proposedChange.diff.items[0].before.id}`;
  await app.open(rider, '/coach');

  await coach.getButton('Accept').click();
  await expect(page.getByText('Applied')).toBeVisible();
  expect((await rider.get(workoutUrl)).status).toBe('skipped');

  await coach.getButton('Undo').click();
  await expect(page.getByText('Undone')).toBeVisible();
  expect((await rider.get(workoutUrl)).status).toBe('planned');
});

test('a message written offline survives a restart and is sent once', async ({
  page,
  app,
  server,
  coach,
}) => {
  const rider = await server.createRider();
  await app.open(rider, '/coach');
  await expect(coach.composer).toBeVisible();
  await app.setOffline(true);
  await coach.sendMessage('How fresh am I?');
  await expect(page.getByText('Waiting to send')).toBeVisible();

  await app.restart();
  await page.getByRole('tab', { name: 'Coach' }).click();
  await app.setOffline(false);

  await expect(page.getByText('4 of 5 messages left this week')).toBeVisible();
  expect((await rider.get('/coach/messages')).items).toHaveLength(2);
});

test('scrolling up loads the earlier messages', async ({ page, app, server }) => {
  const rider = await server.createRider({ tier: 'premium' });
  await postMessage(rider, 'What is a taper?');
  for (let count = 0; count < EXCHANGES_PER_PAGE; count += 1) {
    await postMessage(rider, 'How fresh am I?');
  }
  await app.open(rider, '/coach');

  await page.getByText('How fresh am I?').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    expect(await page.getByText('What is a taper?').count()).toBe(1);
  }).toPass();
});

test('a note saved in the chat can be deleted in Memory', async ({ page, app, server, coach }) => {
  const rider = await server.createRider();
  await app.open(rider, '/coach');
  await coach.sendMessage('My left knee aches on long climbs');

  await coach.getButton('Injury saved to Memory').click();
  await coach.getButton(/^Delete “/).click();
  await coach.getButton('Delete').click();

  await expect(page.getByText('Nothing to remember yet.')).toBeVisible();
  expect((await rider.get('/memory')).items).toEqual([]);
});

test('a live message marks the Coach tab until it is opened', async ({ page, app, server }) => {
  const rider = await server.createRider({ tier: 'premium' });
  await rider.post('/voice/start');
  await app.open(rider, '/you');

  // The job closes the abandoned call and posts its recap.
  await server.setTime(addHours(START_TIME, 1));
  await server.runJobs();
  await page.getByRole('tab', { name: /^Coach.+/ }).click();

  await expect(page.getByText('Call recap')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Coach', exact: true })).toBeVisible();
});

test('a change proposed in a call is confirmed in its recap', async ({ page, server, coach }) => {
  const rider = await server.createRiderWithPlan({
    tier: 'premium',
    availability: THURSDAY_AVAILABILITY,
  });
  await coach.startCall(rider);
  await coach.sayText('Skip Thursday');
  await expect(page.getByText('You’ll confirm this after the call')).toBeVisible();

  await coach.getButton('End call').click();
  await coach.getButton('Accept').click();

  await expect(coach.getButton('Undo')).toBeVisible();
  const { items: workouts } = await rider.get('/workouts');
  expect(workouts.filter(workout => workout.status === 'skipped')).toHaveLength(1);
});

test('a dropped call resumes with its used seconds', async ({ page, app, server, coach }) => {
  await coach.startCall(await server.createRider({ tier: 'premium' }));
  await expect(page.getByRole('timer')).toContainText(/9:5[0-7]/);

  await app.setOffline(true);
  await expect(page.getByText('The call dropped.')).toBeVisible();
  await app.setOffline(false);
  await coach.getButton('Resume call').click();

  await expect(page.getByText('Welcome back. Where were we?')).toBeVisible();
  expect(await page.getByRole('timer').innerText()).not.toMatch(/^(10:00|9:59)/);
});

test('a call ends at 0:00', async ({ page, server, coach }) => {
  const rider = await server.createRider({ tier: 'premium' });
  await spendVoiceTime(rider, 597);

  await coach.startCall(rider);

  await expect(page.getByText(/That’s our time for/)).toBeVisible();
});

test.describe('dev controls', () => {
  test.use({ viewport: { width: 1280, height: 940 } });

  test('typed speech reaches the call', async ({ page, server }) => {
    const rider = await server.createRider({ tier: 'premium' });
    const phone = page.frameLocator('iframe');
    await page.goto(`/voice-call#token=${rider.token}`);
    await phone.getByRole('button', { name: 'Start call' }).click();
    await expect(phone.getByText('Listening')).toBeVisible();

    await page.getByLabel('Typed speech').fill('What is a taper?');
    await page.getByRole('button', { name: 'Say', exact: true }).click();

    await expect(phone.getByText('“What is a taper?”')).toBeVisible();
  });
});
