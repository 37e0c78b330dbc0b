import { useUploadEventRouteMutation } from '../../data/eventRoutes';
import { useToast } from '..';

/** A refusal is a toast, which outlives the Event editor. */
export function useRouteUpload() {
  const showToast = useToast();
  const [uploadEventRoute, { isLoading }] = useUploadEventRouteMutation();

  async function uploadRoute(eventId, file) {
    const { error } = await uploadEventRoute({ eventId, file });
    if (error) {
      showToast({ tone: 'error', message: error.message });
    }
  }

  return { uploadRoute, isUploading: isLoading };
}
