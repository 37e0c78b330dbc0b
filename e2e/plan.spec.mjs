import { expect, test } from './fixtures.mjs';

const TUESDAY = 1;
const WEDNESDAY = 2;
const SUNDAY = 6;

test('a plan for a new event counts down to it', async ({ page, app, plan, server }) => {
  await plan.setDay(0);
  await app.open(await server.createRider());

  await plan.pressButtons('Create plan');
  await page.getByRole('textbox', { name: 'Event name' }).fill('Étape du Jura');
  await plan.pickDate('Event date', 83);
  await plan.pressButtons('Build my plan');

  await expect(page.getByRole('heading', { name: '12 weeks to go' })).toBeVisible();
});

test('a Premium rider undoes a repair from its notice', async ({ page, app, plan }) => {
  const rider = await plan.createRider({ tier: 'premium' });
  await plan.setDay(WEDNESDAY);
  await app.open(rider);

  await plan.pressButtons('Undo this change');

  await expect(page.getByRole('tab', { name: /^Tue .*missed/ })).toBeVisible();
});

test('a proposal that went stale is replaced by one that applies', async ({ page, app, plan }) => {
  const rider = await plan.createRider();
  const [workout] = await plan.listWorkouts(rider, TUESDAY);
  await app.open(rider, `/workouts/${workout.id}`);
  await plan.pressButtons('Change workout', /^Skip/);
  await expect(plan.getButton(/^Apply/)).toBeVisible();
  const otherChange = await rider.post(`/workouts/${workout.id}/shorten`, { durationS: 2400 });
  await rider.post(`/plan-changes/${otherChange.id}/apply`);

  await plan.pressButtons(/^Apply/);
  await expect(page.getByText(/Here is an updated proposal/)).toBeVisible();
  await plan.applyProposal();

  await expect(page.getByText('You skipped this workout')).toBeVisible();
});

test('a shortened workout is restored from the change history', async ({ page, app, plan }) => {
  const rider = await plan.createRider();
  const [workout] = await plan.listWorkouts(rider, TUESDAY);
  await app.open(rider, `/workouts/${workout.id}`);
  await plan.pressButtons('Change workout', /^Shorten/, 'Review changes');
  await plan.applyProposal();

  await app.navigate('PlanHistory');
  await plan.pressButtons(/Your change/i, 'Undo this change');

  await expect(page.getByText('Change undone')).toBeVisible();
  expect(await rider.get(`/workouts/${workout.id}`)).toEqual(workout);
});

test('a weekly club ride appears in both visible weeks', async ({ page, app, plan }) => {
  await app.open(await plan.createRider());

  await plan.pressButtons('Add to your plan', /^Club ride/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Valley CC');
  await plan.pickDate('Date', SUNDAY);
  await page.getByRole('switch', { name: /Repeat weekly/ }).click();
  await plan.pressButtons('Review changes');
  await plan.applyProposal();

  await expect(page.getByRole('button', { name: /^Valley CC/ })).toHaveCount(2);
});

test('the target event is removed only once its diff is applied', async ({ page, app, plan }) => {
  const rider = await plan.createRider();
  await app.open(rider);

  await plan.pressButtons(/Three Passes Fondo/, 'Remove target event');
  await expect(page.getByText('Later weeks', { exact: true })).toBeVisible();
  expect((await rider.get('/events')).items).toHaveLength(1);

  await plan.applyProposal();
  await expect(plan.getButton(/General fitness/)).toBeVisible();
});

test('time off clears its days', async ({ page, app, plan }) => {
  const rider = await plan.createRider();
  await app.open(rider);

  await plan.pressButtons('Add to your plan', /^Time off/, 'Review changes');
  await plan.applyProposal();

  await expect(page.getByText('Get well first')).toBeVisible();
  expect(await plan.listWorkouts(rider, 0, WEDNESDAY)).toEqual([]);
});

test('weekly availability is saved through a proposal', async ({ app, plan }) => {
  const rider = await plan.createRider();
  await app.open(rider);

  await plan.pressButtons('Manage your plan', /^Availability/, 'Decrease Sunday', 'Review changes');
  await plan.applyProposal();

  expect((await rider.get('/me')).availability).toContainEqual({
    weekday: SUNDAY,
    maxMinutes: 165,
  });
});

test('a single date gets its own availability', async ({ app, plan }) => {
  await app.open(await plan.createRider());
  await plan.pressButtons('Manage your plan', /^Availability/, 'Change a single day');

  await plan.pickDate('Date', WEDNESDAY);
  await plan.pressButtons('Decrease Time you have', 'Review changes');
  await plan.applyProposal();

  await expect(plan.getButton(/^Wed .*45\smin/)).toBeVisible();
});

test('archiving the only plan leaves Plan empty', async ({ page, app, plan }) => {
  await app.open(await plan.createRider());

  await plan.pressButtons('Manage your plan', /^Your plans/, 'Archive');
  await plan.applyProposal();
  await plan.pressButtons('Back');

  await expect(page.getByRole('heading', { name: /Your season starts/ })).toBeVisible();
});

test('a workout that was never opened shows after an offline restart', async ({
  page,
  app,
  plan,
}) => {
  const rider = await plan.createRider();
  const [workout] = await plan.listWorkouts(rider, TUESDAY);
  await app.open(rider);
  await expect(plan.getButton(/^Up next/i)).toBeVisible();

  await app.setOffline(true);
  await app.restart();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await plan.pressButtons(/^Up next/i);

  await expect(page.getByText(workout.purpose)).toBeVisible();
});

test('pressing the Plan tab returns from a week to today', async ({ page, app, plan }) => {
  await app.open(await plan.createRider(), '/plan');
  await plan.pressButtons(/^Next week/);
  await expect(plan.getButton('Previous week')).toBeVisible();

  await page.getByRole('tab', { name: 'Plan', exact: true }).click();

  await expect(page.getByRole('heading', { name: '16 weeks to go' })).toBeVisible();
});

test('a new date for the target event moves the countdown', async ({ page, app, plan }) => {
  await app.open(await plan.createRider());

  await plan.pressButtons(/Three Passes Fondo/);
  await plan.pickDate('Date', 69);
  await plan.pressButtons('Review changes');
  await plan.applyProposal();

  await expect(page.getByRole('heading', { name: '10 weeks to go' })).toBeVisible();
});
