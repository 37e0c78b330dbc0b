// The loading, error and offline states of every screen that loads data, with nothing cached.
import { randomUUID } from 'node:crypto';
import { kebabCase } from 'lodash-es';

import { getDateAfterStart } from '../clock.mjs';
import { test } from './fixtures.mjs';

// No request reaches the server, so any id will do.
const ID = randomUUID();

const TAB_PARAMS_BY_SCREEN = {
  Coach: { screen: 'Coach' },
  Fitness: { screen: 'Fitness' },
  Plan: { screen: 'Plan' },
  PlanWeek: {
    screen: 'Plan',
    params: { screen: 'PlanWeek', params: { date: getDateAfterStart(0) } },
  },
};
const PARAMS_BY_SCREEN = {
  CallRecap: { callId: ID },
  Connections: {},
  EventEditor: { eventId: ID },
  Events: {},
  Memory: {},
  Paywall: {},
  PlanHistory: {},
  Plans: {},
  Player: { workoutId: ID },
  RideArchive: { archiveId: ID },
  RideDetail: { rideId: ID },
  Rides: {},
  RouteStrategy: { eventId: ID },
  Subscription: {},
  UnavailablePeriods: {},
  VoiceCall: {},
  WorkoutDetail: { workoutId: ID },
  Zones: {},
};

/** Holds every request but the profile's. Resolves to a function that makes them all fail. */
async function holdRequests(page) {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route(/\/api\/(?!me$|dev\/)/, route => failure.then(() => route.abort()));
  return failRequests;
}

function defineScenario(screenName, route) {
  const name = kebabCase(screenName);
  const tier = screenName === 'Paywall' ? 'free' : 'premium';

  test(`placeholders of ${screenName}`, async ({ page, app, server, capture }) => {
    const failRequests = await holdRequests(page);
    // Without thresholds, Zones is short enough to show its history.
    await app.open(await server.createRider({ tier, ftpW: null, thrHr: null }), '/you');
    await app.navigate(...route);
    await capture(`${name}-loading`, { isLoading: true });

    failRequests();
    await capture(`${name}-error`);

    await app.setOffline(true);
    await capture(`${name}-uncached`);
  });
}

for (const [screenName, params] of Object.entries(TAB_PARAMS_BY_SCREEN)) {
  defineScenario(screenName, ['Tabs', params]);
}
for (const [screenName, params] of Object.entries(PARAMS_BY_SCREEN)) {
  defineScenario(screenName, [screenName, params]);
}
