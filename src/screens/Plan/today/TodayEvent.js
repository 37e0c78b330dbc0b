import { useNavigation } from '@react-navigation/native';
import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';

import { ActionButton, Text } from '../../../components';
import { PriorityMark } from '../../../components/plan/PriorityMark';
import { buildLoadStat, buildTimeStat } from '../../../components/plan/workoutStats';
import { joinDetails } from '../../../format';
import { useTheme } from '../../../theme';
import { TodayLayout } from './TodayLayout';

export function TodayEvent({ event }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { colors } = useTheme();

  const params = { eventId: event.id };
  const isClubRide = event.kind === 'club';

  return (
    <TodayLayout
      overline={joinDetails([
        t('common:date.today'),
        event.discipline ? t(`disciplines.${event.discipline}`) : t(`event.kinds.${event.kind}`),
        event.startTime,
      ])}
      dotColor={colors.chartFitness}
      status={!isClubRide && <PriorityMark priority={event.priority} />}
      title={event.name}
      stats={[buildTimeStat(event.durationS), buildLoadStat(event.plannedLoad)]}
      action={
        !isClubRide && (
          <ActionButton
            size="medium"
            icon={Mountain}
            label={t('event.routeStrategy')}
            onPress={() => navigation.navigate('RouteStrategy', params)}
          />
        )
      }
      onPress={() => navigation.navigate('EventEditor', params)}
    >
      <Text tone="muted">{t(`today.eventMessages.${isClubRide ? 'club' : event.priority}`)}</Text>
    </TodayLayout>
  );
}
