import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { buildCalendar, buildOverview, buildWorkout, TODAY } from '../../testing/builders/plan';
import { PlanWeekScreen } from './PlanWeekScreen';

function renderWeek(overview, date = TODAY) {
  return renderScreen(<PlanWeekScreen />, {
    params: { date },
    routes: { 'GET /plan-overview': buildOverview(overview) },
  });
}

test('a moved workout also shows on the day that it left', async () => {
  await renderWeek({ workouts: [buildWorkout({ status: 'moved', movedFrom: '2027-04-15' })] });

  expect(screen.getByText('Moved to Friday')).toBeOnTheScreen();
});

test.each([
  ['done', 'done'],
  ['missed', 'missed'],
  ['skipped', 'rest day'],
])('the selector announces the day of a %s workout as "%s"', async (status, expectedLabel) => {
  await renderWeek({ workouts: [buildWorkout({ status, date: '2027-04-13' })] });

  expect(screen.getByRole('tab', { name: `Tue 13 April, ${expectedLabel}` })).toBeOnTheScreen();
});

test('the next week opens from the cache', async () => {
  const { user } = await renderWeek({ workouts: [buildWorkout({ date: '2027-04-20' })] });

  await user.press(screen.getByRole('button', { name: 'Next week' }));

  expect(screen.getByText('VO2 Max 5 × 4')).toBeOnTheScreen();
});

test('a week outside the cache is requested by its dates', async () => {
  const { user, server } = await renderWeek();
  server.setRoutes({ 'GET /calendar': buildCalendar({ monday: '2027-04-05', weekCount: 1 }) });

  await user.press(screen.getByRole('button', { name: 'Previous week' }));

  await screen.findByRole('tab', { name: /Mon 5 April/ });
  expect(server.getRequests('GET /calendar').map(request => request.params)).toContainEqual({
    from: '2027-04-05',
    to: '2027-04-11',
  });
});

test('a locked day opens the Paywall', async () => {
  const days = { '2027-04-30': { unlocksOn: '2027-04-17' } };
  const { user, getCurrentRoute } = await renderWeek({ days }, '2027-04-26');

  await user.press(screen.getByRole('button', { name: 'Unlocks tomorrow' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: { reason: 'workout_locked' },
  });
});

test('a week without availability says so', async () => {
  const days = Object.fromEntries(
    buildCalendar().days.map(day => [day.date, { availableMinutes: 0 }]),
  );

  await renderWeek({ days });

  expect(screen.getByText(/no time set aside/)).toBeOnTheScreen();
});
