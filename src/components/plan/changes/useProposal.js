import { isEqual } from 'lodash-es';

import {
  useProposePlanChangeMutation,
  useResolvePlanChangeMutation,
} from '../../../data/planChanges';

/**
 * `proposeEdit` takes a request from planEdits, and `<PlanChangeSheet {...sheetProps} />` shows
 * the resulting proposal. `onApplied` receives the applied change.
 */
export function useProposal({ onApplied } = {}) {
  const [proposeEdit, request] = useProposePlanChangeMutation();
  const [resolvePlanChange] = useResolvePlanChangeMutation();

  const handleClose = change => {
    request.reset();
    if (change.state === 'applied') {
      onApplied?.(change);
    } else if (change.state === 'proposed') {
      // Otherwise the dismissed proposal would stay open in the history.
      resolvePlanChange({ id: change.id, action: 'decline' });
    }
  };

  return {
    proposeEdit,
    isProposing: edit => request.isLoading && isEqual(request.originalArgs, edit),
    error: request.error,
    clearError: request.reset,
    sheetProps: { change: request.data ?? null, onClose: handleClose },
  };
}
