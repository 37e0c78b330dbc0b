import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../components';
import { useIsOnline } from '../../data/connectivity';
import { useStyles } from '../../theme';

function FooterLink({ label, ...touchableProps }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable style={styles.link} {...touchableProps}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Touchable>
  );
}

export function FooterLinks({ flow: { isPurchasing, isRestoring, startRestore } }) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();

  return (
    <View style={styles.row}>
      {isOnline && (
        <FooterLink
          label={isRestoring ? t('restore.inProgress') : t('restore.action')}
          isDisabled={isPurchasing || isRestoring}
          onPress={startRestore}
        />
      )}
      <FooterLink label={t('paywall.terms')} onPress={() => navigation.navigate('Terms')} />
      <FooterLink label={t('paywall.privacy')} onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing[4],
  },
  link: {
    minHeight: sizes.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing[12],
  },
});
