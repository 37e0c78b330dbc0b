import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { StatusLabel } from '..';
import { useSendWorkout } from '../../data/connections';
import { isPending } from './workoutTraits';

const APPEARANCES = {
  done: { icon: Check, tone: 'success' },
  missed: { icon: X, tone: 'error' },
  skipped: { icon: SkipForward },
  queued: { icon: Clock, tone: 'warning' },
  pending: { icon: RefreshCw },
  sent: { icon: Watch },
  failed: { icon: TriangleAlert, tone: 'error' },
};

/** Shows the outcome of `workout` or, while it is still to be ridden, its device sync state. */
export function WorkoutStatusLabel({ workout }) {
  const { t } = useTranslation('plan');
  const { isQueued } = useSendWorkout(workout);

  const syncState = isQueued ? 'queued' : workout.deviceSyncState;
  const state = isPending(workout) ? syncState : workout.status;

  if (state === 'off') {
    return null;
  }
  return <StatusLabel label={t(`workout.states.${state}`)} {...APPEARANCES[state]} />;
}
