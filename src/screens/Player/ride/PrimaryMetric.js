import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatRange, joinDetails } from '../../../format';
import { formatIntensity, formatLiveValue } from '../stepText';
import { useObservedState } from '../useObservedState';
import { FittedNumber } from './FittedNumber';
import { IntensityControl } from './IntensityControl';
import { getRangeAppearance } from './rangeAppearance';
import { RangeGauge } from './RangeGauge';
import { RangeIcon } from './RangeIcon';
import { RideText } from './RideText';

const ACCESSORY_WIDTH = 44;
const ARROW_SIZE = 36;

export function PrimaryMetric({ session, metric }) {
  const { t } = useTranslation('player');
  const range = useObservedState(session, state => state.targets[state.targets.metric]);
  const intensityText = useObservedState(session, formatIntensity);

  const rangeText = formatRange(range.low, range.high);

  return (
    <View testID={`live-${metric}`} style={styles.section}>
      <PrimaryValue session={session} metric={metric} range={range} />
      <IntensityControl session={session}>
        <RideText align="center">
          {intensityText
            ? joinDetails([rangeText, intensityText])
            : t('ride.target', { range: rangeText })}
        </RideText>
      </IntensityControl>
    </View>
  );
}

function PrimaryValue({ session, metric, range }) {
  const { t } = useTranslation('player');
  const { value, rangeStatus } = useObservedState(session, state => state[metric]);

  const isOutOfRange = rangeStatus === 'low' || rangeStatus === 'high';

  return (
    <>
      <FittedNumber
        variant="playerPrimary"
        text={formatLiveValue(value)}
        tone={value === null ? 'muted' : getRangeAppearance(rangeStatus).tone}
        isCentered
        reservedWidth={2 * ACCESSORY_WIDTH}
        style={styles.value}
        accessory={
          <View style={styles.accessory}>
            {isOutOfRange && (
              <RangeIcon metric={metric} rangeStatus={rangeStatus} size={ARROW_SIZE} />
            )}
            <RideText variant={metric === 'power' ? 'title1' : 'headline'} tone="muted">
              {t(`metrics.${metric}.unit`)}
            </RideText>
          </View>
        }
      />
      <RangeGauge value={value} range={range} rangeStatus={rangeStatus} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { flexShrink: 1 },
  // The padding balances the accessory, which keeps the number centred.
  value: { paddingLeft: ACCESSORY_WIDTH },
  accessory: {
    width: ACCESSORY_WIDTH,
    height: '84%',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
