import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';

// An arrow points the way that the rider has to go.
const APPEARANCES = {
  inRange: { tone: 'success', icon: Check },
  low: { tone: 'warning', icon: ArrowUp },
  high: { tone: 'warning', icon: ArrowDown },
};

export const getRangeAppearance = rangeStatus => APPEARANCES[rangeStatus] ?? { tone: 'default' };
