import { times } from 'lodash-es';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Zap from 'lucide-react-native/icons/zap';

const SEASON = [0.84, 0.55, 0.88, 0.9, 0.93, 0.64, 1, 0.98, 0.7, 0.33];
const TWO_SEASONS = [0.6, 0.72, 0.84, 0.56, 0.28, 0.66, 0.76, 0.5, 0.9, 1, 0.68, 0.33];
const CONVERSATION = [0.3, 0.52, 0.36, 0.6, 0.42, 0.7, 0.5, 0.8, 0.56, 0.9, 0.62, 1, 0.66];
const INTERVALS = [0.3, 0.4, 0.5, 0.94, 0.96, 0.34, 1, 0.96, 0.34, 0.92, 0.88, 0.44, 0.32];
const WAVEFORM = [
  0.12, 0.22, 0.46, 0.3, 0.62, 0.9, 0.54, 0.32, 0.7, 1, 0.76, 0.42, 0.24, 0.52, 0.84, 0.6, 0.34,
  0.48, 0.26, 0.12,
];
const ELEVATION = [
  0.14, 0.18, 0.28, 0.42, 0.56, 0.64, 0.46, 0.3, 0.26, 0.4, 0.56, 0.72, 0.88, 1, 0.78, 0.54, 0.38,
  0.3,
];
const FITNESS_YEAR = times(24, index => 0.2 + index * 0.032 + (index % 4) * 0.02);
const POWER_CURVE = times(16, index => 0.3 + 0.7 / (1 + index * 0.45));

// Keyed by the code of the 402 response. `rowKey` names the comparison row to highlight.
const FEATURES = {
  workout_locked: { rowKey: 'workouts', chart: { heights: SEASON, freeCount: 2, icon: Flag } },
  plan_limit: { rowKey: 'plans', chart: { heights: TWO_SEASONS, freeCount: 5, icon: Flag } },
  message_limit: {
    rowKey: 'messages',
    chart: { heights: CONVERSATION, freeCount: 5, icon: MessageCircle },
  },
  history_locked: { rowKey: 'history', chart: { heights: FITNESS_YEAR } },
  voice_locked: { rowKey: 'voice', chart: { heights: WAVEFORM, isCentered: true } },
  review_locked: { rowKey: 'reviews', chart: { heights: INTERVALS, icon: MessageCircle } },
  route_strategy_locked: { rowKey: 'analytics', chart: { heights: ELEVATION, icon: Flag } },
  analytics_locked: { rowKey: 'analytics', chart: { heights: POWER_CURVE, icon: Zap } },
};

/** Returns what the Paywall leads with. Without a known `reason`, that is the full plan. */
export function getLeadingFeature(reason) {
  if (Object.hasOwn(FEATURES, reason)) {
    return { key: reason, ...FEATURES[reason] };
  }
  return { key: 'workout_locked', chart: FEATURES.workout_locked.chart };
}
