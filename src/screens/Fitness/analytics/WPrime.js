import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Card, Sheet, Stat, Text } from '../../../components';
import { EmptyCard } from '../../../components/fitness/EmptyCard';
import { formatKilojoules, toBalancePercent } from '../../../components/fitness/powerText';
import { formatDate, formatNumber } from '../../../format';
import { useStyles } from '../../../theme';
import { AnalyticTile } from './AnalyticTile';

function describeBalance(t, model, balance) {
  if (!model) {
    return t('wPrime.hint');
  }
  if (!balance) {
    return t('curve.criticalPower', { watts: formatNumber(model.criticalPowerW) });
  }
  const percent = toBalancePercent(balance.minFraction);
  const weekday = formatDate(balance.date, 'weekday');
  return t('wPrime.low', { context: percent === 0 ? 'empty' : undefined, percent, weekday });
}

function ModelValues({ model }) {
  const { t } = useTranslation('fitness');
  const styles = useStyles(createStyles);

  return (
    <>
      <Card style={styles.values}>
        <Stat
          label={t('wPrime.criticalPower')}
          value={formatNumber(model.criticalPowerW)}
          unit={t('common:units.watts')}
          style={styles.value}
        />
        <Stat
          label={t('wPrime.name')}
          value={formatKilojoules(model.wPrimeJ)}
          unit={t('common:units.kilojoules')}
          style={styles.value}
        />
      </Card>
      <Text variant="caption" tone="muted">
        {t('wPrime.source')}
      </Text>
    </>
  );
}

export function WPrime({ model, balance }) {
  const { t } = useTranslation('fitness');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  const openRide = () => {
    setIsOpen(false);
    navigation.navigate('RideDetail', { rideId: balance.rideId });
  };

  return (
    <>
      <AnalyticTile
        title={t('wPrime.name')}
        value={model && formatKilojoules(model.wPrimeJ)}
        unit={t('common:units.kilojoules')}
        trend={balance?.balancesJ}
        caption={describeBalance(t, model, balance)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline={t('analytics.title')}
        title={t('wPrime.title')}
      >
        <Text>{t('wPrime.explanation')}</Text>
        {model ? <ModelValues model={model} /> : <EmptyCard message={t('wPrime.empty')} />}
        {balance && (
          <ActionButton
            variant="secondary"
            label={t('wPrime.openRide', { weekday: formatDate(balance.date, 'weekday') })}
            onPress={openRide}
          />
        )}
      </Sheet>
    </>
  );
}

const createStyles = ({ spacing }) => ({
  values: { flexDirection: 'row', gap: spacing[8] },
  value: { flex: 1 },
});
