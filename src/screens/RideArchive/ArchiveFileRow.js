import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { IconTile, ListGroup, ListRow } from '../../components';

const OUTCOME_TILES = {
  imported: { icon: Check, tone: 'success' },
  duplicate: { icon: Copy, tone: 'brand' },
  skipped: { icon: SkipForward, tone: 'muted' },
  failed: { icon: TriangleAlert, tone: 'error' },
};

export function ArchiveFileRow({ file: { name, outcome, message, rideId } }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile {...OUTCOME_TILES[outcome]} />}
        title={name}
        subtitle={message ?? t(`archive.results.${outcome}`)}
        onPress={rideId ? () => navigation.navigate('RideDetail', { rideId }) : undefined}
      />
    </ListGroup>
  );
}
