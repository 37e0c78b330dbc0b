import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatHoursMinutes, formatSpokenDuration, formatWeekday } from '../../format';
import { useStyles, useTheme } from '../../theme';
import { useSelectionHandler } from '../inputs/useSelectionHandler';
import { GradientFill } from '../layout/GradientFill';
import { Text } from '../text/Text';
import { snapMinutes, STEP_MINUTES } from './availabilityScale';

// Below the distance at which a scroll view starts to scroll, so that the drag takes precedence.
const ACTIVATION_DISTANCE = 4;
const MAX_LABEL_FONT_SCALE = 1.15;
const RING_WIDTH = 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** One weekday's vertical slider. A tap selects it, and a drag sets `minutes`. */
export function AvailabilitySlider({
  weekday,
  minutes,
  scaleMinutes,
  height,
  isSelected,
  onSelect,
  onChange,
  onDragStart,
  onDragEnd,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const selectMinutes = useSelectionHandler(minutes, onChange);

  const isRest = minutes === 0;
  const durationS = minutes * secondsInMinute;
  const fillHeight = Math.min(1, minutes / scaleMinutes) * height;

  const dragGesture = Gesture.Pan()
    .withTestId(`availability-${weekday}`)
    .runOnJS(true)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(onDragStart)
    .onUpdate(event => selectMinutes(snapMinutes((1 - event.y / height) * scaleMinutes)))
    .onEnd(onDragEnd);
  const handleAccessibilityAction = ({ nativeEvent }) => {
    const delta = nativeEvent.actionName === 'increment' ? STEP_MINUTES : -STEP_MINUTES;
    selectMinutes(snapMinutes(minutes + delta));
  };

  return (
    <Pressable
      accessibilityRole="adjustable"
      accessibilityLabel={formatWeekday(weekday)}
      aria-valuetext={isRest ? t('availability.restDay') : formatSpokenDuration(durationS)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={onSelect}
      style={styles.column}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={[styles.track, { height }]}>
          <View style={[styles.fill, !isRest && styles.ridingFill, { height: fillHeight }]}>
            {!isRest && (
              <GradientFill color={colors.brandFill} bottomColor={colors.brandFillDeep} />
            )}
            <View style={[styles.handle, isRest && styles.restHandle]} />
            <Text
              variant="caption"
              weight={isRest ? 'medium' : 'bold'}
              tone={isRest ? 'muted' : 'onFill'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {isRest ? t('availability.rest') : formatHoursMinutes(durationS)}
            </Text>
          </View>
          {isSelected && <View style={styles.ring} />}
        </View>
      </GestureDetector>
      <Text
        variant="caption"
        weight="bold"
        tone={isSelected ? 'default' : 'muted'}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {formatWeekday(weekday, 'weekdayShort')}
      </Text>
    </Pressable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  column: {
    flex: 1,
    minWidth: sizes.minTouchTarget,
    gap: spacing[8],
    paddingHorizontal: spacing[4],
  },
  track: {
    justifyContent: 'flex-end',
    borderRadius: radii.card - RING_WIDTH,
    backgroundColor: colors.backgroundCard,
  },
  fill: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing[8],
    paddingBottom: spacing[10],
    borderRadius: radii.card - RING_WIDTH,
    overflow: 'hidden',
  },
  ridingFill: { backgroundColor: colors.brandFill },
  handle: {
    width: 18,
    height: spacing[4],
    borderRadius: radii.full,
    backgroundColor: colors.foregroundOnFill,
  },
  restHandle: { backgroundColor: colors.borderInput },
  ring: {
    position: 'absolute',
    inset: -RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: colors.foregroundDefault,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});
