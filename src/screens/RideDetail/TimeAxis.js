import { ChartLabel } from '../../components';
import { computeTimeTicks } from './effortLayout';

export const TIME_AXIS_HEIGHT = 20;
const LABEL_BASELINE = 16;

/** SVG labels of recorded time, below a plot that ends at `y`. */
export function TimeAxis({ recordedS, width, y }) {
  return computeTimeTicks(recordedS).map(({ fraction, label, anchor }) => (
    <ChartLabel key={fraction} x={fraction * width} y={y + LABEL_BASELINE} anchor={anchor}>
      {label}
    </ChartLabel>
  ));
}
