import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusLabel, Text } from '../../components';
import {
  formatAttribution,
  getRideTitle,
  joinUnbrokenDetails,
  listRideBasics,
} from '../../components/rides/rideText';
import { useRider } from '../../data/rider';
import { formatQuantity } from '../../format';
import { useStyles } from '../../theme';
import { formatChannelValue } from './statValues';

export function RideHeading({ ride }) {
  const { t } = useTranslation('rides');
  const { units } = useRider();
  const styles = useStyles(createStyles);

  const { elevationGainM, avgHr, avgTemperatureC } = ride;
  const attribution = formatAttribution(ride);
  const details = joinUnbrokenDetails([
    ...listRideBasics(ride, units),
    elevationGainM &&
      t('detail.climbed', { height: formatQuantity('elevation', elevationGainM, units) }),
    avgHr && formatChannelValue('hr', avgHr),
    Number.isFinite(avgTemperatureC) && formatQuantity('temperature', avgTemperatureC, units),
  ]);

  return (
    <View style={styles.container}>
      <Text role="heading" variant="title1" numberOfLines={3}>
        {getRideTitle(ride)}
      </Text>
      <Text variant="caption" tone="muted">
        {details}
      </Text>
      {attribution && <StatusLabel label={attribution} />}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  container: { gap: spacing[4] },
});
