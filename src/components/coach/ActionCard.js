import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, ButtonRow, IconTile, Overline, StatusBanner, Text, TintedCard } from '..';
import { useStyles } from '../../theme';
import {
  getPendingProps,
  isStaleError,
  usePlanChangeDecision,
} from '../plan/changes/usePlanChangeDecision';
import { ActionDiff } from './ActionDiff';
import { ActionEffects } from './ActionEffects';
import { ActionOutcome } from './ActionOutcome';

const ICONS_BY_KIND = {
  ease: TrendingDown,
  lighten_week: TrendingDown,
  save_period: CalendarOff,
  shorten: TrendingDown,
  skip: SkipForward,
};

/** A Coach proposal to accept or decline, which collapses to its outcome once it is resolved. */
export function ActionCard({ change: sourceChange, formEffect }) {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);
  const { change, resolveChange, pendingAction, error } = usePlanChangeDecision(sourceChange);

  const getActionProps = action => ({
    size: 'medium',
    ...getPendingProps(action, pendingAction),
    onPress: () => resolveChange(action),
  });
  const errorBanner = error && (
    <StatusBanner tone={isStaleError(error) ? 'warning' : 'error'} title={error.message} />
  );

  if (change.state !== 'proposed') {
    return (
      <ActionOutcome change={change} undoProps={getActionProps('undo')}>
        {errorBanner}
      </ActionOutcome>
    );
  }
  return (
    <TintedCard isRaised style={styles.card}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <Overline tone="brand">{t('action.overline')}</Overline>
          <Text role="heading" variant="title2">
            {change.title}
          </Text>
        </View>
        <IconTile icon={ICONS_BY_KIND[change.kind] ?? CalendarClock} style={styles.icon} />
      </View>
      <ActionDiff key={change.id} diff={change.diff} />
      <ActionEffects
        formEffect={change.id === sourceChange.id ? formEffect : null}
        raceDay={change.diff.raceDay}
      />
      {errorBanner}
      <ButtonRow style={styles.actions}>
        <ActionButton
          variant="secondary"
          label={t('action.decline')}
          {...getActionProps('decline')}
        />
        <ActionButton icon={Check} label={t('action.accept')} {...getActionProps('apply')} />
      </ButtonRow>
    </TintedCard>
  );
}

const createStyles = ({ colors, spacing }) => ({
  card: { gap: spacing[10] },
  header: { flexDirection: 'row', gap: spacing[12] },
  labels: { flex: 1, gap: spacing[2] },
  icon: { backgroundColor: colors.backgroundTranslucent },
  actions: { marginTop: spacing[2] },
});
