import { secondsInMinute } from 'date-fns/constants';

import { GOAL_EVENT_SCHEMA } from '../../components/plan/GoalEventFields';
import { i18n } from '../../i18n';

const DEFAULT_MINUTES = 120;

export function createNewEventValues({ kind = 'race', date, priority = 'B' }) {
  return {
    kind,
    name: '',
    date: date ?? null,
    priority,
    discipline: null,
    durationMinutes: DEFAULT_MINUTES,
    effort: 'steady',
    startTime: null,
    repeatsWeekly: false,
    repeatUntil: null,
  };
}

export function toEventValues({ id, plannedLoad, durationS, effort, ...fields }) {
  return {
    ...fields,
    durationMinutes: Math.round(durationS / secondsInMinute),
    effort: effort ?? 'steady',
  };
}

/** Drops the values of the fields that the event's kind hides. */
export function toEventRequest(values) {
  const { kind, name, date, startTime, repeatsWeekly } = values;
  const request = {
    kind,
    name,
    date,
    startTime,
    durationS: values.durationMinutes * secondsInMinute,
  };

  if (kind !== 'club') {
    return { ...request, priority: values.priority, discipline: values.discipline };
  }
  const repeatUntil = repeatsWeekly ? values.repeatUntil : null;
  return { ...request, priority: 'C', effort: values.effort, repeatsWeekly, repeatUntil };
}

/** A saved weekly ride may keep a first date before `today`. */
export function createEventSchema({ today, isSaved }) {
  const isSeries = values => values.kind === 'club' && values.repeatsWeekly;

  return GOAL_EVENT_SCHEMA.pick({ name: true, date: true })
    .loose()
    .refine(values => values.date >= today || (isSaved && isSeries(values)), {
      path: ['date'],
      error: i18n.t('plan:event.dateInPast'),
    })
    .refine(values => !isSeries(values) || (values.repeatUntil ?? values.date) >= values.date, {
      path: ['repeatUntil'],
      error: i18n.t('plan:event.repeatUntilTooEarly'),
    });
}
