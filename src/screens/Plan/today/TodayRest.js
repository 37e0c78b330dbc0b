import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, Icon, IconTile, Text, Touchable } from '../../../components';
import { selectDayHighlight } from '../../../components/plan/calendar/dayContent';
import { WorkoutThumbnail } from '../../../components/plan/calendar/WorkoutThumbnail';
import { formatTimeAndLoad } from '../../../components/plan/formatTimeAndLoad';
import { EVENT_ICONS, UNAVAILABLE_ICONS } from '../../../components/plan/planIcons';
import { countDaysBetween, formatNearbyDate, joinDetails } from '../../../format';
import { useStyles, useTheme } from '../../../theme';
import { TodayLayout } from './TodayLayout';

function NextSession({ day, today }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  const { event, workout } = selectDayHighlight(day);

  const openSession = () =>
    workout
      ? navigation.navigate('WorkoutDetail', { workoutId: workout.id })
      : navigation.navigate('EventEditor', { eventId: event.id });

  return (
    <Touchable onPress={openSession} style={styles.nextSession}>
      <View style={styles.labels}>
        <Text variant="overline" tone="brand">
          {t('today.next', {
            count: countDaysBetween(today, day.date),
            day: formatNearbyDate(day.date, today),
          })}
        </Text>
        <Text variant="headline">{(workout ?? event).name}</Text>
        <Text variant="caption" tone="muted">
          {formatTimeAndLoad(workout ?? event)}
        </Text>
      </View>
      {workout ? (
        <WorkoutThumbnail type={workout.type} steps={workout.steps} />
      ) : (
        <IconTile icon={EVENT_ICONS[event.kind]} />
      )}
    </Touchable>
  );
}

/** Shows a rest day or an unavailable day, and the next session among `laterDays`. */
export function TodayRest({ day, laterDays }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();

  const reason = day.unavailableReason;
  const nextDay = laterDays.find(laterDay =>
    ['planned', 'event'].includes(selectDayHighlight(laterDay).kind),
  );

  return (
    <TodayLayout
      overline={joinDetails([t('common:date.today'), reason && t(`period.reasons.${reason}`)])}
      dotColor={reason ? colors.warningForeground : colors.foregroundMuted}
      status={<Icon icon={reason ? UNAVAILABLE_ICONS[reason] : Moon} size={16} tone="muted" />}
      title={t(`today.${reason ?? 'rest'}.title`)}
    >
      <Text tone="muted">{t(`today.${reason ?? 'rest'}.message`)}</Text>
      {nextDay && <Divider />}
      {nextDay && <NextSession day={nextDay} today={day.date} />}
    </TodayLayout>
  );
}

const createStyles = ({ spacing }) => ({
  nextSession: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing[12] },
  labels: { flex: 1, gap: spacing[2] },
});
