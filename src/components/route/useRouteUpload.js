import { useUploadEventRouteMutation } from '../../data/eventRoutes';
import { useResultToast } from '..';

/** A refusal is a toast, which outlives the Event editor. */
export function useRouteUpload() {
  const reportResult = useResultToast();
  const [uploadEventRoute, { isLoading }] = useUploadEventRouteMutation();

  const uploadRoute = (eventId, file) => reportResult(uploadEventRoute({ eventId, file }));

  return { uploadRoute, isUploading: isLoading };
}
