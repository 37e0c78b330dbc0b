import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import { ActionButton } from '../buttons/ActionButton';
import { SectionHeader } from '../layout/SectionHeader';
import { Text } from '../text/Text';
import { useSelectionHandler } from './useSelectionHandler';

const RPE_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

/** `value` is a rating of perceived exertion from 1 to 10, or null. */
export function RpeSelector({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const selectValue = useSelectionHandler(value, onChange);

  return (
    <View style={styles.container}>
      <SectionHeader
        title={t('rpe.title')}
        trailing={
          <Text variant="caption" weight="bold" tone={value ? 'brand' : 'muted'}>
            {value ? t(`rpe.levels.${value}`) : t('rpe.unrated')}
          </Text>
        }
      />
      <View role="radiogroup" accessibilityLabel={t('rpe.title')} style={styles.grid}>
        {RPE_ROWS.map(row => (
          <View key={row[0]} style={styles.row}>
            {row.map(rpe => (
              <ActionButton
                key={rpe}
                role="radio"
                aria-checked={rpe === value}
                accessibilityLabel={t('rpe.option', { rpe, level: t(`rpe.levels.${rpe}`) })}
                label={String(rpe)}
                variant={rpe === value ? 'primary' : 'card'}
                size="medium"
                onPress={() => selectValue(rpe)}
                style={styles.option}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ radii, spacing }) => ({
  container: { gap: spacing[10] },
  grid: { gap: spacing[6] },
  row: { flexDirection: 'row', gap: spacing[6] },
  option: { flex: 1, paddingHorizontal: 0, borderRadius: radii.control },
});
