import { addWeeks, format } from 'date-fns';

import { START_TIME } from '../clock.mjs';
import { postMessage, spendMessageQuota, spendVoiceTime } from '../drivers/createCoachDriver.mjs';
import { expect, test } from './fixtures.mjs';

const EVENT_PLAN = {
  goalEvent: {
    name: 'Three Passes Fondo',
    date: format(addWeeks(START_TIME, 9), 'yyyy-MM-dd'),
    priority: 'A',
    kind: 'event',
  },
};

test('coach chat', async ({ page, app, server, coach, capture }) => {
  await app.open(await server.createRiderWithPlan({}, EVENT_PLAN), '/coach');
  await expect(page.getByText('Try asking')).toBeVisible();
  await capture('coach-empty');

  await coach.sendMessage('Can you make Sunday shorter?');
  await expect(coach.getButton('Accept')).toBeVisible();
  await capture('coach-chat');

  await coach.getButton('Accept').click();
  await coach.sendMessage('My left knee aches on long climbs');
  await expect(coach.getButton('Injury saved to Memory')).toBeVisible();
  await capture('coach-options');

  await coach.sendMessage('What should I eat on a long ride?');
  await expect(page.getByText(/^Sources?$/)).toBeVisible();
  await capture('coach-sources');

  await app.setOffline(true);
  await coach.sendMessage('And how much should I drink?');
  await capture('coach-offline');
});

test('coach quota', async ({ page, app, server, coach, capture }) => {
  const rider = await server.createRider();
  await spendMessageQuota(rider);
  await app.open(rider, '/coach');
  await coach.sendMessage('I got chest pain on the climb today');
  await expect(page.getByText('Your health comes first')).toBeVisible();
  await coach.composer.fill('Thanks. Once I have been checked, how should I start riding again?');
  await capture('coach-referral');

  await app.setOffline(true);
  await coach.getButton('Send').click();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await app.setOffline(false);
  await coach.getButton('Close').click();
  await capture('coach-not-sent');
});

test('coach consent', async ({ page, app, server, coach, capture }) => {
  const rider = await server.createRider({ tier: 'premium' });
  const status = { ...(await rider.get('/coach/status')), isLanguageModelAvailable: true };
  await page.route('**/api/coach/status', route => route.fulfill({ json: status }));
  await postMessage(rider, 'How fresh am I?');
  await app.open(rider, '/coach');
  await expect(coach.getButton('Allow')).toBeVisible();
  await capture('coach-consent');

  await coach.getButton('Memory').click();
  await capture('memory-empty');
});

test('coach recap in the thread', async ({ page, app, server, capture }) => {
  const rider = await server.createRiderWithPlan({ tier: 'premium' }, EVENT_PLAN);
  const { id } = await rider.post('/voice/start');
  await rider.post('/voice/turns', { id, text: 'Make next week lighter' });
  await rider.post('/voice/end', { id, secondsUsed: 240 });
  await app.open(rider, '/coach');
  await expect(page.getByText('Call recap')).toBeVisible();
  await capture('coach-recap');
});

test('voice call', async ({ page, app, server, coach, capture }) => {
  const rider = await server.createRiderWithPlan({ tier: 'premium' }, EVENT_PLAN);
  await app.open(rider, '/voice-call');
  await expect(coach.getButton('Start call')).toBeVisible();
  await capture('voice-ready');

  await app.control(({ speechRecognition }) => speechRecognition.setAccess('denied'));
  await coach.getButton('Start call').click();
  await capture('voice-denied');

  await spendVoiceTime(rider, 130);
  await coach.getButton('Settings').click();
  await coach.getButton('Start call').click();
  await page.getByRole('switch', { name: 'Mute' }).click();
  await capture('voice-muted');

  await page.getByRole('switch', { name: 'Mute' }).click();
  await app.control(({ speech }) => {
    speech.speak = () => new Promise(() => {});
  });
  await coach.sayText('Can you make Sunday’s ride shorter?');
  await expect(page.getByText('Coach is speaking')).toBeVisible();
  await capture('voice-call');

  await app.setOffline(true);
  await app.setOffline(false);
  await capture('voice-dropped');

  await coach.getButton('End and read the recap').click();
  await expect(coach.getButton('Accept')).toBeVisible();
  await capture('voice-recap');

  await spendVoiceTime(rider);
  await app.open(rider, '/voice-call');
  await expect(page.getByText('You’ve used this month’s call.')).toBeVisible();
  await capture('voice-used');
});
