import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NumberBadge, Text, ValueText } from '../../components';
import { useRider } from '../../data/rider';
import { formatDuration, formatNumber, formatQuantity } from '../../format';
import { useStyles, useTheme } from '../../theme';

export function ClimbRow({ climb, number, advice }) {
  const { t } = useTranslation('fitness');
  const { units } = useRider();
  const { colors, zoneColors } = useTheme();
  const styles = useStyles(createStyles);

  const { kind, value, thresholdPct, zoneIndex } = climb.target;
  const name =
    climb.name ??
    t('route.climbName', { distance: formatQuantity('distance', climb.startM, units) });
  const details = t('route.climbDetails', {
    length: formatQuantity('distance', climb.endM - climb.startM, units),
    gradient: formatNumber(climb.gradientPct, 1),
    duration: formatDuration(climb.durationS),
  });

  return (
    <View accessible style={styles.row}>
      <NumberBadge
        number={number}
        color={colors.backgroundHero}
        backgroundColor={zoneColors[zoneIndex]}
      />
      <View style={styles.column}>
        <View style={styles.row}>
          <View style={styles.column}>
            <Text variant="headline" style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" tone="muted">
              {details}
            </Text>
          </View>
          <View style={styles.target}>
            <ValueText value={value} unit={t(`route.targets.${kind}.unit`)} />
            <Text variant="captionSmall" tone="muted">
              {t(`route.targets.${kind}.detail`, { percent: thresholdPct })}
            </Text>
          </View>
        </View>
        <Text variant="caption">{t(`route.advice.${advice}`)}</Text>
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing[12] },
  column: { flex: 1, gap: spacing[2] },
  name: { marginTop: spacing[2] },
  target: { alignItems: 'flex-end' },
});
