import { screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildRider,
  getButton,
  NO_RESPONSE,
  renderScreen,
} from '../../testing';
import {
  buildCalendarRide,
  buildDecisionRoutes,
  buildEvent,
  buildMoveItem,
  buildOverview,
  buildPlan,
  buildPlanChange,
  buildWorkout,
  TODAY,
} from '../../testing/builders/plan';
import { PlanScreen } from './PlanScreen';

function renderPlan(overview, { routes, ...options } = {}) {
  return renderScreen(<PlanScreen />, {
    routes: { 'GET /plan-overview': buildOverview(overview), ...routes },
    ...options,
  });
}

describe('today', () => {
  test('Start opens the workout in the player', async () => {
    const workout = buildWorkout();
    const { user, getCurrentRoute } = await renderPlan({ workouts: [workout] });

    await user.press(getButton('Start'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Player', params: { workoutId: workout.id } });
  });

  test('a done workout shows the Load of its ride', async () => {
    const workout = buildWorkout({ status: 'done' });
    const ride = buildCalendarRide({ workoutId: workout.id, load: 106 });

    await renderPlan({ workouts: [workout], days: { [TODAY]: { rides: [ride] } } });

    expect(screen.getByText('106')).toBeOnTheScreen();
  });

  test('a commute leaves the workout to be started', async () => {
    const rides = [buildCalendarRide({ name: 'Commute', durationS: 900 })];

    await renderPlan({ workouts: [buildWorkout()], days: { [TODAY]: { rides } } });

    expect(getButton('Start')).toBeOnTheScreen();
    expect(screen.getByText('Commute')).toBeOnTheScreen();
  });

  test('a rest day names the next session', async () => {
    await renderPlan({ workouts: [buildWorkout({ date: '2027-04-17' })] });

    expect(getButton(/Up next · tomorrow/)).toHaveTextContent(/VO2 Max 5 × 4/);
  });

  test('a day of illness says to recover', async () => {
    await renderPlan({ days: { [TODAY]: { unavailableReason: 'ill' } } });

    expect(screen.getByText('Get well first')).toBeOnTheScreen();
  });

  test('race day opens the route strategy', async () => {
    const event = buildEvent({ date: TODAY });
    const { user, getCurrentRoute } = await renderPlan({ days: { [TODAY]: { events: [event] } } });

    await user.press(getButton('Route strategy'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'RouteStrategy',
      params: { eventId: event.id },
    });
  });

  test.each([
    ['pending', 'Sending'],
    ['sent', 'Sent'],
    ['failed', 'Not sent'],
  ])('the sync state %s reads "%s"', async (deviceSyncState, expectedLabel) => {
    await renderPlan({ workouts: [buildWorkout({ deviceSyncState })] });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('a failed load can be retried', async () => {
    const { user, server } = await renderPlan(
      {},
      { routes: { 'GET /plan-overview': NO_RESPONSE } },
    );
    server.setRoutes({ 'GET /plan-overview': buildOverview() });

    await user.press(getButton('Try again'));

    expect(await screen.findByText('9 weeks to go')).toBeOnTheScreen();
  });

  test('a rider without a plan can declare that it lives in another app', async () => {
    const routes = { 'PUT /me': ({ body }) => buildRider(body) };
    const { user } = await renderPlan({ plan: null }, { routes });

    await user.press(getButton('My plan lives in another app'));

    expect(await screen.findByText('Your plan lives in another app.')).toBeOnTheScreen();
  });

  test('a general-fitness plan offers to set a target event', async () => {
    const { user, getCurrentRoute } = await renderPlan({ plan: buildPlan({ goalEvent: null }) });

    await user.press(getButton(/Set a target event/));

    expect(getCurrentRoute()).toMatchObject({ name: 'EventEditor', params: { priority: 'A' } });
  });

  test('the next-goal prompt can be dismissed', async () => {
    const plan = buildPlan();
    const nextGoalPrompt = {
      planId: plan.id,
      eventName: 'Spring Classic',
      eventDate: '2027-04-11',
    };
    const { user, server } = await renderPlan({ plan, nextGoalPrompt });

    await user.press(getButton('Not now'));

    expect(server.getRequests(`DELETE /plans/${plan.id}/next-goal-prompt`)).toHaveLength(1);
  });
});

describe('Repair sheet', () => {
  async function renderRepair({ state = 'proposed', applyResult } = {}) {
    const change = buildPlanChange({ state });
    const getRoute = action => `POST /plan-changes/${change.id}/${action}`;
    const routes = buildDecisionRoutes(change);
    if (applyResult) {
      routes[getRoute('apply')] = applyResult;
    }
    const { user, server } = await renderPlan({ pendingChange: change }, { routes });
    return { user, countRequests: action => server.getRequests(getRoute(action)).length };
  }

  test.each([
    ['proposed', 'Apply change', 'apply'],
    ['proposed', 'Keep my week as it is', 'decline'],
    ['applied', 'Got it', 'acknowledge'],
    ['applied', 'Undo this change', 'undo'],
  ])('on a %s repair, "%s" sends %s', async (state, label, action) => {
    const { user, countRequests } = await renderRepair({ state });

    await user.press(getButton(label));

    expect(countRequests(action)).toBe(1);
  });

  test('the confirmation of an applied repair offers Undo', async () => {
    const { user, countRequests } = await renderRepair();
    await user.press(getButton('Apply change'));

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(countRequests('undo')).toBe(1);
  });

  test('a repair that is closed without a decision can be reopened', async () => {
    const { user } = await renderRepair();
    await user.press(getButton('Close'));

    await user.press(await screen.findByRole('button', { name: 'Review' }));

    expect(getButton('Apply change')).toBeOnTheScreen();
  });

  test('a stale repair is replaced by the fresh proposal', async () => {
    const replacement = buildPlanChange({ diff: { items: [buildMoveItem(), buildMoveItem()] } });
    const applyResult = buildErrorResponse(409, 'plan_change_stale', 'Updated.', { replacement });
    const { user } = await renderRepair({ applyResult });

    await user.press(getButton('Apply change'));

    expect(await screen.findByRole('button', { name: 'Apply 2 changes' })).toBeOnTheScreen();
  });

  test('a failed apply shows the error and keeps the proposal', async () => {
    const applyResult = buildErrorResponse(503, 'unavailable', 'Try later.');
    const { user } = await renderRepair({ applyResult });

    await user.press(getButton('Apply change'));

    expect(await screen.findByText('Try later.')).toBeOnTheScreen();
    expect(getButton('Apply change')).toBeEnabled();
  });
});

test('an unrated ride of this week asks for its rating', async () => {
  const ride = buildCalendarRide({ load: 0, needsRating: true });
  const { user, getCurrentRoute } = await renderPlan({ days: { '2027-04-13': { rides: [ride] } } });
  expect(screen.getByText('How hard was Tuesday’s ride?')).toBeOnTheScreen();

  await user.press(getButton('Rate it'));

  expect(getCurrentRoute()).toMatchObject({ name: 'RideDetail', params: { rideId: ride.id } });
});

test('a recovery week is named as one', async () => {
  const [currentWeek, ...laterWeeks] = buildOverview().weeks;

  await renderPlan({ weeks: [{ ...currentWeek, isRecovery: true }, ...laterWeeks] });

  expect(screen.getByText(/^Recovery week/)).toBeOnTheScreen();
});
