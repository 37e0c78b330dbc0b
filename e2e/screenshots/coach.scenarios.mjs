import { addWeeks, format } from 'date-fns';

import { START_TIME } from '../clock.mjs';
import { postMessage, spendMessageQuota, spendVoiceTime } from '../drivers/createCoachDriver.mjs';
import { expect, test } from './fixtures.mjs';

// The thread scrolls to a new reply on a timer, which must fire before the viewport changes.
const SCROLL_WAIT_MS = 600;

const EVENT_PLAN = {
  goalEvent: {
    name: 'Three Passes Fondo',
    date: format(addWeeks(START_TIME, 9), 'yyyy-MM-dd'),
    priority: 'A',
    kind: 'event',
  },
};

const scrollToCenter = locator =>
  locator.evaluate(element => element.scrollIntoView({ block: 'center' }));

test('coach chat', async ({ page, app, server, coach, capture }) => {
  await app.open(await server.createRiderWithPlan({}, EVENT_PLAN), '/coach');
  await expect(page.getByText('Try asking')).toBeVisible();
  await capture('coach-empty');

  await coach.sendMessage('Can you make Sunday shorter?');
  await expect(coach.getButton('Accept')).toBeVisible();
  await page.waitForTimeout(SCROLL_WAIT_MS);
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

test('coach loading, error and consent', async ({ page, app, server, coach, capture }) => {
  const rider = await server.createRider({ tier: 'premium' });
  const status = { ...(await rider.get('/coach/status')), isLanguageModelAvailable: true };
  const heldRoutes = [];
  await page.route('**/api/coach/status', route => route.fulfill({ json: status }));
  await page.route('**/api/coach/messages', route => heldRoutes.push(route));
  await app.open(rider, '/coach');
  await capture('coach-loading');

  await Promise.all(heldRoutes.map(route => route.fulfill({ status: 500 })));
  await capture('coach-error');

  await page.unroute('**/api/coach/messages');
  await postMessage(rider, 'How fresh am I?');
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

test('coach features locked', async ({ page, app, server, capture }) => {
  const rider = await server.getDemoRider('free');
  const { items: rides } = await rider.get('/rides');
  await app.open(rider, `/rides/${rides[0].id}`);
  await scrollToCenter(page.getByText('Coach review'));
  await capture('coach-review-locked');

  await app.navigate('VoiceCall');
  await capture('voice-locked');
});

test('coach demo rider', async ({ page, app, server, coach, capture }) => {
  const rider = await server.getDemoRider('premium');
  await app.open(rider, '/coach');
  await capture('coach-demo');

  await coach.getButton('Memory').click();
  await expect(page.getByText('Goals')).toBeVisible();
  await capture('memory');

  const { items: rides } = await rider.get('/rides');
  await app.navigate('RideDetail', { rideId: rides[0].id });
  await scrollToCenter(page.getByText('Coach review'));
  await capture('coach-review');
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
