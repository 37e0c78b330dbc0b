import { useTranslation } from 'react-i18next';

import { ChartCanvas } from '../../../components';
import { formatDate, formatNumber } from '../../../format';
import { CHART_HEIGHT, computeLayout, findNearestDay } from './chartLayout';
import { DayCursor } from './DayCursor';
import { EventMarker } from './EventMarker';
import { FitnessPlot } from './FitnessPlot';

/** `onScrub` receives the date under the finger, and null on release. */
export function FitnessChart({ days, selectedDay, onScrub }) {
  const { t } = useTranslation('fitness');

  const describeDay = day =>
    t('chart.day', { fitness: formatNumber(day.fitness), date: formatDate(day.date, 'full') });

  return (
    <ChartCanvas
      height={CHART_HEIGHT}
      accessibilityLabel={t('chart.summary', {
        first: describeDay(days[0]),
        last: describeDay(days.at(-1)),
      })}
      onScrub={(x, width) => onScrub(x === null ? null : findNearestDay(days, x, width).date)}
    >
      {width => {
        const layout = computeLayout(days, width);
        return (
          <>
            <FitnessPlot days={days} width={width} />
            {days
              .filter(day => day.event)
              .map(day => (
                <EventMarker key={day.date} day={day} layout={layout} />
              ))}
            <DayCursor day={selectedDay} layout={layout} />
          </>
        );
      }}
    </ChartCanvas>
  );
}
