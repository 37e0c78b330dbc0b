import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../ServicesContext';
import { useToast } from './feedback/ToastProvider';

/** `pickFile` resolves to the file, or to null if the rider cancels or it cannot be read. */
export function useFilePicker() {
  const { t } = useTranslation('rides');
  const { crashReporter, files } = useServices();
  const showToast = useToast();
  const [isPicking, setIsPicking] = useState(false);

  async function pickFile() {
    setIsPicking(true);
    try {
      return await files.pickFile();
    } catch (error) {
      crashReporter.recordError(error);
      showToast({ tone: 'error', message: t('upload.unreadable') });
      return null;
    } finally {
      setIsPicking(false);
    }
  }

  return { pickFile, isPicking };
}
