import * as z from 'zod';

import { GOAL_EVENT_SCHEMA, toGoalEventRequest } from '../../components/plan/GoalEventFields';

// The form's `goal` is one of these, or the id of an event on the calendar.
export const NEW_EVENT_GOAL = 'event';
export const FITNESS_GOAL = 'fitness';

export const DEFAULT_VALUES = {
  goal: NEW_EVENT_GOAL,
  event: { name: '', date: null, discipline: 'gran_fondo' },
};

// The event's fields keep their input while hidden, and are then not validated.
export const PLAN_FORM_SCHEMA = z.preprocess(
  ({ goal, event }) => ({ goal, event: goal === NEW_EVENT_GOAL ? event : null }),
  z.object({ goal: z.string(), event: GOAL_EVENT_SCHEMA.nullable() }),
);

export function toPlanRequest({ goal, event }) {
  if (goal === NEW_EVENT_GOAL) {
    return { goalEvent: toGoalEventRequest(event) };
  }
  return goal === FITNESS_GOAL ? {} : { goalEventId: goal };
}
