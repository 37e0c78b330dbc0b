import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Headline, Text, useIsNarrowScreen } from '../../components';
import { useCachedOverview } from '../../data/planCalendar';
import { formatDate } from '../../format';
import { useStyles } from '../../theme';
import { FeatureChart } from './FeatureChart';

const CHART_HEIGHT = 90;
const NARROW_CHART_HEIGHT = 60;
const UNDERLINE_HEIGHT = 3;

export function FeatureHero({ feature: { key, chart } }) {
  const { t } = useTranslation('billing');
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowScreen();
  const goalEvent = useCachedOverview()?.plan?.goalEvent;

  const { heights, freeCount = 0 } = chart;
  const textOptions = goalEvent
    ? { context: 'event', date: formatDate(goalEvent.date, 'dayMonth') }
    : {};

  return (
    <View style={styles.hero}>
      <Headline style={styles.title}>{t(`features.${key}.title`, textOptions)}</Headline>
      <FeatureChart {...chart} height={isNarrow ? NARROW_CHART_HEIGHT : CHART_HEIGHT} />
      <View style={styles.legend}>
        {freeCount > 0 && (
          <View style={{ flex: freeCount }}>
            <View style={[styles.underline, styles.freeUnderline]} />
            <Text variant="captionSmall" tone="muted">
              {t('tiers.free')}
            </Text>
          </View>
        )}
        <View style={{ flex: heights.length - freeCount }}>
          <View style={styles.underline} />
          <Text variant="captionSmall" tone="brand" weight="bold">
            {t(`features.${key}.caption`, textOptions)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, zoneColors }) => ({
  hero: { gap: spacing[6] },
  title: { maxWidth: 300, marginBottom: spacing[8] },
  legend: { flexDirection: 'row', gap: spacing[4] },
  underline: {
    height: UNDERLINE_HEIGHT,
    marginBottom: spacing[4],
    borderRadius: radii.full,
    backgroundColor: colors.chartFitness,
  },
  freeUnderline: { backgroundColor: zoneColors[0] },
});
