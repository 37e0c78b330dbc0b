import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, Dot, ListGroup, ListRow, StatusLabel, Text } from '../../components';
import { formatRange, formatStepDuration, joinDetails } from '../../format';
import { useStyles, useTheme } from '../../theme';
import { Section } from './Section';
import { formatChannelValue, getChannelUnit } from './statValues';

const COLLAPSED_INTERVAL_COUNT = 6;
const OUTCOME_LABEL_PROPS = {
  on_target: { icon: Check, tone: 'success' },
  above: { icon: ArrowUp, tone: 'warning' },
  below: { icon: ArrowDown, tone: 'warning' },
  not_ridden: { tone: 'muted' },
};

function IntervalRow({ interval, mode }) {
  const { t } = useTranslation('rides');
  const { zoneColors } = useTheme();
  const styles = useStyles(createStyles);

  const { label, durationS, zoneIndex, targetLow, targetHigh, actual, outcome } = interval;

  return (
    <ListRow
      accessible
      leading={
        <View style={styles.zone}>
          <Dot color={zoneColors[zoneIndex]} size={10} />
        </View>
      }
      title={joinDetails([label, formatStepDuration(durationS)])}
      subtitle={t('intervals.target', {
        range: formatRange(targetLow, targetHigh),
        unit: getChannelUnit(mode),
      })}
      trailing={
        <View style={styles.result}>
          {actual !== null && <Text variant="headline">{formatChannelValue(mode, actual)}</Text>}
          <StatusLabel
            label={t(`intervals.outcomes.${outcome}`)}
            {...OUTCOME_LABEL_PROPS[outcome]}
          />
        </View>
      }
    />
  );
}

/** The ride's planned workout, and each of its intervals against what was ridden. */
export function WorkoutComparison({ ride, analysis }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

  const intervals = analysis?.intervals ?? [];
  const visibleIntervals = isExpanded ? intervals : intervals.slice(0, COLLAPSED_INTERVAL_COUNT);
  const total = intervals.length;
  const onTargetCount = intervals.filter(({ outcome }) => outcome === 'on_target').length;

  return (
    <Section
      title={t('intervals.title')}
      note={total > 0 && t('intervals.score', { onTargetCount, total })}
    >
      <ListGroup>
        <ListRow
          icon={CalendarCheck}
          title={ride.workoutName}
          onPress={() => navigation.navigate('WorkoutDetail', { workoutId: ride.workoutId })}
        />
        {visibleIntervals.map((interval, index) => (
          <IntervalRow key={index} interval={interval} mode={analysis.zoneMode} />
        ))}
        {visibleIntervals.length < total && (
          <ActionButton
            variant="text"
            label={t('intervals.showAll', { total })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </Section>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  zone: { width: sizes.icon, alignItems: 'center' },
  result: { alignItems: 'flex-end', gap: spacing[2] },
});
