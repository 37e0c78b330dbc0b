import Svg from 'react-native-svg';

import { ActionButton, ScreenPlaceholder } from '../../components';
import { useTheme } from '../../theme';
import { Slope } from './Slope';

const HEIGHT = 150;
const POINT_SPACING = 20;
const ILLUSTRATION_POINTS = [
  132, 126, 128, 98, 66, 96, 118, 112, 80, 40, 8, 56, 102, 98, 66, 36, 92, 126,
].map((y, index) => ({ x: index * POINT_SPACING, y }));
const ILLUSTRATION_CLIMBS = [
  { startIndex: 2, endIndex: 5, zoneIndex: 2 },
  { startIndex: 7, endIndex: 11, zoneIndex: 2 },
  { startIndex: 13, endIndex: 16, zoneIndex: 3 },
];

function RouteIllustration() {
  const { zoneColors } = useTheme();

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${ILLUSTRATION_POINTS.at(-1).x} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Slope points={ILLUSTRATION_POINTS} baselineY={HEIGHT} />
      {ILLUSTRATION_CLIMBS.map(({ startIndex, endIndex, zoneIndex }) => (
        <Slope
          key={startIndex}
          points={ILLUSTRATION_POINTS.slice(startIndex, endIndex)}
          baselineY={HEIGHT}
          climbColor={zoneColors[zoneIndex]}
        />
      ))}
    </Svg>
  );
}

export function RoutePlaceholder({ title, message, ...buttonProps }) {
  return (
    <ScreenPlaceholder illustration={<RouteIllustration />} title={title} message={message}>
      <ActionButton {...buttonProps} />
    </ScreenPlaceholder>
  );
}
