import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DENSE_MAX_FONT_SCALE, StepProgress, Text, Touchable } from '../../components';
import { formatDate } from '../../format';
import { useStyles } from '../../theme';

export function QuotaCounter({ quota: { weeklyCount, remainingCount, resetsAt } }) {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  const label = t('quota.remaining', { remainingCount, weeklyCount });

  if (remainingCount === 0) {
    return (
      <Touchable
        onPress={() => navigation.navigate('Paywall', { reason: 'message_limit' })}
        style={styles.spent}
      >
        <Text
          variant="caption"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        >
          {t('quota.spent', { day: formatDate(resetsAt, 'weekday') })}{' '}
          <Text tone="brand" weight="bold">
            {t('quota.upgrade')}
          </Text>
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      <StepProgress
        count={weeklyCount}
        completedCount={remainingCount}
        accessibilityLabel={label}
      />
      <Text
        aria-hidden
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing[8] },
  label: { flexShrink: 1 },
  spent: { minHeight: sizes.minTouchTarget, justifyContent: 'center' },
});
