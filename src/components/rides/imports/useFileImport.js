import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useOutbox } from '../../../data/outbox';
import { RIDE_CHANGE_TAGS } from '../../../data/rides';
import { formatNumber } from '../../../format';
import { useServices } from '../../../ServicesContext';
import { useFilePicker, useToast } from '../..';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const UPLOAD_TYPES = {
  // A phone reports the server's 413 as a lost connection, which the outbox would retry forever.
  ride: { url: '/rides/import', maxMegabytes: 128 },
  // On iOS, React Native holds an upload in memory up to three times, so a larger one would crash
  // the app at every launch. On Android, it reads the file's length as a 32-bit integer.
  archive: { url: '/ride-archives', maxMegabytes: Platform.select({ ios: 400, default: 2000 }) },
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
    const { url, maxMegabytes } = UPLOAD_TYPES[uploadType];
    if (file.size > maxMegabytes * BYTES_PER_MEGABYTE) {
      const megabytes = formatNumber(maxMegabytes);
      await refuseFile(file, t(`upload.tooLarge.${uploadType}`, { megabytes }));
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
