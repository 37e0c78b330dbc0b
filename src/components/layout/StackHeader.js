import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { useBarFontScale } from './useBarFontScale';

/** A back or close button, then `title` or `children`, then `actions`. */
export function StackHeader({ title, actions, onBack, isModal, buttonVariant, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const maxFontScale = useBarFontScale();

  return (
    <View style={styles.row}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        variant={buttonVariant}
        accessibilityLabel={isModal ? t('actions.close') : t('actions.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.center}>
        {title ? (
          <Text
            role="heading"
            variant="headline"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale}
          >
            {title}
          </Text>
        ) : (
          children
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  center: { flex: 1 },
  actions: {
    minWidth: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing[8],
  },
});
