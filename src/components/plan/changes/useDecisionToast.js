import { useTranslation } from 'react-i18next';

import { useResultToast, useToast } from '../..';
import { useResolvePlanChangeMutation } from '../../../data/planChanges';

/** Returns a function that confirms an applied or undone change. An applied one offers Undo. */
export function useDecisionToast() {
  const { t } = useTranslation('planChanges');
  const showToast = useToast();
  const reportResult = useResultToast();
  const [resolvePlanChange] = useResolvePlanChangeMutation();

  const undoChange = id =>
    reportResult(resolvePlanChange({ id, action: 'undo' }), t('toasts.undone'));

  return ({ id, state }) => {
    if (state === 'applied') {
      const action = { label: t('common:actions.undo'), onPress: () => undoChange(id) };
      showToast({ message: t('toasts.applied'), action });
    } else if (state === 'undone') {
      showToast({ message: t('toasts.undone') });
    }
  };
}
