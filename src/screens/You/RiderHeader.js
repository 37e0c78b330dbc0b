import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DENSE_MAX_FONT_SCALE, IconButton, Text } from '../../components';
import { useRider } from '../../data/rider';
import { useStyles } from '../../theme';

const AVATAR_SIZE = 52;
const MAX_LARGE_NAME_LENGTH = 14;

/** Returns the first letter of the first word and of the last. */
function getInitials(name) {
  const [firstLetter, ...otherLetters] = name.split(/\s+/).map(word => Array.from(word)[0]);
  return [firstLetter, otherLetters.pop()].join('').toUpperCase();
}

export function RiderHeader() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { email, name } = useRider();

  const title = name || t('app:tabs.You');

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="title2" tone="onFill" allowFontScaling={false}>
          {getInitials(name || email)}
        </Text>
      </View>
      <View style={styles.labels}>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_NAME_LENGTH ? 'title2' : 'title1'}
          numberOfLines={2}
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        >
          {email}
        </Text>
      </View>
      <IconButton
        icon={Pencil}
        accessibilityLabel={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brandFill,
  },
  labels: { flex: 1 },
});
