import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Link from 'lucide-react-native/icons/link';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components';
import { ConnectionsBadge } from '../../components/connections/ConnectionsBadge';
import { useListThresholdTestsQuery } from '../../data/player';
import { formatDuration } from '../../format';

export function TrainingGroup() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { data: tests } = useListThresholdTestsQuery();

  const heartRateTest = tests?.items.find(test => test.testKind === 'threshold_hr');

  return (
    <ListGroup title={t('you.training')}>
      <ListRow
        icon={ChartNoAxesColumnIncreasing}
        title={t('zones.title')}
        onPress={() => navigation.navigate('Zones')}
      />
      <ListRow
        icon={HeartPulse}
        title={t('you.heartRateTest')}
        value={heartRateTest && formatDuration(heartRateTest.durationS)}
        onPress={() => navigation.navigate('Player', { testKind: 'threshold_hr' })}
      />
      <ListRow
        icon={Zap}
        title={t('you.rampTest')}
        onPress={() => navigation.navigate('Player', { testKind: 'ramp' })}
      />
      <ListRow
        icon={Link}
        title={t('you.connections')}
        trailing={<ConnectionsBadge />}
        onPress={() => navigation.navigate('Connections')}
      />
    </ListGroup>
  );
}
