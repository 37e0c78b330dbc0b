import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Badge } from '../..';

const BADGES_BY_STATE = {
  proposed: { icon: Clock, tone: 'brand' },
  applied: { icon: Check, tone: 'success' },
  declined: { icon: X, tone: 'muted' },
  undone: { icon: Undo2, tone: 'warning' },
  superseded: { icon: RefreshCw, tone: 'muted' },
};

export function ChangeStateBadge({ state }) {
  const { t } = useTranslation('planChanges');

  return <Badge label={t(`states.${state}`)} {...BADGES_BY_STATE[state]} />;
}
