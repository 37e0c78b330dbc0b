import { parse } from 'date-fns/parse';

import { isPending } from '../../components/plan/workoutTraits';
import { formatDuration, formatNumber, parseLocalDate } from '../../format';
import { i18n } from '../../i18n';

// notifee allows 50 scheduled notifications on Android, and iOS allows 64.
const MAX_REMINDER_COUNT = 40;

function buildReminder({ id, date, name, durationS, plannedLoad }, time) {
  const duration = formatDuration(durationS);
  return {
    timestamp: parse(time, 'HH:mm', parseLocalDate(date)).getTime(),
    title: i18n.t('account:notifications.reminderTitle', { name }),
    body:
      plannedLoad > 0
        ? i18n.t('account:notifications.reminderBody', {
            duration,
            load: formatNumber(plannedLoad),
          })
        : duration,
    link: `leadout://workouts/${id}`,
  };
}

/** Returns a reminder at the local `time`, 'HH:mm', for each pending workout after `now`. */
export function buildReminders(workouts, time, now) {
  return workouts
    .filter(isPending)
    .map(workout => buildReminder(workout, time))
    .filter(reminder => reminder.timestamp > now)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_REMINDER_COUNT);
}
