import { useResultToast } from '..';
import { useRider, useUpdateRiderMutation } from '../../data/rider';

/**
 * Returns the rider, with any pending change already applied, and a function that saves fields.
 * A failed save reverts and shows its error.
 */
export function useRiderSettings({ successMessage } = {}) {
  const rider = useRider();
  const reportResult = useResultToast();
  const [updateRider, { isLoading, originalArgs }] = useUpdateRiderMutation();

  const saveSettings = fields => reportResult(updateRider(fields), successMessage);

  return [isLoading ? { ...rider, ...originalArgs } : rider, saveSettings];
}
