import BookOpen from 'lucide-react-native/icons/book-open';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '..';

const ICONS_BY_TOPIC = { educational: BookOpen, doctor: Stethoscope, symptoms: HeartPulse };

export function DisclaimerList() {
  const { t } = useTranslation('account');

  return (
    <ListGroup>
      {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
        <ListRow
          key={topic}
          icon={icon}
          title={t(`disclaimer.${topic}.title`)}
          subtitle={t(`disclaimer.${topic}.message`)}
        />
      ))}
    </ListGroup>
  );
}
