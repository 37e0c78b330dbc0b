import { useToast } from '../../components';

/** Returns a function that awaits a mutation, then shows `successMessage` or the error. */
export function useResultToast() {
  const showToast = useToast();

  return async function reportResult(mutation, successMessage) {
    const { error } = await mutation;
    showToast(error ? { tone: 'error', message: error.message } : { message: successMessage });
  };
}
