import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components';
import { useStyles } from '../../theme';

export function RiderBubble({ text }) {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.bubble}>
      <Text selectable isVerbatim variant="bodyLarge" accessibilityHint={t('thread.sentByRider')}>
        {text}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  bubble: {
    maxWidth: '84%',
    alignSelf: 'flex-end',
    paddingHorizontal: spacing[14],
    paddingVertical: spacing[10],
    borderRadius: radii.card,
    borderBottomRightRadius: radii.chart,
    backgroundColor: colors.brandBackground,
  },
});
