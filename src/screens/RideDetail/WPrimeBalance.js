import { useNavigation } from '@react-navigation/native';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ChartCanvas,
  getScrubIndex,
  LockedCard,
  SectionContent,
  Text,
} from '../../components';
import { EmptyCard } from '../../components/fitness/EmptyCard';
import { toBalancePercent } from '../../components/fitness/powerText';
import { formatNumber, formatTimer } from '../../format';
import { useStyles } from '../../theme';
import { BALANCE_PLOT_HEIGHT, BalancePlot } from './BalancePlot';
import { Section } from './Section';
import { useRideAnalytics } from './useRideAnalytics';

function BalanceSection({ balance }) {
  const { t } = useTranslation('fitness');
  const styles = useStyles(createStyles);
  const [scrubIndex, setScrubIndex] = useState(null);

  const { balancesJ, bucketS, powerModel } = balance;
  const percent = toBalancePercent(balance.minFraction);
  const note =
    scrubIndex === null
      ? t('balance.lowest', { percent })
      : t('balance.position', {
          time: formatTimer(scrubIndex * bucketS),
          percent: toBalancePercent(balancesJ[scrubIndex] / powerModel.wPrimeJ),
        });

  return (
    <Section title={t('balance.title')} note={note}>
      <Card style={styles.card}>
        <ChartCanvas
          height={BALANCE_PLOT_HEIGHT}
          accessibilityLabel={t('balance.summary', { percent })}
          onScrub={(x, width) => setScrubIndex(getScrubIndex(x, width, balancesJ.length))}
        >
          {width => <BalancePlot balance={balance} scrubIndex={scrubIndex} width={width} />}
        </ChartCanvas>
        <Text variant="caption" tone="muted">
          {t('balance.explanation', { watts: formatNumber(powerModel.criticalPowerW) })}
        </Text>
      </Card>
    </Section>
  );
}

function MissingBalance({ ride }) {
  const { t } = useTranslation('fitness');

  return ride.isPowerEstimated || ride.isPowerExcluded ? (
    <EmptyCard icon={ZapOff} title={t('balance.unusedTitle')} message={t('balance.unused')} />
  ) : (
    <EmptyCard message={t('wPrime.empty')} />
  );
}

export function WPrimeBalance({ ride }) {
  const { t } = useTranslation('fitness');
  const navigation = useNavigation();
  const { query, isLocked } = useRideAnalytics(ride);

  const balance = query.currentData?.balance;

  if (balance) {
    return <BalanceSection balance={balance} />;
  }
  return (
    <Section title={t('balance.title')}>
      {isLocked ? (
        <LockedCard
          label={t('balance.locked')}
          onPress={() => navigation.navigate('Paywall', { reason: 'analytics_locked' })}
        />
      ) : (
        <SectionContent query={query}>{() => <MissingBalance ride={ride} />}</SectionContent>
      )}
    </Section>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[10] },
});
