import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { RichText, TintedCard } from '../../components';
import { formatEffort, formatKilojoules } from '../../components/fitness/powerText';
import { formatNumber } from '../../format';
import { useRideAnalytics } from './useRideAnalytics';

export function BreakthroughCard({ ride }) {
  const { t } = useTranslation('fitness');
  const breakthrough = useRideAnalytics(ride).query.currentData?.breakthrough;

  if (!breakthrough) {
    return null;
  }
  return (
    <TintedCard tone="success" icon={Zap} overline={t('breakthroughs.overline')}>
      <RichText>
        {t('breakthroughs.message', {
          effort: formatEffort(breakthrough),
          predicted: formatNumber(breakthrough.predictedWatts),
          criticalPower: formatNumber(breakthrough.after.criticalPowerW),
          wPrime: formatKilojoules(breakthrough.after.wPrimeJ),
        })}
      </RichText>
    </TintedCard>
  );
}
