import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { SectionHeader } from '../../components';
import { RideListItem } from '../../components/rides/RideListItem';
import { formatDate } from '../../format';
import { useStyles } from '../../theme';

/** A ride, under a month heading unless the row above, dated `previousDate`, shares its month. */
export const RideRow = memo(function RideRow({ ride, previousDate }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  const month = formatDate(ride.date, 'monthYear');
  const isNewMonth = !previousDate || formatDate(previousDate, 'monthYear') !== month;

  return (
    <>
      {isNewMonth && (
        <SectionHeader title={month} style={[styles.month, previousDate && styles.laterMonth]} />
      )}
      <RideListItem
        ride={ride}
        onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
      />
    </>
  );
});

const createStyles = ({ spacing }) => ({
  month: { marginTop: spacing[4], marginBottom: spacing[10] },
  laterMonth: { marginTop: spacing[16] },
});
