function createWorkoutEdit(workoutId, action, body) {
  return { method: 'POST', url: `/workouts/${workoutId}/${action}`, body };
}

function createSaveEdit(collectionUrl, id, body) {
  return id
    ? { method: 'PUT', url: `${collectionUrl}/${id}`, body }
    : { method: 'POST', url: collectionUrl, body };
}

/** Builds the requests that the server answers with a proposed PlanChange. */
export const planEdits = {
  moveWorkout: (id, date) => createWorkoutEdit(id, 'move', { date }),
  shortenWorkout: (id, durationS) => createWorkoutEdit(id, 'shorten', { durationS }),
  swapWorkout: (id, structureKey) => createWorkoutEdit(id, 'swap', { structureKey }),
  skipWorkout: id => createWorkoutEdit(id, 'skip'),

  saveEvent: (id, event) => createSaveEdit('/events', id, event),
  removeEvent: id => ({ method: 'DELETE', url: `/events/${id}` }),
  adoptRouteDuration: id => ({ method: 'POST', url: `/events/${id}/route/proposals` }),

  savePeriod: (id, period) => createSaveEdit('/unavailable-periods', id, period),
  removePeriod: id => ({ method: 'DELETE', url: `/unavailable-periods/${id}` }),

  setAvailability: availability => ({
    method: 'POST',
    url: '/availability/proposals',
    body: { availability },
  }),
  setOverride: (date, maxMinutes) => ({
    method: 'PUT',
    url: `/availability/overrides/${date}`,
    body: { maxMinutes },
  }),
  removeOverride: date => ({ method: 'DELETE', url: `/availability/overrides/${date}` }),

  archivePlan: id => ({ method: 'POST', url: `/plans/${id}/archive` }),
};
