import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DENSE_MAX_FONT_SCALE, Text } from '..';
import { useStyles } from '../../theme';

const MARK_SIZE = 18;

export function PriorityMark({ priority }) {
  const { t } = useTranslation('plan');
  const styles = useStyles(createStyles);

  const isHighest = priority === 'A';

  return (
    <View
      accessible
      accessibilityLabel={t('event.priorityLabel', { priority })}
      style={[styles.mark, isHighest && styles.highestMark]}
    >
      <Text
        variant="captionSmall"
        weight="extraBold"
        tone={isHighest ? 'inverse' : 'default'}
        maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
      >
        {priority}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  mark: {
    minWidth: MARK_SIZE,
    minHeight: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chart,
    backgroundColor: colors.backgroundControl,
  },
  highestMark: { backgroundColor: colors.foregroundDefault },
});
