import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DENSE_MAX_FONT_SCALE, Overline, Text, useIsNarrowScreen } from '../../components';
import { formatNumber, formatSigned } from '../../format';
import { useStyles, useTheme } from '../../theme';
import { getFormBand } from './formBands';

const CHANGE_DAYS = { fitness: 28, fatigue: 7 };

function Metric({ name, color, value, caption }) {
  const { t } = useTranslation('fitness');
  const styles = useStyles(createStyles);
  const isNarrowScreen = useIsNarrowScreen();

  const label = t(`common:metrics.${name}`);

  return (
    <View
      accessible
      accessibilityLabel={t('numbers.summary', { label, value, caption })}
      style={styles.metric}
    >
      <Overline dotColor={color} maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
        {label}
      </Overline>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text
        variant={isNarrowScreen ? 'captionSmall' : 'caption'}
        tone="muted"
        // A caption that wrapped would move the chart during a drag.
        numberOfLines={1}
        maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
      >
        {caption}
      </Text>
    </View>
  );
}

/** The values of `day`, which is today unless the rider is scrubbing. */
export function FitnessNumbers({ day, timeline }) {
  const { t } = useTranslation('fitness');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  const isToday = day.offset === 0;
  const context = day.offset > 0 ? 'forecast' : undefined;
  const loadCaption = day.load === null ? '' : t('numbers.load', { load: formatNumber(day.load) });

  const describeChange = metric => {
    const earlierDay = timeline.find(({ offset }) => offset >= -CHANGE_DAYS[metric]);
    const dayCount = -earlierDay.offset;
    const difference = Math.round(day[metric]) - Math.round(earlierDay[metric]);
    const change = formatSigned(difference);
    if (dayCount === 0) {
      return t('numbers.firstDay');
    }
    if (difference === 0) {
      return t('numbers.noChange');
    }
    return dayCount % daysInWeek === 0
      ? t('numbers.weekChange', { change, count: dayCount / daysInWeek })
      : t('numbers.dayChange', { change, count: dayCount });
  };

  return (
    <View style={styles.row}>
      <Metric
        name="fitness"
        color={colors.chartFitness}
        value={formatNumber(day.fitness)}
        caption={
          isToday
            ? describeChange('fitness')
            : (day.event?.name ?? t('numbers.source', { context }))
        }
      />
      <Metric
        name="fatigue"
        color={colors.chartFatigue}
        value={formatNumber(day.fatigue)}
        caption={isToday ? describeChange('fatigue') : loadCaption}
      />
      <Metric
        name="form"
        color={colors.chartForm}
        value={formatSigned(day.form)}
        caption={t(`form.${getFormBand(day.form).key}.label`)}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing[4], marginTop: -spacing[4] },
  metric: { flex: 1, gap: spacing[2] },
});
