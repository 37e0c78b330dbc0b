import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, SectionHeader, Sheet, StatusLabel, Text } from '../../components';
import { CalendarCard } from '../../components/plan/calendar/CalendarCard';
import {
  formatDuration,
  formatNumber,
  formatWeekRange,
  getMonday,
  joinDetails,
} from '../../format';
import { useStyles, useTheme } from '../../theme';
import { groupAdjacent } from './seasonLayout';

const LOAD_COLUMN_WIDTH = 76;

function WeekLoad({ week, maxLoad, isPast }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  const label = `${t('metrics.load')} ${formatNumber(week.plannedLoad)}`;

  return (
    <View style={styles.load}>
      <Text variant="caption" weight="bold" align="right">
        {label}
      </Text>
      <View aria-hidden>
        <ProgressBar
          progress={week.plannedLoad / maxLoad}
          color={isPast ? colors.chartNeutral : colors.chartFitness}
        />
      </View>
    </View>
  );
}

/** Lists the plan's weeks by phase. Pressing one opens it. */
export function SeasonSheet({ weeks, today, isOpen, onClose }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  const monday = getMonday(today);
  const maxLoad = Math.max(1, ...weeks.map(week => week.plannedLoad));

  const openWeek = ({ startDate }) => {
    onClose();
    navigation.navigate('PlanWeek', { date: startDate === monday ? today : startDate });
  };

  const renderWeek = week => (
    <CalendarCard
      key={week.startDate}
      variant={week.startDate === monday ? 'selected' : 'filled'}
      title={formatWeekRange(week.startDate)}
      details={joinDetails([week.isRecovery && t('week.recovery'), formatDuration(week.durationS)])}
      status={
        week.hasGoalEvent ? (
          <StatusLabel icon={Flag} tone="brand" label={t('season.raceWeek')} />
        ) : (
          week.isLocked && <StatusLabel icon={Lock} label={t('common:premium.name')} />
        )
      }
      trailing={<WeekLoad week={week} maxLoad={maxLoad} isPast={week.startDate < monday} />}
      isMuted={week.startDate < monday}
      onPress={() => openWeek(week)}
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      overline={t('season.weekCount', { count: weeks.length })}
      title={t('season.title')}
    >
      {groupAdjacent(weeks, week => week.phase).map(phaseWeeks => (
        <View key={phaseWeeks[0].startDate} style={styles.weeks}>
          <SectionHeader
            title={t(`phases.${phaseWeeks[0].phase}`)}
            trailing={
              <Text variant="caption" tone="muted">
                {t('season.weekCount', { count: phaseWeeks.length })}
              </Text>
            }
          />
          {phaseWeeks.map(renderWeek)}
        </View>
      ))}
    </Sheet>
  );
}

const createStyles = ({ spacing }) => ({
  weeks: { gap: spacing.listGap },
  load: { minWidth: LOAD_COLUMN_WIDTH, gap: spacing[6] },
});
