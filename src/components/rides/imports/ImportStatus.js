import { View } from 'react-native';

import { useOutboxItems } from '../../../data/outbox';
import { useListRideArchivesQuery } from '../../../data/rideArchives';
import { RIDE_ITEM_KINDS } from '../../../data/rides';
import { useStyles } from '../../../theme';
import { ArchiveCard } from './ArchiveCard';
import { UnsentRideCard } from './UnsentRideCard';

/** Everything that is on its way into the ride list, or was refused. */
export function ImportStatus({ banner }) {
  const styles = useStyles(createStyles);
  const outboxItems = useOutboxItems();
  const { data: archives } = useListRideArchivesQuery();

  return (
    <View style={styles.container}>
      {banner}
      {outboxItems
        .filter(item => RIDE_ITEM_KINDS.includes(item.kind))
        .map(item => (
          <UnsentRideCard key={item.id} item={item} />
        ))}
      {archives?.items.map(archive => (
        <ArchiveCard key={archive.id} archive={archive} />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  container: { gap: spacing.listGap },
});
