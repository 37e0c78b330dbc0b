import { daysInWeek, minutesInHour } from 'date-fns/constants';
import { clamp } from 'lodash-es';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { formatWeekday } from '../../format';
import { useStyles } from '../../theme';
import { Card } from '../cards/Card';
import { Badge } from '../indicators/Badge';
import { Field } from '../inputs/Field';
import { Stepper } from '../inputs/Stepper';
import { useIsStackedLayout } from '../layout/breakpoints';
import { Text } from '../text/Text';
import { computeScaleMinutes, MAX_DAY_MINUTES, STEP_MINUTES } from './availabilityScale';
import { AvailabilitySlider } from './AvailabilitySlider';
import { formatAvailableMinutes } from './formatAvailableMinutes';

const MAX_SLIDER_HEIGHT = 300;
const MIN_SLIDER_HEIGHT = 160;
// The headings, weekday labels and footer that share the window with the sliders.
const RESERVED_HEIGHT = 400;

function toMinutesByWeekday(availability) {
  return Array.from(
    { length: daysInWeek },
    (_, weekday) => availability.find(day => day.weekday === weekday)?.maxMinutes ?? 0,
  );
}

function getDayCaptionKey(minutesByWeekday, weekday) {
  const minutes = minutesByWeekday[weekday];
  if (minutes === 0) {
    return 'availability.restDay';
  }
  const isLongest = minutesByWeekday.every((other, index) => index === weekday || other < minutes);
  return isLongest ? 'availability.longRide' : 'availability.ridingDay';
}

function WeekTotal({ minutesByWeekday }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  const totalMinutes = minutesByWeekday.reduce((total, minutes) => total + minutes);
  const remainderMinutes = totalMinutes % minutesInHour;
  const ridingDayCount = minutesByWeekday.filter(minutes => minutes > 0).length;
  const renderUnit = unit => <Text variant="title2" tone="muted">{` ${unit} `}</Text>;

  return (
    <View style={styles.totalRow}>
      <View accessible style={styles.total}>
        <Text variant="caption" tone="muted">
          {t('availability.weekTotal')}
        </Text>
        <Text variant="display">
          {Math.floor(totalMinutes / minutesInHour)}
          {renderUnit(t('units.hours'))}
          {remainderMinutes > 0 && remainderMinutes}
          {remainderMinutes > 0 && renderUnit(t('units.minutes'))}
        </Text>
      </View>
      <Badge
        label={t('availability.ridingDayCount', { count: ridingDayCount })}
        style={styles.badge}
      />
    </View>
  );
}

/** Edits `value`, an array of `{weekday, maxMinutes}`. `onChange` receives all seven weekdays. */
export function AvailabilityEditor({ value, onChange, error }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isStacked = useIsStackedLayout();
  const { height: windowHeight } = useWindowDimensions();
  const [selectedWeekday, setSelectedWeekday] = useState(daysInWeek - 1);
  // The scale is fixed during a drag, so that the handle stays under the finger.
  const [dragScaleMinutes, setDragScaleMinutes] = useState(null);

  const minutesByWeekday = toMinutesByWeekday(value);
  const scaleMinutes = dragScaleMinutes ?? computeScaleMinutes(minutesByWeekday);

  const handleChange = (changedWeekday, changedMinutes) =>
    onChange(
      minutesByWeekday.map((minutes, weekday) => ({
        weekday,
        maxMinutes: weekday === changedWeekday ? changedMinutes : minutes,
      })),
    );
  const handleDragStart = weekday => {
    setSelectedWeekday(weekday);
    setDragScaleMinutes(scaleMinutes);
  };

  return (
    <View style={styles.editor}>
      <WeekTotal minutesByWeekday={minutesByWeekday} />
      <View style={styles.sliders}>
        {minutesByWeekday.map((minutes, weekday) => (
          <AvailabilitySlider
            key={weekday}
            weekday={weekday}
            minutes={minutes}
            scaleMinutes={scaleMinutes}
            height={clamp(windowHeight - RESERVED_HEIGHT, MIN_SLIDER_HEIGHT, MAX_SLIDER_HEIGHT)}
            isSelected={weekday === selectedWeekday}
            onSelect={() => setSelectedWeekday(weekday)}
            onChange={nextMinutes => handleChange(weekday, nextMinutes)}
            onDragStart={() => handleDragStart(weekday)}
            onDragEnd={() => setDragScaleMinutes(null)}
          />
        ))}
      </View>
      <Field error={error}>
        <Card style={styles.dayCard}>
          <View style={[styles.dayLabels, isStacked && styles.stackedLabels]}>
            <Text variant="headline">{formatWeekday(selectedWeekday)}</Text>
            <Text variant="caption" tone="muted">
              {t(getDayCaptionKey(minutesByWeekday, selectedWeekday))}
            </Text>
          </View>
          <Stepper
            accessibilityLabel={formatWeekday(selectedWeekday)}
            value={minutesByWeekday[selectedWeekday]}
            max={MAX_DAY_MINUTES}
            step={STEP_MINUTES}
            formatValue={formatAvailableMinutes}
            onChange={nextMinutes => handleChange(selectedWeekday, nextMinutes)}
          />
        </Card>
      </Field>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  editor: { gap: spacing[16] },
  totalRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  total: { flexGrow: 1, gap: spacing[2] },
  badge: { marginBottom: spacing[6] },
  // On a small phone the seven targets are wider than the row, and overflow both insets equally.
  sliders: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginHorizontal: -spacing[4],
    marginBottom: spacing[4],
  },
  dayCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing[12],
    paddingRight: spacing[12],
  },
  dayLabels: { flexGrow: 1, flexBasis: 0 },
  stackedLabels: { flexBasis: '100%', marginBottom: spacing[8] },
});
