import { screen } from '@testing-library/react-native';

import { buildErrorResponse, buildRider, renderScreen } from '../../testing';
import {
  buildBalance,
  buildBreakthrough,
  buildFitness,
  buildPowerAnalytics,
  buildWeeklyTotals,
} from '../../testing/builders/fitness';
import { buildEvent } from '../../testing/builders/plan';
import { buildPersonalBest, buildRide, RIDE_ID } from '../../testing/builders/rides';
import { FitnessScreen } from './FitnessScreen';

const findButton = name => screen.findByRole('button', { name });

function renderFitness(routes, options) {
  return renderScreen(<FitnessScreen />, {
    routes: {
      'GET /fitness': buildFitness(),
      'GET /events': { items: [buildEvent()] },
      'GET /rides': { items: [buildRide()], nextCursor: null },
      'GET /personal-bests': { items: [buildPersonalBest()] },
      'GET /weekly-totals': { items: buildWeeklyTotals([0, 300, 400, 120]) },
      ...routes,
    },
    ...options,
  });
}

function renderPremium(analytics) {
  const routes = {
    'GET /fitness': buildFitness({ historyDays: 365, forecastDays: 90 }),
    'GET /analytics': buildPowerAnalytics(analytics),
  };
  return renderFitness(routes, { rider: buildRider({ tier: 'premium' }) });
}

test('shows today’s Fitness with its change over four weeks', async () => {
  await renderPremium();

  expect(await screen.findByLabelText('Fitness 50, +3 in 4 weeks')).toBeOnTheScreen();
});

test('says in words that Fitness has not changed', async () => {
  await renderFitness({ 'GET /fitness': buildFitness({ fitness: 50 }) });

  expect(await screen.findByLabelText('Fitness 50, Holding steady')).toBeOnTheScreen();
});

test.each([
  [-35, 'Put recovery first'],
  [-10.4, 'It’s a good day to train'],
  [12, 'You’re ready for a hard effort'],
])('reads Form %d as “%s”', async (form, advice) => {
  await renderFitness({ 'GET /fitness': buildFitness({ form, load: 0 }) });

  expect(await screen.findByText(advice)).toBeOnTheScreen();
});

test('states Fitness and Form on race day', async () => {
  await renderPremium();

  expect(await screen.findByText('Fitness 56 and Form −2')).toBeOnTheScreen();
});

test('says that a forecast without planned Load assumes rest', async () => {
  await renderFitness({ 'GET /fitness': buildFitness({ load: 0 }) });

  expect(await screen.findByText(/the forecast assumes rest/)).toBeOnTheScreen();
});

test.each([
  ['radio', /90 days/, 'history_locked'],
  ['button', /Durability Score, Premium/, 'analytics_locked'],
])('opens the Paywall from the locked %s %s', async (role, name, reason) => {
  const { user, getCurrentRoute } = await renderFitness();

  await user.press(await screen.findByRole(role, { name }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason } });
});

test('requests no Premium analytics for a free rider', async () => {
  const { server } = await renderFitness();

  await screen.findByText('Power analytics');

  expect(server.getRequests('GET /analytics')).toEqual([]);
});

test('averages the finished weeks since the first ride', async () => {
  await renderFitness();

  expect(await screen.findByText('350')).toBeOnTheScreen();
});

test('shows this week’s time in zone', async () => {
  const { user } = await renderFitness();

  await user.press(await screen.findByRole('radio', { name: 'Zones' }));

  expect(screen.getByText('1 h 30')).toBeOnTheScreen();
});

test('offers a retry when Fitness fails to load', async () => {
  await renderFitness({ 'GET /fitness': buildErrorResponse(500, 'internal') });

  expect(await findButton('Try again')).toBeOnTheScreen();
});

test('keeps the rest of the screen when one section fails', async () => {
  await renderFitness({ 'GET /weekly-totals': buildErrorResponse(500, 'internal') });

  await screen.findByText('We couldn’t load this');

  expect(await findButton(/Threshold 2 × 20/)).toBeOnTheScreen();
});

test.each([/New best for 20 minutes/, /319 W for 5 min/])('opens the ride of %s', async name => {
  const { user, getCurrentRoute } = await renderPremium({ breakthroughs: [buildBreakthrough()] });

  await user.press(await findButton(name));

  expect(getCurrentRoute()).toMatchObject({ name: 'RideDetail', params: { rideId: RIDE_ID } });
});

test.each([
  [0.15, 'Down to 15% on Tuesday'],
  [-0.2, 'Emptied on Tuesday'],
])('reads a lowest W′ balance of %d as “%s”', async (minFraction, caption) => {
  const recentBalance = buildBalance({ minFraction });
  await renderPremium({ recentBalance, powerModel: recentBalance.powerModel });

  expect(await findButton(`W′ · 20.0 kJ · ${caption}`)).toBeOnTheScreen();
});

test('explains the rider’s type', async () => {
  const abilities = [5, 60, 300, 1200].map(durationS => ({ durationS, wattsPerKg: 4, score: 30 }));
  const { user } = await renderPremium({ riderProfile: { riderType: 'sprinter', abilities } });

  await user.press(await findButton('Rider Profile: Sprinter'));

  expect(await screen.findByText(/Your kick stands out/)).toBeOnTheScreen();
});

test.each([
  [/^W′ · Not enough data/, /for 3 minutes and, once recovered, for 12/],
  [/^Durability Score · Not enough data/, /ride 1,080 kJ/],
  [/^Rider Profile: Not enough data/, /5 s, 1 min, 5 min, 20 min/],
])('names the ride that would supply %s', async (name, expectedText) => {
  const { user } = await renderPremium();

  await user.press(await findButton(name));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
