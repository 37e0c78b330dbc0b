import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../ServicesContext';
import { useFilePicker, useToast } from '..';

// A phone reports a 413 in mid-upload as a lost connection, so the size is checked first.
const MAX_FILE_BYTES = 32 * 1024 * 1024;

/**
 * Returns a function that resolves to the picked file, or to null.
 * The file's private copy is deleted at the next pick, or when the caller unmounts.
 */
export function useRoutePicker() {
  const { t } = useTranslation('fitness');
  const { files } = useServices();
  const { pickFile } = useFilePicker();
  const showToast = useToast();
  const [pickedFile, setPickedFile] = useState(null);

  useEffect(() => {
    if (pickedFile) {
      return () => void files.deleteFile(pickedFile);
    }
  }, [files, pickedFile]);

  return async function pickRoute() {
    const file = await pickFile();
    setPickedFile(file);
    if (file?.size > MAX_FILE_BYTES) {
      showToast({ tone: 'error', message: t('route.tooLarge') });
      return null;
    }
    return file;
  };
}
