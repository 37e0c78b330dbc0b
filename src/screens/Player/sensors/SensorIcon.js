import Bike from 'lucide-react-native/icons/bike';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Watch from 'lucide-react-native/icons/watch';
import Zap from 'lucide-react-native/icons/zap';

import { IconTile } from '../../../components';

const ICONS = {
  trainer: Bike,
  powerMeter: Zap,
  watch: Watch,
  heartRateMonitor: HeartPulse,
  cadenceSensor: RefreshCw,
};

export function SensorIcon({ kind, tone }) {
  return <IconTile icon={ICONS[kind]} tone={tone} />;
}
