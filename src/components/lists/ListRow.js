import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { useIsStackedLayout } from '../layout/breakpoints';
import { Text } from '../text/Text';

export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  tone = 'default',
  onPress,
  isDisabled,
  hasChevron = Boolean(onPress) && tone === 'default',
  style,
  ...containerProps
}) {
  const styles = useStyles(createStyles);
  const isStacked = useIsStackedLayout();

  const titleTone = isDisabled ? 'muted' : tone;
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, isDisabled };
  const details = (
    <>
      {value !== undefined && (
        <Text variant="caption" tone="muted" style={!isStacked && styles.value}>
          {value}
        </Text>
      )}
      {trailing && <View style={isStacked && styles.stackedTrailing}>{trailing}</View>}
    </>
  );

  return (
    <Container style={[styles.row, style]} {...pressProps} {...containerProps}>
      {icon ? <Icon icon={icon} tone={titleTone === 'default' ? 'muted' : titleTone} /> : leading}
      <View style={styles.labels}>
        <Text variant="headline" weight="semiBold" tone={titleTone}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
        {isStacked && details}
      </View>
      {!isStacked && details}
      {hasChevron && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </Container>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingLeft: spacing.cardInset,
    paddingRight: spacing[12],
  },
  labels: { flex: 1, gap: spacing[2], paddingVertical: spacing[12] },
  value: { maxWidth: '45%', textAlign: 'right' },
  stackedTrailing: { alignSelf: 'flex-start' },
});
