import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../..';
import { useStyles } from '../../../theme';

export function ValueChange({ label, before, after, tone }) {
  const { t } = useTranslation('planChanges');
  const styles = useStyles(createStyles);

  return (
    <View
      accessible
      accessibilityLabel={t('diff.valueChange', { label, before, after })}
      style={styles.column}
    >
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View style={styles.values}>
        <Text tone="muted">{before}</Text>
        <Icon icon={ArrowRight} size={14} tone="muted" />
        <Text variant="numericMedium" tone={tone}>
          {after}
        </Text>
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  column: { flexGrow: 1 },
  values: { flexDirection: 'row', alignItems: 'center', gap: spacing[4] },
});
