import { act, screen } from '@testing-library/react-native';

import { advanceTime, buildRider, renderScreen } from '../../testing';
import { buildPlayerWorkout } from '../../testing/builders/player';
import { ReminderScheduler } from './Notifications/ReminderScheduler';
import { NotificationsScreen } from './NotificationsScreen';

function buildCalendarRoute(workoutDate) {
  return {
    'GET /calendar': { weeks: [], days: [], workouts: [buildPlayerWorkout({ date: workoutDate })] },
  };
}

async function renderNotifications(profile) {
  const context = await renderScreen(
    <>
      <NotificationsScreen />
      <ReminderScheduler />
    </>,
    { rider: buildRider(profile), routes: buildCalendarRoute('2027-04-17') },
  );
  return {
    ...context,
    listReminderTimes: () =>
      context.services.push.getReminders().map(({ timestamp }) => new Date(timestamp)),
    async toggleReminders() {
      await context.user.press(screen.getByRole('switch', { name: 'Workout reminders' }));
      await advanceTime();
    },
  };
}

test('schedules a reminder for the morning of a workout', async () => {
  const { listReminderTimes, toggleReminders } = await renderNotifications();

  await toggleReminders();

  expect(listReminderTimes()).toEqual([new Date('2027-04-17T07:00:00Z')]);
});

test('moves the reminder when the plan changes', async () => {
  const { listReminderTimes, server, toggleReminders } = await renderNotifications();
  await toggleReminders();
  server.setRoutes(buildCalendarRoute('2027-04-18'));

  await act(async () => server.publishUpdate({ topics: ['plan'] }));
  await advanceTime();

  expect(listReminderTimes()).toEqual([new Date('2027-04-18T07:00:00Z')]);
});

test('cancels the reminders when they are turned off', async () => {
  const { listReminderTimes, toggleReminders } = await renderNotifications();
  await toggleReminders();

  await toggleReminders();

  expect(listReminderTimes()).toEqual([]);
});

test('schedules nothing while the plan lives in another app', async () => {
  const { listReminderTimes, toggleReminders } = await renderNotifications({ externalPlan: true });

  await toggleReminders();

  expect(listReminderTimes()).toEqual([]);
});

test('offers the system settings when permission is denied', async () => {
  const { services, toggleReminders } = await renderNotifications();
  services.push.setPermitted(false);

  await toggleReminders();

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
