import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RichText, Text } from '../..';
import { formatDate, formatNumber } from '../../../format';
import { useStyles } from '../../../theme';

const TOTAL_KEYS = ['workoutCount', 'load'];

function WeekTotal({ week, totalKey }) {
  const { t } = useTranslation('planChanges');
  const styles = useStyles(createStyles);

  const before = formatNumber(week.before[totalKey]);
  const after = formatNumber(week.after[totalKey]);
  const label = t(`diff.weekTotals.${totalKey}`);

  return (
    <RichText
      variant="caption"
      tone="muted"
      align="right"
      isTabular
      accessibilityLabel={t('diff.valueChange', { label, before, after })}
      style={[styles.cell, styles[totalKey]]}
    >
      {before === after ? after : t('diff.totalChange', { before, after })}
    </RichText>
  );
}

/** Summarises the changed weeks whose workouts the rider's tier hides. */
export function LaterWeeks({ weeks }) {
  const { t } = useTranslation('planChanges');
  const styles = useStyles(createStyles);

  return (
    <View>
      <Text variant="headline">{t('diff.laterWeeks')}</Text>
      <View aria-hidden style={styles.row}>
        <Text variant="overline" tone="muted" style={styles.cell}>
          {t('diff.weekOf')}
        </Text>
        {TOTAL_KEYS.map(key => (
          <Text
            key={key}
            variant="overline"
            tone="muted"
            align="right"
            style={[styles.cell, styles[key]]}
          >
            {t(`diff.weekTotals.${key}`)}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week.startDate} accessible style={[styles.row, styles.weekRow]}>
          <Text variant="caption" weight="bold" style={styles.cell}>
            {formatDate(week.startDate, 'dayMonthShort')}
          </Text>
          {TOTAL_KEYS.map(key => (
            <WeekTotal key={key} week={week} totalKey={key} />
          ))}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing[8] },
  weekRow: { borderTopWidth: 1, borderTopColor: colors.borderDefault },
  cell: { flex: 1 },
  workoutCount: { flex: 1.2 },
  load: { flex: 1.4 },
});
