import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DENSE_MAX_FONT_SCALE, Icon, Text } from '..';
import { useGetTiersQuery } from '../../data/billing';
import { useStyles } from '../../theme';
import { buildComparisonRows } from './comparisonRows';
import { PremiumBenefits } from './PremiumBenefits';

const FREE_COLUMN_WIDTH = 80;
const PREMIUM_COLUMN_WIDTH = 96;
const ROW_HEIGHT = 36;

function Cell({ value, isPremium }) {
  const styles = useStyles(createStyles);

  const tone = isPremium ? 'default' : 'muted';

  return (
    <View style={isPremium ? styles.premiumCell : styles.freeCell}>
      {typeof value === 'string' ? (
        <Text
          variant="caption"
          tone={tone}
          weight={isPremium ? 'bold' : 'medium'}
          align="center"
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        >
          {value}
        </Text>
      ) : (
        <Icon icon={value ? Check : Minus} tone={tone} size={value ? 18 : 14} strokeWidth={2.5} />
      )}
    </View>
  );
}

function ComparisonRow({ row, isHighlighted, hasDivider }) {
  const { t } = useTranslation('billing');
  const styles = useStyles(createStyles);

  const label = t(`comparison.rows.${row.key}`);

  function describeCell(value) {
    if (typeof value === 'string') {
      return value;
    }
    return value ? t('comparison.included') : t('comparison.notIncluded');
  }

  return (
    <View
      accessible
      accessibilityLabel={t('comparison.rowSummary', {
        label,
        free: describeCell(row.free),
        premium: describeCell(row.premium),
      })}
      style={[styles.row, hasDivider && styles.divider]}
    >
      <Text
        variant="caption"
        weight="semiBold"
        tone={isHighlighted ? 'brand' : 'default'}
        style={styles.label}
      >
        {label}
      </Text>
      <Cell value={row.free} />
      <Cell value={row.premium} isPremium />
    </View>
  );
}

/** Until the tiers' limits have loaded, it lists the benefits, which need no request. */
export function TierComparison({ highlightedRowKey }) {
  const { t } = useTranslation('billing');
  const styles = useStyles(createStyles);
  const { data: tiers } = useGetTiersQuery();

  if (!tiers) {
    return <PremiumBenefits />;
  }
  return (
    <View style={styles.table}>
      <View style={styles.premiumColumn} />
      <View aria-hidden style={styles.header}>
        <Text
          variant="overline"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
          style={styles.freeCell}
        >
          {t('tiers.free')}
        </Text>
        <Text
          variant="overline"
          tone="brand"
          align="center"
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
          style={styles.premiumCell}
        >
          {t('tiers.premium')}
        </Text>
      </View>
      {buildComparisonRows(tiers, highlightedRowKey).map((row, index) => (
        <ComparisonRow
          key={row.key}
          row={row}
          isHighlighted={row.key === highlightedRowKey}
          hasDivider={index > 0}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  table: { paddingBottom: spacing[4] },
  premiumColumn: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: PREMIUM_COLUMN_WIDTH,
    borderRadius: radii.card,
    backgroundColor: colors.brandBackground,
  },
  header: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingTop: spacing[10],
    paddingBottom: spacing[8],
  },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing[4],
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.borderDefault },
  label: { flex: 1 },
  freeCell: { width: FREE_COLUMN_WIDTH, alignItems: 'center' },
  premiumCell: { width: PREMIUM_COLUMN_WIDTH, alignItems: 'center' },
});
