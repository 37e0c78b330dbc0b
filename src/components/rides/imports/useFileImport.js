import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOutbox } from '../../../data/outbox';
import { RIDE_CHANGE_TAGS } from '../../../data/rides';
import { useServices } from '../../../ServicesContext';
import { useFilePicker, useToast } from '../..';

const MEGABYTE = 1024 * 1024;
// A phone reports a 413 in mid-upload as a lost connection, which the outbox would retry forever.
const UPLOAD_TYPES = {
  ride: { url: '/rides/import', maxBytes: 128 * MEGABYTE },
  archive: { url: '/ride-archives', maxBytes: 4096 * MEGABYTE },
};

/** `importFile` lets the rider pick a file, queues it, and opens its ride once that is imported. */
export function useFileImport() {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const { files } = useServices();
  const { enqueueWrite, waitForAttempt } = useOutbox();
  const showToast = useToast();
  const { pickFile, isPicking } = useFilePicker();

  function refuseFile(file, message) {
    showToast({ tone: 'error', message });
    return files.deleteFile(file);
  }

  async function importFile() {
    const file = await pickFile();
    if (!file) {
      return;
    }
    const uploadType = /\.zip$/i.test(file.name) ? 'archive' : 'ride';
    const { url, maxBytes } = UPLOAD_TYPES[uploadType];
    if (file.size > maxBytes) {
      await refuseFile(file, t(`upload.tooLarge.${uploadType}`));
      return;
    }

    const { id, error } = await enqueueWrite({
      kind: 'import',
      title: file.name,
      request: { method: 'POST', url, file },
      invalidates: RIDE_CHANGE_TAGS,
    });
    if (error) {
      await refuseFile(file, error.message);
      return;
    }

    const item = await waitForAttempt(id);
    if (uploadType === 'ride' && item?.status === 'sent' && navigation.isFocused()) {
      navigation.navigate('RideDetail', { rideId: item.response.id });
    }
  }

  return { importFile, isPicking };
}
