import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatRow, Text, useIsNarrowScreen } from '../../components';
import { joinUnbrokenDetails } from '../../components/rides/rideText';
import { useRider } from '../../data/rider';
import {
  formatDate,
  formatHoursMinutes,
  formatNumber,
  formatQuantity,
  formatQuantityParts,
} from '../../format';
import { useStyles } from '../../theme';
import { ElevationChart } from './ElevationChart';

function listStats(t, { durationS, distanceM, load, intensity, weightedPower }, units) {
  const paceStats =
    weightedPower === null
      ? [{ label: t('route.speed'), ...formatQuantityParts('speed', distanceM / durationS, units) }]
      : [
          { label: t('common:metrics.intensity'), value: formatNumber(intensity, 2) },
          {
            label: t('common:metrics.weightedPower'),
            value: formatNumber(weightedPower),
            unit: t('common:units.watts'),
          },
        ];
  return [
    { label: t('route.time'), value: formatHoursMinutes(durationS), unit: t('common:units.hours') },
    { label: t('common:metrics.load'), value: formatNumber(load) },
    ...paceStats,
  ];
}

export function RouteHero({ event, strategy }) {
  const { t } = useTranslation('fitness');
  const { units } = useRider();
  const styles = useStyles(createStyles);
  const isNarrowScreen = useIsNarrowScreen();

  const hasElevation = strategy.elevationGainM !== null;
  const details = joinUnbrokenDetails([
    formatDate(event.date),
    formatQuantity('distance', strategy.distanceM, units),
    hasElevation &&
      t('route.climbing', {
        elevation: formatQuantity('elevation', strategy.elevationGainM, units),
      }),
  ]);

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant={isNarrowScreen ? 'numericMedium' : 'title1'}>
          {event.name}
        </Text>
        <Text variant="caption" tone="muted">
          {details}
        </Text>
      </View>
      {hasElevation && <ElevationChart strategy={strategy} />}
      <StatRow
        stats={listStats(t, strategy, units)}
        variant={isNarrowScreen ? 'title2' : 'numericMedium'}
      />
    </>
  );
}

const createStyles = ({ spacing }) => ({
  heading: { gap: spacing[4] },
});
