import { Path } from 'react-native-svg';

import { buildLinePath } from './chartGeometry';

/** A line through `points`, an array of `{x, y}`. A null `y` leaves a gap. */
export function ChartLine({ points, isSmooth, ...strokeProps }) {
  return (
    <Path
      d={buildLinePath(points, { isSmooth })}
      fill="none"
      strokeLinejoin="round"
      {...strokeProps}
    />
  );
}
