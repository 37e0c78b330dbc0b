import { useState } from 'react';

import { useResolvePlanChangeMutation } from '../../../data/planChanges';
import { useServices } from '../../../ServicesContext';

export function isStaleError(error) {
  return error?.code === 'plan_change_stale';
}

/** Returns the props of the button for `action` while `pendingAction`, or null, is in flight. */
export function getPendingProps(action, pendingAction) {
  return {
    isLoading: pendingAction === action,
    isDisabled: pendingAction !== null && pendingAction !== action,
  };
}

/**
 * Applies, declines or undoes `sourceChange`. The returned `change` is its latest known version,
 * or the fresh proposal after a stale apply. `resolveChange(action)` resolves to `{data, error}`.
 */
export function usePlanChangeDecision(sourceChange) {
  const { haptics } = useServices();
  const [resolvePlanChange, request] = useResolvePlanChangeMutation();
  const [outcome, setOutcome] = useState(null);

  // Once the caller's own copy is refetched, it is at least as recent as the outcome.
  const sourceVersion = `${sourceChange?.id}:${sourceChange?.state}`;
  const change = outcome?.sourceVersion === sourceVersion ? outcome.change : sourceChange;

  const resolveChange = async action => {
    const result = await resolvePlanChange({ id: change.id, action });
    if (result.data) {
      haptics.trigger(action === 'apply' ? 'success' : 'selection');
      setOutcome({ sourceVersion, change: result.data });
    } else if (isStaleError(result.error)) {
      const replacement = result.error.replacement ?? { ...change, state: 'superseded' };
      setOutcome({ sourceVersion, change: replacement });
    }
    return result;
  };

  return {
    change,
    resolveChange,
    pendingAction: request.isLoading ? request.originalArgs.action : null,
    error: request.error,
    clearError: request.reset,
  };
}
