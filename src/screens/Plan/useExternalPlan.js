import { useToast } from '../../components';
import { useRider, useUpdateRiderMutation } from '../../data/rider';

/** Reads and saves whether the rider's plan lives in another app. A failed save shows a toast. */
export function useExternalPlan() {
  const rider = useRider();
  const showToast = useToast();
  const [updateRider, request] = useUpdateRiderMutation();

  const setIsExternal = async externalPlan => {
    const { error } = await updateRider({ externalPlan });
    if (error) {
      showToast({ tone: 'error', message: error.message });
    }
  };

  return [
    request.isLoading ? request.originalArgs.externalPlan : rider.externalPlan,
    setIsExternal,
  ];
}
