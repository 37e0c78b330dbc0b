import { screen } from '@testing-library/react-native';

import { buildErrorResponse, renderScreen } from '../../testing';
import { buildEvent, buildPlan } from '../../testing/builders/plan';
import { CreatePlanScreen } from './CreatePlanScreen';

async function submitGoal(name, routes) {
  const context = await renderScreen(<CreatePlanScreen />, {
    routes: { 'POST /plans': buildPlan(), ...routes },
  });
  await context.user.press(await screen.findByRole('radio', { name }));
  await context.user.press(screen.getByRole('button', { name: 'Build my plan' }));
  return context;
}

test('general fitness needs no event', async () => {
  const { server } = await submitGoal(/General fitness/);

  expect(server.getRequests('POST /plans')[0].body).toEqual({});
});

test('a new event needs a date', async () => {
  await submitGoal(/Train for an event/);

  expect(await screen.findByText('Choose the date of your event.')).toBeOnTheScreen();
});

test('an event on the calendar can be the goal', async () => {
  const event = buildEvent();

  const { server } = await submitGoal(/Three Passes Fondo/, { 'GET /events': { items: [event] } });

  expect(server.getRequests('POST /plans')[0].body).toEqual({ goalEventId: event.id });
});

test('a refused plan shows the reason', async () => {
  const refusal = buildErrorResponse(422, 'no_availability', 'Your week has no time for training.');

  await submitGoal(/General fitness/, { 'POST /plans': refusal });

  expect(await screen.findByText('Your week has no time for training.')).toBeOnTheScreen();
});
