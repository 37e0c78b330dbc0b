import { scaleLinear } from 'd3-scale';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { max } from 'lodash-es';

import { computeGridValues } from '../../components';
import { formatDuration, formatNumber } from '../../format';
import { i18n } from '../../i18n';

export const FTP_TEST_DURATION_S = 1200;

const MAX_MINUTE_AXIS_S = 3 * secondsInHour;
// A later tick would run into the label of the ride's end.
const LAST_TICK_FRACTION = 0.8;
const MAX_TICK_COUNT = 5;
const THRESHOLD_LABEL_FRACTION = 0.18;

/** Returns the effort to bracket: the one behind the FTP prompt, else the longest new best. */
export function selectMarkedEffort({ ftpPrompt, personalBests }, bestEfforts) {
  const durationS = ftpPrompt
    ? FTP_TEST_DURATION_S
    : max(personalBests.map(best => best.durationS));
  return bestEfforts.find(effort => effort.durationS === durationS);
}

/** Returns `{fraction, label, anchor}` for round minutes or hours, and for the ride's end. */
export function computeTimeTicks(recordedS) {
  const isInMinutes = recordedS <= MAX_MINUTE_AXIS_S;
  const unitCount = recordedS / (isInMinutes ? secondsInMinute : secondsInHour);
  const scale = scaleLinear().domain([0, unitCount * LAST_TICK_FRACTION]);
  const ticks = computeGridValues(scale, MAX_TICK_COUNT)
    .filter(Number.isInteger)
    .map(value => ({
      fraction: value / unitCount,
      label: formatNumber(value),
      anchor: value === 0 ? 'start' : 'middle',
    }));
  const endLabel =
    isInMinutes && unitCount >= 1
      ? i18n.t('duration.minutes', { minutes: Math.round(unitCount) })
      : formatDuration(recordedS);
  return [...ticks, { fraction: 1, label: endLabel, anchor: 'end' }];
}

/** Returns the end of the threshold line at which fewer bars rise through its label. */
export function selectThresholdAnchor({ bars, threshold }) {
  const edgeCount = Math.ceil(bars.length * THRESHOLD_LABEL_FRACTION);
  const countAbove = edgeBars => edgeBars.filter(bar => bar.value > threshold).length;
  return countAbove(bars.slice(0, edgeCount)) > countAbove(bars.slice(-edgeCount))
    ? 'end'
    : 'start';
}
