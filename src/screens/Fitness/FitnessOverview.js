import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components';
import { usePersistedState } from '../../data/persistedState';
import { useListEventsQuery } from '../../data/plan';
import { buildTimeline, RANGES, selectChartDays } from './chart/chartDays';
import { FitnessChart } from './chart/FitnessChart';
import { FitnessNumbers } from './FitnessNumbers';
import { FormReading, GoalReading, NoPlanReading } from './Readings';

export function FitnessOverview({ fitness }) {
  const { t } = useTranslation('fitness');
  const navigation = useNavigation();
  const events = useListEventsQuery().data?.items;
  const [preferredRange, setPreferredRange] = usePersistedState('fitness.range', 'quarter');
  const [scrubbedDate, setScrubbedDate] = useState(null);

  // The server sends the whole window of the rider's tier, with or without rides.
  const isLocked = key => RANGES[key].historyDays > fitness.history.length;
  const rangeKey = isLocked(preferredRange) ? 'week' : preferredRange;
  const timeline = useMemo(() => buildTimeline(fitness, events ?? []), [fitness, events]);
  const days = useMemo(() => selectChartDays(timeline, RANGES[rangeKey]), [timeline, rangeKey]);
  const today = days.find(day => day.offset === 0);
  const selectedDay = days.find(day => day.date === scrubbedDate) ?? today;
  const goalDay = timeline.find(day => day.isGoal);
  const hasPlannedLoad = fitness.forecast.some(day => day.load > 0);
  const options = Object.keys(RANGES).map(key => ({
    value: key,
    label: t(`ranges.${key}`),
    isLocked: isLocked(key),
  }));

  return (
    <>
      <FitnessNumbers day={selectedDay} timeline={timeline} />
      <FitnessChart days={days} selectedDay={selectedDay} onScrub={setScrubbedDate} />
      <SegmentedControl
        accessibilityLabel={t('ranges.label')}
        options={options}
        value={rangeKey}
        onChange={setPreferredRange}
        onLockedPress={() => navigation.navigate('Paywall', { reason: 'history_locked' })}
      />
      {goalDay && <GoalReading day={goalDay} />}
      {!hasPlannedLoad && <NoPlanReading />}
      <FormReading today={today} />
    </>
  );
}
