import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionContent, SegmentedControl, TimeInZoneBar } from '../../../components';
import { EmptyCard } from '../../../components/fitness/EmptyCard';
import { useListWeeklyTotalsQuery } from '../../../data/fitness';
import { formatDate, joinDetails } from '../../../format';
import { ChartCard } from '../ChartCard';
import { FitnessSection } from '../FitnessSection';
import { TrendChart } from './TrendChart';
import { computeWeeklyAverage, computeWeekTotal, TREND_METRICS } from './trendMetrics';

function TrendCard({ weeks, metric }) {
  const { t } = useTranslation('fitness');
  const [selectedIndex, setSelectedIndex] = useState(weeks.length - 1);

  const { formatValue } = TREND_METRICS[metric];
  const week = weeks[selectedIndex];
  const total = computeWeekTotal(week, metric);
  const average = computeWeeklyAverage(weeks, metric);
  const weekLabel = joinDetails([
    week === weeks.at(-1)
      ? t('trends.thisWeek')
      : t('trends.week', { date: formatDate(week.startDate, 'dayMonthShort') }),
    t('trends.rideCount', { count: week.rideCount }),
  ]);

  return (
    <ChartCard
      selection={{ label: weekLabel, value: formatValue(total) }}
      comparison={average !== null && { label: t('trends.average'), value: formatValue(average) }}
    >
      <TrendChart
        weeks={weeks}
        metric={metric}
        average={average}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {metric === 'zones' && total > 0 && <TimeInZoneBar secondsByZone={week.zoneTimesS} />}
    </ChartCard>
  );
}

export function WeeklyTrends() {
  const { t } = useTranslation('fitness');
  const query = useListWeeklyTotalsQuery();
  const [metric, setMetric] = useState('load');

  const options = Object.keys(TREND_METRICS).map(value => ({
    value,
    label: t(`trends.metrics.${value}`),
  }));

  return (
    <FitnessSection title={t('trends.title')}>
      <SectionContent query={query}>
        {({ items: weeks }) =>
          weeks.some(week => week.rideCount > 0) ? (
            <>
              <SegmentedControl
                accessibilityLabel={t('trends.title')}
                options={options}
                value={metric}
                onChange={setMetric}
              />
              <TrendCard weeks={weeks} metric={metric} />
            </>
          ) : (
            <EmptyCard
              icon={ChartColumn}
              title={t('trends.emptyTitle', { count: weeks.length })}
              message={t('trends.empty')}
            />
          )
        }
      </SectionContent>
    </FitnessSection>
  );
}
