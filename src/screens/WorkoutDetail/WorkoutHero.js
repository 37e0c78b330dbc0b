import { useTranslation } from 'react-i18next';

import { Headline, IntervalChart, StatRow, useHasShortLines } from '../../components';
import { buildWorkoutStats } from '../../components/plan/workoutStats';
import { formatNumber } from '../../format';

function RideSummary({ workout }) {
  const { t } = useTranslation('plan');
  const hasShortLines = useHasShortLines();

  const threshold = workout.ftpW && {
    height: 1,
    label: t('workout.ftp', { watts: formatNumber(workout.ftpW) }),
  };
  const powerStat = workout.weightedPower && {
    label: hasShortLines ? t('workout.weightedPowerShort') : t('common:metrics.weightedPower'),
    value: formatNumber(workout.weightedPower),
    unit: t('common:units.watts'),
  };

  return (
    <>
      <IntervalChart steps={workout.steps} threshold={threshold} />
      <StatRow
        stats={[...buildWorkoutStats(workout), powerStat]}
        variant={hasShortLines ? 'title2' : 'numericMedium'}
      />
    </>
  );
}

function StrengthSummary({ workout }) {
  const { t } = useTranslation('plan');

  const roundsStat = {
    label: t('workout.rounds'),
    value: formatNumber(workout.exercises[0].setCount),
  };
  const equipmentStat = { label: t('workout.equipment'), value: t('workout.noEquipment') };

  return <StatRow stats={[...buildWorkoutStats(workout), roundsStat, equipmentStat]} />;
}

export function WorkoutHero({ workout }) {
  const Summary = workout.type === 'strength' ? StrengthSummary : RideSummary;

  return (
    <>
      <Headline>{workout.name}</Headline>
      <Summary workout={workout} />
    </>
  );
}
