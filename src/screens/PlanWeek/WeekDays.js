import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { AddToPlanMenu } from '../../components/plan/calendar/AddToPlanMenu';
import { DayRow } from '../../components/plan/calendar/DayRow';
import { FullPlanCard } from '../../components/plan/calendar/FullPlanCard';
import { useCachedOverview } from '../../data/planCalendar';
import { useReducedMotion, useStyles, useTheme } from '../../theme';

/** Lists the seven days of `week`, and scrolls to `selectedDate`. */
export function WeekDays({ week, today, selectedDate }) {
  const overview = useCachedOverview();
  const { listGap } = useTheme().spacing;
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const [offsetsByDate, setOffsetsByDate] = useState({});
  const [menuDate, setMenuDate] = useState(null);

  const selectedOffset = offsetsByDate[selectedDate];
  const hasLockedDay = week.days.some(day => day.unlocksOn);

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollRef.current.scrollTo({ y: selectedOffset - listGap, animated: !isMotionReduced });
    }
  }, [isMotionReduced, listGap, selectedOffset]);

  const saveOffset = (date, y) => setOffsetsByDate(offsets => ({ ...offsets, [date]: y }));

  return (
    <ScrollView ref={scrollRef} style={styles.list} contentContainerStyle={styles.content}>
      {week.days.map(day => (
        <DayRow
          key={day.date}
          day={day}
          today={today}
          onAddPress={setMenuDate}
          onLayout={event => saveOffset(day.date, event.nativeEvent.layout.y)}
        />
      ))}
      {hasLockedDay && overview && <FullPlanCard overview={overview} style={styles.offer} />}
      <AddToPlanMenu isOpen={menuDate !== null} date={menuDate} onClose={() => setMenuDate(null)} />
    </ScrollView>
  );
}

const createStyles = ({ colors, spacing }) => ({
  list: {
    marginHorizontal: -spacing.screenInset,
    borderTopWidth: 1,
    borderTopColor: colors.borderDefault,
  },
  content: {
    gap: spacing.listGap,
    paddingHorizontal: spacing.screenInset,
    paddingTop: spacing.listGap,
    paddingBottom: spacing[16],
  },
  offer: { marginTop: spacing[12] },
});
