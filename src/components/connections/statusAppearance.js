import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';

export const STATUS_APPEARANCES = {
  connected: { tone: 'success', icon: Check },
  expired: { tone: 'error', icon: Unlink },
  error: { tone: 'warning', icon: TriangleAlert },
};
