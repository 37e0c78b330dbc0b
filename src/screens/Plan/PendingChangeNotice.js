import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBanner } from '../../components';
import { PlanChangeSheet } from '../../components/plan/changes/PlanChangeSheet';
import { useIsOnline } from '../../data/connectivity';
import { useAcknowledgePlanChangeMutation } from '../../data/planChanges';

/**
 * Opens the Repair sheet for `change`, an automatic proposal or an applied change that the rider
 * has not seen. A proposal that is closed without a decision remains as a banner.
 */
export function PendingChangeNotice({ change }) {
  const { t } = useTranslation('plan');
  const isOnline = useIsOnline();
  const [acknowledgeChange] = useAcknowledgePlanChangeMutation();
  const [closedChange, setClosedChange] = useState(null);

  const isClosed = closedChange !== null && closedChange.id === change?.id;

  const handleClose = latestChange => {
    setClosedChange({ id: change.id, state: latestChange.state });
    if (change.state === 'applied') {
      acknowledgeChange(change.id);
    }
  };

  // Every decision needs the server, so offline the sheet would only cover the plan.
  return (
    <>
      {isOnline && isClosed && closedChange.state === 'proposed' && (
        <StatusBanner
          icon={Wrench}
          title={change.title}
          message={change.cause}
          actionLabel={t('reviewChange')}
          onActionPress={() => setClosedChange(null)}
        />
      )}
      <PlanChangeSheet change={isOnline && !isClosed ? change : null} onClose={handleClose} />
    </>
  );
}
