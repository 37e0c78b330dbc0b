import { screen } from '@testing-library/react-native';

import { buildErrorResponse, buildRider, renderScreen } from '../../testing';
import {
  buildCalendarRide,
  buildDecisionRoutes,
  buildOverview,
  buildPlanChange,
  buildWorkout,
  buildWorkoutSummary,
} from '../../testing/builders/plan';
import { WorkoutDetailScreen } from './WorkoutDetailScreen';

const TARGETS = {
  power: { low: 275, high: 295 },
  hr: { low: 168, high: 178 },
  rpe: { low: 8, high: 9 },
};
const STRENGTH = {
  type: 'strength',
  exercises: [{ name: 'Squat', repetitions: '15', cue: 'Sit back, chest up', setCount: 3 }],
};

async function renderWorkout({ targets = TARGETS, thrHr = 166, ...overrides } = {}) {
  const stepGroups = [{ title: '5 × 4 min hard', detail: '', role: 'work', zoneIndex: 4, targets }];
  const workout = buildWorkout({ stepGroups, ...overrides });
  const context = await renderScreen(<WorkoutDetailScreen />, {
    rider: buildRider({ thrHr }),
    params: { workoutId: workout.id },
    routes: { 'GET /plan-overview': buildOverview({ workouts: [workout] }) },
  });
  return { ...context, url: `/workouts/${workout.id}` };
}

async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name }));
  }
}

describe('targets', () => {
  test.each([
    ['Power', '275–295 W'],
    ['Heart rate', '168–178 bpm'],
    ['Feel', '8–9 of 10'],
  ])('%s shows %s', async (mode, expectedTarget) => {
    const { user } = await renderWorkout();

    await user.press(screen.getByRole('radio', { name: mode }));

    expect(screen.getByText(expectedTarget)).toBeOnTheScreen();
  });

  test('a step without a heart-rate target shows its RPE', async () => {
    await renderWorkout({ targetMode: 'hr', targets: { ...TARGETS, hr: null } });

    expect(screen.getByText('8–9 of 10')).toBeOnTheScreen();
  });

  test('a mode without a threshold offers its test', async () => {
    const { user, getCurrentRoute } = await renderWorkout({ thrHr: null });
    await user.press(screen.getByRole('radio', { name: 'Heart rate' }));

    await pressButtons(user, 'Take test');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Player',
      params: { testKind: 'threshold_hr' },
    });
  });
});

describe('edits', () => {
  test('Move proposes the chosen date', async () => {
    const { user, server, url } = await renderWorkout();

    await pressButtons(user, 'Change workout', /^Move/, /Sun 18 April/);

    expect(server.getRequests(`POST ${url}/move`)[0].body).toEqual({ date: '2027-04-18' });
  });

  test('Shorten proposes the chosen duration', async () => {
    const { user, server, url } = await renderWorkout();

    await pressButtons(
      user,
      'Change workout',
      /^Shorten/,
      'Decrease Time you have',
      'Review changes',
    );

    expect(server.getRequests(`POST ${url}/shorten`)[0].body).toEqual({ durationS: 2400 });
  });

  test('Swap proposes the chosen structure', async () => {
    const { user, server, url } = await renderWorkout();
    const alternative = {
      ...buildWorkoutSummary({ name: 'Over-unders' }),
      structureKey: 'over_unders',
      purpose: '',
    };
    server.setRoutes({ [`GET ${url}/alternatives`]: { items: [alternative] } });

    await pressButtons(user, 'Change workout', /^Swap/, /Over-unders/);

    expect(server.getRequests(`POST ${url}/swap`)[0].body).toEqual({ structureKey: 'over_unders' });
  });

  test('closing a proposal declines it', async () => {
    const { user, server, url } = await renderWorkout();
    const change = buildPlanChange({ origin: 'rider' });
    server.setRoutes({ [`POST ${url}/skip`]: change, ...buildDecisionRoutes(change) });
    await pressButtons(user, 'Change workout', /^Skip/);
    await screen.findByRole('button', { name: 'Apply change' });

    await pressButtons(user, 'Close');

    expect(server.getRequests(`POST /plan-changes/${change.id}/decline`)).toHaveLength(1);
  });

  test('a refused edit shows the reason', async () => {
    const { user, server, url } = await renderWorkout({ status: 'missed', date: '2027-04-15' });
    server.setRoutes({
      [`POST ${url}/move`]: buildErrorResponse(422, 'date_outside_plan', 'Too late.'),
    });

    await pressButtons(user, 'Move', /Sun 18 April/);

    expect(await screen.findByText('Too late.')).toBeOnTheScreen();
  });
});

test('a done workout links to its ride', async () => {
  const rideId = buildCalendarRide().id;
  const { user, getCurrentRoute } = await renderWorkout({ status: 'done', rideId });

  await pressButtons(user, 'View ride');

  expect(getCurrentRoute()).toMatchObject({ name: 'RideDetail', params: { rideId } });
});

test('a strength session lists the form cue of each exercise', async () => {
  await renderWorkout(STRENGTH);

  expect(screen.getByText('Sit back, chest up')).toBeOnTheScreen();
});

test('a strength session can be marked as done', async () => {
  const { user, server, url } = await renderWorkout(STRENGTH);

  await pressButtons(user, 'Mark as done');

  expect(server.getRequests(`PUT ${url}/completion`)).toHaveLength(1);
});

test('a workout outside the cached calendar is loaded by its id', async () => {
  const workout = buildWorkout({ date: '2027-03-02' });

  await renderScreen(<WorkoutDetailScreen />, {
    params: { workoutId: workout.id },
    routes: { [`GET /workouts/${workout.id}`]: workout },
  });

  expect(await screen.findByText('Tue 2 Mar')).toBeOnTheScreen();
});

describe('a ride without a recording', () => {
  const ROW_NAME = /I rode this without recording/;

  test('can be entered for a missed workout', async () => {
    const { user, getCurrentRoute } = await renderWorkout({ date: '2027-04-15', status: 'missed' });

    await pressButtons(user, ROW_NAME);

    expect(getCurrentRoute()).toMatchObject({
      name: 'ManualRide',
      params: { workout: { date: '2027-04-15' } },
    });
  });

  test('cannot be entered for a future workout', async () => {
    await renderWorkout({ date: '2027-04-17' });

    expect(screen.queryByRole('button', { name: ROW_NAME })).not.toBeOnTheScreen();
  });
});
