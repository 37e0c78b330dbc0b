import { View } from 'react-native';

import { METRICS } from '../../../player/sensorSelection';
import { useStyles } from '../../../theme';
import { useObservedState } from '../useObservedState';
import { LiveMetricTile } from './LiveMetricTile';
import { PrimaryMetric } from './PrimaryMetric';
import { TargetCard } from './TargetCard';

/** The metric to ride by, or its target if no sensor measures it, above a tile for each other. */
export function LiveMetrics({ session }) {
  const styles = useStyles(createStyles);
  const targetMetric = useObservedState(session, state => state.targets.metric);
  const measuredMetrics = useObservedState(session, state => state.measuredMetrics);

  const isMeasured = metric => measuredMetrics.includes(metric);
  const tileMetrics = METRICS.filter(
    metric => metric !== targetMetric && (metric !== 'power' || isMeasured(metric)),
  );

  return (
    <>
      {isMeasured(targetMetric) ? (
        <PrimaryMetric session={session} metric={targetMetric} />
      ) : (
        <TargetCard session={session} />
      )}
      <View style={styles.tiles}>
        {tileMetrics.map(metric => (
          <LiveMetricTile
            key={metric}
            session={session}
            metric={metric}
            isNarrow={tileMetrics.length > 2}
          />
        ))}
      </View>
    </>
  );
}

const createStyles = ({ spacing }) => ({
  tiles: { flexShrink: 1, flexDirection: 'row', gap: spacing.listGap },
});
