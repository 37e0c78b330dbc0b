import { useSaveDownloadMutation } from '../data/downloads';
import { useToast } from './feedback/ToastProvider';
import { useResultToast } from './feedback/useResultToast';

/** `downloadFile` opens the save dialog, and shows `savedMessage` unless the rider cancels it. */
export function useFileDownload({ url, fileName, savedMessage }) {
  const showToast = useToast();
  const reportResult = useResultToast();
  const [saveDownload, { isLoading }] = useSaveDownloadMutation();

  async function downloadFile() {
    const { data } = await reportResult(saveDownload({ url, fileName }));
    if (data?.isSaved) {
      showToast({ message: savedMessage });
    }
  }

  return { downloadFile, isLoading };
}
