import { useToast } from '..';
import { useRider, useUpdateRiderMutation } from '../../data/rider';

/**
 * Returns the rider, with any pending change already applied, and a function that saves fields.
 * A failed save reverts and shows its error.
 */
export function useRiderSettings({ successMessage } = {}) {
  const rider = useRider();
  const showToast = useToast();
  const [updateRider, { isLoading, originalArgs }] = useUpdateRiderMutation();

  const saveSettings = async fields => {
    const { error } = await updateRider(fields);
    if (error) {
      showToast({ tone: 'error', message: error.message });
    } else if (successMessage) {
      showToast({ message: successMessage });
    }
  };

  return [isLoading ? { ...rider, ...originalArgs } : rider, saveSettings];
}
