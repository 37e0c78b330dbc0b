// A goal is `{choice, event}`. Its `choice` is one of these, or the id of an event on the calendar.
export const NEW_EVENT_CHOICE = 'event';
export const FITNESS_CHOICE = 'fitness';
export const NO_PLAN_CHOICE = 'later';

export const DEFAULT_GOAL_EVENT = { name: '', date: null, discipline: 'gran_fondo' };

export const TAPER_DAY_COUNT = 10;

const RACE_DISCIPLINES = ['road_race', 'criterium', 'time_trial'];

/** Returns the body of POST /plans for any goal but NO_PLAN_CHOICE. */
export function toPlanRequest({ choice, event }) {
  if (choice === NEW_EVENT_CHOICE) {
    const kind = RACE_DISCIPLINES.includes(event.discipline) ? 'race' : 'event';
    return { goalEvent: { ...event, kind, priority: 'A' } };
  }
  return choice === FITNESS_CHOICE ? {} : { goalEventId: choice };
}
