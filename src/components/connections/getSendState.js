import { isPending } from '../plan/workoutTraits';

/** Returns the state that the Send to device sheet shows, or null if it offers only files. */
export function getSendState({ workout, today, connections, hasExternalPlan, isQueued }) {
  const isUpcoming = isPending(workout) && workout.date >= today;
  const devices = connections.filter(connection => connection.canSendWorkouts);

  if (!isUpcoming || !connections.some(connection => connection.hasCalendar)) {
    return null;
  }
  if (hasExternalPlan) {
    return 'external';
  }
  if (devices.length === 0) {
    return 'unconnected';
  }
  if (devices.some(device => device.status === 'expired')) {
    return 'expired';
  }
  return isQueued ? 'queued' : workout.deviceSyncState;
}
