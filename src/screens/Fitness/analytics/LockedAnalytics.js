import { useNavigation } from '@react-navigation/native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Radar from 'lucide-react-native/icons/radar';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { Badge, Icon, IconTile, ListGroup, ListRow } from '../../../components';
import { FitnessSection } from '../FitnessSection';

const FEATURE_ICONS = {
  profile: Radar,
  wPrime: BatteryCharging,
  durability: Hourglass,
  curve: ChartSpline,
  breakthroughs: Zap,
};

export function LockedAnalytics() {
  const { t } = useTranslation('fitness');
  const navigation = useNavigation();

  return (
    <FitnessSection
      title={t('analytics.title')}
      trailing={<Badge label={t('common:premium.name')} />}
    >
      <ListGroup>
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => {
          const title = t(`${feature}.title`);
          const description = t(`${feature}.description`);
          return (
            <ListRow
              key={feature}
              accessibilityLabel={t('analytics.lockedLabel', { title, description })}
              leading={<IconTile icon={icon} />}
              title={title}
              subtitle={description}
              trailing={<Icon icon={Lock} size={15} tone="muted" />}
              hasChevron={false}
              onPress={() => navigation.navigate('Paywall', { reason: 'analytics_locked' })}
            />
          );
        })}
      </ListGroup>
    </FitnessSection>
  );
}
