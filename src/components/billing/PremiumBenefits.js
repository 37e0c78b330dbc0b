import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mountain from 'lucide-react-native/icons/mountain';
import Phone from 'lucide-react-native/icons/phone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { IconTile, ListGroup, ListRow } from '..';

const BENEFIT_ICONS = {
  plan: CalendarRange,
  adjustments: Sparkles,
  coach: MessageCircle,
  voice: Phone,
  history: ChartLine,
  analytics: Zap,
  route: Mountain,
};

export function PremiumBenefits({ title }) {
  const { t } = useTranslation('billing');

  return (
    <ListGroup title={title}>
      {Object.entries(BENEFIT_ICONS).map(([key, icon]) => (
        <ListRow
          key={key}
          leading={<IconTile icon={icon} />}
          title={t(`benefits.${key}.title`)}
          subtitle={t(`benefits.${key}.detail`)}
        />
      ))}
    </ListGroup>
  );
}
