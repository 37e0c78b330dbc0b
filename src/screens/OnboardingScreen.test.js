import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, buildErrorResponse, NO_RESPONSE, renderApp } from '../../testing';
import { buildNewRider } from '../../testing/builders/account';

async function startOnboarding(routes) {
  const rider = buildNewRider();
  const context = await renderApp({ rider, routes: { 'PUT /me': rider, ...routes } });
  const pressControl = async (role, name) => {
    await context.user.press(await screen.findByRole(role, { name }));
    await advanceTime();
  };
  await pressControl('button', /Birth date/);
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(1988, 2, 14));
  await pressControl('button', 'Continue');
  return { ...context, pressControl };
}

async function chooseGoal(goalName, routes) {
  const context = await startOnboarding(routes);
  const { pressControl, user } = context;
  await user.paste(await screen.findByLabelText('Weight'), '72');
  await pressControl('button', 'Continue');
  await pressControl('button', 'Continue');
  await pressControl('radio', goalName);
  await pressControl('button', 'Continue');
  return context;
}

test('deletes the token of a rider who is under age', async () => {
  const { services } = await startOnboarding({ 'PUT /me': buildErrorResponse(422, 'under_age') });

  expect(await services.tokenStore.getToken()).toBeNull();
});

test('asks for the date of a goal event', async () => {
  await chooseGoal(/Train for an event/);

  expect(screen.getByText('Choose the date of your event.')).toBeOnTheScreen();
});

test('cannot finish until the disclaimer is accepted', async () => {
  await chooseGoal(/General fitness/);

  expect(screen.getByRole('button', { name: 'Build my plan' })).toBeDisabled();
});

test('saves unanswered thresholds as unknown', async () => {
  const { pressControl, server } = await chooseGoal(/Decide later/);

  await pressControl('checkbox');
  await pressControl('button', 'Continue');

  expect(server.getRequests('PUT /me').at(-1).body).toMatchObject({
    ftpW: null,
    thrHr: null,
    disclaimerAccepted: true,
  });
});

async function submitFitnessGoal(planResult) {
  const { pressControl } = await chooseGoal(/General fitness/, { 'POST /plans': planResult });
  await pressControl('checkbox');
  await pressControl('button', 'Build my plan');
}

test('shows why the plan could not be created', async () => {
  await submitFitnessGoal(NO_RESPONSE);

  expect(await screen.findByText(/couldn’t reach Leadout/)).toBeOnTheScreen();
});

test('continues when an earlier attempt created the plan', async () => {
  await submitFitnessGoal(buildErrorResponse(402, 'plan_limit'));

  expect(await screen.findByText('Your plan is ready')).toBeOnTheScreen();
});
