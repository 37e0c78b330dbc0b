import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { EmptyCard } from '../../../components/fitness/EmptyCard';
import { formatNumber, formatStepDuration } from '../../../format';
import { ChartCard } from '../ChartCard';
import { FitnessSection } from '../FitnessSection';
import { PowerCurveChart } from './PowerCurveChart';

const INITIAL_DURATION_S = 300;

function CurveCard({ points, model }) {
  const { t } = useTranslation('fitness');
  const [selectedDurationS, setSelectedDurationS] = useState(INITIAL_DURATION_S);

  const point = points.find(({ durationS }) => durationS === selectedDurationS) ?? points.at(-1);
  const unit = t('common:units.watts');
  const label = t('curve.recent', { duration: formatStepDuration(point.durationS) });

  return (
    <ChartCard
      selection={{ label, value: formatNumber(point.recentWatts), unit }}
      comparison={{ label: t('curve.year'), value: formatNumber(point.yearWatts), unit }}
    >
      <PowerCurveChart
        points={points}
        model={model}
        selectedPoint={point}
        onSelect={setSelectedDurationS}
      />
      <Text variant="caption" tone="muted">
        {t('curve.explanation')}
      </Text>
    </ChartCard>
  );
}

export function PowerCurve({ points, model }) {
  const { t } = useTranslation('fitness');

  return (
    <FitnessSection title={t('curve.title')}>
      {points.length > 0 ? (
        <CurveCard points={points} model={model} />
      ) : (
        <EmptyCard title={t('curve.emptyTitle')} message={t('curve.empty')} />
      )}
    </FitnessSection>
  );
}
