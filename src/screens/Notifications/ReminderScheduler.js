import { useEffect } from 'react';

import { appForegrounded } from '../../data/connectivity';
import { useActionListener } from '../../data/useActionListener';
import { useServices } from '../../ServicesContext';
import { useReminders } from './useReminders';

function scheduleReminders({ crashReporter, push }, reminders) {
  if (reminders) {
    push.schedule(reminders).catch(crashReporter.recordError);
  }
}

/** Keeps the phone's scheduled reminders equal to the plan. */
export function ReminderScheduler() {
  const services = useServices();
  const reminders = useReminders();

  useEffect(() => scheduleReminders(services, reminders), [reminders, services]);
  // iOS drops what is scheduled without permission, which the rider may since have granted.
  useActionListener(appForegrounded, () => scheduleReminders(services, reminders));

  return null;
}
