import { useTranslation } from 'react-i18next';
import { Circle, Line, Rect } from 'react-native-svg';

import { ChartLabel } from '../../components';
import { useTheme } from '../../theme';
import { PIN_HEIGHT, STEM_HEIGHT } from './pinLayout';

const RADIUS = PIN_HEIGHT / 2;

export function ClimbPin({ pin: { x, y, left, top, width, hasLabel, number, climb } }) {
  const { t } = useTranslation('fitness');
  const { colors, spacing, zoneColors } = useTheme();

  const { kind, value, zoneIndex } = climb.target;
  const baselineY = top + RADIUS + spacing[4];

  return (
    <>
      <Line x1={x} x2={x} y1={y} y2={y - STEM_HEIGHT} stroke={zoneColors[zoneIndex]} />
      <Rect
        x={left}
        y={top}
        width={width}
        height={PIN_HEIGHT}
        rx={RADIUS}
        fill={colors.backgroundControl}
      />
      <Circle cx={left + RADIUS} cy={top + RADIUS} r={RADIUS} fill={zoneColors[zoneIndex]} />
      <ChartLabel
        x={left + RADIUS}
        y={baselineY}
        anchor="middle"
        color={colors.backgroundHero}
        weight="extraBold"
      >
        {number}
      </ChartLabel>
      {hasLabel && (
        <ChartLabel
          x={left + (PIN_HEIGHT + width) / 2 - spacing[2]}
          y={baselineY}
          anchor="middle"
          tone="default"
          weight="bold"
        >
          {t(`route.targets.${kind}.short`, { value })}
        </ChartLabel>
      )}
    </>
  );
}
