import { useTranslation } from 'react-i18next';

import { Sheet, StatusBanner, useToast } from '../..';
import { formatDate } from '../../../format';
import { PlanChangeActions } from './PlanChangeActions';
import { PlanChangeDiff } from './PlanChangeDiff';
import { useDecisionToast } from './useDecisionToast';
import { isStaleError, usePlanChangeDecision } from './usePlanChangeDecision';

function ResolutionBanner({ change }) {
  const { t } = useTranslation('planChanges');

  return (
    <StatusBanner
      tone={change.state === 'applied' ? 'success' : 'warning'}
      title={t(`resolutions.${change.state}`)}
      message={change.resolvedAt && formatDate(change.resolvedAt, 'dateTime')}
    />
  );
}

/**
 * Shows `change` with the actions that its state allows, and is closed while `change` is null.
 * `onClose` receives the change in its latest state.
 */
export function PlanChangeSheet({ change: sourceChange, onClose }) {
  const { t } = useTranslation('planChanges');
  const showToast = useToast();
  const showDecisionToast = useDecisionToast();
  const { change, resolveChange, pendingAction, error, clearError } =
    usePlanChangeDecision(sourceChange);

  const closeSheet = latestChange => {
    clearError();
    onClose(latestChange);
  };
  const handleAction = async action => {
    const result = await resolveChange(action);
    if (result.data) {
      showDecisionToast(result.data);
      closeSheet(result.data);
    } else if (isStaleError(result.error) && !result.error.replacement) {
      showToast({ tone: 'warning', message: result.error.message });
      closeSheet({ ...change, state: 'superseded' });
    }
  };

  if (!change) {
    return <Sheet isOpen={false} />;
  }
  return (
    <Sheet
      isOpen
      onClose={() => closeSheet(change)}
      isDismissible={!pendingAction}
      overline={change.cause ?? t(`origins.${change.origin}`)}
      tone={change.origin === 'repair' ? 'error' : 'brand'}
      title={change.title}
      footer={
        <>
          {error && (
            <StatusBanner tone={isStaleError(error) ? 'warning' : 'error'} title={error.message} />
          )}
          <PlanChangeActions
            change={change}
            pendingAction={pendingAction}
            onAction={handleAction}
            onClose={() => closeSheet(change)}
          />
        </>
      }
    >
      {change.state !== 'proposed' && <ResolutionBanner change={change} />}
      <PlanChangeDiff key={change.id} diff={change.diff} />
    </Sheet>
  );
}
