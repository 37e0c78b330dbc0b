import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// The package index requires a gradient library, which the app does not use.
import { RadarChart } from 'react-native-gifted-charts/dist/RadarChart';

import { useTheme } from '../../../theme';

const CHART_SIZE = 240;
const START_ANGLE_DEG = 135;
const RING_COUNT = 3;
// Relative to the best score, so that the shape is as readable for a beginner as for a racer.
const OUTER_RING_RATIO = 1.1;
const LABEL_OFFSET_RATIO = 0.3;

export function ProfileRadar({ abilities }) {
  const { t } = useTranslation('fitness');
  const { colors, svgFontWeights, typography } = useTheme();

  const names = abilities.map(({ durationS }) => t(`profile.abilities.${durationS}`));
  const scores = abilities.map(ability => ability.score);
  const maxValue = Math.max(...scores, 1) * OUTER_RING_RATIO;
  const labels = names.map((name, index) => t('profile.score', { name, score: scores[index] }));

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('profile.summary', { scores: labels.join(', ') })}
    >
      <RadarChart
        data={scores}
        labels={names}
        maxValue={maxValue}
        chartSize={CHART_SIZE}
        noOfSections={RING_COUNT}
        startAngle={START_ANGLE_DEG}
        isClockWise
        circular
        labelsPositionOffset={maxValue * LABEL_OFFSET_RATIO}
        labelConfig={{
          ...typography.caption,
          fontWeight: svgFontWeights[typography.caption.fontFamily],
          stroke: colors.foregroundMuted,
        }}
        gridConfig={{
          stroke: colors.chartNeutral,
          fill: colors.backgroundCard,
          showGradient: false,
        }}
        polygonConfig={{
          stroke: colors.chartFitness,
          strokeWidth: 3,
          fill: colors.brandFill,
          gradientColor: colors.brandBackground,
          showGradient: true,
          opacity: 0.75,
        }}
      />
    </View>
  );
}
