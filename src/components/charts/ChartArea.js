import { Path } from 'react-native-svg';

import { buildAreaPath } from './chartGeometry';
import { useSvgId } from './useSvgId';
import { VerticalGradient } from './VerticalGradient';

/** Fills the space between `points` and `baselineY` with a `color` that fades downwards. */
export function ChartArea({
  points,
  baselineY,
  isSmooth,
  color,
  topOpacity = 0.35,
  bottomOpacity = 0,
}) {
  const gradientId = useSvgId();

  return (
    <>
      <VerticalGradient
        id={gradientId}
        color={color}
        topOpacity={topOpacity}
        bottomOpacity={bottomOpacity}
      />
      <Path d={buildAreaPath(points, baselineY, { isSmooth })} fill={`url(#${gradientId})`} />
    </>
  );
}
