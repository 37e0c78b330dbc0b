import { useNavigation } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';

import { useDeleteRideArchiveMutation } from '../../../data/rideArchives';
import { useResultToast } from '../..';
import { ArchiveProgress } from './ArchiveProgress';
import { ImportCard } from './ImportCard';

const STATUS_TONES = { importing: 'brand', done: 'success', failed: 'error' };

export function ArchiveCard({ archive }) {
  const navigation = useNavigation();
  const reportResult = useResultToast();
  const [deleteArchive] = useDeleteRideArchiveMutation();

  const handleRemove = () => reportResult(deleteArchive(archive.id));

  return (
    <ImportCard
      icon={FileArchive}
      tone={STATUS_TONES[archive.status]}
      title={archive.name}
      onPress={() => navigation.navigate('RideArchive', { archiveId: archive.id })}
      onRemove={archive.status === 'importing' ? undefined : handleRemove}
    >
      <ArchiveProgress archive={archive} />
    </ImportCard>
  );
}
