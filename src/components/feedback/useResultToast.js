import { useToast } from './ToastProvider';

/**
 * Returns a function that awaits a request's `{data, error}`, shows the error or the optional
 * `successMessage`, and resolves to that result.
 */
export function useResultToast() {
  const showToast = useToast();

  return async function reportResult(request, successMessage) {
    const result = await request;
    if (result.error) {
      showToast({ tone: 'error', message: result.error.message });
    } else if (successMessage) {
      showToast({ message: successMessage });
    }
    return result;
  };
}
