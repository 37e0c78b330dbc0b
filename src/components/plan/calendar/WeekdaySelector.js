import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dot, Icon, Text, Touchable } from '../..';
import { formatDate } from '../../../format';
import { useServices } from '../../../ServicesContext';
import { InverseScope, useStyles, useTheme } from '../../../theme';
import { getWorkoutColor } from '../workoutTraits';
import { selectDayHighlight } from './dayContent';

const MARK_SIZE = 12;
const DOT_SIZE = 7;

const ICONS_BY_KIND = {
  event: { icon: Flag, tone: 'brand', isFilled: true },
  done: { icon: Check, tone: 'success' },
  missed: { icon: X, tone: 'error' },
  moved: { icon: ArrowRight, tone: 'warning' },
  unavailable: { icon: Pause, tone: 'warning', isFilled: true, strokeWidth: 0 },
  locked: { icon: Lock, tone: 'muted', strokeWidth: 2.25 },
  rest: { icon: Minus, tone: 'muted' },
};

function DayMark({ highlight: { kind, event, workout } }) {
  const theme = useTheme();

  if (kind === 'planned') {
    return <Dot color={getWorkoutColor(workout, theme)} size={DOT_SIZE} />;
  }
  if (kind === 'event' && event.kind === 'club') {
    return <Dot color={theme.colors.chartFitness} size={DOT_SIZE} />;
  }
  return <Icon size={MARK_SIZE} strokeWidth={3} {...ICONS_BY_KIND[kind]} />;
}

function DayButton({ day, isSelected, onPress }) {
  const { t } = useTranslation('plan');
  const styles = useStyles(createStyles);

  const highlight = selectDayHighlight(day);
  const labels = (
    <>
      <Text variant="captionSmall" tone={isSelected ? 'default' : 'muted'} numberOfLines={1}>
        {formatDate(day.date, 'weekdayShort')}
      </Text>
      <Text variant="buttonLabel" weight="extraBold" numberOfLines={1}>
        {formatDate(day.date, 'day')}
      </Text>
      <View style={styles.mark}>
        <DayMark highlight={highlight} />
      </View>
    </>
  );

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={`${formatDate(day.date)}, ${t(`day.kinds.${highlight.kind}`)}`}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      {isSelected ? <InverseScope>{labels}</InverseScope> : labels}
    </Touchable>
  );
}

export function WeekdaySelector({ days, selectedDate, onSelect }) {
  const { haptics } = useServices();
  const styles = useStyles(createStyles);

  const handlePress = date => {
    haptics.trigger('selection');
    onSelect(date);
  };

  return (
    <View role="tablist" style={styles.row}>
      {days.map(day => (
        <DayButton
          key={day.date}
          day={day}
          isSelected={day.date === selectedDate}
          onPress={() => handlePress(day.date)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  // On a small phone the seven targets are wider than the row, and overflow both insets equally.
  row: { flexDirection: 'row', justifyContent: 'center' },
  day: {
    flex: 1,
    minWidth: sizes.minTouchTarget,
    alignItems: 'center',
    gap: spacing[2],
    paddingVertical: spacing[8],
    borderRadius: radii.card,
  },
  selectedDay: { backgroundColor: colors.foregroundDefault },
  mark: { height: MARK_SIZE, justifyContent: 'center' },
});
