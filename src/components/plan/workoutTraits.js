const PENDING_STATUSES = ['planned', 'moved'];

const ZONE_INDEXES_BY_TYPE = {
  recovery: 0,
  endurance: 1,
  sweetspot: 2,
  threshold: 3,
  vo2: 4,
  anaerobic: 5,
  strength: 6,
};

export function isPending(workout) {
  return PENDING_STATUSES.includes(workout.status);
}

export function hasHarderType(workout, otherWorkout) {
  return ZONE_INDEXES_BY_TYPE[workout.type] > ZONE_INDEXES_BY_TYPE[otherWorkout.type];
}

export function getWorkoutColor(workout, theme) {
  return theme.zoneColors[ZONE_INDEXES_BY_TYPE[workout.type]];
}
