import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, Card, Text } from '..';
import { useToday } from '../../data/useToday';
import { useStyles } from '../../theme';
import { canUndoChange } from '../plan/changes/canUndoChange';
import { ChangeStateBadge } from '../plan/changes/ChangeStateBadge';
import { PlanChangeDiff } from '../plan/changes/PlanChangeDiff';

/** A resolved `change`. `undoProps` go to the Undo button of an applied one. */
export function ActionOutcome({ change, undoProps, children }) {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card variant="outlined" style={styles.card}>
      <View accessible aria-live="polite" style={styles.row}>
        <Text variant="headline" style={styles.title}>
          {change.title}
        </Text>
        <ChangeStateBadge state={change.state} />
      </View>
      {isExpanded && <PlanChangeDiff diff={change.diff} isInline />}
      {children}
      <View style={styles.row}>
        <ActionButton
          variant="textMuted"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={t('action.details')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.button}
        />
        {canUndoChange(change, today) && (
          <ActionButton
            variant="text"
            icon={Undo2}
            label={t('common:actions.undo')}
            style={styles.button}
            {...undoProps}
          />
        )}
      </View>
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[2], paddingTop: spacing[14], paddingBottom: spacing[2] },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing[12],
  },
  title: { flex: 1 },
  button: { paddingHorizontal: 0 },
});
