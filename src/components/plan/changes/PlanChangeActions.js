import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../..';
import { useToday } from '../../../data/useToday';
import { canUndoChange } from './canUndoChange';
import { buildDiffRows } from './diffRows';
import { getPendingProps } from './usePlanChangeDecision';

/** The footer of PlanChangeSheet. `onAction` receives 'apply', 'decline' or 'undo'. */
export function PlanChangeActions({ change, pendingAction, onAction, onClose }) {
  const { t } = useTranslation('planChanges');
  const today = useToday();

  const getActionProps = action => ({
    ...getPendingProps(action, pendingAction),
    onPress: () => onAction(action),
  });

  if (change.state === 'proposed') {
    // The workouts of later weeks are hidden, so their number is unknown.
    const count = change.diff.laterWeeks.length > 0 ? 0 : buildDiffRows(change.diff.items).length;
    return (
      <>
        <ActionButton
          label={count > 0 ? t('actions.applyCount', { count }) : t('actions.apply')}
          {...getActionProps('apply')}
        />
        <ActionButton
          variant="textMuted"
          label={t('actions.decline', { context: change.origin })}
          {...getActionProps('decline')}
        />
      </>
    );
  }
  if (canUndoChange(change, today)) {
    return (
      <>
        <ActionButton label={t('actions.acknowledge')} onPress={onClose} />
        <ActionButton
          variant="textMuted"
          icon={Undo2}
          label={t('actions.undo')}
          {...getActionProps('undo')}
        />
      </>
    );
  }
  return <ActionButton variant="secondary" label={t('common:actions.done')} onPress={onClose} />;
}
