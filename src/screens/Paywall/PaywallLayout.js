import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Glow, IconButton, Logo, Screen, Text } from '../../components';
import { useStyles } from '../../theme';

export function PaywallLayout(screenProps) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  return (
    <Screen
      background={<Glow preset="paywall" />}
      header={
        <View style={styles.header}>
          <Logo size={20} />
          <Text variant="headline" style={styles.title}>
            {t('productName')}
          </Text>
          <IconButton
            icon={X}
            variant="secondary"
            accessibilityLabel={t('common:actions.close')}
            onPress={() => navigation.goBack()}
          />
        </View>
      }
      {...screenProps}
    />
  );
}

const createStyles = ({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    marginBottom: -spacing[6],
  },
  title: { flex: 1 },
});
