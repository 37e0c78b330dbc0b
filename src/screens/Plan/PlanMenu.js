import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Sheet, SwitchRow } from '../../components';
import { useExternalPlan } from './useExternalPlan';

const LINKS = [
  { key: 'events', icon: Flag, routeName: 'Events' },
  { key: 'availability', icon: CalendarClock, routeName: 'Availability' },
  { key: 'periods', icon: CalendarOff, routeName: 'UnavailablePeriods' },
  { key: 'history', icon: Undo2, routeName: 'PlanHistory' },
  { key: 'plans', icon: Layers, routeName: 'Plans' },
];

export function PlanMenu({ isOpen, onClose }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const [isExternal, setIsExternal] = useExternalPlan();

  const openScreen = routeName => {
    onClose();
    navigation.navigate(routeName);
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} overline={t('title')} title={t('menu.title')}>
      <ListGroup>
        {LINKS.map(({ key, icon, routeName }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`menu.${key}.label`)}
            subtitle={t(`menu.${key}.description`)}
            onPress={() => openScreen(routeName)}
          />
        ))}
      </ListGroup>
      <ListGroup footnote={t('external.footnote')}>
        <SwitchRow
          icon={ExternalLink}
          title={t('external.toggle')}
          value={isExternal}
          onChange={setIsExternal}
        />
      </ListGroup>
    </Sheet>
  );
}
