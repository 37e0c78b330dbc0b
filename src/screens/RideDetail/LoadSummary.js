import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatRow, Text, useIsNarrowScreen } from '../../components';
import { formatNumber } from '../../format';
import { useStyles } from '../../theme';
import { listLoadStats } from './statValues';

function selectExplanationKey({ needsRating, loadSource, isPowerEstimated, weightedPower, avgHr }) {
  if (!needsRating) {
    return loadSource === 'power' && isPowerEstimated ? 'estimatedPower' : loadSource;
  }
  if (weightedPower !== null) {
    return 'needsFtp';
  }
  return avgHr === null ? 'needsRating' : 'needsThresholdHr';
}

export function LoadSummary({ ride }) {
  const { t } = useTranslation('rides');
  const isNarrow = useIsNarrowScreen();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.container}>
      <StatRow variant={isNarrow ? 'title1' : 'display'} stats={listLoadStats(ride)} />
      <Text variant="caption" tone={ride.needsRating ? 'brand' : 'muted'}>
        {t(`loadSource.${selectExplanationKey(ride)}`, {
          ftp: formatNumber(ride.ftpW),
          thresholdHr: ride.thrHr,
        })}
      </Text>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  container: { gap: spacing[4] },
});
