import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Divider,
  HeroCard,
  Overline,
  StatRow,
  Text,
  Touchable,
  useTextWidth,
} from '../../components';
import { ZoneBars } from '../../components/account/ZoneBars';
import { listZoneSets } from '../../components/account/zoneSets';
import { useRider } from '../../data/rider';
import { formatNumber, formatQuantityParts } from '../../format';
import { useStyles } from '../../theme';

const MIN_TEXT_WIDTH_PER_STAT = 93;

function UnknownThresholdSummary() {
  const { t } = useTranslation('account');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.summary}>
      <Overline>{t('zones.unknownOverline')}</Overline>
      <Text variant="title1">{t('zones.unknownTitle')}</Text>
      <Text tone="muted">{t('zones.unknownMessage')}</Text>
    </View>
  );
}

export function ZonesCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const textWidth = useTextWidth();
  const rider = useRider();

  const knownZoneSets = listZoneSets(rider).filter(zoneSet => zoneSet.threshold !== null);
  const zoneSet = knownZoneSets.find(({ mode }) => mode === rider.targetMode) ?? knownZoneSets[0];
  const bpm = t('common:units.bpm');
  const stats = [
    { label: t('fields.weightKg'), ...formatQuantityParts('weight', rider.weightKg, rider.units) },
    rider.wattsPerKg !== null && {
      label: t('common:units.wattsPerKg'),
      value: formatNumber(rider.wattsPerKg, 1),
    },
    zoneSet?.mode !== 'hr' && {
      label: t('fields.thrHr'),
      value: formatNumber(rider.thrHr),
      unit: bpm,
    },
    { label: t('fields.maxHr'), value: formatNumber(rider.maxHr), unit: bpm },
  ].filter(Boolean);
  const visibleStats = stats.slice(0, Math.floor(textWidth / MIN_TEXT_WIDTH_PER_STAT));

  return (
    <Touchable accessibilityHint={t('zones.title')} onPress={() => navigation.navigate('Zones')}>
      <HeroCard style={styles.card}>
        {zoneSet ? <ZoneBars zoneSet={zoneSet} /> : <UnknownThresholdSummary />}
        <Divider />
        <StatRow stats={visibleStats} variant="title2" />
      </HeroCard>
    </Touchable>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[12] },
  summary: { gap: spacing[6] },
});
